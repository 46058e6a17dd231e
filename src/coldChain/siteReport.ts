/** A site's report on one month, from its units' records. */
import type {AbsentUnit} from 'analysis/reports/site';
import {monthOf} from 'charts';
import {devices, selectSerialsByName, selectSiteOf, sites} from 'devices';
import {selectDeviceZone} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {type JobOptions, runInSlices, throwIfCancelled} from 'tools/steps';
import {localZone} from 'tools/zone';
import type {Period} from 'types';
import {readReportInput} from './reportInput';
import {loadFonts} from './reports';
import {selectProbes, selectProbesInUse} from './selectors';
import {profiles} from './state';

/** A site's units that have ever had a profile, by name. */
export const selectReportedSerials = (state: RootState, site: string) =>
  selectSerialsByName(state, site).filter(
    serial =>
      profiles.one(state, serial) &&
      selectProbes(state, serial).some(({changes}) => changes.length > 0),
  );

/** A month of the phone's calendar, on a unit's own clock. */
export const selectMonthOn = (
  state: RootState,
  serial: string,
  {start, end}: Period,
) => monthOf((start + end) / 2, selectDeviceZone(state, serial));

async function readUnit(
  app: AppContext,
  serial: string,
  month: Period,
  signal: AbortSignal | undefined,
) {
  const state = app.getState();
  const period = selectMonthOn(state, serial, month);
  const {name = serial, addedAt = 0} = devices.one(state, serial) ?? {};
  const absent = (why: AbsentUnit['why']): AbsentUnit => ({name, serial, why});
  const began = Math.min(
    addedAt,
    ...selectProbes(state, serial).flatMap(({series, changes}) => [
      series?.first ?? Infinity,
      changes[0]?.from ?? Infinity,
    ]),
  );
  if (began >= period.end) {
    return absent('notYet');
  }
  try {
    return (
      (await readReportInput(app, serial, period, {
        signal,
        withReadings: true,
      })) ??
      absent(
        selectProbesInUse(state, serial).length > 0 ? 'notJudged' : 'notInUse',
      )
    );
  } catch (error) {
    throwIfCancelled(signal);
    app.log.failure('Making a site report', serial)(error);
    return absent('unreadable');
  }
}

/** `serials` are those of one site. A unit that cannot be read is listed as such, and stops no other. */
export async function writeSiteReport(
  app: AppContext,
  serials: string[],
  month: Period,
  job: JobOptions,
) {
  const units = [];
  for (const serial of serials) {
    units.push(await readUnit(app, serial, month, job.signal));
  }
  const state = app.getState();
  const madeAt = Date.now();
  const input = {
    site: sites.one(state, selectSiteOf(state, serials[0])),
    period: {start: month.start, end: Math.min(month.end, madeAt)},
    zone: localZone(),
    units,
    appVersion: app.platform.build.version,
    madeAt,
  };
  const {writeSitePdf} = await import('analysis/reports/site');
  const {bytes, verdicts} = await runInSlices(
    writeSitePdf(input, await loadFonts(app)),
    job,
  );
  return {
    bytes,
    units: units.map((unit, index) => ({
      serial: serials[index],
      verdict: verdicts[index],
      why: 'why' in unit ? unit.why : undefined,
    })),
  };
}
