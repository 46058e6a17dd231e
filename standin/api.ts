import type {IncomingMessage, ServerResponse} from 'node:http';
import {extname} from 'node:path';
import {unescape} from 'node:querystring';
import type {StandIn} from './device';
import {install} from './firmware';
import {DAY} from './sensors/sensor';
import type {Received, Route} from './types';
import {bodyOf, send, sendDownload, sendJson, wait} from './wire';

type Handler = (
  device: StandIn,
  request: Received,
  response: ServerResponse,
) => void | Promise<void>;

const FILE_PATH = '/api/files/';
const FILE_TYPES = ['csv', 'json', 'txt', 'pdf'];
const OVERSIZED_BYTES = 8 * 1024 * 1024;

const info = ({serial, family, model, fw, name}: StandIn) => ({
  serial,
  family,
  model,
  fw,
  name,
});

function status(device: StandIn, route: Route) {
  const {faults, radio, batteryPct} = device;
  const time = faults.frozenAt ?? device.site.now();
  const clock = {1970: 0, future: time + 365 * DAY, right: time};
  const unreadable = faults.badReading === 'nan' ? NaN : null;
  return {
    deviceId: faults.noDeviceId ? undefined : device.serial,
    online: true,
    rssi: device.rssi,
    power: batteryPct === undefined ? 'mains' : 'battery',
    batteryPct: batteryPct ?? undefined,
    readings: device
      .readings(time)
      .map((reading, index) =>
        faults.badReading && index === 0
          ? {...reading, value: unreadable}
          : reading,
      ),
    readingAt: new Date(clock[faults.wrongClock ?? 'right']).toISOString(),
    wifiState: route === 'accessPoint' ? radio.report() : radio.state,
  };
}

function credentialsIn(body: Buffer) {
  try {
    const {ssid, password} = JSON.parse(body.toString());
    const valid =
      typeof ssid === 'string' &&
      typeof password === 'string' &&
      ssid !== '' &&
      Buffer.byteLength(ssid) <= 32 &&
      /^(.{8,63})?$/su.test(password);
    return valid ? {ssid, password} : null;
  } catch {
    return null;
  }
}

const HANDLERS: Record<string, Handler> = {
  'GET /api/info': (device, _, response) => sendJson(response, info(device)),

  'GET /api/status'(device, {route}, response) {
    const reply = status(device, route);
    if (reply.wifiState === 'connecting') {
      response.once('close', () => device.radio.afterConnectingWasSeen());
    }
    sendJson(response, reply);
  },

  'GET /api/wifi/scan': ({faults, radio}, _, response) =>
    faults.scan === 'fails'
      ? sendJson(response, {error: 'scan failed'}, 500)
      : sendJson(response, faults.scan ?? radio.scan()),

  'POST /api/wifi'({radio}, {route, body}, response) {
    const credentials = credentialsIn(body);
    if (route !== 'accessPoint') {
      sendJson(response, {error: 'setup network only'}, 403);
    } else if (!credentials) {
      sendJson(response, {error: 'bad credentials'}, 400);
    } else {
      sendJson(response, {}, 202);
      void radio.join(credentials.ssid, credentials.password);
    }
  },

  'GET /api/files'(device, _, response) {
    const listed = device.faults.download === 'grows' ? 5 / 6 : 1;
    const files = device.files().map(({name, bytes, modifiedAt}) => {
      const ending = extname(name).slice(1).toLowerCase();
      return {
        name,
        type: FILE_TYPES.includes(ending) ? ending : 'bin',
        sizeBytes: Math.round(bytes.length * listed),
        modifiedAt: new Date(modifiedAt).toISOString(),
      };
    });
    sendJson(response, files);
  },

  [`GET ${FILE_PATH}`](device, {path}, response) {
    const name = unescape(path.slice(FILE_PATH.length));
    const file = device.files().find(each => each.name === name);
    return sendDownload(response, file?.bytes, device.faults);
  },

  async 'POST /api/ota'(device, {body, headers}, response) {
    const fault = device.faults.ota;
    const hash = headers['x-sha256'];
    if (fault === 'stalls') {
      return;
    }
    if (fault === 'refuses') {
      return sendJson(response, {error: 'busy'}, 409);
    }
    if (typeof hash !== 'string' || !headers['content-length']) {
      return sendJson(response, {error: 'needs a hash and a length'}, 400);
    }
    if (fault === 'resetsAfterLastByte') {
      response.destroy();
    } else {
      sendJson(response, {}, 202);
    }
    await install(device, body, hash);
  },

  'GET /api/ota/status': ({ota}, _, response) => sendJson(response, ota),
};

const badReply: Handler = (device, {path, route}, response) => {
  switch (device.faults.badReply) {
    case 'notJson':
      return send(response, 200, 'text/html', '<h1>Router sign-in</h1>');
    case 'wrongShape':
      return sendJson(response, {hello: 'printer'});
    case 'oversized':
      return sendJson(response, {
        ...info(device),
        ...status(device, route),
        padding: 'x'.repeat(OVERSIZED_BYTES),
      });
    case 'redirect': {
      const Location = `${device.faults.redirectTo ?? '/moved'}${path}`;
      response.writeHead(307, {Location}).end();
      return;
    }
    default:
      return sendJson(response, {error: 'internal'}, 500);
  }
};

function handlerFor({faults}: StandIn, {method, path}: Received): Handler {
  if (faults.badReply && path.startsWith(faults.badReplyPath ?? '/api')) {
    return badReply;
  }
  const isFile = /^\/api\/files\/[^/]+$/.test(path);
  return (
    HANDLERS[`${method} ${isFile ? FILE_PATH : path}`] ??
    ((_device, _request, response) =>
      sendJson(response, {error: 'not found'}, 404))
  );
}

/** Counts a request as open until its reply is written or its client has gone. */
function countOpen(device: StandIn, response: ServerResponse): void {
  let open = true;
  const close = () => {
    device.openRequests -= Number(open);
    open = false;
  };
  response.once('prefinish', close).once('close', close);
  response.socket?.once('end', close);
  device.mostAtOnce = Math.max(device.mostAtOnce, ++device.openRequests);
}

/** Answers one request that has reached the device. */
export async function answer(
  device: StandIn,
  route: Route,
  message: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const {faults} = device;
  const request: Received = {
    route,
    method: message.method ?? '',
    path: message.url ?? '',
    headers: message.headers,
    body: Buffer.alloc(0),
    at: device.site.now(),
  };
  device.received.push(request);
  device.received.splice(0, device.received.length - device.site.recordLimit);
  countOpen(device, response);
  response.setHeader('Connection', 'close');
  if (
    (faults.oneAtATime && device.openRequests > 1) ||
    (faults.ota === 'cutOff' && request.path === '/api/ota')
  ) {
    response.destroy();
    return;
  }
  request.body = await bodyOf(message);
  await wait(device.delays.reply);
  if (message.complete && !faults.silent) {
    await handlerFor(device, request)(device, request, response);
  }
}
