import {Card, Chips, Row, SectionTitle, Sheet, Text} from 'components';
import {useApp, useAppSelector} from 'hooks';
import {NotificationsBanner} from 'monitors/notificationsBanner';
import {useState} from 'react';
import {strings} from 'strings';
import {formatClock} from 'tools/format';
import {HOUR} from 'tools/time';
import {UTC} from 'tools/zone';
import {setReminder} from '../reminders';
import {reminders} from '../state';
import {ProfileHistorySheet} from './profileHistorySheet';
import {ProfileRow} from './profileRow';

const words = strings.coldChain;

const clockOf = (hour: number) => formatClock(hour * HOUR, UTC);
const HOURS = [
  {value: null, title: strings.common.off},
  ...Array.from({length: 18}, (_, index) => ({
    value: index + 5,
    title: clockOf(index + 5),
  })),
];

export function SettingsCard({
  serial,
  onProfiles,
}: {
  serial: string;
  onProfiles(): void;
}) {
  const app = useApp();
  const hour = useAppSelector(state => reminders.one(state, serial)) ?? null;
  const [open, setOpen] = useState<'history' | 'reminder'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <SectionTitle>{strings.common.tabs.settings}</SectionTitle>
      <NotificationsBanner key={hour} />
      <Card flush>
        <ProfileRow source={serial} onPress={onProfiles} />
        <Row
          opens
          icon="history"
          title={words.profileHistory.title}
          detail={words.profileHistory.hint}
          onPress={() => setOpen('history')}
        />
        <Row
          opens
          icon="bell-outline"
          title={words.reminder.row}
          detail={
            hour === null
              ? strings.common.off
              : words.reminder.at(clockOf(hour))
          }
          onPress={() => setOpen('reminder')}
        />
      </Card>
      {open === 'history' && (
        <ProfileHistorySheet serial={serial} onClose={close} />
      )}
      {open === 'reminder' && (
        <Sheet title={words.reminder.row} onClose={close}>
          <Text tone="muted">{words.reminder.hint}</Text>
          <Chips<number | null>
            label={words.reminder.row}
            choices={HOURS}
            value={hour}
            onChange={next => {
              close();
              void setReminder(app, serial, next);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
