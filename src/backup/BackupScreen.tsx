import {Banner, Button, Card, Page, ProgressBar, Row, Text} from 'components';
import deepEqual from 'fast-deep-equal';
import {useApp, useAppSelector} from 'hooks';
import {useEffect, useRef, useState} from 'react';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';
import type {JobOptions} from 'tools/steps';
import {makeBackup, selectBackupDevices, type BackupFile} from './makeBackup';
import {restorePicked} from './restoreBackup';

const {save, restore} = strings.backup;

interface Outcome {
  worked: boolean;
  text: string;
  file?: BackupFile;
}

export function BackupScreen() {
  const app = useApp();
  const saved = useAppSelector(selectBackupDevices, deepEqual);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [work, setWork] = useState<{label: string; fraction: number}>();
  const [outcome, setOutcome] = useState<Outcome>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  const chosen = saved.map(({id}) => id).filter(id => !leftOut.includes(id));

  async function run(
    label: string,
    task: (job: JobOptions) => Promise<Outcome | undefined>,
  ) {
    const {signal} = (running.current = new AbortController());
    const letSleep = app.platform.feedback.keepAwake();
    setOutcome(undefined);
    setWork({label, fraction: 0});
    const result = await task({
      signal,
      onProgress: (done, total) => setWork({label, fraction: done / total}),
    });
    letSleep();
    setWork(undefined);
    setOutcome(signal.aborted ? undefined : result);
  }
  const share = ({path}: BackupFile) =>
    app.platform.sharing
      .share(path, 'application/octet-stream')
      .catch(() =>
        setOutcome({worked: false, text: strings.files.failures.notShared}),
      );
  const backUp = () =>
    run(save.working, async job => {
      const made = await makeBackup(app, chosen, job);
      if (!made.ok) {
        return {worked: false, text: save.failed};
      }
      void share(made.value);
      return {
        worked: true,
        text: save.done(formatBytes(made.value.size)),
        file: made.value,
      };
    });
  const restoreOne = () =>
    run(restore.working, async job => {
      const result = await restorePicked(app, job);
      return (
        result && {
          worked: result.ok,
          text: result.ok
            ? restore.done(result.value.devices)
            : restore.failures[result.failure],
        }
      );
    });

  const footer = work ? (
    <>
      <Text variant="label">{work.label}</Text>
      <ProgressBar {...work} />
      <Button
        kind="tonal"
        title={strings.common.cancel}
        onPress={() => running.current?.abort()}
      />
    </>
  ) : (
    <>
      {outcome && (
        <Banner tone={outcome.worked ? 'good' : 'alarm'} text={outcome.text}>
          {outcome.file && (
            <Button
              kind="text"
              title={strings.common.share}
              onPress={() => outcome.file && share(outcome.file)}
            />
          )}
        </Banner>
      )}
      <Button
        icon="archive-arrow-up-outline"
        title={save.button(chosen.length)}
        disabled={chosen.length === 0}
        onPress={backUp}
      />
    </>
  );

  return (
    <Page footer={footer}>
      <Card title={restore.title}>
        <Text variant="detail">{restore.text}</Text>
        <Button
          kind="tonal"
          icon="archive-arrow-down-outline"
          title={restore.button}
          disabled={!!work}
          onPress={restoreOne}
        />
      </Card>
      <Card title={save.title}>
        <Text variant="detail">{saved.length ? save.text : save.none}</Text>
      </Card>
      {saved.length > 0 && (
        <Card flush>
          <Row
            role="checkbox"
            title={save.all}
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
