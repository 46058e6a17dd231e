/** What a report says of the loggers behind a period. */
import type {ReportInput} from 'analysis/reports/types';
import {deletions} from 'backup';
import {devices} from 'devices';
import {selectDrift, selectStints} from 'history';
import type {RootState} from 'runtime/context';
import type {Period} from 'types';
import {certificates} from './state';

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
    device: device && {
      serial,
      model: (replacement ?? device).model,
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
