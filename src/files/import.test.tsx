import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {dateCell, workbook} from 'analysis/logs/testing/workbook';
import {makeBackup} from 'backup/makeBackup';
import {setProfile} from 'coldChain/actions';
import {openLogFile} from 'coldChain/fileSource';
import {selectProbes} from 'coldChain/selectors';
import {profiles} from 'coldChain/state';
import {devices} from 'devices/state';
import {selectFileSource} from 'history';
import {historyChoices} from 'history/state';
import {startTestApp} from '../../test/app';
import {press, renderApp} from '../../test/screens';
import {importFile} from './importFile';
import {deleteFile} from './myFiles';
import {myPaths, pathsOnDisk, save} from './testing/saved';

const bytesOf = content => new Uint8Array(Buffer.from(content));

async function pick(name, content) {
  const running = await renderApp();
  await running.open('Tabs', {screen: 'MyFiles'});
  Object.assign(running.platform.sharing, {
    nameToPick: name,
    toPick: content === null ? null : bytesOf(content),
  });
  await press('Import a file');
  return running;
}

const TRIP =
  'Time,Probe (°F),Humidity (%RH)\n2026-03-14 08:00,41,40\n2026-03-14 08:10,50,45\n';

test('with no device saved, a picked log shows its times, units and ranges', async () => {
  const {app} = await pick('trip.csv', TRIP);
  await screen.findByText('5.0 °C to 10.0 °C');
  screen.getByText('Temperature, °F in the file');
  screen.getByText('14 Mar 2026, 08:00');
  screen.getByText('14 Mar 2026, 08:10');
  await screen.findByText(/^40.* to 45/);
  expect(myPaths(app)).toEqual(['Files/Imported/trip.csv']);
});

test('it asks only for the date orders that fit, and then for the unit', async () => {
  await pick(
    'a.txt',
    'Time,Temperature\n03/04/2026 08:00,41\n03/04/2026 08:10,50\n',
  );
  await screen.findByRole('button', {name: /^Day first/});
  expect(screen.queryByRole('button', {name: /^Year first/})).toBeNull();
  await press(/^Month first/);
  await screen.findByText('4 Mar 2026, 08:00');
  await press('°F');
  await screen.findByText('5.0 °C to 10.0 °C');
});

test('a PDF is kept, with what to export instead', async () => {
  const {app} = await pick('trip.pdf', '%PDF-1.7\n');
  await screen.findByText(/PDF.*CSV/);
  expect(myPaths(app)).toEqual(['Files/Imported/trip.pdf']);
});

test('any other file is just kept, under a safe name', async () => {
  const {app} = await pick('../label.jpg', 'picture');
  await screen.findByText('No preview for this kind of file');
  expect(myPaths(app)).toEqual(['Files/Imported/label.jpg']);
});

test('choosing nothing changes nothing, and an empty file says so', async () => {
  const {platform} = await pick('a.csv', null);
  platform.sharing.toPick = bytesOf('');
  await press('Import a file');
  await screen.findByText(/^The file is empty/);
  expect(pathsOnDisk(platform)).toEqual([]);
});

test('a file from "Open with" opens over any screen, and a full disk is told', async () => {
  const {platform} = await renderApp();
  await act(async () => platform.sharing.openWith('trip.csv', bytesOf(TRIP)));
  await screen.findByText('5.0 °C to 10.0 °C');
  platform.disk.capacity = 0;
  await act(async () => platform.sharing.openWith('b.csv', bytesOf('1,2')));
  await screen.findByText("Can't import this file");
  expect(pathsOnDisk(platform)).toEqual(['Files/Imported/trip.csv']);
});

test('a backup is restored once the person says so', async () => {
  const other = await startTestApp();
  const {serial} = await other.addSaved({kind: 'fridge'});
  const made = await makeBackup(other.app, [serial], {myFiles: []});
  const bytes = await other.platform.disk.read(made.value.path);
  const {app} = await pick('site.mondev', bytes);
  await screen.findByText('This is a Mondev backup');
  expect(devices.all(app.getState())).toEqual({});
  await press('Restore this backup');
  await waitFor(() =>
    expect(Object.keys(devices.all(app.getState()))).toEqual([serial]),
  );
  await screen.findByText(/^Restored/);
});

