/** The whole site at a glance. */
import {devices, isOldReading, selectIsAway} from 'devices';
import {selectDeviceTime, selectSeries} from 'history';
import {selectEvaluationState} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';

const words = strings.watch.status;

/** Gravest first. */
const CONDITIONS = [
  'tooWarm',
  'tooCold',
  'outOfRange',
  'notAnswering',
  'attention',
  'checking',
  'inRange',
  'notHere',
] as const;

export const selectMonitored = (app: AppContext, state: RootState) =>
  Object.keys(devices.all(state)).filter(serial =>
    app.services.monitors.isMonitored(state, serial),
  );

/** Whether the phone is on a network where a monitored device has answered. */
export const selectIsOnSite = (app: AppContext, state: RootState) =>
  state.onWifi !== false &&
  selectMonitored(app, state).some(serial => state.answeredHere[serial]);

function conditionOf(
  app: AppContext,
  state: RootState,
  serial: string,
): (typeof CONDITIONS)[number] {
  const status = state.statuses[serial];
  if (selectIsAway(state, serial)) {
    return 'notHere';
  }
  if (!state.presence[serial] || !status) {
    return state.presence[serial] === false ? 'notAnswering' : 'checking';
  }
  const evaluation = selectEvaluationState(state, serial);
  const out = evaluation.monitors.find(({ongoing}) => ongoing.length > 0);
  if (out) {
    const isTemperature =
      selectSeries(state, serial, out.reading)?.kind === 'temperature';
    return !isTemperature
      ? 'outOfRange'
      : out.ongoing[0].rule.side === 'high'
        ? 'tooWarm'
        : 'tooCold';
  }
  const isUnread = (key: string) =>
    status.readings.some(
      reading => reading.key === key && reading.value === null,
    );
  if (
    evaluation.status === 'failed' ||
    isOldReading(status, selectDeviceTime(state, serial, Date.now())) ||
    evaluation.monitors.some(({reading}) => isUnread(reading)) ||
    app.services.monitors
      .badgesOf(state, serial)
      .some(({tone}) => tone === 'alarm' || tone === 'warning')
  ) {
    return 'attention';
  }
  // With no evaluated monitor, as on a tank that has no size yet, nothing is known to be in range.
  return evaluation.monitors.length > 0
    ? 'inRange'
    : evaluation.status === 'due'
      ? 'checking'
      : 'attention';
}

/** `1 too warm · 4 in range` */
export function selectStatusText(app: AppContext, state: RootState): string {
  const monitored = selectMonitored(app, state);
  if (monitored.length === 0) {
    return words.nothing;
  }
  const conditions = monitored.map(serial => conditionOf(app, state, serial));
  const isLooking = state.onWifi !== false && conditions.includes('checking');
  if (!selectIsOnSite(app, state) && !isLooking) {
    return words.away;
  }
  return CONDITIONS.flatMap(condition => {
    const count = conditions.filter(one => one === condition).length;
    return count > 0 ? words[condition](count) : [];
  }).join(' · ');
}
