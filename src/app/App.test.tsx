import {act, render, screen} from '@testing-library/react-native';
import App from './App';
import {launch} from './launch';
import {RunningAppContext} from 'hooks';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {reportFailure} from 'platform/failures';
import {CrashGuard, Text} from 'components';
import {settingsChanged} from 'storage/preferences';
import {afterTest, startTestApp, startTestSite} from '../../test/app';
import {createNodePlatform} from '../../test/nodePlatform';
import {press, renderApp} from '../../test/screens';

test('unreadable storage is explained, and Retry opens the app', async () => {
  const platform = createNodePlatform(await startTestSite());
  platform.storage.failing = 'all';
  const getApp = launch(platform);
  render(<App getApp={getApp} />);
  await screen.findByText("Can't open your saved data");
  platform.storage.failing = false;
  await press('Retry');
  expect(await screen.findByLabelText('My Files')).toBeOnTheScreen();
  afterTest((await getApp()).stop);
});

test('the app runs before its screens are made, and goes on when they are made anew', async () => {
  const platform = createNodePlatform(await startTestSite());
  reportFailure('Waking')('too early');
  const getApp = launch(platform);
  const {app, stop} = await getApp();
  afterTest(stop);
  expect(app.log.entries().map(({text}) => text)).toContain(
    'Waking failed: too early',
  );
  for (let activity = 0; activity < 2; activity++) {
    render(<App getApp={getApp} />);
    await screen.findByLabelText('My Files');
    screen.unmount();
  }
  expect((await getApp()).app).toBe(app);
  expect(app.signal.aborted).toBe(false);
});

test('a turned phone keeps every screen clear of its notch', async () => {
  const insets = {top: 0, bottom: 21, left: 47, right: 47};
  const original = useSafeAreaInsets.getMockImplementation();
  useSafeAreaInsets.mockImplementation(() => insets);
  afterTest(() => useSafeAreaInsets.mockImplementation(original));
  await renderApp();
  const screens = screen.getByTestId('screens');
  expect(screens).toHaveStyle({marginLeft: 47, marginRight: 47});
  expect(screens).toContainElement(screen.getByLabelText('My Files'));
});

test('a failed save is shown until it goes through', async () => {
  const {app, platform} = await renderApp();
  platform.storage.failing = 'writes';
  await act(async () =>
    app.dispatch(settingsChanged(app.getState(), {theme: 'dark'})),
  );
  await screen.findByText(/not saved yet/);
  platform.storage.failing = false;
  await press('Retry');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('a screen that crashes says so, and can be tried again', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {app} = await startTestApp();
  let broken = true;
  const Fragile = () => {
    if (broken) {
      throw new Error('broken');
    }
    return <Text>Working</Text>;
  };
  render(
    <RunningAppContext value={app}>
      <CrashGuard>
        <Fragile />
      </CrashGuard>
    </RunningAppContext>,
  );
  expect(app.log.entries().at(-1).text).toBe(
    'Showing a screen failed: Error: broken',
  );
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  broken = false;
  await press('Retry');
  expect(screen.getByText('Working')).toBeOnTheScreen();
  quiet.mockRestore();
});
