import {customProfile, PRESETS} from 'analysis/coldChain';
import {beyond} from 'analysis/episodes';
import {addCalibration, withdrawCalibration} from 'history/choices';
import {selectCalibrations} from 'history/selectors';
import {setLimit} from 'monitors/limits/limits';
import {limits} from 'monitors/limits/state';
import {withdrawSetting} from 'monitors/settings';
import {localZone, startOfDay} from 'tools/zone';
import {acceptStandstill} from './actions';
import {profiles} from './state';
import {reportOn} from './testing/pdf';
import {
  at,
  calm,
  DAY,
  HOUR,
  SERIAL,
  startFridge,
  startWatched,
  steady,
  TWO_PROBES,
} from './testing/rig';

const SLIP = {initials: 'CD', reason: 'Typed in °F'};

describe('two probes', () => {
  async function startBoth() {
    const fridge = await startFridge();
    const thaw = minute => [
      calm(minute),
      minute >= 600 && minute < 780 ? -6 : calm(minute) - 25,
    ];
    await fridge.log(steady(0, 3 * DAY, thaw), 'log.csv', TWO_PROBES);
    await fridge.pick('vaccine-fridge', 'Fridge');
    return fridge;
  }

  test('one that is plugged in later changes no report of the time before, with a profile or without', async () => {
    const fridge = await startWatched(steady(0, 2 * DAY));
    await fridge.log(
      steady(2 * DAY, 3 * DAY, minute => [calm(minute), calm(minute) - 25]),
      'both.csv',
      'Time,Temp (°C),Freezer (°C)',
    );
    for (const isPicked of [false, true]) {
      isPicked && (await fridge.pick('vaccine-freezer', 'Freezer'));
      expect(await reportOn(fridge, 0, 2 * DAY)).toMatch(
        /^Ward fridge No alarm No recorded time/,
      );
      expect(await reportOn(fridge, DAY, 3 * DAY - 10)).toMatch(
        /^Ward fridge Incomplete/,
      );
    }
  });

  test('one with no profile keeps a check and a report from saying No alarm', async () => {
    const fridge = await startBoth();
    expect(await fridge.check()).toMatchObject([
      {verdict: 'incomplete', doubts: ['otherProbe']},
    ]);
    const text = await reportOn(fridge, DAY, 3 * DAY);
    expect(text).toMatch(/^Ward fridge Incomplete .*Freezer[^:]*: No profile/);
    expect(text).toContain('Give every probe a profile');
    expect(text).not.toContain('No alarm');

    await fridge.pick(null, 'Freezer');
    expect(await reportOn(fridge, DAY, 2 * DAY)).toMatch(
      /^Ward fridge No alarm .* Not in use Freezer/,
    );
  });

  test('one check and one report cover both, worst first', async () => {
    const fridge = await startBoth();
    await fridge.pick('vaccine-freezer', 'Freezer');
    expect(await fridge.check()).toHaveLength(2);
    const text = await reportOn(fridge, 0, DAY);
    expect(text).toMatch(
      /^Ward fridge Alarm Freezer[^:]*: Alarm Fridge[^:]*: No alarm/,
    );
    expect(text).toMatch(
      /Ward fridge: Freezer.* Above -15 °C 3 h -6.0 °C .*Ward fridge: Fridge/,
    );
    expect(text.match(/Temperature report · L-1 · Freezer/g)).toHaveLength(2);
    expect(text.match(/SHA-256 [\da-f]{64}/g)).toHaveLength(1);
  });

  test('marking one as not in use does not take its alarm out of a report', async () => {
    const fridge = await startBoth();
    await fridge.pick('vaccine-freezer', 'Freezer');
    await fridge.pick(null, 'Freezer');
    expect(await reportOn(fridge, 0, DAY)).toMatch(
      /^Ward fridge Alarm .*marked as not in use on/,
    );
  });
});

