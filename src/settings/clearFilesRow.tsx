import {Banner, Confirm, Row, useSnackbar} from 'components';
import {clearAllFiles, explainFileFailure} from 'files/myFiles';
import {files} from 'files/state';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';

const words = strings.settings.clear;

export function ClearFilesRow() {
  const app = useApp();
  const say = useSnackbar();
  const all = Object.values(useAppSelector(files.all));
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const clear = async () => {
    const result = await clearAllFiles(app);
    setProblem(result.ok ? undefined : explainFileFailure(result.failure));
    if (result.ok) {
      say(words.done);
    }
  };
  const size = formatBytes(all.reduce((sum, file) => sum + file.sizeBytes, 0));
  return (
    <>
      <Row
        icon="delete-sweep-outline"
        title={words.title}
        detail={words.detail(all.length, size)}
        onPress={() => setAsking(true)}
      />
      {problem && <Banner tone="alarm" text={problem} />}
      {asking && (
        <Confirm
          danger
          title={words.question}
          body={words.body}
          confirm={words.confirm}
          onConfirm={clear}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
