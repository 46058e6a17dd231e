import {Field} from 'components';
import type {ComponentProps} from 'react';
import {Platform} from 'react-native';
import {VERBATIM} from './props';

/** iOS curls quotes and joins hyphens on its other keyboards, and Android's learn from any other visible field. */
const keyboardFor = (isHidden?: boolean) =>
  Platform.OS === 'ios'
    ? 'ascii-capable'
    : Platform.OS === 'android' && !isHidden
      ? 'visible-password'
      : undefined;

/** A field that keyboards do not learn from and password managers do not offer to save. */
export const SecretField = (props: ComponentProps<typeof Field>) => (
  <Field
    {...VERBATIM}
    // iOS takes a hidden field of any other type for an account's password.
    textContentType="oneTimeCode"
    keyboardType={keyboardFor(props.secureTextEntry)}
    {...props}
  />
);
