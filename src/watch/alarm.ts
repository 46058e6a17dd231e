/** While watch is kept, an alarm sounds until a person silences it. */
import {isAnyOf} from '@reduxjs/toolkit';
import {devices, wifiChanged} from 'devices';
import {alertNotified} from 'monitors';
import PQueue from 'p-queue';
import {type AppContext, every, type RootState} from 'runtime/context';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import type {Unsubscribe} from 'types';
import {
  changeWatch,
  runningChanged,
  selectIsWatching,
  selectWatch,
} from './state';

const words = strings.watch.alarm;

const ALARM_NOTICE = 'watch/alarm';
/** Wi-Fi often drops for a few seconds. */
const WIFI_GRACE_MS = MINUTE;
const MOST_LISTED = 20;

/** It reviews nothing, and ends no alert. */
export const silence = (app: AppContext) => changeWatch(app, {sounding: []});

const selectSounding = (state: RootState) =>
  selectIsWatching(state) ? selectWatch(state).sounding : undefined;

export function startAlarm(app: AppContext): void {
  const {siren, notifier} = app.platform;
  const queue = new PQueue({concurrency: 1});
  let stopSiren: Unsubscribe | undefined;
  let wifiTimer: ReturnType<typeof setTimeout> | undefined;

  function sound(serial: string, text: string) {
    const others = selectWatch(app.getState()).sounding.filter(
      one => one.text !== text,
    );
    changeWatch(app, {
      sounding: [...others, {serial, text}].slice(-MOST_LISTED),
    });
  }

  async function follow() {
    const [latest] =
      (!app.signal.aborted && selectSounding(app.getState())?.slice(-1)) || [];
    if (latest) {
      // The notification still tells if the siren fails, and the other way round.
      notifier
        .show({
          id: ALARM_NOTICE,
          serial: latest.serial,
          title: words.title,
          body: latest.text,
          action: words.silence,
        })
        .catch(app.log.failure('Notifying'));
      stopSiren ??= await siren.start();
    } else {
      stopSiren?.();
      stopSiren = undefined;
      await notifier.cancel(ALARM_NOTICE);
    }
  }

  app.listen({
    actionCreator: alertNotified,
    effect({payload: {serial, kind, tone, title}}) {
      const state = app.getState();
      if (selectIsWatching(state) && (tone === 'alarm' || kind === 'silent')) {
        sound(
          serial,
          strings.alerts.noticeTitle(
            devices.one(state, serial)?.name ?? serial,
            title,
          ),
        );
      }
    },
  });
  app.listen({
    matcher: isAnyOf(wifiChanged, runningChanged),
    effect() {
      const {onWifi, watchRunning} = app.getState();
      clearTimeout(wifiTimer);
      if (onWifi === false && watchRunning.onScreen) {
        wifiTimer = setTimeout(() => sound('', words.noWifi), WIFI_GRACE_MS);
      }
    },
  });
  app.listen({
    predicate: (_, state, before) =>
      selectSounding(state) !== selectSounding(before) &&
      !!(selectSounding(state)?.length || selectSounding(before)?.length),
    effect: () => queue.add(follow),
  });
  // A siren that did not start is tried again, and meanwhile the notification repeats.
  every(app, MINUTE, () => {
    if (!stopSiren && selectSounding(app.getState())?.length) {
      queue.add(follow).catch(app.log.failure('Sounding the alarm'));
    }
  });
  app.onStop(
    notifier.onAction(id => id === ALARM_NOTICE && silence(app)),
    () => clearTimeout(wifiTimer),
    () => stopSiren?.(),
  );
}
