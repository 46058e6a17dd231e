import {useApp, useAppSelector} from 'hooks';
import {WatchingNote} from '../watchingNote';
import {AlertBanners} from './alertBanners';
import {PLAIN_KINDS} from './selectors';

/** A device's open alerts, and whether it is being watched. */
export function AlertsPanel({serial}: {serial: string}) {
  const {monitors} = useApp().services;
  const monitored = useAppSelector(state =>
    monitors.isMonitored(state, serial),
  );
  return (
    <>
      {monitored && <WatchingNote serial={serial} />}
      <AlertBanners serial={serial} kinds={PLAIN_KINDS} />
    </>
  );
}
