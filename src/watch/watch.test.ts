import {selectHeadline} from 'coldChain/headline';
import {SERIAL, startFridge} from 'monitors/testing/rig';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import {requestsFromNow} from '../../test/simulatedApp';
import {silence} from './alarm';

async function startWatching(options = {}) {
  const fridge = await startFridge(options);
  fridge.setProfile();
  await fridge.finish(fridge.app.services.watch.setEnabled(true));
  fridge.platform.appState.setActive(false);
  await fridge.pass(10 * SECOND);
  return fridge;
}
const statusOf = ({platform}) => platform.background.status?.body;
const warningOf = ({platform}) =>
  platform.notifier.scheduled.get('watch/stopped');

test('with the screen off, only monitored devices are asked, once a minute', async () => {
  const fridge = await startWatching();
  fridge.platform.appState.setActive(true);
  const other = await fridge.addSaved();
  await fridge.pass(10 * SECOND);
  fridge.platform.appState.setActive(false);
  await fridge.pass(MINUTE);

  const asked = [fridge.device, other].map(device =>
    requestsFromNow(device, '/api/status'),
  );
  await fridge.pass(HOUR);
  expect(asked.map(times => times().length)).toEqual([60, 0]);
  expect(statusOf(fridge)).toBe('1 in range');
  expect(fridge.isOnline(other)).not.toBe(false);
});

test('a breach sounds within a minute and a second, until a person silences it, which is no review', async () => {
  const fridge = await startWatching();
  const {siren, notifier} = fridge.platform;
  fridge.hold(12, 5, 20);
  await fridge.until(6 + 1 / 60);
  expect(siren.sounding).toBe(1);
  await fridge.until(7);
  expect(statusOf(fridge)).toBe('1 too warm');

  await fridge.until(60);
  expect(siren.sounding).toBe(1);
  notifier.pressAction('watch/alarm');
  await fridge.until(120);
  expect(siren.sounding).toBe(0);
  expect(statusOf(fridge)).toBe('1 to look at');
  expect(selectHeadline(fridge.app.getState(), SERIAL).brief).toBe(
    '1 alarm not reviewed',
  );
});

test('an alarm that sounded when the app was killed sounds again once it is opened', async () => {
  const fridge = await startWatching();
  fridge.hold(12, 1, 3);
  await fridge.until(5);
  await fridge.kill(MINUTE);
  await fridge.pass(10 * SECOND);
  expect(fridge.platform.siren.sounding).toBe(1);
});

test('a siren that fails to start is tried again', async () => {
  const fridge = await startWatching();
  jest
    .spyOn(fridge.platform.siren, 'start')
    .mockRejectedValueOnce(new Error('Busy'));
  fridge.hold(12, 1);
  await fridge.until(4);
  expect(fridge.platform.siren.sounding).toBe(1);
});

test('nothing sounds while no watch is kept', async () => {
  const fridge = await startFridge();
  fridge.setProfile();
  fridge.hold(12, 1);
  await fridge.until(3);
  expect([
    fridge.shown().length,
    fridge.platform.siren.sounding,
    warningOf(fridge),
  ]).toEqual([1, 0, undefined]);
});

test('a device that falls silent sounds the alarm, also after Wi-Fi was away for a moment', async () => {
  const fridge = await startWatching();
  const {network, siren} = fridge.platform;
  network.set({onWifi: false});
  fridge.device.set({powerOff: true});
  await fridge.pass(2 * MINUTE);
  network.set({onWifi: true});
  await fridge.pass(10 * MINUTE);
  expect([statusOf(fridge), siren.sounding]).toEqual(['1 not answering', 0]);
  await fridge.pass(25 * MINUTE);
  expect(siren.sounding).toBe(1);
});

test.each([
  ['with no Wi-Fi', {onWifi: false}, 0],
  ['on another network', {ip: '127.9.9.9'}, 30],
])(
  'away from the site, %s, it rests, and picks up again on return',
  async (_, elsewhere, mostRequests) => {
    const fridge = await startWatching();
    const {network, siren, http} = fridge.platform;
    const {ip} = await network.current();
    fridge.device.set({isolated: true});
    network.set(elsewhere);
    await fridge.pass(10 * MINUTE);
    const request = jest.spyOn(http, 'request');
    await fridge.pass(3 * HOUR);
    expect(request.mock.calls.length).toBeLessThanOrEqual(mostRequests);
    expect([statusOf(fridge), siren.sounding]).toEqual([
      expect.stringMatching(/^Paused/),
      0,
    ]);

    fridge.device.heal();
    network.set({onWifi: true, ip});
    await fridge.pass(20 * MINUTE);
    expect(statusOf(fridge)).toBe('1 in range');
  },
);

test('the warning is pushed back while the watch runs, and goes when a person ends it', async () => {
  const fridge = await startWatching();
  for (let look = 0; look < 30; look++) {
    await fridge.pass(70 * SECOND);
    expect((warningOf(fridge).at - Date.now()) / MINUTE).toBeGreaterThanOrEqual(
      6,
    );
    expect((warningOf(fridge).at - Date.now()) / MINUTE).toBeLessThanOrEqual(8);
  }
  await fridge.finish(fridge.app.services.watch.setEnabled(false));
  await fridge.pass(5 * SECOND);
  expect([warningOf(fridge), statusOf(fridge)]).toEqual([undefined, undefined]);
});

describe('on the watch screen', () => {
  test('the loss of Wi-Fi sounds the alarm, once it has lasted a minute', async () => {
    const fridge = await startFridge();
    const {network, siren, feedback} = fridge.platform;
    const close = fridge.app.services.watch.watchOnScreen();
    for (const [downMs, sounding] of [
      [30 * SECOND, 0],
      [61 * SECOND, 1],
    ]) {
      network.set({onWifi: false});
      await fridge.pass(downMs);
      network.set({onWifi: true});
      await fridge.pass(2 * MINUTE);
      expect([siren.sounding, feedback.awake]).toEqual([sounding, 1]);
    }
    silence(fridge.app);
    close();
    await fridge.pass(5 * SECOND);
    expect([siren.sounding, feedback.awake, warningOf(fridge)]).toEqual([
      0,
      0,
      undefined,
    ]);
  });

  test('leaving the app lets the warning come', async () => {
    const fridge = await startFridge();
    fridge.app.services.watch.watchOnScreen();
    await fridge.pass(5 * MINUTE);
    fridge.platform.appState.setActive(false);
    const leftAt = Date.now();
    await fridge.pass(15 * MINUTE);
    expect(warningOf(fridge).at - leftAt).toBeLessThanOrEqual(8 * MINUTE);
  });
});

test('mains power that is lost and comes back is told each time, also across a kill', async () => {
  const fridge = await startFridge();
  await fridge.pass(10 * SECOND);
  fridge.device.batteryPct = 90;
  await fridge.kill(MINUTE);
  await fridge.pass(MINUTE);
  fridge.device.batteryPct = undefined;
  await fridge.pass(MINUTE);
  expect(fridge.shown().map(text => text.split('.')[0])).toEqual([
    'Ward: Mains power lost',
    'Ward: Mains power is back',
  ]);
  expect(fridge.listed()).toEqual([['Mains power lost', 1, 2, undefined]]);
});

test('a device that always ran on its battery has lost no mains', async () => {
  const fridge = await startFridge({batteryPct: 80});
  await fridge.pass(MINUTE);
  expect(fridge.shown()).toEqual([]);
});
