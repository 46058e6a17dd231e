import {
  alarmsOf,
  evaluateProbe,
  findVerdict,
  PRESETS,
} from 'analysis/coldChain';
import fc from 'fast-check';
import {readSeries} from 'history/read';
import {ALL_TIME} from 'history/testing/rig';
import {runAtOnce} from 'tools/steps';
import {selectSince} from './selectors';
import {summaries} from './state';
import {
  DAY,
  HOUR,
  SERIAL,
  startFridge,
  startWatched,
  steady,
} from './testing/rig';

/** Some hours at one temperature, learned of by a sync or not at all, and polls at the end. */
const spell = fc.record({
  hours: fc.constantFrom(1, 3, 12, 40, 200),
  celsius: fc.constantFrom(-2, 1, 5, 5, 7.8, 9),
  logged: fc.boolean(),
  polled: fc.array(fc.constantFrom(1, 5, 7.8, 9), {minLength: 1, maxLength: 6}),
  restarts: fc.boolean(),
});
const cases = fc.sample(
  fc.tuple(
    fc.constantFrom('vaccine-fridge', 'who-fridge'),
    fc.array(spell, {minLength: 3, maxLength: 7}),
  ),
  {seed: 6, numRuns: 25},
);

test.each(cases)(
  'judging piece by piece agrees with judging all at once, case %#',
  async (id, spells) => {
    const fridge = await startFridge();
    let minute = 8 * HOUR;
    const rows = steady(0, minute, 5, 30);
    await fridge.log(rows);
    await fridge.pick(id);
    for (const {hours, celsius, logged, polled, restarts} of spells) {
      const from = minute;
      minute += hours * HOUR;
      if (logged) {
        rows.push(...steady(from, minute, celsius, 30));
        await fridge.log(rows);
      }
      await fridge.polls(
        polled
          .map((value, index) => `${minute - 9 + index}:${value}`)
          .join(' '),
      );
      if (restarts) {
        await fridge.reopen();
      }
    }

    const probe = fridge.probeOf();
    const {evaluatedAt: now, probes} = summaries.one(fridge.state(), SERIAL);
    const series = await fridge.finish(
      readSeries(fridge.app, SERIAL, probe.key, ALL_TIME),
    );
    const whole = runAtOnce(
      evaluateProbe(series, [{from: 0, profile: PRESETS[id]}], now),
    );
    expect(alarmsOf(fridge.evaluated())).toEqual(alarmsOf(whole));
    const {verdict, outsideMs} = findVerdict(
      whole,
      {start: selectSince(fridge.state(), SERIAL, probe, now), end: now},
      {now},
    );
    expect(probes).toMatchObject([{verdict, outsideMs}]);
  },
);

test('a start and a poll read little of a long history', async () => {
  const end = 360 * DAY;
  const fridge = await startWatched(steady(0, end));
  await fridge.polls(`${end}:5`);
  let bytesRead = 0;
  const {disk} = fridge.platform;
  const {read} = disk;
  disk.read = async (...given) => {
    const bytes = await read(...given);
    bytesRead += bytes.length;
    return bytes;
  };
  await fridge.reopen();
  await fridge.polls(`${end + 1}:5 ${end + 2}:9 ${end + 3}:5`);
  expect(fridge.badge().text).toBe('1 alarm not reviewed');
  const forPolls = bytesRead;
  await fridge.finish(readSeries(fridge.app, SERIAL, 'temp', ALL_TIME));
  expect(forPolls).toBeLessThan(bytesRead - forPolls);
});
