import {Button, Card, Page, Row, Text} from 'components';
import deepEqual from 'fast-deep-equal';
import {files} from 'files';
import {useApp, useAppSelector} from 'hooks';
import {useEffect, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';
import {selectBackupDevices} from './makeBackup';
import {RestoreCard} from './restoreCard';
import {BackupStatus, useBackup} from './useBackup';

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

  const backup = useBackup();

  const footer = (
    <>
      <BackupStatus backup={backup} />
      {!backup.making.running && (
        <Button
          icon="archive-arrow-up-outline"
          title={words.button(chosen.length)}
          disabled={isRestoring || chosen.length + myFiles.length === 0}
          onPress={() => backup.making.start(chosen, myFiles)}
        />
      )}
    </>
  );

  return (
    <Page footer={footer}>
      <RestoreCard disabled={backup.making.running} />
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
          {saved.map(({id, name, detail}) => (
            <Row
              key={id}
              role="checkbox"
              title={name}
              detail={detail}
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
