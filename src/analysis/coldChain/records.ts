import {indexFrom} from 'analysis/series';
import {z} from 'zod';
import {inOrder, toExcursion, type Excursion} from './excursions';
import {judge, VERDICTS, type Judgement} from './judge';
import {lanesOf} from './lanes';
import type {Ledger} from './ledger';
import {isWellBackInside, ruleSchema} from './rules';
import {countWhile, touching} from './spans';
import type {Run} from './timekeeper';
import {figuresOf} from './totals';

/**
 * Names an excursion by moments at which it was known to be out. A sync can move
 * its start and end, but those moments stay inside it. A span would not do: it
 * would also take in a separate alarm that a sync finds within one of its gaps.
 */
const markSchema = z.object({
  lane: z.number(),
  side: ruleSchema.shape.side,
  moments: z.array(z.number()).min(1),
  alarm: z.boolean(),
});

export const initialsSchema = z.string().trim().min(1).max(12);
export const noteSchema = z.string().trim().min(1).max(2000);

export const reviewSchema = z.object({
  mark: markSchema,
  at: z.number(),
  note: noteSchema,
  initials: initialsSchema,
});

export const dailyCheckSchema = z.object({
  at: z.number(),
  since: z.number(),
  initials: initialsSchema,
  /** False if the device's log could not be read first: the check is incomplete. */
  synced: z.boolean(),
  verdict: z.enum(VERDICTS),
  currentC: z.number().nullable(),
  minC: z.number().nullable(),
  maxC: z.number().nullable(),
});

export type Mark = z.infer<typeof markSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type DailyCheck = z.infer<typeof dailyCheckSchema>;

export const markOf = (excursion: Excursion): Mark => ({
  lane: excursion.lane,
  side: excursion.rule.side,
  moments: [excursion.start, excursion.peak.time, excursion.lastAt],
  alarm: excursion.alarm,
});

/** Gives a function that finds the records kept for an excursion, in their order. */
export function matcher<Kept extends {mark: Mark}>(records: readonly Kept[]) {
  let sorted: {time: number; index: number}[] | undefined;
  return ({start, end, lane, rule}: Excursion): Kept[] => {
    const moments = (sorted ??= records
      .flatMap(({mark}, index) => mark.moments.map(time => ({time, index})))
      .sort((a, b) => a.time - b.time));
    const from = countWhile(moments, ({time}) => time < start);
    if (!(moments[from]?.time < end)) {
      return [];
    }
    const inside = moments.slice(
      from,
      countWhile(moments, ({time}) => time < end),
    );
    return [...new Set(inside.map(({index}) => index))]
      .sort((a, b) => a - b)
      .map(index => records[index])
      .filter(({mark}) => mark.lane === lane && mark.side === rule.side);
  };
}

/** A note written before an excursion became an alarm is no review of that alarm. */
export const coversAlarm = (records: readonly {mark: Mark}[]) =>
  records.some(({mark}) => mark.alarm);

/** Every alarm in the history that lasts beyond `from`, by start. */
export const alarmsOf = (
  ledger: Ledger,
  now: number,
  from = -Infinity,
): Excursion[] =>
  inOrder(
    ledger.ruleRuns.map((runs, lane) =>
      touching(runs, {start: from, end: Infinity})
        .filter(run => run.alarmAt !== null)
        .map(run => toExcursion(ledger, run, lane, run, now)),
    ),
  ).filter(({alarm}) => alarm);

export function unreviewed(
  alarms: readonly Excursion[],
  reviews: readonly Review[],
): Excursion[] {
  const reviewsOf = matcher(reviews);
  return alarms.filter(alarm => !coversAlarm(reviewsOf(alarm)));
}

function lastAlarmEnd(runs: readonly Run[], before: number) {
  let index = countWhile(runs, ({end}) => end <= before) - 1;
  while (runs[index]?.alarmAt === null) {
    index--;
  }
  return index < 0 ? undefined : runs[index].end;
}

/**
 * The alarms after `from` that have yet to be announced, given the marks of those that were.
 * One that follows another before the temperature has cleared is the same trouble.
 */
export function alarmsToAnnounce(
  ledger: Ledger,
  announced: readonly Mark[],
  now: number,
  from = -Infinity,
): Excursion[] {
  const marksOf = matcher(announced.map(mark => ({mark})));
  const lastEnds = ledger.ruleRuns.map(runs => lastAlarmEnd(runs, from));
  return alarmsOf(ledger, now, from).filter(alarm => {
    const {lane, rule} = alarm;
    const start = lastEnds[lane];
    lastEnds[lane] = alarm.end;
    if (coversAlarm(marksOf(alarm))) {
      return false;
    }
    const between =
      start !== undefined && figuresOf(ledger, {start, end: alarm.start});
    return (
      !between ||
      isWellBackInside(
        between[rule.side === 'high' ? 'min' : 'max'].value,
        rule,
      )
    );
  });
}

/** When a trouble that began at `start` was over: well inside its limit, or that limit gone. */
export function clearedAt(
  {series: {times, values}, terms}: Ledger,
  lane: number,
  start: number,
): number | null {
  const stretches = lanesOf(terms, ({rules}) => rules)[lane];
  if (!stretches) {
    return start;
  }
  for (const {rule, ...during} of touching(stretches, {start, end: Infinity})) {
    const from = Math.max(start, during.start);
    if (!rule) {
      return from;
    }
    for (let at = indexFrom(times, from); times[at] < during.end; at++) {
      if (isWellBackInside(values[at], rule)) {
        return times[at];
      }
    }
  }
  return null;
}

/** A corrected zone, unit or offset can take an excursion away. These are the notes that it leaves. */
export function strayReviews(
  {period, excursions}: Judgement,
  reviews: readonly Review[],
): Review[] {
  const placed = new Set(excursions.flatMap(matcher(reviews)));
  return reviews.filter(
    review =>
      !placed.has(review) &&
      review.mark.moments.some(at => at >= period.start && at < period.end),
  );
}

/** The record of a check made now. A stale reading is not passed off as current. */
export function dailyCheck(
  ledger: Ledger,
  since: number,
  {at, initials, synced}: Pick<DailyCheck, 'at' | 'initials' | 'synced'>,
): DailyCheck {
  const {times, values} = ledger.series;
  const {period, verdict, asOf, min, max} = judge(
    ledger,
    {start: since, end: at},
    at,
  );
  return {
    at,
    since: period.start,
    initials,
    synced,
    verdict: verdict === 'noAlarm' && !synced ? 'incomplete' : verdict,
    currentC: asOf === null ? null : values[indexFrom(times, asOf)],
    minC: min?.value ?? null,
    maxC: max?.value ?? null,
  };
}
