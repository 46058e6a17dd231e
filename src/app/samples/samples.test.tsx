import {act, screen, waitFor} from '@testing-library/react-native';
import {setProfile} from 'coldChain';
import {PRESETS} from 'analysis/coldChain';
import {BackHandler, Platform} from 'react-native';
import {afterTest, startTestApp} from '../../../test/app';
import {press, renderApp} from '../../../test/screens';

const BAR = 'Samples, not real';

/** A real app with one monitored fridge, and the samples open from Settings. */
async function openBesideRealFridge() {
  const started = await startTestApp();
  const fridge = await started.addSaved({
    kind: 'fridge',
    name: 'Ward fridge',
    logDays: 0,
  });
  setProfile(
    started.app,
    fridge.serial,
    'temperature',
    PRESETS['vaccine-fridge'],
  );
  const real = await renderApp(started);
  await real.open('Tabs', {screen: 'Settings'});
  await press(/Try sample devices/);
  await screen.findByText(BAR);
  return {...real, fridge};
}

test('the empty list offers samples, which are marked and hide the real screens until they are left', async () => {
  const {platform} = await renderApp();
  await press('Try sample devices');
  await screen.findByText(/^1 alarm/);
  expect(screen.getByText(BAR)).toBeOnTheScreen();
  expect(screen.queryByText('No devices yet')).toBeNull();
  expect(platform.notifier.shown).toEqual([]);
  await press('Leave the sample devices');
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  expect(screen.queryByText('Vaccine fridge')).toBeNull();
});

test('a real alarm is notified and shown over the samples, and Show leads to it', async () => {
  const {app, platform, fridge, navigation} = await openBesideRealFridge();
  expect(screen.queryByText('Ward fridge')).toBeNull();
  await act(() => app.services.watch.setEnabled(true));
  fridge.setReading('temperature', 15);
  await screen.findByText('An alert from your own devices');
  expect(screen.getByText(/^Ward fridge: /)).toBeOnTheScreen();
  await waitFor(() => expect(platform.siren.sounding).toBe(1));
  expect(new Set(platform.notifier.shown.map(({serial}) => serial))).toEqual(
    new Set([fridge.serial]),
  );
  await press('Show');
  expect(screen.queryByText(BAR)).toBeNull();
  expect(navigation.getCurrentRoute().name).toBe('Alerts');
  await press('Silence');
  await waitFor(() => expect(platform.siren.sounding).toBe(0));
});

test('a tapped notification closes the samples and opens its device', async () => {
  const {platform, fridge, navigation} = await openBesideRealFridge();
  await act(async () => platform.notifier.tap({serial: fridge.serial}));
  expect(screen.queryByText(BAR)).toBeNull();
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DeviceDetail',
    params: {serial: fridge.serial},
  });
});

test('so does a reminder that names no device, and a file from another app', async () => {
  const {platform, navigation} = await openBesideRealFridge();
  await act(async () => platform.notifier.tap({serial: ''}));
  expect(screen.queryByText(BAR)).toBeNull();
  await press(/Try sample devices/);
  await screen.findByText(BAR);
  await act(async () =>
    platform.sharing.openWith('note.txt', new TextEncoder().encode('Mine')),
  );
  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe('LogSummary'),
  );
  expect(screen.queryByText(BAR)).toBeNull();
});

test('the boxed sample is set up with no camera and no Wi-Fi of the phone', async () => {
  const {platform} = await renderApp();
  platform.permissions.camera = 'unasked';
  await press('Try sample devices');
  await screen.findByText('Vaccine fridge');
  await press('Add device');
  await press('Scan QR');
  await press(/New fridge logger/);
  await screen.findByText(/^This network is open/);
  await press('Send');
  await screen.findByText(/^Connected, IP 10\./);
  expect([platform.permissions.camera, platform.wifi.joins]).toEqual([
    'unasked',
    [],
  ]);
});

if (Platform.OS === 'android') {
  test('Back goes through the sample screens, and then leaves them', async () => {
    const handlers = new Set<() => boolean>();
    const adding = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_, handler) => {
        handlers.add(handler);
        return {remove: () => handlers.delete(handler)};
      });
    afterTest(() => adding.mockRestore());
    const back = () =>
      act(async () => [...handlers].reverse().some(handler => handler()));
    const {navigation} = await openBesideRealFridge();
    await press(/Rain tank/);
    await back();
    expect(screen.getByText(BAR)).toBeOnTheScreen();
    await back();
    expect(screen.queryByText(BAR)).toBeNull();
    expect(navigation.getCurrentRoute().name).toBe('Settings');
  });
}
