import {Banner, Button, Card, Page, ProgressBar, Row, Text} from 'components';
import deepEqual from 'fast-deep-equal';
import {files} from 'files';
import {useApp, useAppSelector, useTask} from 'hooks';
import {useEffect, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';
import {makeBackup, selectBackupDevices, type BackupFile} from './makeBackup';
import {RestoreCard} from './restoreCard';

const words = strings.backup.save;

export function BackupScreen({route}: ScreenProps<'Backup'>) {
  const app = useApp();
  const asked = route.params?.restore;
  useEffect(() => {
    const file = asked && files.one(app.getState(), asked.fileId);
    if (file) {
      void app.services.backup.restore(file.path);
    }
  }, [app, asked]);
  const saved = useAppSelector(selectBackupDevices, deepEqual);
  const isRestoring = useAppSelector(
    ({restore}) => restore.progress !== undefined,
  );
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [withFiles, setWithFiles] = useState(true);
  const chosen = saved.map(({id}) => id).filter(id => !leftOut.includes(id));
  const offered = Object.values(useAppSelector(files.all)).filter(
    ({deviceId}) => !leftOut.includes(deviceId),
  );
  const myFiles = withFiles ? offered : [];

  const sharing = useTask('Sharing a backup', (_, {path}: BackupFile) =>
    app.platform.sharing.share(path, 'application/octet-stream'),
  );
  const making = useTask('Making a backup', async job => {
    sharing.cancel();
    const letSleep = app.platform.feedback.keepAwake();
    const result = await makeBackup(app, chosen, {...job, myFiles}).finally(
      letSleep,
    );
    if (result.ok && !job.signal.aborted) {
      void sharing.start(result.value);
    }
    return result;
  });
  const made = making.value;

  const footer = making.running ? (
    <>
      <Text variant="label">{words.working}</Text>
      <ProgressBar label={words.working} fraction={making.progress ?? 0} />
      <Button
        kind="tonal"
        title={strings.common.cancel}
        onPress={making.cancel}
      />
    </>
  ) : (
    <>
      {made?.ok === false && <Banner tone="alarm" text={words.failed} />}
      {made?.ok && (
        <Banner
          tone={sharing.failed ? 'alarm' : 'good'}
          text={
            sharing.failed
              ? strings.files.failures.notShared
              : words.done(formatBytes(made.value.size))
          }>
          <Button
            kind="text"
            title={strings.common.share}
            onPress={() => sharing.start(made.value)}
          />
        </Banner>
      )}
      <Button
        icon="archive-arrow-up-outline"
        title={words.button(chosen.length)}
        disabled={isRestoring || chosen.length + myFiles.length === 0}
        onPress={making.start}
      />
    </>
  );

  return (
    <Page footer={footer}>
      <RestoreCard disabled={making.running} />
      <Card title={words.title}>
        <Text variant="detail">
          {saved.length + offered.length ? words.text : words.none}
        </Text>
      </Card>
      {offered.length > 0 && (
        <Card flush>
          <Row
            role="checkbox"
            title={strings.common.tabs.files}
            detail={words.myFiles(
              offered.length,
              formatBytes(
                offered.reduce((sum, file) => sum + file.sizeBytes, 0),
              ),
            )}
            checked={withFiles}
            onPress={() => setWithFiles(!withFiles)}
          />
        </Card>
      )}
      {saved.length > 0 && (
        <Card flush>
          <Row
            role="checkbox"
            title={words.all}
            checked={chosen.length === saved.length}
            onPress={() =>
              setLeftOut(chosen.length === saved.length ? chosen : [])
            }
          />
          {saved.map(({id, name}) => (
            <Row
              key={id}
              role="checkbox"
              title={name}
              detail={id}
              checked={!leftOut.includes(id)}
              onPress={() =>
                setLeftOut(
                  leftOut.includes(id)
                    ? leftOut.filter(other => other !== id)
                    : [...leftOut, id],
                )
              }
            />
          ))}
        </Card>
      )}
    </Page>
  );
}
