# Debian 12 and 13 do not package Asterisk. The build context is deploy/asterisk/.
FROM debian:forky-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends asterisk asterisk-modules ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && install -d -o asterisk -g asterisk /var/lib/deskline-asterisk
COPY . /opt/deskline-asterisk
USER asterisk
ENTRYPOINT ["/opt/deskline-asterisk/entrypoint.sh"]
