import {report} from 'strings/report';
import {sites} from 'strings/sites';
import type {Steps} from 'tools/steps';
import {drawRows} from './firstPage';
import {INK, PAGE, Sheet} from './sheet';
import {drawTable} from './table';
import type {ReportFonts, ReportInput} from './types';

const text = sites.handover;
const COLUMNS = [
  'name',
  'place',
  'serial',
  'model',
  'firmware',
  'signal',
] as const;

export interface HandoverInput {
  site: ReportInput['site'];
  date: string;
  appVersion: string;
  devices: (Record<(typeof COLUMNS)[number], string> & {limits: string[]})[];
}

/** A site's devices as a PDF to sign. This module brings in jspdf: load it when needed. */
export function* writeHandoverPdf(
  {site, date, appVersion, devices}: HandoverInput,
  fonts: ReportFonts,
): Steps<Uint8Array> {
  const sheet = new Sheet();
  yield* sheet.loadFonts(fonts);
  sheet.y +=
    sheet.write(text.title, PAGE.left, sheet.y, {size: 18, bold: true}) + 10;
  drawRows(sheet, [
    [report.facts.site, site?.name],
    [sites.details.address, site?.address],
    [sites.details.programme, site?.programme],
    [text.date, date],
  ]);
  yield* drawTable(sheet, {
    title: sites.count(devices.length),
    head: text.head,
    widths: [95, 105, 85, 60, 50],
    items: devices,
    cells: device => COLUMNS.map(column => device[column]),
    notes: ({limits}) => (limits.length > 0 ? limits : [text.noLimits]),
  });
  sheet.heading(report.signing.title, 90);
  sheet.remark(text.signing);
  sheet.signatures(text.lines);
  const pages = sheet.doc.getNumberOfPages();
  for (let page = 1; page <= pages; page++) {
    sheet.doc.setPage(page);
    sheet.write(report.page(page, pages), PAGE.right, PAGE.bottom + 17, {
      size: 8,
      color: INK.quiet,
      align: 'right',
    });
  }
  return sheet.finish(text.title, appVersion);
}
