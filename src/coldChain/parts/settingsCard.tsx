import {Card, Row, SectionTitle} from 'components';
import {useAppSelector} from 'hooks';
import {NotificationsBanner} from 'monitors/ui';
import {useState} from 'react';
import {strings} from 'strings';
import {selectSchedule} from '../reminders';
import {CertificateRow} from './certificateRow';
import {ProfileHistorySheet} from './profileHistorySheet';
import {ProfileRow} from './profileRow';
import {ReminderRow} from './reminderRow';

const words = strings.coldChain.profileHistory;

export function SettingsCard({
  serial,
  onProfiles,
}: {
  serial: string;
  onProfiles(): void;
}) {
  const hour = useAppSelector(state => selectSchedule(state, serial)?.hours[0]);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SectionTitle>{strings.common.tabs.settings}</SectionTitle>
      <NotificationsBanner key={hour} />
      <Card flush>
        <ProfileRow source={serial} onPress={onProfiles} />
        <Row
          opens
          icon="history"
          title={words.title}
          detail={strings.alerts.settings.hint}
          onPress={() => setOpen(true)}
        />
        <CertificateRow serial={serial} />
        <ReminderRow serial={serial} />
      </Card>
      {isOpen && (
        <ProfileHistorySheet serial={serial} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
