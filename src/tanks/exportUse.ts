import {csvBytes, csvLine} from 'analysis/csvExport';
import {displayOf} from 'analysis/display';
import type {AmountUnit, DayUse} from 'analysis/tanks';
import {devices} from 'devices';
import {saveToMyFiles} from 'files';
import type {AppContext} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {dayText} from 'tools/zone';
import {selectDeviceZone} from 'history';
import {dayNote} from './wording';

const words = strings.tanks.csv;

/** Saves a row for each day to My Files. A day with no figure has an empty cell and the reason. */
export function exportDailyUse(
  app: AppContext,
  serial: string,
  days: DayUse[],
  unit: AmountUnit,
) {
  const state = app.getState();
  const zone = selectDeviceZone(state, serial);
  const dates = days.map(({start}) => dayText(start, zone));
  const shown = displayOf(unit, selectSettings(state));
  const cell = (amount: number) =>
    Number(shown.toShown(amount).toFixed(unit === 'L' ? 1 : 2));
  const range = strings.charts.range(dates[0], dates[dates.length - 1]);
  return saveToMyFiles(app, {
    serial,
    deviceName: devices.one(state, serial)?.name ?? serial,
    fileName: `${words.name} ${range}.csv`,
    bytes: csvBytes([
      csvLine([
        words.date,
        words.used(shown.unit),
        words.inflow(shown.unit),
        words.note,
      ]),
      ...days.map((day, index) =>
        csvLine([
          dates[index],
          day.used.ok ? cell(day.used.value) : null,
          cell(day.inflow),
          dayNote(day) ?? null,
        ]),
      ),
    ]),
  });
}
