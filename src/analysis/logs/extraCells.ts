/** Reasons why rows may have more cells than their header has names. */
import {quantityOf} from './headings';
import {textAt, type Row} from './rows';

export type Content = 'time' | 'rowNumbers' | 'numbers' | 'text' | 'nothing';

/**
 * A column that never changes, such as a logger's number, may be the one that
 * a short header leaves out. It may also be a reading that holds still.
 */
export function steadyColumns(sample: Row[], contents: Content[]): number[] {
  return contents.flatMap((content, column) =>
    content === 'numbers' &&
    sample.every(row => textAt(row, column) === textAt(sample[0], column))
      ? column
      : [],
  );
}

/** No temperature or humidity is written as 4471 or 007. */
export const isNoReadingOf = (name: string, cell: string) =>
  /^(?:\d{5,}|0\d\d+)$/.test(cell) ||
  (/^\d{4}$/.test(cell) &&
    ['temperature', 'humidity'].includes(quantityOf(name).kind));

/** `7,8` in a comma-separated file is two cells, so its rows outgrow the header. */
export function commasSplitNumbers(
  header: Row,
  sample: Row[],
  contents: Content[],
) {
  if (
    sample.some(row => row.some(cell => /^\s*[+-]?\d+\.\d+\s*$/.test(cell)))
  ) {
    return false;
  }
  const beyond = sample.map(row => row.slice(header.length));
  const isCommon = (test: (cells: Row) => boolean) =>
    beyond.filter(test).length * 4 > sample.length;
  const numbers = contents.filter(content => content === 'numbers').length;
  const holdsFractions = (column: number) => {
    const cells = sample.map(row => textAt(row, column));
    return (
      contents[column - 1] === 'numbers' &&
      (isCommon(extra => extra.length > 0) ||
        quantityOf(header[column] ?? '').kind === 'humidity') &&
      new Set(cells).size > 2 &&
      (cells.every(cell => /^\d$/.test(cell)) ||
        (cells.every(cell => /^\d\d$/.test(cell)) &&
          cells.some(
            cell => cell[0] === '0' || Math.abs(+cell - +cells[0]) > 45,
          )))
    );
  };
  return (
    isCommon(cells => cells.some(cell => /^\d+\s*$/.test(cell))) ||
    isCommon(cells => cells.length > 1 && cells.length * 2 <= numbers) ||
    contents.some((_, column) => holdsFractions(column))
  );
}
