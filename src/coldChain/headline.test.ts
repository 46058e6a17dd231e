import {PRESETS} from 'analysis/coldChain';
import {syncNow} from 'history/sync';
import {correctColumn} from 'history/choices';
import {selectListEntries} from 'app/devices/list';
import {setProfile} from './actions';
import {summaries} from './state';
import {
  csv,
  DAY,
  HOUR,
  SERIAL,
  startFridge,
  startWatched,
  steady,
  warmAt,
} from './testing/rig';

const NO_ALARM = {
  tone: 'good',
  text: expect.stringMatching(/^No alarm as of \d\d:\d\d$/),
};
const ONE_WAITS = {tone: 'alarm', text: '1 alarm not reviewed'};
const MISSING = {tone: 'warning', text: 'Incomplete: readings are missing'};
const SILENT = {tone: 'warning', text: expect.stringMatching(/^No data since/)};

test('nothing is judged before a profile is picked, and the list invites one', async () => {
  const fridge = await startFridge();
  await fridge.log('0:5 10:20 20:5');
  expect(fridge.headline()).toBeUndefined();
  expect(fridge.badge()).toMatchObject({text: 'Pick a profile for alarms'});
  expect(fridge.notified()).toEqual([]);
});

describe('"No alarm"', () => {
  test('lapses with its last reading, across a restart too', async () => {
    const fridge = await startWatched(steady(0, 130));
    expect(fridge.badge()).toMatchObject(NO_ALARM);
    fridge.setMinute(145);
    expect(fridge.badge()).toMatchObject(NO_ALARM);
    fridge.setMinute(146);
    expect(fridge.badge()).toMatchObject(SILENT);
    await fridge.reopen();
    expect(fridge.badge()).toMatchObject(SILENT);
  });

  test('lapses in the store too, so that screens show it', async () => {
    const fridge = await startWatched(steady(0, 130));
    const seen = [];
    fridge.store.subscribe(() => seen.push(fridge.badge()));
    fridge.setMinute(145);
    await fridge.pass(60_000);
    expect(seen.at(-1)).toMatchObject(SILENT);
  });

  test('goes as soon as the fridge is offline, and says up to when it held', async () => {
    const fridge = await startWatched(steady(0, 130));
    const [asOf] = fridge.badge().text.match(/\d\d:\d\d/);
    fridge.device.set({powerOff: true});
    await fridge.pass(60_000);
    expect(fridge.isOnline(fridge.device)).toBe(false);
    expect(fridge.badge()).toMatchObject({
      tone: 'warning',
      text: `No data since ${asOf}`,
    });
  });

  test('is not kept alive by a clock that is set back', async () => {
    const fridge = await startWatched(steady(0, 130));
    fridge.setMinute(-DAY);
    expect(fridge.badge().tone).toBe('warning');
  });

  test('is not shown between a new log and its evaluation, nor after a kill there', async () => {
    const fridge = await startWatched(steady(0, 60));
    await fridge.finish(fridge.app.services.storage.save());
    fridge.setMinute(61);
    fridge.device.putFile('log.csv', csv(steady(0, 70, warmAt(60))));
    const tones = [];
    fridge.store.subscribe(
      () =>
        fridge.probeOf().series.last > Date.now() - 5 * 60_000 &&
        tones.push(fridge.badge().tone),
    );
    await fridge.sync();
    expect(tones.at(-1)).not.toBe('good');
    await fridge.kill();
    expect(fridge.badge().tone).not.toBe('good');
    await fridge.settle();
    expect(fridge.badge().tone).toBe('alarm');
  });

  test('has the time outside the range beside it', async () => {
    const fridge = await startWatched('0:5 10:9 20:9', 'who-fridge');
    expect(fridge.headline()).toMatchObject({
      title: 'Too warm now',
      lines: expect.arrayContaining(['No alarm yet, for 10 min']),
    });
    await fridge.log('0:5 10:9 20:9 30:5');
    expect(fridge.badge().text).toMatch(
      /^No alarm as of .*, 20 min outside the range$/,
    );
  });
});

describe('Incomplete', () => {
  test('a few live readings do not pass for a day whose log is unread', async () => {
    const fridge = await startFridge();
    await fridge.polls('0:5 1:5 2:5');
    await fridge.pick();
    expect(fridge.badge()).toMatchObject(MISSING);
  });

  test('a weekend gap shows on Monday, though no check was ever made', async () => {
    const friday = steady(0, DAY);
    const fridge = await startWatched(friday);
    await fridge.log([...friday, ...steady(2 * DAY, 4 * DAY)]);
    expect(fridge.badge()).toMatchObject(MISSING);
  });

  test('a gap stays until a sync fills it', async () => {
    const fridge = await startWatched(steady(0, 100));
    await fridge.polls('600:5');
    expect(fridge.badge()).toMatchObject(MISSING);
    await fridge.log(steady(0, 610));
    expect(fridge.badge()).toMatchObject(NO_ALARM);
  });

  test.each([
    ['hours', 10 * HOUR],
    ['a year', 365 * DAY],
  ])('a log dated %s ahead vouches for nothing', async (_, ahead) => {
    const fridge = await startFridge(DAY);
    fridge.device.putFile('log.csv', csv(steady(ahead, ahead + DAY)));
    await fridge.sync();
    await fridge.polls(`${DAY}:5`);
    await fridge.pick();
    expect(fridge.badge().text).toMatch(/^Incomplete/);
  });

  test('the one file that a failed sync brought is not the whole log', async () => {
    const fridge = await startWatched(steady(0, 60));
    expect(fridge.badge()).toMatchObject(NO_ALARM);
    fridge.device.putFile('older.csv', csv(steady(-DAY, 0)));
    fridge.device.set({download: 'cutOff'});
    await fridge.sync();
    await fridge.settle();
    expect(fridge.badge().text).toMatch(/^Incomplete/);
  });

  test('a probe that repeats 4.62 for three days may be stuck', async () => {
    const fridge = await startWatched(steady(0, 3 * DAY, 4.62));
    expect(fridge.badge().text).toBe('Incomplete: probe may be stuck');
    expect(fridge.verdictOn(DAY, 2 * DAY).verdict).toBe('incomplete');
    expect(fridge.alerts()).toMatchObject([{kind: 'stuck'}]);
  });

  test.each([
    ['for a night', [...steady(0, 600), ...steady(600, 1440, 5, 120)], 120],
    ['always', steady(0, 8 * DAY, minute => 4 + (minute % 7) / 10, 720), 720],
  ])(
    'a vaccine fridge that logs seldom %s is too sparse',
    async (_, rows, step) => {
      const fridge = await startWatched(rows);
      expect(fridge.badge().text).toBe('Incomplete: too few readings');
      expect(fridge.headline().lines).toEqual(
        expect.arrayContaining([
          `Readings are ${step / 60} h apart, which is too sparse`,
          'Set the logger to record more often.',
        ]),
      );
      expect(await fridge.check()).toMatchObject([{verdict: 'incomplete'}]);
    },
  );
});

