import {BackupOffer} from 'backup/ui';
import {Card, Page, RadioList} from 'components';
import {devices} from 'devices';
import {selectNow} from 'monitors';
import {useApp, useAppSelector} from 'hooks';
import {DatesSheet} from 'charts/ui';
import type {ScreenProps} from 'runtime/routes';
import {useState} from 'react';
import {strings} from 'strings';
import {startOfDay} from 'tools/zone';
import type {Period} from 'types';
import {ReportAction} from './parts/reportAction';
import {ReportVerdict} from './parts/reportVerdict';
import {REPORT_PERIODS, reportPeriods, saveReport} from './reports';
import {useProbes, useZone} from './useColdChain';
import {describeDays} from './wording';

const words = strings.coldChain.report;

type Named = (typeof REPORT_PERIODS)[number];

export function ReportScreen({route}: ScreenProps<'ColdChainReport'>) {
  const {serial} = route.params;
  const app = useApp();
  const zone = useZone(serial);
  const deviceName =
    useAppSelector(state => devices.one(state, serial)?.name) ?? serial;
  const now = selectNow(app.getState(), serial);
  const first = Math.min(
    ...useProbes(serial).map(({series}) => series?.first ?? now),
  );
  const periods = reportPeriods(now, zone);
  const [choice, choose] = useState<Named | Period>(
    first < periods.lastMonth.end ? 'lastMonth' : 'thisMonth',
  );
  const [picking, setPicking] = useState(false);
  const [hasReportedMonth, setReported] = useState(false);
  const isNamed = typeof choice === 'string';
  const period = isNamed ? periods[choice] : choice;
  return (
    <Page
      footer={
        <ReportAction
          key={`${period.start} ${period.end}`}
          make={job =>
            saveReport(app, serial, {serial, deviceName}, period, job)
          }
          onSaved={() => setReported(choice === 'lastMonth')}
        />
      }>
      {hasReportedMonth && <BackupOffer />}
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
      <ReportVerdict source={serial} period={period} subject={words.preview} />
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
