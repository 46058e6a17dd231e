import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';

/**
 * A form whose rules are one zod schema, from what is typed to what is saved.
 * Errors appear on `handleSubmit`, and then follow the typing.
 */
export const useZodForm = <Typed extends FieldValues, Saved>(
  schema: z.ZodType<Saved, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) =>
  useForm<Typed, unknown, Saved>({
    resolver: zodResolver(schema),
    defaultValues,
  });
