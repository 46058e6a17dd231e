import {customProfile, judge} from 'analysis/coldChain';
import {beyond} from 'analysis/episodes';
import {selectRow} from 'app/devices/list';
import {removeDevice} from 'devices/saved';
import {addCalibration, correctColumn} from 'history/choices';
import {setLimit} from 'monitors/limits/limits';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {readProbe, saveReview} from './actions';
import {reviews, tables} from './state';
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
  warmAt,
} from './testing/rig';

const ONE_WAITS = '1 alarm not reviewed';

async function figuresOf(fridge, from, to) {
  const period = {start: at(from), end: at(to)};
  const record = await fridge.finish(
    readProbe(fridge.app, SERIAL, fridge.probeOf(), period),
  );
  return runAtOnce(judge(record as any, period));
}

describe('alarms', () => {
  test('overlapping files make one excursion, and its note is kept', async () => {
    const fridge = await startFridge();
    await fridge.log('0:5 10:9 20:9', 'a.csv');
    await fridge.pick();
    await fridge.review();
    await fridge.log('20:9 30:9.5 40:5', 'b.csv');
    await fridge.log('0:5 10:9 20:9', 'a.csv');
    expect(fridge.notified()).toHaveLength(1);
    await fridge.reopen();
    expect(fridge.verdictOn(0, 50).excursions).toMatchObject([
      {start: at(10), end: at(40), peak: {value: 9.5}},
    ]);
    expect(fridge.waiting()).toEqual([]);
    expect(fridge.notified()).toEqual([]);
  });

  test('36 hours out is one alarm, however little history was read at first', async () => {
    const warm = minute =>
      calm(minute) + (minute >= 20 * HOUR && minute < 56 * HOUR ? 7 : 0);
    const fridge = await startWatched(steady(0, 10 * HOUR, warm, HOUR));
    for (const hours of [30, 50, 75, 80]) {
      await fridge.log(steady(0, hours * HOUR, warm, HOUR));
      await fridge.reopen();
      expect(fridge.alerts()).toMatchObject([{start: at(20 * HOUR)}]);
    }
    expect(fridge.waiting()).toMatchObject([{durationMs: 36 * HOUR * MINUTE}]);
  });

  test('a live alarm stays when a sync brings a log that missed it', async () => {
    const fridge = await startFridge();
    await fridge.polls('12:5');
    await fridge.pick();
    await fridge.polls('13:9 14:9 15:9 16:9 17:5');
    await fridge.log('0:5 10:5 20:5');
    await fridge.reopen();
    expect(fridge.waiting()).toMatchObject([{start: at(13), end: at(17)}]);
    expect(fridge.badge().text).toBe(ONE_WAITS);
  });

  test('fault codes are no alarm, and a lone 85 °C is one', async () => {
    const values = [5, 85, 5.1, -127, '', 5];
    const fridge = await startWatched(
      values.map((value, row) => [row * 10, value]),
    );
    expect(fridge.waiting()).toMatchObject([{peak: {value: 85}}]);
  });

  test('widening the limits does not hide an alarm', async () => {
    const fridge = await startWatched(steady(0, 100, warmAt(30)));
    await fridge.pick(customProfile([beyond('high', 25)]));
    await fridge.polls('95:12');
    expect(fridge.waiting()).toMatchObject([{start: at(30)}]);
  });

  test('an alert limit changes no figure', async () => {
    const fridge = await startWatched(steady(0, 10, 5));
    await fridge.polls('1:5 12:7.5 13:5 31:7.5 32:5');
    await fridge.log(steady(0, 100, 5));
    const before = await figuresOf(fridge, 0, 90);
    setLimit(fridge.app, SERIAL, {
      reading: 'temp',
      unit: '°C',
      low: null,
      high: 7,
      delayMin: 0,
    });
    await fridge.reopen();
    expect(before.max.value).toBe(7.5);
    expect(await figuresOf(fridge, 0, 90)).toEqual(before);
  });

  test('one that a corrected unit takes away stays in the alert list, as withdrawn', async () => {
    const fridge = await startWatched(steady(0, 60, 41));
    correctColumn(fridge.app, SERIAL, {
      column: 'Temp (°C)',
      kind: 'temperature',
      unit: '°F',
    });
    await fridge.settle();
    await fridge.reopen();
    expect(fridge.badge().tone).toBe('good');
    expect(fridge.alerts()).toMatchObject([
      {kind: 'excursion', figures: {peak: 41}, withdrawn: true},
    ]);
  });

  test('a cumulative rule counts excursions from long before the last day', async () => {
    const fridge = await startWatched(
      steady(0, 20 * DAY, warmAt(30)),
      customProfile([{...beyond('high', 8, 20), mode: 'cumulative'}]),
    );
    await fridge.reopen();
    await fridge.log(steady(0, 21 * DAY, warmAt(30, 20 * DAY + 100)));
    expect(fridge.badge().text).toBe(ONE_WAITS);
  });

  test.each([true, false])('removing with records: %s', async withRecords => {
    const fridge = await startWatched('0:5 10:9 20:5');
    await fridge.review();
    removeDevice(fridge.app, SERIAL, {withRecords});
    await fridge.settle();
    expect(reviews.of(fridge.state(), SERIAL)).toHaveLength(
      withRecords ? 0 : 1,
    );
    expect(tables.some(({one}) => one(fridge.state(), SERIAL))).toBe(
      !withRecords,
    );
  });
});

describe('two probes', () => {
  const thaw = minute => [
    calm(minute),
    minute >= 600 && minute < 780 ? -6 : calm(minute) - 25,
  ];

  test("a freezer's thaw is never hidden behind a green fridge, and is its only alarm", async () => {
    const fridge = await startFridge();
    await fridge.log(steady(0, 40 * DAY, thaw), 'log.csv', TWO_PROBES);
    await fridge.pick('vaccine-fridge', 'Fridge');
    expect(fridge.badge()).toMatchObject({
      tone: 'warning',
      text: expect.stringMatching(/^Freezer.*: No profile$/),
    });
    await fridge.pick('vaccine-freezer', 'Freezer');
    expect(fridge.badge().text).toMatch(/^Freezer.*: 1 alarm not reviewed$/);
    expect(fridge.waiting('Fridge')).toEqual([]);
    expect(fridge.waiting('Freezer')).toMatchObject([
      {start: at(600), end: at(780), peak: {value: -6}},
    ]);
  });

  test('the list and the watch screen show the value of the probe that is out', async () => {
    const fridge = await startFridge();
    await fridge.log(steady(0, 610, thaw), 'log.csv', TWO_PROBES);
    await fridge.pick('vaccine-fridge', 'Fridge');
    await fridge.pick('vaccine-freezer', 'Freezer');
    fridge.device.setReadings([
      {key: 'fridge', label: 'Fridge', value: 5.1, unit: '°C'},
      {key: 'freezer', label: 'Freezer', value: -6, unit: '°C'},
    ]);
    await fridge.settle();
    expect(selectRow(fridge.app, fridge.state(), SERIAL).value).toMatch(
      /^[-−]6\.0 °C$/,
    );
  });

  test("one probe's review does not cover the other's alarm", async () => {
    const fridge = await startFridge();
    const both = minute => (minute === 20 ? [9, 11] : [5, 5]);
    await fridge.log(
      steady(0, 60, both),
      'log.csv',
      'Time,Top (°C),Bottom (°C)',
    );
    await fridge.pick('vaccine-fridge', 'Top');
    await fridge.pick('vaccine-fridge', 'Bottom');
    await fridge.review('Door', 'Top');
    expect(fridge.waiting('Bottom')).toMatchObject([{peak: {value: 11}}]);
    await fridge.review('Door', 'Bottom');
    expect(fridge.headline().title).toBe('Alarm, reviewed');
  });
});

describe('reviews', () => {
  test('an alarm that ends in silence can be reviewed, and is not called over', async () => {
    const fridge = await startWatched('0:5 10:9 20:9 30:9');
    fridge.setMinute(3 * DAY);
    await fridge.settle();
    expect(fridge.waiting()).toMatchObject([{durationMs: 30 * MINUTE}]);
    await fridge.review();
    expect(fridge.badge()).toMatchObject({
      tone: 'alarm',
      text: expect.stringMatching(/^No data since/),
    });
  });

  test('a note on a short excursion is no review of the alarm that it becomes', async () => {
    const fridge = await startWatched('0:5 10:-1 20:-1', 'who-fridge');
    await fridge.finish(
      saveReview(
        fridge.app,
        SERIAL,
        fridge.probeOf().key,
        fridge.verdictOn(0, 21).excursions,
        {
          note: 'Watching it',
          initials: 'AB',
        },
      ),
    );
    await fridge.log(steady(0, 110, minute => (minute % 100 ? -1 : 5)));
    expect(fridge.badge().text).toBe(ONE_WAITS);
    expect(fridge.notified()).toHaveLength(1);
  });

  test('an alarm reviewed at 8.3 °C that then lasts 14 h at 24 °C needs a new review', async () => {
    const start = [...steady(0, 60), [60, 8.3]];
    const fridge = await startWatched(start);
    await fridge.review('Stock fine');
    const warm = [...start, ...steady(70, 70 + 14 * HOUR, 24)];
    await fridge.log(warm);
    expect(fridge.headline().title).toBe('Too warm now');
    await fridge.log([...warm, [70 + 14 * HOUR, 5]]);
    expect(fridge.badge().text).toBe(ONE_WAITS);
    await fridge.review('Stock thrown away');
    expect(fridge.waiting()).toEqual([]);
  });

  test.each([
    ['a new file', 'second.csv', 9],
    ['a new file, about as warm', 'second.csv', 11.9],
    ['the same file', 'first.csv', 9],
    ['the same file, about as warm', 'first.csv', 11.9],
  ])(
    'a logger that resets onto the same 1970 times twice needs two reviews: in %s',
    async (_, name, peak) => {
      const epoch = -at(0) / MINUTE;
      const afterReset = (usual, warm) =>
        steady(epoch, epoch + 100, minute =>
          [30, 40].includes(minute - epoch) ? warm : usual,
        );
      const fridge = await startWatched(steady(0, 100));
      const first = afterReset(5, 12);
      await fridge.log(first, 'first.csv');
      expect(fridge.badge().text).toBe(ONE_WAITS);
      await fridge.review('First power cut');
      expect(fridge.waiting()).toEqual([]);

      const second = afterReset(4.6, peak);
      await fridge.log(
        name === 'first.csv' ? [...first, ...second] : second,
        name,
      );
      expect(fridge.badge().text).toBe(ONE_WAITS);
      await fridge.review('Second power cut');
      await fridge.reopen();
      expect(fridge.waiting()).toEqual([]);
      expect(reviews.of(fridge.state(), SERIAL)).toMatchObject([
        {note: 'First power cut'},
        {note: 'Second power cut'},
      ]);
    },
  );

  test('one note covers all, also after a limit was lowered below the present reading', async () => {
    const fridge = await startWatched(steady(0, 100, warmAt(30)));
    fridge.setMinute(95);
    await fridge.pick(customProfile([beyond('high', 4)]));
    expect(fridge.waiting()).toHaveLength(2);
    await fridge.review();
    expect(fridge.waiting()).toEqual([]);
  });
});

