import {Banner} from 'components';
import {useAppSelector} from 'hooks';
import {shallowEqual} from 'react-redux';
import {selectSettings} from 'storage/preferences';
import {selectIsWatched} from './monitors';
import {bodyOf} from './alerts';
import {selectOwnOpenAlerts} from './monitor';
import {WatchingNote} from './watchingNote';

/** A device's open alerts, and whether it is being watched. */
export function AlertsPanel({serial}: {serial: string}) {
  const open = useAppSelector(
    state => selectOwnOpenAlerts(state, serial),
    shallowEqual,
  );
  const watched = useAppSelector(state => selectIsWatched(state, serial));
  const {temperatureUnit} = useAppSelector(selectSettings);
  return (
    <>
      {watched && <WatchingNote serial={serial} />}
      {open.map(alert => (
        <Banner
          key={alert.condition}
          tone={alert.tone}
          title={alert.title}
          text={bodyOf(alert, temperatureUnit)}
        />
      ))}
    </>
  );
}
