import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {criteriaOf, customProfile, evaluateProbe} from '.';
import {advance, evaluate, type Rule} from '../episodes';
import {within} from '../series';
import {judge, minutes, seriesOf, steady, type Row} from './testing/build';

const INTERVAL = 2;

/** Spells of steady readings, with missed rows and gaps. */
const log = fc
  .array(
    fc.record({
      after: fc.constantFrom(1, 2, 2, 2, 4, 5, 6, 50),
      length: fc.constantFrom(1, 1, 1, 2, 3, 9, 40, 600),
      celsius: fc.constantFrom(-1, 2, 4, 5, 5, 8, 9, 12),
    }),
    {minLength: 1, maxLength: 16, size: 'max'},
  )
  .map(spells => {
    const rows: Row[] = [];
    for (const {after, length, celsius} of spells) {
      const start = (rows.at(-1)?.[0] ?? 0) + after;
      rows.push(...steady(start, start + length * INTERVAL, INTERVAL, celsius));
    }
    return rows;
  });

const ruleOn = (side: Rule['side']) =>
  fc.record({
    side: fc.constant(side),
    limit: side === 'high' ? fc.constantFrom(8, 10) : fc.constantFrom(0, 2),
    limitItselfIsOut: fc.boolean(),
    delayMin: fc.constantFrom(0, 3, 20, 700, 1500),
    mode: fc.constantFrom('single' as const, 'cumulative' as const),
  });
const changes = fc
  .array(
    fc.tuple(fc.integer({min: 1, max: 900}), ruleOn('low'), ruleOn('high')),
    {
      minLength: 1,
      maxLength: 3,
    },
  )
  .map(list => {
    let minute = 0;
    return list.map(([wait, ...rules]) => ({
      from: (minute += wait) * MINUTE,
      profile: customProfile(rules, {minC: 2, maxC: 8}),
    }));
  });

/** The temperature in each minute; a hole where it is unknown. */
function byMinute(rows: Row[]): (number | undefined)[] {
  const known: number[] = [];
  rows.forEach(([minute, celsius], index) => {
    const spacing = (rows[index + 1]?.[0] ?? Infinity) - minute;
    const hold = spacing <= 2.5 * INTERVAL ? spacing : INTERVAL;
    for (let step = 0; step < hold; step++) {
      known[minute + step] = celsius!;
    }
  });
  return Array.from(known);
}

function simulate(
  known: (number | undefined)[],
  ruleAt: (minute: number) => Rule,
) {
  const found = [];
  let open;
  let timer = 0;
  known.forEach((celsius, minute) => {
    const rule = ruleAt(minute);
    if (rule.mode === 'single') {
      timer = open ? open.durationMs / MINUTE : 0;
    }
    if (celsius === undefined) {
      return;
    }
    const beyond = (celsius - rule.limit) * (rule.side === 'high' ? 1 : -1);
    if (beyond < 0 || (beyond === 0 && !rule.limitItselfIsOut)) {
      timer = rule.mode === 'single' ? 0 : timer;
      open = undefined;
      return;
    }
    if (!open) {
      open = {
        start: minute * MINUTE,
        durationMs: 0,
        alarmAt: null,
        peak: {value: celsius},
      };
      found.push(open);
    }
    open.end = (minute + 1) * MINUTE;
    open.durationMs += MINUTE;
    open.peak.value = Math[rule.side === 'high' ? 'max' : 'min'](
      open.peak.value,
      celsius,
    );
    if (open.alarmAt === null && timer + 1 >= rule.delayMin) {
      open.alarmAt = (timer >= rule.delayMin ? minute : minute + 1) * MINUTE;
    }
    timer++;
  });
  return found;
}

