/** One PDF for a site: a summary page, then each unit's report. */
import {
  describeRange,
  type Verdict,
  VERDICTS,
  worstVerdict,
} from 'analysis/coldChain';
import {certificates} from 'strings/certificates';
import {report as text} from 'strings/report';
import {siteReport} from 'strings/siteReport';
import {sites} from 'strings/sites';
import {formatDate, formatDuration} from 'tools/format';
import {asPart, type Steps} from 'tools/steps';
import {daysOf} from 'tools/zone';
import {drawMargins, drawSignOff, drawUnit, type Heads} from '.';
import {clockOf, type Facts, gatherReport, type Report} from './facts';
import {answerOf, drawAnswer, drawRows} from './firstPage';
import {Sheet} from './sheet';
import {type Cell, drawTable, verdictCell} from './table';
import type {ReportFonts, ReportInput} from './types';

const words = siteReport.pdf;

export interface AbsentUnit {
  name: string;
  serial: string;
  why: keyof typeof words.absent;
}

export interface SiteInput extends Pick<
  ReportInput,
  'site' | 'period' | 'zone' | 'appVersion' | 'madeAt'
> {
  units: (ReportInput | AbsentUnit)[];
}

type Unit = Report | AbsentUnit;

/** A unit that should have been judged, and was not, keeps the site from "No alarm". */
const verdictOf = (unit: Unit): Verdict | undefined =>
  'why' in unit
    ? unit.why === 'notYet' || unit.why === 'notInUse'
      ? undefined
      : 'incomplete'
    : unit.verdict;

const wordsOf = (unit: Unit) =>
  'why' in unit ? words.absent[unit.why] : text.verdict[unit.verdict];

function daysChecked({judgement: {period}, zone, checks = []}: Facts) {
  const days = period.start < period.end ? daysOf(period, zone) : [];
  const checked = days.filter(({start, end}) =>
    checks.some(({at}) => at >= start && at < end),
  );
  return words.daysChecked(checked.length, days.length);
}

/** One for each probe that is judged, and one for a unit with none. */
function rowsOf(unit: Unit): {cells: Cell[]; notes: string[]}[] {
  if ('why' in unit) {
    const blanks = words.head.slice(2).map(() => text.none);
    const verdict = verdictCell(verdictOf(unit) ?? 'noData', wordsOf(unit));
    return [
      {
        cells: [unit.name, ...blanks, verdict],
        notes: [text.facts.serial(unit.serial)],
      },
    ];
  }
  return unit.probes.map(facts => {
    const {judgement, degrees, reasons, certificateLines = []} = facts;
    return {
      cells: [
        unit.hasSeveral ? text.named(unit.name, facts.probe) : unit.name,
        describeRange(judgement.profiles.slice(-1)[0].profile, facts.unit),
        degrees(judgement.min?.value),
        degrees(judgement.max?.value),
        judgement.min ? formatDuration(judgement.outsideMs) : text.none,
        daysChecked(facts),
        verdictCell(judgement.verdict),
      ],
      notes: [
        [
          text.facts.serial(unit.device?.serial ?? ''),
          text.named(certificates.one, certificateLines.join('; ')),
        ].join(' · '),
        reasons.filter(one => one !== text.reason.neverOutside).join(' · '),
      ].filter(Boolean),
    };
  });
}

function* drawSummary(sheet: Sheet, input: SiteInput, units: Unit[]) {
  const {site, period, zone} = input;
  const rank = (unit: Unit) => VERDICTS.indexOf(verdictOf(unit) ?? 'noAlarm');
  const said = [...units].sort((a, b) => rank(a) - rank(b)).map(wordsOf);
  drawAnswer(sheet, site ? text.named(text.title, site.name) : text.title, {
    ...answerOf(worstVerdict(units.flatMap(unit => verdictOf(unit) ?? []))),
    reasons: [...new Set(said)].map(one =>
      words.count(said.filter(other => other === one).length, one),
    ),
  });
  drawRows(sheet, [
    [sites.details.address, site?.address],
    [sites.details.programme, site?.programme],
    [
      text.facts.period,
      text.span(
        formatDate(period.start, zone),
        formatDate(period.end - 1, zone),
      ),
    ],
  ]);
  yield* drawTable(sheet, {
    title: words.table,
    head: words.head,
    widths: [122, 88, 52, 52, 64, 64],
    items: units.flatMap(rowsOf),
    cells: ({cells}) => cells,
    notes: ({notes}) => notes,
  });
  sheet.y += 6;
  sheet.remark(words.clocks);
}

/** Gives the PDF, and each unit's verdict if it has one. This module brings in jspdf: load it when needed. */
export function* writeSitePdf(
  input: SiteInput,
  fonts: ReportFonts,
): Steps<{bytes: Uint8Array; verdicts: (Verdict | undefined)[]}> {
  const sheet = new Sheet();
  yield* sheet.loadFonts(fonts);
  const units: Unit[] = [];
  for (const unit of input.units) {
    units.push('why' in unit ? unit : yield* asPart(gatherReport(unit), 0, 0));
  }
  yield* asPart(drawSummary(sheet, input, units), 0, 0.1);
  const heads: Heads = [];
  const reports = units.flatMap(unit => ('why' in unit ? [] : unit));
  const share = 0.8 / reports.length;
  for (const [index, report] of reports.entries()) {
    sheet.need(Infinity);
    const done = 0.1 + index * share;
    yield* asPart(drawUnit(sheet, report, heads), done, done + share);
  }
  drawSignOff(sheet, true);
  const whole = {...input, ...clockOf(input.zone)};
  yield* asPart(drawMargins(sheet, whole, text.title, heads), 0.9, 1);
  return {
    bytes: sheet.finish(text.title, input.appVersion),
    verdicts: units.map(verdictOf),
  };
}
