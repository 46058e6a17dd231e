import {Button, ProgressBar, Row, Text} from 'components';
import {explainFileFailure, shareFile, type FileFailure} from 'files/myFiles';
import type {LocalFile} from 'files/state';
import {useApp} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';
import {fail} from 'tools/result';
import type {Result} from 'types';

interface Props {
  title: string;
  save(job: JobOptions): Promise<Result<LocalFile, FileFailure>>;
}

/** Saves a file to My Files, says what it is called, and offers to share it. */
export function ExportRow({title, save}: Props) {
  const app = useApp();
  const [progress, setProgress] = useState<number>();
  const [outcome, setOutcome] = useState<Result<LocalFile, FileFailure>>();
  const run = async () => {
    setOutcome(undefined);
    setProgress(0);
    setOutcome(
      await save({
        onProgress: (done, total) => setProgress(done / total),
      }).catch(() => fail('notSaved')),
    );
    setProgress(undefined);
  };
  const share = async (file: LocalFile) => {
    const shared = await shareFile(app, file);
    if (!shared.ok) {
      setOutcome(shared);
    }
  };
  return (
    <Row
      icon="tray-arrow-down"
      title={title}
      disabled={progress !== undefined}
      onPress={run}
      action={
        outcome?.ok && (
          <Button
            kind="text"
            title={strings.common.share}
            onPress={() => share(outcome.value)}
          />
        )
      }>
      {progress !== undefined && (
        <ProgressBar label={title} fraction={progress} />
      )}
      {outcome && (
        <Text
          aria-live="polite"
          variant="detail"
          tone={outcome.ok ? 'good' : 'alarm'}>
          {outcome.ok
            ? strings.charts.exported(outcome.value.fileName)
            : explainFileFailure(outcome.failure)}
        </Text>
      )}
    </Row>
  );
}
