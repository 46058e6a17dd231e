import {Card, Confirm, Row} from 'components';
import {useApp, useAppNavigation} from 'hooks';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD} from 'theme';
import {type Device, removeDevice} from 'devices';

const words = strings.devices.remove;

export function RemoveSheet({
  chosen,
  onClose,
}: {
  chosen: Device[];
  onClose(): void;
}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const said = chosen.length === 1 ? words : words.several;
  const [withRecords, setWithRecords] = useState(false);
  return (
    <Confirm
      danger
      title={words.title(
        chosen.length === 1
          ? chosen[0].name
          : strings.sites.count(chosen.length),
      )}
      body={withRecords ? said.bodyWithRecords : said.body}
      confirm={words.confirm}
      onClose={onClose}
      onConfirm={() => {
        navigation.popTo('Tabs', {screen: 'Devices'});
        chosen.forEach(({id}) => removeDevice(app, id, {withRecords}));
      }}>
      <View style={styles.edgeToEdge}>
        <Row
          role="checkbox"
          title={said.withRecords}
          checked={withRecords}
          onPress={() => setWithRecords(!withRecords)}
        />
      </View>
    </Confirm>
  );
}

export function RemoveCard({device}: {device: Device}) {
  const [asking, setAsking] = useState(false);
  return (
    <Card flush>
      <Row
        danger
        icon="delete-outline"
        title={words.action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemoveSheet chosen={[device]} onClose={() => setAsking(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -CARD.padding},
});
