import {summarizeLog} from 'analysis/logs/summary';
import type {Log, LogColumn} from 'analysis/logs/types';
import {Card, Page, RadioList, Row, Sheet, Text, Waiting} from 'components';
import {useJob} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useCallback, useMemo, useState} from 'react';
import {strings} from 'strings';
import {formatNumber} from 'tools/format';
import {runInSlices} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {Chart} from './chart';
import {LogGate, type OpenLog} from './logGate';
import {lineOfColumn} from './logLines';
import {PeriodChips} from './periodChips';
import {useChartPeriod} from './useChartPeriod';
import {partnerOf, useClimateLines} from './useClimateLines';

const words = strings.charts;

const useColumnLine = (log: Log, column: LogColumn | undefined) =>
  useJob(
    useCallback(
      async ({signal}) =>
        column && runInSlices(lineOfColumn(log, column), {signal}),
      [log, column],
    ),
  ).value;

function LogChart({file, log, zone}: OpenLog) {
  const {columns} = log;
  const [name, setName] = useState(
    (columns.find(({kind}) => kind !== 'other') ?? columns[0]).name,
  );
  const [choosing, setChoosing] = useState(false);
  const column = columns.find(one => one.name === name);
  const whole = useMemo(() => {
    const {first, last} = summarizeLog({...log, columns: []});
    return {start: Math.min(first, last - MINUTE), end: last + 1};
  }, [log]);
  const view = useChartPeriod(whole.end, whole);
  const main = useColumnLine(log, column);
  const {lines, switches} = useClimateLines(
    main,
    useColumnLine(log, partnerOf(column, columns)),
  );

  return (
    <Page>
      {columns.length > 1 && (
        <Card flush>
          <Row
            opens
            icon="table-column"
            title={words.column}
            detail={name}
            onPress={() => setChoosing(true)}
          />
        </Card>
      )}
      <PeriodChips view={view} zone={zone} />
      <Card>
        {main ? (
          <Chart
            lines={lines}
            period={view.period}
            zone={zone}
            moves={view.moves}
          />
        ) : (
          <Waiting />
        )}
      </Card>
      {switches}
      <Text variant="caption" tone="muted" centered>
        {file.fileName}:{' '}
        {words.log.rows(
          formatNumber(log.times.length),
          formatNumber(log.skipped),
        )}{' '}
        {words.zone(zone.name)}
      </Text>
      {choosing && (
        <Sheet flush title={words.column} onClose={() => setChoosing(false)}>
          <RadioList
            label={words.column}
            choices={columns.map(one => ({value: one.name, title: one.name}))}
            value={name}
            onChange={chosen => {
              setName(chosen);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </Page>
  );
}

export const LogChartScreen = ({route}: ScreenProps<'LogChart'>) => (
  <LogGate fileId={route.params.fileId}>
    {open => <LogChart {...open} />}
  </LogGate>
);
