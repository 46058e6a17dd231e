import {useFocusEffect} from '@react-navigation/native';
import {Badge, Banner, Button, Card, ProgressBar, Row, Text} from 'components';
import {devices} from 'devices';
import {useApp, useAppSelector} from 'hooks';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {takeDifference, type Difference} from './differences';
import {describeRestore} from './restoreBanner';

const words = strings.backup.restore;

function DifferenceRow({difference}: {difference: Difference}) {
  const app = useApp();
  const {serial, table} = difference;
  const name = useAppSelector(
    state => devices.one(state, serial)?.name ?? serial,
  );
  const [isTaken, setTaken] = useState(false);
  const setting = strings.common.storage.nameOf(table);
  return (
    <Row title={setting} detail={name}>
      <View style={styles.action}>
        {isTaken ? (
          <Badge tone="good" text={words.taken} />
        ) : (
          <Button
            kind="tonal"
            title={words.take}
            label={`${words.take}: ${setting}, ${name}`}
            onPress={() => {
              takeDifference(app, difference);
              setTaken(true);
            }}
          />
        )}
      </View>
    </Row>
  );
}

/** Starts a restore, and shows how it stands and where the backup's settings differ. */
export function RestoreCard({disabled}: {disabled: boolean}) {
  const {backup} = useApp().services;
  const {progress, result} = useAppSelector(state => state.restore);
  // Not on unmounting: a restore may end while the screen slides away.
  useFocusEffect(useCallback(() => backup.forgetResult, [backup]));
  const differences = result?.ok ? result.value.differences : [];
  return (
    <>
      <Card title={words.title}>
        <Text variant="detail">{words.text}</Text>
        {result && <Banner {...describeRestore(result)} />}
        {progress === undefined ? (
          <Button
            kind="tonal"
            icon="archive-arrow-down-outline"
            title={words.button}
            disabled={disabled}
            onPress={() => backup.restore()}
          />
        ) : (
          <>
            <ProgressBar label={words.working} fraction={progress} />
            <Button
              kind="tonal"
              title={words.stop}
              onPress={backup.stopRestore}
            />
          </>
        )}
      </Card>
      {differences.length > 0 && (
        <Card flush>
          {differences.map(difference => (
            <DifferenceRow
              key={`${difference.table}/${difference.serial}`}
              difference={difference}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: {marginTop: SPACE.s, alignItems: 'flex-start'},
});
