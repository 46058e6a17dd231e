/** Tells a row of names from the titles and facts above a table. */
import {knownUnit} from 'analysis/units';
import {
  namesPlainValue,
  namesReading,
  namesTime,
  opensTable,
  quantityOf,
  withoutBrackets,
  wordsOf,
} from './headings';
import {isNumber} from './numbers';
import {textAt, type Row} from './rows';
import {parseDate} from './time/dates';
import {parseTimestamp} from './time/timestamps';

export const isLabel = (cell: string) =>
  /^[^\d+-]/.test(cell) && !isNumber(cell);

/** Words that a title has, and the name of a column of times does not end with. */
const TITLE_WORD =
  /\b(?:log|logger|report|export|chart|sheet|record|monitor(?:ing)?|site|location|device|model|shift|by|\w+ data)s?$|protokoll$|^(?:printed|generated|exported|issued)\b/;

const hasTitleWord = (cell: string) => TITLE_WORD.test(wordsOf(cell));
const isOneWord = (cell: string) => !cell.includes(' ');

/** Whether cells read as columns' names, even if the one over the time is in an unknown language. */
function readAsNames(overTime: string, cells: string[]): boolean {
  const isReading = (cell: string) =>
    namesReading(cell) || namesPlainValue(cell);
  const stems = new Set(cells.map(cell => cell.replace(/\d+$| [A-Z]$/, '')));
  return (
    cells.every(isReading) ||
    (isOneWord(overTime) &&
      (/^[a-z]|_|ed$/.test(overTime) ||
        stems.size < cells.length ||
        cells.some(cell => isOneWord(cell) && isReading(cell))))
  );
}

/**
 * A title may have a cell over every column, as `Cold room,Building 2,March`
 * has. A header names the time, states a unit, or reads as a list of names.
 */
function isTitle(row: Row, times: number[], cells: string[]): boolean {
  const overTime = textAt(row, times[0]);
  if (!overTime || !cells.at(-1)) {
    return false;
  }
  const statesUnit = (cell: string) =>
    quantityOf(cell).unit !== null && !/\d ?°/.test(cell);
  const namesItsTime =
    row.some(opensTable) ||
    /stamp|period|moment/i.test(overTime) ||
    row.some(cell => namesTime(cell) && !hasTitleWord(cell));
  if (namesItsTime) {
    return cells.some(namesMonth) && !cells.some(statesUnit);
  }
  return [overTime, ...cells].some(hasTitleWord)
    ? !cells.every(statesUnit)
    : !cells.some(statesUnit) && !readAsNames(overTime, cells);
}

const namesMonth = (cell: string) =>
  / 20\d\d$/.test(cell) && parseDate(`1 ${cell}`) !== null;

/** How well a row would do as the names of the columns that hold times and numbers. */
export function headerScore(
  row: Row,
  times: number[],
  numeric: number[],
): number {
  const cells = numeric.map(column => textAt(row, column));
  const isOverTime = times.some(column => namesTime(textAt(row, column)));
  // A line such as `Start:,2026-03-14` or `High alarm,8,°C` states a fact.
  if (
    cells.some(cell => parseTimestamp(cell)) ||
    isTitle(row, times, cells) ||
    (!isOverTime &&
      !row.some(opensTable) &&
      (cells.some(cell => isNumber(cell) && !/[a-z]{3}/i.test(cell)) ||
        /[:=]$/.test(textAt(row, 0))))
  ) {
    return 0;
  }
  const labels = new Set(
    cells.filter(cell => isLabel(cell) || /[a-z]{3}/i.test(cell)),
  );
  let score = isOverTime && row.filter(cell => cell.trim()).length > 1 ? 3 : 0;
  for (const label of labels) {
    if (knownUnit(withoutBrackets(label))) {
      score += 1;
    } else if (!/^(?:nan|null|n\/?a|error|none)$/i.test(label)) {
      score += quantityOf(label).kind === 'other' ? 2 : 3;
    }
  }
  return score;
}
