/** The parts of a form that someone signs. */
import {initialsSchema} from 'analysis/coldChain';
import {useZodForm} from 'hooks';
import type {Control, FieldPath} from 'react-hook-form';
import {strings} from 'strings';
import {z} from 'zod';
import {Button} from './button';
import {FormField} from './formField';
import {Text} from './text';

const words = strings.common.signature;

/** Extend it with the form's other fields. */
export const SIGNED = z.object({
  initials: z.string().trim().min(1, words.noInitials).pipe(initialsSchema),
});

export const InitialsField = <
  Typed extends z.input<typeof SIGNED>,
  Saved,
>(props: {
  control: Control<Typed, unknown, Saved>;
  onSubmitEditing?(): void;
}) => (
  <FormField
    {...props}
    name={'initials' as FieldPath<Typed>}
    label={words.initials}
    autoCapitalize="characters"
    autoCorrect={false}
    maxLength={initialsSchema.maxLength ?? undefined}
  />
);

const WITHDRAWAL = SIGNED.extend({
  reason: z.string().trim().min(1, words.noReason),
});

interface WithdrawalProps {
  /** What withdrawing does. */
  text: string;
  /** The words on the button that goes ahead. */
  confirm: string;
  lastInitials: string;
  onSave(signed: z.output<typeof WITHDRAWAL>): void;
  onCancel(): void;
}

/** Asks why a setting was a mistake, and who says so. */
export function WithdrawalForm(props: WithdrawalProps) {
  const {control, handleSubmit} = useZodForm(WITHDRAWAL, {
    reason: '',
    initials: props.lastInitials,
  });
  return (
    <>
      <Text>{props.text}</Text>
      <FormField
        control={control}
        name="reason"
        label={words.reason}
        maxLength={200}
      />
      <InitialsField control={control} />
      <Button
        danger
        title={props.confirm}
        onPress={() => handleSubmit(signed => props.onSave(signed))()}
      />
      <Button
        kind="text"
        title={strings.common.cancel}
        onPress={props.onCancel}
      />
    </>
  );
}
