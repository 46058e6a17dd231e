import {fail, ok} from 'tools/result';
import {askHost, hostSettings} from './browser/host.web';
import type {Wifi} from './contracts';
import {reportFailure} from './failures';

/** Calls go to the host in order, so a leave never overtakes its join. */
let last: Promise<unknown> = hostSettings;

function inOrder<Value>(call: () => Promise<Value>, ifHostIsGone: Value) {
  const next = last
    .then(call)
    .catch(error => reportFailure('Asking the host')(error) ?? ifHostIsGone);
  last = next;
  return next;
}

export const wifi: Wifi = {
  async join(ssid, key) {
    const failure = await inOrder(
      () => askHost('join', {ssid, key}),
      'refused',
    );
    return failure ? fail(failure) : ok(undefined);
  },
  async adopt() {
    await inOrder(() => askHost('adopt'), null);
  },
  accessPointAddresses: ssid =>
    inOrder(() => askHost('accessPoints', {ssid}), []),
  async leave() {
    await inOrder(() => askHost('leave'), null);
  },
  currentSsid: () => inOrder(async () => (await askHost('network')).ssid, null),
};
