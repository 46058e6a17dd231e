import type {Steps} from 'tools/steps';
import {holdEnd, type Series} from './series';

export interface Threshold {
  side: 'low' | 'high';
  limit: number;
  /** How far back inside the limit a reading must come to end a breach. */
  margin: number;
  delayMs: number;
}

/** A time beyond a limit that outlasted the delay. */
export interface Breach {
  start: number;
  /** Null while it goes on. */
  end: number | null;
  peak: number;
}

const beyondBy = ({side, limit}: Threshold, value: number) =>
  side === 'high' ? value - limit : limit - value;

export const isBeyond = (threshold: Threshold, value: number) =>
  beyondBy(threshold, value) > 0;

export const isClear = (threshold: Threshold, value: number) =>
  beyondBy(threshold, value) + threshold.margin <= 1e-9;

const ROWS_A_STEP = 8192;

/** The delay counts known time beyond the limit without a break; a gap neither counts nor resets it. */
export function* findBreaches(
  series: Series,
  threshold: Threshold,
): Steps<Breach[]> {
  const {times, values} = series;
  const breaches: Breach[] = [];
  let run: (Breach & {lasted: number}) | undefined;
  let open: Breach | undefined;
  for (let row = 0; row < times.length; row++) {
    const value = values[row];
    if (isBeyond(threshold, value)) {
      run ??= {start: times[row], end: null, peak: value, lasted: 0};
      // Nothing is known yet of the time after the last reading.
      run.lasted +=
        row + 1 < times.length ? holdEnd(series, row) - times[row] : 0;
      const current = open ?? run;
      if (beyondBy(threshold, value) > beyondBy(threshold, current.peak)) {
        current.peak = value;
      }
      if (!open && run.lasted >= threshold.delayMs) {
        open = {start: run.start, end: null, peak: run.peak};
        breaches.push(open);
      }
    } else {
      run = undefined;
      if (open && isClear(threshold, value)) {
        open.end = times[row];
        open = undefined;
      }
    }
    if (row % ROWS_A_STEP === 0) {
      yield row / times.length;
    }
  }
  return breaches;
}
