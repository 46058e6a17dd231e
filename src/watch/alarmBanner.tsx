import {Banner, Button} from 'components';
import {useApp, useAppSelector} from 'hooks';
import {strings} from 'strings';
import {silence} from './alarm';
import {selectWatch} from './state';

const words = strings.watch.alarm;

const MOST_SHOWN = 3;

/** On every screen while an alarm sounds. */
export function AlarmBanner() {
  const app = useApp();
  const {sounding} = useAppSelector(selectWatch);
  const [latest, ...earlier] = sounding.map(({text}) => text).reverse();
  return (
    latest !== undefined && (
      <Banner
        tone="alarm"
        icon="bell-ring"
        title={latest}
        text={[...earlier.slice(0, MOST_SHOWN - 1), words.noReview].join('\n')}>
        <Button
          danger
          icon="volume-off"
          title={words.silence}
          onPress={() => silence(app)}
        />
      </Banner>
    )
  );
}
