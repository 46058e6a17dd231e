import {isOldReading} from 'devices/health';
import type {Verdict} from 'devices/readingWords';
import {selectBounds} from './monitors';
import type {Reading} from 'protocol/replies';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {SECOND} from 'tools/time';

/** How a reading stands against its limits. An old one is only ever called old. */
export function selectVerdict(
  state: RootState,
  serial: string,
  {key, value}: Reading,
  now: number,
): Verdict {
  const words = strings.devices.reading;
  const status = state.statuses[serial];
  const online = state.presence[serial];
  if (status && (!online || isOldReading(status, now))) {
    const age = Math.max(SECOND, now - status.readingAt);
    const tone = online ? 'warning' : 'muted';
    return {tone, word: words.old(formatDuration(age))};
  }
  if (value === null) {
    return {tone: 'warning', word: words.unreadable};
  }
  const bounds = selectBounds(state, serial, key, status?.readingAt ?? now);
  const high = Math.min(...bounds.map(one => one.high ?? Infinity));
  const low = Math.max(...bounds.map(one => one.low ?? -Infinity));
  if (value > high || value < low) {
    return {tone: 'alarm', word: value > high ? words.above : words.below};
  }
  if (value === high || value === low) {
    return {tone: 'warning', word: words.atLimit};
  }
  return Number.isFinite(high) || Number.isFinite(low)
    ? {tone: 'good', word: words.inRange}
    : {tone: 'info', word: words.live};
}
