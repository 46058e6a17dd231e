import {act, screen} from '@testing-library/react-native';
import {tables} from 'app/store';
import {removeDevice, renameDevice} from 'devices/saved';
import {devices} from 'devices/state';
import {myFiles, save} from 'files/testing/saved';
import {fileSourceId, historyChoices, NO_CHOICES} from 'history/state';
import {syncNow} from 'history/sync';
import {selectLimit, setLimit} from 'monitors/limits/limits';
import {limits} from 'monitors/limits/state';
import {strings} from 'strings';
import {formatDate} from 'tools/format';
import {localZone} from 'tools/zone';
import {eventually, startTestApp} from '../../test/app';
import {press, renderApp} from '../../test/screens';
import {makeBackup} from './makeBackup';
import {lastBackups} from './state';

const SERIAL = 'LG-1';

async function phone(name = undefined, high = undefined) {
  const started = await startTestApp();
  if (name) {
    await started.addSaved({kind: 'fridge', serial: SERIAL, logDays: 1});
    renameDevice(started.app, SERIAL, name);
    setLimit(started.app, SERIAL, {
      reading: 'temperature',
      unit: '°C',
      low: null,
      high,
      delayMin: 0,
    });
  }
  return started;
}

async function backupOf({app, platform}, serials = [SERIAL]) {
  return platform.disk.read((await makeBackup(app, serials)).value.path);
}

async function restoreOn(started, backup) {
  const shown = await renderApp(started);
  started.platform.sharing.toPick = backup;
  await shown.open('Backup');
  await press('Choose a backup');
  return shown;
}

