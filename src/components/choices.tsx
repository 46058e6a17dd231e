import {Pressable, StyleSheet, View} from 'react-native';
import {SPACE, TOUCH, usePalette} from 'theme';
import type {IconName} from './icon';
import {Cluster} from './layout';
import {Row} from './row';
import {singleTap} from './singleTap';
import {Text} from './text';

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
  const palette = usePalette();
  return (
    <Cluster role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const checked = choice.value === value;
        const color = checked ? palette.onPrimary : palette.text;
        const look = checked
          ? {backgroundColor: palette.primary, borderColor: palette.primary}
          : {borderColor: palette.outline};
        return (
          <Pressable
            key={String(choice.value)}
            role="radio"
            aria-checked={checked}
            onPress={singleTap(() => onChange(choice.value))}
            style={({pressed}) => [styles.target, pressed && styles.pressed]}>
            <View style={[styles.chip, look]}>
              <Text variant="label" centered style={{color}}>
                {choice.title}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  group: {rowGap: 0, columnGap: 6},
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
  pressed: {opacity: 0.6},
  chip: {
    borderWidth: 1,
    borderRadius: 10,
    paddingVertical: 6,
    paddingHorizontal: 11,
  },
});
