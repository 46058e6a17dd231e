import {once} from 'node:events';
import {createServer} from 'node:http';
import type {IncomingMessage, RequestListener, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import type {Address, DownloadFault} from './types';

export interface Listener {
  address: Address;
  /** Breaks the connections that are open now. */
  hangUp(): void;
  close(): Promise<void>;
}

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

export const originOf = ({host, port}: Address) => `http://${host}:${port}`;

/** A timer that does not keep the process alive. */
export const wait = async (ms: number) =>
  ms > 0 ? setTimeout(ms, undefined, {ref: false}) : undefined;

/** Resolves with what arrived, also when the link broke first. */
export const bodyOf = (request: IncomingMessage) =>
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

const NAN_MARK = '\u0000nan';

/** Writes NaN as a bare `nan`, as firmware that formats JSON by hand does. */
export function sendJson(
  response: ServerResponse,
  value: unknown,
  status = 200,
): void {
  const text = JSON.stringify(value, (_key, part: unknown) =>
    Number.isNaN(part) ? NAN_MARK : part,
  ).replaceAll(JSON.stringify(NAN_MARK), 'nan');
  send(response, status, 'application/json', text);
}

const BREAKS_AT = 0.4;
const SLOW_PIECE_MS = 50;

export async function sendDownload(
  response: ServerResponse,
  bytes: Buffer | undefined,
  {download, downloadMs = 0}: {download?: DownloadFault; downloadMs?: number},
): Promise<void> {
  if (!bytes || download === 'notFound') {
    return sendJson(response, {error: 'not found'}, 404);
  }
  response.setHeader('Content-Type', 'application/octet-stream');
  if (download === 'cutOffUnannounced') {
    response.removeHeader('Transfer-Encoding');
  } else {
    response.setHeader('Content-Length', bytes.length);
  }
  const whole = !download || download === 'grows';
  const length = whole ? bytes.length : Math.floor(bytes.length * BREAKS_AT);
  const pieces = Math.max(1, Math.round(downloadMs / SLOW_PIECE_MS));
  const edge = (piece: number) => Math.round((length * piece) / pieces);
  for (let piece = 0; piece < pieces && !response.destroyed; piece++) {
    await wait(downloadMs / pieces);
    response.write(bytes.subarray(edge(piece), edge(piece + 1)));
  }
  if (download === 'cutOff') {
    response.write('', () => response.socket?.end());
  } else if (download !== 'stalls') {
    response.end();
  }
}
