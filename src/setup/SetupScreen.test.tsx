import {StackActions} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';
import {devices, presenceChanged} from 'devices/state';
import {selectLimit, setLimit} from 'monitors/limits/limits';
import {Platform} from 'react-native';
import {eventually, startTestApp, startTestSite} from '../../test/app';
import {camera} from '../../test/native/camera';
import {press, renderApp, type} from '../../test/screens';

const QUICK = {
  kind: 'tank',
  boxed: true,
  faults: {skipsConnecting: true},
} as const;

beforeEach(() => camera.reset());

async function openScan(prepare = async _started => undefined) {
  const site = await startTestSite({delays: {join: 0}});
  const started = await startTestApp({site});
  const tank = await site.add(QUICK);
  const params = await prepare({...started, tank});
  const shown = await renderApp(started);
  await shown.open('Scan', params);
  return {
    ...shown,
    tank,
    routes: () => shown.navigation.getRootState().routes.map(({name}) => name),
    saved: () => Object.keys(devices.all(shown.app.getState())),
  };
}

async function film(text: string, frames = 1) {
  await eventually(() => expect(camera.isRunning()).toBe(true));
  await act(async () => {
    for (let frame = 0; frame < frames; frame++) {
      camera.show(text);
    }
  });
}

async function send(password: string) {
  await type('Password', password);
  await press('Send');
}

const isMarked = label => screen.getByLabelText(label).props['aria-invalid'];
const connected = ({address}) =>
  screen.findByText(`Connected, IP ${address.host}`);

test('30 frames give one join or one message, and scanning works again after Back', async () => {
  const {site, tank, platform} = await openScan();
  await film(tank.setupCode, 30);
  await screen.findByRole('radio', {name: /^Site Wi-Fi/, checked: true});
  expect([platform.wifi.joins.length, platform.feedback.vibrations]).toEqual([
    1, 1,
  ]);
  expect(camera.isRunning()).toBe(false);

  await press('Back');
  await film('https://example.com', 30);
  expect(screen.getAllByText('Not a supported device code')).toHaveLength(1);
  expect(platform.wifi.isBound()).toBe(false);
  const next = await site.add(QUICK);
  await film(next.setupCode, 30);
  await screen.findByRole('button', {name: 'Send'});
  expect(platform.wifi.joins).toHaveLength(2);
});

test('the camera has a torch, and is off behind another screen or app', async () => {
  const {platform, navigation} = await openScan();
  await press('Turn the torch on');
  expect(camera.isTorchOn()).toBe(true);
  await act(async () => platform.appState.setActive(false));
  expect(camera.isRunning()).toBe(false);
  await act(async () => platform.appState.setActive(true));
  expect(camera.isRunning()).toBe(true);
  await press('Setup log');
  expect(camera.isRunning()).toBe(false);
  await act(async () => navigation.goBack());
  expect(camera.isRunning()).toBe(true);
});

test('a denied camera is explained beside manual entry, and starts once it is allowed', async () => {
  const {platform} = await openScan(async started => {
    started.platform.permissions.camera = 'willDeny';
  });
  await screen.findByText('Mondev needs the camera');
  await type('Enter code manually', 'DEV1;F:tank');
  await press('Connect');
  expect(
    screen.getByText(/^Not a supported device code. Check the serial/),
  ).toBeTruthy();

  await press('Open settings');
  expect(platform.permissions.opened).toEqual(['app']);
  platform.permissions.camera = 'granted';
  await act(async () => [false, true].forEach(platform.appState.setActive));
  await eventually(() => expect(camera.isRunning()).toBe(true));
});

test('each refusal of the OS has its own words and its own settings page', async () => {
  const {tank, platform} = await openScan();
  const refusals = [
    ['locationDenied', 'Allow precise location', 'app'],
    ['locationOff', 'Turn on location', 'location'],
    ['wifiOff', 'Turn on Wi-Fi', 'wifi'],
    ['refused', 'The phone did not join the device', 'wifi'],
  ];
  for (const [index, [failure, title, page]] of refusals.entries()) {
    platform.wifi.failure = failure;
    await (index === 0 ? film(tank.setupCode) : press('Retry'));
    await screen.findByText(title);
    await press('Open settings');
    expect(platform.permissions.opened.at(-1)).toBe(page);
  }
  expect(screen.queryByText(tank.accessPoint.key)).toBeNull();
  await press('Join by hand');
  await platform.wifi.joinByHand(tank.accessPoint.ssid, tank.accessPoint.key);
  expect(screen.getByText(tank.accessPoint.key)).toBeTruthy();
  await press('I have joined');
  await screen.findByRole('button', {name: 'Send'});
});

