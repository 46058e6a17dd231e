import {Banner, Card, Page, Stack, Text} from 'components';
import {SettingsButton} from 'discovery/notices';
import {useApp} from 'hooks';
import {strings} from 'strings';
import type {Step} from '../flow/types';
import type {DeviceViewProps} from './props';
import {WayOn} from './wayOn';

const words = strings.setup.byHand;

const ToCopy = ({name, value}: {name: string; value?: string}) => (
  <Stack gap="xs">
    <Text variant="label" tone="muted">
      {name}
    </Text>
    <Text variant="heading" selectable>
      {value}
    </Text>
  </Stack>
);

export function ByHandView({
  setup,
  label: {apSsid},
  check,
}: DeviceViewProps & Pick<Extract<Step, {name: 'byHand'}>, 'check'>) {
  const {permissions} = useApp().platform;
  const silence = permissions.guardsLocalNetwork
    ? `${words.silent(apSsid)} ${words.localNetwork}`
    : words.silent(apSsid);
  return (
    <Page
      footer={
        <WayOn
          busy={check === 'running'}
          title={words.joined}
          onPress={setup.haveJoined}
          onOther={setup.scanAgain}
        />
      }>
      {check === 'silent' && <Banner tone="warning" text={silence} />}
      {check === 'otherDevice' && (
        <Banner tone="warning" text={words.otherDevice(apSsid)} />
      )}
      <Card title={words.title}>
        <Text tone="muted">{words.text}</Text>
        <ToCopy name={words.network} value={apSsid} />
        <ToCopy name={words.key} value={setup.accessPointKey()} />
        <SettingsButton kind="tonal" page="wifi" />
      </Card>
    </Page>
  );
}
