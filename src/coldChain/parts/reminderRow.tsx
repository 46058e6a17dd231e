import {
  Button,
  FormField,
  Row,
  Sheet,
  Stack,
  Text,
  TimeField,
} from 'components';
import {selectCurrentSite, selectSiteOf} from 'devices';
import {useApp, useAppSelector, useZodForm} from 'hooks';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {strings} from 'strings';
import {CARD} from 'theme';
import {formatTimeOfDay} from 'tools/format';
import {weekdaysInOrder} from 'tools/region';
import {HOUR, sinceMidnight, timeOfDay} from 'tools/time';
import {z} from 'zod';
import {
  selectSchedule,
  selectSiteSchedule,
  setSiteReminder,
} from '../reminders';
import {EVERY_DAY, type Schedule} from '../state';

const words = strings.coldChain.reminder;
const EDGE_TO_EDGE = {marginHorizontal: -CARD.padding};

const fieldOf = (hour?: number) =>
  hour === undefined ? '' : timeOfDay(hour * HOUR);

/** Gives null while it is off, which it is with no first time. */
const SCHEDULE = z
  .object({first: z.string(), second: z.string(), days: z.number().array()})
  .refine(({first, days}) => !first || days.length > 0, {
    path: ['days'],
    error: words.noDays,
  })
  .refine(({first, second}) => !second || second > first, {
    path: ['second'],
    error: words.notLater,
  })
  .transform(({first, second, days}): Schedule | null =>
    first
      ? {
          hours: [first, second]
            .filter(Boolean)
            .map(time => sinceMidnight(time) / HOUR),
          days,
        }
      : null,
  );

function ReminderSheet({
  site,
  schedule,
  onClose,
}: {
  site: string;
  schedule?: Schedule;
  onClose(): void;
}) {
  const app = useApp();
  const {control, setValue, handleSubmit, formState} = useZodForm(SCHEDULE, {
    first: fieldOf(schedule?.hours[0]),
    second: fieldOf(schedule?.hours[1]),
    days: schedule?.days ?? EVERY_DAY,
  });
  const [first, days] = useWatch({
    control,
    name: ['first', 'days'],
  });
  const toggle = (day: number) =>
    setValue(
      'days',
      EVERY_DAY.filter(one => days.includes(one) !== (one === day)),
      {shouldValidate: true},
    );
  const save = handleSubmit(async chosen => {
    onClose();
    await setSiteReminder(app, site, chosen);
  });
  return (
    <Sheet title={words.row} onClose={onClose}>
      <Text tone="muted">{words.hint}</Text>
      <FormField
        optional
        as={TimeField}
        control={control}
        name="first"
        label={words.first}
        placeholder={strings.common.off}
      />
      {first !== '' && (
        <Stack gap="m">
          <FormField
            optional
            as={TimeField}
            control={control}
            name="second"
            label={words.second}
            placeholder={words.none}
          />
          <Text role="heading" variant="title">
            {words.days}
          </Text>
          <View style={EDGE_TO_EDGE}>
            {weekdaysInOrder().map(day => (
              <Row
                key={day}
                role="checkbox"
                title={words.weekdays[day]}
                checked={days.includes(day)}
                onPress={() => toggle(day)}
              />
            ))}
          </View>
          {formState.errors.days && (
            <Text role="alert" variant="detail" tone="alarm">
              {formState.errors.days.message}
            </Text>
          )}
        </Stack>
      )}
      <Button title={strings.common.save} onPress={() => save()} />
    </Sheet>
  );
}

const describe = ({hours, days}: Schedule) =>
  words.at(
    days.length === EVERY_DAY.length
      ? words.everyDay
      : weekdaysInOrder()
          .filter(day => days.includes(day))
          .map(day => words.weekdays[day].slice(0, 3))
          .join(', '),
    hours.map(hour => formatTimeOfDay(fieldOf(hour))),
  );

/** The reminder of a device's site, or else of the one in view, and the way to change it. */
export function ReminderRow({serial}: {serial?: string}) {
  const site = useAppSelector(state =>
    serial ? selectSiteOf(state, serial) : selectCurrentSite(state),
  );
  const schedule = useAppSelector(state =>
    serial ? selectSchedule(state, serial) : selectSiteSchedule(state, site),
  );
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        opens
        icon="bell-outline"
        title={words.row}
        detail={schedule ? describe(schedule) : strings.common.off}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ReminderSheet
          site={site}
          schedule={schedule}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
