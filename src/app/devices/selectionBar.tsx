import {Button, Cluster, IconButton, Line, Text} from 'components';
import {devices} from 'devices';
import {useApp, useAppNavigation} from 'hooks';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MoveSheet} from 'sites/ui';
import {strings} from 'strings';
import {RemoveSheet} from './removeCard';

const words = strings.sites.selection;
const ACTIONS = [
  'apply',
  'move',
  'sync',
  'export',
  'backup',
  'remove',
] as const;

interface Props {
  /** In the list's order. */
  serials: string[];
  /** Those that the list shows. */
  shown: string[];
  /** Undefined ends the selection. */
  onChange(serials: string[] | undefined): void;
}

export function SelectionBar({serials, shown, onChange}: Props) {
  const app = useApp();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'move' | 'remove'>();
  const close = () => setSheet(undefined);
  const hasAll = shown.every(serial => serials.includes(serial));

  function start(action: (typeof ACTIONS)[number]) {
    if (action === 'move' || action === 'remove') {
      setSheet(action);
    } else if (action === 'apply') {
      navigation.navigate('ApplySettings', {serials});
    } else {
      navigation.navigate('Batch', {action, serials});
    }
  }

  return (
    <>
      <Line gap="xs">
        <IconButton
          icon="close"
          label={words.end}
          onPress={() => onChange(undefined)}
        />
        <Text role="status" variant="title" style={styles.count}>
          {words.count(serials.length)}
        </Text>
        <Button
          kind="text"
          title={hasAll ? words.none : words.all}
          onPress={() => onChange(hasAll ? [] : [...serials, ...shown])}
        />
      </Line>
      <Cluster>
        {ACTIONS.map(action => (
          <Button
            grow
            key={action}
            kind={action === 'apply' ? 'filled' : 'tonal'}
            title={words[action]}
            disabled={serials.length === 0}
            onPress={() => start(action)}
          />
        ))}
      </Cluster>
      {sheet === 'move' && <MoveSheet serials={serials} onClose={close} />}
      {sheet === 'remove' && (
        <RemoveSheet
          chosen={serials.flatMap(
            serial => devices.one(app.getState(), serial) ?? [],
          )}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({count: {flex: 1}});
