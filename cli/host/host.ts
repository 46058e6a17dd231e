import type {IncomingMessage, ServerResponse} from 'node:http';
import {
  BROWSE_PATH,
  CALL_PATH,
  INTERNET_PATH,
  type HostCalls,
} from 'platform/browser/hostCalls';
import sirv from 'sirv';
import {z} from 'zod';
import type {Site} from '../../standin';
import {listen, originOf, sendJson} from '../../standin/wire';
import {createCatalogRelay} from './catalogRelay';
import {checkSender, guarded, LOOPBACK, readBody, Refusal} from './guard';
import {LABELS_PATH, serveLabels} from './labelsPage';
import {createRelays} from './relay';
import type {World} from './world';

const MAX_CALL_BYTES = 4096;

/** The page reaches the host and its relays, and no other site may frame it. */
const PAGE_POLICY = `connect-src 'self' http://${LOOPBACK}:* blob: data:; frame-ancestors 'none'`;

const addressSchema = z.object({
  host: z.string().min(1).max(253),
  port: z.int().min(1).max(65535),
});
const networkSchema = z.object({ssid: z.string(), key: z.string().default('')});

type Answers = {
  [Name in keyof HostCalls]: (
    argument: unknown,
  ) => ReturnType<HostCalls[Name]> | Promise<ReturnType<HostCalls[Name]>>;
};

interface HostOptions {
  port: number;
  /** The built app, and the network that it is given. */
  app?: {folder: string; world: World};
  /** Stand-ins, whose labels and switches get a page. */
  site?: Site;
}

function appServer(folder: string, world: World, appPort: () => number) {
  const relays = createRelays(world, appPort);
  const relayCatalog = createCatalogRelay(world.catalogUrl);
  const serveFile = sirv(folder, {dev: true, etag: true});

  const answers: Answers = {
    start() {
      world.leave();
      return {catalogUrl: world.catalogUrl};
    },
    network: world.network,
    relay: argument => relays.originFor(addressSchema.parse(argument)),
    join(argument) {
      const {ssid, key} = networkSchema.parse(argument);
      return world.join(ssid, key);
    },
    adopt() {
      world.adopt();
      return null;
    },
    accessPoints: argument =>
      world.accessPoints(networkSchema.parse(argument).ssid),
    leave() {
      world.leave();
      return null;
    },
  };

  async function call(name: string, request: IncomingMessage) {
    if (request.method !== 'POST' || !Object.hasOwn(answers, name)) {
      throw new Refusal(404, 'The host has no such call.');
    }
    const body = await readBody(request, MAX_CALL_BYTES);
    try {
      return await answers[name as keyof Answers](JSON.parse(body.toString()));
    } catch (error) {
      // A parser's own message would quote the body.
      throw error instanceof SyntaxError || error instanceof z.ZodError
        ? new Refusal(400, 'The host cannot read that call.')
        : error;
    }
  }

  async function serve(
    {pathname, searchParams}: URL,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    if (pathname === BROWSE_PATH) {
      response.writeHead(200, {'Content-Type': 'text/event-stream'});
      response.flushHeaders();
      const stop = world.browse(record =>
        response.write(`data: ${JSON.stringify(record)}\n\n`),
      );
      response.once('close', stop);
    } else if (pathname === INTERNET_PATH) {
      await relayCatalog(searchParams.get('url') ?? '', response);
    } else if (pathname.startsWith(CALL_PATH)) {
      sendJson(response, await call(pathname.slice(CALL_PATH.length), request));
    } else {
      serveFile(request, response);
    }
  }

  return {serve, close: relays.close};
}

/** Serves the app on loopback, and does for it what a page cannot. */
export async function startHost({port, app, site}: HostOptions) {
  const appPort = (): number => listener.address.port;
  const server = app && appServer(app.folder, app.world, appPort);

  const listener = await listen(
    {host: LOOPBACK, port},
    guarded(async (request, response) => {
      checkSender(request, appPort());
      response.setHeader('Content-Security-Policy', PAGE_POLICY);
      const url = new URL(request.url ?? '', `http://${LOOPBACK}`);
      if (site && url.pathname === LABELS_PATH) {
        return serveLabels(site, server !== undefined, request, response);
      }
      if (!server) {
        throw new Refusal(404, `The stand-ins are at ${LABELS_PATH}.`);
      }
      return server.serve(url, request, response);
    }),
  );

  const url = originOf(listener.address);
  return {
    url,
    labelsUrl: url + LABELS_PATH,
    async close(): Promise<void> {
      await Promise.all([listener.close(), server?.close()]);
    },
  };
}

export type Host = Awaited<ReturnType<typeof startHost>>;
