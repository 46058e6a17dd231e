import {holdEnd} from 'analysis/series';
import {statusReceived} from 'devices/state';
import {MINUTE} from 'tools/time';
import {startTestApp} from '../../../test/app';
import {readSeries} from '../read';
import {takeDownloadedFile} from '../sources';

export const SERIAL = 'L-1';
export const T0 = Date.UTC(2026, 2, 2);
export const ALL_TIME = {start: 0, end: Infinity};
export const LOGGED = 'log:Temp (°C)';

export const at = minute => T0 + minute * MINUTE;

/** `0:5 10:9` as pairs of minute and value. */
export const pairs = text =>
  text.split(' ').map(pair => pair.split(':').map(Number));

export const csv = (rows, header = 'Time,Temp (°C)') =>
  `${header}\n` +
  (typeof rows === 'string' ? pairs(rows) : rows)
    .map(
      ([minute, ...cells]) =>
        `${new Date(at(minute)).toISOString()},${cells}\n`,
    )
    .join('');

export const written = ({times, values}) =>
  Array.from(
    times,
    (time, index) => `${(time - T0) / MINUTE}:${values[index]}`,
  ).join(' ');

/** The unknown stretches between readings, in minutes. */
export const gapsOf = series =>
  Array.from(series.times.subarray(1), (next, index) => [
    holdEnd(series, index),
    next,
  ])
    .filter(([start, end]) => start < end)
    .map(gap => gap.map(time => (time - T0) / MINUTE));

export function withHelpers(running) {
  const {app, platform} = running;
  return {
    ...running,
    disk: platform.disk,
    restart: async () => withHelpers(await running.restart()),
    async take(name, text, modifiedAt = null) {
      await platform.disk.write('download', Buffer.from(text));
      const taken = await takeDownloadedFile(app, SERIAL, {
        path: 'download',
        name,
        modifiedAt,
      });
      await platform.disk.remove('download');
      return taken;
    },
    poll(minute, value, {unit = '°C', readingAt = at(minute), more = []} = {}) {
      const readings = [{key: 'temp', label: 'Fridge', value, unit}, ...more];
      const status = {
        readings,
        readingAt,
        receivedAt: at(minute),
        clockIsWrong: false,
      };
      app.dispatch(statusReceived({serial: SERIAL, status}));
    },
    read: (key = LOGGED, period = ALL_TIME, options = undefined) =>
      readSeries(app, SERIAL, key, period, options),
  };
}

export const startHistory = async (options = {}) =>
  withHelpers(await startTestApp(options));
