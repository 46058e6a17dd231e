import {devices} from 'devices/state';
import {checks} from 'monitoring/coldChain/state';
import {selectSettings, settingsChanged} from 'settings/state';
import {checksumOf} from 'tools/checksum';
import {startTestApp} from '../../test/app';
import {encodeRow} from './persistence';
import {startApp} from './startApp';

const start = () => startTestApp({watchers: []});
const choose = (app, change) =>
  app.dispatch(settingsChanged(app.getState(), change));

test('rows survive a restart, and a dropped one stays gone', async () => {
  const first = await start();
  const kept = await first.addSaved({kind: 'fridge', serial: 'a/b'});
  const dropped = await first.addSaved({kind: 'tank'});
  await first.app.saved();
  first.app.dispatch(devices.drop(dropped.serial));
  choose(first.app, {refreshSeconds: 30});

  const {app} = await first.restart();
  expect(Object.keys(devices.all(app.getState()))).toEqual([kept.serial]);
  expect(selectSettings(app.getState()).refreshSeconds).toBe(30);
});

test('a failed save is reported, and is written with the next', async () => {
  const first = await start();
  first.platform.keyValues.failing = 'writes';
  choose(first.app, {theme: 'dark'});
  expect(await first.app.saved()).toBe(false);
  expect(first.app.getState().storageHealth.unsaved).toBe(true);

  first.platform.keyValues.failing = false;
  expect(await first.app.saved()).toBe(true);
  expect(first.app.getState().storageHealth.unsaved).toBe(false);
  const {app} = await first.restart();
  expect(selectSettings(app.getState()).theme).toBe('dark');
});

test.each([
  '{"format":1,"row":{"id',
  encodeRow(7),
  encodeRow({refreshSeconds: 8}).replace(':8', ':9'),
  `{"format":99,"row":{}}\t${checksumOf('{"format":99,"row":{}}')}`,
  '',
])('the damaged row %j is set aside, and the rest opens', async text => {
  const first = await start();
  const {serial} = await first.addSaved({kind: 'fridge'});
  const {entries} = first.platform.keyValues;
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

test('long lazy rows are read on first use, and set aside if damaged', async () => {
  const year = Array.from({length: 365}, (_, at) => ({
    ...{at, since: at - 1, initials: 'AB', synced: true, verdict: 'noAlarm'},
    ...{currentC: 5, minC: 4, maxC: 6},
  }));
  const first = await start();
  const {entries} = first.platform.keyValues;
  const damaged = encodeRow(year).replace(':6', ':9');
  entries.set('coldChainChecks/good', encodeRow(year));
  entries.set('coldChainChecks/bad', damaged);

  const second = await first.restart();
  const {app} = second;
  expect(app.getState().storageHealth.damaged).toBe(0);
  expect(checks.one(app.getState(), 'bad')).toBeUndefined();
  app.dispatch(checks.put('bad', year.slice(0, 1)));

  const third = await second.restart();
  expect(app.getState().storageHealth.damaged).toBe(1);
  expect(checks.all(third.app.getState())).toEqual({
    good: year,
    bad: year.slice(0, 1),
  });
  expect([...entries].filter(([key]) => key.startsWith('damaged/'))).toEqual([
    [expect.stringMatching(/coldChainChecks\/bad$/), damaged],
  ]);
});

test('unreadable storage never starts an empty app over it', async () => {
  const {platform} = await start();
  platform.keyValues.failing = 'all';
  await expect(startApp(platform, [])).rejects.toThrow();
});
