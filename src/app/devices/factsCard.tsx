import {Card, Cluster, Fact} from 'components';
import {useAppSelector} from 'hooks';
import {strings} from 'strings';
import {addressText} from 'tools/address';
import {formatDate} from 'tools/format';
import {localZone} from 'tools/zone';
import {addressOf, type Device, familyOf, powerInWords} from 'devices';
import {SignalInWords, Vital} from 'devices/ui';

const {about, facts, unknown} = strings.devices.detail;

export function FactsCard({device}: {device: Device}) {
  const live = useAppSelector(state =>
    state.presence[device.id] ? state.statuses[device.id] : undefined,
  );
  const rssi = live?.rssi;
  const power = live && powerInWords(live);
  const address = addressOf(device);
  return (
    <Card title={about}>
      {(!!rssi || power) && (
        <Cluster gap="m">
          {!!rssi && <SignalInWords rssi={rssi} />}
          {power && <Vital {...power} />}
        </Cluster>
      )}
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
