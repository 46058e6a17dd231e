import {BarButton, Cluster, IconButton} from 'components';
import {devices} from 'devices';
import {useApp, useAppNavigation, useTextWidth} from 'hooks';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {MoveSheet} from 'sites/ui';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {Header} from '../navigation/header';
import {RemoveSheet} from './removeCard';

const words = strings.sites.selection;
const ACTIONS = [
  ['apply', 'content-copy'],
  ['move', 'map-marker-right-outline'],
  ['sync', 'sync'],
  ['export', 'export-variant'],
  ['backup', 'archive-arrow-down-outline'],
  ['remove', 'delete-outline'],
] as const;
const NARROWEST_ACTION = 52;

interface Props {
  /** In the list's order. */
  serials: string[];
  /** Those that the list shows. */
  shown: string[];
  /** Undefined ends the selection. */
  onChange(serials: string[] | undefined): void;
}

export function SelectionHeader({serials, shown, onChange}: Props) {
  const hasAll = shown.every(serial => serials.includes(serial));
  return (
    <Header
      title={words.count(serials.length)}
      onEnd={() => onChange(undefined)}
      actions={
        <IconButton
          icon={hasAll ? 'select-off' : 'select-all'}
          label={hasAll ? words.none : words.all}
          onPress={() => onChange(hasAll ? [] : [...serials, ...shown])}
        />
      }
    />
  );
}

export function SelectionBar({serials}: Pick<Props, 'serials'>) {
  const app = useApp();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'move' | 'remove'>();
  const close = () => setSheet(undefined);
  const basis = useTextWidth(NARROWEST_ACTION);

  function start(action: (typeof ACTIONS)[number][0]) {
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
      <Cluster gap="none" style={styles.bar}>
        {ACTIONS.map(([action, icon]) => (
          <BarButton
            key={action}
            icon={icon}
            title={words[action]}
            basis={basis}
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

const styles = StyleSheet.create({
  bar: {alignItems: 'flex-start', margin: -SPACE.s},
});
