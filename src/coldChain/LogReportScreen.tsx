import {LogGate, LogSettingsRow, type OpenLog, useChartPeriod} from 'charts/ui';
import {
  Banner,
  Button,
  Card,
  Chips,
  EmptyState,
  Page,
  Text,
  Waiting,
} from 'components';
import deepEqual from 'fast-deep-equal';
import {
  selectCalibrations,
  selectChoices,
  selectSync,
  selectUnread,
} from 'history';
import {SyncNotice, UnreadNotice} from 'history/ui';
import {useApp, useAppSelector, useJob} from 'hooks';
import {selectEvaluationState} from 'monitors';
import {useCallback, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import type {Period} from 'types';
import {openLogFile, readLogExtent} from './fileSource';
import {Evidence} from './parts/evidence';
import {ProfileRow} from './parts/profileRow';
import {ProfileSheet} from './parts/profileSheet';
import {ReportAction} from './parts/reportAction';
import {ReportVerdict} from './parts/reportVerdict';
import {ToReview} from './parts/toReview';
import {TripRow} from './parts/tripRow';
import {saveReport} from './reports';
import {nameOfProbe, obstacleOf} from './selectors';
import {profiles, reviews} from './state';
import {alarmsToReview} from './summary';
import {periodOfTrip} from './trip';
import {useProbe, useProbes, useZone} from './useColdChain';
import {describeDays} from './wording';

const words = strings.coldChain.log;

function Column({
  source,
  probe: key,
  period,
}: {
  source: string;
  probe: string;
  period: Period;
}) {
  const {probe, record, circumstances} = useProbe(source, key);
  const view = useChartPeriod(period.end, period);
  const isCalibrated = useAppSelector(state =>
    selectCalibrations(state, source, key).some(({from}) => from < period.end),
  );
  if (!record || !probe) {
    return record === undefined && <Waiting />;
  }
  return (
    <>
      <ToReview
        serial={source}
        probe={key}
        waiting={alarmsToReview(
          record,
          circumstances.reviews,
          circumstances.now,
        ).filter(({start, end}) => start < period.end && end > period.start)}
      />
      <Evidence
        serial={source}
        {...{probe, record, circumstances}}
        period={view.period}
        moves={view.moves}
      />
      {isCalibrated && (
        <Text variant="detail" tone="muted">
          {words.calibrated}
        </Text>
      )}
    </>
  );
}

function LogReport({file, name, source}: OpenLog) {
  const app = useApp();
  const zone = useZone(source);
  const probes = useProbes(source);
  const judged = probes.filter(probe => !obstacleOf(probe));
  const {revision} = useAppSelector(state =>
    selectEvaluationState(state, source),
  );
  const isRead = useAppSelector(
    state =>
      !selectSync(state, source).question &&
      selectUnread(state, source).length === 0,
  );
  // Not the revision, which making the report raises.
  const basis = useAppSelector(state =>
    JSON.stringify([
      profiles.one(state, source),
      reviews.one(state, source),
      selectChoices(state, source),
    ]),
  );
  const {value, failed, rerun} = useJob(
    useCallback(
      async job => (revision > 0 ? readLogExtent(app, source, job) : undefined),
      [app, source, revision],
    ),
  );
  const trip = useAppSelector(state => selectChoices(state, source).trip);
  const read = judged.length > 0 ? value : undefined;
  const extent = read && {
    ...read,
    whole: read.period,
    period: periodOfTrip(trip, read.period, zone),
  };
  const trimmedFrom =
    extent && !deepEqual(extent.period, extent.whole)
      ? extent.whole
      : undefined;
  const [chosen, choose] = useState<string>();
  const [picking, setPicking] = useState(false);
  const key = (judged.find(probe => probe.key === chosen) ?? judged[0])?.key;
  const owner = {serial: file.deviceId, deviceName: file.deviceName};
  return (
    <Page
      footer={
        extent && (
          <ReportAction
            key={basis}
            make={job =>
              saveReport(app, source, owner, extent.period, job, trimmedFrom)
            }
          />
        )
      }>
      <SyncNotice serial={source} />
      <UnreadNotice serial={source} />
      {failed && (
        <Banner tone="warning" text={strings.charts.log.failed}>
          <Button kind="text" title={strings.common.retry} onPress={rerun} />
        </Banner>
      )}
      {extent && (
        <ReportVerdict
          source={source}
          period={extent.period}
          subject={`${name} · ${describeDays(extent.period, zone)}`}
        />
      )}
      {trimmedFrom && (
        <Banner
          tone="info"
          icon="content-cut"
          text={strings.report.trimmed(
            strings.report.span(
              formatDateTime(trimmedFrom.start, zone),
              formatDateTime(trimmedFrom.end, zone),
            ),
          )}
        />
      )}
      {isRead && probes.length === 0 && (
        <EmptyState
          icon="thermometer-off"
          tone="muted"
          title={words.noTemperature}
          text={words.noTemperatureHelp}
        />
      )}
      {isRead && probes.length > 0 && judged.length === 0 && (
        <EmptyState icon="snowflake" title={words.askProfile}>
          <Button
            title={strings.coldChain.profile.choose}
            onPress={() => setPicking(true)}
          />
        </EmptyState>
      )}
      {judged.length > 1 && (
        <Chips
          label={strings.coldChain.profile.probe}
          choices={judged.map(probe => ({
            value: probe.key,
            title: nameOfProbe(probe),
          }))}
          value={key}
          onChange={choose}
        />
      )}
      {extent && (
        <Column
          key={`${extent.period.start} ${extent.period.end}`}
          source={source}
          probe={key}
          period={extent.period}
        />
      )}
      {extent && extent.skipped + extent.unreadable > 0 && (
        <Text variant="detail" tone="muted">
          {words.leftOut(extent.skipped, extent.unreadable)}
        </Text>
      )}
      <Card flush>
        {judged.length > 0 && (
          <ProfileRow source={source} onPress={() => setPicking(true)} />
        )}
        {extent && (
          <TripRow
            source={source}
            whole={extent.whole}
            period={extent.period}
          />
        )}
        <LogSettingsRow source={source} />
      </Card>
      {picking && (
        <ProfileSheet source={source} onClose={() => setPicking(false)} />
      )}
    </Page>
  );
}

export const LogReportScreen = ({route}: ScreenProps<'LogReport'>) => (
  <LogGate {...route.params} open={openLogFile}>
    {log => <LogReport {...log} />}
  </LogGate>
);
