import {Button, Card, Cluster, Icon, Text} from 'components';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {SPACE, TYPE, usePalette} from 'theme';
import {ShapeSketch} from '../drawing/shapePictures';
import {shapeName} from '../wording';
import {isSolid, type Kind, KINDS} from './form';

const words = strings.tanks.setup;
const SKETCH = 56;
const ICONS = {
  table: 'table-large',
  capacity: 'tag-text-outline',
} as const;

interface Props {
  value: Kind;
  onChange(kind: Kind): void;
}

const Picture = ({kind}: {kind: Kind}) => (
  <View style={styles.picture}>
    {isSolid(kind) ? (
      <ShapeSketch shape={kind} height={SKETCH} />
    ) : (
      <Icon name={ICONS[kind]} size={36} />
    )}
  </View>
);

function Tiles({value, onChange}: Props) {
  const palette = usePalette();
  return (
    <Cluster role="radiogroup" aria-label={words.shape} style={styles.grid}>
      {KINDS.map(kind => {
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
            <Picture kind={kind} />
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

/** The shapes to choose from. A choice folds them away, which brings the size into view. */
export function ShapeCard(tiles: Props) {
  const [choosing, setChoosing] = useState(false);
  const isLabel = tiles.value === 'capacity';
  const choose = (kind: Kind) => {
    tiles.onChange(kind);
    setChoosing(false);
  };
  return choosing ? (
    <Card title={words.shape}>
      <Tiles {...tiles} onChange={choose} />
    </Card>
  ) : (
    <Card style={styles.folded}>
      <Cluster>
        <Text role="heading" variant="title" style={styles.name}>
          {shapeName(tiles.value)}
        </Text>
        <Button
          kind="text"
          title={isLabel ? words.byShape : words.change}
          label={isLabel ? words.byShape : words.changeShape}
          onPress={() => setChoosing(true)}
        />
      </Cluster>
    </Card>
  );
}

const styles = StyleSheet.create({
  folded: {paddingVertical: SPACE.s, paddingRight: SPACE.s},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: '35%'},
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
