import {Card, Chips, Confirm, Row, SectionTitle, Sheet, Text} from 'components';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {NotificationsBanner} from 'monitors/notificationsBanner';
import {useState} from 'react';
import {strings} from 'strings';
import {formatClock} from 'tools/format';
import {HOUR} from 'tools/time';
import {UTC} from 'tools/zone';
import {setProfile} from '../actions';
import {setReminder} from '../reminders';
import type {ProbeInUse} from '../selectors';
import {reminders, summaries} from '../state';
import {useUnit} from '../useColdChain';
import {DeviceProfileSheet} from './deviceProfileSheet';
import {describeProfile, nameOf} from './profileList';

const words = strings.coldChain;
const {stop} = words.profile;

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
  probe: {key, profile, series},
}: {
  serial: string;
  probe: ProbeInUse;
}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const unit = useUnit();
  const hour = useAppSelector(state => reminders.one(state, serial)) ?? null;
  const awaitsReview = useAppSelector(
    state =>
      !!summaries
        .one(state, serial)
        ?.probes.some(
          ({reading, unreviewed}) => reading === key && unreviewed > 0,
        ),
  );
  const [open, setOpen] = useState<'profile' | 'reminder' | 'stop'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <SectionTitle>{strings.common.tabs.settings}</SectionTitle>
      <NotificationsBanner key={hour} />
      <Card flush>
        <Row
          opens
          icon="snowflake"
          title={words.profile.title}
          detail={words.profile.summary(
            nameOf(profile),
            describeProfile(profile, unit),
            series?.label,
            strings.report.profile[profile.id].basis,
          )}
          onPress={() => setOpen('profile')}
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
        <Row
          danger
          icon="eye-off-outline"
          title={stop.title}
          detail={awaitsReview ? stop.blocked : undefined}
          disabled={awaitsReview}
          onPress={() => setOpen('stop')}
        />
      </Card>
      {open === 'profile' && (
        <DeviceProfileSheet serial={serial} probe={key} onClose={close} />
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
      {open === 'stop' && (
        <Confirm
          danger
          title={stop.ask}
          body={stop.body}
          confirm={stop.title}
          onConfirm={() => {
            setProfile(app, serial, key, null);
            navigation.goBack();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
