import { EventEmitter } from 'node:events';
import { request } from 'node:http';

const BOUNDARY = 'form-boundary';
const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

export const network = { open: new Map(), isCut: () => false };

function multipart(form) {
  const parts = form
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      string ?? Buffer.from(uri.split(',')[1], 'base64'),
      '\r\n',
    ]);
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

/** The native half of React Native's XMLHttpRequest. Of file addresses it reads only `data:`. */
export const nativeNetworking = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  abortRequest: (id) => network.open.get(id)?.destroy(),
  sendRequest(method, _name, url, headers, data, responseType, _incremental, _timeout, onCreated) {
    const id = ++lastId;
    const finish = (error) => {
      network.open.delete(id);
      events.emit('didCompleteNetworkResponse', [id, error?.message]);
    };
    onCreated(id);
    if (network.isCut(url)) return void setTimeout(() => finish(new Error('No network')));

    const isForm = Boolean(data?.getParts);
    // Android passes on the type that it is given, and refuses one that is not multipart.
    const type = isForm && {
      'content-type': `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`,
    };
    const call = request(
      url,
      { method, headers: { ...headers, ...type }, agent: false },
      (reply) => {
        const chunks = [];
        events.emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
        reply.on('data', (chunk) => chunks.push(chunk)).on('error', finish);
        reply.on('end', () => {
          const body = Buffer.concat(chunks).toString(responseType === 'text' ? 'utf8' : 'base64');
          events.emit('didReceiveNetworkData', [id, body]);
          finish();
        });
      },
    );
    network.open.set(id, call);
    call.on('error', finish).end(isForm ? multipart(data) : (data ?? undefined));
  },
};
