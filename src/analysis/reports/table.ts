import {type Verdict, VERDICT_TONES} from 'analysis/coldChain';
import {autoTable, type CellDef} from 'jspdf-autotable';
import {report as text} from 'strings/report';
import type {Steps} from 'tools/steps';
import type {Tone} from 'types';
import type {Facts} from './facts';
import {FONT, INK, PAGE, TONES, type Sheet} from './sheet';

/** One part of a probe's pages. */
export type Section = (sheet: Sheet, facts: Facts) => Steps<void>;

export type Cell = string | {text: string; tone: Tone};

export const verdictCell = (
  verdict: Verdict,
  words = text.verdict[verdict],
): Cell =>
  verdict === 'noAlarm' ? words : {text: words, tone: VERDICT_TONES[verdict]};

/** The width of a column of dates with times, on either clock. */
export const TIME = 98;

export interface Table<Item> {
  title: string;
  head: readonly string[];
  /** In points. The last column takes the rest. */
  widths: readonly number[];
  items: readonly Item[];
  cells(item: Item): Cell[];
  /** Lines that run the table's width, under an item's row. */
  notes?(item: Item): string[];
  /** In a table too long to print whole, the items to keep first. */
  matters?(item: Item): boolean;
  /** Stands in for a table with no items. Without it, such a table is left out. */
  empty?: string;
}

const MAX_ROWS = 1000;
const ROWS_A_STEP = 4;
const HEAD_HEIGHT = 16;
const PADDING = {top: 3, bottom: 3, left: 4, right: 4};

function listed<Item>({items, matters}: Table<Item>): readonly Item[] {
  if (items.length <= MAX_ROWS) {
    return items;
  }
  const first = matters ? items.filter(matters) : [];
  const kept = new Set(first.slice(0, MAX_ROWS));
  for (let index = 0; kept.size < MAX_ROWS; index++) {
    kept.add(items[index]);
  }
  return items.filter(item => kept.has(item));
}

export function* drawTable<Item>(
  sheet: Sheet,
  table: Table<Item>,
): Steps<void> {
  const {title, head, empty} = table;
  const {doc} = sheet;
  if (table.items.length === 0) {
    if (empty) {
      sheet.heading(title, 14);
      sheet.remark(empty);
    }
    return;
  }
  const taken = table.widths.reduce((sum, width) => sum + width, 0);
  const widths = [...table.widths, PAGE.width - taken];
  let headedPage = 0;
  // The rows go in a few at a time, so the head is drawn here and not by the library.
  const drawHead = (y: number) => {
    headedPage = doc.getNumberOfPages();
    sheet.fill(INK.shade, PAGE.left, y, PAGE.width, HEAD_HEIGHT);
    let x = PAGE.left + PADDING.left;
    head.forEach((label, column) => {
      sheet.write(label, x, y + 3, {size: 8, bold: true});
      x += widths[column];
    });
  };
  const rowsOf = (item: Item): CellDef[][] => {
    const notes = table.notes?.(item) ?? [];
    const cells = table.cells(item).map((cell): CellDef => ({
      content: sheet.printable(typeof cell === 'string' ? cell : cell.text),
      styles: {
        ...(typeof cell !== 'string' && {
          fontStyle: 'bold',
          textColor: TONES[cell.tone].ink,
        }),
        ...(notes.length > 0 && {lineWidth: 0}),
      },
    }));
    const under: CellDef = {
      content: sheet.printable(notes.join('\n')),
      colSpan: widths.length,
      styles: {
        textColor: INK.quiet,
        cellPadding: {...PADDING, top: 0, left: 14},
      },
    };
    return notes.length > 0 ? [cells, [under]] : [cells];
  };

  sheet.heading(title, HEAD_HEIGHT + 44);
  drawHead(sheet.y);
  sheet.y += HEAD_HEIGHT;
  const items = listed(table);
  for (let from = 0; from < items.length;) {
    // An item with notes goes in alone, so that no page break parts it from them.
    const batch = items.slice(from, from + ROWS_A_STEP).map(rowsOf);
    const noted = batch.findIndex(rows => rows.length > 1);
    const count = noted < 0 ? batch.length : Math.max(1, noted);
    from += count;
    autoTable(doc, {
      body: batch.slice(0, count).flat(),
      pageBreak: noted === 0 ? 'avoid' : 'auto',
      startY: sheet.y,
      theme: 'plain',
      rowPageBreak: 'avoid',
      tableWidth: PAGE.width,
      margin: {
        left: PAGE.left,
        top: PAGE.top + HEAD_HEIGHT,
        bottom: doc.internal.pageSize.getHeight() - PAGE.bottom,
      },
      styles: {
        font: FONT,
        fontSize: 8,
        textColor: INK.text,
        cellPadding: PADDING,
        lineColor: INK.rule,
        lineWidth: {bottom: 0.5},
      },
      columnStyles: Object.fromEntries(
        widths.map((cellWidth, column) => [column, {cellWidth}]),
      ),
      willDrawPage() {
        if (doc.getNumberOfPages() > headedPage) {
          drawHead(PAGE.top);
        }
      },
      didDrawPage({cursor}) {
        sheet.y = cursor?.y ?? sheet.y;
      },
    });
    yield from / items.length;
  }
  if (items.length < table.items.length) {
    sheet.y += 4;
    sheet.remark(text.more(table.items.length - items.length));
  }
}
