import {act, screen, waitFor} from '@testing-library/react-native';
import {devices} from 'devices/state';
import {startTestApp} from '../../test/app';
import {press, renderApp} from '../../test/screens';

async function showDiscover(prepare) {
  const started = await startTestApp();
  await prepare(started);
  const shown = await renderApp(started);
  await shown.open('Discover');
  return shown;
}

test('a second search lists the same devices, and leaving ends the browse', async () => {
  const {platform} = await showDiscover(async ({site}) => {
    await site.add({kind: 'fridge', name: 'Vaccines'});
    await site.add({kind: 'tank', name: 'Roof'});
  });
  await screen.findByText('Roof');
  await press('Search again');
  await screen.findByText('Roof');
  await screen.findByText('Vaccines');
  expect([platform.mdns.browses, platform.mdns.active]).toEqual([2, 1]);
  await press('Back');
  await screen.findByText('No devices yet');
  await waitFor(() => expect(platform.mdns.active).toBe(0));
});

test('Add all saves what is supported, and returns to Devices', async () => {
  const {app} = await showDiscover(async ({site}) => {
    await site.add({kind: 'fridge', serial: 'A'});
    await site.add({kind: 'tank', serial: 'B'});
    await site.add({kind: 'tank', family: 'kettle'});
  });
  await screen.findByText('Unsupported');
  await press('Add all');
  await screen.findByText(/^2 of 2 online/);
  expect(Object.keys(devices.all(app.getState())).sort()).toEqual(['A', 'B']);
});

test('Add all says so when a device does not respond', async () => {
  const {app} = await showDiscover(async ({site}) => {
    await site.add({kind: 'fridge', serial: 'A'});
    await site.add({
      kind: 'tank',
      name: 'Roof',
      faults: {record: 'stale', powerOff: true},
    });
  });
  await screen.findByText('Not responding');
  await press('Add all');
  await screen.findByText(/^1 device added. 1 could not be added/);
  expect(screen.getByRole('button', {name: 'Retry Roof'})).toBeTruthy();
  expect(Object.keys(devices.all(app.getState()))).toEqual(['A']);
});

test('"Why?" changes its answer when the device returns', async () => {
  const started = await startTestApp();
  const fridge = await started.addSaved({
    kind: 'fridge',
    faults: {powerOff: true},
  });
  await (
    await renderApp(started)
  ).open('DeviceDetail', {serial: fridge.serial});
  await press('Why?');
  await screen.findByText(/probably lost power/);
  fridge.heal();
  await screen.findByText('It answers again');
  expect(screen.queryByText(/probably lost power/)).toBeNull();
});

test('off Wi-Fi the search waits behind a banner, and starts when Wi-Fi is back', async () => {
  const {platform} = await showDiscover(async started => {
    await started.site.add({kind: 'tank', name: 'Roof'});
    started.platform.network.set({onWifi: false});
  });
  await screen.findByText('Not on Wi-Fi');
  expect(screen.getByRole('button', {name: 'Search again'})).toBeDisabled();
  expect(platform.mdns.browses).toBe(0);
  act(() => platform.network.set({onWifi: true}));
  await screen.findByText('Roof');
});

test('after ten empty seconds it gives hints, with the local network setting', async () => {
  const {platform} = await showDiscover(started => {
    started.platform.permissions.guardsLocalNetwork = true;
  });
  jest.useFakeTimers();
  await press('Search again');
  await act(() => jest.advanceTimersByTimeAsync(9900));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 99});
  await act(() => jest.advanceTimersByTimeAsync(200));
  jest.useRealTimers();
  expect(screen.getByText('No devices found')).toBeTruthy();
  expect(platform.mdns.active).toBe(0);
  const openSettings = jest.spyOn(platform.permissions, 'openSettings');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledWith('app');
});
