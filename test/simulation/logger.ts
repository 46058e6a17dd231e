/** The readings that a scenario's logger produces, live and in its files. */
import {bytesOf} from 'simulator/transport';
import type {Reading} from './oracle';
import type {Boot, Probe, Scenario, Upset} from './scenario';
import {DAY, isWithin, MINUTE} from './standards';

/** One value for each probe. */
export interface Sample {
  /** By the logger's own clock. */
  stamp: number;
  values: (number | null)[];
}

export interface Row {
  index: number;
  stamp: number;
  /** By probe; null where the cell is empty. */
  logged: (Reading | null)[];
  /** The true time. */
  writtenAt: number;
  intervalMs: number;
  file: string;
  line: string;
}

// In Jest, each look at a global is slow.
const {PI, abs, ceil, floor, max, min, round, sin} = Math;

const CYCLE_MS = 47 * MINUTE;
const WARMING_MS = 40 * MINUTE;

function effectOf({start, end, by, recoveryMs}: Upset, time: number) {
  if (time <= start || time >= end + recoveryMs) {
    return 0;
  }
  const reached = (min(time, end) - start) / min(end - start, WARMING_MS);
  return by * min(1, reached) * (1 - max(0, time - end) / recoveryMs);
}

function valueAt(probe: Probe, now: number): number | null {
  if (probe.silent.some(span => isWithin(now, span))) {
    return null;
  }
  const time = probe.stuck.find(span => isWithin(now, span))?.start ?? now;
  let [warmest, coldest] = [0, 0];
  for (const upset of probe.upsets) {
    const effect = effectOf(upset, time);
    warmest = max(warmest, effect);
    coldest = min(coldest, effect);
  }
  const cycle = 0.7 * sin((2 * PI * time) / CYCLE_MS);
  const noise = 0.08 * sin(floor(time / 1000) ** 2 % 9973);
  const scale = 10 ** probe.decimals;
  return (
    round((probe.usual + cycle + noise + warmest + coldest) * scale) / scale + 0
  );
}

export const labelOf = ({key}: Probe) => `Probe ${key.slice(1)}`;

/** Local times follow the zone that the process is in. */
function stampText(stamp: number, style: Scenario['stamps']) {
  const isUtc = style.startsWith('utc');
  const offset = isUtc ? 0 : -new Date(stamp).getTimezoneOffset() * MINUTE;
  const wall = new Date(stamp + offset).toISOString().slice(0, 19);
  if (!style.endsWith('Stated')) {
    return wall.replace('T', ' ');
  }
  const size = new Date(abs(offset)).toISOString().slice(11, 16);
  return wall + (isUtc ? 'Z' : (offset < 0 ? '-' : '+') + size);
}

export type Logger = ReturnType<typeof createLogger>;

