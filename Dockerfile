# Never built or run: no container runtime was at hand. It installs the same package that CI installs and runs.
FROM node:20-bookworm AS package
WORKDIR /source
COPY . .
RUN npm ci --include=dev && mkdir /package && npm pack --pack-destination /package

FROM node:20-bookworm-slim
RUN --mount=from=package,source=/package,target=/package npm install --global /package/*.tgz
USER node
WORKDIR /home/node
# Without DATABASE_URL, the embedded database lies here and must outlive the container.
RUN mkdir .gma
VOLUME /home/node/.gma
ENV NODE_ENV=production PORT=3000
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/ready`).then(reply => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["gma"]
CMD ["serve"]
