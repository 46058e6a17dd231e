import type {IncomingMessage, ServerResponse} from 'node:http';
import {send} from '../../standin/wire';

export const LOOPBACK = '127.0.0.1';

const namesOf = (port?: number) => [`${LOOPBACK}:${port}`, `localhost:${port}`];

/** A refusal, whose message is safe to send back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/**
 * Lets through only requests that name this very port as their Host, and come
 * from the app's page or from no page at all. Another site may link to a page.
 */
export function checkSender(request: IncomingMessage, appPort: number): void {
  const {host = '', origin, 'sec-fetch-site': site} = request.headers;
  if (!namesOf(request.socket.localPort).includes(host)) {
    throw new Refusal(403, 'This server does not answer to that name.');
  }
  const isOurs = origin
    ? namesOf(appPort).some(name => origin === `http://${name}`)
    : site === undefined || site === 'none' || site === 'same-origin';
  const isLink =
    request.method === 'GET' &&
    request.headers['sec-fetch-dest'] === 'document' &&
    !request.url?.includes('/host/') &&
    request.socket.localPort === appPort;
  if (!isOurs && !isLink) {
    throw new Refusal(403, 'This server answers only its own page.');
  }
}

/** Reads a whole body of limited size. */
export async function readBody(message: IncomingMessage, maxBytes: number) {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of message.iterator({destroyOnReturn: false})) {
    if ((length += chunk.length) > maxBytes) {
      throw new Refusal(413, `The limit is ${maxBytes} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Shows the page a failed link. A plain reset would not do: Chromium sends a
 * request again after one on a connection that it had opened earlier.
 */
export function breakLink(response: ServerResponse): void {
  if (response.headersSent) {
    response.socket?.destroySoon();
  } else {
    response.socket?.end('The link failed.\r\n');
  }
}

/** Sends a refusal as a reply and any other error as a failed link. Nothing is logged. */
export const guarded =
  (handle: (ask: IncomingMessage, reply: ServerResponse) => Promise<void>) =>
  (request: IncomingMessage, response: ServerResponse) =>
    handle(request, response).catch((error: unknown) => {
      if (error instanceof Refusal && !response.headersSent) {
        response.setHeader('Connection', 'close');
        send(response, error.status, 'text/plain', error.message);
      } else {
        breakLink(response);
      }
    });

/** Heads a relayed reply. It is never shown as a page, cached, or redirected. */
export function headReply(from: IncomingMessage, to: ServerResponse): void {
  const length = from.headers['content-length'];
  to.writeHead(from.statusCode ?? 502, {
    'Content-Type': 'application/octet-stream',
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'no-store',
    ...(length && {'Content-Length': length}),
  });
}

export function passReply(from: IncomingMessage, to: ServerResponse): void {
  headReply(from, to);
  to.flushHeaders();
  from.on('error', () => breakLink(to)).pipe(to);
}

/** Fires when the page has its reply or has stopped waiting. */
export function whileWanted(response: ServerResponse): AbortSignal {
  const wanted = new AbortController();
  response.once('close', () => wanted.abort());
  return wanted.signal;
}