test('the form checks beside its fields, and hides the password from keyboards', async () => {
  const {tank} = await openScan();
  await film(tank.setupCode);
  await send('short ');
  expect(screen.getByText(/8 to 63 characters/)).toBeTruthy();
  await type('Password', 'long enough ');
  expect(screen.getByText(/begins or ends with a space/)).toBeTruthy();
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: true,
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
  });
  await press('Show password');
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
  expect(screen.getByLabelText('Password').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
  );
  await type('Network name', 'Joe’s shed');
  expect(screen.getByText(/curly quote or a long dash/)).toBeTruthy();

  await press(/^Guest, open/, 'radio');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await press(/Other network/);
  await type('Network name', 'é'.repeat(17));
  await press('Send');
  expect([isMarked('Network name'), isMarked('Password')]).toEqual([
    true,
    false,
  ]);
  expect(tank.sent('POST', '/api/wifi')).toEqual([]);
});

test('"no_ap" marks the network with a 2.4 GHz hint, and "failed" offers Retry', async () => {
  const {site, tank, saved} = await openScan();
  await film(tank.setupCode);
  await type('Network name', 'Site Wi-Fi 5G');
  await send(site.wifi.password);
  await screen.findByText(/needs 2\.4 GHz/);
  expect([isMarked('Network name'), isMarked('Password')]).toEqual([
    true,
    false,
  ]);

  tank.set({skipsConnecting: false, wifiResult: 'failed'});
  await press(/^Site Wi-Fi,/, 'radio');
  await press('Send');
  await screen.findByText('The device could not join');
  expect(saved()).toEqual([]);
  tank.heal();
  await press('Retry');
  await connected(tank);
});

test('the result proves the device, takes a name, and gives way to Device Detail', async () => {
  const {app, site, tank, platform, routes} = await openScan();
  tank.rssi = -75;
  await film(tank.setupCode);
  await send(site.wifi.password);
  await connected(tank);
  await screen.findByText('-75 dBm');
  expect(screen.getByText(tank.readings()[0].label)).toBeTruthy();
  expect(screen.queryByText(/too weak/)).toBeNull();
  tank.rssi = -76;
  await screen.findByText(/too weak/);

  await press('Rename');
  await type('Name', 'Barn');
  await press('Save');
  expect(devices.one(app.getState(), tank.serial).name).toBe('Barn');
  expect(platform.feedback.awake).toBe(1);
  await press('Open device');
  expect(routes()).toEqual(['Tabs', 'DeviceDetail']);
  await eventually(() => expect(platform.feedback.awake).toBe(0));
});

test('the list of finished devices shows one that stops reporting', async () => {
  const {app, site, tank} = await openScan();
  await film(tank.setupCode);
  await send(site.wifi.password);
  await press('Set up another');
  await screen.findByText('1 set up, 1 reporting');
  await act(async () => {
    tank.set({powerOff: true});
    app.dispatch(presenceChanged({serial: tank.serial, online: false}));
  });
  await press('Show the devices that are set up');
  expect(screen.getByText(`Not reporting · ${tank.serial}`)).toBeTruthy();
});

test('a swipe back asks about a typed password, and any other way out cleans up', async () => {
  const {tank, platform, navigation, routes} = await openScan();
  await film(tank.setupCode);
  await type('Password', 'half-typed');
  await act(async () => navigation.dispatch(StackActions.pop()));
  await press('Keep editing');
  expect(screen.getByLabelText('Password').props.value).toBe('half-typed');
  expect(platform.wifi.isBound()).toBe(true);

  await act(async () => navigation.dispatch(StackActions.popToTop()));
  expect(routes()).toEqual(['Tabs']);
  await eventually(() => expect(platform.wifi.isBound()).toBe(false));
});

