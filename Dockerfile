FROM node:22-bookworm AS build
ENV EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
WORKDIR /source
COPY . .
# Packing builds the web app, and leaves behind all that the server does not need.
RUN npm ci --ignore-scripts && npm pack
# The server's own dependencies, at the versions in the lock file.
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm rebuild better-sqlite3
RUN mkdir /app && mv node_modules /app && tar -xzf convoy-*.tgz -C /app --strip-components=1

FROM node:22-bookworm-slim
# libbsd0 is for the routing engine. The PostgreSQL client, version 15 here, is for `convoy backup`.
RUN apt-get update && apt-get install -y --no-install-recommends ca-certificates libbsd0 postgresql-client \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /app /app
RUN ln -s /app/backend/cli.js /usr/local/bin/convoy && install -d -o node -g node /data
USER node
WORKDIR /data
ENV NODE_ENV=production CONVOY_HOST=0.0.0.0 PORT=8000 DATA_DIR=/data
VOLUME /data
EXPOSE 8000
# The first start imports the map, which takes minutes for a country.
HEALTHCHECK --interval=15s --start-period=30m \
  CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((r) => process.exit(r.ok ? 0 : 1))"
ENTRYPOINT ["convoy"]