export function createLogger(scenario: Scenario) {
  const {month, probes, boots, rotation, visits} = scenario;
  const rate = 1 + scenario.gainMs / DAY;
  const stampOf = (boot: Boot, time: number) =>
    month.start + boot.aheadMs + (time - month.start) * rate;
  const timeOf = (boot: Boot, stamp: number) =>
    round(month.start + (stamp - month.start - boot.aheadMs) / rate);
  const valuesAt = (time: number) => probes.map(probe => valueAt(probe, time));
  const lastBoot = (time: number) =>
    boots.filter(({start}) => start <= time).at(-1)!;

  function fileFor(stamp: number, date: string, boot: number) {
    const part = {
      daily: `-${date.slice(0, 10)}`,
      weekly: `-w${floor(stamp / DAY / 7)}`,
      monthly: `-${date.slice(0, 7)}`,
      never: '',
      ring: '',
    }[rotation];
    return `log${part}${scenario.newFileAtBoot ? `-${boot}` : ''}.csv`;
  }

  /** In the order in which they were written. */
  const rows: Row[] = [];
  boots.forEach((boot, count) => {
    const {intervalMs, phaseMs} = boot;
    const end = stampOf(boot, min(boot.end, visits.at(-1)!.end));
    const first = ceil((stampOf(boot, boot.start) - phaseMs) / intervalMs);
    for (
      let stamp = first * intervalMs + phaseMs;
      stamp < end;
      stamp += intervalMs
    ) {
      const writtenAt = timeOf(boot, stamp);
      const values = valuesAt(writtenAt);
      const date = stampText(stamp, scenario.stamps);
      const cells = values.map((value, at) =>
        value?.toFixed(probes[at].decimals),
      );
      const file = fileFor(stamp, date, count);
      rows.push({
        index: rows.length,
        stamp,
        logged: values.map(value =>
          value === null
            ? null
            : {time: stamp, value, intervalMs, isPoll: false},
        ),
        writtenAt,
        intervalMs,
        file,
        line: `${date},${cells.join(',')}\r\n`,
      });
    }
  });
  // Where the interval changes, a row whose spacing is already the new one belongs to the new run.
  rows.forEach((row, index) => {
    const {stamp = NaN, intervalMs = NaN} = rows[index + 1] ?? {};
    if (
      intervalMs > row.intervalMs &&
      abs((stamp - row.stamp) / intervalMs - 1) <= 0.1
    ) {
      row.logged = row.logged.map(
        reading => reading && {...reading, intervalMs},
      );
    }
  });
  const header = `Time,${probes.map(probe => `${labelOf(probe)} (°C)`).join(',')}\r\n`;

  /** The rows on its card, by file. A ring drops rows, and any other logger whole files. */
  function cardAt(time: number) {
    const card = new Map<string, Row[]>();
    const oldest = time - scenario.keptMs;
    for (const row of rows) {
      if (
        row.writtenAt <= time &&
        (rotation !== 'ring' || row.writtenAt > oldest)
      ) {
        card.get(row.file)?.push(row) ?? card.set(row.file, [row]);
      }
    }
    return [...card.values()].filter(file => file.at(-1)!.writtenAt > oldest);
  }

  const whole = new Map<string, {last: Row; bytes: Uint8Array}>();
  function bytesFor(file: Row[]) {
    const last = file.at(-1)!;
    if (whole.get(last.file)?.last !== last || rotation === 'ring') {
      const bytes = bytesOf(header + file.map(({line}) => line).join(''));
      whole.set(last.file, {last, bytes});
    }
    return whole.get(last.file)!.bytes;
  }

  return {
    rows,
    isOn: (time: number) => time < lastBoot(time).end,
    /** Whether a probe has been near its usual temperature for an hour, and stays so for another. */
    isCalm: (probe: number, time: number) =>
      Array.from({length: 121}, (_, minute) =>
        valueAt(probes[probe], time + (minute - 60) * MINUTE),
      ).every(
        value => value !== null && abs(value - probes[probe].usual) < 2.4,
      ),
    clockAt: (time: number) => stampOf(lastBoot(time), time),

    /** The reading that a poll gets. */
    sampleAt(time: number): Sample {
      const boot = lastBoot(time);
      const {sampleMs} = scenario;
      const stamp = floor(stampOf(boot, time) / sampleMs) * sampleMs;
      return {stamp, values: valuesAt(timeOf(boot, stamp))};
    },

    /** Each file as it is served, with its whole rows and any that is half written. */
    filesAt(time: number, lastRowWritten = 1) {
      return cardAt(time).map((file, index, all) => {
        const last = file.at(-1)!;
        const share = index === all.length - 1 ? lastRowWritten : 1;
        const missing = ceil(last.line.length * (1 - share));
        const bytes = bytesFor(file);
        return {
          name: last.file,
          modifiedAt: last.stamp,
          bytes: bytes.subarray(0, bytes.length - missing),
          rows: missing > 0 ? file.slice(0, -1) : file,
          /** The rows that begin within its first bytes. Of the last, some cells may be whole. */
          rowsWithin(length: number) {
            let end = bytesOf(header).length;
            return file.filter(
              ({line}) => (end += line.length) - line.length < length,
            );
          },
          /** Only its line end is missing, so a reader may take it. */
          unended: missing > 0 && missing <= 2 ? [last] : [],
        };
      });
    },
  };
}
