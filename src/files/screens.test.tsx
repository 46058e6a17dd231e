import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {removeDevice, renameDevice} from 'devices/saved';
import {startTestApp} from '../../test/app';
import {press, renderApp, type} from '../../test/screens';
import {myPaths, save} from './testing/saved';

const start = () => startTestApp();

async function openMyFiles(files) {
  const started = await start();
  for (const [name, content] of Object.entries(files)) {
    await save(started.app, name, content);
  }
  const running = await renderApp(started);
  await running.open('Tabs', {screen: 'MyFiles'});
  return running;
}

async function openDeviceFiles(faults = {}) {
  const started = await start();
  const device = await started.addSaved({
    kind: 'fridge',
    name: 'Fridge',
    faults,
  });
  device.setFiles({'a.csv': 'x'.repeat(2000), 'b.txt': 'y'.repeat(3000)});
  const running = await renderApp(started);
  await running.open('DeviceFiles', {serial: device.serial});
  return {...running, device};
}

const shownNames = () =>
  screen.queryAllByText(/^\w+\.csv$/).map(text => text.props.children);

describe('Files on device', () => {
  test('downloads go on after the person leaves', async () => {
    const {app, device, navigation} = await openDeviceFiles();
    await screen.findByText(/^CSV · 2\sKB · \d+\s\w{3}\s\d{4}/);
    expect(screen.getByRole('button', {name: 'Download'})).toBeDisabled();
    await press('Select all');
    screen.getByText('2 selected · 5 KB');
    device.set({downloadMs: 200});
    await press('Download');
    await act(async () => navigation.goBack());
    await waitFor(() =>
      expect(myPaths(app)).toEqual([
        'Files/Fridge/a.csv',
        'Files/Fridge/b.txt',
      ]),
    );
  });

  test('Device Detail shows them running, and a failure there is an alert', async () => {
    const {device, navigation, open, platform} = await openDeviceFiles();
    let goOn;
    const held = new Promise(resolve => (goOn = resolve));
    platform.disk.freeBytes = () => held.then(() => 100);
    await press('Select all');
    await press('Download');
    await act(async () => navigation.reset({routes: [{name: 'Tabs'}]}));
    await open('DeviceDetail', {serial: device.serial});
    await screen.findByText('Downloading: 2 files left');
    goOn();
    await screen.findByText('2 downloads failed');
    expect(platform.notifier.shown).toMatchObject([
      {body: expect.stringMatching(/^2 files were not saved/)},
    ]);
  });

  test('says "Not enough storage", and Retry works once there is room', async () => {
    const {platform} = await openDeviceFiles();
    platform.disk.capacity = 100;
    await press(/^b\.txt/, 'checkbox');
    await press('Download');
    await screen.findByText('Not enough storage');
    expect(platform.notifier.shown).toEqual([]);
    platform.disk.capacity = 1e9;
    await press('Retry b.txt');
    await screen.findByText('Saved to My Files');
  });

  test('a device that does not answer offers Retry', async () => {
    const {device} = await openDeviceFiles({powerOff: true});
    await screen.findByText("Can't list the files");
    device.heal();
    await press('Retry');
    await screen.findByText('a.csv');
  });
});

