import {knownUnit} from 'analysis/units';
import {
  namesBookkeeping,
  namesPlainValue,
  namesTime,
  quantityOf,
  wordsOf,
} from './headings';
import {isNumber} from './numbers';
import {parseTimestamp} from './time/timestamps';
import {isSerialDate} from './time/timeColumns';

/** What a column is for, when it is not the row's time. */
export type Role = 'value' | 'unit' | 'sensor' | 'ignored';

/** What the rest of the table shows. */
export interface Surroundings {
  /** It has a column such as `Value`, so other cells must say what was measured. */
  hasPlainValue: boolean;
  /** Neighbouring rows share a time, as they do with several sensors. */
  repeatsTimes: boolean;
  /** How many rows share each time, if that never varies, and else 1. */
  rowsPerTime: number;
  /** The columns that hold numbers, besides the time's. */
  numeric: number[];
}

const UNIT = /^(?:.* )?(?:units?|uom|einheit|unit of measurement)$/;
const SENSOR =
  /^(?:entity|sensor|device|probe|channel|logger|tank|metric|parameter|variable|quantity|topic|field|key|serial)(?: (?:id|name|no|number))?$/;
const SENSOR_BESIDE_VALUE =
  /^(?:name|label|type|id|location|description|measurement|tag)$/;
const STATE =
  /^(?:ok|good|bad|normal|err(?:or)?|fault|alarm|warn(?:ing)?|nan|null|n\/a|-+|full|empty|lo|low|hi|high|on|off|open|closed|yes|no|true|false|[ap]m)$/i;
/** These come round in turn, or change with the reading, and so could pass for sensors. */
const PART_OF_TIME =
  /\b(?:(?:week)?day|week|month|hour|minute|sec(?:ond)?s?|ms|shift)\b/;
const SELDOM_SENSOR =
  /\b(?:initials?|by|staff|user|operator|status|state|alarms?|flags?|quality|notes?|comments?|remarks?|events?)\b/;
const WEEKDAY =
  /^(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?$/i;

const namesQuantities = (cells: string[]) =>
  new Set(['other', ...cells.map(cell => quantityOf(cell).kind)]).size > 2;
const isWhole = (cell: string) => /^\d+$/.test(cell);

function namesSensor(
  words: string,
  cells: string[],
  around: Surroundings,
): boolean {
  // A name may stand only on the first of its rows.
  const isText =
    cells[0] !== '' && !cells.some(cell => isNumber(cell) || STATE.test(cell));
  if (SENSOR.test(words)) {
    const numbered =
      words.includes(' ') || around.hasPlainValue || around.repeatsTimes;
    return isText || (numbered && cells.every(cell => /^\d\w*$/.test(cell)));
  }
  return (
    isText &&
    cells.every(Boolean) &&
    SENSOR_BESIDE_VALUE.test(words) &&
    (around.repeatsTimes ||
      (around.hasPlainValue &&
        (words !== 'id' || new Set(cells).size < cells.length)))
  );
}

/** Whatever its header, a column tells sensors apart if the same labels come round at every time. */
function listsSensors(
  words: string,
  cells: string[],
  {rowsPerTime}: Surroundings,
): boolean {
  const round = cells.slice(0, rowsPerTime);
  return (
    rowsPerTime > 1 &&
    new Set(round).size === rowsPerTime &&
    cells.every((cell, row) => cell && cell === round[row % rowsPerTime]) &&
    !round.some(cell => /^[ap]m$|^\d\d?:\d\d$/i.test(cell)) &&
    !PART_OF_TIME.test(words)
  );
}

/** Whether a column's cells are labels, which could tell sensors apart whatever its header is. */
export function mayTellSensors(name: string, cells: string[]): boolean {
  const isText = cells[0] !== '' && !cells.some(isNumber);
  const {kind, unit} = quantityOf(name);
  const isCode =
    cells.every(cell => /^\d\w*$/.test(cell) || (cell && !isNumber(cell))) &&
    new Set(cells).size * 2 <= cells.length &&
    kind === 'other' &&
    unit === null;
  return (
    (isText || isCode) &&
    !namesPlainValue(name) &&
    !PART_OF_TIME.test(wordsOf(name)) &&
    (!SELDOM_SENSOR.test(wordsOf(name)) || namesQuantities(cells)) &&
    !cells.some(cell => STATE.test(cell) || WEEKDAY.test(cell)) &&
    !parseTimestamp(cells[0] ?? '')
  );
}

/** Row numbers: whole numbers that go up or down, mostly by one. */
export function countsRows(cells: string[]): boolean {
  const steps = cells
    .slice(1)
    .map((cell, row) => Number(cell) - Number(cells[row]));
  return (
    cells.every(isWhole) &&
    [1, -1].some(
      one => steps.filter(step => step === one).length * 2 > steps.length,
    )
  );
}

/** A logger may put its own name, such as `Freezer Temp`, over its row numbers. */
function isRowNumber(name: string, cells: string[], around: Surroundings) {
  const {kind, unit} = quantityOf(name);
  const countsEveryRow =
    (cells.length >= 8 || Number(cells[0]) <= 1) &&
    cells.every((cell, row) => Number(cell) === Number(cells[0]) + row);
  return (
    countsRows(cells) &&
    !namesPlainValue(name) &&
    (kind === 'other' ||
      (unit === null &&
        countsEveryRow &&
        around.numeric.some(column => column > 0)))
  );
}

export function roleOf(
  name: string,
  index: number,
  cells: string[],
  around: Surroundings,
): Role {
  const words = wordsOf(name);
  if (
    namesTime(name) &&
    cells.some(cell => parseTimestamp(cell) || isSerialDate(cell, name))
  ) {
    return 'ignored';
  }
  const holdsUnits = UNIT.test(words)
    ? !cells.some(isNumber) &&
      cells.some(cell => (around.hasPlainValue && cell) || knownUnit(cell))
    : cells.every(knownUnit) &&
      (!name || /^scale$/.test(words) || cells.some(cell => cell.length > 1));
  if (holdsUnits) {
    return 'unit';
  }
  // A reading that holds still also comes round, so numbers must stand before the readings.
  const mayBeLabel =
    !cells.some(isNumber) ||
    (around.numeric.some(column => column > index) &&
      !namesPlainValue(name) &&
      !/^(?:°|%)/.test(quantityOf(name).unit ?? ''));
  if (
    namesSensor(words, cells, around) ||
    (mayBeLabel && listsSensors(words, cells, around))
  ) {
    return 'sensor';
  }
  return namesBookkeeping(name) ||
    (index === 0 && isRowNumber(name, cells, around))
    ? 'ignored'
    : 'value';
}
