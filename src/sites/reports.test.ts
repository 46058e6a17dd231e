import {linesOf} from 'analysis/reports/testing/sample';
import {PRESETS} from 'analysis/coldChain';
import {replaceLogger} from 'coldChain/replaceLogger';
import {selectProbes} from 'coldChain/selectors';
import {selectReportedSerials} from 'coldChain/siteReport';
import {setProfile} from 'coldChain/actions';
import {
  at,
  calm,
  DAY,
  SERIAL,
  startWatched,
  steady,
} from 'coldChain/testing/rig';
import {removeDevice} from 'devices/saved';
import {
  FIRST_SITE,
  selectCurrentSite,
  selectSiteOf,
  selectUnsure,
} from 'devices/sites';
import {strFromU8, unzipSync} from 'fflate';
import {files} from 'files';
import {Cancelled} from 'tools/steps';
import {BATCHES} from './batches';
import {saveDetails} from './details';
import {monthsOf} from './reports';
import {DiskFull} from './zipFile';

const STEP = 30;
/** From 2 March to 6 May, with an hour at 9 °C on 10 April. */
const ROWS = steady(
  0,
  65 * DAY,
  minute =>
    minute >= 39.5 * DAY && minute < 39.5 * DAY + 60 ? 9 : calm(minute),
  STEP,
);

async function startClinic() {
  const fridge = await startWatched(ROWS);
  saveDetails(fridge.app, FIRST_SITE, {
    name: 'Clinic/1',
    address: '1 High Street',
    programme: 'V-17',
  });
  const results = {};
  const progress = [];
  const run = (action, period, serials = [SERIAL], job = {}) =>
    fridge.finish(
      BATCHES[action](fridge.app, serials, {
        period,
        signal: new AbortController().signal,
        onProgress: (done, total) => progress.push(done / total),
        onResult: (serial, outcome) => (results[serial] = outcome),
        ...job,
      }),
    );
  const read = ({path}: any) => fridge.platform.disk.read(path);
  const zips = () =>
    fridge.platform.disk
      .paths()
      .filter(path => /^(Outbox|Temporary)/.test(path));
  return {fridge, run, read, results, progress, zips};
}

const textOf = pdf => linesOf(pdf).join(' ');

test.each([
  ['year', 13],
  ['threeYears', 37],
] as const)('the months of %s meet, and reach today', (period, count) => {
  const now = Date.UTC(2028, 1, 29, 12);
  const months = monthsOf(period, now);
  expect(months).toHaveLength(count);
  expect(months.slice(1).map(({start}) => start)).toEqual(
    months.slice(0, -1).map(({end}) => end),
  );
  expect(months.at(-1).end).toBeGreaterThan(now);
  expect(months[0].start).toBeLessThan(now - (count - 1) * 30.4 * 86_400_000);
});

test('the site report opens with the site and each verdict, and lists a unit that has no pages', async () => {
  const {fridge, run, read, results} = await startClinic();
  const later = await fridge.addSaved({
    name: 'New fridge',
    faults: {powerOff: true},
  });
  await fridge.settle();
  setProfile(
    fridge.app,
    later.serial,
    'temperature',
    PRESETS['vaccine-fridge'],
  );
  await fridge.certify('C-1', '2025-04-20', '2026-04-20');
  const text = textOf(
    await read(await run('siteReport', 'lastMonth', [later.serial, SERIAL])),
  );
  expect(text).toMatch(
    /^Temperature report: Clinic\/1 Alarm Alarm: 1 unit No records yet: 1 unit Address 1 High Street Programme number V-17 Period 1 Apr 2026 to 30 Apr 2026 /,
  );
  expect(text).toMatch(
    /Ward fridge 2 °C to 8 °C 5.0 °C 9.0 °C 1 h 0 of 30 Alarm/,
  );
  expect(text).toContain('The calibration certificate had expired');
  expect(results).toMatchObject({
    [SERIAL]: {ok: true, text: 'Alarm', tone: 'alarm'},
    [later.serial]: {
      ok: false,
      text: expect.stringMatching(/^No records yet. It could not be synced/),
    },
  });
  expect(Object.values(files.all(fridge.state()))).toMatchObject([
    {deviceName: 'Clinic/1', fileName: 'Clinic_1 report 2026-04.pdf'},
  ]);
});

