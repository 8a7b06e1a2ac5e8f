# Settings go in a file named .env beside this one: see docs/operators.md.
name: church-directory

services:
  server:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://church@database/church
      # Apart from the address, so that it may hold any character.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PUBLIC_URL: ${PUBLIC_URL:-}
      # The proxy's calls arrive from Docker's own network.
      TRUST_PROXY: ${TRUST_PROXY:-uniquelocal}
      LOG_LEVEL: ${LOG_LEVEL:-}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      MAIL_PER_DAY: ${MAIL_PER_DAY:-}
      MAIL_PER_MINUTE: ${MAIL_PER_MINUTE:-}
      OIDC_ISSUER: ${OIDC_ISSUER:-}
      OIDC_CLIENT_ID: ${OIDC_CLIENT_ID:-}
      OIDC_CLIENT_SECRET: ${OIDC_CLIENT_SECRET:-}
      OIDC_NAME: ${OIDC_NAME:-}
    ports:
      # This machine only: a reverse proxy in front adds HTTPS.
      - 127.0.0.1:3000:3000
    volumes:
      - server:/data

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: church
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    healthcheck:
      # Over TCP, since the server that initialises a new volume listens on a socket only.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=church]
      interval: 5s
      retries: 20
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  server:
  database:
