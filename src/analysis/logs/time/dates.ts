import {DAY} from 'tools/time';
import type {DateOrder} from '../types';

/** The midnight that a written date means in each order, as if in UTC; NaN if none. */
export interface WrittenDate extends Record<DateOrder, number> {
  text: string;
}

/** The starts of month names in English and the larger languages of Western Europe. */
const MONTHS = [
  /^(?:jan|jän|ene|gen)/,
  /^(?:feb|f[eé]v)/,
  /^(?:mar|mär|mrz|mrt|maa)/,
  /^(?:apr|avr|abr)/,
  /^(?:ma[yij]|mei|mag)/,
  /^(?:jun|juin|giu)/,
  /^(?:jul|juil|lug)/,
  /^(?:aug|ao[uû]|ago)/,
  /^(?:sep|set)/,
  /^(?:o[ckut]t)/,
  /^nov/,
  /^(?:d[eé][cz]|dic)/,
];

const NUMERIC = /^(\d{1,4})([-/._]) ?(\d\d?)\2 ?(\d{1,4})\.?$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const EAST_ASIAN = /^(\d{4})[年년] ?(\d\d?)[月월] ?(\d\d?)[日일]$/;
const WEEKDAY =
  /^(?:mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)[a-z]*\.?,? /;
const FILLER = /(\d)(?:st|nd|rd|th)\b| (?:de|of)(?= )/g;

function midnight(year: string, month: number, day: number): number {
  const short = Number(year);
  const full = year.length === 2 ? short + (short < 70 ? 2000 : 1900) : short;
  const time = Date.UTC(full, month - 1, day);
  const exists =
    month >= 1 && month <= 12 && day >= 1 && time < Date.UTC(full, month, 1);
  return exists && full >= 1900 && full < 2200 ? time : NaN;
}

export const certainDate = (time: number, text = ''): WrittenDate => ({
  text,
  dmy: time,
  mdy: time,
  ymd: time,
});

function namedMonthDate(text: string): number {
  const words = text.replace(WEEKDAY, '').replace(FILLER, '$1');
  const parts = words.match(/\d+|[a-zà-ü]+|[^-\s,./']/g) ?? [];
  const numbers = parts.filter(part => /^\d/.test(part));
  const name = parts.find(part => !/^\d/.test(part));
  if (parts.length !== 3 || numbers.length !== 2 || !name) {
    return NaN;
  }
  const month = MONTHS.findIndex(start => start.test(name)) + 1;
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return midnight(year, month, Number(day));
}

function readDate(text: string): WrittenDate {
  const plain = text.toLowerCase();
  const numeric = NUMERIC.exec(plain.replace(WEEKDAY, ''));
  if (numeric) {
    return inFigures(text, numeric[1], numeric[3], numeric[4]);
  }
  const yearFirst = COMPACT.exec(plain) ?? EAST_ASIAN.exec(plain);
  return yearFirst
    ? inFigures(text, yearFirst[1], yearFirst[2], yearFirst[3])
    : certainDate(namedMonthDate(plain), text);
}

function inFigures(
  text: string,
  first: string,
  second: string,
  third: string,
): WrittenDate {
  const ymd = midnight(first, Number(second), Number(third));
  return first.length === 4
    ? certainDate(ymd, text)
    : {
        text,
        dmy: midnight(third, Number(second), Number(first)),
        mdy: midnight(third, Number(first), Number(second)),
        ymd,
      };
}

/** A date in figures or with a month's name, if it exists in some order. */
export function parseDate(written: string): WrittenDate | null {
  const bare = NUMERIC.exec(written);
  const date = bare
    ? inFigures(written, bare[1], bare[3], bare[4])
    : readDate(
        written.replace(/(?:[\s,;:|/_@-]|T|\bat\b|\bum\b)+$/, '').trim(),
      );
  return Number.isNaN(date.dmy) && Number.isNaN(date.mdy) ? null : date;
}

/** Spreadsheets count days from 30 December 1899. */
export const fromSerialDays = (days: number) =>
  Math.round(((days - 25_569) * DAY) / 1000) * 1000;
