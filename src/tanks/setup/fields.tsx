import {Cluster, type Field, NumberField} from 'components';
import {useDisplay} from 'hooks';
import type {ComponentProps, ComponentType, ReactNode} from 'react';
import {Children} from 'react';
import {type FieldPath, useController} from 'react-hook-form';
import {Platform, StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {TYPE} from 'theme';
import type {TankForm} from './form';
import type {TankFormState} from './useTankForm';

/** With `'` and `"`, which a decimal pad lacks. */
const PUNCTUATION_KEYS =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

interface Props extends ComponentProps<typeof Field> {
  state: TankFormState;
  name: FieldPath<TankForm>;
  /** The stored unit. The field is in the person's own. */
  unit?: 'cm' | 'L' | '%';
  as?: ComponentType<ComponentProps<typeof Field>>;
}

/** Unlike a `FormField`, its problem also follows changes to other fields, as an outlet's does the height. */
export function TankField({
  state,
  name,
  unit,
  as: Kind = NumberField,
  ...rest
}: Props) {
  const {field} = useController({control: state.control, name});
  const shown = useDisplay(unit ?? null).unit;
  return (
    <Kind
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      error={state.errors[name]}
      {...(shown === 'in'
        ? {
            keyboardType: PUNCTUATION_KEYS,
            suffix: strings.tanks.setup.units.feet,
          }
        : {suffix: shown || undefined})}
      {...rest}
    />
  );
}

/** Fields side by side, which wrap when the text is large. */
export const FieldRow = ({children}: {children: ReactNode}) => (
  <Cluster gap="m" style={styles.top}>
    {Children.map(children, child => (
      <View style={styles.cell}>{child}</View>
    ))}
  </Cluster>
);

export const styles = StyleSheet.create({
  top: {alignItems: 'flex-start'},
  cell: {flexGrow: 1, flexShrink: 1, flexBasis: TYPE.body.fontSize * 8},
});
