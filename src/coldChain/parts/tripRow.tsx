import {
  Button,
  DateField,
  FormField,
  Row,
  Sheet,
  Stack,
  Text,
  TimeField,
} from 'components';
import deepEqual from 'fast-deep-equal';
import {type Choices, choose} from 'history';
import {useApp, useZodForm} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import type {Period} from 'types';
import {tripSchema, tripFields} from '../trip';
import {useZone} from '../useColdChain';

const words = strings.coldChain.log.trip;

interface Props {
  source: string;
  whole: Period;
  period: Period;
}

function TripSheet({
  source,
  whole,
  period,
  onClose,
}: Props & {onClose(): void}) {
  const app = useApp();
  const zone = useZone(source);
  const {control, handleSubmit, formState} = useZodForm(
    tripSchema(whole, zone),
    tripFields(period, zone),
  );
  const {start, end} = tripFields(whole, zone);
  const save = (trip: Choices['trip']) => {
    choose(app, source, {trip});
    onClose();
  };
  return (
    <Sheet holdsInput={formState.isDirty} title={words.title} onClose={onClose}>
      <Text tone="muted">{words.hint}</Text>
      {(['start', 'end'] as const).map(name => (
        <Stack key={name} gap="s">
          <FormField
            as={DateField}
            control={control}
            name={`${name}.date`}
            label={words[name].date}
            min={start.date}
            max={end.date}
          />
          <FormField
            as={TimeField}
            control={control}
            name={`${name}.time`}
            label={words[name].time}
          />
        </Stack>
      ))}
      <Button title={strings.common.save} onPress={handleSubmit(save)} />
      {!deepEqual(period, whole) && (
        <Button
          kind="text"
          title={words.undo}
          onPress={() => save(undefined)}
        />
      )}
    </Sheet>
  );
}

/** Trims a log to a trip's start and end. */
export function TripRow(props: Props) {
  const {source, whole, period} = props;
  const zone = useZone(source);
  const [isOpen, setOpen] = useState(false);
  const when = (time: number) => formatDateTime(time, zone);
  return (
    <>
      <Row
        opens
        icon="content-cut"
        title={words.title}
        detail={
          deepEqual(period, whole)
            ? words.whole
            : strings.report.span(when(period.start), when(period.end))
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && <TripSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
