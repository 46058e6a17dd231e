import {Button, Card, Text} from 'components';
import {RenameButton} from 'devices/ui';
import {devices, renameDevice} from 'devices';
import deepEqual from 'fast-deep-equal';
import {useApp, useAppSelector} from 'hooks';
import type {AppContext, RootState} from 'runtime/context';
import {
  applyCopy,
  changesAnything,
  describeSettings,
  initialsOf,
  planCopy,
} from 'sites';
import {strings} from 'strings';
import {selectEarlierDevices, selectNextName} from '../nextName';
import {DeviceHead} from './deviceHead';
import type {DeviceViewProps} from './props';

const words = strings.setup.result;

/** The last device of its family that has settings, if this one lacks some of them. */
function selectOffer(
  app: AppContext,
  state: RootState,
  serial: string,
  finished: readonly {serial: string}[],
) {
  const last = selectEarlierDevices(state, serial, finished)
    .filter(({id}) => describeSettings(app, state, id).length > 0)
    .at(-1);
  const plan = last ? planCopy(app, state, last.id, serial) : [];
  const initials = initialsOf(plan);
  return last && changesAnything(plan)
    ? {
        from: last.id,
        name: last.name,
        initials,
        lines: [
          ...plan.map(({text}) => text),
          ...(initials ? [strings.sites.copy.signed(initials)] : []),
        ],
      }
    : undefined;
}

/** The new device's name, with the next one in the last device's pattern, and that device's settings, on offer. */
export function NameCard({state, label}: DeviceViewProps) {
  const app = useApp();
  const {serial} = label;
  const device = useAppSelector(root => devices.one(root, serial));
  const next = useAppSelector(root =>
    selectNextName(root, serial, state.finished),
  );
  const offer = useAppSelector(
    root => selectOffer(app, root, serial, state.finished),
    deepEqual,
  );
  function takeOver({from, initials}: NonNullable<typeof offer>) {
    applyCopy(app, planCopy(app, app.getState(), from, serial), initials);
    if (next !== undefined) {
      renameDevice(app, serial, next);
    }
  }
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
        {offer && (
          <>
            <Button
              kind="tonal"
              title={
                next === undefined
                  ? words.takeSettings(offer.name)
                  : words.takeBoth(next, offer.name)
              }
              onPress={() => takeOver(offer)}
            />
            <Text variant="detail" tone="muted">
              {offer.lines.join('\n')}
            </Text>
          </>
        )}
      </Card>
    )
  );
}
