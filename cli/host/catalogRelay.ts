import http from 'node:http';
import type {IncomingMessage, ServerResponse} from 'node:http';
import https from 'node:https';
import {z} from 'zod';
import {headReply, passReply, readBody, Refusal, whileWanted} from './guard';

const MAX_CATALOG_BYTES = 2_000_000;
const MAX_REDIRECTS = 5;

const listSchema = z.array(z.object({url: z.string()}).catch({url: ''}));

const isLoopback = ({hostname}: URL) =>
  /^(127(\.\d+){3}|localhost)$/.test(hostname);

/** A catalog is on HTTPS, or on this computer. */
export function isCatalogAddress(text: string): boolean {
  const url = URL.canParse(text) ? new URL(text) : null;
  return (
    url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url))
  );
}

function binariesIn(list: Buffer): string[] {
  try {
    const text = new TextDecoder().decode(list);
    return listSchema.parse(JSON.parse(text)).map(({url}) => url);
  } catch {
    return [];
  }
}

/** Relays the one configured catalog, and the binaries that it last listed. */
export function createCatalogRelay(catalogUrl: string | null) {
  let binaries: string[] = [];

  /** A catalog on this computer leads nowhere else, and any other only to HTTPS. */
  function mayFetch(url: URL): boolean {
    const catalog = new URL(catalogUrl ?? '');
    return isLoopback(catalog)
      ? url.origin === catalog.origin
      : url.protocol === 'https:' && !isLoopback(url);
  }

  async function get(url: URL, signal: AbortSignal, hops = 0) {
    if (!mayFetch(url) || hops > MAX_REDIRECTS) {
      throw new Refusal(403, 'The catalog leads to an address that is unsafe.');
    }
    const client = url.protocol === 'https:' ? https : http;
    return new Promise<IncomingMessage>((resolve, reject) =>
      client
        .get(url, {signal, agent: false}, reply => {
          const {location} = reply.headers;
          const moved = location && String(reply.statusCode).startsWith('3');
          if (moved && URL.canParse(location, url.href)) {
            reply.destroy();
            resolve(get(new URL(location, url), signal, hops + 1));
          } else {
            resolve(reply);
          }
        })
        .on('error', reject),
    );
  }

  return async (url: string, response: ServerResponse): Promise<void> => {
    if (!URL.canParse(url) || (url !== catalogUrl && !binaries.includes(url))) {
      throw new Refusal(403, 'That is neither the catalog nor listed in it.');
    }
    const reply = await get(new URL(url), whileWanted(response));
    if (url !== catalogUrl) {
      return passReply(reply, response);
    }
    const list = await readBody(reply, MAX_CATALOG_BYTES);
    binaries = binariesIn(list);
    headReply(reply, response);
    response.end(list);
  };
}
