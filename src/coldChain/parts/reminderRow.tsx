import {Button, Chips, Row, Sheet, Stack, Text} from 'components';
import {selectCurrentSite, selectSiteOf} from 'devices';
import {useApp, useAppSelector, useZodForm} from 'hooks';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {strings} from 'strings';
import {CARD} from 'theme';
import {formatClock} from 'tools/format';
import {HOUR} from 'tools/time';
import {UTC} from 'tools/zone';
import {z} from 'zod';
import {
  selectSchedule,
  selectSiteSchedule,
  setSiteReminder,
} from '../reminders';
import {EVERY_DAY, type Schedule} from '../state';

const words = strings.coldChain.reminder;
const EDGE_TO_EDGE = {marginHorizontal: -CARD.padding};

const clockOf = (hour: number) => formatClock(hour * HOUR, UTC);
const HOURS = Array.from({length: 18}, (_, index) => ({
  value: index + 5,
  title: clockOf(index + 5),
}));

/** Gives null while it is off. A second round that is not after the first is none. */
const SCHEDULE = z
  .object({
    first: z.number().nullable(),
    second: z.number().nullable(),
    days: z.number().array(),
  })
  .refine(({first, days}) => first === null || days.length > 0, {
    path: ['days'],
    error: words.noDays,
  })
  .transform(({first, second, days}): Schedule | null =>
    first === null
      ? null
      : {
          hours: second !== null && second > first ? [first, second] : [first],
          days,
        },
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
    first: schedule?.hours[0] ?? null,
    second: schedule?.hours[1] ?? null,
    days: schedule?.days ?? EVERY_DAY,
  });
  const [first, second, days] = useWatch({
    control,
    name: ['first', 'second', 'days'],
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
      <Chips<number | null>
        label={words.first}
        choices={[{value: null, title: strings.common.off}, ...HOURS]}
        value={first}
        onChange={hour => setValue('first', hour)}
      />
      {first !== null && (
        <Stack gap="xs">
          <Text aria-hidden variant="title">
            {words.second}
          </Text>
          <Chips<number | null>
            label={words.second}
            choices={[
              {value: null, title: words.none},
              ...HOURS.filter(({value}) => value > first),
            ]}
            value={second !== null && second > first ? second : null}
            onChange={hour => setValue('second', hour)}
          />
          <Text role="heading" variant="title">
            {words.days}
          </Text>
          <View style={EDGE_TO_EDGE}>
            {words.weekdays.map((title, day) => (
              <Row
                key={title}
                role="checkbox"
                title={title}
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
      : days.map(day => words.weekdays[day].slice(0, 3)).join(', '),
    hours.map(clockOf),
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
