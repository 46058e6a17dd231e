import {act, screen, waitFor} from '@testing-library/react-native';
import {startTestApp} from '../../test/app';
import {press, renderApp} from '../../test/screens';

// Jest has no XMLHttpRequest, and its fetch sends an upload without the length that a phone gives.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));

async function openFirmware(deviceOptions = {}, prepare = _started => {}) {
  const started = await startTestApp();
  const device = await started.addSaved({
    kind: 'fridge',
    logDays: 1,
    ...deviceOptions,
  });
  prepare(started);
  const running = await renderApp(started);
  const reopen = () => running.open('Firmware', {serial: device.serial});
  await reopen();
  return {...running, device, reopen};
}

test('an update warns first, and goes on after the person leaves', async () => {
  const {app, device, navigation, reopen} = await openFirmware({}, ({site}) =>
    site.catalog.set({downloadMs: 300}),
  );
  await press('Update');
  screen.getByText(/^Keep the phone near and the device powered/);
  expect(app.getState().otaJobs).toEqual({});
  await press('Start update');
  await act(async () => navigation.goBack());
  await waitFor(() => expect(device.fw).toBe('1.3.0'));
  await reopen();
  await screen.findByText('Up to date');
  screen.getByLabelText('Current 1.3.0');
});

test('a sync that fails lets the person choose', async () => {
  const {device} = await openFirmware({faults: {download: 'cutOff'}});
  await press('Update');
  await press('Start update');
  await screen.findByText('The logs were not synced');
  screen.getByRole('button', {name: 'Retry'});
  expect(device.sent('POST', '/api/ota')).toEqual([]);
  await press('Update without syncing');
  await screen.findByText('Update done');
});

test('Retry reads the catalog again', async () => {
  const {app, site} = await openFirmware({}, started =>
    started.site.catalog.set({corruptHash: true}),
  );
  await press('Update');
  await press('Start update');
  await screen.findByText('Corrupt firmware');
  expect(app.getState().alerts).toEqual({});
  site.catalog.set({corruptHash: false});
  await press('Retry');
  await press('Start update');
  expect(await screen.findByText('Update done')).toBeOnTheScreen();
});

test('Device Detail shows an update running, and then that the device refused it', async () => {
  const {app, device, navigation, open} = await openFirmware({
    faults: {ota: 'refuses'},
  });
  const {disk} = app.platform;
  const {asRequestBody} = disk;
  let goOn;
  const held = new Promise(resolve => (goOn = resolve));
  disk.asRequestBody = path => held.then(() => asRequestBody(path));
  await press('Update');
  await press('Start update');
  await act(async () => navigation.reset({routes: [{name: 'Tabs'}]}));
  await open('DeviceDetail', {serial: device.serial});
  await screen.findByText(/^Updating: downloading/);
  goOn();
  expect(
    await screen.findByText('The device refused the update'),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.platform.notifier.shown).toMatchObject([
      {body: expect.stringMatching(/^The update to 1.3.0 did not finish/)},
    ]),
  );
});

test('a device with no version is unknown, never up to date', async () => {
  await openFirmware({fw: ''});
  await screen.findByLabelText('Latest 1.3.0');
  screen.getByLabelText('Current Unknown');
  expect(screen.queryByText('Up to date')).toBeNull();
  expect(screen.queryByRole('button', {name: 'Update'})).toBeNull();
});

test('a build with no catalog cannot check, and still shows the current version', async () => {
  await openFirmware({}, ({platform}) => {
    platform.build.catalogUrl = async () => null;
  });
  await screen.findByText("Can't check for updates");
  expect(screen.getByLabelText('Current 1.2.0')).toBeOnTheScreen();
});
