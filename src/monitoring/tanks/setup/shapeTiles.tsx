import {Cluster, Icon, Text} from 'components';
import {Pressable, StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE, TYPE, usePalette} from 'theme';
import {ShapeSketch} from '../drawing/shapePictures';
import {isSolid, type Kind} from './form';

const words = strings.tanks.setup;
const SKETCH = 56;
const ICONS = {
  table: 'table-large',
  capacity: 'cup-water',
  none: 'help-circle-outline',
} as const;

interface Props {
  kinds: Kind[];
  value: Kind;
  onChange(kind: Kind): void;
}

export function ShapeTiles({kinds, value, onChange}: Props) {
  const palette = usePalette();
  return (
    <Cluster role="radiogroup" aria-label={words.shape} style={styles.grid}>
      {kinds.map(kind => {
        const checked = kind === value;
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(kind)}
            style={({pressed}) => [
              styles.tile,
              {borderColor: checked ? palette.primary : palette.divider},
              checked && {boxShadow: `0 0 0 1px ${palette.primary}`},
              pressed && {backgroundColor: palette.pressed},
            ]}>
            <View style={styles.picture}>
              {isSolid(kind) ? (
                <ShapeSketch shape={kind} height={SKETCH} />
              ) : (
                <Icon name={ICONS[kind]} size={36} />
              )}
            </View>
            <Text
              variant="caption"
              centered
              tone={checked ? 'info' : undefined}>
              {words.tiles[kind]}
            </Text>
            {checked && (
              <View style={styles.mark}>
                <Icon name="check-circle" size={18} tone="info" />
              </View>
            )}
          </Pressable>
        );
      })}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: TYPE.caption.fontSize * 6,
    alignItems: 'center',
    padding: SPACE.s,
    borderWidth: 1,
    borderRadius: 14,
  },
  picture: {height: SKETCH, justifyContent: 'center'},
  mark: {position: 'absolute', top: SPACE.xs, right: SPACE.xs},
});
