import {concatBytes} from '@noble/hashes/utils.js';
import {bytesOf, originOf, textOf} from './transport';
import type {Connection, Listener, Server, Transport} from './transport';
import type {Address} from './types';

interface Request {
  url: string;
  method?: string;
  headers?: Record<string, string>;
  /** Bytes are sent as they are, and anything else as JSON. */
  data?: ArrayBuffer | object;
  signal?: AbortSignal;
  onUploadProgress?(event: {loaded: number}): void;
  onDownloadProgress?(event: {loaded: number; total?: number}): void;
}

interface Reply {
  status: number;
  location: string;
  announcedBytes: number | null;
  pieces: Uint8Array[];
  isWhole: boolean;
}

const HTTP_PORT = 80;
const URL_PARTS = /^http:\/\/([^/:]+)(?::(\d+))?(\/.*)$/;

function bodyOf({data}: Request): Uint8Array {
  if (data === undefined) {
    return new Uint8Array();
  }
  return 'byteLength' in data
    ? new Uint8Array(data)
    : bytesOf(JSON.stringify(data));
}

/** A connection for the server, and the reply that the client gets from it. */
function connect(request: Request, path: string) {
  const {signal, onUploadProgress, onDownloadProgress} = request;
  const body = bodyOf(request);
  const closeListeners: (() => void)[] = [];
  let reply: Reply | undefined;
  let isOpen = true;
  let loaded = 0;
  let connection!: Connection;

  const replied = new Promise<Reply>((resolve, reject) => {
    function close(isWhole: boolean) {
      if (isOpen) {
        isOpen = false;
        signal?.removeEventListener('abort', connection.reset);
        if (reply && !signal?.aborted) {
          resolve({...reply, isWhole});
        } else {
          reject(new Error('The connection was broken.'));
        }
        closeListeners.forEach(listener => listener());
      }
    }
    const onClose = (listener: () => void) => closeListeners.push(listener);
    connection = {
      method: request.method ?? 'GET',
      path,
      headers: Object.fromEntries(
        Object.entries({
          ...request.headers,
          ...(request.data && {'Content-Length': String(body.length)}),
        }).map(([name, value]) => [name.toLowerCase(), value]),
      ),
      async readBody() {
        onUploadProgress?.({loaded: body.length});
        return {body, isWhole: true};
      },
      isOpen: () => isOpen,
      start(status, {Location = '', 'Content-Length': length}) {
        reply = {
          status,
          location: String(Location),
          announcedBytes: length === undefined ? null : Number(length),
          pieces: [],
          isWhole: false,
        };
      },
      write(bytes) {
        if (isOpen && reply) {
          reply.pieces.push(bytes);
          loaded += bytes.length;
          onDownloadProgress?.({
            loaded,
            total: reply.announcedBytes ?? undefined,
          });
        }
      },
      end: () => close(true),
      endEarly: () => close(false),
      reset: () => close(false),
      onFinish: onClose,
      onClose,
    };
  });
  signal?.addEventListener('abort', connection.reset);
  return {connection, replied};
}

/**
 * A network with no sockets, timed by `setTimeout`. Its `request` and `download`
 * behave as the platform's do, so the real client runs on it, also on a fake clock.
 */
export class DirectLink implements Transport {
  private readonly servers = new Map<string, Server>();
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private nextPort = 49152;

  async listen(wanted: Address, server: Server): Promise<Listener> {
    const address = {...wanted, port: wanted.port || HTTP_PORT};
    if (!wanted.port && this.servers.has(originOf(address))) {
      address.port = this.nextPort++;
    }
    const open = new Set<Connection>();
    const hangUp = () => open.forEach(connection => connection.reset());
    this.servers.set(originOf(address), connection => {
      open.add(connection);
      connection.onClose(() => open.delete(connection));
      return server(connection);
    });
    return {
      address,
      hangUp,
      close: async () => {
        hangUp();
        this.servers.delete(originOf(address));
        if (this.servers.size === 0) {
          this.timers.forEach(timer => clearTimeout(timer));
        }
      },
    };
  }

  wait = async (ms: number): Promise<void> => {
    if (ms > 0) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(() => {
          this.timers.delete(timer);
          resolve();
        }, ms);
        this.timers.add(timer);
      });
    }
  };

  request = async (request: Request) => {
    const {status, location, pieces, isWhole} = await this.exchange(request);
    if (!isWhole) {
      throw new Error('The reply was cut off.');
    }
    return {status, location, data: textOf(concatBytes(...pieces))};
  };

  /** Like the phone's file library, it takes a link that closed early for a whole reply. */
  async download(
    url: string,
    save: (bytes: Uint8Array) => Promise<void>,
    job: {signal?: AbortSignal; onProgress?(done: number, total: number): void},
  ) {
    const {status, announcedBytes, pieces} = await this.exchange({
      url,
      signal: job.signal,
      onDownloadProgress: ({loaded, total = 0}) =>
        job.onProgress?.(loaded, total),
    });
    await save(concatBytes(...pieces));
    return {status, announcedBytes};
  }

  /** An address that nobody has never answers. */
  private async exchange(request: Request): Promise<Reply> {
    const [, host, port = HTTP_PORT, path] = URL_PARTS.exec(request.url) ?? [];
    if (!host || request.signal?.aborted) {
      throw new Error('The request was not sent.');
    }
    const {connection, replied} = connect(request, path);
    const server = this.servers.get(originOf({host, port: Number(port)}));
    // A request never arrives inside the call that sends it.
    void Promise.resolve().then(
      () => connection.isOpen() && server?.(connection),
    );
    return replied;
  }
}
