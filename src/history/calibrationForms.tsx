import type {Display} from 'analysis/display';
import {isFarOff} from 'analysis/history/calibration';
import type {Point} from 'analysis/series';
import {Banner, Button, Fact, FormField, NumberField} from 'components';
import {shownInput} from 'components/inputRules';
import {InitialsField, SIGNED} from 'components/signature';
import {useZodForm} from 'hooks';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {strings} from 'strings';
import type {Kind} from 'types';
import {offsetText} from './offsetText';

const words = strings.history.calibration;

interface OffsetProps {
  raw: Point;
  rawName: string;
  kind: Kind;
  display: Display;
  lastInitials: string;
  /** Says whether anything has been typed. */
  onDirty(isDirty: boolean): void;
  onSave(reference: number, initials: string): void;
  /** Given while an offset is in use. */
  onStop?(initials: string): void;
}

/** Asks what the reference reads, and asks again if that is far from the sensor. */
export function OffsetForm({
  raw,
  display,
  onDirty,
  onStop,
  ...props
}: OffsetProps) {
  const {control, handleSubmit, trigger, getValues, formState} = useZodForm(
    SIGNED.extend({reference: shownInput(display)}),
    {reference: '', initials: props.lastInitials},
  );
  const typed = display.parse(useWatch({control, name: 'reference'}));
  const [queried, setQueried] = useState<number>();
  const {isDirty} = formState;
  useEffect(() => onDirty(isDirty), [isDirty, onDirty]);

  const isQueried = typed !== undefined && typed === queried;
  const offset = typed !== undefined && offsetText(typed - raw.value, display);
  const save = (isConfirmed: boolean) =>
    handleSubmit(({reference, initials}) =>
      !isConfirmed && isFarOff(props.kind, raw.value, reference)
        ? setQueried(reference)
        : props.onSave(reference, initials),
    )();
  const stop = async () =>
    (await trigger('initials')) && onStop?.(getValues('initials').trim());
  return (
    <>
      <Fact name={props.rawName} value={display.text(raw.value)} />
      <FormField
        signed
        as={NumberField}
        control={control}
        name="reference"
        label={words.reference}
        suffix={display.unit}
        hint={offset ? words.preview(offset) : words.hint}
      />
      <InitialsField control={control} onSubmitEditing={() => save(false)} />
      {isQueried && offset ? (
        <Banner tone="warning" title={words.farTitle} text={words.far(offset)}>
          <Button
            kind="text"
            title={words.saveAnyway}
            onPress={() => save(true)}
          />
        </Banner>
      ) : (
        <Button title={words.save} onPress={() => save(false)} />
      )}
      {onStop && <Button kind="text" title={words.remove} onPress={stop} />}
    </>
  );
}