describe('no verdict', () => {
  test('for a temperature with no unit, until it is confirmed', async () => {
    const fridge = await startFridge();
    await fridge.log(steady(0, 60, 41), 'log.csv', 'Time,Temperature');
    await fridge.pick();
    expect(fridge.badge().text).toBe('Unit not confirmed');
    correctColumn(fridge.app, SERIAL, {
      column: 'Temperature',
      kind: 'temperature',
      unit: '°F',
    });
    await fridge.settle();
    expect(fridge.badge()).toMatchObject(NO_ALARM);
    expect(fridge.notified()).toEqual([]);
  });

  test('while the history cannot be read', async () => {
    const fridge = await startWatched(steady(0, 60));
    const reads = ['read', 'readRange']
      .filter(name => name in fridge.platform.disk)
      .map(name =>
        jest
          .spyOn(fridge.platform.disk, name)
          .mockRejectedValue(new Error('EIO')),
      );
    await fridge.polls('51:9 52:5');
    expect(fridge.badge().text).toBe("Can't read the history");
    reads.forEach(spy => spy.mockRestore());
    await fridge.settle();
    expect(fridge.badge()).toMatchObject(ONE_WAITS);
  });

  test('for a fridge that is no longer watched, which is silent', async () => {
    const fridge = await startWatched('0:5 10:5');
    await fridge.pick(null);
    await fridge.polls('11:20');
    expect(fridge.badge()).toBeUndefined();
    expect(fridge.notified()).toEqual([]);
  });
});

describe('an alarm', () => {
  test('that goes on now comes first in the list, with how long', async () => {
    const fridge = await startWatched(steady(0, 100, warmAt(30)));
    for (const name of ['A', 'B', 'C']) {
      const other = await fridge.addSaved({name, excursion: true, logDays: 2});
      await fridge.finish(syncNow(fridge.app, other.serial));
      await fridge.settle();
      setProfile(
        fridge.app,
        other.serial,
        'temperature',
        PRESETS['vaccine-fridge'],
      );
    }
    await fridge.log([...steady(0, 600, warmAt(30)), ...steady(600, 650, 12)]);
    expect(fridge.badge()).toMatchObject({
      tone: 'alarm',
      text: 'Too warm now, for 40 min',
    });
    expect(
      selectListEntries(fridge.app, fridge.state()).map(({serial, concern}) => [
        serial === SERIAL,
        concern,
      ]),
    ).toEqual([[true, 'now'], ...Array(3).fill([false, 'alarm'])]);
  });

  test('from days ago is named, and not set beside a clean day', async () => {
    const fridge = await startWatched(steady(0, 3 * DAY, warmAt(100, 110)));
    expect(fridge.headline().lines).toEqual([
      ONE_WAITS.text,
      expect.stringMatching(/^Above 8 °C for 20 min, from \d Mar/),
      expect.stringMatching(/^In range as of/),
    ]);
  });

  test('from while the fridge was not watched counts when it is again', async () => {
    const fridge = await startWatched(steady(0, 60));
    await fridge.pick(null);
    await fridge.log(steady(0, 3 * DAY, warmAt(100)));
    await fridge.pick();
    expect(fridge.badge()).toMatchObject(ONE_WAITS);
  });

  test('outlives the loss of its summary', async () => {
    const fridge = await startWatched(steady(0, 9 * DAY, warmAt(100)));
    fridge.app.dispatch(summaries.drop(SERIAL));
    await fridge.reopen();
    expect(fridge.badge()).toMatchObject(ONE_WAITS);
  });

  test('is cleared by a review and then a check', async () => {
    const fridge = await startWatched(steady(0, 100, warmAt(30)));
    expect(fridge.badge()).toMatchObject(ONE_WAITS);
    await fridge.review();
    expect(fridge.badge()).toMatchObject({
      tone: 'warning',
      text: 'Alarm, reviewed',
    });
    expect(await fridge.check()).toMatchObject([
      {verdict: 'alarm', currentC: 5, maxC: 9},
    ]);
    await fridge.polls('91:5');
    expect(fridge.badge()).toMatchObject(NO_ALARM);
  });

  test('is not cleared by a check alone', async () => {
    const fridge = await startWatched(steady(0, 100, warmAt(30)));
    await fridge.check();
    await fridge.log(steady(0, 20 * DAY, warmAt(30)));
    await fridge.reopen();
    await fridge.polls(`${20 * DAY}:5`);
    expect(fridge.badge()).toMatchObject(ONE_WAITS);
  });
});
