import {Banner, Button, Card, EmptyState, Row, Stack} from 'components';
import {useApp, useAppNavigation} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import {strings} from 'strings';

const {nothing, noWifi} = strings.discovery;

/** Opens the phone's settings, where this host has them. */
export function SettingsButton({
  page,
  kind = 'text',
}: {
  page: SettingsPage;
  kind?: 'text' | 'tonal';
}) {
  const {permissions} = useApp().platform;
  return (
    permissions.canOpenSettings && (
      <Button
        kind={kind}
        title={strings.common.openSettings}
        onPress={() => permissions.openSettings(page)}
      />
    )
  );
}

export const NoWifi = () => (
  <Banner tone="warning" icon="wifi-off" {...noWifi}>
    <SettingsButton page="wifi" />
  </Banner>
);

export function NothingFound() {
  const navigation = useAppNavigation();
  const {guardsLocalNetwork} = useApp().platform.permissions;
  return (
    <Stack>
      <EmptyState icon="radar" tone="muted" title={nothing.title} />
      {guardsLocalNetwork && (
        <Banner tone="info" text={nothing.localNetwork}>
          <SettingsButton page="app" />
        </Banner>
      )}
      <Card flush>
        <Row
          icon="wifi"
          title={nothing.sameWifi}
          detail={nothing.sameWifiDetail}
        />
        <Row
          icon="power-plug-outline"
          title={nothing.powered}
          detail={nothing.poweredDetail}
        />
        <Row
          opens
          icon="qrcode-scan"
          title={nothing.tryQr}
          detail={nothing.tryQrDetail}
          onPress={() => navigation.navigate('Scan')}
        />
      </Card>
    </Stack>
  );
}