test("a restore keeps this phone's settings, lists those that differ, and takes one when asked", async () => {
  const backup = await backupOf(await phone('Theirs', 20));
  const mine = await phone('Mine', 8);
  const state = mine.app.getState;
  const [own] = limits.of(state(), SERIAL);
  const {port} = devices.one(state(), SERIAL);
  await restoreOn(mine, backup);
  await screen.findByText(/^Restored 1 device\. Some settings differ/);
  expect(screen.getAllByRole('button', {name: /^Use the backup/})).toHaveLength(
    2,
  );
  expect(limits.of(state(), SERIAL)).toEqual([own]);
  expect(devices.one(state(), SERIAL).name).toBe('Mine');

  const before = Date.now();
  await press(/^Use the backup's: Alert limits/);
  const [kept, taken] = limits.of(state(), SERIAL);
  expect(kept).toEqual(own);
  expect(taken.from).toBeGreaterThanOrEqual(before);
  expect(selectLimit(state(), SERIAL, 'temperature').high).toBe(20);
  expect(devices.one(state(), SERIAL).name).toBe('Mine');
  await press(/^Use the backup's: Device name/);
  expect(devices.one(state(), SERIAL)).toMatchObject({name: 'Theirs', port});
});

test('the same settings, made at other times, do not differ', async () => {
  const backup = await backupOf(await phone('Ward', 8));
  await restoreOn(await phone('Ward', 8), backup);
  expect(await screen.findByText('Restored 1 device.')).toBeOnTheScreen();
});

test('a restore goes on when its screen is left, and counts what it brought', async () => {
  const theirs = await phone('Theirs', 8);
  const gone = await theirs.addSaved({kind: 'fridge', logDays: 1});
  await syncNow(theirs.app, gone.serial);
  await removeDevice(theirs.app, gone.serial, {withRecords: false});
  const report = await save(theirs.app, 'Report.pdf', '%PDF');
  const source = fileSourceId(report.id);
  theirs.app.dispatch(
    historyChoices.put(source, {...NO_CHOICES, dateOrder: 'dmy'}),
  );
  const shown = await renderApp(theirs);
  await shown.open('Backup');
  await press('Back up 2 devices');
  await screen.findByText(/^The backup is ready/);
  const [{bytes}] = theirs.platform.sharing.shared;
  screen.unmount();

  const fresh = await phone();
  const {disk} = fresh.platform;
  const {sha256} = disk;
  let goOn;
  const held = new Promise(resolve => (goOn = resolve));
  disk.sha256 = path => held.then(() => sha256(path));
  const {navigation} = await restoreOn(fresh, bytes);
  await screen.findByRole('button', {name: 'Stop restoring'});
  await act(async () => navigation.reset({routes: [{name: 'Tabs'}]}));
  await screen.findByText(/^A backup is being restored/);
  goOn();
  await screen.findByText(
    'Restored 1 device, the records of 1 removed device and 1 file in My Files.',
  );
  await act(() => fresh.app.services.backup.restore());
  expect(myFiles(fresh.app)).toEqual([report]);
  expect(historyChoices.one(fresh.app.getState(), source).dateOrder).toBe(
    'dmy',
  );
  expect(disk.text(report.path)).toBe('%PDF');
  expect(fresh.platform.feedback.awake).toBe(0);
});

test('a device names what it lost to damage, across restarts, until that is dismissed', async () => {
  const first = await phone('Mine', 8);
  await first.app.services.storage.save();
  const {entries} = first.platform.storage;
  const key = [...entries.keys()].find(one => one.startsWith('alertLimits'));
  entries.set(key, entries.get(key).replace('"high":8', '"high":9'));
  const {app, open} = await renderApp(await (await first.restart()).restart());
  await open('DeviceDetail', {serial: SERIAL});
  await screen.findByText(/^Alert limits: 1 entry lost/);
  await press('Dismiss');
  await press('Yes, dismiss');
  expect(screen.queryByText(/entry lost/)).toBeNull();
  expect(app.getState().lostRows).toEqual({});
});

test('every table in a backup has a name that a person can read', () => {
  const {nameOf} = strings.common.storage;
  const unnamed = tables.filter(
    ({merge, name}) => merge && nameOf(name) === nameOf(''),
  );
  expect(unnamed.map(({name}) => name)).toEqual([]);
});

test('Settings shows the last backup, which counts once it has left the phone', async () => {
  const started = await phone('Mine', 8);
  const {sharing} = started.platform;
  const {open} = await renderApp(started);
  await open('Tabs', {screen: 'Settings'});
  await press(/No backup yet/);
  sharing.dismissesSheet = true;
  await press('Back up 1 device');
  await screen.findByText(/^The backup has not left this phone/);
  expect(lastBackups.all(started.app.getState())).toEqual({});
  sharing.dismissesSheet = false;
  await press('Share');
  await screen.findByText(/^The backup is ready/);
  await open('Tabs', {screen: 'Settings'});
  const today = formatDate(Date.now(), localZone());
  await screen.findByText(`Last backup: ${today}`);
  await act(() => started.addSaved({kind: 'tank'}));
  await screen.findByText(`Last backup: ${today}. 1 device never backed up`);
});

test('a restore that ended with the app is told of at the next start, until it has been seen', async () => {
  const backup = await backupOf(await phone('Theirs', 8));
  const first = await phone();
  first.platform.sharing.toPick = backup;
  const load = jest.spyOn(first.app.services.storage, 'load');
  load.mockReturnValue(new Promise(() => {}));
  void first.app.services.backup.restore();
  await eventually(() => expect(load).toHaveBeenCalled());

  const second = await renderApp(await (await first.restart()).restart());
  await screen.findByText(/^The app closed before a restore had ended/);
  second.platform.sharing.toPick = backup;
  await press('Open');
  await press('Choose a backup');
  await screen.findByText('Restored 1 device.');
  screen.unmount();
  expect((await second.restart()).app.getState().restore).toEqual({});
});

test('restored history is not said to be unsynced', async () => {
  const theirs = await phone('Theirs', 8);
  await syncNow(theirs.app, SERIAL);
  const fresh = await startTestApp({polling: false});
  const {open} = await restoreOn(fresh, await backupOf(theirs));
  await screen.findByText('Restored 1 device.');
  await open('DeviceDetail', {serial: SERIAL});
  await screen.findByText(/Not synced on this phone yet/);
});
