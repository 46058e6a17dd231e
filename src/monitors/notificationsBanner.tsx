import {Banner, Button} from 'components';
import {useApp, useJob} from 'hooks';
import {useCallback, useEffect} from 'react';
import {strings} from 'strings';

const words = strings.alerts;

/** Shown while notifications are not allowed, with the way to allow them. */
export function NotificationsBanner() {
  const {notifier, permissions, appState} = useApp().platform;
  const {value: allowed, rerun} = useJob(
    useCallback(() => notifier.isAllowed(), [notifier]),
  );
  useEffect(() => appState.onChange(rerun), [appState, rerun]);
  const allow = async () => {
    if (!(await notifier.ask()) && permissions.canOpenSettings) {
      await permissions.openSettings('app');
    }
  };
  return (
    allowed === false && (
      <Banner
        tone="info"
        icon="bell-off-outline"
        title={words.deniedTitle}
        text={words.denied}>
        <Button
          kind="text"
          title={words.allow}
          onPress={() => allow().then(rerun, rerun)}
        />
      </Banner>
    )
  );
}
