import type {Display} from 'analysis/display';
import type {
  AmountUnit,
  Contents,
  DayUse,
  Figure,
  TankSetup,
} from 'analysis/tanks';
import {strings} from 'strings';
import {formatDuration, formatNumber} from 'tools/format';
import {MINUTE} from 'tools/time';
import type {TankNow} from './selectors';

const words = strings.tanks;

export const unitOf = ({litres}: Contents): AmountUnit =>
  litres === null ? '%' : 'L';

export const shapeName = (shape: TankSetup['shape']) =>
  shape === 'capacity'
    ? words.setup.tiles.capacity
    : strings.tankFindings.shapes[shape];

function daysLeftText(days: number): string {
  if (days < 1) {
    return days > 0 ? words.underADay : words.noneLeft;
  }
  return days > 365 ? words.overAYear : words.daysLeft(Math.round(days));
}

function fullInText(fullAt: number | null) {
  if (fullAt === null) {
    return words.filling.plain;
  }
  const minutes = Math.round((fullAt - Date.now()) / MINUTE);
  return minutes < 1
    ? words.filling.fullNow
    : words.filling.fullIn(formatDuration(minutes * MINUTE));
}

/** When the tank will be full or, while it is not filling, how long its water lasts. */
export function outlookText({filling, hoursLeft, daysLeft}: TankNow) {
  if (filling) {
    return fullInText(filling.fullAt);
  }
  if (hoursLeft !== null && hoursLeft > 0 && hoursLeft < 72) {
    return words.hoursLeft(Math.round(hoursLeft));
  }
  return daysLeft.ok ? daysLeftText(daysLeft.value) : undefined;
}

/** More than the tank holds is not given in percent. */
export const usedText = (amount: number, display: Display) =>
  display.unit === '%' && amount >= 100
    ? words.tankfuls(formatNumber(amount / 100, 1))
    : display.rounded(amount);

/** A figure in words, or the reason why there is none. */
export const figureText = <Value>(
  figure: Figure<Value>,
  text: (value: Value) => string,
) =>
  figure.ok ? text(figure.value) : strings.tankFindings.missing[figure.failure];

/** Why a day's use is missing or less than sure. */
export function dayNote({used, partial, estimated}: DayUse) {
  if (!used.ok) {
    return strings.tankFindings.missing[used.failure];
  }
  return partial
    ? words.use.partial
    : estimated
      ? words.use.estimated
      : undefined;
}
