# Never run: no container runtime was at hand. Settings go in .env; see docs/operating.md.
x-backend: &backend
  build: .
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  env_file: .env
  environment:
    PUBLIC_URL: ${PUBLIC_URL:?set PUBLIC_URL in .env}
    DATABASE_URL: postgres://gma@database/gma
    PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
  depends_on:
    database:
      condition: service_healthy

services:
  api:
    <<: *backend
    command: [serve, --no-jobs]
    # For a proxy on this host, which serves HTTPS.
    ports: ['127.0.0.1:3000:3000']

  worker:
    <<: *backend
    command: [worker]

  database:
    image: postgres:15
    restart: unless-stopped
    command: [postgres, -c, max_connections=200]
    environment:
      POSTGRES_USER: gma
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, gma]
      interval: 5s

volumes:
  database:
