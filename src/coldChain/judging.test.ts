import {anyReadingBeyond, customProfile, judge} from 'analysis/coldChain';
import {removeDevice} from 'devices/saved';
import {alerts} from 'monitors/state';
import {addCalibration, correctColumn} from 'history/choices';
import * as history from 'history/read';
import {historyChanged, syncChanged} from 'history/state';
import {MINUTE} from 'tools/time';
import {eventually} from '../../test/app';
import {draftCheck, saveCheck, saveNote, stopWatching} from './actions';
import {selectHeadline} from './headline';
import {selectHeld, selectNotes} from './selectors';
import {NEWEST_HELD} from './settle';
import {heldAlarms, standings, tables} from './state';
import {at, csv, SERIAL, startFridge, steady} from './testing/rig';

const DAY = 1440;
const NO_ALARM = {tone: 'good', text: 'No alarm'};
const ONE_WAITS = {tone: 'alarm', text: '1 alarm not reviewed'};
const spikeAt =
  (...minutes) =>
  minute =>
    minutes.includes(minute) ? 9 : 5;

async function watched(rows, profile = undefined) {
  const fridge = await startFridge();
  await fridge.log(rows);
  await fridge.pick(profile);
  return fridge;
}

/** The sizes of the series that are read from now on. */
function countReads() {
  const sizes = [];
  const {readSeries} = history;
  jest.spyOn(history, 'readSeries').mockImplementation(async (...given) => {
    const series = await readSeries(...given);
    sizes.push(series.times.length);
    return series;
  });
  return sizes;
}

afterEach(() => jest.restoreAllMocks());

describe('the verdict on the list', () => {
  test('nothing is judged before a profile is picked', async () => {
    const fridge = await startFridge();
    await fridge.log('0:5 10:20 20:5');
    expect(fridge.glance()).toBeUndefined();
    expect(fridge.shown).toEqual([]);
  });

  test('"No alarm" lapses with its last reading, across a restart too', async () => {
    const fridge = await watched(steady(0, 130));
    expect(fridge.glance()).toEqual(NO_ALARM);
    fridge.setMinute(145);
    expect(fridge.glance()).toEqual(NO_ALARM);
    fridge.setMinute(146);
    const lapsed = {
      tone: 'warning',
      text: expect.stringMatching(/^No data since/),
    };
    expect(fridge.glance()).toEqual(lapsed);
    expect((await fridge.restart()).glance()).toEqual(lapsed);
  });

  test('a lapse changes the store, so that screens show it', async () => {
    const fridge = await watched(steady(0, 130));
    fridge.setMinute(200);
    fridge.platform.appState.setActive(true);
    await fridge.judged();
    expect(standings.one(fridge.app.getState(), SERIAL)).toMatchObject({
      verdict: 'incomplete',
      freshUntil: null,
    });
  });

  test('a clock set back does not keep "No alarm" alive', async () => {
    const fridge = await watched(steady(0, 130));
    fridge.setMinute(-DAY);
    expect(fridge.glance().tone).toBe('warning');
  });

  test('a few live readings do not pass for a day whose log is unread', async () => {
    const fridge = await startFridge();
    await fridge.polls('0:5 1:5 2:5');
    await fridge.pick();
    expect(fridge.glance()).toEqual({tone: 'warning', text: 'Incomplete'});
  });

  test('a weekend gap shows on Monday, though no check was ever made', async () => {
    const friday = steady(0, DAY);
    const fridge = await watched(friday);
    await fridge.log([...friday, ...steady(2 * DAY, 4 * DAY)]);
    expect(fridge.glance().text).toBe('Incomplete');
  });

  test('a check that could not read the log does not close its days', async () => {
    const friday = steady(0, DAY);
    const fridge = await watched(friday);
    await fridge.polls(`${3 * DAY}:5`);
    const blind = await draftCheck(fridge.app, SERIAL, false);
    await saveCheck(fridge.app, SERIAL, {...blind, initials: 'AB'});
    await fridge.polls(`${3 * DAY + 1}:5`);
    expect(fridge.glance().text).toBe('Incomplete');
    await fridge.log([...friday, ...steady(DAY, 3 * DAY, 7.5)]);
    expect(await draftCheck(fridge.app, SERIAL, true)).toMatchObject({
      verdict: 'noAlarm',
      maxC: 7.5,
    });
  });

  test.each([
    ['hours', 10 * 60],
    ['a year', 365 * DAY],
  ])('a log dated %s ahead vouches for nothing', async (_, ahead) => {
    const fridge = await startFridge(DAY);
    await fridge.take('log.csv', csv(steady(ahead, ahead + DAY)));
    await fridge.polls(`${DAY}:5`);
    await fridge.pick();
    expect(fridge.glance().text).toBe('Incomplete');
  });

  test('the one file that a failed sync brought is not the whole log', async () => {
    const fridge = await watched(steady(0, 60));
    expect(fridge.glance()).toEqual(NO_ALARM);
    fridge.app.dispatch(
      syncChanged({
        serial: SERIAL,
        progress: null,
        failure: {reason: 'cutOff'},
      }),
    );
    await fridge.judged();
    expect(fridge.glance().text).toBe('Incomplete');
  });

  test('an alarm from days ago is named, and not set beside a clean day', async () => {
    const fridge = await watched(steady(0, 3 * DAY, spikeAt(100, 110)));
    expect(selectHeadline(fridge.app.getState(), SERIAL).lines).toEqual([
      ONE_WAITS.text,
      expect.stringMatching(/^Above 8 °C for 20 min, from \d Mar/),
      expect.stringMatching(/^In range as of/),
    ]);
  });

  test('an alarm from while the fridge was not watched counts when it is again', async () => {
    const fridge = await watched(steady(0, 60));
    stopWatching(fridge.app, SERIAL);
    await fridge.log(steady(0, 3 * DAY, spikeAt(100)));
    await fridge.pick();
    expect(fridge.glance()).toEqual(ONE_WAITS);
  });

  test.each([heldAlarms, standings])(
    'an alarm outlives the loss of its row in $name',
    async table => {
      const fridge = await watched(steady(0, 9 * DAY, spikeAt(100)));
      fridge.app.dispatch(table.drop(SERIAL));
      const again = await fridge.restart();
      await again.judged();
      expect(again.glance()).toEqual(ONE_WAITS);
      expect(selectHeld(again.app.getState(), SERIAL)).toHaveLength(1);
    },
  );

  test('a change of limits tells those who show the history', async () => {
    const fridge = await watched(steady(0, 60));
    const heard = jest.fn();
    fridge.app.listen({
      actionCreator: historyChanged,
      effect: ({payload}) => heard(payload.cause),
    });
    await fridge.pick('who-fridge');
    expect(heard.mock.calls).toEqual([['rebuilt']]);
  });

  test('a gap is Incomplete until a sync fills it', async () => {
    const fridge = await watched(steady(0, 100));
    await fridge.polls('600:5');
    expect(fridge.glance().text).toBe('Incomplete');
    await fridge.log(steady(0, 610));
    expect(fridge.glance()).toEqual(NO_ALARM);
  });

  test('time outside the range stands beside a verdict of no alarm', async () => {
    const fridge = await watched('0:5 10:9 20:9', 'who-fridge');
    expect(fridge.glance()).toEqual({tone: 'warning', text: 'Out of range'});
    await fridge.log('0:5 10:9 20:9 30:5');
    expect(fridge.glance().text).toBe('No alarm, 20 min outside the range');
  });

  test('a temperature with no unit gets no verdict until it is confirmed', async () => {
    const fridge = await startFridge();
    await fridge.log(steady(0, 60, 41), 'log.csv', 'Time,Temperature');
    await fridge.pick();
    expect(fridge.glance().text).toBe('Unit not confirmed');
    const column = {column: 'Temperature', kind: 'temperature', unit: '°F'};
    correctColumn(fridge.app, SERIAL, column);
    await fridge.judged();
    expect(fridge.glance()).toEqual(NO_ALARM);
    expect(fridge.shown).toEqual([]);
  });

  test('a history that cannot be read gives no verdict, and then recovers', async () => {
    const fridge = await watched(steady(0, 60));
    const reads = jest.spyOn(history, 'readSeries');
    reads.mockRejectedValue(new Error('EIO'));
    await fridge.polls('51:9');
    expect(fridge.glance().text).toBe("Can't read the history");
    reads.mockRestore();
    await fridge.judged();
    expect(fridge.glance()).toEqual(ONE_WAITS);
  });

  test('a log taken just before a kill is judged at the next start', async () => {
    const fridge = await watched(steady(0, 60));
    const reads = jest.spyOn(history, 'readSeries');
    reads.mockReturnValue(new Promise(() => {}));
    await fridge.take('log.csv', csv(steady(0, 70, spikeAt(60))));
    fridge.setMinute(61);
    expect(fridge.glance().text).toBe('Checking the log');
    reads.mockRestore();
    const again = await fridge.restart();
    await eventually(() => expect(again.glance()).toEqual(ONE_WAITS));
  });

  test('a review, and then a check, bring the fridge back to "No alarm"', async () => {
    const fridge = await watched(steady(0, 100, spikeAt(30)));
    expect(fridge.glance()).toEqual(ONE_WAITS);
    await fridge.review();
    expect(fridge.glance()).toEqual({tone: 'warning', text: 'Alarm, reviewed'});
    const check = await draftCheck(fridge.app, SERIAL, true);
    expect(check).toMatchObject({verdict: 'alarm', currentC: 5, maxC: 9});
    await saveCheck(fridge.app, SERIAL, {...check, initials: 'AB'});
    await fridge.polls('91:5');
    expect(fridge.glance()).toEqual(NO_ALARM);
  });

  test('a check does not clear an alarm that has no review', async () => {
    const fridge = await watched(steady(0, 100, spikeAt(30)));
    const check = await draftCheck(fridge.app, SERIAL, true);
    await saveCheck(fridge.app, SERIAL, {...check, initials: 'AB'});
    await fridge.log(steady(0, 20 * DAY, spikeAt(30)));
    const again = await fridge.restart();
    await again.polls(`${20 * DAY}:5`);
    expect(again.glance()).toEqual(ONE_WAITS);
  });
});

describe('alarms and notes', () => {
  test('overlapping files make one excursion, and its note is kept', async () => {
    const fridge = await startFridge();
    await fridge.log('0:5 10:9 20:9', 'a.csv');
    await fridge.pick();
    await fridge.review();
    await fridge.log('20:9 30:10 40:5', 'b.csv');
    await fridge.log('0:5 10:9 20:9', 'a.csv');
    const again = await fridge.restart();
    const ledger = await again.ledger();
    expect(ledger.series.times).toHaveLength(5);
    expect(judge(ledger, {start: at(0), end: at(50)}).excursions).toMatchObject(
      [{start: at(10), end: at(40), peak: {value: 10}}],
    );
    expect(await again.waiting()).toEqual([]);
    expect(fridge.shown).toHaveLength(1);
  });

  test('36 hours out is one alarm, however little history was read at first', async () => {
    const warm = minute => (minute >= 20 * 60 && minute < 56 * 60 ? 12 : 5);
    let fridge = await watched(steady(0, 10 * 60, 5, 60));
    for (const hours of [30, 50, 75, 80]) {
      await fridge.log(steady(0, hours * 60, warm, 60));
      fridge = await fridge.restart();
      await fridge.judged();
      expect(selectHeld(fridge.app.getState(), SERIAL)).toMatchObject([
        {start: at(20 * 60)},
      ]);
    }
    expect(await fridge.waiting()).toMatchObject([
      {durationMs: 36 * 60 * MINUTE},
    ]);
  });

  test('an alarm that ends in silence can be reviewed, and is not called over', async () => {
    const fridge = await watched('0:5 10:9 20:9 30:9');
    fridge.setMinute(3 * DAY);
    expect(await fridge.waiting()).toMatchObject([{durationMs: 30 * MINUTE}]);
    await fridge.review();
    expect(fridge.glance().text).toMatch(/^No data since/);
  });

  test('a live alarm stays when a sync brings a log that missed it', async () => {
    const fridge = await startFridge();
    await fridge.polls('12:5');
    await fridge.pick();
    await fridge.polls('13:9 14:9 15:9 16:9 17:5');
    await fridge.log('0:5 10:5 20:5');
    const again = await fridge.restart();
    const {excursions} = judge(await again.ledger(), {
      start: at(0),
      end: at(20),
    });
    expect(excursions).toMatchObject([
      {start: at(13), end: at(17), alarm: true},
    ]);
    expect(again.glance()).toEqual(ONE_WAITS);
  });

  test('fault codes are no alarm, and a lone 85 °C is one, marked suspect', async () => {
    const values = [5, 85, 5.1, -127, '', 5];
    const fridge = await watched(values.map((value, row) => [row * 10, value]));
    expect(await fridge.waiting()).toMatchObject([
      {peak: {value: 85}, suspect: true},
    ]);
  });

  test('widening the limits does not hide an alarm', async () => {
    const fridge = await watched(steady(0, 100, spikeAt(30)));
    await fridge.pick(customProfile([anyReadingBeyond('high', 25)]));
    await fridge.polls('95:12');
    expect(await fridge.waiting()).toMatchObject([{start: at(30)}]);
  });

  test('an alarm that a corrected unit takes away still needs its review', async () => {
    const fridge = await watched(steady(0, 60, 41));
    const column = {column: 'Temp (°C)', kind: 'temperature', unit: '°F'};
    correctColumn(fridge.app, SERIAL, column);
    expect((await fridge.ledger()).series.values[0]).toBe(5);
    expect((await fridge.restart()).glance()).toEqual(ONE_WAITS);
  });

  test("one probe's review does not cover another's alarm", async () => {
    const fridge = await startFridge();
    const rows = steady(0, 60).map(([minute]) => [
      minute,
      ...(minute === 20 ? [9, 11] : [5, 5]),
    ]);
    await fridge.log(rows, 'log.csv', 'Time,Top (°C),Bottom (°C)');
    await fridge.pick('vaccine-fridge', 'log:Top (°C)');
    await fridge.review();
    await fridge.pick('vaccine-fridge', 'log:Bottom (°C)');
    expect(await fridge.waiting()).toMatchObject([{peak: {value: 11}}]);
    await fridge.pick('vaccine-fridge', 'log:Top (°C)');
    expect(await fridge.waiting()).toMatchObject([{peak: {value: 11}}]);
    await fridge.review();
    expect(fridge.glance().text).toBe('Alarm, reviewed');
  });

  test('a note on a short excursion is no review of the alarm that it becomes', async () => {
    const fridge = await watched('0:5 10:-1 20:-1', 'who-fridge');
    const {excursions} = judge(await fridge.ledger(), {start: 0, end: at(21)});
    const probe = 'log:Temp (°C)';
    await saveNote(fridge.app, SERIAL, [{...excursions[0], probe}], {
      note: 'Watching it',
      initials: 'AB',
    });
    await fridge.log(steady(0, 100, minute => (minute ? -1 : 5)));
    expect(fridge.glance()).toEqual(ONE_WAITS);
    expect(fridge.shown).toHaveLength(1);
  });

  test('a cumulative rule counts excursions from long before the last day', async () => {
    const rule = {
      ...anyReadingBeyond('high', 8),
      delayMin: 20,
      mode: 'cumulative',
    };
    const fridge = await watched(
      steady(0, 20 * DAY, spikeAt(30)),
      customProfile([rule]),
    );
    const again = await fridge.restart();
    await again.log(steady(0, 21 * DAY, spikeAt(30, 20 * DAY + 100)));
    expect(again.glance()).toEqual(ONE_WAITS);
  });

  test.each([true, false])('removing with records: %s', async withRecords => {
    const fridge = await watched('0:5 10:9 20:5');
    await fridge.review();
    removeDevice(fridge.app, SERIAL, {withRecords});
    await fridge.judged();
    const state = fridge.app.getState();
    expect(selectNotes(state, SERIAL)).toHaveLength(withRecords ? 0 : 1);
    expect(tables.some(({one}) => one(state, SERIAL))).toBe(!withRecords);
  });
});

