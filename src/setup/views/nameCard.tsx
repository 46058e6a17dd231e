import {Button, Card, Text} from 'components';
import {RenameButton} from 'devices/renameButton';
import {renameDevice} from 'devices/saved';
import {devices} from 'devices/state';
import {useApp, useAppSelector} from 'hooks';
import {strings} from 'strings';
import {selectNextName} from '../nextName';
import {DeviceHead} from './deviceHead';
import type {DeviceViewProps} from './props';

const words = strings.setup.result;

/** The new device's name, with the next one in the last device's pattern on offer. */
export function NameCard({state, label}: DeviceViewProps) {
  const app = useApp();
  const {serial} = label;
  const device = useAppSelector(root => devices.one(root, serial));
  const next = useAppSelector(root =>
    selectNextName(root, serial, state.finished),
  );
  return (
    device && (
      <Card>
        <DeviceHead label={label}>
          <RenameButton serial={serial} name={device.name} />
        </DeviceHead>
        {next !== undefined ? (
          <Button
            kind="tonal"
            title={words.nameIt(next)}
            onPress={() => renameDevice(app, serial, next)}
          />
        ) : (
          !device.renamed && (
            <Text variant="detail" tone="muted">
              {words.nameHint}
            </Text>
          )
        )}
      </Card>
    )
  );
}
