import {Button, DateField, FormField, Sheet} from 'components';
import {dateInput} from 'components/inputRules';
import {useZodForm} from 'hooks';
import {strings} from 'strings';
import {DAY, FIRST_REAL_DATE} from 'tools/time';
import {dayText, fromWall, UTC} from 'tools/zone';
import type {Period, Zone} from 'types';
import {z} from 'zod';

const words = strings.charts;
const FIRST_DAY = dayText(FIRST_REAL_DATE, UTC);

interface Props {
  zone: Zone;
  latest: number;
  /** The verb on the button. */
  confirm?: string;
  onChoose(period: Period): void;
  onClose(): void;
}

function daysInput(zone: Zone, latest: number) {
  const day = dateInput
    .refine(text => text >= FIRST_DAY, strings.common.noDate)
    .refine(text => text <= dayText(latest, zone), words.dayTooLate);
  return z
    .object({first: day, last: day})
    .refine(({first, last}) => first <= last, {
      path: ['last'],
      error: words.lastBeforeFirst,
    })
    .transform(({first, last}) => ({
      start: fromWall(Date.parse(first), zone),
      end: Math.min(fromWall(Date.parse(last) + DAY, zone), latest + 1),
    }));
}

/** Picks a run of whole days. One that takes in today ends at `latest`. */
export function DatesSheet({
  zone,
  latest,
  confirm = words.show,
  onChoose,
  onClose,
}: Props) {
  const max = dayText(latest, zone);
  const {control, handleSubmit} = useZodForm(daysInput(zone, latest), {
    first: '',
    last: max,
  });
  return (
    <Sheet title={words.datesTitle} onClose={onClose}>
      {(['first', 'last'] as const).map(name => (
        <FormField
          key={name}
          as={DateField}
          {...{control, name, max}}
          label={words.days[name]}
        />
      ))}
      <Button
        title={confirm}
        onPress={handleSubmit(period => {
          onClose();
          onChoose(period);
        })}
      />
    </Sheet>
  );
}
