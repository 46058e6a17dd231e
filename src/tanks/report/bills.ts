import {displayOf} from 'analysis/display';
import type {AmountUnit, Refill} from 'analysis/tanks';
import {devices} from 'devices';
import {saveToMyFiles, shareFile} from 'files';
import {selectDeviceZone} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {dayText} from 'tools/zone';
import {tankBills} from '../state';

const words = strings.tanks.refills;

/** The litres that were billed for a refill, if they have been entered. */
export const billedFor = (
  bills: ReturnType<typeof tankBills.of>,
  refill: Refill,
) =>
  bills.filter(({start, end}) => start < refill.end && refill.start < end).pop()
    ?.litres ?? null;

export function saveBill(
  app: AppContext,
  serial: string,
  refill: Refill,
  litres: number | null,
) {
  const state = app.getState();
  const bills = tankBills.of(state, serial);
  if (billedFor(bills, refill) !== litres) {
    const {start, end} = refill;
    const savedAt = Math.max(
      Date.now(),
      ...bills.map(bill => bill.savedAt + 1),
    );
    app.dispatch(tankBills.add(state, serial, {start, end, litres, savedAt}));
  }
}

/** A refill in words, the same on its sheet and in the file that is shared. */
export function selectRefillText(
  state: RootState,
  serial: string,
  {start, end, before, after, amount, margin}: Refill,
  unit: AmountUnit,
  billed: number | null,
) {
  const {rounded} = displayOf(unit, selectSettings(state));
  const zone = selectDeviceZone(state, serial);
  const more = amount - (billed ?? amount);
  const size = rounded(Math.abs(more));
  return {
    facts: [
      [words.measured, words.giveOrTake(rounded(amount), rounded(margin))],
      [words.before, rounded(before)],
      [words.after, rounded(after)],
      [words.start, formatDateTime(start, zone)],
      [words.end, formatDateTime(end, zone)],
    ],
    bill:
      billed === null
        ? undefined
        : {
            billed: rounded(billed),
            difference:
              rounded(billed) === rounded(amount)
                ? words.same
                : (more < 0 ? words.under : words.over)(size),
            isShort: more < -margin,
            verdict:
              Math.abs(more) > margin ? words.beyondMargin : words.withinMargin,
          },
  };
}

/** Saves a refill to My Files as text, and hands it to another app. */
export async function shareRefill(
  app: AppContext,
  serial: string,
  refill: Refill,
  unit: AmountUnit,
  billed: number | null,
) {
  const state = app.getState();
  const zone = selectDeviceZone(state, serial);
  const deviceName = devices.one(state, serial)?.name ?? serial;
  const {facts, bill} = selectRefillText(state, serial, refill, unit, billed);
  const lines = [
    [words.tank, `${deviceName} (${serial})`],
    ...facts,
    [words.zone, zone.name],
    ...(bill
      ? [
          [words.billed, bill.billed],
          [words.difference, `${bill.difference}. ${bill.verdict}`],
        ]
      : []),
  ].map(line => line.join(': '));
  const saved = await saveToMyFiles(app, {
    serial,
    deviceName,
    fileName: words.fileName(dayText(refill.end, zone)),
    bytes: new TextEncoder().encode(
      [...lines, '', words.margin, ''].join('\r\n'),
    ),
  });
  return saved.ok ? shareFile(app, saved.value) : saved;
}
