import {knownUnit} from 'analysis/units';
import {
  namesBookkeeping,
  namesPlainValue,
  namesTime,
  quantityOf,
  wordsOf,
} from './headings';
import {isNumber} from './numbers';
import {parseStamp} from './stamps';
import {isSerialDate} from './timeColumns';

/** What a column is for, when it is not the row's time. */
export type Role = 'value' | 'unit' | 'sensor' | 'ignored';

/** What the rest of the table shows. */
export interface Surroundings {
  /** It has a column such as `Value`, so other cells must say what was measured. */
  hasPlainValue: boolean;
  /** Neighbouring rows share a time, as they do with several sensors. */
  repeatsTimes: boolean;
}

const UNIT = /^(?:.* )?(?:units?|uom|einheit|unit of measurement)$/;
const SENSOR =
  /^(?:entity|sensor|device|probe|channel|logger|tank|metric|parameter|variable|quantity|topic|field|key|serial)(?: (?:id|name|no|number))?$/;
const SENSOR_BESIDE_VALUE = /^(?:name|label|type|id|location|measurement|tag)$/;
const STATE =
  /^(?:ok|good|normal|err(?:or)?|fault|nan|null|n\/a|full|empty|low|high|on|off|true|false)$/i;

const isWhole = (cell: string) => /^\d+$/.test(cell);

function namesSensor(
  words: string,
  cells: string[],
  around: Surroundings,
): boolean {
  const isText = cells.every(
    cell => cell && !isNumber(cell) && !STATE.test(cell),
  );
  if (SENSOR.test(words)) {
    const numbered =
      words.includes(' ') || around.hasPlainValue || around.repeatsTimes;
    return isText || (numbered && cells.every(cell => /^\d\w*$/.test(cell)));
  }
  return (
    isText &&
    SENSOR_BESIDE_VALUE.test(words) &&
    (around.repeatsTimes ||
      (around.hasPlainValue &&
        (words !== 'id' || new Set(cells).size < cells.length)))
  );
}

/** Row numbers: a first column that goes up or down, mostly by one. */
function countsRows(name: string, cells: string[]): boolean {
  const steps = cells
    .slice(1)
    .map((cell, row) => Number(cell) - Number(cells[row]));
  return (
    cells.every(isWhole) &&
    [1, -1].some(
      one => steps.filter(step => step === one).length * 2 > steps.length,
    ) &&
    !namesPlainValue(name) &&
    quantityOf(name).kind === 'other'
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
    cells.some(cell => parseStamp(cell) || isSerialDate(cell, name))
  ) {
    return 'ignored';
  }
  const holdsUnits = UNIT.test(words)
    ? !cells.some(isNumber) &&
      cells.some(cell => (around.hasPlainValue && cell) || knownUnit(cell))
    : !name && cells.every(knownUnit);
  if (holdsUnits) {
    return 'unit';
  }
  if (namesSensor(words, cells, around)) {
    return 'sensor';
  }
  return namesBookkeeping(name) || (index === 0 && countsRows(name, cells))
    ? 'ignored'
    : 'value';
}
