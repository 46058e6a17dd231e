import {Banner} from 'components';
import {useAppSelector} from 'hooks';
import {shallowEqual} from 'react-redux';
import {selectSettings} from 'storage/preferences';
import {type AlertKind, describeAlert} from './kinds';
import {selectOpenAlerts} from './selectors';

/** A device's open alerts of some kinds. */
export function AlertBanners({
  serial,
  kinds,
}: {
  serial: string;
  kinds: readonly AlertKind[];
}) {
  const open = useAppSelector(
    state => selectOpenAlerts(state, serial, kinds),
    shallowEqual,
  );
  const settings = useAppSelector(selectSettings);
  return open.map((alert, index) => {
    const {tone, title, body} = describeAlert(alert, settings);
    return <Banner key={index} tone={tone} title={title} text={body} />;
  });
}
