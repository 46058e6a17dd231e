import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  getTemperatureUnit,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type {Region} from 'tools/region';
import {getWeekStartByRegion} from 'weekstart';

/** From Unicode's CLDR. */
const LETTER_PAPER = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Whether the system writes anything before the day of `22 Nov`. */
const writesMonthFirst = (locale: string) =>
  /^\D.*22|^11/.test(
    new Intl.DateTimeFormat(locale, {month: 'short', day: 'numeric'})
      .format(new Date(2033, 10, 22, 12))
      .replace(/[\u200e\u200f]/g, ''),
  );

/** The library has a browser side, so this file needs no twin. */
export function readRegion(): Region {
  const country = getCountry();
  const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
  const decimalMark = decimalSeparator === ',' ? ',' : '.';
  return {
    decimalMark,
    // The app's digits are Latin, so another script's mark becomes a space that does not break.
    groupMark:
      /^[.,'’]$/.test(groupingSeparator) && groupingSeparator !== decimalMark
        ? groupingSeparator
        : '\u00a0',
    clock: uses24HourClock() ? 24 : 12,
    monthFirst: writesMonthFirst(`${getLocales()[0].languageCode}-${country}`),
    firstWeekday: (getWeekStartByRegion(country) + 6) % 7,
    paper: LETTER_PAPER.includes(country) ? 'letter' : 'a4',
    fahrenheit: getTemperatureUnit() === 'fahrenheit',
    metric: usesMetricSystem(),
  };
}
