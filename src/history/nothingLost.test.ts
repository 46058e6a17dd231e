import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {selectVerdict} from 'monitors/readingState';
import {DAY, MINUTE} from 'tools/time';
import {startTestApp} from '../../test/app';
import {startSimulatedApp} from '../../test/simulatedApp';
import {addCalibration, ignoreFile, withdrawCalibration} from './choices';
import {readSeries} from './read';
import {selectReadings} from './readings';
import {
  selectCalibrations,
  selectRecordDoubts,
  selectUnread,
  selectWithdrawnCalibrations,
} from './selectors';
import {listSources} from './sources';
import {syncNow} from './sync';
import {startLogger} from './testing/logger';
import {ALL_TIME, at, csv, gapsOf, SERIAL} from './testing/rig';

const rows = (from, to, valueAt = _minute => 5) =>
  Array.from({length: (to - from) / 5}, (_, row) => [
    from + row * 5,
    valueAt(from + row * 5),
  ]);
const read = ({app, finish}) =>
  finish(readSeries(app, SERIAL, 'temp', ALL_TIME));
const filesOf = ({app, finish}) => finish(listSources(app, SERIAL));
const unreadOf = ({app}) =>
  selectUnread(app.getState(), SERIAL).map(({name, reason}) => [name, reason]);

test('a new file with the times of an earlier one keeps its alarm', async () => {
  const logger = await startLogger();
  const fast = rows(400, 500, minute => (minute >= 480 ? 12 : 5));
  logger.device.putFile('before.csv', csv(fast), at(495));
  await logger.watch();
  expect(logger.verdict()).toBe('alarm');
  expect((await read(logger)).conflicts).toContainEqual({
    time: at(480),
    value: 12,
  });
});

test('a new file with two rows nine hours apart shows the gap', async () => {
  const logger = await startLogger({minute: 1140});
  logger.device.putFile('old.csv', csv(rows(0, 600)), at(595));
  logger.device.putFile('log.csv', csv('600:5 1140:5'));
  await logger.watch();
  expect(gapsOf(await read(logger))).toEqual([[605, 1140]]);
  expect(logger.verdict()).toBe('incomplete');
});

test.each(['html', 'halfZeros'])(
  'a finished log that arrives once as %s is named, fetched again, and its alarm told',
  async download => {
    const logger = await startLogger();
    const log = rows(0, 600, minute =>
      minute >= 400 && minute < 580 ? 14 : 5,
    );
    logger.device.putFile('log.csv', csv(log), at(595));
    logger.device.set({download});
    const stop = logger.app.listen({
      type: 'history/syncEnded',
      effect: () => logger.device.set({powerOff: true}),
    });
    await logger.watch();
    expect(unreadOf(logger)).toEqual([['log.csv', 'garbled']]);
    expect(logger.verdict()).toBe('incomplete');

    stop();
    logger.device.heal();
    await logger.pass(20 * MINUTE);
    expect([logger.doubts(), logger.alarms()]).toEqual([[], [400]]);
    expect(await filesOf(logger)).toMatchObject([
      {name: 'log.csv', problem: null},
    ]);
  },
);

test('zeros that the device really holds are believed when they come twice', async () => {
  const logger = await startLogger();
  logger.device.putFile(
    'log.csv',
    csv(rows(0, 300)) +
      '\0'.repeat(64) +
      '\n' +
      csv(rows(300, 605)).replace(/.*\n/, ''),
  );
  await logger.watch();
  expect([logger.doubts(), gapsOf(await read(logger))]).toEqual([[], []]);
});