describe('notifications', () => {
  test('hovering at the limit notifies twice, with a restart among the polls', async () => {
    const fridge = await startFridge();
    await fridge.polls('0:5');
    await fridge.pick();
    await fridge.polls('1:8.1 2:7.9 3:8.2');
    const again = await fridge.restart();
    await again.polls('4:7.8 5:8.1');
    expect([...fridge.shown, ...again.shown]).toHaveLength(1);
    await again.polls('6:7.4 7:8.3');
    expect([...fridge.shown, ...again.shown]).toHaveLength(2);
    expect(again.glance().tone).toBe('alarm');
  });

  test('an alarm that a sync finds hours later is notified, once', async () => {
    const fridge = await watched(steady(0, 60));
    await fridge.log(steady(0, 600, spikeAt(100, 110)));
    await fridge.log(steady(0, 700, spikeAt(100, 110)));
    expect(fridge.shown).toMatchObject([
      {
        title: 'Ward fridge: Alarm, too warm',
        body: expect.stringContaining(
          'Reached 9.0 °C against a limit of 8.0 °C. Out for 20 min',
        ),
      },
    ]);
    expect(alerts.one(fridge.app.getState(), SERIAL)).toMatchObject([
      {at: at(100), endedAt: at(120)},
    ]);
  });

  test('a backlog over many files is one notification, and one note reviews it', async () => {
    const hourly = minute => (minute % 60 === 30 ? 9 : 5);
    const fridge = await watched(steady(20 * DAY, 30 * DAY, hourly));
    await fridge.log(steady(0, 10 * DAY, hourly), 'older.csv');
    await fridge.log(steady(10 * DAY, 20 * DAY, hourly), 'old.csv');
    await fridge.polls(`${30 * DAY}:5 ${30 * DAY + 1}:5`);
    expect(fridge.shown).toHaveLength(1);
    expect(fridge.glance().text).toBe('720 alarms not reviewed');
    expect(selectHeld(fridge.app.getState(), SERIAL)).toHaveLength(
      NEWEST_HELD + 26,
    );

    await fridge.polls(`${30 * DAY + 2}:9 ${30 * DAY + 3}:5`);
    expect(fridge.shown).toHaveLength(2);
    await fridge.review();
    expect(fridge.glance().text).toBe('Alarm, reviewed');
    expect(selectNotes(fridge.app.getState(), SERIAL)).toHaveLength(1);
    expect(fridge.shown).toHaveLength(2);
  });

  test('under a long backlog a poll reads little, and a correction leaves no day clean', async () => {
    const rows = steady(0, 20 * DAY, minute => (minute % 60 ? 5 : 9));
    const fridge = await watched(rows);
    await fridge.polls(`${20 * DAY}:5 ${20 * DAY + 1}:5 ${20 * DAY + 2}:5`);
    const sizes = countReads();
    await fridge.polls(
      `${20 * DAY + 3}:9 ${20 * DAY + 4}:5 ${20 * DAY + 5}:5 ${20 * DAY + 6}:5`,
    );
    expect(Math.max(...sizes)).toBeLessThan(10);
    expect(fridge.glance().text).toBe('481 alarms not reviewed');

    await fridge.log(steady(0, 20 * DAY));
    const days = selectHeld(fridge.app.getState(), SERIAL).map(({start}) =>
      Math.floor((start - at(0)) / MINUTE / DAY),
    );
    expect(new Set(days).size).toBe(21);
  });

  test('alarms take the calibrated value', async () => {
    const fridge = await startFridge();
    await fridge.polls('0:5');
    await fridge.pick();
    addCalibration(fridge.app, SERIAL, 'temp', {time: at(0), value: 5}, 4.5);
    addCalibration(fridge.app, SERIAL, 'temp', {time: at(0), value: 5}, 4);
    await fridge.polls('1:8.9');
    expect(fridge.shown).toEqual([]);
    await fridge.polls('2:2.5');
    expect(fridge.shown[0].body).toContain('Reached 1.5 °C');
  });

  test('a fridge that is no longer watched is silent', async () => {
    const fridge = await watched('0:5 10:5');
    stopWatching(fridge.app, SERIAL);
    await fridge.polls('11:20');
    expect(fridge.glance()).toBeUndefined();
    expect(fridge.shown).toEqual([]);
  });
});

describe('how much is read', () => {
  test('nothing at start-up, then days for the first poll, then a few readings', async () => {
    const end = 90 * DAY;
    const fridge = await watched(steady(0, end));
    await fridge.polls(`${end}:5`);
    const sizes = countReads();
    const again = await fridge.restart();
    expect(again.glance()).toEqual(NO_ALARM);
    expect(sizes).toEqual([]);

    await again.polls(`${end + 1}:5`);
    expect(Math.max(...sizes.splice(0))).toBeLessThan((3 * DAY) / 10);
    await again.polls(`${end + 2}:5 ${end + 3}:9 ${end + 4}:9`);
    expect(sizes).toHaveLength(3);
    expect(Math.max(...sizes)).toBeLessThan(5);
    expect(again.glance()).toEqual(ONE_WAITS);
  });
});
