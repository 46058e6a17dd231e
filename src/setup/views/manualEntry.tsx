import {Button, Card, FormField, Page} from 'components';
import {useZodForm} from 'hooks';
import type {ReactNode} from 'react';
import {strings} from 'strings';
import {z} from 'zod';
import {explainError} from '../error';
import type {Setup} from '../flow/session';
import {BackGuard} from './backGuard';
import {SecretField} from './secretField';

const words = strings.setup.scan;
const FORM = z.object({code: z.string()});

interface Props {
  setup: Setup;
  /** Why the camera is not in use. Without it the person chose to type. */
  notice: ReactNode;
  children: ReactNode;
}

export function ManualEntry({setup, notice, children}: Props) {
  const {control, handleSubmit, setError, watch} = useZodForm(FORM, {
    code: setup.typedCode(),
  });
  const submit = () =>
    handleSubmit(({code}) => {
      const error = setup.type(code);
      if (error) {
        const {title, text} = explainError(error);
        setError('code', {message: `${title}. ${text}`});
      }
    })();
  return (
    <Page footer={<Button title={words.connect} onPress={submit} />}>
      {notice}
      <Card>
        <FormField
          as={SecretField}
          control={control}
          name="code"
          autoFocus={!notice}
          label={words.manual}
          placeholder={words.manualExample}
          hint={words.manualHint}
          onSubmitEditing={submit}
          enterKeyHint="go"
        />
      </Card>
      {children}
      <BackGuard question={watch('code') === '' ? undefined : 'typed'} />
    </Page>
  );
}
