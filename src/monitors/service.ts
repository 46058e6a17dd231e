/** The one scheduler. It decides only when a source is evaluated, never what comes of it. */
import type {UnknownAction} from '@reduxjs/toolkit';
import {type Evaluation, excessOver, isOut} from 'analysis/episodes';
import {deviceRemoved, devices, statusReceived} from 'devices';
import {
  historyChanged,
  historySummaries,
  selectDeviceTime,
  selectSync,
  syncEnded,
} from 'history';
import PQueue from 'p-queue';
import {type AppContext, every, type RootState} from 'runtime/context';
import {lostRows} from 'storage/health';
import {SECOND} from 'tools/time';
import {checkpointFolder} from './checkpoints';
import {evaluateSource, ongoingOf, type SourceMemory} from './evaluateSource';
import {evaluationDue, evaluationEnded, selectEvaluationState} from './state';
import type {Monitor, UseCase} from './useCase';

const SOURCES_AT_ONCE = 3;
const LOOK_EVERY_MS = 5 * SECOND;
/** A poll that crosses a limit goes ahead of the work that a start or a sync brings. */
type Priority = 'routine' | 'urgent';

declare module 'runtime/context' {
  interface Services {
    monitors: ReturnType<typeof createMonitorsService>;
  }
}

interface Source extends SourceMemory {
  /** To be evaluated at the next turn. */
  due: Set<UseCase>;
  /** To be evaluated once their `everyMs` has passed. */
  stale: Set<UseCase>;
  lastRunAt: Map<UseCase, number>;
  failed: Set<UseCase>;
  /** Where the last poll stood against each limit. */
  polled: string;
  /** A source has one turn at a time. */
  turns: PQueue;
}

/** For each rule, where the last poll lies. */
const positionsOf = ({timelines, polled}: Monitor) =>
  timelines.map(periods => {
    const {rule, margin} = periods[periods.length - 1];
    if (!rule || polled === null) {
      return 'unknown';
    }
    return isOut(polled, rule)
      ? 'out'
      : excessOver(polled, rule.limit, rule.side) > -margin
        ? 'near'
        : 'clear';
  });

const lastEpisodes = ({episodes}: Evaluation) =>
  episodes.flatMap(list => list.slice(-1));

const hasUnclearedEpisode = ({results}: Source) =>
  [...results.values()].some(({evaluation}) =>
    lastEpisodes(evaluation).some(({cleared}) => !cleared),
  );