test('a log with no dates is kept, named, and fetched on a tap and once a day', async () => {
  const logger = await startLogger();
  logger.device.putFile(
    'log.csv',
    'Uptime,Temp (°C)\n60,5.1\n120,5.2\n180,5.1\n',
  );
  logger.device.putFile(
    'notes.txt',
    'Probe test: passed\nFitted on 3 March 2026\n',
  );
  await logger.watch();
  expect(unreadOf(logger)).toEqual([['log.csv', 'notALog']]);
  expect(await filesOf(logger)).toMatchObject([{name: 'log.csv'}]);
  expect(logger.verdict()).toBe('incomplete');

  logger.fetched();
  await logger.pass(20 * MINUTE);
  expect(logger.fetched()).toEqual([]);
  await logger.sync();
  expect(logger.fetched()).toEqual(['log.csv']);
  await logger.restart(DAY + MINUTE);
  await logger.pass(MINUTE);
  expect(logger.fetched()).toEqual(['log.csv']);

  ignoreFile(logger.app, SERIAL, 'log.csv');
  await logger.pass(1);
  expect(logger.doubts()).toEqual([]);
});

test("a device's notes, manuals and oddly named files raise no doubt", async () => {
  const rig = await startSimulatedApp();
  const {serial} = await rig.addSaved({
    extraFiles: true,
    faults: {oddFileNames: true},
  });
  await rig.finish(syncNow(rig.app, serial));
  expect(selectRecordDoubts(rig.app.getState(), serial)).toEqual([]);
});

describe('a last line with no line end', () => {
  const log = csv(rows(0, 595));
  const line = value => `${new Date(at(595)).toISOString()},${value}`;
  const valueOfLine = async logger => {
    const {times, values} = await read(logger);
    return values[times.indexOf(at(595))];
  };

  test('waits while 12 is written as far as 1', async () => {
    const logger = await startLogger();
    logger.device.putFile('log.csv', log + line('1'));
    await logger.watch();
    expect([await valueOfLine(logger), logger.alarms()]).toEqual([
      undefined,
      [],
    ]);
    logger.device.putFile('log.csv', log + line('12\n'));
    await logger.sync();
    expect(await valueOfLine(logger)).toBe(12);
    expect((await read(logger)).conflicts).toEqual([]);
  });

  test('counts once the file has stopped growing', async () => {
    const logger = await startLogger();
    logger.device.putFile('log.csv', log + line('6'));
    await logger.watch();
    await logger.pass(20 * MINUTE);
    expect(await valueOfLine(logger)).toBe(6);
  });
});

test('the last readings and the chart open out of reach, after a restart and after a restore', async () => {
  const logger = await startLogger({warm: [[600, 700]]});
  await logger.watch();
  logger.device.set({powerOff: true});
  await logger.restart(DAY);
  const {value: backup} = await logger.finish(makeBackup(logger.app, [SERIAL]));
  const other = await startTestApp({site: logger.site});
  await other.platform.disk.write(
    'picked',
    await logger.platform.disk.read(backup.path),
  );
  await logger.finish(restoreBackup(other.app, 'picked'));

  for (const {app} of [logger, other]) {
    const [reading] = selectReadings(app.getState(), SERIAL);
    expect(reading).toEqual({
      key: 'temp',
      label: 'Temp',
      value: 12,
      unit: '°C',
    });
    expect(
      selectVerdict(app.getState(), SERIAL, reading, Date.now()),
    ).toMatchObject({tone: 'muted'});
    expect((await read({...logger, app})).times[0]).toBe(at(0));
  }
});

test('a withdrawn offset leaves the past as it was, and stays on record', async () => {
  const logger = await startLogger();
  await logger.watch();
  const {app} = logger;
  addCalibration(app, SERIAL, 'temp', {time: Date.now(), value: 5}, 50, 'AB');
  await logger.until(602);
  expect(logger.verdict()).toBe('alarm');

  const [slip] = selectCalibrations(app.getState(), SERIAL, 'temp');
  withdrawCalibration(app, SERIAL, slip, {
    reason: 'Typed 50 for 5.0',
    initials: 'CD',
  });
  await logger.restart();
  await logger.pass(MINUTE);
  expect(logger.verdict()).toBe('noAlarm');
  expect(Math.max(...(await read(logger)).values)).toBe(5.1);
  expect(
    selectWithdrawnCalibrations(logger.app.getState(), SERIAL, 'temp'),
  ).toMatchObject([
    {
      calibration: {offset: 45, initials: 'AB'},
      reason: 'Typed 50 for 5.0',
      initials: 'CD',
    },
  ]);
});
