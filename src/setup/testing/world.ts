/**
 * A phone and its devices with no sockets, so that fake timers can run whole
 * setups in a moment. The devices' Wi-Fi is the stand-ins' own.
 */
import {startApp} from 'app/startApp';
import {fail, ok} from 'tools/result';
import {pause} from 'tools/steps';
import {Radio} from 'simulator/radio';
import {afterTest} from '../../../test/app';
import {
  createMemoryDisk,
  createMemoryStorage,
} from '../../../test/nodePlatform';
import {
  createAppState,
  createFeedback,
  createPermissions,
} from '../../../test/nodePlatform/recorders';

export const SITE = {ssid: 'Site', password: 'site-password', rssi: -50};
export const OLD = {ssid: 'Old', password: 'old-password', rssi: -60};
export const GUEST = {ssid: 'Guest', password: '', rssi: -70, apart: true};

/** Every access point has the same address, as real ones do. */
const ACCESS_POINT = {host: '127.0.4.1', port: 80};
const LATENCY_MS = 30;

export async function startWorld(random = () => 1) {
  const devices = [];
  const browsers = new Set<any>();
  const phone = {
    joined: null,
    isBound: false,
    leaves: 0,
    joins: 0,
    joinMs: 300,
    failure: null,
    /** The share of requests that are lost, and of replies. */
    loss: 0,
    /** The device that a join really reaches. */
    strayTo: null,
  };

  const isOnSite = ({radio, faults}) =>
    radio.network && !radio.network.apart && !faults.isolated;
  const reachesSite = () => !phone.joined && !phone.isBound;
  function changed() {
    if (phone.joined?.radio.accessPointUp === false) {
      phone.joined = null;
    }
    for (const {address, serial} of reachesSite()
      ? devices.filter(isOnSite)
      : []) {
      const record = {name: serial, hostname: null, port: 80, txt: {serial}};
      browsers.forEach(hear => hear({...record, addresses: [address.host]}));
    }
  }

  function add({faults = {}, joinMs = 3000, network = null} = {}) {
    const serial = `T${devices.length + 1}`;
    const device: any = {
      serial,
      code: `DEV1;F:tank;S:${serial};AP:AP-${serial};K:label-key`,
      address: {host: `127.0.0.${10 + devices.length}`, port: 80},
      faults,
      delays: {join: joinMs},
      changed,
      posts: [],
    };
    device.radio = new Radio(device, () => [SITE, OLD, GUEST], network, pause);
    devices.push(device);
    return device;
  }

  const call =
    answer =>
    async ({host}, ...rest) => {
      const {signal} = rest.at(-1) ?? {};
      const isDirect = host === ACCESS_POINT.host;
      const device = isDirect
        ? phone.isBound && phone.joined
        : reachesSite() &&
          devices.find(one => one.address.host === host && isOnSite(one));
      const isSent = device && !signal?.aborted && random() >= phone.loss;
      const reply = isSent && answer(device, isDirect, rest[0]);
      const isLost =
        !isSent || random() < phone.loss || reply.failure === 'lost';
      await pause(isLost && random() < 0.5 ? 3000 : LATENCY_MS, signal);
      if (signal?.aborted) {
        return fail({reason: 'cancelled'});
      }
      return isLost ? fail({reason: 'unreachable'}) : reply;
    };

  const client = {
    info: call(({serial, faults}) =>
      faults.junk
        ? fail({reason: 'notProtocol'})
        : ok({
            serial,
            family: 'tank',
            model: 'T100',
            fw: '1.2.0',
            name: serial,
          }),
    ),
    networks: call(({radio, faults}) =>
      faults.scan ? fail({reason: 'refused', status: 500}) : ok(radio.scan()),
    ),
    status: call(({serial, radio, faults}, isDirect) => {
      const wifiState = isDirect ? radio.report() : radio.state;
      if (wifiState === 'connecting') {
        radio.afterConnectingWasSeen();
      }
      return ok({
        deviceId: faults.noDeviceId ? null : serial,
        wifiState,
        readings: [],
      });
    }),
    sendWifi: call((device, isDirect, credentials) => {
      if (device.faults.post === 'neverArrives') {
        return fail('lost');
      }
      device.posts.push({...credentials, isDirect});
      if (device.faults.post === 'refused') {
        return fail({reason: 'refused', status: 500});
      }
      device.radio.join(credentials.ssid, credentials.password);
      return device.faults.post === 'unanswered' ? fail('lost') : ok(undefined);
    }),
  };

  const platform = {
    disk: createMemoryDisk(),
    storage: createMemoryStorage(),
    appState: createAppState(),
    feedback: createFeedback(),
    onFailure: () => () => {},
    permissions: createPermissions(),
    network: {current: async () => ({onWifi: true}), onChange: () => () => {}},
    mdns: {
      browse(hear) {
        browsers.add(hear);
        Promise.resolve().then(changed);
        return () => browsers.delete(hear);
      },
    },
    wifi: {
      async join(ssid) {
        const {leaves} = phone;
        phone.joins++;
        await pause(phone.joinMs);
        const device =
          phone.strayTo ?? devices.find(one => `AP-${one.serial}` === ssid);
        if (
          phone.failure ||
          leaves !== phone.leaves ||
          !device?.radio.accessPointUp
        ) {
          return fail(phone.failure ?? 'refused');
        }
        Object.assign(phone, {joined: device, isBound: true});
        return ok(undefined);
      },
      async adopt() {
        phone.isBound = true;
      },
      accessPointAddresses: async () => (phone.joined ? [ACCESS_POINT] : []),
      async leave() {
        phone.leaves++;
        Object.assign(phone, {joined: null, isBound: false});
        changed();
      },
      currentSsid: async () =>
        phone.joined ? `AP-${phone.joined.serial}` : SITE.ssid,
    },
  };

  const {app, stop} = await startApp(platform as any, []);
  afterTest(stop);
  Object.assign(app.client, client);
  return {app, stop, platform, phone, add, browsers};
}
