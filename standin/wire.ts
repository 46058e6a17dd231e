import {once} from 'node:events';
import {createServer} from 'node:http';
import type {IncomingMessage, RequestListener, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import type {Connection, Listener, Transport} from 'simulator/transport';
import type {Address} from 'simulator/types';

export {originOf, type Listener} from 'simulator/transport';

export async function listen(
  {host, port}: Address,
  onRequest: RequestListener,
): Promise<Listener> {
  const server = createServer({requestTimeout: 0}, onRequest);
  await once(server.listen(port, host), 'listening');
  return {
    address: {host, port: (server.address() as AddressInfo).port},
    hangUp: () => server.closeAllConnections(),
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

/** A timer that does not keep the process alive. */
export const wait = async (ms: number) =>
  ms > 0 ? setTimeout(ms, undefined, {ref: false}) : undefined;

/** Resolves with what arrived, also when the link broke first. */
const bodyOf = (request: IncomingMessage) =>
  new Promise<Buffer>(resolve => {
    const chunks: Buffer[] = [];
    const finish = () => resolve(Buffer.concat(chunks));
    request.on('data', (chunk: Buffer) => chunks.push(chunk));
    request.on('end', finish).on('error', finish);
  });

export function send(
  response: ServerResponse,
  status: number,
  type: string,
  body: string | Buffer,
): void {
  response.writeHead(status, {
    'Content-Type': type,
    'Content-Length': Buffer.byteLength(body),
  });
  response.end(body);
}

export const sendJson = (
  response: ServerResponse,
  value: unknown,
  status = 200,
) => send(response, status, 'application/json', JSON.stringify(value));

const connectionOf = (
  message: IncomingMessage,
  response: ServerResponse,
): Connection => ({
  method: message.method ?? '',
  path: message.url ?? '',
  headers: message.headers,
  readBody: async () => ({
    body: await bodyOf(message),
    isWhole: message.complete,
  }),
  isOpen: () => !response.destroyed,
  start(status, headers) {
    response.removeHeader('Transfer-Encoding');
    response.writeHead(status, {...headers, Connection: 'close'});
  },
  write: bytes => response.write(bytes),
  end: () => response.end(),
  endEarly: () => response.write('', () => response.socket?.end()),
  reset: () => response.destroy(),
  onFinish(listener) {
    response.once('prefinish', listener).once('close', listener);
    response.socket?.once('end', listener);
  },
  onClose: listener => response.once('close', listener),
});

/** Real sockets, on the real clock even where a test fakes the timers. */
export const sockets: Transport = {
  listen: (address, server) =>
    listen(address, (message, response) =>
      server(connectionOf(message, response)),
    ),
  wait,
};
