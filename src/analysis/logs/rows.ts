import Papa from 'papaparse';

export type Row = string[];

/** Rows of equal width laid end to end: cell `c` of row `r` is at `r * stride + c`. */
export interface Block {
  cells: string[];
  stride: number;
  count: number;
}

/** A quote that stays open for longer than this was never closed. */
const MAX_QUOTED_LENGTH = 16_384;

/** Of a name, or of a cell whose meaning is being worked out, only this much counts. */
export const MAX_TEXT_LENGTH = 200;

export const textAt = (row: Row | undefined, column: number) =>
  (row?.[column] ?? '').trim().slice(0, MAX_TEXT_LENGTH);

export const isBlank = (row: Row) => row.every(cell => cell.trim() === '');

const parserFor = (delimiter: string) =>
  new Papa.Parser({delimiter, newline: '\n'});

const parse = (
  text: string,
  delimiter: string,
  leaveOpenRow = false,
): Papa.ParseResult<Row> => parserFor(delimiter).parse(text, 0, leaveOpenRow);

/** Line by line, so that a stray quote spoils its own row and no other. */
const splitEachLine = (text: string, delimiter: string): Row[] => {
  const parser = parserFor(delimiter);
  return text
    .split('\n')
    .flatMap((line): Row[] => parser.parse(line.trimEnd(), 0, false).data);
};

/**
 * The rows of a piece of text. Unless it is the `last`, `rest` is a row that
 * goes on in the next piece. A row's last cell may keep a carriage return.
 */
export function splitRows(
  text: string,
  delimiter: string,
  last: boolean,
): {rows: Row[]; rest: string} {
  const {data, errors, meta} = parse(text, delimiter, !last);
  const rest = last ? '' : text.slice(meta.cursor);
  return errors.length > 0 || rest.length > MAX_QUOTED_LENGTH
    ? {rows: splitEachLine(text, delimiter), rest: ''}
    : {rows: data, rest};
}

export function toBlock(rows: Row[], width: number): Block {
  const cells = new Array<string>(rows.length * width).fill('');
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    const filled = row.length < width ? row.length : width;
    for (let column = 0, at = index * width; column < filled; column++) {
      cells[at++] = row[column];
    }
  }
  return {cells, stride: width, count: rows.length};
}

export const rowAt = ({cells, stride}: Block, row: number): Row =>
  cells.slice(row * stride, (row + 1) * stride);

/** The text with its quotes dropped, unless they guard a delimiter or a line end. */
function unquoted(text: string, delimiter: string): string | undefined {
  const parts = text.split('"');
  let inside = '';
  for (let at = 1; at < parts.length; at += 2) {
    inside += parts[at];
  }
  return inside.includes(delimiter) || inside.includes('\n')
    ? undefined
    : parts.join('');
}

/**
 * Whole lines of `width` cells each are split as one long row, with each line
 * end as a cell. That spares an array for every row, which on Hermes is over
 * half the cost of splitting.
 */
export function splitEvenRows(
  lines: string,
  delimiter: string,
  width: number,
): Block | undefined {
  const text = lines.includes('"') ? unquoted(lines, delimiter) : lines;
  if (text === undefined) {
    return undefined;
  }
  const joined = text.replaceAll('\n', `${delimiter}\0${delimiter}`);
  const count = (joined.length - text.length) / 2;
  const cells = parse(joined, delimiter).data[0];
  const stride = width + 1;
  if (cells?.length !== count * stride + 1) {
    return undefined;
  }
  for (let at = width, end = cells.length; at < end; at += stride) {
    if (cells[at] !== '\0') {
      return undefined;
    }
  }
  return {cells, stride, count};
}
