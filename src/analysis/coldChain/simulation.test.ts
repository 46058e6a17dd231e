import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {buildLedger, customProfile, judge, type Rule} from '.';
import {
  above,
  ledgerOf,
  minutes,
  seriesOf,
  steady,
  type Row,
} from './testing/build';

const INTERVAL = 2;

/** Spells of steady readings, some longer than a block, with missed rows and gaps. */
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
    limitC: side === 'high' ? fc.constantFrom(8, 10) : fc.constantFrom(0, 2),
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
    const beyond = (celsius - rule.limitC) * (rule.side === 'high' ? 1 : -1);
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
          runAtOnce(buildLedger(seriesOf(rows, INTERVAL), profiles)),
          period,
        );

        const expected = [0, 1].map(lane =>
          simulate(known, minute => {
            const inForce = profiles.findLast(
              ({from}) => from <= minute * MINUTE,
            );
            return (inForce ?? profiles[0]).profile.rules[lane];
          }).filter(each => each.start < period.end && each.end > period.start),
        );
        expect(
          [0, 1].map(lane =>
            result.excursions.filter(each => each.lane === lane),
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

test('a resumed ledger is the ledger of the whole, and leaves the earlier one alone', () => {
  fc.assert(
    fc.property(
      log,
      log,
      changes,
      fc.nat(100),
      (rows, others, profiles, percent) => {
        const cut = Math.floor((rows.length * percent) / 100);
        const changedAt = (rows[cut - 1]?.[0] ?? 0) + 1;
        const later = [
          ...rows.slice(0, cut),
          ...others.map(([minute, celsius]): Row => [
            changedAt - 1 + minute,
            celsius,
          ]),
        ];
        const ledger = runAtOnce(
          buildLedger(seriesOf(rows, INTERVAL), profiles),
        );
        const before = JSON.stringify(ledger.ruleRuns);
        const series = seriesOf(later, INTERVAL);
        expect(
          runAtOnce(
            buildLedger(series, profiles, {
              ledger,
              changedFrom: changedAt * MINUTE,
            }),
          ),
        ).toEqual(runAtOnce(buildLedger(series, profiles)));
        expect(JSON.stringify(ledger.ruleRuns)).toBe(before);
      },
    ),
    {seed: 6, numRuns: 200},
  );
});

describe('resuming after one new reading', () => {
  const rows = steady(0, 5000, 1, 9);
  const ledger = ledgerOf(seriesOf(rows), above(10, 0));
  const resumed = (newRows: Row[], profile = above(10, 0)) =>
    runAtOnce(
      buildLedger(seriesOf(newRows), [{from: 0, profile}], {
        ledger,
        changedFrom: 5000 * MINUTE,
      }),
    );

  test('reads only the last block again', () => {
    const {blocks} = resumed([...rows, [5000, 9]]);
    expect(blocks.filter(block => !ledger.blocks.includes(block))).toHaveLength(
      1,
    );
  });

  test('starts over if the limits changed, or rows came in earlier than was said', () => {
    expect(resumed(rows, above(8, 0)).ruleRuns[0]).toMatchObject([{start: 0}]);
    expect(resumed([[-1, 12], ...rows]).ruleRuns[0]).toHaveLength(1);
  });
});
