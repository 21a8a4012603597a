# Deskline on one machine. See docs/deployment.md.
name: deskline

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ../server
    dockerfile: ../deploy/server.Dockerfile
  env_file: .env
  environment:
    SECRET_KEY: ${SECRET_KEY:?}
    PUBLIC_URL: https://${SERVER_HOST:?}
    INTERNAL_URL: http://api:8000
    DATABASE_URL: postgresql://deskline:${POSTGRES_PASSWORD:?}@postgres/deskline
    REDIS_URL: redis://redis:6379/0
    ASTERISK_URL: http://asterisk:8088
    SIP_WEBSOCKET_URL: wss://${SERVER_HOST}/sip
    STUN_URLS: stun:${SERVER_HOST}:3478
    TURN_URLS: turn:${SERVER_HOST}:3478?transport=udp,turn:${SERVER_HOST}:3478?transport=tcp
    TRUSTED_PROXY_COUNT: 1
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
  init: true
  networks: [default, storage]
  volumes:
    - media:/var/lib/deskline/media
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy
  stop_grace_period: 30s

services:
  migrate:
    <<: *server
    command: alembic upgrade head
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    ulimits:
      nofile: 65536
    healthcheck:
      test: python -c "import httpx; httpx.get('http://localhost:8000/ready').raise_for_status()"
      interval: 15s
      start_period: 30s

  call-worker:
    <<: *server
    command: python -m deskline.production.call_worker

  jobs:
    <<: *server
    command: python -m deskline.production.jobs default --with-scheduler

  ring-jobs:
    <<: *server
    command: python -m deskline.production.jobs ring

  slow-jobs:
    <<: *server
    command: python -m deskline.production.jobs slow

  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: deskline
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    networks: [storage]
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host localhost --username deskline
      interval: 5s

  redis:
    <<: *service
    image: redis:7
    command: redis-server --appendonly yes
    networks: [storage]
    volumes:
      - redis:/data
    healthcheck:
      test: redis-cli ping
      interval: 5s

  asterisk:
    <<: *service
    build:
      context: asterisk
      dockerfile: ../asterisk.Dockerfile
    environment:
      ASTERISK_PASSWORD: ${ASTERISK_PASSWORD:?}
      ASTERISK_PUBLIC_IP: ${PUBLIC_IP:?}
      ASTERISK_LOCAL_NETWORKS: ${ASTERISK_LOCAL_NETWORKS:-}
      ASTERISK_RTP_END_PORT: ${RTP_END_PORT:-10999}
      EMERGENCY_NUMBERS: ${EMERGENCY_NUMBERS:?}
      TRUNK_HOST: ${TRUNK_HOST:?}
      TRUNK_SOURCE_ADDRESSES: ${TRUNK_SOURCE_ADDRESSES:-}
      TRUNK_USERNAME: ${TRUNK_USERNAME:-}
      TRUNK_PASSWORD: ${TRUNK_PASSWORD:-}
      TRUNK_REGISTER: ${TRUNK_REGISTER:-false}
    ports:
      - 5060:5060/udp
      - 5060:5060/tcp
      - 10000-${RTP_END_PORT:-10999}:10000-${RTP_END_PORT:-10999}/udp
    ulimits:
      nofile: 65536
    volumes:
      - asterisk:/var/lib/deskline-asterisk

  coturn:
    <<: *service
    image: coturn/coturn:4
    command: -c /etc/deskline-turn.conf
    network_mode: host
    configs:
      - source: turn
        target: /etc/deskline-turn.conf

  proxy:
    <<: *service
    image: caddy:2
    environment:
      SERVER_HOST: ${SERVER_HOST:?}
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

configs:
  turn:
    # The relay may reach only Asterisk's public address, and no private network.
    content: |
      realm=${SERVER_HOST}
      use-auth-secret
      static-auth-secret=${TURN_SECRET:?}
      external-ip=${PUBLIC_IP}${PRIVATE_IP:+/${PRIVATE_IP:-}}
      min-port=49160
      max-port=49999
      denied-peer-ip=0.0.0.0-255.255.255.255
      denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff
      allowed-peer-ip=${PUBLIC_IP}
      no-tcp-relay
      no-multicast-peers
      no-tls
      no-dtls
      no-cli
      fingerprint
      log-file=stdout

networks:
  storage:
    internal: true

volumes:
  asterisk:
  certificates:
  media:
  postgres:
  redis:
