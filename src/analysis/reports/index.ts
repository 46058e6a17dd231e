import {holdingWithin, summarise} from 'analysis/thin';
import {within} from 'analysis/series';
import {report as text} from 'strings/report';
import {asPart, type Steps} from 'tools/steps';
import {drawChart} from './chart';
import {gatherReport, type Facts, type Report} from './facts';
import {
  drawFigures,
  drawRows,
  drawTitle,
  zoneRow,
  siteRow,
  certificateRow,
  drawParticulars,
  drawSummary,
  drawVerdict,
} from './firstPage';
import {drawSources, SECTIONS} from './sections';
import {INK, PAGE, Sheet} from './sheet';
import type {ReportFonts, ReportInput} from './types';

export type {ReportFonts, ReportInput, ReportSource} from './types';

const CHART_HEIGHT = {least: 150, most: 330};

/** The period's readings and one more at each end, which is all that the chart needs. */
function chartSeries({record: {series}, judgement}: Facts) {
  const {from, to} = holdingWithin(series, judgement.period);
  return within(series, {
    start: series.times[from - 1] ?? -Infinity,
    end: series.times[to + 1] ?? Infinity,
  });
}

export function drawSignOff(sheet: Sheet, hasLiveReadings: boolean) {
  sheet.heading(text.signing.title, 122);
  sheet.remark(
    hasLiveReadings ? `${text.liveReadings} ${text.method}` : text.method,
  );
  sheet.signatures(text.signing.lines);
}

/** By page number, the report that a page belongs to, and its probe where there are several. */
export type Heads = ({report: Report; probe?: string} | undefined)[];

/** A loose page still says whose it is, and whether others are missing. */
export function* drawMargins(
  sheet: Sheet,
  whole: Pick<Report, 'period' | 'appVersion' | 'madeAt' | 'when'>,
  title: string,
  heads: Heads = [],
): Steps<void> {
  const pages = sheet.doc.getNumberOfPages();
  const small = {size: 8, color: INK.quiet};
  const right = {...small, align: 'right'} as const;
  const footer = text.madeBy(whole.appVersion, whole.when(whole.madeAt));
  for (let page = 1; page <= pages; page++) {
    sheet.doc.setPage(page);
    const {report, probe} = heads[page] ?? {};
    const {period, when} = report ?? whole;
    const span = text.span(when(period.start), when(period.end));
    const subject = [
      page > 1 && (report?.device?.serial ?? report?.name),
      probe,
    ];
    sheet.write(
      [title, ...subject].filter(Boolean).join(' · '),
      PAGE.left,
      36,
      {
        ...small,
        bold: true,
        width: 280,
        maxLines: 1,
      },
    );
    sheet.write(span, PAGE.right, 36, right);
    sheet.rule(51);
    sheet.rule(PAGE.bottom + 12);
    sheet.write(footer, PAGE.left, PAGE.bottom + 17, small);
    sheet.write(text.page(page, pages), PAGE.right, PAGE.bottom + 17, right);
    yield page / pages;
  }
}

function* drawProbe(sheet: Sheet, facts: Facts, title: string): Steps<void> {
  const summary = yield* asPart(summarise(chartSeries(facts)), 0, 0.15);
  for (const part of [drawVerdict, drawParticulars, drawFigures]) {
    part(sheet, facts, title);
    yield 0.15;
  }
  sheet.need(CHART_HEIGHT.least);
  const height = Math.min(CHART_HEIGHT.most, PAGE.bottom - sheet.y);
  yield* asPart(drawChart(sheet, facts, summary, height), 0.15, 0.3);

  sheet.need(Infinity);
  const share = 0.7 / SECTIONS.length;
  for (const [index, section] of SECTIONS.entries()) {
    const done = 0.3 + index * share;
    yield* asPart(section(sheet, facts), done, done + share);
  }
}

/** One device's or file's pages, from the page that is open. */
export function* drawUnit(
  sheet: Sheet,
  report: Report,
  heads: Heads,
): Steps<void> {
  const {name, probes, hasSeveral} = report;
  function* headed(steps: Steps<void>, probe?: string) {
    const first = sheet.doc.getNumberOfPages();
    yield* steps;
    for (let page = first; page <= sheet.doc.getNumberOfPages(); page++) {
      heads[page] ??= {report, probe};
    }
  }
  if (hasSeveral) {
    yield* headed(asPart(drawSummary(sheet, report), 0, 0));
  }
  const share = 0.9 / probes.length;
  for (const [index, facts] of probes.entries()) {
    sheet.need(hasSeveral ? Infinity : 0);
    const title = hasSeveral ? text.named(name, facts.probe) : name;
    const done = index * share;
    yield* headed(
      asPart(drawProbe(sheet, facts, title), done, done + share),
      hasSeveral ? facts.probe : undefined,
    );
  }
  yield* headed(asPart(drawSources(sheet, report), 0.9, 1));
}

/** The cold chain report as a PDF. This module brings in jspdf: load it when needed. */
export function* writeReport(
  input: ReportInput,
  fonts: ReportFonts,
): Steps<Uint8Array> {
  const sheet = new Sheet();
  yield* sheet.loadFonts(fonts);
  const report = yield* asPart(gatherReport(input), 0.1, 0.1);
  const heads: Heads = [];
  yield* asPart(drawUnit(sheet, report, heads), 0.1, 0.85);
  drawSignOff(sheet, !!report.device);
  heads[sheet.doc.getNumberOfPages()] ??= {report};
  yield* asPart(drawMargins(sheet, report, text.title, heads), 0.85, 0.9);
  return sheet.finish(text.title, input.appVersion);
}

/** One page for a call about an excursion: `rows` of labels and values, then the chart of the input's one probe. */
export function* writeExcursionRecord(
  input: ReportInput,
  rows: string[][],
  fonts: ReportFonts,
): Steps<Uint8Array> {
  const sheet = new Sheet();
  yield* sheet.loadFonts(fonts);
  const report = yield* asPart(gatherReport(input), 0.3, 0.3);
  const [facts] = report.probes;
  drawTitle(sheet, text.named(text.record.title, input.name));
  drawRows(sheet, [
    ...rows,
    siteRow(report),
    certificateRow(report),
    zoneRow(report, report.period),
  ]);
  sheet.remark(text.record.noRuling);
  sheet.y += 14;
  const height = Math.min(CHART_HEIGHT.most, PAGE.bottom - sheet.y);
  if (height >= CHART_HEIGHT.least) {
    const summary = yield* asPart(summarise(chartSeries(facts)), 0.3, 0.5);
    yield* asPart(drawChart(sheet, facts, summary, height), 0.5, 0.8);
  }
  yield* asPart(drawMargins(sheet, report, text.record.title), 0.8, 0.9);
  return sheet.finish(text.record.title, input.appVersion);
}
