import {Button, ProgressBar, Row, Text} from 'components';
import {
  explainFileFailure,
  type FileFailure,
  type LocalFile,
  shareFile,
} from 'files';
import {useApp, useTask} from 'hooks';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';
import type {Result} from 'types';

const words = strings.charts;

type Failure = FileFailure | 'noReadings';

const explain = (failure: Failure) =>
  failure === 'noReadings'
    ? words.nothingToExport
    : explainFileFailure(failure);

interface Props {
  title: string;
  save(job: JobOptions): Promise<Result<LocalFile, Failure>>;
}

/** Saves a file to My Files, and offers to share it. Give it a new `key` when it would save another. */
export function ExportRow({title, save}: Props) {
  const app = useApp();
  const saving = useTask('Exporting', save);
  const sharing = useTask('Sharing', (_, file: LocalFile) =>
    shareFile(app, file),
  );
  const file = saving.value?.ok ? saving.value.value : undefined;
  const failure = saving.failed
    ? 'notSaved'
    : [saving.value, sharing.value].find(result => result?.ok === false)
        ?.failure;
  const message = failure
    ? explain(failure)
    : file && words.exported(file.fileName);
  return (
    <Row
      icon="tray-arrow-down"
      title={title}
      disabled={saving.running}
      onPress={() => {
        sharing.cancel();
        void saving.start();
      }}
      action={
        file && (
          <Button
            kind="text"
            title={strings.common.share}
            onPress={() => sharing.start(file)}
          />
        )
      }>
      {saving.running && (
        <ProgressBar label={title} fraction={saving.progress ?? 0} />
      )}
      {message && (
        <Text
          aria-live="polite"
          variant="detail"
          tone={failure ? 'alarm' : 'good'}>
          {message}
        </Text>
      )}
    </Row>
  );
}
