import {summarise, thin} from 'analysis/thin';
import {
  Button,
  Card,
  Cluster,
  Fact,
  Page,
  Row,
  SectionTitle,
  Stack,
  Text,
} from 'components';
import {JoinRow} from 'files/ui';
import {
  choose,
  listSources,
  openFileSource,
  selectDeviceZone,
  selectPlan,
  type SeriesInfo,
} from 'history';
import {ColumnSheet, SyncNotice, UnreadNotice, useSeries} from 'history/ui';
import {
  useApp,
  useAppNavigation,
  useAppSelector,
  useDisplay,
  useJob,
} from 'hooks';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {formatDateTime, formatNumber} from 'tools/format';
import {runInSlices} from 'tools/steps';
import {LogGate, LogSettingsRow, type OpenLog} from './logGate';

const words = strings.files.summary;
const {kinds, noUnit} = strings.history.settings;

function SeriesRow({source, info}: {source: string; info: SeriesInfo}) {
  const {key, label, kind, unit, first, last} = info;
  const display = useDisplay(unit);
  const column = useAppSelector(state =>
    selectPlan(state, source).columns.find(one => one.seriesKey === key),
  );
  const [isCorrecting, setIsCorrecting] = useState(false);
  const series = useSeries(source, key, {start: first, end: last + 1}).value;
  const {value: stats} = useJob(
    useCallback(
      async ({signal}) =>
        series &&
        thin(
          await runInSlices(summarise(series), {signal}),
          {start: first, end: last + 1},
          1,
        ).stats,
      [series, first, last],
    ),
  );
  const ends = stats ? [stats.min.value, stats.max.value] : [];
  const [low, high] = ends.map(value => display.text(value, ends));
  return (
    <>
      <Row
        opens
        title={label}
        detail={`${kinds[kind]}, ${column?.unit ? words.unitInFile(column.unit) : noUnit}`}
        onPress={() => setIsCorrecting(true)}>
        <Text variant="label">{stats ? words.range(low, high) : '–'}</Text>
      </Row>
      {isCorrecting && column && (
        <ColumnSheet
          serial={source}
          column={column}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}

function Times({source, list}: {source: string; list: SeriesInfo[]}) {
  const app = useApp();
  const zone = useAppSelector(state => selectDeviceZone(state, source));
  const {value: read = []} = useJob(
    useCallback(() => listSources(app, source), [app, source]),
  );
  const skipped = read.reduce((sum, one) => sum + one.skipped, 0);
  const first = Math.min(...list.map(one => one.first));
  const last = Math.max(...list.map(one => one.last));
  return (
    <Card>
      <Fact name={words.first} value={formatDateTime(first, zone)} />
      <Fact name={words.last} value={formatDateTime(last, zone)} />
      <Fact name={words.zone} value={zone.name} />
      {skipped > 0 && (
        <Fact name={words.skipped} value={formatNumber(skipped)} />
      )}
    </Card>
  );
}

function LogSummary({file, name, source}: OpenLog) {
  const app = useApp();
  const navigation = useAppNavigation();
  const params = {fileId: file.id};
  const {list} = useAppSelector(state => selectPlan(state, source));
  const isRead = list.length > 0;
  useEffect(() => {
    if (isRead) {
      choose(app, source, {wasShown: true});
    }
  }, [app, source, isRead]);
  return (
    <Page
      footer={
        isRead && (
          <Cluster>
            <Button
              grow
              kind="tonal"
              icon="chart-line"
              title={strings.files.preview.chart}
              onPress={() => navigation.navigate('LogChart', params)}
            />
            {list.some(({kind}) => kind === 'temperature') && (
              <Button
                grow
                icon="snowflake"
                title={strings.files.preview.report}
                onPress={() => navigation.navigate('LogReport', params)}
              />
            )}
          </Cluster>
        )
      }>
      <Stack gap="xs" style={styles.top}>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="detail" tone="muted">
          {isRead ? words.check : words.kept}
        </Text>
      </Stack>
      <SyncNotice serial={source} />
      <UnreadNotice serial={source} />
      {isRead && (
        <>
          <Times source={source} list={list} />
          <SectionTitle>{words.series}</SectionTitle>
          <Card flush>
            {list.map(info => (
              <SeriesRow key={info.key} source={source} info={info} />
            ))}
          </Card>
        </>
      )}
      <Card flush>
        <LogSettingsRow source={source} />
        <JoinRow file={file} source={source} />
      </Card>
    </Page>
  );
}

/** What was understood of a file, to be checked before it is judged. */
export const LogSummaryScreen = ({route}: ScreenProps<'LogSummary'>) => (
  <LogGate {...route.params} open={openFileSource}>
    {log => <LogSummary {...log} key={log.source} />}
  </LogGate>
);

const styles = StyleSheet.create({top: {paddingHorizontal: SPACE.s}});
