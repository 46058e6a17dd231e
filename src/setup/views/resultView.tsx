import {
  Banner,
  Button,
  Card,
  Icon,
  Line,
  Page,
  Stack,
  Text,
  TONE_ICON,
} from 'components';
import {RenameButton} from 'devices/renameButton';
import {devices} from 'devices/state';
import {useAppNavigation, useAppSelector} from 'hooks';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import type {Tone} from 'types';
import type {SetupState} from '../flow/types';
import {DeviceHead} from './deviceHead';
import {FinishedList} from './finishedList';
import {KeptNetwork} from './keptNetwork';
import {Proof} from './proof';
import type {DeviceViewProps} from './props';
import {WayOn} from './wayOn';

const words = strings.setup.result;

interface Ending {
  ssid: string;
  isConfirmed: boolean;
}

function inWords(
  {ssid, isConfirmed}: Ending,
  ip: string | null,
  {phoneSsid}: SetupState,
): {tone: Tone; title: string; text: string} {
  if (!isConfirmed) {
    const text = words.unconfirmedText(ssid, ip);
    return {tone: 'warning', title: words.unconfirmed, text};
  }
  if (ip) {
    const text = words.savedOn(ssid);
    return {tone: 'good', title: words.connected(ip), text};
  }
  const isApart = phoneSsid !== null && phoneSsid !== ssid;
  const text = isApart ? words.apart(ssid, phoneSsid) : words.isolated(ssid);
  return {tone: 'warning', title: words.unseen, text};
}

export function ResultView(props: DeviceViewProps & Ending) {
  const {setup, state, label, onlySerial} = props;
  const {serial} = label;
  const navigation = useAppNavigation();
  const device = useAppSelector(root => devices.one(root, serial));
  const ip = device?.ip ?? null;
  const {tone, title, text} = inWords(props, ip, state);
  const isOnlyOne = onlySerial !== undefined;
  const open = () => navigation.popTo('DeviceDetail', {serial});
  return (
    <Page
      footer={
        isOnlyOne ? (
          <Button title={words.open} onPress={open} />
        ) : (
          <>
            <KeptNetwork {...props} device="next" />
            <WayOn
              title={words.another}
              onPress={setup.scanAgain}
              other={words.open}
              onOther={open}
            />
          </>
        )
      }>
      <Card>
        <Stack gap="xs" accessible role="alert">
          <Line style={styles.mark}>
            <Icon name={TONE_ICON[tone]} tone={tone} size={48} />
          </Line>
          <Text variant="heading" centered maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" centered>
            {text}
          </Text>
        </Stack>
      </Card>
      {state.isByHand && !ip && (
        <Banner tone="info" text={strings.setup.byHand.goBack} />
      )}
      {ip !== null && <Proof serial={serial} family={label.family} />}
      <Card>
        <DeviceHead label={label}>
          {device && <RenameButton serial={serial} name={device.name} />}
        </DeviceHead>
        {!isOnlyOne && (
          <Text variant="detail" tone="muted">
            {words.nameHint}
          </Text>
        )}
      </Card>
      {state.finished.length > 1 && <FinishedList serials={state.finished} />}
    </Page>
  );
}

const styles = StyleSheet.create({mark: {justifyContent: 'center'}});
