#!/bin/sh
# Renders the configuration from the environment and runs Asterisk. See docs/telephony.md.
set -eu

: "${ASTERISK_PASSWORD:?must be the password of the ARI user}"
: "${ASTERISK_PUBLIC_IP:?must be the address at which phones and the carrier reach Asterisk}"
: "${TRUNK_HOST:?must be the SIP server of the carrier, as host or host:port}"
: "${EMERGENCY_NUMBERS:?must list the emergency numbers, such as 911,112,988}"
local_ip=${ASTERISK_LOCAL_IP:-$(hostname -i | cut -d ' ' -f 1)}
state_directory=${ASTERISK_STATE_DIRECTORY:-/var/lib/deskline-asterisk}
config_directory=$state_directory/config

# A semicolon starts a comment in Asterisk's configuration files.
escape_value() {
  printf '%s' "$1" | sed 's/;/\\;/g'
}

umask 077
for name in config db log run spool/recording; do mkdir -p "$state_directory/$name"; done
cp "$(dirname "$0")"/config/*.conf "$config_directory"
cd "$config_directory"

cat >>asterisk.conf <<END

[directories]
astetcdir = $config_directory
; Asterisk cannot play a URL that is shorter than the path of its cached copy.
astcachedir = /tmp
astdbdir = $state_directory/db
astlogdir = $state_directory/log
astrundir = $state_directory/run
astspooldir = $state_directory/spool
END

cat >>ari.conf <<END

[${ASTERISK_USERNAME:-deskline}]
type = user
password = $(escape_value "$ASTERISK_PASSWORD")
END

cat >>rtp.conf <<END
rtpstart = ${ASTERISK_RTP_START_PORT:-10000}
rtpend = ${ASTERISK_RTP_END_PORT:-11999}

[ice_host_candidates]
$local_ip => $ASTERISK_PUBLIC_IP
END

for number in $(echo "$EMERGENCY_NUMBERS" | tr ',' ' '); do
  echo "exten => $number,1,Dial(PJSIP/$number@trunk)"
  echo " same => n,Hangup()"
done >emergency-numbers.conf

cat >>pjsip.conf <<END

[transport](!)
type = transport
bind = $local_ip:5060
external_media_address = $ASTERISK_PUBLIC_IP
external_signaling_address = $ASTERISK_PUBLIC_IP
${ASTERISK_LOCAL_NETWORKS:+local_net = $ASTERISK_LOCAL_NETWORKS}

[udp](transport)
protocol = udp

[tcp](transport)
protocol = tcp

[trunk]
type = aor
contact = sip:$(escape_value "$TRUNK_HOST")

[trunk]
type = identify
endpoint = trunk
match = ${TRUNK_SOURCE_ADDRESSES:-${TRUNK_HOST%%[:;]*}}

[trunk](trunk-defaults)
${TRUNK_USERNAME:+outbound_auth = trunk}
END

if [ -n "${TRUNK_USERNAME:-}" ]; then
  : "${TRUNK_PASSWORD:?must be set together with TRUNK_USERNAME}"
  cat >>pjsip.conf <<END

[trunk]
type = auth
username = $(escape_value "$TRUNK_USERNAME")
password = $(escape_value "$TRUNK_PASSWORD")
END
fi

if [ "${TRUNK_REGISTER:-false}" = true ]; then
  cat >>pjsip.conf <<END

[trunk]
type = registration
outbound_auth = trunk
server_uri = sip:$(escape_value "$TRUNK_HOST")
client_uri = sip:$(escape_value "${TRUNK_USERNAME:?must be set for TRUNK_REGISTER}@$TRUNK_HOST")
auth_rejection_permanent = no
max_retries = 100000
END
fi

# Each call holds several sockets, timers and pipes.
ulimit -n "$(ulimit -H -n)"
exec asterisk -f -n -C "$config_directory/asterisk.conf"
