/**
 * A phone and its devices with no sockets, so that fake timers can run whole
 * setups in a moment. The devices' Wi-Fi is the simulator's own.
 */
import {startApp} from 'app/startApp';
import {saveDevice} from 'devices/saved';
import {DirectLink, Site} from 'simulator';
import {Radio} from 'simulator/radio';
import {fail, ok} from 'tools/result';
import {pause} from 'tools/steps';
import {afterTest} from '../../../test/app';
import {createNodePlatform} from '../../../test/nodePlatform';

export const SITE = {ssid: 'Site', password: 'site-password', rssi: -50};
/** Another name of the phone's network. */
export const OLD = {ssid: 'Old', password: 'old-password', rssi: -60};
export const GUEST = {ssid: 'Guest', password: '', rssi: -70, apart: true};
/** Another site's network. */
export const FAR = {ssid: 'Far', password: 'far-away', rssi: -60, apart: true};

/** Every access point has the same address, as real ones do, and so has the home router. */
const ACCESS_POINT = {host: '127.0.4.1', port: 80};
const LATENCY_MS = 30;

const json = (body, status = 200) => ({status, data: JSON.stringify(body)});
const infoOf = ({serial}) => ({
  serial,
  family: 'tank',
  model: 'T100',
  fw: '1.2.0',
  name: serial,
});

/** A device's reply to each path, or undefined for one that is lost. */
const REPLIES = {
  '/api/info': device => json(device.faults.junk ? 'junk' : infoOf(device)),
  '/api/files': () => json([]),
  '/api/wifi/scan': ({radio, faults}) =>
    json(radio.scan(), faults.scan ? 500 : 200),
  '/api/status'({serial, radio, faults, rssi}, isDirect) {
    const wifiState = isDirect ? radio.report() : radio.state;
    if (wifiState === 'connecting') {
      radio.afterConnectingWasSeen();
    }
    const deviceId = faults.noDeviceId ? null : serial;
    return json({deviceId, wifiState, rssi, readings: []});
  },
  '/api/wifi'({radio, faults, posts}, isDirect, credentials) {
    if (faults.post === 'neverArrives') {
      return undefined;
    }
    posts.push({...credentials, isDirect});
    if (faults.post === 'refused') {
      return json({}, 500);
    }
    radio.join(credentials.ssid, credentials.password);
    return faults.post === 'unanswered' ? undefined : json({}, 202);
  },
};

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
    /** A join that fails is reported as made, which leaves the phone facing its home router. */
    hidesFailedJoin: false,
    facesRouter: false,
    routerPosts: 0,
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

  function answer({url, method, data}) {
    const {hostname, pathname} = new URL(url);
    const isDirect = hostname === ACCESS_POINT.host;
    if (isDirect && phone.facesRouter && !phone.joined) {
      phone.routerPosts += Number(method === 'POST');
      return {status: 404, data: '<h1>Not found</h1>'};
    }
    const device = isDirect
      ? phone.isBound && phone.joined
      : reachesSite() &&
        devices.find(one => one.address.host === hostname && isOnSite(one));
    return device && REPLIES[pathname](device, isDirect, data);
  }

  const platform = createNodePlatform(new Site(new DirectLink(), {}));
  platform.http = {
    async request(request: any) {
      const {signal} = request;
      const reply =
        !signal.aborted && random() >= phone.loss && answer(request);
      const isLost = !reply || random() < phone.loss;
      await pause(isLost && random() < 0.5 ? 3000 : LATENCY_MS, signal);
      if (isLost || signal.aborted) {
        throw new Error('The link failed.');
      }
      return {...reply, location: ''};
    },
  };
  platform.mdns.browse = hear => {
    browsers.add(hear);
    Promise.resolve().then(changed);
    return () => browsers.delete(hear);
  };
  Object.assign(platform.wifi, {
    async join(ssid, key) {
      const {leaves} = phone;
      phone.joins++;
      await pause(phone.joinMs);
      const device =
        phone.strayTo ?? devices.find(one => `AP-${one.serial}` === ssid);
      if (phone.failure || leaves !== phone.leaves) {
        return fail(phone.failure ?? 'refused');
      }
      const joined =
        device?.radio.accessPointUp && key === 'label-key' ? device : null;
      if (!joined && !phone.hidesFailedJoin) {
        return fail('refused');
      }
      Object.assign(phone, {joined, isBound: true, facesRouter: !joined});
      return ok(undefined);
    },
    async adopt() {
      Object.assign(phone, {isBound: true, facesRouter: !phone.joined});
    },
    accessPointAddresses: async () =>
      phone.joined || phone.facesRouter ? [ACCESS_POINT] : [],
    async leave() {
      phone.leaves++;
      Object.assign(phone, {joined: null, isBound: false, facesRouter: false});
      changed();
    },
    currentSsid: async () =>
      phone.joined ? `AP-${phone.joined.serial}` : SITE.ssid,
  });
  const running = await startApp(platform);
  afterTest(running.stop);

  /** `state` is for a device with no network, such as `no_ap` once its router has gone. */
  function add({
    faults = {} as any,
    joinMs = 3000,
    network = null,
    state = undefined,
    rssi = -55,
    isSaved = false,
  } = {}) {
    const number = devices.length + 1;
    const device: any = {
      serial: `T${number}`,
      code: `DEV1;F:tank;S:T${number};AP:AP-T${number};K:label-key`,
      get address() {
        const subnet = [SITE, OLD, GUEST].indexOf(device.radio.network);
        return {
          host: `127.0.${subnet < 0 ? 3 : subnet}.${9 + number}`,
          port: 80,
        };
      },
      faults,
      rssi,
      delays: {join: joinMs},
      changed,
      posts: [],
    };
    device.radio = new Radio(device, () => [SITE, OLD, GUEST], network, pause);
    device.radio.state = state ?? device.radio.state;
    devices.push(device);
    if (isSaved) {
      saveDevice(running.app, {info: infoOf(device), address: device.address});
    }
    return device;
  }

  return {...running, platform, phone, add, browsers};
}
