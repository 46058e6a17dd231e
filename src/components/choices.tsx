import {Chip} from '@rneui/themed';
import {StyleSheet, View} from 'react-native';
import {TOUCH, TYPE, usePalette} from 'theme';
import type {IconName} from './icon';
import {Cluster} from './layout';
import {Row} from './row';
import {singleTap} from './singleTap';

export interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string;
  icon?: IconName;
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function RadioList<Value>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(({value: own, ...words}) => (
        <Row
          key={String(own)}
          {...words}
          role="radio"
          checked={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}

/** One of a few short choices, as Material filter chips. */
export function Chips<Value>({label, choices, value, onChange}: Props<Value>) {
  const {text, onPrimary, outline} = usePalette();
  return (
    <Cluster role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(({value: own, title}) => (
        <Chip
          key={String(own)}
          role="radio"
          aria-checked={own === value}
          type={own === value ? 'solid' : 'outline'}
          title={title}
          radius={10}
          titleStyle={[TYPE.label, {color: own === value ? onPrimary : text}]}
          containerStyle={styles.target}
          buttonStyle={[styles.chip, own !== value && {borderColor: outline}]}
          onPress={singleTap(() => onChange(own))}
        />
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  group: {rowGap: 0, columnGap: 6},
  target: {minWidth: TOUCH, maxWidth: '100%'},
  // The margin is pressed too, and makes up the height of a thumb.
  chip: {borderWidth: 1, padding: 5, paddingHorizontal: 9, marginVertical: 7},
});
