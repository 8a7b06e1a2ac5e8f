FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm run build

# The server's own dependencies, at the lockfile's versions and without the app's.
FROM node:22-bookworm-slim AS dependencies
WORKDIR /app
COPY . .
RUN npm ci --omit=dev --workspaces=false --ignore-scripts --no-audit --no-fund

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=dependencies /app/node_modules node_modules
COPY package.json LICENSE ./
COPY backend/prisma/migrations backend/prisma/migrations
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/mobile/dist/web mobile/dist/web
RUN ln -s /app/backend/dist/cli.js /usr/local/bin/church-directory \
  && install -d -o node -g node -m 700 /data

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["church-directory"]
CMD ["serve"]
