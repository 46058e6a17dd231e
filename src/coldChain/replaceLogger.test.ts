import {PRESETS} from 'analysis/coldChain';
import {deletions} from 'backup';
import {makeBackup, selectBackupDevices} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {devices, placements, saveDevice, setNote} from 'devices';
import {readSeries, replacements, selectSeriesList, syncNow} from 'history';
import {addCalibration} from 'history/choices';
import {LOGGED, T0, written} from 'history/testing/rig';
import {alerts} from 'monitors';
import {MINUTE} from 'tools/time';
import {setProfile} from './actions';
import {saveCertificate} from './certificates';
import {deleteRecords} from './deleteRecords';
import {selectBadges} from './headline';
import {replaceLogger, selectHasOwnPast} from './replaceLogger';
import {selectProbes} from './selectors';
import {selectLifetime} from './siteReport';
import {checks, profiles, reviews, summaries} from './state';
import {reportOn} from './testing/pdf';
import {
  at,
  calm,
  csv,
  DAY,
  HOUR,
  SERIAL,
  startWatched,
  steady,
} from './testing/rig';

const NEXT = 'L-2';
const CHANGE = 2 * DAY;
const warm = (from, to) => minute =>
  minute >= from && minute < to ? 12 : calm(minute);

/** A reviewed alarm on the first day, a check, an offset of -1, and a log that ends at `until`. */
async function startOld(until = CHANGE) {
  const fridge = await startWatched(steady(0, DAY, warm(600, 700)));
  await fridge.review();
  await fridge.check();
  addCalibration(
    fridge.app,
    SERIAL,
    LOGGED,
    {time: at(DAY - 10), value: 5},
    4,
    'AB',
  );
  setNote(fridge.app, SERIAL, 'Dispensary');
  await fridge.log(steady(DAY, until), 'later.csv');
  return fridge;
}

/** Adds a logger that has these rows, at the time of the last. */
async function addLogger(
  fridge,
  rows,
  {serial = NEXT, header = undefined} = {},
) {
  fridge.jumpTo(Math.max(Date.now(), at(rows.at(-1)[0])));
  const device = await fridge.plugIn({serial, name: 'Spare'});
  device.setFiles({'log.csv': csv(rows, header)});
  device.setReadings([]);
  await save(fridge, device);
  return device;
}

async function save(fridge, device) {
  await fridge.pass(1000);
  saveDevice(fridge.app, {info: device.info, address: device.address});
  await fridge.finish(syncNow(fridge.app, device.serial));
  await fridge.pass(1000);
}

const replace = (fridge, minute = CHANGE, old = SERIAL, next = NEXT) =>
  fridge.finish(
    replaceLogger(fridge.app, old, next, {at: at(minute), initials: 'CD'}),
  );

/** The new logger lay on a warm desk for two hours first. */
const NEW_ROWS = steady(CHANGE - 2 * HOUR, 3 * DAY, minute =>
  minute < CHANGE ? 21 : calm(minute),
);

async function startReplaced(until = CHANGE, options = undefined) {
  const fridge = await startOld(until);
  const next = await addLogger(fridge, NEW_ROWS, options);
  expect(await replace(fridge)).toBe(true);
  return Object.assign(fridge, {next});
}

async function read(fridge, from, to, serial = NEXT) {
  const [{key}] = selectProbes(fridge.state(), serial);
  const period = {start: at(from), end: at(to)};
  return written(
    await fridge.finish(readSeries(fridge.app, serial, key, period)),
  );
}

const AROUND = `${CHANGE - 20}:4.1 ${CHANGE - 10}:4.1 ${CHANGE}:5 ${CHANGE + 10}:5`;

async function expectWhole(fridge, serial = NEXT) {
  await fridge.finish(fridge.app.services.monitors.evaluate(serial));
  const state = fridge.state();
  expect(Object.values(devices.all(state))).toMatchObject([
    {id: serial, name: 'Ward fridge'},
  ]);
  expect(placements.one(state, serial).note).toBe('Dispensary');
  expect(await read(fridge, CHANGE - 10, CHANGE + 20, serial)).toBe(AROUND);
  expect(summaries.one(state, serial).probes).toMatchObject([{unreviewed: 0}]);
  for (const table of [profiles, reviews]) {
    expect(Object.keys(table.all(state))).toEqual([serial]);
    expect(table.of(state, serial)).toHaveLength(1);
  }
}

