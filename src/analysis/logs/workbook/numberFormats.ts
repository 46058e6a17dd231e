/** A workbook keeps dates, clocks and percentages as plain numbers, and only a cell's format tells. */
import {knownUnit} from 'analysis/units';
import {fromSerialDays} from '../time/dates';

export type CellWriter = (value: string) => string;

/** The days from 30 December 1899 to 1 January 1904, where old Macs start counting. */
const MAC_EPOCH_DAYS = 1462;
const LAST_DAY = 110_000;
const LITERAL = /"([^"]*)"|\\(.)/g;

/** Formats that a workbook names only by their number. */
function builtInFormat(id: number): string {
  const within = (first: number, last: number) => id >= first && id <= last;
  if (within(14, 22) || within(27, 36) || within(45, 47) || within(50, 58)) {
    return 'ymd';
  }
  return within(9, 10) ? '0%' : '';
}

/** 4.1 is saved as 4.0999999999999996, and a sum may be a hair off a limit. */
const asShown = (value: number) => String(Number(value.toPrecision(15)));

/** A text cell's `1.234` may be in thousands, but a number's is not. */
export const unmistakable = (value: string) =>
  /\.\d{3}$/.test(value) ? `${value}0` : value;

/** Writes the numbers of one format as a text file would. */
export function writerFor(
  id: number,
  customFormat: string | undefined,
  startsIn1904: boolean,
): CellWriter {
  const [format] = (customFormat ?? builtInFormat(id)).split(';');
  const codes = format.replace(LITERAL, '').replace(/\[[^\]]*\]|[_*]./g, '');
  if (/[ymdhs]/i.test(codes) && !/[0#]\.|#|general|standard/i.test(codes)) {
    return value => {
      const days = Number(value);
      if (!(days >= 0 && days < LAST_DAY)) {
        return value;
      }
      const time = fromSerialDays(days + (startsIn1904 ? MAC_EPOCH_DAYS : 0));
      return days === 1
        ? '24:00:00'
        : new Date(time).toISOString().slice(days < 1 ? 11 : 0, 19);
    };
  }
  if (codes.includes('%')) {
    return value => `${unmistakable(asShown(Number(value) * 100))}%`;
  }
  const unit = knownUnit(
    Array.from(format.matchAll(LITERAL), match => match[1] ?? match[2]).join(
      '',
    ),
  );
  return value =>
    unmistakable(value.length > 15 ? asShown(Number(value)) : value) +
    (unit ? ` ${unit}` : '');
}
