import {Button, Sheet, Stack, Text} from 'components';
import {WithdrawalForm} from 'components/signature';
import {selectDeviceZone} from 'history';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {
  type Setting,
  type SettingsTable,
  withdrawalOf,
  withdrawSetting,
} from './settings';

const words = strings.alerts.settings;
const LEFT = {alignItems: 'flex-start'} as const;

interface Props<Entry> {
  serial: string;
  table: SettingsTable<Entry>;
  title: string;
  /** The words on the button that withdraws one. */
  confirm: string;
  lastInitials: string;
  /** An entry's name and details, or nothing to leave it out. */
  describe(entry: Entry): {name: string; detail?: string} | undefined;
  onClose(): void;
}

/** Every setting that a source has had, newest first. One saved by mistake can be withdrawn. */
export function SettingHistorySheet<Entry extends Setting>({
  serial,
  table,
  title,
  describe,
  onClose,
  ...form
}: Props<Entry>) {
  const app = useApp();
  const zone = useAppSelector(state => selectDeviceZone(state, serial));
  const entries = useAppSelector(state => table.of(state, serial));
  const [mistaken, setMistaken] = useState<{entry: Entry; name: string}>();

  if (mistaken) {
    return (
      <Sheet holdsInput title={title} onClose={onClose}>
        <WithdrawalForm
          {...form}
          text={words.ask(mistaken.name)}
          onSave={signed => {
            withdrawSetting(app, table, serial, mistaken.entry, signed);
            setMistaken(undefined);
          }}
          onCancel={() => setMistaken(undefined)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {[...entries].reverse().map(entry => {
        const described = !entry.withdrawn && describe(entry);
        if (!described) {
          return null;
        }
        const {name, detail} = described;
        const {reading, from, initials} = entry;
        const withdrawal = withdrawalOf(entries, entry);
        const saved = words.saved(formatDateTime(from, zone), initials);
        return (
          <Stack key={`${reading} ${from}`} gap="xs" style={LEFT}>
            <Text variant="title">{name}</Text>
            <Text variant="detail" tone="muted">
              {detail ? `${detail} ${saved}` : saved}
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
                label={words.withdrawLabel(name, saved)}
                onPress={() => setMistaken({entry, name})}
              />
            )}
          </Stack>
        );
      })}
    </Sheet>
  );
}