test.each([
  ['the same column', undefined],
  ['another column', 'Time,Probe 1 (°C)'],
])(
  'the record carries on with a logger that has %s, without the old offset or the warm desk',
  async (_, header) => {
    const fridge = await startReplaced(CHANGE, {header});
    const notified = fridge.notified().length;
    await expectWhole(fridge);
    expect(selectSeriesList(fridge.state(), NEXT)).toMatchObject([{first: T0}]);
    expect(selectBadges(fridge.state(), NEXT)[0].tone).toBe('good');

    const text = await reportOn(fridge, 0, 3 * DAY - 10, NEXT);
    expect(text).toMatch(/^Ward fridge Alarm .*Serial L-2/);
    expect(text).toMatch(
      /Logger replaced [^()]+: serial L-1 by serial L-2 \(CD\)/,
    );
    expect(text).toContain('Door left open');
    expect(text).toMatch(/[-−]1\.00 °C AB .* 0\.00 °C/);
    expect(text).toContain('later.csv');
    expect(await reportOn(fridge, DAY, 3 * DAY - 10, NEXT)).toMatch(
      /^Ward fridge No alarm/,
    );
    const before = await reportOn(fridge, 0, DAY, NEXT);
    expect(before).toContain('Serial L-1');
    expect(before).not.toMatch(/L-2|Logger replaced/);

    fridge.device.faults.powerOff = true;
    await fridge.pass(30 * MINUTE);
    expect(fridge.notified().slice(notified)).toEqual([]);
    await fridge.restart();
    await expectWhole(fridge);
    expect(checks.of(fridge.state(), NEXT)).toHaveLength(1);
    expect(alerts.one(fridge.state(), NEXT)).toMatchObject([
      {kind: 'excursion', start: at(600)},
    ]);
    expect(fridge.notified()).toEqual([]);
  },
);

test('each logger answers with its own certificate', async () => {
  const fridge = await startReplaced();
  await fridge.finish(
    saveCertificate(fridge.app, SERIAL, {
      id: 'a',
      initials: 'AB',
      number: 'C-7',
      laboratory: 'Lab',
      date: '2025-03-05',
      expiry: '2026-03-04',
    }),
  );
  const text = await reportOn(fridge, DAY, 3 * DAY - 10, NEXT);
  expect(text).toMatch(/Serial L-1: \S*\s?C-7.* Serial L-2: None/);
  expect(await reportOn(fridge, CHANGE, 3 * DAY - 10, NEXT)).not.toContain(
    'C-7',
  );
});

test('time that neither logger saw is a gap, until the old one gives its rows', async () => {
  const fridge = await startReplaced(CHANGE - 6 * HOUR);
  expect(summaries.one(fridge.state(), NEXT).probes).toMatchObject([
    {verdict: 'incomplete', doubts: ['gap']},
  ]);
  expect(await reportOn(fridge, DAY, 3 * DAY - 10, NEXT)).toMatch(
    /^Ward fridge Incomplete/,
  );

  fridge.device.putFile(
    'last.csv',
    csv(steady(CHANGE - 6 * HOUR, CHANGE, warm(CHANGE - 200, CHANGE - 100))),
  );
  await save(fridge, fridge.device);
  expect(summaries.one(fridge.state(), NEXT).probes).toMatchObject([
    {verdict: 'alarm', unreviewed: 1},
  ]);
  expect(profiles.of(fridge.state(), SERIAL)).toEqual([]);
});

test("the old logger's unread log leaves its own time in doubt", async () => {
  const fridge = await startOld();
  fridge.device.putFile('cut.csv', '<html><body>Busy</body></html>');
  await addLogger(fridge, NEW_ROWS);
  await replace(fridge);
  expect(await reportOn(fridge, DAY, CHANGE, NEXT)).toMatch(
    /^Ward fridge Incomplete/,
  );
  expect(await reportOn(fridge, CHANGE + 10, 3 * DAY - 10, NEXT)).toMatch(
    /^Ward fridge No alarm/,
  );
});

test("the new logger's own profile does not judge the unit's past, and its own signatures stop it", async () => {
  const fridge = await startOld();
  await addLogger(fridge, steady(CHANGE - HOUR, CHANGE));
  setProfile(fridge.app, NEXT, LOGGED, PRESETS['vaccine-freezer']);
  await fridge.pass(HOUR * MINUTE);
  expect(selectHasOwnPast(fridge.state(), NEXT, Date.now())).toBe(false);
  expect(selectHasOwnPast(fridge.state(), SERIAL, Date.now())).toBe(true);
  await replace(fridge, CHANGE + 30);
  expect(selectProbes(fridge.state(), NEXT)).toMatchObject([
    {changes: [{profile: {id: 'vaccine-fridge'}}]},
  ]);
});

test('a logger that comes back from calibration takes the record over again', async () => {
  const fridge = await startReplaced();
  fridge.jumpTo(at(3 * DAY + HOUR));
  fridge.device.putFile(
    'back.csv',
    csv(steady(CHANGE, 3 * DAY + HOUR, minute => (minute < 3 * DAY ? 30 : 6))),
  );
  await save(fridge, fridge.device);
  await replace(fridge, 3 * DAY, NEXT, SERIAL);
  await fridge.restart();
  await expectWhole(fridge, SERIAL);
  expect(await read(fridge, 3 * DAY, 3 * DAY + 10, SERIAL)).toBe(
    `${3 * DAY - 10}:5.1 ${3 * DAY}:5`,
  );
  expect(Object.keys(replacements.all(fridge.state()))).toEqual([SERIAL]);
  expect(checks.of(fridge.state(), SERIAL)).toHaveLength(1);
});

