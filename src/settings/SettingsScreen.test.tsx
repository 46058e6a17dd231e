import {screen} from '@testing-library/react-native';
import notices from 'assets/notices.json';
import {saveToMyFiles} from 'files/myFiles';
import {files} from 'files/state';
import {dependencies} from '../../package.json';
import {press, renderApp} from '../../test/screens';
import {selectSettings} from 'storage/preferences';

test('a choice applies at once and is shown on its row', async () => {
  const {app, open} = await renderApp();
  await open('Tabs', {screen: 'Settings'});
  await press(/Status refresh interval/);
  await press('30 seconds', 'radio');
  expect(selectSettings(app.getState()).refreshSeconds).toBe(30);
  expect(screen.getByText('30 seconds')).toBeOnTheScreen();
});

test('files are cleared only after a confirmation', async () => {
  const {app, open, platform} = await renderApp();
  const {value: file} = await saveToMyFiles(app, {
    serial: 'L1',
    deviceName: 'Fridge',
    fileName: 'a.csv',
    bytes: new Uint8Array(3),
  });
  await open('Tabs', {screen: 'Settings'});
  await press(/Clear all files/);
  await press('Cancel');
  expect(await platform.disk.size(file.path)).toBe(3);
  await press(/Clear all files/);
  expect(screen.getByText(/History and alarm records stay/)).toBeOnTheScreen();
  await press('Clear');
  expect(await platform.disk.size(file.path)).toBeNull();
  expect(files.all(app.getState())).toEqual({});
});

test('every dependency has its notice', () => {
  expect(notices.packages).toEqual(
    expect.arrayContaining(
      Object.entries(dependencies).map(([name, version]) =>
        expect.objectContaining({name, version}),
      ),
    ),
  );
});
