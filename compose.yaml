# A deployment on one machine. Copy .env.example to .env first; docs/server.md has the steps.
name: convoy

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:-localhost}
      NODES: ${NODES:-server:8000}
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    build: .
    restart: unless-stopped
    init: true
    environment:
      DATABASE_URL: postgres://convoy:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/convoy
      REDIS_URL: redis://redis
      SMTP_URL: ${SMTP_URL:-smtp://mailpit:1025}
      MAIL_FROM: ${MAIL_FROM:-}
      SIGN_UP: ${SIGN_UP:-invite}
      ACCOUNT_QUOTA_MB: ${ACCOUNT_QUOTA_MB:-}
      MAP: ${MAP:-}
      COUNTRY: ${COUNTRY:-}
      APPLE_APP_ID: ${APPLE_APP_ID:-}
      ANDROID_APP_ID: ${ANDROID_APP_ID:-}
      ANDROID_CERT_SHA256: ${ANDROID_CERT_SHA256:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
      # The server publishes no port, so only the containers here can reach it.
      TRUST_PROXY: uniquelocal
    volumes:
      - maps:/data
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started

  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    # By default the log of a failed statement repeats the values in its row.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: convoy
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username convoy
      interval: 5s
      retries: 12

  redis:
    image: redis:7-bookworm
    restart: unless-stopped
    command: [redis-server, --save, '', --appendonly, 'no']

  # Catches mail until SMTP_URL is set. Whoever can read it can sign in as anyone, so it stays on loopback.
  mailpit:
    image: axllent/mailpit
    restart: unless-stopped
    environment:
      MP_DISABLE_VERSION_CHECK: 'true'
    ports:
      - 127.0.0.1:8025:8025

# On an IPv4-only network every IPv6 client appears as the gateway, and all of them share its rate limits.
networks:
  default:
    enable_ipv6: true

volumes:
  certificates:
  database:
  maps:
