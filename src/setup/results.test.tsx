import {act, screen} from '@testing-library/react-native';
import {devices} from 'devices/state';
import {press, renderApp, type} from '../../test/screens';
import {GUEST, SITE, startWorld} from './testing/world';

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

afterEach(() => jest.useRealTimers());

/** Runs setup on a fake clock, as these endings take long to reach, and shows where it ended. */
async function showEnding({
  device = {},
  network = null,
  prepare = null,
  retype = code => code,
}) {
  jest.useFakeTimers();
  const world = await startWorld();
  prepare?.(world);
  await (await renderApp(world)).open('Scan');
  await press('Enter code manually');
  await type('Enter code manually', retype(world.add(device).code));
  await press('Connect');
  await wait(16_000);
  if (network) {
    await type('Network name', network.ssid);
    if (network.password) {
      await type('Password', network.password);
    }
    await press('Send');
    await wait(46_000);
  }
  return {...world, saved: devices.one(world.app.getState(), 'T1')};
}

test.each([
  ['on another network', GUEST, {}, /is on Guest and this phone uses Site/],
  ['isolated', SITE, {isolated: true}, /keeps its devices apart/],
])(
  'a device that is %s is saved, with the reason',
  async (_, network, faults, reason) => {
    const {saved} = await showEnding({network, device: {faults}});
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
  await showEnding({device: {faults: {junk: true}}});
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
  const {platform} = await showEnding({network: SITE, device: {faults}});
  expect(screen.getByText(/may still be joining Site/)).toBeTruthy();
  await act(async () => platform.network.set({onWifi: false}));
  expect(screen.getByText(/This phone is on no Wi-Fi/)).toBeTruthy();
});

test.each([
  ['key', code => code.replace('label-key', 'label-kez'), /may be mistyped/],
  ['access point', code => code.replace('AP-T1', 'AP-T7'), /may be mistyped/],
  [
    'serial',
    code => code.replace('S:T1', 'S:T7'),
    /may be mistyped.*says T7, but the device says T1/,
  ],
])(
  'a typed code with a wrong %s is doubted, and can be edited',
  async (_, retype, words) => {
    await showEnding({retype});
    expect(screen.getByText(words)).toBeTruthy();
    await press('Edit code');
    expect(screen.getByLabelText('Enter code manually').props.value).toBe(
      retype('DEV1;F:tank;S:T1;AP:AP-T1;K:label-key'),
    );
  },
);

test('a home router that answers in place of the device is a refused join on iOS', async () => {
  await showEnding({
    retype: code => code.replace('AP-T1', 'AP-T7'),
    prepare({phone, platform}) {
      platform.permissions.guardsLocalNetwork = true;
      phone.hidesFailedJoin = true;
    },
  });
  expect(screen.getByText('The phone did not join the device')).toBeTruthy();
  expect(screen.getByRole('button', {name: 'Join by hand'})).toBeTruthy();
});

test.each([
  [false, '1 set up, 1 reporting, 1 weak signal'],
  [true, '1 set up, 0 reporting, 1 not reporting, 1 weak signal'],
])(
  'a weak signal is flagged in the summary too (isolated: %s)',
  async (isolated, summary) => {
    await showEnding({network: SITE, device: {rssi: -79, faults: {isolated}}});
    expect(screen.getByText(/too weak/)).toBeTruthy();
    await press('Set up another');
    expect(screen.getByText(summary)).toBeTruthy();
    await press('Show the devices that are set up');
    expect(screen.getByText(/Weak signal, -79 dBm · T1/)).toBeTruthy();
  },
);

test('a refused password keeps the warning about its space, and the form is not "Ready"', async () => {
  await showEnding({network: {...SITE, password: `${SITE.password} `}});
  expect(screen.getByText('Wrong password')).toBeTruthy();
  expect(screen.getByText(/begins or ends with a space/)).toBeTruthy();
  expect(screen.queryByText('Ready')).toBeNull();
});

test('with storage full the device is not called saved until it is', async () => {
  let write;
  await showEnding({
    network: SITE,
    prepare({platform}) {
      write = jest
        .spyOn(platform.storage, 'write')
        .mockRejectedValue(new Error('Full'));
    },
  });
  expect(screen.getByText('The device is not saved yet')).toBeTruthy();
  expect(screen.queryByText(/The device is saved/)).toBeNull();
  write.mockRestore();
  await wait(10_000);
  expect(screen.getByText(/The device is saved/)).toBeTruthy();
});
