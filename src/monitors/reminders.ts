/** The one planner of scheduled notifications, which are all that a closed app can warn with. */
import {isAnyOf} from '@reduxjs/toolkit';
import {deviceRemoved, devices} from 'devices';
import deepEqual from 'fast-deep-equal';
import {selectSummary} from 'history';
import PQueue from 'p-queue';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {DAY, SECOND} from 'tools/time';
import {evaluationEnded} from './state';
import type {Reminder} from './useCase';

/** iOS keeps 64 for an app, and drops the rest unsaid. */
const MOST_SCHEDULED = 60;
const OVERDUE_MS = 3 * DAY;
/** Many devices' changes are planned for at once. */
const GATHER_MS = 2 * SECOND;

declare module 'runtime/context' {
  interface Services {
    reminders: ReturnType<typeof createRemindersService>;
  }
}

/** One reminder, for the monitored device that falls overdue next. */
function overdueSync(app: AppContext, now: number): Reminder[] {
  const state = app.getState();
  const {title, body} = strings.alerts.overdue;
  return Object.values(devices.all(state))
    .filter(({id}) => app.services.monitors.isMonitored(state, id))
    .map(({id, name, addedAt}) => ({
      id: 'overdueSync',
      serial: id,
      title,
      body: body(name),
      at: (selectSummary(state, id).lastSyncAt ?? addedAt) + OVERDUE_MS,
    }))
    .filter(({at}) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, 1);
}

export function createRemindersService(app: AppContext) {
  const {notifier, appState} = app.platform;
  const queue = new PQueue({concurrency: 1});
  /** What the phone holds, by id. It is unknown until the phone has been asked. */
  let scheduled: Map<string, Reminder | undefined> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const sources: ((now: number) => Reminder[])[] = [];
  /** Android can start the process with no screen, and then what is scheduled must stay. */
  let mayPlan = appState.isActive();

  async function update(afresh: boolean) {
    mayPlan ||= appState.isActive();
    if (!mayPlan) {
      return;
    }
    const held =
      (!afresh && scheduled) ||
      new Map((await notifier.scheduledIds()).map(id => [id, undefined]));
    scheduled = undefined;
    const now = Date.now();
    const wanted = new Map(
      [
        ...overdueSync(app, now),
        ...sources.flatMap(source => source(now)),
        ...app.services.monitors.useCases.flatMap(
          ({reminders}) => reminders?.(app.getState(), now) ?? [],
        ),
      ]
        .filter(({at}) => at > now)
        .sort((a, b) => a.at - b.at)
        .slice(0, MOST_SCHEDULED)
        .map(reminder => [reminder.id, reminder]),
    );
    for (const [id, reminder] of held) {
      // One whose time has come is on the screen, and stays there.
      if (!wanted.has(id) && (reminder?.at ?? Infinity) > now) {
        await notifier.cancel(id);
      }
    }
    for (const [id, reminder] of wanted) {
      if (!deepEqual(held.get(id), reminder)) {
        const {at, ...notice} = reminder;
        await notifier.schedule(notice, at);
      }
    }
    scheduled = wanted;
  }

  /** With `afresh`, all are set again: the zone or the permission may have changed. `watching` needs no screen. */
  async function plan({afresh = false, watching = false} = {}): Promise<void> {
    mayPlan ||= watching;
    clearTimeout(timer);
    timer = undefined;
    await queue
      .add(() => update(afresh))
      .catch(app.log.failure('Planning reminders'));
  }

  const planSoon = () => {
    timer ??= setTimeout(plan, GATHER_MS);
  };
  app.listen({
    matcher: isAnyOf(evaluationEnded, deviceRemoved, devices.put),
    effect: planSoon,
  });
  app.onStop(
    appState.onChange(active => plan({afresh: active})),
    () => clearTimeout(timer),
  );
  planSoon();

  return {
    plan,
    /** For reminders that belong to no use case. */
    addSource: (source: (typeof sources)[number]) => sources.push(source),
  };
}