describe('My Files', () => {
  test('starts empty', async () => {
    await openMyFiles({});
    expect(
      await screen.findByText('Downloaded files appear here'),
    ).toBeOnTheScreen();
  });

  test('is searched by name', async () => {
    await openMyFiles({'april.csv': '1', 'may.csv': '2'});
    await screen.findByRole('heading', {name: 'Fridge'});
    await type('Search files', 'MAY');
    await waitFor(() => expect(shownNames()).toEqual(['may.csv']));
    await type('Search files', 'june');
    await screen.findByText('No files match');
  });

  test('its order is kept across a restart', async () => {
    const first = await openMyFiles({'a.csv': '1', 'b.csv': '2'});
    await press('Name', 'radio');
    screen.unmount();
    const {open} = await renderApp(await first.restart());
    await open('Tabs', {screen: 'MyFiles'});
    expect(await screen.findByRole('radio', {name: 'Name'})).toBeChecked();
    await waitFor(() => expect(shownNames()).toEqual(['a.csv', 'b.csv']));
  });

  test("a removed device's files stay under its last name", async () => {
    const started = await start();
    const {app} = started;
    const {serial} = await started.addSaved({kind: 'fridge', name: 'Fridge'});
    await save(app, 'a.csv', '1', {serial});
    renameDevice(app, serial, 'Pharmacy');
    removeDevice(app, serial, {withRecords: true});
    const {open} = await renderApp(await started.restart());
    await open('Tabs', {screen: 'MyFiles'});
    await screen.findByRole('heading', {name: 'Pharmacy'});
    expect(screen.queryByText('Fridge')).toBeNull();
  });

  test('a long press shares, renames without overwriting, and deletes', async () => {
    const {app, platform} = await openMyFiles({'a.csv': '1', 'b.csv': '2'});
    fireEvent(await screen.findByText('a.csv'), 'longPress');
    await press('Share');
    await waitFor(() =>
      expect(platform.sharing.shared).toMatchObject([
        {path: 'Files/Fridge/a.csv', mimeType: 'text/csv'},
      ]),
    );

    await press('More for a.csv');
    await press('Rename');
    await type('File name', 'b.csv');
    await press('Save');
    await screen.findByText('Another file already has that name');
    await type('File name', 'c');
    await press('Save');
    await waitFor(() =>
      expect(screen.queryByLabelText('File name')).toBeNull(),
    );

    await press('More for b.csv');
    await press('Delete');
    await press('Delete');
    await waitFor(() => expect(myPaths(app)).toEqual(['Files/Fridge/c.csv']));
  });

  test("a PDF opens in the system's viewer, or can be shared where there is none", async () => {
    const {platform} = await openMyFiles({'report.pdf': '%PDF'});
    await press(/^report\.pdf/);
    await waitFor(() =>
      expect(platform.sharing.viewed).toMatchObject([
        {mimeType: 'application/pdf'},
      ]),
    );
    platform.sharing.hasViewer = false;
    await press(/^report\.pdf/);
    await press('Share');
    await waitFor(() => expect(platform.sharing.shared).toHaveLength(1));
  });

  test('a file that has gone missing says so, and can be removed', async () => {
    const {platform} = await openMyFiles({'a.csv': '1'});
    await platform.disk.remove('Files/Fridge/a.csv');
    await press(/^a\.csv/);
    await screen.findByText('This file has gone missing');
    await press('Remove from My Files');
    await screen.findByText('Downloaded files appear here');
  });
});

describe('a preview', () => {
  test('leads to what was read before its first verdict', async () => {
    const {navigation} = await openMyFiles({
      'log.csv': 'Time,Temp (°C)\n2026-01-01 00:00,5\n2026-01-01 00:10,6\n',
    });
    await press(/^log\.csv/);
    await press('Cold chain report');
    await screen.findByText('5.0 °C to 6.0 °C');
    await act(async () => navigation.goBack());
    await press('Cold chain report');
    await screen.findByText('Pick a profile to get a verdict');
  });

  test.each([
    ['log.csv', 'Time;Level\n10:00;4,5\n', '4,5'],
    ['log.json', '{"level":4.50}', '"level": 4.50'],
    ['log.txt', 'Probe: passed\n', 'Probe: passed'],
    ['DATA.LOG', 'Probe: passed\n', 'Probe: passed'],
    ['log.csv', '', 'This file is empty'],
    ['dump.bin', 'x', 'No preview for this kind of file'],
  ])('of %s holding %j shows %j', async (name, content, shown) => {
    await openMyFiles({[name]: content});
    await press(new RegExp(`^${name}`));
    expect(await screen.findByText(shown)).toBeOnTheScreen();
  });
});
