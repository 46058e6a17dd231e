import {strings} from 'strings';
import type {Monitor} from './useCase';
import {alerts, isOpen, limits, selectLimit} from './state';

/** These use cases put their own state on the Devices list and on Device Detail. */
const SHOWN_ELSEWHERE = /^(coldChain|tank)\//;

export const selectOwnOpenAlerts = (
  state: Parameters<typeof alerts.all>[0],
  serial: string,
) =>
  (alerts.one(state, serial) ?? []).filter(
    alert => isOpen(alert) && !SHOWN_ELSEWHERE.test(alert.condition),
  );

export const alertsMonitor: Monitor = {
  watches: (state, serial) => !!limits.one(state, serial)?.length,
  glance(state, serial) {
    const open = selectOwnOpenAlerts(state, serial);
    const worst = open.find(({tone}) => tone === 'alarm') ?? open[0];
    return (
      worst && {
        tone: worst.tone,
        text: strings.alerts.more(worst.title, open.length - 1),
      }
    );
  },
  bounds(state, serial, seriesKey) {
    const limit = selectLimit(state, serial, seriesKey);
    return limit ? [{from: limit.setAt, low: limit.low, high: limit.high}] : [];
  },
};
