import {Banner, Button} from 'components';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';
import {changeWatch, selectWatch} from './state';

const words = strings.watch;

/** Offers to keep watch, once, on the first device that has an alarm. */
export function WatchOffer({serial}: {serial: string}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const isDue = useAppSelector(
    state =>
      !selectWatch(state).offered &&
      app.services.monitors.isMonitored(state, serial),
  );
  const answer = () => changeWatch(app, {offered: true});
  return (
    isDue && (
      <Banner
        tone="info"
        icon="shield-moon-outline"
        title={words.offer.title}
        text={words.offer.text}>
        <Button kind="text" title={words.offer.later} onPress={answer} />
        <Button
          kind="text"
          title={words.title}
          onPress={() => {
            answer();
            navigation.navigate('KeepWatch');
          }}
        />
      </Banner>
    )
  );
}
