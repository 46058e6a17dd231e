import type {ComponentProps} from 'react';
import {Platform} from 'react-native';
import {Field} from './field';

interface Props extends ComponentProps<typeof Field> {
  /** The number may be negative, which iOS's decimal pad cannot type. */
  signed?: boolean;
}

const SIGNED_KEYS =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Holds the text as typed; read it with `parseTyped`. */
export const NumberField = ({signed, ...field}: Props) => (
  <Field
    keyboardType={signed ? SIGNED_KEYS : 'decimal-pad'}
    autoCorrect={false}
    maxLength={14}
    {...field}
  />
);
