import {deleteRecords, selectHasRecord} from 'coldChain';
import {DeleteRecordsSheet, ReplaceLoggerRow} from 'coldChain/ui';
import {Card, Confirm, Row, Text} from 'components';
import {selectSuccessors} from 'history';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD} from 'theme';
import {type Device, devices, removeDevice} from 'devices';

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
  const [isSigning, setSigning] = useState(false);
  const serials = chosen.map(({id}) => id);
  const needsInitials = useAppSelector(
    state => withRecords && serials.some(id => selectHasRecord(state, id)),
  );
  const heldBy = useAppSelector(state =>
    serials
      .flatMap(id => selectSuccessors(state, id))
      .filter(id => !serials.includes(id))
      .map(id => devices.one(state, id)?.name ?? id)
      .join(', '),
  );
  function remove(initials?: string) {
    onClose();
    navigation.popTo('Tabs', {screen: 'Devices'});
    if (withRecords) {
      deleteRecords(app, serials, initials);
    } else {
      serials.forEach(id => removeDevice(app, id, {withRecords}));
    }
  }
  if (isSigning) {
    return (
      <DeleteRecordsSheet
        names={chosen.map(({name}) => name)}
        onSigned={remove}
        onClose={onClose}
      />
    );
  }
  return (
    <Confirm
      danger
      title={words.title(
        chosen.length === 1
          ? chosen[0].name
          : strings.sites.count(chosen.length),
      )}
      body={withRecords ? said.bodyWithRecords : said.body}
      confirm={needsInitials ? strings.records.deletion.next : words.confirm}
      staysOpen
      onClose={onClose}
      onConfirm={() => (needsInitials ? setSigning(true) : remove())}>
      <View style={styles.edgeToEdge}>
        <Row
          role="checkbox"
          title={said.withRecords}
          checked={withRecords}
          onPress={() => setWithRecords(!withRecords)}
        />
      </View>
      {withRecords && !!heldBy && (
        <Text>{strings.records.deletion.inUse(heldBy)}</Text>
      )}
    </Confirm>
  );
}

export function RemoveCard({device}: {device: Device}) {
  const [asking, setAsking] = useState(false);
  return (
    <Card flush>
      <ReplaceLoggerRow serial={device.id} />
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
