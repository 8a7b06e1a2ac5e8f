import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Stands between a browser and the site, as a network does. While `isSilent` it takes requests and
 * never answers; `rewrite(path, text)` changes what the site sent.
 */
export async function startMiddleman(site) {
  const state = { isSilent: false, rewrite: null };
  const server = createServer(async (request, response) => {
    if (state.isSilent) return;
    const {
      host,
      connection,
      'if-none-match': tag,
      'if-modified-since': date,
      ...headers
    } = request.headers;
    const body = ['GET', 'HEAD'].includes(request.method) ? undefined : request;
    const reply = await fetch(site.url + request.url, {
      method: request.method,
      headers: { ...headers, 'accept-encoding': 'gzip' },
      body,
      duplex: 'half',
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const kept = [...reply.headers].filter(
      ([name]) => !/^(content-(encoding|length)|transfer-encoding|etag)$/.test(name),
    );
    response
      .writeHead(reply.status, kept.flat())
      .end(state.rewrite?.(request.url, bytes.toString()) ?? bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `http://localhost:${server.address().port}`,
    codeFor: site.codeFor,
    stop: () => server.close().closeAllConnections(),
  });
}
