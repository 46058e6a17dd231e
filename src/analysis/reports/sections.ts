import {
  describeLimit,
  describeOutcome,
  describeVerdict,
  describeReview,
  reviewsOfStandstill,
  formatCoverage,
  judgeDays,
  isMisdated,
  isSuspectPeak,
  type Excursion,
  type Verdict,
} from 'analysis/coldChain';
import {clip} from 'analysis/spans';
import {report as text} from 'strings/report';
import {formatDate, formatDuration, formatNumber} from 'tools/format';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import type {Facts, Report} from './facts';
import type {Sheet} from './sheet';
import {calibration, changes, withdrawals, withdrawnAlerts} from './settings';
import {drawTable, TIME, verdictCell, type Cell, type Section} from './table';

const MOST_EMPTY_DAYS = 62;
const EXCURSION_WIDTHS = [TIME, TIME, 90, 60, 56];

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
        ...reviewsOf(each).map(review => describeReview(review, when, each)),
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
    widths: [TIME],
    items: facts.otherNotes,
    cells: review => [
      facts.when(review.seen[0].at),
      describeReview(review, facts.when),
    ],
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

const doubtful: Section = (
  sheet,
  {judgement, circumstances, when, degrees},
) => {
  const {sparse, stuck, accepted, period} = judgement;
  const words = text.doubtful;
  const items = [
    ...sparse.map(stretch => ({
      ...clip(stretch, period),
      doubt: words.sparse(formatDuration(stretch.spacingMs)),
      notes: [],
    })),
    ...[...stuck, ...accepted].map(stretch => ({
      ...stretch,
      doubt: (stuck.includes(stretch) ? words.stuck : words.accepted)(
        degrees(stretch.value),
      ),
      notes: reviewsOfStandstill(circumstances.reviews ?? [], stretch).map(
        review => describeReview(review, when),
      ),
    })),
  ];
  return drawTable(sheet, {
    ...words,
    widths: [TIME, TIME, 80],
    items: items.sort((a, b) => a.start - b.start),
    cells: ({start, end, doubt}) => [
      when(start),
      when(end),
      formatDuration(end - start),
      doubt,
    ],
    notes: ({notes}) => notes,
  });
};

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
  const {record, period, zone, circumstances, degrees, device} = facts;
  const signersOn = ({start, end}: Period) =>
    (facts.checks ?? [])
      .filter(({at}) => at >= start && at < end)
      .map(({initials}) => initials)
      .join(', ');
  const time = (ms: number, verdict: Verdict) =>
    verdict === 'noData' ? text.none : formatDuration(ms);
  const all = yield* judgeDays(record, period, zone, circumstances);
  const known = all.filter(({verdict}) => verdict !== 'noData');
  const isSparse = all.length - known.length > MOST_EMPTY_DAYS;
  yield* drawTable(sheet, {
    ...text.days,
    title: isSparse ? text.days.sparseTitle : text.days.title,
    head: [...text.days.head, ...(device ? [text.days.checkedBy] : [])],
    widths: device
      ? [58, 56, 50, 52, 48, 62, 62, 50]
      : [70, 66, 60, 60, 60, 68, 68],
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
      ...(device ? [signersOn(row.day)] : []),
    ],
  });
}

const checks: Section = (
  sheet,
  {device, checks: all = [], period, when, degrees},
) =>
  drawTable(sheet, {
    ...text.checks,
    empty: device && text.checks.empty,
    widths: [TIME, 44, 52, 52, 52, TIME],
    items: all
      .filter(({at}) => at >= period.start && at <= period.end)
      .sort((a, b) => a.at - b.at),
    cells: check => [
      when(check.at),
      check.initials,
      ...[check.currentC, check.minC, check.maxC].map(degrees),
      when(check.since),
      verdictCell(check.verdict, describeVerdict(check)),
    ],
  });

export function* drawSources(sheet: Sheet, report: Report): Steps<void> {
  yield* drawTable(sheet, {
    ...text.sources,
    widths: [352, 90],
    items: report.sources,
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
  for (const {unreadable, probe} of report.probes) {
    if (unreadable) {
      sheet.y += 4;
      sheet.remark(text.sources.unreadable(unreadable, probe));
    }
  }
}

/** What follows a probe's first page, in order. */
export const SECTIONS: Section[] = [
  changes,
  excursions,
  misdated,
  withdrawals,
  withdrawnAlerts,
  otherNotes,
  gaps,
  doubtful,
  conflicts,
  days,
  checks,
  calibration,
];