test('the same bytes again are the same file, and other bytes under its name are a new one', async () => {
  const {app, platform} = await startTestApp();
  const take = async text =>
    (
      await importFile(app, async path => {
        await platform.disk.write(path, bytesOf(text));
        return 'a.csv';
      })
    ).value;
  const first = await take('1');
  expect(await take('1')).toEqual(first);
  expect((await take('2')).fileName).toBe('a (2).csv');
});

test("a joined log's profile and corrections go when one of its files does", async () => {
  const {app} = await startTestApp();
  const all = [
    await save(app, 'a.csv', TRIP),
    await save(app, 'b.csv', TRIP.replaceAll('08:', '09:')),
  ];
  const source = await openLogFile(app, all, {});
  const [{key}] = selectProbes(app.getState(), source);
  setProfile(app, source, key, null);
  expect(Object.keys(profiles.all(app.getState()))).toEqual([source]);
  await deleteFile(app, all[1].id);
  await waitFor(() => expect(historyChoices.all(app.getState())).toEqual({}));
  expect(profiles.all(app.getState())).toEqual({});
});

test('a join is remembered from either file, keeps the corrections, and can be undone', async () => {
  const {app, open, navigation} = await renderApp();
  const noUnit = TRIP.replace('Probe (°F)', 'Temperature');
  const first = await save(app, 'a.csv', noUnit);
  const second = await save(app, 'b.csv', noUnit.replaceAll('08:', '09:'));
  const toggle = async name => {
    await press(/^Join with other files/);
    fireEvent.press(await screen.findByRole('checkbox', {name}));
    await press('Done');
  };
  await open('LogSummary', {fileId: first.id});
  await press('°F');
  await toggle('b.csv');
  await screen.findByText('14 Mar 2026, 09:10');
  await screen.findByText('5.0 °C to 10.0 °C');

  await act(async () => navigation.goBack());
  await open('LogSummary', {fileId: second.id});
  await screen.findByText('14 Mar 2026, 08:00');
  screen.getByText('Joined with 1 other file');
  await toggle('a.csv');
  await screen.findByText('14 Mar 2026, 09:00');
  expect(selectFileSource(app.getState(), first.id)).toBe(`file:${first.id}`);
});

test('a series is corrected from its own row, for that file alone', async () => {
  const {app, open} = await pick('trip.csv', TRIP);
  await screen.findByText('5.0 °C to 10.0 °C');
  await press(/^Probe/);
  fireEvent.press(await screen.findByText('°C'));
  await press('Save');
  await screen.findByText('41.0 °C to 50.0 °C');
  const other = await save(app, 'b.csv', TRIP.replaceAll('08:', '09:'));
  await open('LogSummary', {fileId: other.id});
  await screen.findByText('5.0 °C to 10.0 °C');
});

test('what was read comes before the first report, even after a look at the chart', async () => {
  const {app, open, navigation} = await renderApp();
  const {id: fileId} = await save(app, 'a.csv', TRIP);
  const back = () => act(async () => navigation.goBack());
  await open('FilePreview', {fileId});
  await press('Chart');
  await screen.findByText(/^a\.csv: /);
  await back();
  await press('Cold chain report');
  await screen.findByText('First reading');
  await back();
  await press('Cold chain report');
  await screen.findByText('Choose a profile');
});

test('a workbook is read, and opens on that again from My Files', async () => {
  const row = (clock, value) => [
    dateCell(Date.parse(`2026-03-14T${clock}:00Z`)),
    value,
  ];
  const {navigation} = await pick(
    'trip.xlsx',
    workbook({
      Log: [['Time', 'Probe (°C)'], row('08:00', 4), row('08:10', 8.9)],
    }),
  );
  await screen.findByText('4.0 °C to 8.9 °C');
  await act(async () => navigation.goBack());
  await press(/^trip\.xlsx/);
  await screen.findByText('14 Mar 2026, 08:10');
});
