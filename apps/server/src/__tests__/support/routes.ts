import {subscribe, unsubscribe} from 'node:diagnostics_channel';

/** Starts a server, and gives it with every route that it registered, hidden ones too. */
export async function withRoutes<Server>(start: () => Promise<Server>) {
  const routes = [];
  const listen = ({fastify}) =>
    fastify.addHook('onRoute', route => {
      for (const method of [route.method].flat()) {
        if (method !== 'HEAD') {
          routes.push({
            method,
            url: route.url,
            name: `${method} ${route.url}`,
            params: route.url.match(/(?<=:)\w+/g) ?? [],
          });
        }
      }
    });
  subscribe('fastify.initialization', listen);
  try {
    return {server: await start(), routes};
  } finally {
    unsubscribe('fastify.initialization', listen);
  }
}

/** A route's entry in the OpenAPI document, if it has one. */
export function operationOf(document, {method, url}) {
  return document.paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
}

export function pathOf({url}, valueOf: (param: string) => unknown) {
  return url.replace(/:(\w+)/g, (_, param) =>
    encodeURIComponent(String(valueOf(param)).toWellFormed()),
  );
}
