# UNTESTED: neither this file nor the Dockerfile has been run. See docs/running.md.
# Two servers on one PostgreSQL, behind a proxy that gets its own TLS certificate.
x-server: &server
  build: .
  restart: unless-stopped
  init: true
  environment:
    DATABASE_URL: postgres://trips:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}@database/trips
    PUBLIC_URL: https://${DOMAIN:?Set DOMAIN}
    TRUST_PROXY: '1'
  depends_on:
    database:
      condition: service_healthy

services:
  server-1: *server
  server-2: *server

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: trips
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username trips
      interval: 2s
      retries: 30

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to server-1:3001 --to server-2:3001
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data
    depends_on:
      - server-1
      - server-2

volumes:
  database:
  certificates:
