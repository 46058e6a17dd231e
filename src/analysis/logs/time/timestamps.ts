import {DAY} from 'tools/time';
import {parseClock, type Clock} from './clocks';
import {certainDate, parseDate, type WrittenDate} from './dates';
import {memoize} from '../cache';

/** One row's time, before the date order and the zone are known. */
export interface Timestamp extends Clock {
  date: WrittenDate;
  form: 'dateAndClock' | 'dateOnly' | 'epoch';
  /** The text before the clock, where a later row can be matched against it. */
  prefix?: string;
  /** The text after the clock, such as the year of `Wed Mar 4 10:20:30 2026`. */
  suffix?: string;
  /** Milliseconds in one unit of an epoch number. */
  scale?: number;
}

/** A number counts as a time only from 2000 to 2100, which also tells its unit. */
export const FIRST_EPOCH = Date.UTC(2000, 0, 1) - DAY;
export const LAST_EPOCH = Date.UTC(2100, 0, 1);
const EPOCH_SCALES = [1000, 1, 1e-3, 1e-6];
const EPOCH_DATE = certainDate(0);
const MAX_TIMESTAMP_LENGTH = 80;

const IN_FIGURES = /^\d+[-/.]\d+[-/.]\d+$/;

const knownDate = memoize(parseDate);

/** Rarer forms, each rewritten as a date followed by a clock with colons. */
const WITHOUT_COLONS: [RegExp, string][] = [
  // 20260304T102030 and 20260304102030
  [/^((?:19|20)\d{6})[T _-]?(\d\d)(\d\d)(\d\d)(?!\d)/, '$1 $2:$3:$4'],
  [/^((?:19|20)\d{6})[T _-]?(\d\d)(\d\d)(?!\d)/, '$1 $2:$3'],
  // 2026-03-04-10-20-30 and 2026_03_04_10_20
  [
    /^(\d{4}([-/_.])\d\d\2\d\d)[-/_.T ](\d\d)[-/_.](\d\d)[-/_.](\d\d)/,
    '$1 $3:$4:$5',
  ],
  [/^(\d{4}([-/_.])\d\d\2\d\d)[-/_.T ](\d\d)[-/_](\d\d)$/, '$1 $3:$4'],
  // 4.3.2026 10.20.30, 10h20m30s and 10時20分
  [/^(.{6,}[ T_]\d\d?)[.-](\d\d)[.-](\d\d)/, '$1:$2:$3'],
  [/^(.{6,} \d\d?)[h時时] ?(\d\d)[m分] ?(\d\d)[s秒]/, '$1:$2:$3'],
  [/^(.{6,} \d\d?)[.h時时](\d\d)(?!\d)分?/, '$1:$2'],
  // 2026-03-04 1020
  [/^(.{6,}[ T_]\d\d)(\d\d)(\d\d)$/, '$1:$2:$3'],
  [/^(.{6,}[ T_]\d\d)(\d\d)$/, '$1:$2'],
  // 4 Mar 2026 9 AM
  [/^(.{6,} \d\d?)( ?[ap]m)$/i, '$1:00$2'],
];
const OUT_OF_ORDER: [RegExp, string][] = [
  // 2026:03:04 10:20:30 and 04/Mar/2026:10:20:30
  [/^(\d{4}):(\d\d):(\d\d)/, '$1-$2-$3'],
  [/^([^:]+\d{4}):(?=\d\d:)/, '$1 '],
  // 2026/3/4 下午 3:20:30
  [/^(.+?) ?(?:上午|午前|오전) ?(.+)$/, '$1 $2 AM'],
  [/^(.+?) ?(?:下午|午後|오후) ?(.+)$/, '$1 $2 PM'],
  // Wed Mar 4 10:20:30 UTC 2026
  [/^([^:]+) (\d\d?:\d\d.*) (\d{4})$/, '$1 $3 $2'],
  // 10:20:30 04/03/2026
  [/^(\d\d?:[\d:.]+(?: ?[ap]m)?),? (.+)$/i, '$2 $1'],
];

function dateAndClock(text: string): Timestamp | null {
  const colon = text.indexOf(':');
  if (colon < 7) {
    return null;
  }
  const tens = text[colon - 2];
  const prefix = text.slice(0, colon - (tens >= '0' && tens <= '9' ? 2 : 1));
  const date = /\d$/.test(prefix) ? null : knownDate(prefix);
  const clock = date && parseClock(text.slice(prefix.length));
  return (
    clock && {
      date,
      time: clock.time,
      statesOffset: clock.statesOffset,
      form: 'dateAndClock',
      prefix,
    }
  );
}

function dateAlone(text: string): Timestamp | null {
  const date = knownDate(text);
  return date && {date, time: 0, statesOffset: false, form: 'dateOnly'};
}

/** Reads a cell by its usual spelling, and finds what stands around the clock in the cell itself. */
function respelled(cell: string, usual: string): Timestamp | null {
  const stamp = dateAndClock(usual);
  if (!stamp) {
    return null;
  }
  const around = cell.split(usual.slice(stamp.prefix?.length));
  const [prefix, suffix] = around.length === 2 ? around : [];
  return {...stamp, prefix, suffix};
}

function epoch(text: string): Timestamp | null {
  const count = /^\d{9,19}(?:[.,]\d+)?$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
  const scale = EPOCH_SCALES.find(
    unit => count * unit >= FIRST_EPOCH && count * unit < LAST_EPOCH,
  );
  return scale
    ? {
        date: EPOCH_DATE,
        time: Math.round(count * scale),
        statesOffset: true,
        form: 'epoch',
        scale,
      }
    : null;
}

/** Reads a cell as a date with or without a clock, or as an epoch number. */
export function parseTimestamp(cell: string): Timestamp | null {
  if (cell.length < 6 || cell.length > MAX_TIMESTAMP_LENGTH) {
    return null;
  }
  const usual = IN_FIGURES.test(cell) ? dateAlone(cell) : dateAndClock(cell);
  if (usual || !/[\d０-９]{2}/.test(cell)) {
    return usual;
  }
  const text = cell
    .normalize('NFKC')
    .replace(/^[\s="'[]+|[\s"'\]]+$/g, '')
    .replace(/^\/Date\((\d+)\)\/$|^@/, '$1')
    .replace(/^[#(<{*`|]+ ?(.*?) ?[#)>}*`|]+$/, '$1')
    .replace(/\s+/g, ' ');
  const counted = epoch(text);
  if (counted) {
    return counted;
  }
  const hasColon = text.includes(':');
  let stamp = hasColon ? respelled(cell, text) : dateAlone(text);
  for (const [form, usualForm] of hasColon ? OUT_OF_ORDER : WITHOUT_COLONS) {
    stamp ??= form.test(text)
      ? respelled(cell, text.replace(form, usualForm))
      : null;
  }
  return stamp;
}