test('any period agrees with a minute-by-minute simulation, and no gap passes as in range', () => {
  fc.assert(
    fc.property(
      log,
      changes,
      fc.nat(100),
      fc.nat(100),
      (rows, profiles, a, b) => {
        const known = byMinute(rows);
        const start = Math.floor((known.length * Math.min(a, b)) / 100);
        const end = Math.floor((known.length * Math.max(a, b)) / 95) + 1;
        const period = minutes(start, end);
        const result = judge(
          runAtOnce(evaluateProbe(seriesOf(rows, INTERVAL), profiles)),
          period,
        );

        const expected = [0, 1].map(ruleIndex =>
          simulate(known, minute => {
            const inForce = profiles.findLast(
              ({from}) => from <= minute * MINUTE,
            );
            return (inForce ?? profiles[0]).profile.rules[ruleIndex];
          }).filter(each => each.start < period.end && each.end > period.start),
        );
        expect(
          [0, 1].map(ruleIndex =>
            result.excursions.filter(each => each.ruleIndex === ruleIndex),
          ),
        ).toMatchObject(expected);

        const seen = known.slice(start, end).filter(each => each !== undefined);
        const mean = (of: (celsius: number) => number) =>
          seen.reduce((sum, celsius) => sum + of(celsius), 0) / seen.length;
        expect(result.coveredMs).toBe(seen.length * MINUTE);
        expect(
          result.gaps.reduce((sum, gap) => sum + gap.end - gap.start, 0),
        ).toBe((end - start - seen.length) * MINUTE);
        expect(result.belowMs).toBe(
          seen.filter(each => each < 2).length * MINUTE,
        );
        expect(result.aboveMs).toBe(
          seen.filter(each => each > 8).length * MINUTE,
        );
        if (seen.length === 0) {
          expect(result.verdict).toBe('noData');
          return;
        }
        expect(
          [result.min!, result.max!].map(({time}) => known[time / MINUTE]),
        ).toEqual([result.min?.value, result.max?.value]);
        expect(result.min?.value).toBe(Math.min(...seen));
        expect(result.max?.value).toBe(Math.max(...seen));
        expect(result.meanC).toBeCloseTo(
          mean(celsius => celsius),
          6,
        );
        expect(result.mktC).toBeCloseTo(
          -1e4 /
            Math.log(mean(celsius => Math.exp(-1e4 / (celsius + 273.15)))) -
            273.15,
          6,
        );
        expect(result.verdict === 'alarm').toBe(
          expected.flat().some(({alarmAt}) => alarmAt !== null),
        );
        expect(result.verdict === 'noAlarm' && seen.length < end - start).toBe(
          false,
        );
      },
    ),
    {seed: 6, numRuns: 300},
  );
});

test('going on from checkpoints gives the evaluation of the whole, and leaves them alone', () => {
  fc.assert(
    fc.property(
      log,
      changes,
      fc.array(fc.nat(100), {maxLength: 4}),
      fc.nat(),
      (rows, profiles, percents, seed) => {
        const whole = seriesOf(rows, INTERVAL);
        whole.extra = Uint8Array.from(rows, (_, index) =>
          Number((index * 7 + seed) % 5 === 0),
        );
        const {timelines} = criteriaOf(profiles);
        const now = rows.at(-1)[0] * MINUTE + 1;
        let checkpoint;
        const rest = () =>
          within(whole, {start: checkpoint?.next ?? -Infinity, end: Infinity});
        for (const percent of percents.sort((a, b) => a - b)) {
          const [before, text] = [checkpoint, JSON.stringify(checkpoint)];
          const next = runAtOnce(
            advance(rest(), timelines, before, (now * percent) / 100),
          );
          expect(JSON.stringify(before)).toBe(text);
          checkpoint = next && JSON.parse(JSON.stringify(next));
        }
        expect(
          runAtOnce(evaluate(rest(), timelines, {now, checkpoint})),
        ).toEqual(runAtOnce(evaluate(whole, timelines, {now})));
      },
    ),
    {seed: 6, numRuns: 300},
  );
});
