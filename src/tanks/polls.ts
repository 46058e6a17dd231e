/** Each tank's latest polls. Their median is the live level, and costs no analysis. */
import type {Point} from 'analysis/series';
import {statusReceived} from 'devices/state';
import {historyChanged} from 'history/state';
import {quantile} from 'analysis/tanks/numbers';
import {shallowEqual} from 'react-redux';
import type {AppContext} from 'runtime/context';
import {MINUTE} from 'tools/time';
import {selectIsTank, selectLevelReading} from './selectors';
import {liveLevelChanged} from './state';

const KEPT = 9;
const KEPT_FOR = 5 * MINUTE;
const READINGS_TO_OUTVOTE = 3;

interface Poll extends Point {
  key: string;
  unit: string;
  receivedAt: number;
}

function notePoll(
  app: AppContext,
  allPolls: Map<string, Poll[]>,
  serial: string,
): void {
  const state = app.getState();
  const status = state.statuses[serial];
  const reading = selectLevelReading(state, serial);
  let level;
  if (status && reading && reading.value !== null) {
    const {key, unit, value} = reading;
    const {readingAt: time, receivedAt} = status;
    const polls = [
      ...(allPolls.get(serial) ?? []).filter(
        poll =>
          poll.key === key &&
          poll.unit === unit &&
          Math.abs(receivedAt - poll.receivedAt) <= KEPT_FOR,
      ),
      {key, unit, value, time, receivedAt},
    ].slice(-KEPT);
    allPolls.set(serial, polls);
    const values = polls.map(poll => poll.value);
    const lone =
      new Set(polls.map(poll => poll.time)).size < READINGS_TO_OUTVOTE;
    level = {value: quantile(values, 0.5), unit, lone};
  }
  if (!shallowEqual(level, state.liveLevels[serial])) {
    app.dispatch(liveLevelChanged({serial, level}));
  }
}

export function followTankPolls(app: AppContext): void {
  const allPolls = new Map<string, Poll[]>();
  app.listen({
    actionCreator: statusReceived,
    effect({payload: {serial}}) {
      if (selectIsTank(app.getState(), serial)) {
        notePoll(app, allPolls, serial);
      }
    },
  });
  app.listen({
    actionCreator: historyChanged,
    effect({payload: {serial, cause}}) {
      // They were taken with the calibration of before.
      if (cause === 'rebuilt' && allPolls.delete(serial)) {
        notePoll(app, allPolls, serial);
      }
    },
  });
}
