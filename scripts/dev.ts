import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import { endpoints } from '@church-directory/core';
import { concurrently } from 'concurrently';
import { createProxyServer } from 'httpxy';
import { freePort } from './freePort';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);

const [serverPort, appPort] = [await freePort(), await freePort()];
const firstSegment = (address: string) => /\/([^/?]*)/.exec(address)?.[1];
const apiSegments = new Set([...Object.keys(endpoints), '/openapi.json'].map(firstSegment));
const targetOf = (address = '/') => ({
  target: `http://localhost:${apiSegments.has(firstSegment(address)) ? serverPort : appPort}`,
});

// One origin, as in production, so that the session's cookie works.
const proxy = createProxyServer({});
const front = createServer((request, response) => {
  proxy.web(request, response, targetOf(request.url)).catch(() => {
    if (!response.headersSent) response.writeHead(502, { refresh: '1' });
    response.end('Starting…');
  });
}).on('upgrade', (request, socket: Socket, head) => {
  proxy.ws(request, socket, targetOf(request.url), head).catch(() => socket.destroy());
});
await once(front.listen(port, HOST), 'listening');

const { result } = concurrently(
  [
    {
      name: 'server',
      command:
        'tsx watch --clear-screen=false --include backend/prisma/migrations bench/demo/index.ts',
      env: { HOST: 'localhost', PORT: serverPort, PUBLIC_URL: `http://localhost:${port}` },
    },
    {
      name: 'prisma',
      command:
        'tsx watch --clear-screen=false --include backend/prisma/schema scripts/build.ts prisma',
    },
    {
      name: 'app',
      command: `expo start --localhost --port ${appPort}`,
      cwd: 'mobile',
      // Headless, Expo downloads no debugger and announces nothing. With CI set, it would not watch.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: 'false' },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
);
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