describe('notifications', () => {
  test('hovering at the limit notifies twice, with a restart among the polls', async () => {
    const fridge = await startFridge();
    await fridge.polls('0:5');
    await fridge.pick();
    await fridge.polls('1:8.1 2:7.9 3:8.2');
    expect(fridge.notified()).toHaveLength(1);
    await fridge.reopen();
    await fridge.polls('4:7.8 5:8.1');
    expect(fridge.notified()).toEqual([]);
    await fridge.polls('6:7.4 7:8.3');
    expect(fridge.notified()).toHaveLength(1);
    expect(fridge.badge().tone).toBe('alarm');
  });

  test.each([
    ['gets a degree worse', '25:8.6 30:13 40:14'],
    ['goes on for half an hour', '30:8.3 40:8.3 50:8.3 60:8.3 70:8.3'],
    ['comes back before it has cleared', '25:7.8 30:8.3 35:7.8'],
  ])(
    'an alarm that is reviewed while open and then %s is told once more',
    async (_, later) => {
      const first = '0:5 10:8.3 20:8.3';
      const fridge = await startWatched(first);
      await fridge.review();
      await fridge.reopen();
      await fridge.log(`${first} 22:8.4`);
      expect(fridge.notified()).toEqual([]);
      await fridge.log(`${first} 22:8.4 ${later}`);
      expect(fridge.notified()).toMatchObject([
        {title: 'Ward fridge: Alarm, too warm'},
      ]);
      await fridge.reopen();
      await fridge.log(`${first} 22:8.4 ${later} 80:5`);
      expect(fridge.notified()).toEqual([]);
      expect(fridge.alerts()).toMatchObject([{seen: false}]);
    },
  );

  test('an alarm that a sync finds hours later is notified, once', async () => {
    const fridge = await startWatched(steady(0, 60));
    await fridge.log(steady(0, 600, warmAt(100, 110)));
    await fridge.log(steady(0, 700, warmAt(100, 110)));
    expect(fridge.notified()).toMatchObject([
      {
        title: 'Ward fridge: Alarm, too warm',
        body: expect.stringMatching(
          /^Reached 9.0 °C against a limit of 8.0 °C\..* 20 min/,
        ),
      },
    ]);
    expect(fridge.alerts()).toMatchObject([{start: at(100), end: at(120)}]);
  });

  test('a backlog over many files is one notification, and one note reviews it', async () => {
    const hourly = minute => (minute % 60 === 30 ? 9 : 5);
    const fridge = await startWatched(steady(20 * DAY, 30 * DAY, hourly));
    await fridge.log(steady(0, 10 * DAY, hourly), 'older.csv');
    await fridge.log(steady(10 * DAY, 20 * DAY, hourly), 'old.csv');
    await fridge.polls(`${30 * DAY}:5 ${30 * DAY + 1}:5`);
    expect(fridge.notified()).toHaveLength(1);
    expect(fridge.badge().text).toBe('720 alarms not reviewed');

    await fridge.polls(`${30 * DAY + 2}:9 ${30 * DAY + 3}:5`);
    expect(fridge.notified()).toHaveLength(2);
    await fridge.review();
    expect(fridge.badge().text).toBe('Alarm, reviewed');
    expect(reviews.of(fridge.state(), SERIAL)).toHaveLength(1);
    expect(fridge.notified()).toHaveLength(2);
  });

  test('a later file that disagrees with every alarm of a backlog clears none', async () => {
    const fridge = await startWatched(
      steady(0, 20 * DAY, minute => (minute % 60 ? 5 : 9)),
    );
    await fridge.log(steady(0, 20 * DAY));
    expect(fridge.badge().text).toBe('480 alarms not reviewed');
  });

  test('alarms take the calibrated value', async () => {
    const fridge = await startFridge();
    await fridge.polls('0:5');
    await fridge.pick();
    addCalibration(fridge.app, SERIAL, 'temp', {time: at(0), value: 5}, 4.5);
    addCalibration(fridge.app, SERIAL, 'temp', {time: at(0), value: 5}, 4);
    await fridge.polls('1:8.9');
    expect(fridge.notified()).toEqual([]);
    await fridge.polls('2:2.5');
    expect(fridge.notified()[0].body).toContain('Reached 1.5 °C');
  });
});
