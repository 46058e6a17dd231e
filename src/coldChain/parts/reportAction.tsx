import {Banner, Button, ProgressBar} from 'components';
import {
  explainFileFailure,
  openInViewer,
  shareFile,
  type FileFailure,
} from 'files/myFiles';
import type {LocalFile} from 'files/state';
import {useApp} from 'hooks';
import {useEffect, useRef, useState} from 'react';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';
import type {Result} from 'types';

const words = strings.coldChain.report;

interface Outcome {
  progress?: number;
  file?: LocalFile;
  problem?: string;
}

/** One tap saves and shares. Give it a new `key` when it would make another report. */
export function ReportAction({
  make,
}: {
  make(job: JobOptions): Promise<Result<LocalFile, FileFailure>>;
}) {
  const app = useApp();
  const [{progress, file, problem}, setOutcome] = useState<Outcome>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function hand(saved: LocalFile, to: typeof shareFile) {
    setOutcome({file: saved});
    const handed = await to(app, saved);
    if (!handed.ok) {
      setOutcome({file: saved, problem: explainFileFailure(handed.failure)});
    }
  }
  async function start() {
    const {signal} = (running.current = new AbortController());
    setOutcome({progress: 0});
    const made = await make({
      signal,
      onProgress: (done, total) => setOutcome({progress: done / total}),
    }).catch(() => undefined);
    if (made?.ok && !signal.aborted) {
      return hand(made.value, shareFile);
    }
    const failure = made?.ok === false && made.failure;
    setOutcome({problem: failure ? explainFileFailure(failure) : words.failed});
  }

  const busy = progress !== undefined;
  return (
    <>
      {!!problem && <Banner tone="warning" text={problem} />}
      {file && (
        <Banner tone="good" text={words.saved}>
          <Button
            kind="text"
            title={strings.common.open}
            onPress={() => hand(file, openInViewer)}
          />
        </Banner>
      )}
      {busy && (
        <ProgressBar label={words.making} fraction={progress || undefined} />
      )}
      <Button
        icon="share-variant"
        title={file ? strings.common.share : busy ? words.making : words.make}
        busy={busy}
        onPress={() => (file ? hand(file, shareFile) : start())}
      />
    </>
  );
}
