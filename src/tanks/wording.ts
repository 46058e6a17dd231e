import type {
  AmountUnit,
  Contents,
  DayUse,
  Figure,
  Inflow,
} from 'analysis/tanks';
import {strings} from 'strings';
import {formatNumber} from 'tools/format';

const words = strings.tanks;

export const unitOf = ({litres}: Contents): AmountUnit =>
  litres === null ? '%' : 'L';

/** `2,480 L` or `62%` */
export function amountText(amount: number, unit: AmountUnit, decimals = 0) {
  const number = formatNumber(amount, decimals);
  return unit === '%' ? `${number}%` : `${number} L`;
}

/** For use and rates, where a small amount needs its decimals. */
export const flowText = (amount: number, unit: AmountUnit) =>
  amountText(
    amount,
    unit,
    amount >= 9.95 ? 0 : amount >= 0.095 || amount < 0.005 ? 1 : 2,
  );

export function daysLeftText(days: number): string {
  if (days < 1) {
    return days > 0 ? words.underADay : words.noneLeft;
  }
  return days > 365 ? words.overAYear : words.daysLeft(Math.round(days));
}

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

export const refillText = ({amount}: Inflow, unit: AmountUnit) =>
  `+${amountText(amount, unit)}`;
