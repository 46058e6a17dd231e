/** Keeps watch: in Android's background service, or on the watch screen. */
import {isAnyOf} from '@reduxjs/toolkit';
import {networkChanged, presenceChanged, wifiChanged} from 'devices';
import {askToNotify, evaluationEnded} from 'monitors';
import PQueue from 'p-queue';
import {type AppContext, every} from 'runtime/context';
import {strings} from 'strings';
import {MINUTE, SECOND} from 'tools/time';
import type {Unsubscribe} from 'types';
import {silence, startAlarm} from './alarm';
import {
  changeWatch,
  runningChanged,
  selectIsWatching,
  selectWatch,
} from './state';
import {selectIsOnSite, selectStatusText} from './status';

const words = strings.watch;

const HEARTBEAT_MS = 2 * MINUTE;
/** Android may hold it back by three quarters of this, which is still within 15 minutes. */
const WARNS_AFTER_MS = 8 * MINUTE;
/** Away from the site, its devices are looked for after each change of network, and this often. */
const LOOK_EVERY_MS = 30 * MINUTE;
const LOOKS_FOR_MS = 3 * MINUTE;
/** Many devices' changes are shown at once. */
const GATHER_MS = 2 * SECOND;

declare module 'runtime/context' {
  interface Services {
    watch: ReturnType<typeof createWatchService>;
  }
}

export function createWatchService(app: AppContext) {
  const {background, appState, feedback} = app.platform;
  const {poller, monitors, reminders} = app.services;
  const queue = new PQueue({concurrency: 1});
  /** When the watch was last known to run. */
  let heartbeatAt = Date.now();
  let lookedAt = Date.now();
  let shown = '';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let screens = 0;

  const isMonitored = (serial: string) =>
    monitors.isMonitored(app.getState(), serial);

  /** Polls behind the screen on the site, and rests elsewhere. */
  function choosePolling() {
    const state = app.getState();
    if (Date.now() - lookedAt >= LOOK_EVERY_MS) {
      lookedAt = Date.now();
    }
    const isLooking =
      state.onWifi !== false && Math.abs(Date.now() - lookedAt) < LOOKS_FOR_MS;
    const polls =
      state.watchRunning.inBackground &&
      (isLooking || selectIsOnSite(app, state));
    poller.pollInBackground(polls ? isMonitored : undefined);
  }

  const isEnabled = () =>
    background !== null && selectWatch(app.getState()).enabled;
  const isRunning = () => app.getState().watchRunning.inBackground;

  async function stopService() {
    await background?.stop();
    app.dispatch(runningChanged({inBackground: false}));
  }

  async function updateService(restart = false) {
    const title = words.notification;
    if (!isEnabled()) {
      return isRunning() ? stopService() : undefined;
    }
    // Android refuses to start it from the background.
    if ((restart || !isRunning()) && appState.isActive()) {
      try {
        // This text comes back whenever Android restarts the service, so it holds no status.
        await background?.start({title, body: words.background.detail});
      } catch (error) {
        await stopService();
        throw error;
      }
    }
    const body = selectStatusText(app, app.getState());
    if (isRunning() && body !== shown) {
      await background?.update({title, body});
      shown = body;
    }
  }

  const update = (restart?: boolean) =>
    queue
      .add(() => updateService(restart))
      .catch(app.log.failure('Keeping watch'));

  function beat() {
    choosePolling();
    const {inBackground, onScreen} = app.getState().watchRunning;
    if (inBackground || (onScreen && appState.isActive())) {
      heartbeatAt = Date.now();
      void reminders.plan();
    }
    void update();
  }

  // It is pushed back for as long as the watch runs, so it fires only if the watch has died.
  reminders.addSource(() =>
    isEnabled() || selectIsWatching(app.getState())
      ? [
          {
            id: 'watch/stopped',
            serial: '',
            ...words.stopped,
            at: heartbeatAt + WARNS_AFTER_MS,
          },
        ]
      : [],
  );
  startAlarm(app);
  every(app, HEARTBEAT_MS, beat);

  app.listen({
    actionCreator: runningChanged,
    effect() {
      lookedAt = heartbeatAt = Date.now();
      choosePolling();
      return reminders.plan({watching: isRunning()});
    },
  });
  app.listen({
    matcher: isAnyOf(networkChanged, wifiChanged),
    effect() {
      lookedAt = Date.now();
      choosePolling();
    },
  });
  app.listen({
    matcher: isAnyOf(evaluationEnded, presenceChanged, wifiChanged),
    effect() {
      if (isRunning()) {
        timer ??= setTimeout(() => {
          timer = undefined;
          void update();
        }, GATHER_MS);
      }
    },
  });
  app.onStop(
    appState.onChange(async active => {
      if (active) {
        // Nothing shows whether the system has ended the service meanwhile.
        await update(true);
        beat();
      }
    }),
    () => clearTimeout(timer),
  );
  if (background) {
    app.onStop(
      background.onStart(() => {
        shown = '';
        app.dispatch(runningChanged({inBackground: true}));
        void update();
      }),
    );
  }
  void update();

  return {
    /** Whether this phone can keep watch with its screen off. */
    hasBackground: background !== null,

    async setEnabled(enabled: boolean): Promise<void> {
      if (enabled) {
        await askToNotify(app);
      } else {
        silence(app);
      }
      changeWatch(app, {enabled, offered: true});
      await update();
      await reminders.plan();
    },

    /** Keeps watch, with the screen on, until the result is called. */
    watchOnScreen(): Unsubscribe {
      const letSleep = feedback.keepAwake();
      const count = (step: number) =>
        app.dispatch(runningChanged({onScreen: (screens += step) > 0}));
      count(1);
      void askToNotify(app);
      return () => {
        letSleep();
        count(-1);
        if (!selectIsWatching(app.getState())) {
          silence(app);
        }
      };
    },
  };
}
