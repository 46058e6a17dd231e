import {deletions} from 'backup';
import {devices, removeDevice} from 'devices';
import {selectLoggers, selectSuccessors} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {checks, profiles, reviews} from './state';

/** Whether deleting a device's history needs initials. */
export const selectHasRecord = (state: RootState, serial: string) =>
  profiles.of(state, serial).some(({profile}) => profile) ||
  [reviews, checks].some(table => table.of(state, serial).length > 0);

/** Removes devices with their records, those of their earlier loggers too. Readings that another record holds stay. */
export function deleteRecords(
  app: AppContext,
  serials: string[],
  initials?: string,
): void {
  const state = app.getState();
  const isLeaving = (serial: string) => serials.includes(serial);
  const earlier = serials
    .flatMap(serial => selectLoggers(state, serial))
    .filter(serial => !devices.one(state, serial));
  for (const serial of new Set([...serials, ...earlier])) {
    const withRecords = selectSuccessors(state, serial).every(isLeaving);
    const device = devices.one(state, serial);
    if (withRecords && device && initials && selectHasRecord(state, serial)) {
      const {name} = device;
      app.dispatch(
        deletions.add(state, serial, {at: Date.now(), name, initials}),
      );
    }
    removeDevice(app, serial, {withRecords});
  }
}
