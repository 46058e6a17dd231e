import {describeRange, type Profile} from 'analysis/coldChain';
import {
  Button,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  SectionTitle,
  Waiting,
} from 'components';
import {devices} from 'devices/state';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {WatchingNote} from 'monitors/watchingNote';
import {syncNow} from 'history/sync';
import type {ScreenProps} from 'runtime/routes';
import {useEffect, useLayoutEffect, useState} from 'react';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fillGaps} from './actions';
import {judgeDevice} from './judging';
import {CheckSheet} from './parts/checkSheet';
import {ChecksCard} from './parts/checksCard';
import {Evidence} from './parts/evidence';
import {ExcursionRow} from './parts/excursionRow';
import {ListCard} from './parts/listCard';
import {LogNotices} from './parts/logNotices';
import {MonthCard} from './parts/monthCard';
import {SettingsCard} from './parts/settingsCard';
import {VerdictCard} from './parts/verdictCard';
import {selectLastCheck, selectObstacle, selectProfile} from './selectors';
import type {Finding} from './state';
import {useBacklog} from './useBacklog';
import {useHeadline, useLedger, useUnit, useZone} from './useColdChain';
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
  profile: Profile;
}

function Watched({serial, name, profile}: Props) {
  const app = useApp();
  const navigation = useAppNavigation();
  const unit = useUnit();
  const zone = useZone(serial);
  const headline = useHeadline(serial);
  const {ledger, now} = useLedger(serial);
  const {waiting, withdrawn} = useBacklog(serial, ledger, now);
  const blocked = useAppSelector(state => !!selectObstacle(state, serial));
  const lastCheck = useAppSelector(state => selectLastCheck(state, serial));
  const [checking, setChecking] = useState(false);
  const review = (excursions: Finding[]) =>
    navigation.navigate('ColdChainReview', {
      serial,
      excursions,
      withdrawn: withdrawn.has(excursions[0]),
    });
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
            onPress={() => navigation.navigate('ColdChainReport', {serial})}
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
        {ledger === null && (
          <Button
            kind="tonal"
            title={strings.common.retry}
            onPress={() => judgeDevice(app, serial)}
          />
        )}
      </VerdictCard>
      <LogNotices serial={serial} />
      {waiting.length > 1 && (
        <ListCard
          title={words.review.toReview}
          items={waiting}
          renderRow={(alarm, key) => (
            <ExcursionRow
              key={key}
              excursion={alarm}
              reviews={[]}
              withdrawn={withdrawn.has(alarm)}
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
      {ledger === undefined && <Waiting text={words.reading} />}
      {ledger && !blocked && (
        <>
          <Evidence serial={serial} ledger={ledger} now={now} />
          <SectionTitle>{strings.report.days.title}</SectionTitle>
          <MonthCard
            ledger={ledger}
            zone={zone}
            now={now}
            onDay={day => navigation.navigate('ColdChainDay', {serial, day})}
          />
        </>
      )}
      <ChecksCard serial={serial} />
      <SettingsCard serial={serial} profile={profile} />
      <WatchingNote serial={serial} />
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
  const profile = useAppSelector(state => selectProfile(state, serial));
  useEffect(() => fillGaps(app, serial), [app, serial]);
  useLayoutEffect(
    () => navigation.setOptions({headerRight: syncAction(app, serial)}),
    [app, navigation, serial],
  );
  return name && profile ? (
    <Watched serial={serial} name={name} profile={profile} />
  ) : (
    <Page>
      <EmptyState icon="snowflake-off" tone="muted" title={words.notWatched}>
        <Button title={strings.common.done} onPress={navigation.goBack} />
      </EmptyState>
    </Page>
  );
}