test('a unit whose history cannot be read keeps the site from No alarm', async () => {
  const {fridge, run, read, results} = await startClinic();
  const {disk} = fridge.platform;
  const realRead = disk.read;
  disk.read = (path, ...rest) =>
    path.startsWith('history/')
      ? Promise.reject(new Error('EIO'))
      : realRead(path, ...rest);
  const text = textOf(await read(await run('siteReport', 'thisMonth')));
  expect(text).toMatch(
    /^Temperature report: Clinic\/1 Incomplete Can't read the history: 1 unit/,
  );
  expect(results[SERIAL].ok).toBe(false);
});

test('the audit pack has a PDF for every month, each reading once, and the certificate', async () => {
  const {fridge, run, read, progress, results} = await startClinic();
  await fridge.certify('C/1', '2026-01-05', '2027-01-05', 'scan');
  const entries = unzipSync(await read(await run('auditPack', 'year')));
  const under = folder =>
    Object.keys(entries).filter(name => name.startsWith(folder));
  expect(under('Reports/').map(name => name.slice(-11, -4))).toEqual([
    ...'05 06 07 08 09 10 11 12'.split(' ').map(month => `2025-${month}`),
    ...'01 02 03 04 05'.split(' ').map(month => `2026-${month}`),
  ]);
  expect(
    under('Readings/').flatMap(name =>
      strFromU8(entries[name])
        .trim()
        .split('\r\n')
        .slice(1)
        .map(line => line.split(','))
        .map(([time, value]) => [Date.parse(time), Number(value)]),
    ),
  ).toEqual(ROWS.map(([minute, value]) => [at(minute), value]));
  expect(strFromU8(entries[`Certificates/Ward fridge ${SERIAL} C_1.pdf`])).toBe(
    'scan',
  );
  const april = textOf(entries['Reports/Clinic_1 report 2026-04.pdf']);
  for (let day = 1; day <= 30; day++) {
    expect(april).toContain(
      ` ${day} Apr 2026 ${day === 10 ? 'Alarm' : 'No alarm'} 5.0`,
    );
  }
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
  expect(results[SERIAL].ok).toBe(true);
});

test('a removed unit whose records were kept is reported on, up to its last reading', async () => {
  const {fridge, run, read, results} = await startClinic();
  await fridge.check('CD');
  removeDevice(fridge.app, SERIAL, {withRecords: false});
  await fridge.restart(40 * DAY * 60_000);
  const site = selectSiteOf(fridge.state(), SERIAL);
  expect(selectReportedSerials(fridge.state(), site, at(0))).toEqual([SERIAL]);
  expect(selectReportedSerials(fridge.state(), site, at(66 * DAY))).toEqual([]);
  const entries = unzipSync(await read(await run('auditPack', 'year')));
  const [april, may, june] = ['04', '05', '06'].map(month =>
    textOf(entries[`Reports/Clinic_1 report 2026-${month}.pdf`]),
  );
  expect(april).toMatch(/Ward fridge \(removed\) .* 9.0 °C 1 h 0 of 30 Alarm/);
  expect(may).toMatch(/Ward fridge \(removed\) .* 0 min \d of 5 No alarm/);
  expect(june).toContain('Not in use: 1 unit');
  expect(results[SERIAL].ok).toBe(true);
  expect(fridge.notified()).toEqual([]);
});

test('a removed unit stays in the reports when its site is named later, and when it was the last one there', async () => {
  const fridge = await startWatched(steady(0, 100));
  const other = await fridge.addSaved();
  await fridge.settle();
  const reported = () =>
    selectReportedSerials(
      fridge.state(),
      selectCurrentSite(fridge.state()),
      at(0),
    );
  removeDevice(fridge.app, SERIAL, {withRecords: false});
  saveDetails(fridge.app, FIRST_SITE, {
    name: 'Clinic',
    address: '',
    programme: '',
  });
  expect(reported()).toContain(SERIAL);

  removeDevice(fridge.app, other.serial, {withRecords: true});
  await fridge.restart();
  expect(reported()).toEqual([SERIAL]);
  const next = await fridge.addSaved();
  await fridge.settle();
  expect(reported()).toContain(SERIAL);
  expect(selectUnsure(fridge.state())).toEqual([next.serial]);
});

