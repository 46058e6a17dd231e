import {readFileSync} from 'node:fs';
import {AppState, Linking} from 'react-native';
import {isAndroid, system} from '../../test/native/system';
import {build} from './build';
import {appState} from './appState';
import {feedback} from './feedback';
import {permissions} from './permissions';

beforeEach(system.reset);

test('the screen stays on until the last holder lets go', () => {
  const [first, second] = [feedback.keepAwake(), feedback.keepAwake()];
  first();
  first();
  expect(system.isKeptAwake).toBe(true);
  second();
  expect(system.isKeptAwake).toBe(false);
});

test('the screen stays on when Android makes the window anew', () => {
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  const letSleep = feedback.keepAwake();
  // The flag is the old window's.
  system.isKeptAwake = false;
  for (const state of ['background', 'active'] as const) {
    listen.mock.calls.forEach(([, change]) => change(state));
  }
  expect(system.isKeptAwake).toBe(true);
  letSleep();
});

test('a system prompt does not count as leaving the app', () => {
  const listener = jest.fn();
  appState.onChange(listener);
  const [, change] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ]) {
    change(state as any);
  }
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('only asking for the camera prompts', async () => {
  expect(await permissions.hasCamera()).toBe(false);
  expect(system.prompts).toEqual([]);
  system.answer = 'deny';
  expect(await permissions.askCamera()).toBe(false);
  system.answer = 'allow';
  expect(await permissions.askCamera()).toBe(true);
  expect(await permissions.hasCamera()).toBe(true);
});

test('opens the nearest settings page that the system offers', async () => {
  await permissions.openSettings('app');
  await permissions.openSettings('location');
  expect(system.settingsOpened).toBe(isAndroid ? 1 : 2);
  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
});

test('a report gets the font that the app ships', async () => {
  const shipped = readFileSync(`${__dirname}/../assets/fonts/Roboto-Bold.ttf`);
  expect(Buffer.compare(await build.font('Roboto-Bold'), shipped)).toBe(0);
});

test('a build with no catalog address has no catalog', async () => {
  expect(await build.catalogUrl()).toBeNull();
});
