import {request as requestFrom} from 'node:http';
import type {IncomingMessage, ServerResponse} from 'node:http';
import type {Address} from 'types';
import {listen, originOf, type Listener} from '../../standin/wire';
import {
  breakLink,
  checkSender,
  guarded,
  LOOPBACK,
  passReply,
  Refusal,
  whileWanted,
} from './guard';
import type {World} from './world';

const DEVICE_CALL =
  /^(GET \/api\/(info|status|wifi\/scan|ota\/status|files|files\/(?!(\.|%2[eE]){1,2}$)[^/\\?#]+)|POST \/api\/(wifi|ota))$/;
const PASSED_HEADERS = ['content-type', 'content-length', 'x-sha256'];
const MAX_RELAYS = 2000;
const NOT_LOCAL = 'That is not the address of a device on this network.';

/**
 * A loopback port for each device. A page gets six connections to one origin,
 * so on a shared port a few silent devices would hold up all the others.
 */
export function createRelays(world: World, appPort: () => number) {
  const relays = new Map<string, Promise<Listener>>();

  async function forward(
    device: Address,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    checkSender(request, appPort());
    const {method, url: path, headers} = request;
    response.setHeader('Connection', 'close');
    if (headers.origin) {
      response.setHeader('Access-Control-Allow-Origin', headers.origin);
    }
    if (method === 'OPTIONS') {
      response.writeHead(204, {
        'Access-Control-Allow-Headers': 'cache-control, content-type, x-sha256',
        'Access-Control-Max-Age': '7200',
      });
      response.end();
      return;
    }
    if (!DEVICE_CALL.test(`${method} ${path}`)) {
      throw new Refusal(403, 'That is not a call of the device protocol.');
    }
    const signal = whileWanted(response);
    // A name may have come to mean another address since the port was opened.
    const host = await world.locate(device);
    if (!host) {
      return breakLink(response);
    }
    const onward = requestFrom({
      host,
      port: device.port,
      method,
      path,
      signal,
      agent: false,
      headers: Object.fromEntries(
        Object.entries(headers).filter(([name]) =>
          PASSED_HEADERS.includes(name),
        ),
      ),
    });
    onward.on('response', reply => passReply(reply, response));
    onward.on('error', () => {
      request.resume();
      if (!response.headersSent) {
        breakLink(response);
      }
    });
    request.pipe(onward);
  }

  return {
    async originFor(device: Address): Promise<string> {
      if (!(await world.locate(device))) {
        throw new Refusal(403, NOT_LOCAL);
      }
      const key = originOf(device);
      let relay = relays.get(key);
      if (!relay) {
        if (relays.size >= MAX_RELAYS) {
          throw new Refusal(429, `The limit is ${MAX_RELAYS} addresses.`);
        }
        relay = listen(
          {host: LOOPBACK, port: 0},
          guarded((request, response) => forward(device, request, response)),
        );
        relays.set(key, relay);
        relay.catch(() => relays.delete(key));
      }
      return originOf((await relay).address);
    },

    async close(): Promise<void> {
      await Promise.allSettled(
        [...relays.values()].map(async relay => (await relay).close()),
      );
    },
  };
}