test('a replaced logger that starts a unit of its own keeps its alert and its review, and no earlier month', async () => {
  const fridge = await startReplaced();
  await save(fridge, fridge.device);
  const addedAt = devices.one(fridge.state(), SERIAL).addedAt;
  const told = fridge.notified().length;
  await fridge.pick('vaccine-freezer');
  await fridge.pass(3 * MINUTE);
  expect(fridge.notified().slice(told)).toHaveLength(1);
  await fridge.review();
  await fridge.reopen();
  expect(fridge.waiting()).toEqual([]);
  expect(reviews.of(fridge.state(), NEXT)).toHaveLength(1);
  expect(alerts.one(fridge.state(), NEXT)).toMatchObject([{start: at(600)}]);
  expect(selectLifetime(fridge.state(), SERIAL).start).toBe(addedAt);
  expect(selectLifetime(fridge.state(), NEXT).start).toBe(T0);
});

describe('two phones', () => {
  async function backUp(fridge, serial) {
    const made = await fridge.finish(makeBackup(fridge.app, [serial]));
    return fridge.platform.disk.read(made.value.path);
  }
  async function restore(fridge, backup) {
    await fridge.platform.disk.write('restored', backup);
    const result = await fridge.finish(restoreBackup(fridge.app, 'restored'));
    await fridge.pass(2000);
    return result.value;
  }

  test('one that has not heard of the change takes it, and each gets the checks of the other', async () => {
    const fridge = await startOld();
    const beforeChange = await backUp(fridge, SERIAL);
    await addLogger(fridge, NEW_ROWS);
    await replace(fridge);
    expect(selectBackupDevices(fridge.state())).toMatchObject([{id: NEXT}]);
    const afterChange = await backUp(fridge, NEXT);

    await fridge.changePhone();
    fridge.app.dispatch(
      devices.put(SERIAL, {
        ...devices.one(fridge.state(), SERIAL),
        addedAt: T0,
      }),
    );
    await restore(fridge, beforeChange);
    const [check] = checks.of(fridge.state(), SERIAL);
    fridge.app.dispatch(
      checks.add(fridge.state(), SERIAL, {
        ...check,
        at: at(DAY + 9),
        initials: 'EF',
      }),
    );
    const withCheck = await backUp(fridge, SERIAL);
    await fridge.restart();
    expect((await restore(fridge, afterChange)).differences).toEqual([]);
    await fridge.restart();
    await expectWhole(fridge);
    const signers = () =>
      checks.of(fridge.state(), NEXT).map(one => one.initials);
    expect(signers()).toEqual(['AB', 'EF']);

    await fridge.changePhone();
    deleteRecords(fridge.app, [SERIAL]);
    await fridge.pass(1000);
    await restore(fridge, afterChange);
    await expectWhole(fridge);
    expect(signers()).toEqual(['AB']);
    await restore(fridge, withCheck);
    await expectWhole(fridge);
    expect(signers()).toEqual(['AB', 'EF']);
  });

  test('a change that both recorded stays as this one has it', async () => {
    const fridge = await startReplaced();
    const backup = await backUp(fridge, NEXT);
    const [theirs] = replacements.of(fridge.state(), NEXT);
    const mine = {...theirs, from: theirs.from - MINUTE, initials: 'EF'};
    fridge.app.dispatch(replacements.put(NEXT, [mine]));
    await restore(fridge, backup);
    await restore(fridge, backup);
    expect(replacements.of(fridge.state(), NEXT)).toEqual([mine]);
    await expectWhole(fridge);
  });

  test('a deletion takes the earlier loggers too, and its initials stay and travel', async () => {
    const fridge = await startReplaced();
    const whole = await backUp(fridge, NEXT);
    await save(fridge, fridge.device);
    deleteRecords(fridge.app, [SERIAL]);
    await fridge.pass(1000);
    await expectWhole(fridge);

    deleteRecords(fridge.app, [NEXT], 'GH');
    await fridge.pass(1000);
    await fridge.restart();
    expect(await fridge.platform.disk.list('history/v1')).toEqual([]);
    expect(profiles.all(fridge.state())).toEqual({});
    expect(selectBackupDevices(fridge.state())).toEqual([
      {
        id: NEXT,
        name: 'Ward fridge',
        detail: expect.stringMatching(/^L-2\nDeleted on .* by GH$/),
      },
    ]);
    const deleted = await backUp(fridge, NEXT);
    await fridge.changePhone();
    await restore(fridge, whole);
    await restore(fridge, deleted);
    expect(deletions.of(fridge.state(), NEXT)).toMatchObject([
      {initials: 'GH'},
    ]);
    expect(await reportOn(fridge, 0, DAY, NEXT)).toMatch(
      /Records deleted Deleted on .* by GH/,
    );
  });
});
