import {
  Badge,
  Button,
  Card,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  Row,
} from 'components';
import {devices} from 'devices';
import deepEqual from 'fast-deep-equal';
import {syncNow} from 'history';
import {useApp, useAppSelector} from 'hooks';
import {useEffect, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import type {AppContext} from 'runtime/context';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {fillGaps} from './actions';
import {selectHeadline, selectProbeHeadlines} from './headline';
import {CheckSheet} from './parts/checkSheet';
import {ProbeView} from './parts/probeView';
import {ProfileSheet} from './parts/profileSheet';
import {SettingsCard} from './parts/settingsCard';
import {nameOfProbe, obstacleOf} from './selectors';
import {profiles, summaries} from './state';

const words = strings.coldChain;

const syncAction = (app: AppContext, serial: string) => () => (
  <IconButton
    icon="sync"
    label={words.sync}
    onPress={() => syncNow(app, serial)}
  />
);

export function ColdChainScreen({navigation, route}: ScreenProps<'ColdChain'>) {
  const {serial} = route.params;
  const app = useApp();
  const name = useAppSelector(state => devices.one(state, serial)?.name);
  const headlines = useAppSelector(
    state => selectProbeHeadlines(state, serial),
    deepEqual,
  );
  const worst = useAppSelector(
    state => selectHeadline(state, serial)?.probe.key,
  );
  const isNew = useAppSelector(state => !profiles.one(state, serial));
  const awaitsReview = useAppSelector(
    state =>
      !!summaries
        .one(state, serial)
        ?.probes.some(({unreviewed}) => unreviewed > 0),
  );
  const [chosen, choose] = useState<string>();
  const [sheet, setSheet] = useState<'profiles' | 'check' | undefined>(
    isNew ? 'profiles' : undefined,
  );
  const close = () => setSheet(undefined);
  const pickProfiles = () => setSheet('profiles');
  useEffect(() => fillGaps(app, serial), [app, serial]);
  // It opens on the worst probe, and does not jump to another by itself.
  useEffect(() => choose(before => before ?? worst), [worst]);
  useLayoutEffect(
    () => navigation.setOptions({headerRight: syncAction(app, serial)}),
    [app, navigation, serial],
  );

  const find = (key?: string) => headlines.find(({probe}) => probe.key === key);
  const shown = worst === undefined ? undefined : (find(chosen) ?? find(worst));
  const isJudged = headlines.some(({probe}) => !obstacleOf(probe));
  return (
    <Page
      footer={
        !isNew && (
          <Cluster>
            <Button
              grow
              kind="tonal"
              icon="file-pdf-box"
              title={words.report.title}
              onPress={() => navigation.navigate('ColdChainReport', {serial})}
            />
            <Button
              grow
              kind={awaitsReview ? 'tonal' : 'filled'}
              icon="clipboard-check-outline"
              title={words.check.title}
              disabled={!isJudged}
              onPress={() => setSheet('check')}
            />
          </Cluster>
        )
      }>
      {shown && headlines.length > 1 && (
        <Card flush>
          <View role="radiogroup" aria-label={words.profile.probe}>
            {headlines.map(({probe, tone, brief}) => (
              <Row
                key={probe.key}
                role="radio"
                checked={probe === shown.probe}
                title={nameOfProbe(probe)}
                onPress={() => choose(probe.key)}>
                <Badge tone={tone} text={brief} />
              </Row>
            ))}
          </View>
        </Card>
      )}
      {shown && name ? (
        <ProbeView
          key={shown.probe.key}
          serial={serial}
          name={headlines.length > 1 ? nameOfProbe(shown.probe) : name}
          headline={shown}
          onProfiles={pickProfiles}
        />
      ) : (
        <EmptyState
          icon="snowflake-off"
          tone="muted"
          title={words.notWatched}
          text={words.start}>
          <Button
            kind="tonal"
            title={words.profile.choose}
            onPress={pickProfiles}
          />
        </EmptyState>
      )}
      {!isNew && <SettingsCard serial={serial} onProfiles={pickProfiles} />}
      {sheet === 'profiles' && <ProfileSheet source={serial} onClose={close} />}
      {sheet === 'check' && <CheckSheet serial={serial} onClose={close} />}
    </Page>
  );
}
