import type {Display} from 'analysis/display';
import {analyseTank, fullAmountOf, type TankReport} from 'analysis/tanks';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Page,
  Row,
  Text,
  Waiting,
} from 'components';
import {
  useApp,
  useAppNavigation,
  useAppSelector,
  useDisplay,
  useJob,
  useNow,
} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import deepEqual from 'fast-deep-equal';
import {useCallback, useMemo} from 'react';
import {strings} from 'strings';
import {runInSlices, type JobOptions} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import {daysOf, startOfDay} from 'tools/zone';
import type {Zone} from 'types';
import {
  Chart,
  type ChartMarks,
  type ChartPeriod,
  ExportRow,
  PeriodChips,
  useChartPeriod,
  useLoadedPeriod,
} from 'charts/ui';
import {exportPeriod, overlaps} from 'charts';
import {selectDeviceZone, selectSeries, type SeriesInfo} from 'history';
import {useSeries} from 'history/ui';
import {exportDailyUse} from '../exportUse';
import {SIDES} from 'analysis/episodes';
import {amountAtLevel} from '../levels';
import {
  selectLevelReading,
  selectTankOptions,
  selectTankSettings,
} from '../selectors';
import type {TankSettings} from '../state';
import {DailyUseCard} from './dailyUseCard';
import {LeakCard} from './leakCard';
import {RefillsCard} from './refillsCard';

const words = strings.tanks;

function marksOf(
  report: TankReport,
  settings: TankSettings,
  display: Display,
): ChartMarks {
  const {unit, refills, unsteadyPeriods} = report;
  const full = fullAmountOf(settings.setup, unit);
  return {
    extent: [0, full ?? 0],
    limits: SIDES.flatMap(
      side => amountAtLevel(settings, side, unit) ?? [],
    ).map(value => ({value})),
    events: refills.map(refill => ({
      time: refill.end,
      label: words.refills.added(display.rounded(refill.amount)),
    })),
    spans: unsteadyPeriods.map(during => ({during, tone: 'warning'})),
  };
}

interface Props {
  serial: string;
  info: SeriesInfo;
  report: TankReport;
  settings: TankSettings;
  view: ChartPeriod;
  zone: Zone;
}

function Findings({serial, info, report, settings, view, zone}: Props) {
  const app = useApp();
  const {amounts, unit} = report;
  const {period} = view;
  const navigation = useAppNavigation();
  const display = useDisplay(unit);
  const lines = useMemo(
    () => [{label: words.level, unit, series: amounts}],
    [unit, amounts],
  );
  // Seven days that end now touch eight dates, of which the first is left out.
  const count = view.span
    ? (period.end - period.start) / DAY
    : daysOf(period, zone).length;
  const wholeDays = {
    start: startOfDay(period.end - 1, zone, 1 - count),
    end: startOfDay(period.end - 1, zone, 1),
  };
  const days = report.days.filter(day => overlaps(day, wholeDays));
  const leakCard = (
    <LeakCard report={report} setup={settings.setup} zone={zone} />
  );
  const mayLeak = report.leak.ok && report.leak.value.possible !== null;
  return (
    <>
      {mayLeak && leakCard}
      <PeriodChips view={view} zone={zone} />
      <Card>
        <Chart
          hideStats
          lines={lines}
          period={period}
          zone={zone}
          marks={marksOf(report, settings, display)}
          moves={view.moves}
        />
        {report.unsteadyPeriods.some(during => overlaps(during, period)) && (
          <Text variant="detail" tone="warning">
            {words.shaded}
          </Text>
        )}
      </Card>
      <DailyUseCard
        days={days}
        use={report.usedIn(count > 1 ? wholeDays : period)}
        unit={unit}
        zone={zone}
      />
      <RefillsCard
        serial={serial}
        refills={report.refills.filter(refill => overlaps(refill, period))}
        unit={unit}
        zone={zone}
      />
      {!mayLeak && leakCard}
      <Card flush key={view.key}>
        <Row
          opens
          icon="calendar-month-outline"
          title={words.months.title}
          onPress={() => navigation.navigate('TankMonths', {serial})}
        />
        {days.length > 0 && (
          <ExportRow
            title={words.exportUse}
            save={() => exportDailyUse(app, serial, days, unit)}
          />
        )}
        <ExportRow
          title={words.exportReadings}
          save={job => exportPeriod(app, serial, [info], period, job)}
        />
      </Card>
      <Text variant="caption" tone="muted" centered>
        {strings.charts.zone(zone.name)}
      </Text>
    </>
  );
}

export function TankScreen({route, navigation}: ScreenProps<'Tank'>) {
  const {serial} = route.params;
  const zone = useAppSelector(state => selectDeviceZone(state, serial));
  const settings = useAppSelector(state => selectTankSettings(state, serial));
  const info = useAppSelector(state => {
    const reading = selectLevelReading(state, serial);
    return reading && selectSeries(state, serial, reading.key);
  });
  const view = useChartPeriod(
    Math.max(useNow(MINUTE), (info?.last ?? 0) + 1),
    'month',
  );
  const read = useSeries(serial, info?.key, useLoadedPeriod(view.period));
  const series = read.value;
  const options = useAppSelector(state => {
    const reading = selectLevelReading(state, serial);
    return reading && selectTankOptions(state, serial, reading);
  }, deepEqual);
  const analysis = useJob(
    useCallback(
      async ({signal}: JobOptions) =>
        series &&
        options &&
        runInSlices(analyseTank(series, {...options, now: Date.now()}), {
          signal,
        }),
      [series, options],
    ),
  );
  const report = analysis.value;

  if (read.failed || analysis.failed) {
    return (
      <Page>
        <Banner tone="alarm" text={strings.charts.readFailed}>
          <Button
            kind="text"
            title={strings.common.retry}
            onPress={read.rerun}
          />
        </Banner>
      </Page>
    );
  }
  if (!info) {
    return (
      <Page>
        <EmptyState
          icon="chart-line"
          title={strings.charts.noReadings}
          text={strings.charts.noHistory}
        />
      </Page>
    );
  }
  if (
    report &&
    !report.contents.ok &&
    report.contents.failure !== 'noReadings' &&
    report.amounts.times.length === 0
  ) {
    return (
      <Page>
        <EmptyState
          icon="ruler"
          title={words.panel.inviteTitle}
          text={strings.tankFindings.missing[report.contents.failure]}>
          <Button
            title={words.panel.setUp}
            onPress={() => navigation.navigate('TankSetup', {serial})}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page>
      {report ? (
        <Findings {...{serial, info, report, settings, view, zone}} />
      ) : (
        <Waiting />
      )}
    </Page>
  );
}
