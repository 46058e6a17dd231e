import {IconButton} from 'components';
import {useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {selectUnseenCount} from './selectors';

export function AlertsButton() {
  const navigation = useAppNavigation();
  const {tone} = usePalette();
  const unseen = useAppSelector(selectUnseenCount);
  return (
    <IconButton
      icon={unseen ? 'bell-badge' : 'bell-outline'}
      color={unseen ? tone.alarm : undefined}
      label={strings.alerts.button(unseen)}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
