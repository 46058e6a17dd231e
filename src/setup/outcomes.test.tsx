import {act, screen} from '@testing-library/react-native';
import {devices} from 'devices/state';
import {startTestApp} from '../../test/app';
import {press, renderApp} from '../../test/screens';
import {setupOf} from './flow/machine';
import {GUEST, SITE, startWorld} from './testing/world';

afterEach(() => jest.useRealTimers());

/** Runs setup on a fake clock, as these endings take long to reach, and shows where it ended. */
async function showEnding({faults = {}, network = null, prepare = null}) {
  jest.useFakeTimers();
  const world = await startWorld();
  prepare?.(world);
  const setup = setupOf(world.app).open();
  setup.type(world.add({faults}).code);
  await jest.advanceTimersByTimeAsync(16_000);
  if (network) {
    setup.send(network);
    await jest.advanceTimersByTimeAsync(46_000);
  }
  jest.useRealTimers();

  const started = await startTestApp();
  const saved = devices.one(world.app.getState(), 'T1');
  if (saved) {
    started.app.dispatch(devices.put(saved.id, saved));
  }
  jest.spyOn(setupOf(started.app), 'open').mockReturnValue(setup);
  await (await renderApp(started)).open('Scan');
  return {...started, saved};
}

test.each([
  ['on another network', GUEST, {}, /is on Guest and this phone uses Site/],
  ['isolated', SITE, {isolated: true}, /keeps its devices apart/],
])(
  'a device that is %s is saved, with the reason',
  async (_, network, faults, reason) => {
    const {saved} = await showEnding({network, faults});
    await screen.findByText('Connected, but not found from this phone');
    expect(screen.getByText(reason)).toBeTruthy();
    expect(saved.ip).toBeNull();
  },
);

test('silence after a join on iOS points to the Local Network setting', async () => {
  const {platform} = await showEnding({
    prepare(world) {
      world.platform.permissions.guardsLocalNetwork = true;
      world.phone.loss = 2;
    },
  });
  await screen.findByText('Allow the local network');
  await press('Open settings');
  expect(platform.permissions.opened).toEqual(['app']);
});

test('junk from the device is not taken for silence', async () => {
  await showEnding({faults: {junk: true}});
  expect(screen.getByText("The device's answer cannot be read")).toBeTruthy();
});

test('a phone that has lost Wi-Fi does not blame the device for its silence', async () => {
  await showEnding({
    prepare({phone, platform}) {
      phone.loss = 2;
      platform.network.current = async () => ({onWifi: false});
    },
  });
  expect(screen.getByText('Is Wi-Fi turned on?')).toBeTruthy();
});

test('a wait that ends with the phone off Wi-Fi says so', async () => {
  const faults = {wifiResult: 'connecting'};
  const {platform} = await showEnding({network: SITE, faults});
  expect(screen.getByText(/may still be joining Site/)).toBeTruthy();
  await act(async () => platform.network.set({onWifi: false}));
  expect(screen.getByText(/This phone is on no Wi-Fi/)).toBeTruthy();
});
