import {
  Banner,
  Button,
  Card,
  Fact,
  Page,
  Stack,
  Text,
  Waiting,
} from 'components';
import {useApp, useDisplay, useJob} from 'hooks';
import {useCallback} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatMonth} from 'tools/format';
import type {JobOptions} from 'tools/steps';
import {figureText, usedText} from '../wording';
import {readMonths} from './months';

const words = strings.tanks.months;

function Months({
  unit,
  zone,
  months,
  lastSoFar,
  totals,
}: Awaited<ReturnType<typeof readMonths>>) {
  const display = useDisplay(unit);
  const volume = useDisplay('L');
  const [current, ...before] = months;
  const text = (amount: number) => usedText(amount, display);
  const nameOf = ({start, partial}: {start: number; partial: boolean}) => {
    const month = formatMonth(start, zone);
    return partial
      ? words.part(month)
      : start === current.start
        ? words.soFar(month)
        : month;
  };
  const earlier = before.filter(({used, partial}) => used.ok || !partial);
  const {used} = current;
  const last = !current.partial && !lastSoFar.partial && lastSoFar.used;
  return (
    <>
      <Card title={nameOf(current)}>
        <Stack accessible gap="xs">
          <Text
            variant={used.ok ? 'value' : 'body'}
            tone={used.ok ? undefined : 'muted'}>
            {figureText(used, text)}
          </Text>
          {used.ok && last && last.ok && last.value > 0 && (
            <>
              <Text variant="title">
                {words.change(Math.round((used.value / last.value - 1) * 100))}
              </Text>
              <Text variant="detail" tone="muted">
                {words.against(
                  text(last.value),
                  formatMonth(lastSoFar.start, zone),
                )}
              </Text>
            </>
          )}
        </Stack>
      </Card>
      {earlier.length > 0 && (
        <Card title={words.earlier}>
          {earlier.map(month => (
            <Fact
              key={month.start}
              name={nameOf(month)}
              value={figureText(month.used, text)}
            />
          ))}
        </Card>
      )}
      {totals.length > 0 && (
        <Card title={words.all}>
          {totals.map(total => (
            <Stack key={total.start} gap="xs">
              <Fact
                name={nameOf(total)}
                value={
                  total.litres === null
                    ? strings.charts.noReadings
                    : volume.rounded(total.litres)
                }
              />
              {total.litres !== null && total.leftOut.length > 0 && (
                <Text variant="detail" tone="warning">
                  {words.leftOut(total.leftOut)}
                </Text>
              )}
            </Stack>
          ))}
        </Card>
      )}
      <Text variant="caption" tone="muted" centered>
        {strings.charts.zone(zone.name)}
      </Text>
    </>
  );
}

export function TankMonthsScreen({route}: ScreenProps<'TankMonths'>) {
  const app = useApp();
  const {serial} = route.params;
  const {value, failed, rerun} = useJob(
    useCallback(
      (job: JobOptions) => readMonths(app, serial, job),
      [app, serial],
    ),
  );
  return (
    <Page>
      {failed ? (
        <Banner tone="alarm" text={strings.charts.readFailed}>
          <Button kind="text" title={strings.common.retry} onPress={rerun} />
        </Banner>
      ) : value ? (
        <Months {...value} />
      ) : (
        <Waiting />
      )}
    </Page>
  );
}
