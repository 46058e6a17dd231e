import Papa from 'papaparse';

export type Row = string[];

/** The delimiter of columns that are lined up with spaces. */
export const SPACES = ' ';

/** A quote that stays open for longer than this was never closed. */
const MAX_QUOTED_LENGTH = 16_384;

/** Of a name, or of a cell whose meaning is being worked out, only this much counts. */
export const MAX_TEXT_LENGTH = 200;

export const textAt = (row: Row | undefined, column: number) =>
  (row?.[column] ?? '').trim().slice(0, MAX_TEXT_LENGTH);

export const tidy = (cell = '') =>
  cell.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ').trim();

/** A row as a line of text. */
export const spell = (row: Row) =>
  row
    .map(cell => tidy(cell))
    .filter(Boolean)
    .join(', ');

export const isBlank = (row: Row) => row.every(cell => cell.trim() === '');

/** Among spaces, these hold together: a quoted text, a date with a month's name, a clock with its ending, and a word with its unit. */
const SPACED_CELL = new RegExp(
  [
    /"[^"]*"/,
    /\d\d?\.? [a-z]{3,9}\.? \d{4}|[a-z]{3,9} +\d\d?,? \d{4}/,
    /\S*\d:\d\d\S*(?: [ap]m\b)?(?: (?:utc|gmt|ces?t|[cemp][sd]t|[+-]\d\d:\d\d|[+-]0\d[03]0)\b)?/,
    /\S+(?: [([][^)\]]*[)\]]| [°%]\S*)?/,
  ]
    .map(part => part.source)
    .join('|'),
  'gi',
);

/** A line of names may have single spaces within a name, if it has wider ones between them. */
const spacesToTabs = (line: string) =>
  (!/^\s*\d|\d:\d/.test(line) && /\S {2,}\S/.test(line)
    ? line.trim().split(/ {2,}/)
    : (line.match(SPACED_CELL) ?? [])
  ).join('\t');

/** With no quote in it, text needs no parser. */
function splitPlain(text: string, delimiter: string): Row[] {
  const lines = text.split('\n');
  const rows = new Array<Row>(lines.length - (lines.at(-1) ? 0 : 1));
  for (let row = 0, {length} = rows; row < length; row++) {
    rows[row] = lines[row].split(delimiter);
  }
  return rows;
}

function parse(
  text: string,
  delimiter: string,
): {data: Row[]; errors: unknown[]} {
  if (delimiter === SPACES) {
    return parse(text.split('\n').map(spacesToTabs).join('\n'), '\t');
  }
  if (!text.includes('"')) {
    return {data: splitPlain(text, delimiter), errors: []};
  }
  const result = Papa.parse<Row>(text, {delimiter, newline: '\n'});
  if (text.endsWith('\n')) {
    result.data.pop();
  }
  // A spreadsheet that did not know the delimiter saves each row as one quoted cell.
  const isWrapped =
    result.data.length > 1 &&
    result.errors.length === 0 &&
    result.data.every(row => row.length === 1 && row[0].includes(delimiter));
  return isWrapped ? parse(result.data.join('\n'), delimiter) : result;
}

/** Where the last row starts, in text that ends inside a quoted cell. */
function startOfOpenRow(text: string): number | undefined {
  const from = Math.max(0, text.length - MAX_QUOTED_LENGTH);
  const lines = text.slice(from).split('\n');
  let start = text.length + 1;
  for (const line of lines.slice(from > 0 ? 1 : 0).reverse()) {
    start -= line.length + 1;
    if (line.split('"').length % 2 === 0) {
      return start;
    }
  }
  return undefined;
}

/**
 * The rows of a piece of text. Unless it is the `last`, `rest` is a row that
 * goes on in the next piece. A row's last cell may keep a carriage return.
 */
export function splitRows(
  text: string,
  delimiter: string,
  last: boolean,
): {rows: Row[]; rest: string} {
  const {data, errors} = parse(text, delimiter);
  if (errors.length === 0) {
    return {rows: data, rest: ''};
  }
  const start = last ? undefined : startOfOpenRow(text);
  const before = start !== undefined && parse(text.slice(0, start), delimiter);
  if (before && before.errors.length === 0) {
    return {rows: before.data, rest: text.slice(start)};
  }
  // Line by line, so that a stray quote spoils its own row and no other.
  const lines = text.split('\n');
  return {
    rows: lines.flatMap(line => parse(line.trimEnd(), delimiter).data),
    rest: '',
  };
}
