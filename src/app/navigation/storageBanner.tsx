import {Banner, Button} from 'components';
import {useApp, useAppSelector} from 'hooks';
import {damageAcknowledged} from 'storage/health';
import {strings} from 'strings';

/** Says, on every screen, when a save failed or stored data was damaged. */
export function StorageBanner() {
  const app = useApp();
  const {unsaved, damaged, newer} = useAppSelector(
    state => state.storageHealth,
  );
  const {storage, retry, close} = strings.common;
  if (unsaved) {
    return (
      <Banner tone="alarm" text={storage.notSaved}>
        <Button kind="text" title={retry} onPress={app.services.storage.save} />
      </Banner>
    );
  }
  if (newer.length > 0) {
    return <Banner tone="warning" text={storage.newer} />;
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