test("Reconfigure Wi-Fi refuses another device's label, and ends at its Device Detail", async () => {
  let fridge;
  const {site, tank, routes} = await openScan(async ({addSaved}) => {
    fridge = await addSaved({kind: 'fridge', name: 'Ward 3'});
    return {serial: fridge.serial};
  });
  await film(tank.setupCode);
  expect(screen.getByText(/belongs to TK-1001.*Ward 3/)).toBeTruthy();
  await film(fridge.setupCode);
  await send(site.wifi.password);
  await screen.findByText('New network not confirmed');
  expect(screen.queryByText('Set up another')).toBeNull();
  await press('Open device');
  expect(routes()).toEqual(['Tabs', 'DeviceDetail']);
});

test('a reconfigured device that never said "connected" is not called connected', async () => {
  let fridge;
  const {site} = await openScan(async ({addSaved}) => {
    const faults = {accessPointVanishes: 'forGood'};
    fridge = await addSaved({kind: 'fridge', faults});
    return {serial: fridge.serial};
  });
  await film(fridge.setupCode);
  await send(site.wifi.password);
  await screen.findByText('New network not confirmed');
  expect(screen.queryByText(/^Connected/)).toBeNull();
});

test('the kept network is named before the camera starts again, and can be changed there', async () => {
  const {site, tank} = await openScan();
  const next = await site.add(QUICK);
  await film(tank.setupCode);
  await send(site.wifi.password);
  await screen.findByText('Next device joins Site Wi-Fi');
  expect(camera.isRunning()).toBe(false);
  await press('Change the network');
  expect(screen.getByText('You will be asked for the network')).toBeTruthy();
  await press('Set up another');
  await film(next.setupCode);
  await screen.findByRole('button', {name: 'Send'});
  expect(next.sent('POST', '/api/wifi')).toEqual([]);
});

test('the kept network can still be changed while the phone joins the next device', async () => {
  const {site, tank, platform} = await openScan();
  const next = await site.add(QUICK);
  await film(tank.setupCode);
  await send(site.wifi.password);
  await press('Set up another');
  let agree;
  const prompt = new Promise(resolve => (agree = resolve));
  const join = platform.wifi.join.bind(platform.wifi);
  platform.wifi.join = (ssid, key) => prompt.then(() => join(ssid, key));
  await film(next.setupCode);
  await screen.findByText('This device joins Site Wi-Fi');
  await press('Change the network');
  agree();
  await screen.findByRole('button', {name: 'Send'});
  expect(next.sent('POST', '/api/wifi')).toEqual([]);
});

test('someone who types one code is offered the field for the next', async () => {
  const {site, tank} = await openScan();
  await press('Enter code manually');
  await type('Enter code manually', tank.setupCode);
  await press('Connect');
  await send(site.wifi.password);
  await press('Set up another');
  expect(screen.getByLabelText('Enter code manually').props.value).toBe('');
  await press('Use the camera');
  await eventually(() => expect(camera.isRunning()).toBe(true));
});

test('a box run offers the next name, and goes on after a look at a device', async () => {
  const {app, site, tank, navigation} = await openScan();
  const next = await site.add(QUICK);
  await film(tank.setupCode);
  await send(site.wifi.password);
  await press('Rename');
  await type('Name', 'Tank 3');
  await press('Save');
  await press('Set up another');
  await film(next.setupCode);
  await press('Name it Tank 4');
  expect(devices.one(app.getState(), next.serial).name).toBe('Tank 4');
  expect(screen.queryByText(/^Name it/)).toBeNull();

  await press('Open device');
  await press('Reconfigure Wi-Fi');
  await act(async () => navigation.goBack());
  await act(async () => navigation.goBack());
  await screen.findByText('2 set up, 2 reporting');
  expect(screen.getByText('Next device joins Site Wi-Fi')).toBeTruthy();
});

test('a device with no settings does not end the offer of an earlier one’s', async () => {
  const {app, site} = await openScan();
  const add = () => site.add({...QUICK, kind: 'fridge', logDays: 0});
  const [first, plain, last] = [await add(), await add(), await add()];
  await film(first.setupCode);
  await send(site.wifi.password);
  await connected(first);
  const limit = {reading: 'humidity', unit: '%RH', low: null, high: 80};
  await act(async () => setLimit(app, first.serial, {...limit, delayMin: 5}));
  for (const device of [plain, last]) {
    await press('Set up another');
    await film(device.setupCode);
    await connected(device);
  }
  await press(`Use the settings of ${first.name}`);
  expect(selectLimit(app.getState(), last.serial, 'humidity')).toMatchObject(
    limit,
  );
});
