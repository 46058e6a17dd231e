import {
  Banner,
  Button,
  Card,
  Icon,
  Line,
  Row,
  SectionTitle,
  Stack,
} from 'components';
import {signalInWords} from 'devices';
import {SignalBars} from 'devices/ui';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {hasEdgeSpace, isWeak} from '../credentials';
import type {SetupState} from '../flow/types';

const words = strings.setup.networks;

interface Props {
  state: SetupState;
  chosen: string;
  /** With an empty name for a network that is not listed. */
  onChoose(ssid: string): void;
  onRescan(): void;
}

export function NetworkList({state, chosen, onChoose, onRescan}: Props) {
  const {networks, listing, phoneSsid} = state;
  const isPhonesUnseen =
    phoneSsid !== null && networks.every(({ssid}) => ssid !== phoneSsid);
  return (
    <>
      <Line style={styles.head}>
        <Stack fill style={styles.title}>
          <SectionTitle>{words.title}</SectionTitle>
        </Stack>
        <Button
          kind="text"
          icon="refresh"
          title={words.rescan}
          busy={listing === 'running'}
          onPress={onRescan}
        />
      </Line>
      {listing === 'failed' && <Banner tone="warning" text={words.failed} />}
      {listing === 'done' && networks.length === 0 && (
        <Banner tone="info" text={words.none} />
      )}
      {networks.length > 0 && isPhonesUnseen && (
        <Banner tone="info" text={words.phonesUnseen(phoneSsid)} />
      )}
      <Card flush>
        {networks.length > 0 && (
          <View role="radiogroup" aria-label={words.title}>
            {networks.map(({ssid, rssi, secure}) => {
              const notes = [
                ssid === phoneSsid && words.phones,
                hasEdgeSpace(ssid) && words.spaced,
                isWeak(rssi) && words.weak,
              ].filter(Boolean);
              const access = secure ? words.secured : words.open;
              const signal = signalInWords(rssi).text;
              return (
                <Row
                  key={ssid}
                  role="radio"
                  checked={ssid === chosen}
                  title={ssid}
                  detail={notes.join(' · ')}
                  label={[ssid, access, signal, ...notes].join(', ')}
                  onPress={() => onChoose(ssid)}
                  trailing={
                    <Line gap="s">
                      {secure && <Icon name="lock" size={18} />}
                      <SignalBars rssi={rssi} />
                    </Line>
                  }
                />
              );
            })}
          </View>
        )}
        <Row
          title={words.other}
          detail={words.otherDetail}
          trailing={<Icon name="plus" />}
          onPress={() => onChoose('')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  head: {marginVertical: -SPACE.s},
  title: {paddingBottom: SPACE.s},
});
