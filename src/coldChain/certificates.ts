/** A logger's calibration certificates: their state, and reminders of their expiry. */
import {
  type Certificate,
  certificateOn,
  dayNumberAt,
  dayNumberOf,
  formatCertificateDate,
  latestEntries,
} from 'analysis/coldChain';
import {devices} from 'devices';
import {askToNotify, type Reminder} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {DAY, HOUR} from 'tools/time';
import {fromWall, localZone} from 'tools/zone';
import {certificates} from './state';

const words = strings.certificates;
const REMIND_DAYS_AHEAD = [60, 30];
const REMIND_HOUR = 9;

/** Those that were not withdrawn, the newest first. */
export const selectCertificates = (state: RootState, serial: string) =>
  latestEntries(certificates.of(state, serial)).filter(
    ({withdrawn}) => !withdrawn,
  );

/** With an earlier `id` it corrects or withdraws that one. Resolves with whether it reached storage. */
export function saveCertificate(
  app: AppContext,
  serial: string,
  entry: Omit<Certificate, 'savedAt'>,
) {
  const state = app.getState();
  // After every earlier entry, whatever the clock says.
  const savedAt = Math.max(
    Date.now(),
    ...certificates.of(state, serial).map(one => one.savedAt + 1),
  );
  app.dispatch(certificates.add(state, serial, {...entry, savedAt}));
  void askToNotify(app);
  return app.services.storage.save();
}

/** What to say of a device's certificate today. It has a tone once it needs renewing. */
export function selectCertificateStatus(
  state: RootState,
  serial: string,
  now: number,
): {text: string; tone?: 'warning' | 'alarm'} {
  const today = dayNumberAt(now, localZone());
  const {expiry} = certificateOn(certificates.of(state, serial), today) ?? {};
  if (!expiry) {
    return {text: words.report.none};
  }
  const left = dayNumberOf(expiry) - today;
  const date = formatCertificateDate(expiry);
  if (left < 0) {
    return {text: words.status.expired(date), tone: 'alarm'};
  }
  return left > REMIND_DAYS_AHEAD[0]
    ? {text: words.status.valid(date)}
    : {text: words.status.expiring(left), tone: 'warning'};
}

/** For each device's last expiry, so a renewal ends them. Devices that share a day share a reminder. */
export function certificateReminders(state: RootState): Reminder[] {
  const byExpiry = new Map<string, {id: string; name: string}[]>();
  for (const serial of Object.keys(certificates.all(state))) {
    const device = devices.one(state, serial);
    const last = certificateOn(certificates.of(state, serial), Infinity);
    if (device && last) {
      byExpiry.set(last.expiry, [...(byExpiry.get(last.expiry) ?? []), device]);
    }
  }
  return [...byExpiry].flatMap(([expiry, units]) =>
    REMIND_DAYS_AHEAD.map(days => ({
      id: `certificate/${expiry}/${days}`,
      at: fromWall(
        (dayNumberOf(expiry) - days) * DAY + REMIND_HOUR * HOUR,
        localZone(),
      ),
      serial: units[0].id,
      title: words.reminder.title(days),
      body: words.reminder.body(
        units.map(({name}) => name),
        formatCertificateDate(expiry),
      ),
    })),
  );
}
