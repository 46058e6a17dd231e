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
import {devices} from 'devices';
import {useAppSelector} from 'hooks';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import type {Tone} from 'types';
import type {SetupState, Step} from '../flow/types';
import {selectDeviceSummary} from '../summary';
import {NameCard} from './nameCard';
import {useOpenDevice} from './useOpenDevice';
import {FinishedList} from './finishedList';
import {KeptNetwork} from './keptNetwork';
import {LiveStatus} from './liveStatus';
import type {DeviceViewProps} from './props';
import {FooterButtons} from './footer';

const words = strings.setup.result;

type Done = Extract<Step, {name: 'done'}>;

function inWords(
  {ssid, isConfirmed}: Done,
  ip: string | null,
  {phoneSsid}: SetupState,
): {tone: Tone; title: string; text: string} {
  if (!isConfirmed) {
    const text = words.unconfirmedText(ssid, ip);
    return {tone: 'warning', title: words.unconfirmed, text};
  }
  if (ip) {
    const text = words.on(ssid);
    return {tone: 'good', title: words.connected(ip), text};
  }
  const isApart = phoneSsid !== null && phoneSsid !== ssid;
  const text = isApart ? words.apart(ssid, phoneSsid) : words.isolated(ssid);
  return {tone: 'warning', title: words.unseen, text};
}

export function ResultView(props: DeviceViewProps & Done) {
  const {setup, state, label, onlySerial} = props;
  const {serial} = label;
  const ip = useAppSelector(root => devices.one(root, serial)?.ip ?? null);
  const isUnsaved = useAppSelector(root => root.storageHealth.unsaved);
  const isWeak = useAppSelector(
    root => selectDeviceSummary(root, props).weakRssi !== null,
  );
  const {tone, title, text} = inWords(props, ip, state);
  const isOnlyOne = onlySerial !== undefined;
  const open = useOpenDevice(props);
  return (
    <Page
      footer={
        isOnlyOne ? (
          <Button title={words.open} onPress={open} />
        ) : (
          <>
            <KeptNetwork {...props} device="next" />
            <FooterButtons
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
            {text} {!isUnsaved && words.saved}
          </Text>
        </Stack>
      </Card>
      {isUnsaved && <Banner tone="alarm" {...words.notSaved} />}
      {state.isByHand && !ip && (
        <Banner tone="info" text={strings.setup.byHand.goBack} />
      )}
      <NameCard {...props} />
      {ip !== null && <LiveStatus serial={serial} family={label.family} />}
      {isWeak && (
        <Banner tone="warning" title={words.weakTitle} text={words.weak} />
      )}
      {state.finished.length > 1 && <FinishedList finished={state.finished} />}
    </Page>
  );
}

const styles = StyleSheet.create({mark: {justifyContent: 'center'}});
