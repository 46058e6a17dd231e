import {
  Button,
  Card,
  Cluster,
  EmptyState,
  Page,
  type IconName,
} from 'components';
import type {Answer} from 'devices/reach';
import {devices} from 'devices/state';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import {strings} from 'strings';
import type {Obstacle} from '../flow/types';
import {DeviceHead} from './deviceHead';
import {Progress} from './progress';
import type {DeviceViewProps} from './props';

const {common, setup: words} = strings;

const STAGES = ['joining', 'reading', 'ready'] as const;

export function ConnectView({
  setup,
  label,
  stage,
}: DeviceViewProps & {stage: (typeof STAGES)[number]}) {
  const {stages, joining, reading, ready} = words.connect;
  const details = {joining: joining(label.apSsid), reading, ready};
  return (
    <Progress
      label={label}
      stages={STAGES.map(one => ({title: stages[one], detail: details[one]}))}
      current={STAGES.indexOf(stage)}
      onCancel={setup.scanAgain}
    />
  );
}

const WAYS_OUT: Record<
  Obstacle,
  {icon: IconName; page?: SettingsPage; byHand?: boolean}
> = {
  locationDenied: {icon: 'map-marker-off-outline', page: 'app', byHand: true},
  locationOff: {icon: 'crosshairs-off', page: 'location', byHand: true},
  wifiOff: {icon: 'wifi-off', page: 'wifi'},
  perhapsWifiOff: {icon: 'wifi-off', page: 'wifi', byHand: true},
  refused: {icon: 'wifi-alert', page: 'wifi', byHand: true},
  localNetwork: {icon: 'lan-disconnect', page: 'app'},
  silent: {icon: 'access-point-off', byHand: true},
  otherDevice: {icon: 'swap-horizontal'},
};

export function BlockedView({
  setup,
  obstacle,
}: DeviceViewProps & {obstacle: Obstacle}) {
  const {permissions} = useApp().platform;
  const {icon, page, byHand} = WAYS_OUT[obstacle];
  return (
    <Page
      footer={
        <Cluster>
          <Button
            grow
            kind="tonal"
            title={common.cancel}
            onPress={setup.scanAgain}
          />
          <Button grow title={common.retry} onPress={setup.connect} />
        </Cluster>
      }>
      <EmptyState tone="warning" icon={icon} {...words.obstacles[obstacle]}>
        {page && permissions.canOpenSettings && (
          <Button
            kind="tonal"
            icon="cog-outline"
            title={common.openSettings}
            onPress={() => permissions.openSettings(page)}
          />
        )}
        {byHand && (
          <Button
            kind="text"
            title={words.byHand.title}
            onPress={setup.joinByHand}
          />
        )}
      </EmptyState>
    </Page>
  );
}

export function KnownView({
  setup,
  label,
  answer,
}: DeviceViewProps & {answer: Answer}) {
  const navigation = useAppNavigation();
  const {serial} = label;
  const isSaved = useAppSelector(state => !!devices.one(state, serial));
  const open = () => {
    setup.addKnown();
    navigation.popTo('DeviceDetail', {serial});
  };
  return (
    <Page
      footer={
        <Cluster>
          <Button
            grow
            kind="tonal"
            title={words.known.again}
            onPress={setup.connect}
          />
          <Button
            grow
            title={isSaved ? common.open : common.add}
            onPress={open}
          />
        </Cluster>
      }>
      <Card>
        <DeviceHead label={label} />
      </Card>
      <EmptyState
        tone="good"
        icon="wifi-check"
        title={words.known.title}
        text={words.known.text(answer.address.host)}
      />
    </Page>
  );
}
