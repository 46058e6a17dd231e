import {Banner, Button, Row} from 'components';
import {files} from 'files';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import type {ReactNode} from 'react';
import {strings} from 'strings';
import {describeLastBackup} from './lastBackup';
import {selectBackupDevices} from './makeBackup';
import {BackupStatus, useBackup} from './useBackup';

const words = strings.backup;

interface Props {
  text?: string;
  /** What must wait while the backup is being made. */
  children?: ReactNode;
}

/** Says when the last backup was, and in one tap makes and shares one of every device and file. */
export function BackupOffer({text = words.offer.text, children}: Props) {
  const app = useApp();
  const last = useAppSelector(describeLastBackup);
  const isRestoring = useAppSelector(
    ({restore}) => restore.progress !== undefined,
  );
  const backup = useBackup();
  const {making} = backup;
  return (
    <>
      <BackupStatus backup={backup} />
      {!making.running && !making.value?.ok && (
        <Banner tone="info" icon="archive-outline" title={last} text={text}>
          <Button
            kind="text"
            title={words.offer.button}
            disabled={isRestoring}
            onPress={() =>
              making.start(
                selectBackupDevices(app.getState()).map(({id}) => id),
                Object.values(files.all(app.getState())),
              )
            }
          />
        </Banner>
      )}
      {!making.running && children}
    </>
  );
}

/** The way from Settings to Backup and restore. */
export function BackupRow() {
  const navigation = useAppNavigation();
  return (
    <Row
      opens
      icon="archive-outline"
      title={words.title}
      detail={useAppSelector(describeLastBackup) ?? words.row}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
