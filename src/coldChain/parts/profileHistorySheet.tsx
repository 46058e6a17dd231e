import {Button, Sheet, Stack, Text} from 'components';
import {WithdrawalForm} from 'components/signature';
import {useApp, useAppSelector} from 'hooks';
import {selectSeriesKey} from 'monitors/settings';
import {useState} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {withdrawProfile} from '../actions';
import {nameOfProbe, selectLastInitials} from '../selectors';
import {profiles, type ProfileSetting} from '../state';
import {useProbes, useUnit, useZone} from '../useColdChain';
import {describeProfile, nameOfProfile} from '../wording';

const words = strings.coldChain.profileHistory;
const LEFT = {alignItems: 'flex-start'} as const;

/** Every profile that a device's probes have had, newest first. One saved by mistake can be withdrawn. */
export function ProfileHistorySheet({
  serial,
  onClose,
}: {
  serial: string;
  onClose(): void;
}) {
  const app = useApp();
  const unit = useUnit();
  const zone = useZone(serial);
  const probes = useProbes(serial);
  const entries = useAppSelector(state => profiles.of(state, serial));
  const [mistaken, setMistaken] = useState<ProfileSetting>();

  function titleOf({reading, profile}: ProfileSetting) {
    const key = selectSeriesKey(app.getState(), serial, reading);
    const probe = probes.find(one => one.key === key);
    return probe && probes.length > 1
      ? strings.report.named(nameOfProbe(probe), nameOfProfile(profile))
      : nameOfProfile(profile);
  }
  const withdrawalOf = ({reading, from}: ProfileSetting) =>
    entries.find(
      one => one.withdrawn && one.reading === reading && one.from === from,
    )?.withdrawn;

  if (mistaken) {
    return (
      <Sheet holdsInput title={words.title} onClose={onClose}>
        <WithdrawalForm
          text={words.ask(titleOf(mistaken))}
          confirm={words.confirm}
          lastInitials={selectLastInitials(app.getState())}
          onSave={signed => {
            withdrawProfile(app, serial, mistaken, signed);
            setMistaken(undefined);
          }}
          onCancel={() => setMistaken(undefined)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={words.title} onClose={onClose}>
      {entries
        .filter(({withdrawn}) => !withdrawn)
        .reverse()
        .map(entry => {
          const {reading, profile, from, initials} = entry;
          const withdrawal = withdrawalOf(entry);
          const saved = words.saved(formatDateTime(from, zone), initials);
          return (
            <Stack key={`${reading} ${from}`} gap="xs" style={LEFT}>
              <Text variant="title">{titleOf(entry)}</Text>
              <Text variant="detail" tone="muted">
                {profile ? `${describeProfile(profile, unit)} ${saved}` : saved}
              </Text>
              {withdrawal ? (
                <Text variant="detail" tone="warning">
                  {words.withdrawn(
                    formatDateTime(withdrawal.at, zone),
                    withdrawal.initials,
                    withdrawal.reason,
                  )}
                </Text>
              ) : (
                <Button
                  kind="tonal"
                  title={words.withdraw}
                  label={words.withdrawLabel(titleOf(entry), saved)}
                  onPress={() => setMistaken(entry)}
                />
              )}
            </Stack>
          );
        })}
    </Sheet>
  );
}
