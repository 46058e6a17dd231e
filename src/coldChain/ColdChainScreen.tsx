import {describeRange, type Excursion} from 'analysis/coldChain';
import {
  Button,
  Chips,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  SectionTitle,
  Waiting,
} from 'components';
import {devices} from 'devices/state';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {syncNow} from 'history/sync';
import type {ScreenProps} from 'runtime/routes';
import {useEffect, useLayoutEffect, useState} from 'react';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fillGaps} from './actions';
import {CheckSheet} from './parts/checkSheet';
import {ChecksCard} from './parts/checksCard';
import {Evidence} from './parts/evidence';
import {ExcursionRow} from './parts/excursionRow';
import {ListCard} from './parts/listCard';
import {LogNotices} from './parts/logNotices';
import {MonthCard} from './parts/monthCard';
import {SettingsCard} from './parts/settingsCard';
import {VerdictCard} from './parts/verdictCard';
import {
  obstacleOf,
  type Probe,
  type ProbeInUse,
  selectProbesInUse,
} from './selectors';
import {summaries} from './state';
import {alarmsToReview} from './summary';
import type {Headline} from './headline';
import deepEqual from 'fast-deep-equal';
import {useHeadline, useProbe, useUnit, useZone} from './useColdChain';
import {formatMoment} from './wording';

const words = strings.coldChain;

const syncAction = (app: AppContext, serial: string) => () => (
  <IconButton
    icon="sync"
    label={words.sync}
    onPress={() => syncNow(app, serial)}
  />
);

interface Props {
  serial: string;
  name: string;
  headline: Headline & {probe: Probe};
  probes: ProbeInUse[];
}

function Watched({serial, name, headline, probes}: Props) {
  const app = useApp();
  const navigation = useAppNavigation();
  const unit = useUnit();
  const zone = useZone(serial);
  const [chosen, choose] = useState(headline.probe.key);
  const shown = probes.find(({key}) => key === chosen) ?? probes[0];
  const {key: probe, profile} = shown;
  const {record, circumstances} = useProbe(serial, probe);
  const {now, reviews} = circumstances;
  const waiting = record ? alarmsToReview(record, reviews, now) : [];
  const blocked = !!obstacleOf(shown);
  const lastCheck = useAppSelector(
    state => summaries.one(state, serial)?.lastCheck,
  );
  const [checking, setChecking] = useState(false);
  const review = (excursions: Excursion[]) =>
    navigation.navigate('ColdChainReview', {serial, probe, excursions});
  const checked = lastCheck
    ? words.check.last(
        formatMoment(lastCheck.at, zone, now),
        lastCheck.initials,
      )
    : words.check.none;
  return (
    <Page
      footer={
        <Cluster>
          <Button
            grow
            kind="tonal"
            icon="file-pdf-box"
            title={words.report.title}
            disabled={blocked}
            onPress={() =>
              navigation.navigate('ColdChainReport', {serial, probe})
            }
          />
          <Button
            grow
            kind={waiting.length > 0 ? 'tonal' : 'filled'}
            icon="clipboard-check-outline"
            title={words.check.title}
            disabled={blocked}
            onPress={() => setChecking(true)}
          />
        </Cluster>
      }>
      <VerdictCard
        {...headline}
        subject={`${name} · ${describeRange(profile, unit)}`}
        lines={[...headline.lines, checked]}>
        {waiting.length > 0 && (
          <Button
            danger
            title={words.review.next(waiting.length)}
            onPress={() => review(waiting.slice(-1))}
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
      {probes.length > 1 && (
        <Chips
          label={words.profile.probe}
          choices={probes.map(({key, series}) => ({
            value: key,
            title: series?.label ?? key,
          }))}
          value={probe}
          onChange={choose}
        />
      )}
      <LogNotices serial={serial} probe={shown} />
      {waiting.length > 1 && (
        <ListCard
          title={words.review.toReview}
          items={waiting}
          renderRow={(alarm, key) => (
            <ExcursionRow
              key={key}
              excursion={alarm}
              reviews={[]}
              zone={zone}
              onPress={() => review([alarm])}
            />
          )}>
          <Button
            kind="text"
            title={words.review.all(waiting.length)}
            onPress={() => review(waiting)}
          />
        </ListCard>
      )}
      {record === undefined && <Waiting text={words.reading} />}
      {record && !blocked && (
        <>
          <Evidence {...{serial, record, circumstances}} probe={shown} />
          <SectionTitle>{strings.report.days.title}</SectionTitle>
          <MonthCard
            record={record}
            zone={zone}
            circumstances={circumstances}
            onDay={day =>
              navigation.navigate('ColdChainDay', {serial, probe, day})
            }
          />
        </>
      )}
      <ChecksCard serial={serial} probe={shown} />
      <SettingsCard serial={serial} probe={shown} />
      {checking && (
        <CheckSheet serial={serial} onClose={() => setChecking(false)} />
      )}
    </Page>
  );
}

export function ColdChainScreen({navigation, route}: ScreenProps<'ColdChain'>) {
  const {serial} = route.params;
  const app = useApp();
  const name = useAppSelector(state => devices.one(state, serial)?.name);
  const headline = useHeadline(serial);
  const probes = useAppSelector(
    state => selectProbesInUse(state, serial),
    deepEqual,
  );
  useEffect(() => fillGaps(app, serial), [app, serial]);
  useLayoutEffect(
    () => navigation.setOptions({headerRight: syncAction(app, serial)}),
    [app, navigation, serial],
  );
  return name && headline ? (
    <Watched {...{serial, name, headline, probes}} />
  ) : (
    <Page>
      <EmptyState icon="snowflake-off" tone="muted" title={words.notWatched}>
        <Button title={strings.common.done} onPress={navigation.goBack} />
      </EmptyState>
    </Page>
  );
}
