import {useZodForm} from 'hooks';
import type {ReactNode} from 'react';
import {strings} from 'strings';
import {z} from 'zod';
import {Button} from './button';
import {FormField} from './formField';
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
  /** Going ahead leaves the closing to `onConfirm`. */
  staysOpen?: boolean;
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
          props.staysOpen || props.onClose();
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

const ONE_LINE = z.object({text: z.string()});

/** Asks for one line of text. */
export function Prompt({
  title,
  label,
  initial,
  hint,
  onSave,
  onClose,
}: PromptProps) {
  const {control, handleSubmit, setError, formState} = useZodForm(ONE_LINE, {
    text: initial,
  });
  const save = () =>
    handleSubmit(async ({text}) => {
      const message = await onSave(text);
      return message ? setError('text', {message}) : onClose();
    })();
  return (
    <Sheet title={title} onClose={onClose} holdsInput={formState.isDirty}>
      <FormField
        autoFocus
        control={control}
        name="text"
        label={label}
        hint={hint}
        onSubmitEditing={save}
        enterKeyHint="done"
      />
      <Button title={strings.common.save} onPress={save} />
    </Sheet>
  );
}
