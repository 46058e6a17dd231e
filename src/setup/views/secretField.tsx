import {Field} from 'components';
import type {ComponentProps} from 'react';
import {Platform} from 'react-native';
import {VERBATIM} from './props';

/** Android's keyboards learn from any other kind of field. */
const UNLEARNED = Platform.OS === 'android' ? 'visible-password' : undefined;

/** A field that keyboards do not learn from and password managers do not offer to save. */
export const SecretField = (props: ComponentProps<typeof Field>) => (
  <Field
    {...VERBATIM}
    // iOS takes a hidden field of any other type for an account's password.
    textContentType="oneTimeCode"
    keyboardType={props.secureTextEntry ? undefined : UNLEARNED}
    {...props}
  />
);
