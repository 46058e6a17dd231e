import {deviceRemoved} from 'devices';
import {raiseAlert} from 'monitors';
import type {Release} from 'protocol/catalog';
import type {AppContext} from 'runtime/context';
import {fail} from 'tools/result';
import type {Update} from './awaitNewVersion';
import {tellOfCutUpdates} from './cutShort';
import {install} from './install';
import {otaJobChanged, updatesUnderWay, type OtaJob, type Stage} from './state';

declare module 'runtime/context' {
  interface Services {
    firmware: ReturnType<typeof createFirmwareService>;
  }
}

/** Until the binary starts on its way, stopping leaves the device as it was. */
export const canCancel = (job: OtaJob | undefined) =>
  job?.state === 'syncing' || job?.state === 'downloading';

/** One update at a time for each device. It runs to its end whichever screen is open. */
export function createFirmwareService(app: AppContext) {
  tellOfCutUpdates(app);
  const running = new Map<string, AbortController>();
  const shown = new Set<string>();
  const stop = (serial: string) => {
    running.get(serial)?.abort();
    running.delete(serial);
    app.dispatch(updatesUnderWay.drop(serial));
  };
  app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload}) => {
      stop(payload.serial);
    },
  });
  app.signal.addEventListener('abort', () =>
    running.forEach(controller => controller.abort()),
  );

  async function start(serial: string, release: Release, {sync = true} = {}) {
    if (running.has(serial)) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    running.set(serial, controller);
    const plan = {targetVersion: release.version, syncs: sync};
    const note = (step: string) =>
      app.log.add(serial, `Update to ${release.version}: ${step}`);
    const show = (job: OtaJob) => {
      if (!signal.aborted) {
        app.dispatch(otaJobChanged({serial, job}));
      }
    };
    let during: Stage = sync ? 'syncing' : 'downloading';
    let shownPct: number | null | undefined;
    const report: Update['report'] = (state, progressPct = null) => {
      const isNext = state !== during || shownPct === undefined;
      if (isNext && !signal.aborted) {
        note(state);
        app.dispatch(
          updatesUnderWay.put(serial, {...plan, during: state, at: Date.now()}),
        );
      }
      if (isNext || progressPct !== shownPct) {
        [during, shownPct] = [state, progressPct];
        show({...plan, state, progressPct});
      }
    };

    const letSleep = app.platform.feedback.keepAwake();
    signal.addEventListener('abort', letSleep);
    report(during);
    const result = await install(
      app,
      {serial, signal, report},
      release,
      sync,
    ).catch(
      error =>
        app.log.failure('Updating firmware', serial)(error) ??
        fail({reason: 'phoneFailed'}),
    );
    if (signal.aborted) {
      return;
    }
    show(
      result.ok
        ? {...plan, state: 'done'}
        : {...plan, state: 'failed', during, failure: result.failure},
    );
    note(result.ok ? 'done' : `failed, ${JSON.stringify(result.failure)}`);
    if (
      !result.ok &&
      !(shown.has(serial) && app.platform.appState.isActive())
    ) {
      const now = Date.now();
      raiseAlert(app, serial, {
        kind: 'updateFailed',
        figures: {version: release.version},
        start: now,
        end: now,
      });
    }
    stop(serial);
  }

  function dismiss(serial: string) {
    if (!running.has(serial) || canCancel(app.getState().otaJobs[serial])) {
      stop(serial);
      app.dispatch(otaJobChanged({serial}));
    }
  }

  return {
    start,
    /** Forgets a job that has ended, or cancels one that can be. */
    dismiss,
    /** Firmware shows this device until the result is called. An outcome that was seen is then forgotten. */
    onScreen(serial: string) {
      shown.add(serial);
      return () => {
        shown.delete(serial);
        if (!running.has(serial)) {
          dismiss(serial);
        }
      };
    },
  };
}
