import {audit} from 'analysis/coldChain';
import {Card, Page, RadioList} from 'components';
import {useApp} from 'hooks';
import {DatesSheet} from 'charts';
import type {ScreenProps} from 'runtime/routes';
import {useState} from 'react';
import {strings} from 'strings';
import {startOfDay} from 'tools/zone';
import type {Period} from 'types';
import {ReportAction} from './parts/reportAction';
import {VerdictCard} from './parts/verdictCard';
import {REPORT_PERIODS, reportPeriods, saveDeviceReport} from './reports';
import {useProbe, useZone} from './useColdChain';
import {describeDays, verdictWords} from './wording';

const words = strings.coldChain.report;

type Named = (typeof REPORT_PERIODS)[number];

export function ReportScreen({route}: ScreenProps<'ColdChainReport'>) {
  const {serial} = route.params;
  const app = useApp();
  const zone = useZone(serial);
  const {probe, record, circumstances} = useProbe(serial, route.params.probe);
  const {now} = circumstances;
  const first = probe?.series?.first;
  const periods = reportPeriods(now, zone);
  const [choice, choose] = useState<Named | Period>(
    (first ?? now) < periods.lastMonth.end ? 'lastMonth' : 'thisMonth',
  );
  const [picking, setPicking] = useState(false);
  const isNamed = typeof choice === 'string';
  const period = isNamed ? periods[choice] : choice;
  const found = record && audit(record, period, circumstances);
  return (
    <Page
      footer={
        <ReportAction
          key={`${period.start} ${period.end}`}
          make={job =>
            saveDeviceReport(app, serial, route.params.probe, period, job)
          }
        />
      }>
      <Card flush>
        <RadioList<Named | 'dates'>
          label={words.period}
          value={isNamed ? choice : 'dates'}
          choices={[
            ...REPORT_PERIODS.map(value => ({
              value,
              title: words.periods[value],
              detail: describeDays(periods[value], zone, now),
            })),
            {
              value: 'dates',
              title: words.periods.dates,
              detail: isNamed ? undefined : describeDays(period, zone, now),
            },
          ]}
          onChange={value =>
            value === 'dates' ? setPicking(true) : choose(value)
          }
        />
      </Card>
      {found && (
        <VerdictCard
          subject={words.preview}
          {...verdictWords(found.finding)}
          lines={found.reasons}
        />
      )}
      {picking && (
        <DatesSheet
          zone={zone}
          latest={now}
          confirm={words.useDates}
          onChoose={({start, end}) =>
            choose({start, end: startOfDay(end - 1, zone, 1)})
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Page>
  );
}
