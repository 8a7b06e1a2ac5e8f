import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startTestServer } from '../../support/server';
import { samples } from './samples';

/** A test server, and every route that Fastify was given, with its sample requests. */
export async function startWatchedServer() {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method: methods, url }) => {
      for (const method of [methods].flat()) {
        const key = `${method === 'HEAD' ? 'GET' : method} ${url}`;
        routes.push({ method, url, key, samples: [samples[key] ?? []].flat() });
      }
    });
  subscribe('fastify.initialization', watch);
  const server = await startTestServer();
  unsubscribe('fastify.initialization', watch);

  /** Fills the route's gaps from the sample's `params`, in order. */
  async function send(caller, { method, url }, { params = [], query, body }) {
    const ids = [...params];
    const reply = await server.app.inject({
      method,
      url: url.replace(/:\w+/g, () => ids.shift()),
      query,
      payload: body,
      headers: caller ? { authorization: `Bearer ${caller.tokens.accessToken}` } : {},
    });
    return { status: reply.statusCode, text: reply.body };
  }

  /** One for each sample of each route. */
  const calls = routes.flatMap((route) =>
    route.samples.map((sample, index) => ({
      ...route,
      sample,
      name: `${route.method} ${route.url}${index > 0 ? ` (${index + 1})` : ''}`,
      isForAdmins: route.url.startsWith('/admin/'),
    })),
  );
  return { server, routes, calls, send };
}
