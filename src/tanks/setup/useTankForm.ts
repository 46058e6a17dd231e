import {useState} from 'react';
import type {TankSettings} from '../state';
import {
  formOf,
  isMeasured,
  readForm,
  type FieldName,
  type TankForm,
} from './form';

export type TankFormState = ReturnType<typeof useTankForm>;

/** A field's problem shows once the person has left it filled in, or has tried to save. */
export function useTankForm(
  saved: TankSettings | undefined,
  units: {measured?: string; unmeasured?: string},
) {
  const [initial] = useState(() => formOf(saved, units.unmeasured));
  const [form, setForm] = useState(initial);
  const [focused, setFocused] = useState<string>();
  const [tried, setTried] = useState(false);
  const read = readForm(
    form,
    units[isMeasured(form.shape) ? 'measured' : 'unmeasured'],
  );
  const change = (part: Partial<TankForm>) =>
    setForm(before => ({...before, ...part}));
  const errorOf = (name: string, text = '') =>
    !read.ok && (tried || (text !== '' && name !== focused))
      ? read.failure[name]
      : undefined;
  const input = (name: string, value: string) => ({
    value,
    error: errorOf(name, value),
    onFocus: () => setFocused(name),
    onBlur: () => setFocused(now => (now === name ? undefined : now)),
  });
  return {
    form,
    read,
    focused,
    refused: tried && !read.ok,
    unsaved: JSON.stringify(form) !== JSON.stringify(initial),
    showProblems: () => setTried(true),
    change,
    errorOf,
    input,
    field: (name: FieldName) => ({
      ...input(name, form.text[name] ?? ''),
      onChangeText: (text: string) =>
        setForm(before => ({...before, text: {...before.text, [name]: text}})),
    }),
  };
}
