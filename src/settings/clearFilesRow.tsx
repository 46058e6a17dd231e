import {Banner, Confirm, Row, useSnackbar} from 'components';
import {clearAllFiles, explainFileFailure, files} from 'files';
import {useApp, useAppSelector, useTask} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';

const words = strings.settings.clear;

export function ClearFilesRow() {
  const app = useApp();
  const say = useSnackbar();
  const all = Object.values(useAppSelector(files.all));
  const [asking, setAsking] = useState(false);
  const {value: cleared, start} = useTask('Clearing My Files', async () => {
    const result = await clearAllFiles(app);
    if (result.ok) {
      say(words.done);
    }
    return result;
  });
  const size = formatBytes(all.reduce((sum, file) => sum + file.sizeBytes, 0));
  return (
    <>
      <Row
        icon="delete-sweep-outline"
        title={words.title}
        detail={words.detail(all.length, size)}
        onPress={() => setAsking(true)}
      />
      {cleared?.ok === false && (
        <Banner tone="alarm" text={explainFileFailure(cleared.failure)} />
      )}
      {asking && (
        <Confirm
          danger
          title={words.question}
          body={words.body}
          confirm={words.confirm}
          onConfirm={start}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
