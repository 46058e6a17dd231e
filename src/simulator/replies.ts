import {bytesOf, type Connection, type Transport} from './transport';
import type {DownloadFault} from './types';

export const SIGN_IN_PAGE =
  '<!DOCTYPE html><html><body><h1>Wi-Fi sign-in</h1></body></html>\n';

export function send(
  connection: Connection,
  status: number,
  type: string,
  text: string,
): void {
  const body = bytesOf(text);
  connection.start(status, {
    'Content-Type': type,
    'Content-Length': body.length,
  });
  connection.write(body);
  connection.end();
}

const NAN_MARK = '\u0000nan';

/** Writes NaN as a bare `nan`, as firmware that formats JSON by hand does. */
export function sendJson(
  connection: Connection,
  value: unknown,
  status = 200,
): void {
  const text = JSON.stringify(value, (_key, part: unknown) =>
    Number.isNaN(part) ? NAN_MARK : part,
  ).replaceAll(JSON.stringify(NAN_MARK), 'nan');
  send(connection, status, 'application/json', text);
}

const BREAKS_AT = 0.4;
const BREAKING: unknown[] = ['cutOff', 'cutOffUnannounced', 'stalls'];
const SLOW_PIECE_MS = 50;

/** A garbled file keeps its length, so that only its content gives it away. */
function garbled(bytes: Uint8Array, fault: DownloadFault | undefined) {
  if (fault === 'html') {
    return bytesOf(SIGN_IN_PAGE.padEnd(bytes.length));
  }
  return fault === 'halfZeros'
    ? new Uint8Array(bytes).fill(0, Math.floor(bytes.length / 2))
    : bytes;
}

export async function sendDownload(
  connection: Connection,
  file: Uint8Array | undefined,
  {download, downloadMs = 0}: {download?: DownloadFault; downloadMs?: number},
  wait: Transport['wait'],
): Promise<void> {
  if (!file || download === 'notFound') {
    return sendJson(connection, {error: 'not found'}, 404);
  }
  const bytes = garbled(file, download);
  connection.start(200, {
    'Content-Type': 'application/octet-stream',
    ...(download !== 'cutOffUnannounced' && {'Content-Length': bytes.length}),
  });
  const share = BREAKING.includes(download) ? BREAKS_AT : 1;
  const length = Math.floor(bytes.length * share);
  const pieces = Math.max(1, Math.round(downloadMs / SLOW_PIECE_MS));
  const edge = (piece: number) => Math.round((length * piece) / pieces);
  for (let piece = 0; piece < pieces && connection.isOpen(); piece++) {
    await wait(downloadMs / pieces);
    connection.write(bytes.subarray(edge(piece), edge(piece + 1)));
  }
  if (download === 'cutOff') {
    connection.endEarly();
  } else if (download !== 'stalls') {
    connection.end();
  }
}