export function createMonitorsService(
  app: AppContext,
  useCases: readonly UseCase[],
) {
  const sources = new Map<string, Source>();
  const queue = new PQueue({concurrency: SOURCES_AT_ONCE});

  const activeFor = (state: RootState, serial: string) =>
    useCases.filter(({isOn}) => isOn(state, serial));
  const monitorsOf = (state: RootState, serial: string) =>
    activeFor(state, serial).flatMap(useCase =>
      useCase.monitors(state, serial),
    );

  function sourceOf(serial: string): Source {
    const source = sources.get(serial) ?? {
      evaluators: new Map(),
      results: new Map(),
      due: new Set(),
      stale: new Set(),
      lastRunAt: new Map(),
      failed: new Set(),
      polled: '',
      turns: new PQueue({concurrency: 1}),
    };
    sources.set(serial, source);
    return source;
  }

  async function takeTurn(serial: string, source: Source) {
    const {due, stale, failed, lastRunAt, results} = source;
    const taken = useCases.filter(useCase => due.delete(useCase));
    if (
      taken.length === 0 ||
      app.signal.aborted ||
      sources.get(serial) !== source
    ) {
      return;
    }
    for (const useCase of taken) {
      stale.delete(useCase);
      failed.delete(useCase);
      lastRunAt.set(useCase, Date.now());
    }
    for (const useCase of await evaluateSource(
      app,
      serial,
      taken,
      useCases,
      source,
    )) {
      failed.add(useCase);
      stale.add(useCase);
    }
    // An episode grows with the clock for as long as its last reading holds.
    for (const {useCase, evaluation} of results.values()) {
      const holdsUntil = evaluation.evidence.span?.end ?? 0;
      if (
        lastEpisodes(evaluation).some(
          ({endedBy, end}) => endedBy === 'endOfData' && end < holdsUntil,
        )
      ) {
        stale.add(useCase);
      }
    }
    if (sources.get(serial) === source) {
      const isWaiting =
        due.size > 0 &&
        selectEvaluationState(app.getState(), serial).status === 'due';
      const status = failed.size > 0 ? 'failed' : isWaiting ? 'due' : 'done';
      app.dispatch(
        evaluationEnded({serial, status, monitors: ongoingOf(source)}),
      );
    }
  }

  function run(serial: string, which: Iterable<UseCase>, priority: Priority) {
    const source = sourceOf(serial);
    [...which].forEach(useCase => source.due.add(useCase));
    // An urgent turn needs no place in the shared queue, so no other source can hold it up.
    const turn = () => source.turns.add(() => takeTurn(serial, source));
    return (priority === 'urgent' ? turn() : queue.add(turn)).catch(
      app.log.failure('Evaluating', serial),
    );
  }

  /** Nothing is green until the next turn has ended. */
  function markDue(serial: string) {
    useCases.forEach(useCase => sourceOf(serial).due.add(useCase));
    if (selectEvaluationState(app.getState(), serial).status === 'done') {
      app.dispatch(evaluationDue(serial));
    }
  }

  /** Waits a moment first, so that a burst of changes is evaluated once. */
  async function evaluate(
    serial: string,
    priority: Priority = 'urgent',
  ): Promise<void> {
    markDue(serial);
    await Promise.resolve();
    await run(serial, [], priority);
  }

  app.services.history.onLivePoint(({serial, from}) => {
    const {evaluators, stale} = sourceOf(serial);
    evaluators.forEach(evaluator => evaluator.noteChange(from, true));
    activeFor(app.getState(), serial).forEach(useCase => stale.add(useCase));
  });
  app.listen({
    actionCreator: historyChanged,
    async effect({payload: {serial, from}}) {
      sourceOf(serial).evaluators.forEach(evaluator =>
        evaluator.noteChange(from, false),
      );
      if (selectSync(app.getState(), serial).progress === null) {
        await evaluate(serial, 'routine');
      } else {
        // A sync's files are evaluated together at its end, so that they make one notification.
        markDue(serial);
      }
    },
  });
  // A verdict is tied to the device's clock, so it goes stale when that is found to be further behind.
  app.listen({
    actionCreator: historySummaries.put,
    async effect({payload: {id}}, {getOriginalState}) {
      const [before, after] = [getOriginalState(), app.getState()].map(state =>
        selectDeviceTime(state, id, 0),
      );
      if (after < before) {
        await evaluate(id, 'routine');
      }
    },
  });
  app.listen({
    actionCreator: syncEnded,
    effect: ({payload}) => evaluate(payload.serial, 'routine'),
  });

  app.on(statusReceived, ({serial}) => {
    const source = sourceOf(serial);
    const before = source.polled;
    source.polled = monitorsOf(app.getState(), serial).map(positionsOf).join();
    if (source.polled === before) {
      return;
    }
    const isOutOfRange = (before + source.polled).includes('out');
    // Readings that wander in and out of the margin matter only to an alert that has not cleared.
    if (isOutOfRange || before === '' || hasUnclearedEpisode(source)) {
      void evaluate(serial, isOutOfRange ? 'urgent' : 'routine');
    }
  });

  const settings = [lostRows, ...useCases.flatMap(({tables}) => tables)];
  const changes = new Set(
    settings.flatMap(({name}) => [`${name}/put`, `${name}/drop`]),
  );
  app.listen({
    predicate: ({type}) => changes.has(type),
    effect: ({payload}: UnknownAction) =>
      evaluate(
        typeof payload === 'string' ? payload : (payload as {id: string}).id,
      ),
  });
  app.listen({
    actionCreator: devices.put,
    effect: async ({payload: {id}}, {getOriginalState}) =>
      devices.one(getOriginalState(), id) ? undefined : evaluate(id, 'routine'),
  });
  app.listen({
    actionCreator: deviceRemoved,
    async effect({payload: {serial}}) {
      const source = sources.get(serial);
      sources.delete(serial);
      await source?.turns.onIdle();
      await app.platform.disk.remove(checkpointFolder(serial));
    },
  });

  every(app, LOOK_EVERY_MS, () => {
    for (const [serial, {stale, lastRunAt}] of sources) {
      // A phone's clock can be set back, and a wait must not stretch by that.
      const ripe = [...stale].filter(
        useCase =>
          Math.abs(Date.now() - (lastRunAt.get(useCase) ?? 0)) >=
          useCase.everyMs,
      );
      if (ripe.length > 0) {
        ripe.forEach(useCase => stale.delete(useCase));
        void run(serial, ripe, 'routine');
      }
    }
  });
  Object.keys(devices.all(app.getState())).forEach(serial =>
    evaluate(serial, 'routine'),
  );

  return {
    useCases,
    monitorsOf,
    isMonitored: (state: RootState, serial: string) =>
      activeFor(state, serial).length > 0,
    badgesOf: (state: RootState, serial: string) =>
      useCases.flatMap(({badges}) => badges(state, serial)),
    /** Resolves once a source has been evaluated as it stands now. Never rejects. */
    evaluate: (serial: string) => evaluate(serial),
    /** A monitor's latest evaluation. `selectEvaluationState` tells when there is a new one. */
    resultOf: (serial: string, monitorId: string) =>
      sources.get(serial)?.results.get(monitorId),
    /** Resolves when no turn is running or waiting. */
    async idle(): Promise<void> {
      await Promise.resolve();
      await queue.onIdle();
      await Promise.all([...sources.values()].map(({turns}) => turns.onIdle()));
    },
  };
}
