import {Button, Card, EmptyState, Page, type IconName} from 'components';
import {type Answer, devices} from 'devices';
import {SettingsButton} from 'discovery/ui';
import {useAppSelector} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import {strings} from 'strings';
import {explainError, type SetupError, type SetupErrorReason} from '../error';
import {DeviceHead} from './deviceHead';
import {KeptNetwork} from './keptNetwork';
import {Progress} from './progress';
import type {DeviceViewProps} from './props';
import {EditCode, ErrorPage, FooterButtons} from './footer';
import {useOpenDevice} from './useOpenDevice';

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

interface Remedies {
  icon: IconName;
  page?: SettingsPage;
  byHand?: boolean;
  /** A wrong character in the code has this result too. */
  mayBeTypo?: boolean;
}

const REMEDIES: Partial<Record<SetupErrorReason, Remedies>> = {
  locationDenied: {icon: 'map-marker-off-outline', page: 'app', byHand: true},
  locationOff: {icon: 'crosshairs-off', page: 'location', byHand: true},
  wifiOff: {icon: 'wifi-off', page: 'wifi'},
  perhapsWifiOff: {icon: 'wifi-off', page: 'wifi', byHand: true},
  refused: {icon: 'wifi-alert', page: 'wifi', byHand: true, mayBeTypo: true},
  localNetwork: {icon: 'lan-disconnect', page: 'app'},
  silent: {icon: 'access-point-off', byHand: true},
  unreadable: {icon: 'message-alert-outline'},
  otherDevice: {icon: 'swap-horizontal', mayBeTypo: true},
};

export function BlockedView({
  error,
  ...props
}: DeviceViewProps & {error: SetupError}) {
  const {setup, state} = props;
  const {
    icon = 'wifi-alert',
    page,
    byHand,
    mayBeTypo,
  } = REMEDIES[error.reason] ?? {};
  const {title, text} = explainError(error);
  return (
    <ErrorPage
      icon={icon}
      title={title}
      text={
        mayBeTypo && state.isTyped
          ? `${words.scan.mayBeMistyped} ${text}`
          : text
      }
      action={{title: common.retry, onPress: setup.connect}}
      onCancel={setup.scanAgain}>
      <EditCode {...props} />
      {page && <SettingsButton kind="tonal" page={page} />}
      {byHand && (
        <Button
          kind="text"
          title={words.byHand.title}
          onPress={setup.joinByHand}
        />
      )}
    </ErrorPage>
  );
}

export function KnownView({
  answer,
  ...props
}: DeviceViewProps & {answer: Answer}) {
  const {setup, label} = props;
  const openDevice = useOpenDevice(props);
  const {serial} = label;
  const isSaved = useAppSelector(state => !!devices.one(state, serial));
  const open = () => {
    setup.addKnown();
    openDevice();
  };
  return (
    <Page
      footer={
        <FooterButtons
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
