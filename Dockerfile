# UNTESTED: the image that compose.yaml builds.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --prefix /opt/trip-planner ./*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/trip-planner /opt/trip-planner
ENV HOST=0.0.0.0 PATH=/opt/trip-planner/node_modules/.bin:$PATH
USER node
EXPOSE 3001
CMD ["trip-planner"]
