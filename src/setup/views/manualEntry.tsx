import {Button, Card, Page} from 'components';
import {useState, type ReactNode} from 'react';
import {strings} from 'strings';
import {BackGuard} from './backGuard';
import {SecretField} from './secretField';

const words = strings.setup.scan;

interface Props {
  /** Why the camera is not in use. Without it the person chose to type. */
  notice: ReactNode;
  /** Gives a message to show beside the field, unless the code was taken. */
  onSubmit(text: string): string | undefined;
  children: ReactNode;
}

export function ManualEntry({notice, onSubmit, children}: Props) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const submit = () => setError(onSubmit(text));
  return (
    <Page footer={<Button title={words.connect} onPress={submit} />}>
      {notice}
      <Card>
        <SecretField
          autoFocus={!notice}
          label={words.manual}
          placeholder={words.manualExample}
          hint={words.manualHint}
          error={error}
          value={text}
          onChangeText={typed => {
            setText(typed);
            setError(undefined);
          }}
          onSubmitEditing={submit}
          enterKeyHint="go"
        />
      </Card>
      {children}
      <BackGuard question={text === '' ? undefined : 'typed'} />
    </Page>
  );
}
