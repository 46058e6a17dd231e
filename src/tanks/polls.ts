/** Each tank's latest polls. Their median is the live level, and costs no analysis. */
import {toSeries, type Point, type Series} from 'analysis/series';
import {quantile} from 'analysis/tanks/numbers';
import {shallowEqual} from 'react-redux';
import {perApp, type AppContext} from 'runtime/context';
import {MINUTE} from 'tools/time';
import {selectLevelReading} from './selectors';
import {liveLevelChanged} from './state';

const KEPT = 9;
const KEPT_FOR = 5 * MINUTE;
/** Fewer polls than this could all be one false echo. */
export const POLLS_TO_TRUST = 5;
const READINGS_TO_OUTVOTE = 3;

interface Poll extends Point {
  key: string;
  unit: string;
  receivedAt: number;
}

const allPolls = perApp(() => new Map<string, Poll[]>());

export function recentPolls(app: AppContext, serial: string): Poll[] {
  const {key, unit} = selectLevelReading(app.getState(), serial) ?? {};
  return (allPolls(app).get(serial) ?? []).filter(
    poll =>
      poll.key === key &&
      poll.unit === unit &&
      Math.abs(Date.now() - poll.receivedAt) <= KEPT_FOR,
  );
}

export const forgetPolls = (app: AppContext, serial: string) =>
  allPolls(app).delete(serial);

export const seriesOfPolls = (polls: Poll[]): Series =>
  toSeries(
    polls.map(({time}) => time),
    polls.map(({value}) => value),
    MINUTE,
  );

/** Takes in the status that the store now holds. */
export function notePoll(app: AppContext, serial: string): void {
  const state = app.getState();
  const status = state.statuses[serial];
  const reading = selectLevelReading(state, serial);
  let level;
  if (status && reading && reading.value !== null) {
    const {key, unit, value} = reading;
    const {readingAt: time, receivedAt} = status;
    const polls = [
      ...recentPolls(app, serial),
      {key, unit, value, time, receivedAt},
    ].slice(-KEPT);
    allPolls(app).set(serial, polls);
    const values = polls.map(poll => poll.value);
    const lone =
      new Set(polls.map(poll => poll.time)).size < READINGS_TO_OUTVOTE;
    level = {value: quantile(values, 0.5), unit, lone};
  }
  if (!shallowEqual(level, state.liveLevels[serial])) {
    app.dispatch(liveLevelChanged({serial, level}));
  }
}
