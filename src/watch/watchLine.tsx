import {Row} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';

const words = strings.watch.line;

/** Says whether the app is keeping watch, and leads to where that is changed. */
export function WatchLine() {
  const navigation = useAppNavigation();
  const running = useAppSelector(state => state.watchRunning.inBackground);
  return (
    <Row
      opens
      icon={running ? 'shield-moon' : 'shield-moon-outline'}
      tone={running ? 'good' : undefined}
      title={running ? words.on : words.off}
      onPress={() => navigation.navigate('KeepWatch')}
    />
  );
}
