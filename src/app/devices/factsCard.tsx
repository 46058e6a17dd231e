import {Card, Fact} from 'components';
import {useAppSelector} from 'hooks';
import {strings} from 'strings';
import {addressText} from 'tools/address';
import {formatDate} from 'tools/format';
import {localZone} from 'tools/zone';
import {addressOf, type Device, familyOf} from 'devices';

const {about, facts, unknown} = strings.devices.detail;

export function FactsCard({device}: {device: Device}) {
  const rssi = useAppSelector(state =>
    state.presence[device.id] ? state.statuses[device.id]?.rssi : null,
  );
  const address = addressOf(device);
  return (
    <Card title={about}>
      <Fact name={strings.devices.name.label} value={device.name} />
      <Fact name={facts.family} value={familyOf(device.family).label} />
      <Fact name={facts.model} value={device.model || unknown} />
      <Fact name={facts.serial} value={device.id} />
      <Fact name={facts.firmware} value={device.firmwareVersion || unknown} />
      <Fact name={facts.ip} value={address ? addressText(address) : unknown} />
      {!!device.hostname && (
        <Fact name={facts.hostname} value={device.hostname} />
      )}
      {!!rssi && (
        <Fact name={facts.signal} value={strings.devices.signal.dbm(rssi)} />
      )}
      <Fact
        name={facts.added}
        value={formatDate(device.addedAt, localZone())}
      />
    </Card>
  );
}
