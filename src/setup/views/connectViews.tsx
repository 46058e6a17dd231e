import {Button, Card, EmptyState, Page, type IconName} from 'components';
import type {Answer} from 'devices/reach';
import {devices} from 'devices/state';
import {SettingsButton} from 'discovery/notices';
import {useAppNavigation, useAppSelector} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import {strings} from 'strings';
import type {Obstacle} from '../flow/types';
import {DeviceHead} from './deviceHead';
import {KeptNetwork} from './keptNetwork';
import {Progress} from './progress';
import type {DeviceViewProps} from './props';
import {Stopped, WayOn} from './wayOn';

const {common, setup: words} = strings;

const STAGES = ['joining', 'reading', 'ready'] as const;

export function ConnectView({
  stage,
  ...props
}: DeviceViewProps & {stage: (typeof STAGES)[number]}) {
  const {setup, state, label} = props;
  const {stages, joining, reading, ready} = words.connect;
  const details = {joining: joining(label.apSsid), reading, ready};
  return (
    <Progress
      label={label}
      stages={STAGES.map(one => ({title: stages[one], detail: details[one]}))}
      current={STAGES.indexOf(stage)}
      onCancel={setup.scanAgain}>
      {state.takesKept && <KeptNetwork {...props} device="current" />}
    </Progress>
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
  unreadable: {icon: 'message-alert-outline'},
  otherDevice: {icon: 'swap-horizontal'},
};

export function BlockedView({
  setup,
  obstacle,
}: DeviceViewProps & {obstacle: Obstacle}) {
  const {icon, page, byHand} = WAYS_OUT[obstacle];
  return (
    <Stopped
      icon={icon}
      {...words.obstacles[obstacle]}
      wayOn={{title: common.retry, onPress: setup.connect}}
      onCancel={setup.scanAgain}>
      {page && <SettingsButton kind="tonal" page={page} />}
      {byHand && (
        <Button
          kind="text"
          title={words.byHand.title}
          onPress={setup.joinByHand}
        />
      )}
    </Stopped>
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
