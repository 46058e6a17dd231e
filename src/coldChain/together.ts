/** Alarms of other units at the time of one, as after a power cut. */
import {
  type Excursion,
  excursionsIn,
  indexReviews,
  awaitingAdvice,
} from 'analysis/coldChain';
import {devices, selectSiteOf} from 'devices';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {HOUR} from 'tools/time';
import {
  selectCheckedSerials,
  selectJudged,
  selectProbeName,
  selectReviews,
} from './selectors';
import {evaluatedProbe} from './useCase';

/** A freezer takes longer than a fridge to warm up. */
const NEAR_MS = HOUR;

export interface UnitOut {
  serial: string;
  probe: string;
  name: string;
  alarms: Excursion[];
  /** Those that wait for a review, or for advice. */
  open: Excursion[];
}

export function findUnitsOutWith(
  app: AppContext,
  own: {serial: string; probe: string; excursions: Excursion[]},
): UnitOut[] {
  const state = app.getState();
  const serials = selectCheckedSerials(
    state,
    selectSiteOf(state, own.serial),
  ).sort();
  return (serials.includes(own.serial) ? serials : []).flatMap(serial =>
    selectJudged(state, serial).flatMap(probe => {
      const evaluated = evaluatedProbe(app, serial, probe);
      if (!evaluated || (serial === own.serial && probe.key === own.probe)) {
        return [];
      }
      const idOf = ({start, ruleIndex}: Excursion) => `${start} ${ruleIndex}`;
      const near = own.excursions.flatMap(({start, end}) =>
        excursionsIn(evaluated, {start: start - NEAR_MS, end: end + NEAR_MS}),
      );
      const alarms = [
        ...new Map(near.map(one => [idOf(one), one])).values(),
      ].filter(({alarm}) => alarm);
      const reviews = selectReviews(state, serial, probe.key);
      const {stateOf} = indexReviews(reviews);
      const pending = awaitingAdvice(evaluated, reviews).map(idOf);
      const device = devices.one(state, serial)?.name ?? serial;
      const label = selectProbeName(state, serial, probe.key);
      return alarms.length === 0
        ? []
        : {
            serial,
            probe: probe.key,
            name: label ? strings.report.named(device, label) : device,
            alarms,
            open: alarms.filter(
              one => stateOf(one) !== 'reviewed' || pending.includes(idOf(one)),
            ),
          };
    }),
  );
}
