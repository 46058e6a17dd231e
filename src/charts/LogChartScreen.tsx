import {Card, Page, RadioList, Row, Sheet, Text} from 'components';
import {
  listSources,
  openFileSource,
  selectDeviceZone,
  selectSeriesList,
  type SeriesInfo,
} from 'history';
import {SyncNotice, UnreadNotice} from 'history/ui';
import {useApp, useAppSelector, useIsShort, useJob} from 'hooks';
import {useCallback, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatNumber} from 'tools/format';
import {MINUTE} from 'tools/time';
import type {Period} from 'types';
import {LogGate, LogSettingsRow, type OpenLog} from './logGate';
import {PeriodChart} from './periodChart';
import {useChartPeriod} from './useChartPeriod';
import {partnerOf, useClimateLines} from './useClimateLines';
import {useLine} from './useLine';

const words = strings.charts;

function Columns({
  name,
  source,
  list,
  whole,
}: OpenLog & {list: SeriesInfo[]; whole: Period}) {
  const app = useApp();
  const zone = useAppSelector(state => selectDeviceZone(state, source));
  const [key, setKey] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const column =
    list.find(one => one.key === key) ??
    list.find(({kind}) => kind !== 'other') ??
    list[0];
  const view = useChartPeriod(whole.end, whole);
  const {line} = useLine(source, column, whole);
  const {lines, switches} = useClimateLines(
    line,
    useLine(source, partnerOf(column, list), whole).line,
  );
  const {value: read} = useJob(
    useCallback(() => listSources(app, source), [app, source]),
  );
  const isShort = useIsShort();
  const columnRow = list.length > 1 && (
    <Card flush>
      <Row
        opens
        icon="table-column"
        title={words.column}
        detail={column.label}
        onPress={() => setChoosing(true)}
      />
    </Card>
  );

  return (
    <>
      {!isShort && columnRow}
      <PeriodChart view={view} zone={zone} isRead={!!line} lines={lines} />
      {isShort && columnRow}
      {switches}
      {line && read && (
        <Text variant="caption" tone="muted" centered>
          {name}:{' '}
          {words.log.rows(
            formatNumber(line.series.times.length),
            formatNumber(read.reduce((sum, one) => sum + one.skipped, 0)),
          )}{' '}
          {words.zone(zone.name)}
        </Text>
      )}
      {choosing && (
        <Sheet flush title={words.column} onClose={() => setChoosing(false)}>
          <RadioList
            label={words.column}
            choices={list.map(one => ({value: one.key, title: one.label}))}
            value={column.key}
            onChange={chosen => {
              setKey(chosen);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function LogChart(log: OpenLog) {
  const {source} = log;
  const list = useAppSelector(state => selectSeriesList(state, source));
  const last = Math.max(...list.map(one => one.last));
  const start = Math.min(...list.map(one => one.first), last - MINUTE);
  return (
    <Page wide>
      <SyncNotice serial={source} />
      <UnreadNotice serial={source} />
      {list.length > 0 && (
        <Columns
          {...log}
          key={start}
          list={list}
          whole={{start, end: last + 1}}
        />
      )}
      <Card flush>
        <LogSettingsRow source={source} />
      </Card>
    </Page>
  );
}

export const LogChartScreen = ({route}: ScreenProps<'LogChart'>) => (
  <LogGate {...route.params} open={openFileSource}>
    {log => <LogChart {...log} />}
  </LogGate>
);
