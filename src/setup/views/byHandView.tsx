import {Banner, Card, Page, Stack, Text} from 'components';
import {SettingsButton} from 'discovery/ui';
import {useApp} from 'hooks';
import {strings} from 'strings';
import {explainError} from '../error';
import type {DeviceViewProps} from './props';
import {EditCode, FooterButtons} from './footer';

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
  isChecking,
  ...props
}: DeviceViewProps & {isChecking: boolean}) {
  const {setup, state, label} = props;
  const {apSsid} = label;
  const error = state.error?.reason === 'byHandOnly' ? null : state.error;
  const {permissions} = useApp().platform;
  const silence = permissions.guardsLocalNetwork
    ? `${words.silent(apSsid)} ${words.localNetwork}`
    : words.silent(apSsid);
  return (
    <Page
      footer={
        <FooterButtons
          busy={isChecking}
          title={words.joined}
          onPress={setup.haveJoined}
          onOther={setup.scanAgain}
        />
      }>
      {error && (
        <Banner
          tone="warning"
          {...(error.reason === 'otherDevice'
            ? explainError(error)
            : {text: silence})}
        />
      )}
      <Card title={words.title}>
        <Text tone="muted">{words.text}</Text>
        <ToCopy name={words.network} value={apSsid} />
        <ToCopy name={words.key} value={setup.accessPointKey()} />
        <SettingsButton kind="tonal" page="wifi" />
      </Card>
      <EditCode {...props} />
    </Page>
  );
}
