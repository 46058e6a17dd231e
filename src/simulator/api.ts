import type {SimulatedDevice} from './device';
import {install} from './firmware';
import {DAY} from './sensors/sensor';
import type {Received, Route} from './types';
import {send, sendDownload, sendJson, SIGN_IN_PAGE} from './replies';
import {bytesOf, textOf, type Connection} from './transport';

type Handler = (
  device: SimulatedDevice,
  request: Received,
  connection: Connection,
) => void | Promise<void>;

const FILE_PATH = '/api/files/';
const FILE_TYPES = ['csv', 'json', 'txt', 'pdf'];
const OVERSIZED_BYTES = 8 * 1024 * 1024;

function status(device: SimulatedDevice, route: Route) {
  const {faults, radio, batteryPct} = device;
  const time = faults.frozenAt ?? device.site.now();
  const clock = {1970: 0, future: time + 365 * DAY, right: device.clock(time)};
  const unreadable = faults.badReading === 'nan' ? NaN : null;
  return {
    deviceId: faults.noDeviceId
      ? undefined
      : (faults.deviceId ?? device.serial),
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

/** A name that is not well encoded names no file. */
function decoded(name: string) {
  try {
    return decodeURIComponent(name);
  } catch {
    return undefined;
  }
}

function credentialsIn(body: Uint8Array) {
  try {
    const {ssid, password} = JSON.parse(textOf(body));
    const valid =
      typeof ssid === 'string' &&
      typeof password === 'string' &&
      ssid !== '' &&
      bytesOf(ssid).length <= 32 &&
      /^(.{8,63})?$/su.test(password);
    return valid ? {ssid, password} : null;
  } catch {
    return null;
  }
}

const HANDLERS: Record<string, Handler> = {
  'GET /api/info': (device, _, connection) => sendJson(connection, device.info),

  'GET /api/status'(device, {route}, connection) {
    const reply = status(device, route);
    if (reply.wifiState === 'connecting') {
      connection.onClose(() => device.radio.afterConnectingWasSeen());
    }
    sendJson(connection, reply);
  },

  'GET /api/wifi/scan': ({faults, radio}, _, connection) =>
    faults.scan === 'fails'
      ? sendJson(connection, {error: 'scan failed'}, 500)
      : sendJson(connection, faults.scan ?? radio.scan()),

  'POST /api/wifi'({radio}, {route, body}, connection) {
    const credentials = credentialsIn(body);
    if (route !== 'accessPoint') {
      sendJson(connection, {error: 'setup network only'}, 403);
    } else if (!credentials) {
      sendJson(connection, {error: 'bad credentials'}, 400);
    } else {
      sendJson(connection, {}, 202);
      void radio.join(credentials.ssid, credentials.password);
    }
  },

  'GET /api/files'(device, _, connection) {
    const listed = device.faults.download === 'grows' ? 5 / 6 : 1;
    const files = device.files().map(({name, bytes, modifiedAt}) => {
      const ending = /\.(\w+)$/.exec(name)?.[1].toLowerCase() ?? '';
      return {
        name,
        type: FILE_TYPES.includes(ending) ? ending : 'bin',
        sizeBytes: Math.round(bytes.length * listed),
        modifiedAt: new Date(modifiedAt).toISOString(),
      };
    });
    sendJson(connection, files);
  },

  [`GET ${FILE_PATH}`](device, {path}, connection) {
    const name = decoded(path.slice(FILE_PATH.length));
    const file = device.files().find(each => each.name === name);
    return sendDownload(
      connection,
      file?.bytes,
      device.faults,
      device.site.wait,
    );
  },

  async 'POST /api/ota'(device, {body, headers}, connection) {
    const fault = device.faults.ota;
    const hash = headers['x-sha256'];
    if (fault === 'stalls') {
      return;
    }
    if (fault === 'refuses') {
      return sendJson(connection, {error: 'busy'}, 409);
    }
    if (typeof hash !== 'string' || !headers['content-length']) {
      return sendJson(connection, {error: 'needs a hash and a length'}, 400);
    }
    if (fault === 'resetsAfterLastByte') {
      connection.reset();
    } else {
      sendJson(connection, {}, 202);
    }
    await install(device, body, hash);
  },

  'GET /api/ota/status': ({ota}, _, connection) => sendJson(connection, ota),
};

const badReply: Handler = (device, {path, route}, connection) => {
  switch (device.faults.badReply) {
    case 'notJson':
      return send(connection, 200, 'text/html', SIGN_IN_PAGE);
    case 'wrongShape':
      return sendJson(connection, {hello: 'printer'});
    case 'oversized':
      return sendJson(connection, {
        ...device.info,
        ...status(device, route),
        padding: 'x'.repeat(OVERSIZED_BYTES),
      });
    case 'redirect': {
      const Location = `${device.faults.redirectTo ?? '/moved'}${path}`;
      connection.start(307, {Location});
      return connection.end();
    }
    default:
      return sendJson(connection, {error: 'internal'}, 500);
  }
};

function handlerFor(
  {faults}: SimulatedDevice,
  {method, path}: Received,
): Handler {
  if (faults.badReply && path.startsWith(faults.badReplyPath ?? '/api')) {
    return badReply;
  }
  const isFile = /^\/api\/files\/[^/]+$/.test(path);
  return (
    HANDLERS[`${method} ${isFile ? FILE_PATH : path}`] ??
    ((_device, _request, connection) =>
      sendJson(connection, {error: 'not found'}, 404))
  );
}

/** Counts a request as open until its reply is written or its client has gone. */
function countOpen(device: SimulatedDevice, connection: Connection): void {
  let open = true;
  connection.onFinish(() => {
    device.openRequests -= Number(open);
    open = false;
  });
  device.mostAtOnce = Math.max(device.mostAtOnce, ++device.openRequests);
}

/** Answers one request that has reached the device. */
export async function answer(
  device: SimulatedDevice,
  route: Route,
  connection: Connection,
): Promise<void> {
  const {faults} = device;
  const request: Received = {
    route,
    method: connection.method,
    path: connection.path,
    headers: connection.headers,
    body: new Uint8Array(),
    at: device.site.now(),
  };
  device.received.push(request);
  device.received.splice(0, device.received.length - device.site.recordLimit);
  countOpen(device, connection);
  if (
    (faults.oneAtATime && device.openRequests > 1) ||
    (faults.ota === 'cutOff' && request.path === '/api/ota')
  ) {
    connection.reset();
    return;
  }
  const {body, isWhole} = await connection.readBody();
  request.body = body;
  await device.site.wait(device.delays.reply);
  if (isWhole && !faults.silent) {
    await handlerFor(device, request)(device, request, connection);
  }
}
