import {displayOf} from 'analysis/display';
import {
  describeLimit,
  describeOutcome,
  describeRange,
  describeRule,
  formatCoverage,
  judgeDays,
  isMisdated,
  isSuspectPeak,
  VERDICT_TONES,
  type Excursion,
  type Review,
  type Verdict,
} from 'analysis/coldChain';
import {report as text} from 'strings/report';
import {formatDate, formatDuration, formatNumber} from 'tools/format';
import type {Steps} from 'tools/steps';
import type {Facts} from './facts';
import type {Sheet} from './sheet';
import {drawTable, type Cell} from './table';

type Section = (sheet: Sheet, facts: Facts) => Steps<void>;

const TIME = 88;
const MOST_EMPTY_DAYS = 62;
const EXCURSION_WIDTHS = [TIME, TIME, 98, 64, 60];

const verdictCell = (verdict: Verdict, words = text.verdict[verdict]): Cell =>
  verdict === 'noAlarm' ? words : {text: words, tone: VERDICT_TONES[verdict]};

const reviewLine = ({when}: Facts, {initials, at, note}: Review) =>
  text.excursions.review(initials, when(at), note.replace(/\s+/g, ' '));

const changes: Section = (sheet, {judgement: {profiles}, unit, when}) =>
  drawTable(sheet, {
    ...text.changes,
    widths: [TIME + 10, 120, 100],
    items: profiles.length > 1 ? profiles : [],
    cells: term => [
      term === profiles[0] ? text.changes.before : when(term.start),
      text.profile[term.profile.id].name,
      describeRange(term.profile, unit),
      term.profile.rules.map(rule => describeRule(rule, unit)).join('\n'),
    ],
  });

const excursionCells = ({when, unit, degrees}: Facts, each: Excursion) => [
  when(each.start),
  each.endedBy === 'endOfData' ? text.excursions.open : when(each.end),
  describeLimit(each.rule, unit),
  formatDuration(each.durationMs),
  degrees(each.peak.value),
];

function drawExcursions(
  sheet: Sheet,
  facts: Facts,
  list: {title: string; items: Excursion[]; empty?: string},
) {
  const {
    judgement: {period},
    madeAt,
    when,
    reviewsOf,
    awaitsReview,
  } = facts;
  const words = text.excursions;
  const result = (each: Excursion): Cell => {
    const outcome = describeOutcome(each);
    if (each.alarm) {
      return {
        text: awaitsReview(each) ? words.awaitsReview : outcome,
        tone: 'alarm',
      };
    }
    return each.possibleAlarm ? {text: outcome, tone: 'warning'} : outcome;
  };
  const remarks = (each: Excursion) =>
    [
      each.alarmAt !== null &&
        each.alarmAt > each.start &&
        words.alarmAt(when(each.alarmAt)),
      each.unknownMs > 0 && words.unknown(formatDuration(each.unknownMs)),
      each.endedBy !== 'inRange' && text.endedBy[each.endedBy],
      isMisdated(each.start, madeAt)
        ? text.wrongDate
        : (each.start < period.start || each.end > period.end) &&
          words.crossesEdge,
      isSuspectPeak(facts.record.series, each) && text.suspect,
    ]
      .filter(Boolean)
      .map(remark => `${remark}.`)
      .join(' ');
  return drawTable(sheet, {
    ...list,
    head: words.head,
    widths: EXCURSION_WIDTHS,
    matters: each => each.alarm || reviewsOf(each).length > 0,
    cells: each => [...excursionCells(facts, each), result(each)],
    notes: each =>
      [
        remarks(each),
        ...reviewsOf(each).map(review => reviewLine(facts, review)),
      ].filter(Boolean),
  });
}

const excursions: Section = (sheet, facts) =>
  drawExcursions(sheet, facts, {
    title: text.excursions.title,
    items: facts.judgement.excursions,
    empty:
      facts.judgement.verdict === 'noData' || facts.misdated.length > 0
        ? undefined
        : text.excursions.empty,
  });

const misdated: Section = (sheet, facts) =>
  drawExcursions(sheet, facts, {
    title: text.misdated.title,
    items: facts.misdated,
  });

const otherNotes: Section = (sheet, facts) =>
  drawTable(sheet, {
    ...text.otherNotes,
    widths: [TIME + 10],
    items: facts.otherNotes,
    cells: review => [facts.when(review.seen[0].at), reviewLine(facts, review)],
  });

const gaps: Section = (sheet, {judgement, when}) =>
  drawTable(sheet, {
    ...text.gaps,
    empty: judgement.verdict === 'noData' ? undefined : text.gaps.empty,
    widths: [2 * TIME, 2 * TIME],
    items: judgement.gaps,
    cells: ({start, end}) => [
      when(start),
      when(end),
      formatDuration(end - start),
    ],
  });

const conflicts: Section = (sheet, {judgement, when, degrees}) =>
  drawTable(sheet, {
    ...text.conflicts,
    widths: [2 * TIME, 2 * TIME],
    items: judgement.conflicts,
    cells: ({time, value, stands}) => [
      when(time),
      degrees(value),
      degrees(stands),
    ],
  });

function* days(sheet: Sheet, facts: Facts): Steps<void> {
  const {record, period, zone, circumstances, degrees} = facts;
  const time = (ms: number, verdict: Verdict) =>
    verdict === 'noData' ? text.none : formatDuration(ms);
  const all = yield* judgeDays(record, period, zone, circumstances);
  const known = all.filter(({verdict}) => verdict !== 'noData');
  const isSparse = all.length - known.length > MOST_EMPTY_DAYS;
  yield* drawTable(sheet, {
    ...text.days,
    title: isSparse ? text.days.sparseTitle : text.days.title,
    widths: [70, 66, 60, 60, 60, 68, 68],
    items: isSparse ? known : all,
    matters: ({verdict}) => verdict === 'alarm' || verdict === 'incomplete',
    cells: row => [
      formatDate(row.day.start, zone),
      verdictCell(row.verdict),
      degrees(row.min?.value),
      degrees(row.max?.value),
      degrees(row.meanC),
      time(row.belowMs, row.verdict),
      time(row.aboveMs, row.verdict),
      formatCoverage(row.coverage),
    ],
  });
}

const checks: Section = (sheet, {device, period, when, degrees}) =>
  drawTable(sheet, {
    ...text.checks,
    empty: device && text.checks.empty,
    widths: [TIME, 56, 52, 52, 52, TIME],
    items: (device?.checks ?? [])
      .filter(({at}) => at >= period.start && at <= period.end)
      .sort((a, b) => a.at - b.at),
    cells: ({at, since, initials, currentC, minC, maxC, verdict, synced}) => [
      when(at),
      initials,
      ...[currentC, minC, maxC].map(degrees),
      when(since),
      verdictCell(
        verdict,
        synced ? undefined : text.checks.notSynced(text.verdict[verdict]),
      ),
    ],
  });

const calibration: Section = (
  sheet,
  {calibrations = [], judgement, unit, when},
) => {
  const {start, end} = judgement.period;
  const made = calibrations
    .filter(({from}) => from < end)
    .sort((a, b) => a.from - b.from);
  return drawTable(sheet, {
    ...text.calibration,
    widths: [2 * TIME],
    items: made.filter((_, index) => (made[index + 1]?.from ?? end) > start),
    cells: ({from, offset: offsetC}) => {
      const offset =
        displayOf('°C', unit).toShown(offsetC) -
        displayOf('°C', unit).toShown(0);
      return [
        when(from),
        `${offset > 0 ? '+' : ''}${formatNumber(offset, 2)} ${unit}`,
      ];
    },
  });
};

function* sources(sheet: Sheet, facts: Facts): Steps<void> {
  yield* drawTable(sheet, {
    ...text.sources,
    widths: [4 * TIME, 90],
    items: facts.sources,
    cells: ({name, sizeBytes, skipped}) => [
      name,
      formatNumber(sizeBytes),
      formatNumber(skipped),
    ],
    notes: ({sha256, joined, problem}) => [
      text.sources.hash(sha256),
      ...(joined ? [text.sources.joined] : []),
      ...(problem ? [text.sources.unread(problem)] : []),
    ],
  });
  if (facts.unreadable) {
    sheet.y += 4;
    sheet.remark(text.sources.unreadable(facts.unreadable));
  }
}

/** What follows the first page, in order. */
export const SECTIONS: Section[] = [
  changes,
  excursions,
  misdated,
  otherNotes,
  gaps,
  conflicts,
  days,
  checks,
  calibration,
  sources,
];
