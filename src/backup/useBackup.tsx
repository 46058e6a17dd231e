import {Banner, Button, ProgressBar, Text} from 'components';
import type {LocalFile} from 'files';
import {useApp, useTask} from 'hooks';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';
import {noteShared} from './lastBackup';
import {makeBackup, type BackupFile} from './makeBackup';

const words = strings.backup.save;

/** Makes a backup, and then opens the share sheet with it. */
export function useBackup() {
  const app = useApp();
  const sharing = useTask('Sharing a backup', async (_, file: BackupFile) => {
    const isShared = await app.platform.sharing.share(
      file.path,
      'application/octet-stream',
    );
    if (isShared) {
      noteShared(app, file);
    }
    return isShared;
  });
  const making = useTask(
    'Making a backup',
    async (job, serials: string[], myFiles: LocalFile[]) => {
      sharing.cancel();
      const letSleep = app.platform.feedback.keepAwake();
      const result = await makeBackup(app, serials, {...job, myFiles}).finally(
        letSleep,
      );
      if (result.ok && !job.signal.aborted) {
        void sharing.start(result.value);
      }
      return result;
    },
  );
  return {making, sharing};
}

/** Its progress, and then how it ended. */
export function BackupStatus({
  backup: {making, sharing},
}: {
  backup: ReturnType<typeof useBackup>;
}) {
  const made = making.value;
  if (making.running) {
    return (
      <>
        <Text variant="label">{words.working}</Text>
        <ProgressBar label={words.working} fraction={making.progress ?? 0} />
        <Button
          kind="tonal"
          title={strings.common.cancel}
          onPress={making.cancel}
        />
      </>
    );
  }
  if (!made?.ok) {
    return made && <Banner tone="alarm" text={words.failed} />;
  }
  const isKept = sharing.failed || sharing.value === false;
  return (
    <Banner
      tone={isKept ? 'warning' : 'good'}
      text={
        isKept ? words.notShared : words.done(formatBytes(made.value.size))
      }>
      <Button
        kind="text"
        title={strings.common.share}
        onPress={() => sharing.start(made.value)}
      />
    </Banner>
  );
}