describe('withdrawals', () => {
  test('a first profile of 36 to 46 °C is taken back, and the reports of its time say so', async () => {
    const fridge = await startWatched(
      steady(0, 2 * DAY),
      customProfile([beyond('low', 36), beyond('high', 46)]),
    );
    withdrawSetting(
      fridge.app,
      profiles,
      SERIAL,
      profiles.of(fridge.state(), SERIAL)[0],
      SLIP,
    );
    await fridge.settle();
    expect(fridge.badge().text).toBe('Pick a profile for alarms');
    expect(fridge.alerts()).toMatchObject([{withdrawn: true}]);

    await fridge.pick();
    expect(fridge.badge().tone).toBe('good');
    const text = await reportOn(fridge, 0, DAY);
    expect(text).toMatch(
      /^Ward fridge No alarm .*1 setting withdrawn as a mistake 1 alert taken away by a correction/,
    );
    expect(text).toMatch(
      /Profile: Custom limits\. 36 °C to 46 °C.* CD: Typed in °F/,
    );
    expect(text).toContain(
      'Alarm, too cold. Reached 5.0 °C against a limit of 36.0 °C',
    );

    await fridge.log(steady(0, 5 * DAY));
    expect(await reportOn(fridge, 3 * DAY, 4 * DAY)).not.toMatch(
      /withdrawn|correction/,
    );
  });

  test('a later profile gives way to the one before it', async () => {
    const fridge = await startWatched(steady(0, 2 * DAY));
    await fridge.pick('vaccine-freezer');
    await fridge.log(steady(0, 3 * DAY));
    withdrawSetting(
      fridge.app,
      profiles,
      SERIAL,
      profiles.of(fridge.state(), SERIAL)[1],
      SLIP,
    );
    await fridge.settle();
    expect(fridge.probeOf().profile).toEqual(PRESETS['vaccine-fridge']);
    expect(await reportOn(fridge, 0, DAY)).not.toContain('withdrawn');
    expect(await reportOn(fridge, 2 * DAY, 3 * DAY)).toContain(
      'Profile: Vaccine freezer',
    );
  });

  test('of an alert limit and of an offset are listed', async () => {
    const fridge = await startWatched(steady(0, 100));
    const {app, state} = fridge;
    const {key} = fridge.probeOf();
    setLimit(app, SERIAL, {
      reading: key,
      unit: '°C',
      low: null,
      high: 46,
      delayMin: 0,
    });
    addCalibration(app, SERIAL, key, {time: at(90), value: 5}, 41, 'AB');
    withdrawSetting(app, limits, SERIAL, limits.of(state(), SERIAL)[0], SLIP);
    withdrawCalibration(
      app,
      SERIAL,
      selectCalibrations(state(), SERIAL, key)[0],
      SLIP,
    );
    await fridge.settle();
    const text = await reportOn(fridge, 0, DAY);
    expect(text).toContain('Alert limit: Above 46 °C');
    expect(text).toContain('Offset: +36.0 °C');
  });
});

test('a review that its alarm outgrew is not printed as if it covered it', async () => {
  const start = [...steady(0, 60), [60, 8.3]];
  const fridge = await startWatched(start);
  await fridge.review('Stock fine');
  await fridge.log([
    ...start,
    ...steady(70, 70 + 14 * HOUR, 24),
    [70 + 14 * HOUR, 5],
  ]);
  const text = await reportOn(fridge, 0, DAY);
  expect(text).toMatch(
    /Alarm, not reviewed Does not cover this alarm, [^:]* AB, .*: Stock fine/,
  );
});

test.each([
  ['a new file has two rows nine hours apart', steady(-DAY, 0, calm, 5), 540],
  [
    "a day's file has only its first and last row",
    steady(-DAY, 0, calm, 5),
    1435,
  ],
  ['the only file has two rows a day apart', [], 1435],
])(
  'the verdict, a check and the report are Incomplete where %s',
  async (_, before, last) => {
    const fridge = await startFridge();
    if (before.length > 0) {
      await fridge.log(before, 'old.csv');
    }
    await fridge.log(`0:5 ${last}:5.1`);
    await fridge.pick();
    expect(fridge.badge().text).toMatch(/^Incomplete/);
    expect(fridge.verdictOn(0, last).gaps).toMatchObject(
      before.length > 0 ? [{start: at(5), end: at(last)}] : [],
    );
    expect(await fridge.check()).toMatchObject([{verdict: 'incomplete'}]);
    expect(await reportOn(fridge, 0, last)).toMatch(/^Ward fridge Incomplete/);
  },
);

test('sparse and stuck time is listed, and a review accepts a stuck stretch until it lasts a day more', async () => {
  const rows = until => [
    ...steady(0, 600, 5, 120),
    ...steady(600, until, 4.62),
  ];
  const fridge = await startWatched(rows(3 * DAY));
  const before = await reportOn(fridge, 0, 3 * DAY);
  expect(before).toContain('Too sparse: readings are 2 h apart');
  expect(before).toContain('Probe may be stuck at 4.6 °C');

  const [stretch] = fridge.verdictOn(0, 3 * DAY).stuck;
  await fridge.finish(
    acceptStandstill(fridge.app, SERIAL, fridge.probeOf().key, stretch, {
      note: 'In glycol',
      initials: 'AB',
    }),
  );
  expect(fridge.badge().tone).toBe('good');
  expect(await reportOn(fridge, DAY, 2 * DAY)).toMatch(
    /^Ward fridge No alarm .*accepted by a review AB, .*: In glycol/,
  );
  await fridge.log(rows(4 * DAY + HOUR));
  expect(fridge.badge().text).toBe('Incomplete: probe may be stuck');
});

test("each day has its check's initials, and a blank where it was missed", async () => {
  const noon = (startOfDay(at(DAY), localZone()) - at(0)) / 60_000 + 12 * HOUR;
  const fridge = await startWatched(steady(-DAY, noon));
  await fridge.check('AB');
  await fridge.log(steady(-DAY, noon + 2 * DAY));
  await fridge.check('CD');
  expect(await reportOn(fridge, noon - 12 * HOUR, noon + 3 * DAY)).toMatch(
    /Checked by .* 100% AB \d+ Mar [^%]* 100% +\d+ Mar [^%]* 100% CD /,
  );
});
