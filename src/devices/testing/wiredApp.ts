import {infoOf, wired, type WiredDevice} from './wire';
import {discoveryWatchers} from 'discovery/watchers';
import type {ServiceRecord} from 'platform/contracts';
import type {Watcher} from 'runtime/context';
import {startApp} from 'app/startApp';
import {Site} from '../../../standin/site';
import {createNodePlatform} from '../../../test/nodePlatform';
import {saveDevice} from '../saved';
import {devices} from '../state';

export const recordOf = ({serial, host, fw}: WiredDevice): ServiceRecord => ({
  name: `Fridge ${serial}`,
  hostname: null,
  port: 80,
  addresses: [host],
  txt: {serial, family: 'logger', model: 'L200', fw},
});

/** The real app on the socketless network of `wire.ts`. */
export async function startWiredApp(
  watchers: readonly Watcher[] = [...discoveryWatchers],
) {
  wired.length = 0;
  const platform = createNodePlatform(new Site({}));
  const {browse, report} = platform.mdns;
  platform.mdns.browse = onRecord => {
    const stop = browse(onRecord);
    wired
      .filter(({mode, advertises}) => advertises && mode === 'live')
      .forEach(device => report(recordOf(device)));
    return stop;
  };
  const running = await startApp(platform, watchers);
  const {app} = running;
  let hostsGiven = 0;
  const nextHost = () => `127.9.${hostsGiven >> 7}.${1 + (hostsGiven++ & 127)}`;

  function plugIn(options: Partial<WiredDevice> = {}): WiredDevice {
    const device: WiredDevice = {
      serial: `LG-${wired.length + 1}`,
      host: nextHost(),
      fw: '1.2.0',
      mode: 'live',
      status: {},
      advertises: true,
      ...options,
    };
    wired.push(device);
    return device;
  }

  return {
    ...running,
    platform,
    plugIn,
    addSaved(options?: Partial<WiredDevice>) {
      const device = plugIn(options);
      const address = {host: device.host, port: 80};
      saveDevice(app, {info: infoOf(device), address});
      return device;
    },
    /** Takes a new address and announces it once. */
    move(device: WiredDevice) {
      device.host = nextHost();
      report(recordOf(device));
    },
    saved: ({serial}: WiredDevice) => devices.one(app.getState(), serial),
    isOnline: ({serial}: WiredDevice) => app.getState().presence[serial],
  };
}
