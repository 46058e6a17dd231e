import {DAY, HOUR, MINUTE, SECOND} from 'tools/time';
import {findZone} from 'tools/zone';
import {memoize} from '../cache';

/** Zone abbreviations with one meaning, in hours. CST, IST and the like have several. */
const ABBREVIATIONS = new Map(
  Object.entries({
    ...{Z: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, CET: 1, MEZ: 1},
    ...{CEST: 2, MESZ: 2, EET: 2, EEST: 3, SAST: 2, JST: 9, AEST: 10},
    ...{AEDT: 11, NZST: 12, NZDT: 13, EDT: -4, EST: -5, CDT: -5},
    ...{MDT: -6, MST: -7, PDT: -7, PST: -8},
  }),
);

/** The offset that `Z`, `CEST`, `+0200` or `GMT-04:00` states, in milliseconds. */
export function parseOffset(text: string): number | undefined {
  const plain = text.replace(/\s/g, '').replace('−', '-').toUpperCase();
  const hours = ABBREVIATIONS.get(plain);
  if (hours !== undefined) {
    return hours * HOUR;
  }
  return /^(?:UTC|GMT)?[+-]\d/.test(plain)
    ? findZone(plain)?.offsetAt(0)
    : undefined;
}

const ENDING =
  /^\s*(?:([AaPp])\.?\s?[Mm]\b\.?|(dop|vorm)\.|(odp|nachm)\.)?\s*((?:UTC|GMT)?\s?[+−-]\d[\d:]*|[A-Z]{3,5}|[Zz]|utc|gmt|Uhr|h(?:rs)?)?\s*(?:[[(][^\])]*[\])]|[A-Z]{3,5})?\s*$/;
const MAX_CLOCK_LENGTH = 64;

/** What follows the figures: AM or PM, then an offset. */
const parseEnding = memoize(text => {
  const match = ENDING.exec(text);
  // The `-4` of `08:00 -4,5` starts a reading, and is no offset.
  if (!match || /(?:^|[^TC])\s[+−-]\d\d?\s*$/.test(text)) {
    return null;
  }
  const [, letter, morning, afternoon, zone = ''] = match;
  const offset = parseOffset(zone);
  const half = morning ? 'a' : afternoon ? 'p' : letter?.toLowerCase();
  return offset === undefined && /\d/.test(zone) ? null : {half, offset};
});

const parseMinute = memoize(text => {
  const match = /^\s*(\d\d?):([0-5]\d)$/.exec(text);
  return match && Number(match[1]) * HOUR + Number(match[2]) * MINUTE;
});

const parseSecond = memoize(text =>
  /^:(?:[0-5]\d|60)$/.test(text) ? Number(text.slice(1)) * SECOND : null,
);

export interface Clock {
  /** Milliseconds from the date's midnight, less the offset if one is stated. */
  time: number;
  statesOffset: boolean;
}

/** A time of day such as `9:05`, `09:05:30.250Z` or `9:05:30 p.m. +02:00`. */
export function parseClock(text: string): Clock | null {
  if (text.length > MAX_CLOCK_LENGTH) {
    return null;
  }
  // Firmware that prints each figure apart writes 08:05:00 as `8:5:0`.
  return (
    readClock(text) ??
    (/^\s*\d\d?:\d\d?:\d/.test(text)
      ? readClock(text.replace(/:(\d)(?!\d)/g, ':0$1'))
      : null)
  );
}

function readClock(text: string): Clock | null {
  let at = text.indexOf(':') + 3;
  let time = parseMinute(text.slice(0, at)) ?? NaN;
  if (text[at] === ':') {
    time += parseSecond(text.slice(at, (at += 3))) ?? NaN;
    if (text[at] === '.' || text[at] === ',' || text[at] === ':') {
      for (let worth = 100; ; worth = (worth / 10) | 0) {
        const digit = text.charCodeAt(++at) - 48;
        if (!(digit >= 0 && digit <= 9)) {
          break;
        }
        time += digit * worth;
      }
    }
  }
  const ending = parseEnding(text.slice(at));
  if (!ending || !(time <= DAY)) {
    return null;
  }
  if (ending.half && time < 13 * HOUR) {
    time = (time % (12 * HOUR)) + (ending.half === 'p' ? 12 * HOUR : 0);
  }
  return {
    time: time - (ending.offset ?? 0),
    statesOffset: ending.offset !== undefined,
  };
}
