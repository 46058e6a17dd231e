import {isOldReading, type Verdict} from 'devices';
import {selectEvaluationState} from './state';
import {selectDeviceTime, selectReadingAt} from 'history';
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
  phoneTime: number,
): Verdict {
  const now = selectDeviceTime(state, serial, phoneTime);
  const readingAt = selectReadingAt(state, serial) ?? now;
  const words = strings.devices.reading;
  const status = state.statuses[serial];
  const online = state.presence[serial];
  if (!status || !online || isOldReading(status, now)) {
    const age = Math.max(SECOND, now - readingAt);
    const tone = online ? 'warning' : 'muted';
    return {tone, word: words.old(formatDuration(age))};
  }
  if (value === null) {
    return {tone: 'warning', word: words.unreadable};
  }
  const monitors = selectEvaluationState(state, serial).monitors.filter(
    ({reading}) => reading === key,
  );
  const [episode] = monitors.flatMap(({ongoing}) => ongoing);
  if (episode) {
    return {
      tone: 'alarm',
      word: episode.rule.side === 'high' ? words.above : words.below,
    };
  }
  return monitors.length > 0
    ? {tone: 'good', word: words.inRange}
    : {tone: 'info', word: words.live};
}
