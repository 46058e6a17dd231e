import {
  Banner,
  Button,
  Confirm,
  Prompt,
  Row,
  Sheet,
  useSnackbar,
} from 'components';
import {useApp, useAppNavigation, useTask} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {
  deleteFile,
  explainFileFailure,
  openInViewer,
  renameFile,
  shareFile,
} from './myFiles';
import {IMPORTED} from './importFile';
import {mayBeRead} from './names';
import type {LocalFile} from './state';

const words = strings.files.actions;

interface Asking {
  step: 'menu' | 'rename' | 'delete';
  file: LocalFile;
}

/** A workbook has no preview, and an imported file may have any ending. */
const opensAsLog = (file: LocalFile) =>
  file.type === 'other' &&
  mayBeRead(file) &&
  (file.deviceId === IMPORTED || /\.xlsx$/i.test(file.fileName));

/** Open, Share, Rename and Delete. The screen renders `sheets`, and `banner` where it stays in view. */
export function useFileActions() {
  const app = useApp();
  const navigation = useAppNavigation();
  const say = useSnackbar();
  const [asking, setAsking] = useState<Asking>();
  const task = useTask(
    'My Files',
    async (_, file: LocalFile, action: typeof shareFile) => {
      const result = await action(app, file);
      return result.ok ? undefined : {file, failure: result.failure};
    },
  );
  const problem = task.value;

  const close = () => setAsking(undefined);
  /** The latest action is the one whose failure shows. */
  const attempt: typeof task.start = (...args) => {
    task.cancel();
    return task.start(...args);
  };
  const share = (file: LocalFile) => attempt(file, shareFile);
  const remove = (file: LocalFile) =>
    attempt(file, async () => {
      const result = await deleteFile(app, file.id);
      if (result.ok) {
        say(words.deleted(file.fileName));
      }
      return result;
    });

  const sheetFor = ({step, file}: Asking) => {
    switch (step) {
      case 'menu':
        return (
          <Sheet flush title={file.fileName} onClose={close}>
            {mayBeRead(file) && (
              <Row
                icon="file-search-outline"
                title={strings.files.summary.title}
                onPress={() => {
                  close();
                  navigation.navigate('LogSummary', {fileId: file.id});
                }}
              />
            )}
            <Row
              icon="share-variant"
              title={strings.common.share}
              onPress={() => {
                close();
                void share(file);
              }}
            />
            <Row
              icon="pencil-outline"
              title={words.rename}
              onPress={() => setAsking({step: 'rename', file})}
            />
            <Row
              danger
              icon="delete-outline"
              title={strings.common.delete}
              onPress={() => setAsking({step: 'delete', file})}
            />
          </Sheet>
        );
      case 'rename':
        return (
          <Prompt
            title={words.rename}
            label={words.fileName}
            initial={file.fileName}
            onSave={async name => {
              const result = await renameFile(app, file.id, name);
              return result.ok ? undefined : explainFileFailure(result.failure);
            }}
            onClose={close}
          />
        );
      case 'delete':
        return (
          <Confirm
            danger
            title={words.deleteTitle(file.fileName)}
            body={words.deleteBody}
            confirm={strings.common.delete}
            onConfirm={() => remove(file)}
            onClose={close}
          />
        );
    }
  };

  return {
    share,
    remove,
    open: (file: LocalFile) =>
      file.type === 'pdf'
        ? attempt(file, openInViewer)
        : navigation.navigate(opensAsLog(file) ? 'LogSummary' : 'FilePreview', {
            fileId: file.id,
          }),
    showMenu: (file: LocalFile) => setAsking({step: 'menu', file}),
    sheets: asking && sheetFor(asking),
    banner: problem && (
      <Banner
        tone="alarm"
        title={problem.file.fileName}
        text={explainFileFailure(problem.failure)}>
        {problem.failure === 'missing' && (
          <Button
            kind="text"
            title={words.removeMissing}
            onPress={() => remove(problem.file)}
          />
        )}
        {problem.failure === 'noViewer' && (
          <Button
            kind="text"
            title={strings.common.share}
            onPress={() => share(problem.file)}
          />
        )}
        <Button
          kind="text"
          title={strings.common.close}
          onPress={task.cancel}
        />
      </Banner>
    ),
  };
}
