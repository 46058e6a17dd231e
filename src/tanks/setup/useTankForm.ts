import deepEqual from 'fast-deep-equal';
import {selectChoices} from 'history';
import {useAppSelector, useZodForm} from 'hooks';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {selectSettings} from 'storage/preferences';
import {selectLevelReading, selectTankSettings} from '../selectors';
import {type FormContext, formOf, type TankForm} from './form';
import {readForm, schemaOf} from './readForm';

export type TankFormState = ReturnType<typeof useTankForm>;

export function useTankForm(serial: string) {
  const context = useAppSelector(
    (state): FormContext => ({
      saved: selectTankSettings(state, serial),
      gallon: selectChoices(state, serial).gallon,
      units: selectSettings(state),
      measuredUnit: selectLevelReading(state, serial, true)?.unit,
      plainUnit: selectLevelReading(state, serial, false)?.unit,
    }),
    deepEqual,
  );
  const [initial] = useState(() => formOf(context));
  const api = useZodForm(schemaOf(context), initial);
  const {control, setValue, reset, formState} = api;
  const form = useWatch({control}) as TankForm;

  // With other units, saved values are converted, and typed ones stay as typed.
  const {isDirty, dirtyFields, isSubmitted} = formState;
  const [shown, setShown] = useState(context.units);
  useEffect(() => {
    if (shown !== context.units) {
      setShown(context.units);
      reset(formOf(context), {keepDirtyValues: true});
    }
  }, [context, shown, reset, dirtyFields]);

  const read = readForm(form, context);
  return {
    control,
    handleSubmit: api.handleSubmit,
    context,
    form,
    read,
    isDirty,
    /** Problems show once the person has tried to save. */
    errors: isSubmitted ? read.errors : {},
    change: <
      Name extends 'shape' | 'measures' | 'gallon' | 'levelUnit' | 'table',
    >(
      name: Name,
      value: TankForm[Name],
    ) => setValue(name, value as never, {shouldDirty: true}),
  };
}
