import type {ComponentProps, ComponentType} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {Field} from './field';
import type {NumberField} from './numberField';

type FieldProps = ComponentProps<typeof NumberField>;

interface Props<Typed extends FieldValues, Saved> extends FieldProps {
  control: Control<Typed, unknown, Saved>;
  name: FieldPath<Typed>;
  /** The kind of field, such as `NumberField`. */
  as?: ComponentType<FieldProps>;
  /** For a `DateField` or a `TimeField`. */
  optional?: boolean;
  min?: string;
  max?: string;
}

/** A field of a `useZodForm`, which holds its text and gives its error. */
export function FormField<Typed extends FieldValues, Saved>({
  control,
  name,
  as: Kind = Field,
  ...props
}: Props<Typed, Saved>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Kind
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message ?? props.error}
      onChangeText={text => {
        field.onChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}
