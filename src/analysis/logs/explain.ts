import {strings} from 'strings';
import {namesTime} from './headings';
import {isNumber} from './numbers';
import {isBlank, textAt, tidy, type Row} from './rows';
import {parseTimestamp} from './time/timestamps';

const words = strings.logs;

const DATE = /\d{1,4}[-/.]\d\d?[-/.]\d{2,4}/;
/** What no text holds: control characters, and bytes that could not be decoded. */
const NOT_TEXT = /[^\s\x20-\ufffc]/g;

/** The first cell with a figure in it under a header such as `Time`. */
function firstTimeCell(rows: Row[]): string | undefined {
  for (const [line, row] of rows.slice(0, 50).entries()) {
    const columns = row
      .slice(0, 24)
      .flatMap((name, at) =>
        namesTime(name) || /millis/i.test(name) ? at : [],
      );
    const cell = rows
      .slice(line + 1, line + 4)
      .map(below => columns.map(column => textAt(below, column)).join(' '))
      .find(text => /\d/.test(text));
    if (row.length > 1 && cell && !row.some(isNumber)) {
      return cell.slice(0, 40);
    }
  }
  return undefined;
}

/** Says why a file's first rows gave no table with times. */
export function explainNoTimes(all: Row[]): string {
  const rows = all.slice(0, 500).filter(row => !isBlank(row));
  const lines = rows.map(row => tidy(row.slice(0, 24).join(' ')));
  const text = lines.join('\n');
  if ((text.match(NOT_TEXT)?.length ?? 0) * 25 > text.length) {
    return words.notText;
  }
  if (/^<[?!a-z]/i.test(text)) {
    return words.markup;
  }
  const dated = lines.filter(line => DATE.test(line));
  const summaries = lines.filter(line => /^(?:min|max)\b.*:.*\d/i.test(line));
  if (dated.length > 1 && summaries.length >= dated.length) {
    return words.onlySummaries;
  }
  const timesIn = (row: Row) =>
    row.slice(0, 8).filter(cell => parseTimestamp(cell));
  if (rows.slice(0, 20).some(row => timesIn(row).length > 2)) {
    return words.timesAcross;
  }
  const cell = firstTimeCell(rows);
  if (cell !== undefined) {
    return isNumber(cell)
      ? words.timeIsACount(cell)
      : /^\d\d?:\d\d[\d:.,]*(?: ?[ap]m)?$/i.test(cell)
        ? words.timeHasNoDate(cell)
        : words.unknownTimeForm(cell);
  }
  const last = rows.at(-1) ?? [];
  if (last.length > 1 && last.some(namesTime) && !last.some(isNumber)) {
    return words.noRowsYet;
  }
  if (dated.length * 2 > lines.length) {
    return words.unknownRowForm(dated[dated.length - 1].slice(0, 60));
  }
  const figures = lines.filter(line => /\d/.test(line) && !DATE.test(line));
  return figures.length > 2 && figures.length * 3 > lines.length
    ? words.rowsHaveNoTime(figures[figures.length - 1].slice(0, 60))
    : words.noTimes;
}