test('removing a dead logger does not hide the days on which it was still checked', async () => {
  const {fridge, run, read} = await startClinic();
  fridge.device.set({powerOff: true});
  await fridge.restart(3 * DAY * 60_000);
  await fridge.pass(60_000);
  await fridge.check();
  removeDevice(fridge.app, SERIAL, {withRecords: false});
  await fridge.restart();
  expect(textOf(await read(await run('siteReport', 'thisMonth')))).toMatch(
    /^Temperature report: Clinic\/1 Incomplete .* Ward fridge \(removed\) .* 1 of 8 Incomplete/,
  );
});

test('a logger that waits for a profile is listed, and keeps the site from No alarm until it is marked as not in use', async () => {
  const {fridge, run, read, results} = await startClinic();
  const {serial} = await fridge.addSaved({name: 'New fridge'});
  await fridge.settle();
  await fridge.pass(5000);
  const site = selectSiteOf(fridge.state(), SERIAL);
  const units = () => selectReportedSerials(fridge.state(), site, at(0));
  expect(
    textOf(await read(await run('siteReport', 'thisMonth', units()))),
  ).toMatch(
    /^Temperature report: Clinic\/1 Incomplete No profile, not judged: 1 unit No alarm: 1 unit/,
  );
  expect(results[serial]).toMatchObject({tone: 'warning'});
  setProfile(
    fridge.app,
    serial,
    selectProbes(fridge.state(), serial)[0].key,
    null,
  );
  expect(units()).toEqual([SERIAL]);
});

test('a replaced logger is reported once, as its unit, and keeps its own certificate after the unit is removed', async () => {
  const {fridge, run, read} = await startClinic();
  await fridge.certify('C-1', '2026-01-05', '2027-01-05', 'scan');
  const next = await fridge.addSaved();
  await fridge.settle();
  await fridge.finish(
    replaceLogger(fridge.app, SERIAL, next.serial, {
      at: Date.now(),
      initials: 'AB',
    }),
  );
  const site = selectSiteOf(fridge.state(), next.serial);
  expect(selectReportedSerials(fridge.state(), site, at(0))).toEqual([
    next.serial,
  ]);

  await fridge.pass(20 * 60_000);
  removeDevice(fridge.app, next.serial, {withRecords: false});
  await fridge.restart();
  const entries = unzipSync(
    await read(await run('auditPack', 'year', [next.serial])),
  );
  expect(Object.keys(entries)).toContain(
    'Certificates/Ward fridge (removed) L-1 C-1.pdf',
  );
  const [april, may] = ['04', '05'].map(month =>
    textOf(entries[`Reports/Clinic_1 report 2026-${month}.pdf`]),
  );
  expect(april).toContain('Device Serial L-1');
  expect(may).toContain(`serial L-1 by serial ${next.serial} (AB)`);
});

test('a full disk and a cancel each leave no file', async () => {
  const {fridge, run, zips, results} = await startClinic();
  const {disk} = fridge.platform;
  disk.capacity = disk.usedBytes() + 60_000;
  await expect(run('auditPack', 'year')).rejects.toThrow(DiskFull);
  await expect(run('siteReport', 'lastMonth')).rejects.toThrow(DiskFull);
  expect([zips(), results, files.all(fridge.state())]).toEqual([[], {}, {}]);

  disk.capacity = Infinity;
  const controller = new AbortController();
  await expect(
    run('auditPack', 'year', [SERIAL], {
      signal: controller.signal,
      onProgress: done => done >= 3 && controller.abort(),
    }),
  ).rejects.toThrow(Cancelled);
  expect([zips(), results]).toEqual([[], {}]);
});

test('a unit that cannot be synced is reported on, and its result says so', async () => {
  const {fridge, run, results} = await startClinic();
  fridge.device.set({powerOff: true});
  await fridge.pass(60_000);
  await run('siteReport', 'thisMonth');
  expect(results[SERIAL]).toMatchObject({
    ok: false,
    text: expect.stringContaining('could not be synced'),
  });
});
