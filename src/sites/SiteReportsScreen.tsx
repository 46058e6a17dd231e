import {describeDays, selectLifetime, selectReportedSerials} from 'coldChain';
import {Button, Card, EmptyState, Page, RadioList, Row} from 'components';
import {selectCurrentSite, sites} from 'devices';
import deepEqual from 'fast-deep-equal';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import type {RootState} from 'runtime/context';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {localZone} from 'tools/zone';
import type {ReportPeriod} from './batch';
import {monthsOf} from './reports';

const words = strings.siteReport;

const KINDS = [
  {
    action: 'siteReport',
    icon: 'file-pdf-box',
    said: words.report,
    periods: ['lastMonth', 'thisMonth'],
  },
  {
    action: 'auditPack',
    icon: 'folder-zip-outline',
    said: words.pack,
    periods: ['lastMonth', 'year', 'threeYears'],
  },
] as const;

function describePeriod(period: ReportPeriod) {
  const now = Date.now();
  const months = monthsOf(period, now);
  const {end} = months[months.length - 1];
  return describeDays({start: months[0].start, end}, localZone(), now);
}

const selectUnits = (state: RootState, period: ReportPeriod) =>
  selectReportedSerials(
    state,
    selectCurrentSite(state),
    monthsOf(period, Date.now())[0].start,
  );

/** A new site has nothing to say of last month. */
function selectFirstChoice(state: RootState): ReportPeriod {
  const [{end}] = monthsOf('lastMonth', Date.now());
  return selectUnits(state, 'lastMonth').some(
    serial => selectLifetime(state, serial).start < end,
  )
    ? 'lastMonth'
    : 'thisMonth';
}

/** Chooses the site report or the audit pack, and its period. */
export function SiteReportsScreen({navigation}: ScreenProps<'SiteReports'>) {
  const app = useApp();
  const details = useAppSelector(state =>
    sites.one(state, selectCurrentSite(state)),
  );
  const [{kind, period}, choose] = useState<{
    kind: (typeof KINDS)[number];
    period: ReportPeriod;
  }>(() => ({kind: KINDS[0], period: selectFirstChoice(app.getState())}));
  const serials = useAppSelector(
    state => selectUnits(state, period),
    deepEqual,
  );
  const hasUnits = useAppSelector(
    state => selectUnits(state, 'threeYears').length > 0,
  );
  if (!hasUnits) {
    return (
      <Page>
        <EmptyState
          icon="snowflake-off"
          tone="muted"
          title={words.emptyTitle}
          text={words.emptyText}
        />
      </Page>
    );
  }
  return (
    <Page
      footer={
        <Button
          icon="share-variant"
          title={kind.said.make}
          disabled={serials.length === 0}
          onPress={() =>
            navigation.replace('Batch', {action: kind.action, serials, period})
          }
        />
      }>
      <Card flush>
        <Row
          opens
          icon="map-marker-outline"
          title={details?.name ?? words.noDetails}
          detail={[
            words.units(serials.length),
            details?.address,
            details?.programme,
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.navigate('Site')}
        />
      </Card>
      {KINDS.map(one => (
        <Card flush key={one.action}>
          <Row icon={one.icon} title={one.said.title} detail={one.said.hint} />
          <RadioList<ReportPeriod>
            label={one.said.title}
            value={one === kind ? period : undefined}
            choices={one.periods.map(value => ({
              value,
              title: words.periods[value],
              detail: describePeriod(value),
            }))}
            onChange={chosen => choose({kind: one, period: chosen})}
          />
        </Card>
      ))}
    </Page>
  );
}
