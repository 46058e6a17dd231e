import {Button, Card, EmptyState, Page, type IconName} from 'components';
import type {Answer} from 'devices/reach';
import {devices} from 'devices/state';
import {useAppNavigation, useAppSelector} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import {strings} from 'strings';
import type {Obstacle} from '../flow/types';
import {SettingsButton, WayOn} from './buttons';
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
  const {icon, page, byHand} = WAYS_OUT[obstacle];
  return (
    <Page
      footer={
        <WayOn
          title={common.retry}
          onPress={setup.connect}
          onOther={setup.scanAgain}
        />
      }>
      <EmptyState tone="warning" icon={icon} {...words.obstacles[obstacle]}>
        {page && <SettingsButton page={page} />}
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
        <WayOn
          title={isSaved ? common.open : common.add}
          onPress={open}
          other={words.known.again}
          onOther={setup.connect}
        />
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
