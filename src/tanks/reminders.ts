/** Reminders for the day that a tank should run low, which a closed app still shows. */
import {devices} from 'devices/state';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {HOUR} from 'tools/time';
import {localZone, startOfDay} from 'tools/zone';
import {quietly} from 'monitors';
import {tankFigures, type TankFigures} from './state';

const REMIND_AT = 9 * HOUR;
/** iOS keeps only 64 scheduled notifications for an app. */
const MOST_REMINDERS = 24;

/** The soonest reminders that are still to come, by serial. */
function planned(app: AppContext): Map<string, number> {
  const zone = localZone();
  return new Map(
    Object.entries(tankFigures.all(app.getState()))
      .flatMap(([serial, {lowAt}]): [string, number][] =>
        lowAt === null ? [] : [[serial, startOfDay(lowAt, zone) + REMIND_AT]],
      )
      .filter(([, at]) => at > Date.now())
      .sort((a, b) => a[1] - b[1])
      .slice(0, MOST_REMINDERS),
  );
}

/** Stores or drops a tank's figures, and moves the reminders with them. */
export function keepFigures(
  app: AppContext,
  serial: string,
  figures: TankFigures | undefined,
): void {
  const {notifier} = app.platform;
  const idOf = (tank: string) => `${tank}/tank/lowSoon`;
  const before = planned(app);
  app.dispatch(
    figures ? tankFigures.put(serial, figures) : tankFigures.drop(serial),
  );
  const after = planned(app);
  for (const tank of before.keys()) {
    if (!after.has(tank)) {
      quietly(notifier.cancel(idOf(tank)));
    }
  }
  for (const [tank, at] of after) {
    // This tank's is set again even if unmoved: notifications may have been allowed since.
    if (tank === serial || !before.has(tank)) {
      const {title, body} = strings.tanks.alerts.lowSoon;
      const name = devices.one(app.getState(), tank)?.name ?? tank;
      quietly(
        notifier.schedule(
          {
            id: idOf(tank),
            serial: tank,
            title: strings.alerts.noticeTitle(name, title),
            body,
          },
          at,
        ),
      );
    }
  }
}
