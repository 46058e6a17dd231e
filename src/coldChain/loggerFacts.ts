/** What a report says of the loggers behind a period. */
import type {ReportInput} from 'analysis/reports/types';
import {deletions} from 'backup';
import {devices, placements} from 'devices';
import {isFileSource, selectDrift, selectStints} from 'history';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import type {Period} from 'types';
import {certificates} from './state';

export const selectUnitName = (state: RootState, serial: string) =>
  devices.one(state, serial)?.name ??
  strings.siteReport.removed(placements.one(state, serial)?.lastName ?? serial);

export function selectLoggerFacts(
  state: RootState,
  source: string,
  {start, end}: Period,
): Pick<ReportInput, 'device' | 'stints'> {
  const device = devices.one(state, source);
  const stints = selectStints(state, source);
  const [{serial, replacement}] = stints
    .filter(stint => stint.start < end)
    .slice(-1);
  return {
    device: isFileSource(source)
      ? undefined
      : {
          serial,
          model: (replacement ?? device)?.model,
          driftMs: selectDrift(state, serial),
          replacements: stints.flatMap(({replacement: one}, index) =>
            one && one.from >= start && one.from < end
              ? {...one, at: one.from, next: stints[index + 1].serial}
              : [],
          ),
          deletions: deletions.of(state, source),
        },
    stints:
      stints[1] &&
      stints.map(stint => ({
        ...stint,
        certificates: certificates.of(state, stint.serial),
      })),
  };
}
