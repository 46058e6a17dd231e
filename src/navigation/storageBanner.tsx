import {Banner, Button} from 'components';
import {useApp, useAppSelector} from 'hooks';
import {damageAcknowledged} from 'store/storageHealth';
import {strings} from 'strings';

/** Says, on every screen, when a save failed or stored data was damaged. */
export function StorageBanner() {
  const app = useApp();
  const {unsaved, damaged} = useAppSelector(state => state.storageHealth);
  const {storage, retry, close} = strings.common;
  if (unsaved) {
    return (
      <Banner tone="alarm" text={storage.notSaved}>
        <Button kind="text" title={retry} onPress={app.saved} />
      </Banner>
    );
  }
  return (
    damaged > 0 && (
      <Banner tone="warning" text={storage.damaged(damaged)}>
        <Button
          kind="text"
          title={close}
          onPress={() => app.dispatch(damageAcknowledged())}
        />
      </Banner>
    )
  );
}
