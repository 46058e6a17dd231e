import {Button, Cluster} from 'components';
import {useApp} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import type {ComponentProps} from 'react';
import {strings} from 'strings';

type ButtonProps = ComponentProps<typeof Button>;

/** A footer: the way on, beside a lesser choice that is Cancel unless named. */
export const WayOn = ({
  other = strings.common.cancel,
  onOther,
  ...main
}: ButtonProps & {other?: string; onOther(): void}) => (
  <Cluster>
    <Button grow kind="tonal" title={other} onPress={onOther} />
    <Button grow {...main} />
  </Cluster>
);

/** Nothing on a host whose settings the app cannot open. */
export function SettingsButton({
  page,
  kind = 'tonal',
}: Pick<ButtonProps, 'kind'> & {page: SettingsPage}) {
  const {permissions} = useApp().platform;
  return (
    permissions.canOpenSettings && (
      <Button
        kind={kind}
        icon="cog-outline"
        title={strings.common.openSettings}
        onPress={() => permissions.openSettings(page)}
      />
    )
  );
}
