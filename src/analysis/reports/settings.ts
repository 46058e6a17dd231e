/** The sections that list what was changed or corrected. */
import {describeRange, describeRule} from 'analysis/coldChain';
import {displayOf} from 'analysis/display';
import {report as text} from 'strings/report';
import {formatNumber} from 'tools/format';
import {drawTable, type Section, TIME} from './table';

export const changes: Section = (sheet, {judgement: {profiles}, unit, when}) =>
  drawTable(sheet, {
    ...text.changes,
    widths: [TIME, 100, 90, 165],
    items: profiles.length > 1 ? profiles : [],
    cells: during => [
      during === profiles[0] ? text.changes.before : when(during.start),
      text.profile[during.profile.id].name,
      describeRange(during.profile, unit),
      during.profile.rules.map(rule => describeRule(rule, unit)).join('\n'),
      during.initials ?? text.none,
    ],
  });

export const withdrawals: Section = (sheet, {withdrawals: items = [], when}) =>
  drawTable(sheet, {
    ...text.withdrawals,
    widths: [TIME, 310],
    items,
    cells: ({savedAt, setting, at}) => [when(savedAt), setting, when(at)],
    notes: ({initials, reason}) => [text.withdrawals.reason(initials, reason)],
  });

export const withdrawnAlerts: Section = (
  sheet,
  {withdrawnAlerts: items = [], when},
) =>
  drawTable(sheet, {
    ...text.withdrawnAlerts,
    widths: [TIME, TIME],
    items,
    cells: alert => [when(alert.start), when(alert.end), alert.text],
  });

export const calibration: Section = (
  sheet,
  {calibrations = [], judgement, unit, when},
) => {
  const {start, end} = judgement.period;
  const {toShown} = displayOf('°C', unit);
  const made = calibrations
    .filter(({from}) => from < end)
    .sort((a, b) => a.from - b.from);
  return drawTable(sheet, {
    ...text.calibration,
    widths: [176, 240],
    items: made.filter((_, index) => (made[index + 1]?.from ?? end) > start),
    cells: ({from, offset: offsetC, initials}) => {
      const offset = toShown(offsetC) - toShown(0);
      return [
        when(from),
        `${offset > 0 ? '+' : ''}${formatNumber(offset, 2)} ${unit}`,
        initials || text.none,
      ];
    },
  });
};
