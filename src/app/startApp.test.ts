import {devices} from 'devices/state';
import {selectSettings, settingsChanged} from 'storage/preferences';
import {startTestApp} from '../../test/app';
import {encodeRow} from 'storage/rows';
import {startApp} from './startApp';

const start = () => startTestApp({polling: false});
const choose = (app, change) =>
  app.dispatch(settingsChanged(app.getState(), change));

test('rows survive a restart, and a dropped one stays gone', async () => {
  const first = await start();
  const kept = await first.addSaved({kind: 'fridge', serial: 'a/b'});
  const dropped = await first.addSaved({kind: 'tank'});
  await first.app.services.storage.save();
  first.app.dispatch(devices.drop(dropped.serial));
  choose(first.app, {refreshSeconds: 30});

  const {app} = await first.restart();
  expect(Object.keys(devices.all(app.getState()))).toEqual([kept.serial]);
  expect(selectSettings(app.getState()).refreshSeconds).toBe(30);
});

test('a failed save is reported, and is written with the next', async () => {
  const first = await start();
  first.platform.storage.failing = 'writes';
  choose(first.app, {theme: 'dark'});
  expect(await first.app.services.storage.save()).toBe(false);
  expect(first.app.getState().storageHealth.unsaved).toBe(true);

  first.platform.storage.failing = false;
  expect(await first.app.services.storage.save()).toBe(true);
  expect(first.app.getState().storageHealth.unsaved).toBe(false);
  const {app} = await first.restart();
  expect(selectSettings(app.getState()).theme).toBe('dark');
});

test.each([
  '{"format":1,"row":{"id',
  encodeRow(1, 7),
  encodeRow(1, {refreshSeconds: 8}).replace(':8', ':9'),
  '',
])('the damaged row %j is set aside, and the rest opens', async text => {
  const first = await start();
  const {serial} = await first.addSaved({kind: 'fridge'});
  const {entries} = first.platform.storage;
  entries.set('settings/app', text);

  const second = await first.restart();
  expect(second.app.getState().storageHealth.damaged).toBe(1);
  expect(devices.one(second.app.getState(), serial)).toBeDefined();
  choose(second.app, {theme: 'dark'});

  const third = await second.restart();
  expect(third.app.getState().storageHealth.damaged).toBe(0);
  expect(selectSettings(third.app.getState()).theme).toBe('dark');
  expect([...entries].filter(([key]) => key.startsWith('damaged/'))).toEqual([
    [expect.stringMatching(/settings\/app$/), text],
  ]);
});

test('a row from a later release is neither overwritten nor removed', async () => {
  const first = await start();
  const {entries} = first.platform.storage;
  const later = encodeRow(99, {look: 'new'});
  entries.set('settings/app', later).set('laterTable/a', later);

  const {app, restart} = await first.restart();
  expect(app.getState().storageHealth).toMatchObject({
    damaged: 0,
    newer: [{table: 'settings', id: 'app'}],
  });
  choose(app, {theme: 'dark'});
  await restart();
  expect(Object.fromEntries(entries)).toEqual({
    'settings/app': later,
    'laterTable/a': later,
  });
});

test('unreadable storage never starts an empty app over it', async () => {
  const {platform} = await start();
  platform.storage.failing = 'all';
  await expect(startApp(platform)).rejects.toThrow();
});
