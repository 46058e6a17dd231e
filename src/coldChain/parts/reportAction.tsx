import {Banner, Button, ProgressBar} from 'components';
import {
  explainFileFailure,
  type FileFailure,
  type LocalFile,
  openInViewer,
  shareFile,
} from 'files';
import {useApp, useTask} from 'hooks';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';
import type {Result} from 'types';

const words = strings.coldChain.report;

type Failure = FileFailure | 'noProbe';

const explain = (failure: Failure) =>
  failure === 'noProbe' ? words.noProbe : explainFileFailure(failure);

/** One tap saves and shares. Give it a new `key` when it would make another report. */
export function ReportAction({
  make,
  title = words.make,
  kind,
  onSaved,
}: {
  title?: string;
  kind?: 'tonal';
  onSaved?(): void;
  make(job: JobOptions): Promise<Result<LocalFile, Failure>>;
}) {
  const app = useApp();
  const handing = useTask(
    'Sharing a report',
    (_, file: LocalFile, to: typeof shareFile) => to(app, file),
  );
  const making = useTask('Making a report', async job => {
    const made = await make(job);
    if (made.ok && !job.signal.aborted) {
      onSaved?.();
      void handing.start(made.value, shareFile);
    }
    return made;
  });
  const file = making.value?.ok ? making.value.value : undefined;
  const outcome = file ? handing.value : making.value;
  const problem = making.failed
    ? words.failed
    : outcome?.ok === false && explain(outcome.failure);
  const busy = making.running;
  return (
    <>
      {!!problem && <Banner tone="warning" text={problem} />}
      {file && (
        <Banner tone="good" text={words.saved}>
          <Button
            kind="text"
            title={strings.common.open}
            onPress={() => handing.start(file, openInViewer)}
          />
        </Banner>
      )}
      {busy && (
        <ProgressBar
          label={words.making}
          fraction={making.progress || undefined}
        />
      )}
      <Button
        kind={kind}
        icon="share-variant"
        title={file ? strings.common.share : busy ? words.making : title}
        busy={busy}
        onPress={() => (file ? handing.start(file, shareFile) : making.start())}
      />
    </>
  );
}
