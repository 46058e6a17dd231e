import {alarmsOf, buildLedger, judge, PRESETS} from 'analysis/coldChain';
import fc from 'fast-check';
import {ALL_TIME} from 'history/testing/rig';
import {runAtOnce} from 'tools/steps';
import {selectHeld, selectProbe, selectSince} from './selectors';
import {standings} from './state';
import {SERIAL, startFridge, steady} from './testing/rig';

const HOUR = 60;

/** Some hours at one temperature, learned of by a sync or not at all, and polls at the end. */
const spell = fc.record({
  hours: fc.constantFrom(1, 3, 12, 40, 200),
  celsius: fc.constantFrom(-2, 1, 5, 5, 7.8, 9),
  logged: fc.boolean(),
  polled: fc.array(fc.constantFrom(1, 5, 7.8, 9), {minLength: 1, maxLength: 6}),
  restarts: fc.boolean(),
});

test('judging piece by piece agrees with judging the whole history at once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('vaccine-fridge', 'who-fridge'),
      fc.array(spell, {minLength: 3, maxLength: 7}),
      async (id, spells) => {
        let fridge = await startFridge();
        let minute = 8 * HOUR;
        const rows = steady(0, minute, 5, HOUR);
        await fridge.log(rows);
        await fridge.pick(id);
        for (const {hours, celsius, logged, polled, restarts} of spells) {
          const from = minute;
          minute += hours * HOUR;
          if (logged) {
            rows.push(...steady(from, minute, celsius, HOUR));
            await fridge.log(rows);
          }
          await fridge.polls(
            polled
              .map((value, index) => `${minute - 9 + index}:${value}`)
              .join(' '),
          );
          fridge = restarts ? await fridge.restart() : fridge;
        }

        const state = fridge.app.getState();
        const series = await fridge.read(
          selectProbe(state, SERIAL).key,
          ALL_TIME,
        );
        const whole = runAtOnce(
          buildLedger(series, [{from: 0, profile: PRESETS[id]}]),
        );
        const now = Date.now();
        const times = ({lane, start, durationMs, endedBy}) => [
          lane,
          start,
          durationMs,
          endedBy,
        ];
        expect(selectHeld(state, SERIAL).map(times).sort()).toEqual(
          alarmsOf(whole, now).map(times).sort(),
        );
        const {verdict, outsideMs} = judge(
          whole,
          {start: selectSince(state, SERIAL, now), end: now},
          now,
        );
        expect(standings.one(state, SERIAL)).toMatchObject({
          verdict,
          outsideMs,
        });
        fridge.stop();
      },
    ),
    {seed: 6, numRuns: 25},
  ));
