import type {Address} from './types';

/** One request and its reply, as a server sees them. */
export interface Connection {
  method: string;
  /** As it was on the wire, still encoded. */
  path: string;
  /** Their names are in lower case. */
  headers: Record<string, string | string[] | undefined>;
  /** Resolves with what arrived, also when the link broke first. */
  readBody(): Promise<{body: Uint8Array; isWhole: boolean}>;
  isOpen(): boolean;
  /** With no `Content-Length`, the reply ends where the link closes. */
  start(status: number, headers: Record<string, string | number>): void;
  write(bytes: Uint8Array): void;
  end(): void;
  /** Closes the link after what was written, short of the announced length. */
  endEarly(): void;
  reset(): void;
  /** The reply is written, or the client has gone. It may be called more than once. */
  onFinish(listener: () => void): void;
  /** The reply has left, or the link is broken. */
  onClose(listener: () => void): void;
}

export type Server = (connection: Connection) => unknown;

export interface Listener {
  address: Address;
  /** Breaks the connections that are open now. */
  hangUp(): void;
  close(): Promise<void>;
}

/** What carries a site's traffic and keeps its time: real sockets, or a `DirectLink`. */
export interface Transport {
  /** Port 0 takes any that is free. */
  listen(address: Address, server: Server): Promise<Listener>;
  wait(ms: number): Promise<void>;
}

export const originOf = ({host, port}: Address) => `http://${host}:${port}`;

export const bytesOf = (text: string) => new TextEncoder().encode(text);
export const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);
