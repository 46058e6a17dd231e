import {isNoReading} from 'analysis/noReading';
import {kindOfUnit, knownUnit} from 'analysis/units';
import type {DeviceStatus, Reading} from 'protocol/replies';
import {DAY} from 'tools/time';
import type {LiveStatus} from '../state';

/** A clock that was never set starts in 1970 or 2000. */
const EARLIEST_READING = Date.UTC(2020, 0, 1);
/** Up to here it may be the phone that is behind, and the device's log is on the device's clock. */
const FURTHEST_AHEAD_MS = 31 * DAY;

function blankFault(reading: Reading, before: Reading[] = []): Reading {
  const {key, value} = reading;
  const unit = knownUnit(reading.unit) ?? reading.unit;
  const beside = before.find(one => one.key === key)?.value ?? undefined;
  return value !== null && isNoReading(value, kindOfUnit(unit), unit, beside)
    ? {...reading, value: null}
    : reading;
}

export function toLiveStatus(
  {rssi, power, batteryPct, wifiState, readings, readingAt}: DeviceStatus,
  receivedAt: number,
  before?: Pick<LiveStatus, 'readings'>,
): LiveStatus {
  const stated = readingAt ?? receivedAt;
  const clockIsWrong =
    readingAt !== null &&
    (stated < EARLIEST_READING || stated > receivedAt + FURTHEST_AHEAD_MS);
  return {
    rssi,
    power,
    batteryPct,
    wifiState,
    readings: readings.map(reading => blankFault(reading, before?.readings)),
    receivedAt,
    readingAt: clockIsWrong ? receivedAt : stated,
    clockIsWrong,
  };
}
