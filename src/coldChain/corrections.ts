/** What was taken back about a probe, worded for the reports of the time that it bore on. */
import {describeLimit} from 'analysis/coldChain';
import {displayOf} from 'analysis/display';
import {beyond, SIDES} from 'analysis/episodes';
import type {Withdrawal} from 'analysis/reports/types';
import {converter} from 'analysis/units';
import {
  offsetText,
  selectKeyInStint,
  selectStints,
  selectWithdrawnCalibrations,
} from 'history';
import {alerts, describeAlert, limits, selectSeriesKey} from 'monitors';
import type {RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import type {Period} from 'types';
import type {Probe} from './selectors';
import {profiles} from './state';
import {describeProfile, nameOfProfile} from './wording';

const words = strings.report.withdrawals;

export function selectCorrections(
  state: RootState,
  source: string,
  {key, changes}: Probe,
  {start, end}: Period,
) {
  const settings = selectSettings(state);
  const unit = settings.temperatureUnit;
  const isOwn = ({reading}: {reading?: string}) =>
    reading !== undefined && selectSeriesKey(state, source, reading) === key;

  /** `since` is the first moment that the setting applied to. */
  const all: (Withdrawal & {since: number})[] = [
    ...profiles
      .of(state, source)
      .filter(isOwn)
      .flatMap(({profile, from, withdrawn}) =>
        withdrawn
          ? {
              ...withdrawn,
              savedAt: from,
              since: changes[0]?.from < from ? from : -Infinity,
              setting: words.profile(
                nameOfProfile(profile),
                profile ? describeProfile(profile, unit) : '',
              ),
            }
          : [],
      ),
    ...limits
      .of(state, source)
      .filter(isOwn)
      .flatMap(limit => {
        const {withdrawn, from} = limit;
        const toCelsius = converter(limit.unit, '°C') ?? Number;
        const sides = SIDES.flatMap(side =>
          limit[side] === null
            ? []
            : describeLimit(beyond(side, toCelsius(limit[side])), unit),
        );
        return withdrawn
          ? {
              ...withdrawn,
              savedAt: from,
              since: from,
              setting: words.limit(sides),
            }
          : [];
      }),
    ...selectStints(state, source)
      .flatMap(stint =>
        selectWithdrawnCalibrations(
          state,
          stint.serial,
          selectKeyInStint(state, source, stint, key) ?? key,
        ).filter(
          ({calibration, at}) =>
            calibration.from < stint.end && at >= stint.start,
        ),
      )
      .map(({calibration: {from, offset}, ...signed}) => ({
        ...signed,
        savedAt: from,
        since: from,
        setting: words.offset(offsetText(offset, displayOf('°C', unit))),
      })),
  ];

  return {
    withdrawals: all
      .filter(({since, at}) => since < end && at >= start)
      .sort((a, b) => a.savedAt - b.savedAt),
    withdrawnAlerts: (alerts.one(state, source) ?? [])
      .filter(alert => alert.withdrawn && isOwn(alert))
      .map(alert => {
        const {title, body} = describeAlert(alert, settings);
        return {
          start: alert.start,
          end: alert.end ?? alert.start,
          text: `${title}. ${body}`,
        };
      })
      .filter(alert => alert.start < end && alert.end >= start)
      .reverse(),
  };
}
