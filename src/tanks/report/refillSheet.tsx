import type {AmountUnit, Refill} from 'analysis/tanks';
import {
  Banner,
  Button,
  Cluster,
  Fact,
  FormField,
  NumberField,
  Sheet,
  Stack,
  Text,
  useSnackbar,
} from 'components';
import deepEqual from 'fast-deep-equal';
import {explainFileFailure} from 'files';
import {useApp, useAppSelector, useDisplay, useTask, useZodForm} from 'hooks';
import {useWatch} from 'react-hook-form';
import {strings} from 'strings';
import {z} from 'zod';
import {fieldText, volumeInput} from '../typed';
import {saveBill, selectRefillText, shareRefill} from './bills';

const words = strings.tanks.refills;

interface Props {
  serial: string;
  refill: Refill;
  unit: AmountUnit;
  billed: number | null;
  onClose(): void;
}

export function RefillSheet({serial, refill, unit, billed, onClose}: Props) {
  const app = useApp();
  const say = useSnackbar();
  const display = useDisplay(unit);
  const input = volumeInput(display);
  const {control, handleSubmit, formState} = useZodForm(
    z.object({litres: input}),
    {
      litres: fieldText(billed, display),
    },
  );
  const typed =
    input.safeParse(useWatch({control, name: 'litres'})).data ?? null;
  const {facts, bill} = useAppSelector(
    state => selectRefillText(state, serial, refill, unit, typed),
    deepEqual,
  );
  const sharing = useTask('Sharing a refill', (_, litres: number | null) =>
    shareRefill(app, serial, refill, unit, litres),
  );
  const failure = sharing.failed
    ? 'notShared'
    : sharing.value?.ok === false && sharing.value.failure;
  const saveThen = (next: (litres: number | null) => unknown) => () =>
    handleSubmit(({litres}) => {
      saveBill(app, serial, refill, litres);
      return next(litres);
    })();
  const finish = () => {
    onClose();
    // A failed save has its own banner, and is tried again.
    void app.services.storage.save().then(worked => worked && say(words.saved));
  };

  return (
    <Sheet
      title={words.sheet(display.rounded(refill.amount))}
      onClose={onClose}
      holdsInput={formState.isDirty}>
      <Stack gap="s">
        {facts.map(([name, value]) => (
          <Fact key={name} name={name} value={value} />
        ))}
        <Text variant="detail" tone="muted">
          {words.margin}
        </Text>
      </Stack>
      {unit === 'L' && (
        <FormField
          as={NumberField}
          control={control}
          name="litres"
          label={words.billed}
          suffix={display.unit}
        />
      )}
      {bill && (
        <Stack accessible aria-live="polite" gap="none">
          <Text variant="title" tone={bill.isShort ? 'warning' : undefined}>
            {bill.difference}
          </Text>
          <Text variant="detail" tone="muted">
            {bill.verdict}
          </Text>
        </Stack>
      )}
      {failure && <Banner tone="alarm" text={explainFileFailure(failure)} />}
      <Cluster>
        <Button
          grow
          kind="tonal"
          title={strings.common.share}
          busy={sharing.running}
          onPress={saveThen(sharing.start)}
        />
        {unit === 'L' && (
          <Button grow title={strings.common.save} onPress={saveThen(finish)} />
        )}
      </Cluster>
    </Sheet>
  );
}
