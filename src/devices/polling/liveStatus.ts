import type {DeviceStatus} from 'protocol/replies';
import {MINUTE} from 'tools/time';
import type {LiveStatus} from '../state';

/** A clock that was never set starts in 1970 or 2000. */
const EARLIEST_READING = Date.UTC(2020, 0, 1);
const CLOCK_SLACK_MS = 5 * MINUTE;

export function toLiveStatus(
  {rssi, power, batteryPct, wifiState, readings, readingAt}: DeviceStatus,
  receivedAt: number,
): LiveStatus {
  const stated = readingAt ?? receivedAt;
  const clockIsWrong =
    readingAt !== null &&
    (stated < EARLIEST_READING || stated > receivedAt + CLOCK_SLACK_MS);
  return {
    rssi,
    power,
    batteryPct,
    wifiState,
    readings,
    receivedAt,
    readingAt: clockIsWrong ? receivedAt : Math.min(stated, receivedAt),
    clockIsWrong,
  };
}
