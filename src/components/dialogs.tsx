import {useState, type ReactNode} from 'react';
import {strings} from 'strings';
import {Button} from './button';
import {Field} from './field';
import {Cluster} from './layout';
import {Sheet} from './sheet';
import {Text} from './text';

interface ConfirmProps {
  title: string;
  body: string;
  /** The verb on the button that goes ahead. */
  confirm: string;
  cancel?: string;
  danger?: boolean;
  children?: ReactNode;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something that cannot be undone. Closes on either answer. */
export const Confirm = (props: ConfirmProps) => (
  <Sheet title={props.title} onClose={props.onClose}>
    <Text>{props.body}</Text>
    {props.children}
    <Cluster>
      <Button
        grow
        kind="tonal"
        title={props.cancel ?? strings.common.cancel}
        onPress={props.onClose}
      />
      <Button
        grow
        danger={props.danger}
        title={props.confirm}
        onPress={() => {
          props.onClose();
          props.onConfirm();
        }}
      />
    </Cluster>
  </Sheet>
);

interface PromptProps {
  title: string;
  label: string;
  initial: string;
  hint?: string;
  /** Gives a message to show beside the field, or nothing to close. */
  onSave(text: string): string | undefined | Promise<string | undefined>;
  onClose(): void;
}

/** Asks for one line of text. */
export function Prompt({
  title,
  label,
  initial,
  hint,
  onSave,
  onClose,
}: PromptProps) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const save = async () => {
    const problem = await onSave(text);
    setError(problem);
    if (!problem) {
      onClose();
    }
  };
  return (
    <Sheet title={title} onClose={onClose} holdsInput={text !== initial}>
      <Field
        autoFocus
        label={label}
        hint={hint}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        enterKeyHint="done"
      />
      <Button title={strings.common.save} onPress={save} />
    </Sheet>
  );
}
