import {act, render, screen} from '@testing-library/react-native';
import App from './App';
import {CrashGuard, Text} from 'components';
import {settingsChanged} from 'storage/preferences';
import {startTestSite} from '../../test/app';
import {createNodePlatform} from '../../test/nodePlatform';
import {press, renderApp} from '../../test/screens';

test('unreadable storage is explained, and Retry opens the app', async () => {
  const platform = createNodePlatform(await startTestSite());
  platform.storage.failing = 'all';
  render(<App platform={platform} />);
  await screen.findByText("Can't open your saved data");
  platform.storage.failing = false;
  await press('Retry');
  expect(await screen.findByLabelText('My Files')).toBeOnTheScreen();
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
  let broken = true;
  const Fragile = () => {
    if (broken) {
      throw new Error('broken');
    }
    return <Text>Working</Text>;
  };
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  broken = false;
  await press('Retry');
  expect(screen.getByText('Working')).toBeOnTheScreen();
  quiet.mockRestore();
});
