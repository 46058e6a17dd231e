/** Faults that the simulation found, each in its smallest form. */
import {PRESETS} from 'analysis/coldChain';
import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {choose} from 'history/choices';
import {putPhoneIn, startLogger} from 'history/testing/logger';
import {at, csv, SERIAL} from 'history/testing/rig';
import {alerts} from 'monitors/alerts/state';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import {startTestApp} from '../app';

test('a row that the phone has not read yet is not passed over in green', async () => {
  const logger = await startLogger({minute: 600, warm: [[605, 608]]});
  await logger.watch();
  logger.platform.appState.setActive(false);
  await logger.until(609);
  logger.platform.appState.setActive(true);
  await logger.pass(10 * SECOND);
  for (let second = 0; second < 90; second++) {
    await logger.pass(SECOND);
    expect(logger.tones()).not.toContain('good');
  }
  await logger.sync();
  expect(logger.alarms()).toEqual([605]);
});

test('a finished log that arrives half zeros twice is fetched again the next day', async () => {
  const logger = await startLogger();
  const rows = Array.from({length: 120}, (_, row) => [
    5 * row,
    row === 100 ? 14 : 5,
  ]);
  logger.device.putFile('log.csv', csv(rows), at(595));
  logger.device.set({download: 'halfZeros'});
  await logger.watch();
  await logger.sync();
  expect(logger.alarms()).toEqual([]);
  logger.device.heal();
  await logger.restart(25 * HOUR);
  await logger.pass(10 * SECOND);
  expect(logger.alarms()).toEqual([500]);
});

test('a restore brings the zone that another phone has since worked out', async () => {
  const logger = await startLogger({
    warm: [[500, 520]],
    stamp: time => new Date(time).toISOString().slice(0, 19),
  });
  putPhoneIn('Europe/Berlin');
  await logger.watch();
  const made = await logger.finish(makeBackup(logger.app, [SERIAL]));
  const backup = await logger.platform.disk.read(made.value.path);

  const {app, platform} = await startTestApp({site: logger.site});
  platform.appState.setActive(false);
  choose(app, SERIAL, {zone: 'Europe/Berlin', zoneIsAssumed: true});
  await platform.disk.write('picked', backup);
  await logger.finish(restoreBackup(app, 'picked'));
  await logger.finish(app.services.monitors.evaluate(SERIAL));
  expect(alerts.one(app.getState(), SERIAL)).toMatchObject([{start: at(500)}]);
  expect(platform.notifier.shown).toEqual([]);
});

test('the poll that raised an alarm is on disk before anyone is told', async () => {
  const logger = await startLogger({warm: [[601, 603]]});
  await logger.watch();
  const {disk, notifier} = logger.platform;
  notifier.show = async () => disk.dieAfter({calls: 0});
  await logger.until(601.2);
  await logger.kill(HOUR);
  await logger.pass(MINUTE);
  expect(alerts.one(logger.app.getState(), SERIAL)).toEqual([
    expect.not.objectContaining({withdrawn: true}),
  ]);
});

test("an alarm is told although another phone's alert for its start was withdrawn here", async () => {
  const logger = await startLogger({warm: [[500, 1200]]});
  await logger.watch(PRESETS['who-fridge']);
  const {app, platform} = logger;
  const figures = {side: 'high', limit: 8, peak: 12};
  const restored = {
    kind: 'excursion',
    reading: 'temp',
    figures,
    start: at(500),
    end: null,
    seen: true,
  };
  app.dispatch(alerts.put(SERIAL, [restored]));
  await logger.restart();
  await logger.pass(MINUTE);
  expect(platform.notifier.shown).toEqual([]);

  await logger.restart(12 * HOUR);
  await logger.pass(MINUTE);
  expect(logger.platform.notifier.shown).toHaveLength(1);
});

test('a row stays green when its clock is found to be further behind', async () => {
  const logger = await startLogger();
  await logger.watch();
  await logger.restart();
  logger.setAhead(-2);
  await logger.pass(12 * SECOND);
  expect(logger.tones()).toEqual(['good']);
});

test('a probe that logs one value every three hours for a day is stuck', async () => {
  const logger = await startLogger({minute: 1441});
  const rows = Array.from({length: 9}, (_, row) => [180 * row, 4.36]);
  logger.device.putFile('log.csv', csv(rows), at(1440));
  await logger.watch();
  expect(alerts.one(logger.app.getState(), SERIAL)).toMatchObject([
    {kind: 'stuck', start: at(0)},
  ]);
});
