import {Banner, Button, Card, EmptyState, Page, Row, Text} from 'components';
import deepEqual from 'fast-deep-equal';
import {useApp, useAppSelector, useNow} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useLayoutEffect, useState} from 'react';
import {strings} from 'strings';
import {DAY, MINUTE, SECOND} from 'tools/time';
import {describeLimit, limitLinesOf, selectLimit} from 'monitors';
import {CalibrationSheet, SyncNotice} from 'history/ui';
import {selectDeviceZone, selectSeriesList, type SeriesInfo} from 'history';
import {useDisplay} from 'hooks/useDisplay';
import {exportPeriod} from './exportPeriod';
import {ExportRow} from './exportRow';
import {PeriodChart} from './periodChart';
import {useChartPeriod, useLoadedPeriod} from './useChartPeriod';
import {partnerOf, useClimateLines} from './useClimateLines';
import {useLine} from './useLine';

const words = strings.charts;
const MOVES_EVERY = 20 * SECOND;

function ReadingChart({
  serial,
  info,
  list,
  onLimits,
}: {
  serial: string;
  info: SeriesInfo;
  list: SeriesInfo[];
  onLimits(): void;
}) {
  const app = useApp();
  const zone = useAppSelector(state => selectDeviceZone(state, serial));
  const limit = useAppSelector(
    state => selectLimit(state, serial, info.key),
    deepEqual,
  );
  const limits = useAppSelector(
    state =>
      limitLinesOf(app.services.monitors.monitorsOf(state, serial), info.key),
    deepEqual,
  );
  const display = useDisplay(info.unit);
  const [calibrating, setCalibrating] = useState(false);

  const moved = Math.max(useNow(MOVES_EVERY), info.last + 1);
  // A limit that was saved since the chart last moved is in view too.
  const now = Math.max(
    moved,
    ...limits
      .map(({during}) => during.start + 1)
      .filter(start => start < moved + MINUTE),
  );
  const view = useChartPeriod(
    now,
    now - info.last < DAY
      ? 'day'
      : {start: info.last - 7 * DAY, end: info.last + 1},
  );
  const loaded = useLoadedPeriod(view.period);
  const partnerInfo = partnerOf(info, list);
  const main = useLine(serial, info, loaded);
  const {lines, switches} = useClimateLines(
    main.line,
    useLine(serial, partnerInfo, loaded).line,
  );

  return (
    <Page wide>
      <SyncNotice serial={serial} />
      {main.failed ? (
        <Banner tone="alarm" text={words.readFailed}>
          <Button
            kind="text"
            title={strings.common.retry}
            onPress={main.rerun}
          />
        </Banner>
      ) : (
        <PeriodChart
          view={view}
          zone={zone}
          isRead={!!main.line}
          lines={lines}
          marks={{limits}}
          loading={main.running}
        />
      )}
      {switches}
      <Card flush>
        <Row
          opens
          icon="bell-outline"
          title={words.limits}
          detail={describeLimit(limit, display)}
          onPress={onLimits}
        />
        <Row
          opens
          icon="tune-vertical"
          title={words.calibrate}
          onPress={() => setCalibrating(true)}
        />
        <ExportRow
          key={view.key}
          title={words.exportCsv}
          save={job =>
            exportPeriod(
              app,
              serial,
              partnerInfo ? [info, partnerInfo] : [info],
              view.period,
              job,
            )
          }
        />
      </Card>
      <Text variant="caption" tone="muted" centered>
        {words.zone(zone.name)}
      </Text>
      {calibrating && (
        <CalibrationSheet
          serial={serial}
          seriesKey={info.key}
          onClose={() => setCalibrating(false)}
        />
      )}
    </Page>
  );
}

export function ReadingChartScreen({
  route,
  navigation,
}: ScreenProps<'ReadingChart'>) {
  const {serial, seriesKey} = route.params;
  const list = useAppSelector(state => selectSeriesList(state, serial));
  const info = list.find(({key}) => key === seriesKey);
  const title = info?.label ?? words.title;
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  return info ? (
    <ReadingChart
      key={seriesKey}
      serial={serial}
      info={info}
      list={list}
      onLimits={() => navigation.navigate('Limits', {serial, seriesKey})}
    />
  ) : (
    <Page>
      <EmptyState
        icon="chart-line"
        title={words.noReadings}
        text={words.noHistory}
      />
    </Page>
  );
}
