import {awaitingAdvice, describeRange, findVerdict} from 'analysis/coldChain';
import {PeriodChips, useChartPeriod} from 'charts/ui';
import {Banner, Button, SectionTitle, Waiting} from 'components';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';
import {DAY, HOUR} from 'tools/time';
import type {Headline} from '../headline';
import type {ReviewSubject} from '../ReviewScreen';
import {obstacleOf, type Probe} from '../selectors';
import {summaries} from '../state';
import {alarmsToReview} from '../summary';
import {useProbe, useUnit, useZone} from '../useColdChain';
import {formatMoment} from '../wording';
import {ChecksCard} from './checksCard';
import {Evidence} from './evidence';
import {LogNotices} from './logNotices';
import {MonthCard} from './monthCard';
import {ToReview} from './toReview';
import {VerdictCard} from './verdictCard';

const words = strings.coldChain;

interface Props {
  serial: string;
  /** The device's name, or the probe's where there are several. */
  name: string;
  headline: Headline & {probe: Probe};
  onProfiles(): void;
}

/** One probe of a device: its verdict, what waits for a review, and the evidence. */
export function ProbeView({serial, name, headline, onProfiles}: Props) {
  const app = useApp();
  const navigation = useAppNavigation();
  const unit = useUnit();
  const zone = useZone(serial);
  const {key, profile} = headline.probe;
  const {probe, record, circumstances} = useProbe(serial, key);
  const {now, reviews} = circumstances;
  const {lastCheck, probes = []} =
    useAppSelector(state => summaries.one(state, serial)) ?? {};
  const {since = now, newestUnreviewed} =
    probes.find(({reading}) => reading === key) ?? {};
  // After a weekend, the chart opens on all of it. A check may be a little late.
  const view = useChartPeriod(
    now,
    (newestUnreviewed?.start ?? now) < now - DAY || since < now - DAY - 6 * HOUR
      ? 'week'
      : 'day',
  );
  const waiting = record ? alarmsToReview(record, reviews, now) : [];
  const pending = record ? awaitingAdvice(record, reviews) : [];
  const [standstill] = record
    ? findVerdict(record, {start: since, end: now}, circumstances).stuck
    : [];
  const review = (subject: ReviewSubject) =>
    navigation.navigate('ColdChainReview', {serial, probe: key, ...subject});
  const checked = lastCheck
    ? words.check.last(
        formatMoment(lastCheck.at, zone, now),
        lastCheck.initials,
      )
    : words.check.none;
  return (
    <>
      <VerdictCard
        {...headline}
        subject={profile ? `${name} · ${describeRange(profile, unit)}` : name}
        lines={[...headline.lines, checked]}>
        {waiting.length > 0 && (
          <Button
            danger
            title={words.review.next(waiting.length)}
            onPress={() => review({excursions: waiting.slice(-1)})}
          />
        )}
        {standstill && (
          <Button
            kind="tonal"
            title={words.stuck.review}
            onPress={() => review({standstill})}
          />
        )}
        {!profile && (
          <Button
            kind="tonal"
            title={words.profile.choose}
            onPress={onProfiles}
          />
        )}
        {record === null && (
          <Button
            kind="tonal"
            title={strings.common.retry}
            onPress={() => app.services.monitors.evaluate(serial)}
          />
        )}
      </VerdictCard>
      {pending.length > 0 && (
        <Banner
          tone="warning"
          text={strings.report.record.awaiting(pending.length)}>
          <Button
            kind="text"
            title={words.record.close}
            onPress={() => review({excursions: pending})}
          />
        </Banner>
      )}
      <LogNotices serial={serial} probe={headline.probe} />
      <ToReview serial={serial} probe={key} waiting={waiting} />
      {record === undefined && !obstacleOf(headline.probe) && (
        <Waiting text={words.reading} />
      )}
      {record && probe && (
        <>
          <PeriodChips view={view} zone={zone} />
          <Evidence
            {...{serial, probe, record, circumstances}}
            period={view.period}
            moves={view.moves}
          />
          <SectionTitle>{strings.report.days.title}</SectionTitle>
          <MonthCard
            {...{record, zone, circumstances}}
            onDay={day =>
              navigation.navigate('ColdChainDay', {serial, probe: key, day})
            }
          />
        </>
      )}
      {probe && <ChecksCard serial={serial} probe={probe} />}
    </>
  );
}
