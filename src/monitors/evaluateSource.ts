/** One turn for one source: its use cases, then their alerts. */
import {evaluate, type Evaluation, ongoingEpisode} from 'analysis/episodes';
import deepEqual from 'fast-deep-equal';
import {isFileSource, selectDeviceTime} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {rowOf} from 'storage/table';
import {runInSlices} from 'tools/steps';
import {type AlertUpdate, updateAlerts} from './alerts/update';
import {createEvaluator, type Evaluator} from './checkpoints';
import type {EvaluationJob, Monitor, UseCase} from './useCase';

/** What is held in memory for a source, by monitor. All of it is derived. */
export interface SourceMemory {
  evaluators: Map<string, Evaluator>;
  results: Map<
    string,
    {useCase: UseCase; monitor: Monitor; evaluation: Evaluation}
  >;
}

/** The episodes that each monitor's latest reading is part of. */
export const ongoingOf = ({results}: SourceMemory) =>
  [...results.values()]
    .filter(
      ({monitor, evaluation}) =>
        evaluation.latest &&
        monitor.timelines.some(periods => periods[periods.length - 1].rule),
    )
    .map(({monitor: {id, reading}, evaluation}) => ({
      id,
      reading,
      ongoing: evaluation.episodes
        .flatMap(episodes => ongoingEpisode(evaluation, episodes) ?? [])
        .map(({start, rule, alarmAt}) => ({start, rule, alarmAt})),
    }));

/** The present on a source's clock. All of a file is past, whatever its dates. */
export const selectNow = (state: RootState, source: string) =>
  isFileSource(source) ? Infinity : selectDeviceTime(state, source, Date.now());

/** Gives the use cases that failed. */
export async function evaluateSource(
  app: AppContext,
  serial: string,
  due: readonly UseCase[],
  all: readonly UseCase[],
  {evaluators, results}: SourceMemory,
): Promise<UseCase[]> {
  const now = selectNow(app.getState(), serial);

  function evaluatorOf(monitor: Monitor) {
    const known = evaluators.get(monitor.id);
    const evaluator =
      known?.reading === monitor.reading &&
      deepEqual(known.timelines, monitor.timelines)
        ? known
        : createEvaluator(app, serial, monitor);
    evaluators.set(monitor.id, evaluator);
    return evaluator;
  }

  const updates: AlertUpdate[] = [];
  const failed: UseCase[] = [];
  await app.services.history.ready(serial);
  for (const useCase of due) {
    const fresh: SourceMemory['results'] = new Map();
    const job: EvaluationJob = {
      app,
      serial,
      now,
      async evaluate(monitor, given) {
        const series =
          given ??
          (await all
            .map(other => other.clean?.(job, monitor.reading))
            .find(Boolean));
        const evaluation = await (series
          ? runInSlices(evaluate(series, monitor.timelines, {now}), app)
          : evaluatorOf(monitor).evaluate(now));
        fresh.set(monitor.id, {useCase, monitor, evaluation});
        return evaluation;
      },
      isUnchanged() {
        const before = [...results.values()].filter(
          result => result.useCase === useCase,
        );
        return (
          before.length > 0 &&
          before.length === fresh.size &&
          before.every(({monitor, evaluation}) =>
            fresh
              .get(monitor.id)
              ?.evaluation.episodes.every(
                (list, index) => list === evaluation.episodes[index],
              ),
          )
        );
      },
    };
    // Settings that are no longer in force still say how the past is judged.
    const hasSettings = useCase.tables.some(
      table => rowOf(app.getState(), table, serial) !== undefined,
    );
    const found =
      hasSettings || useCase.isOn(app.getState(), serial)
        ? await useCase
            .evaluate(job)
            .catch(app.log.failure('Evaluating', serial))
        : useCase.alertKinds.map(kind => ({kind, found: []}));
    if (found) {
      updates.push(...found);
    } else {
      failed.push(useCase);
    }
    results.forEach(
      (result, id) => result.useCase === useCase && results.delete(id),
    );
    fresh.forEach((result, id) => results.set(id, result));
  }

  await updateAlerts(app, serial, updates, now);
  return failed;
}
