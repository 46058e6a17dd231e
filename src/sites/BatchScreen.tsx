import {Banner, Button, Card, Page, ProgressBar, Row, Text} from 'components';
import {devices} from 'devices';
import {useApp, useTask} from 'hooks';
import {useEffect, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {BATCHES, type BatchFile, type Outcome} from './batches';

const {batch: words, selection, handover} = strings.sites;
const TITLES = {...selection, handover: handover.title};

/** Starts its work as it opens, and lists how each device fared. */
export function BatchScreen({navigation, route}: ScreenProps<'Batch'>) {
  const {action, serials} = route.params;
  const app = useApp();
  const [results, setResults] = useState(new Map<string, Outcome>());
  const sharing = useTask(
    'Sharing a file',
    async (_, file: BatchFile) =>
      (await app.platform.sharing.share(file.path, file.mimeType)) &&
      file.onShared?.(),
  );
  const work = useTask('Working on many devices', async job => {
    setResults(new Map());
    const letSleep = app.platform.feedback.keepAwake();
    const file = await BATCHES[action](app, serials, {
      ...job,
      onResult: (serial, outcome) =>
        job.signal.aborted ||
        setResults(before => new Map(before).set(serial, outcome)),
    }).finally(letSleep);
    if (file && !job.signal.aborted) {
      void sharing.start(file);
    }
    return file;
  });
  useEffect(() => {
    navigation.setOptions({title: TITLES[action]});
    void work.start();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once, as the screen opens
  }, []);

  const file = work.value;
  const done = serials.filter(serial => results.get(serial)?.ok).length;
  const footer = work.running ? (
    <>
      <ProgressBar label={words.working} fraction={work.progress ?? 0} />
      <Button
        kind="tonal"
        title={strings.common.cancel}
        onPress={work.cancel}
      />
    </>
  ) : (
    <>
      {work.failed && <Banner tone="alarm" text={words.notSaved} />}
      {sharing.failed && (
        <Banner tone="alarm" text={strings.files.failures.notShared} />
      )}
      {done < serials.length && (
        <Button
          kind="tonal"
          title={strings.common.retry}
          onPress={() => work.start()}
        />
      )}
      {file && (
        <Button
          kind="tonal"
          icon="share-variant"
          title={strings.common.share}
          onPress={() => sharing.start(file)}
        />
      )}
      <Button title={strings.common.done} onPress={navigation.goBack} />
    </>
  );
  return (
    <Page footer={footer}>
      <Text role="status" variant="title">
        {work.running ? words.working : words.summary(done, serials.length)}
      </Text>
      <Card flush>
        {serials.map(serial => {
          const result = results.get(serial);
          return (
            <Row
              key={serial}
              icon={result ? (result.ok ? 'check-circle' : 'alert') : 'minus'}
              tone={result && (result.ok ? 'good' : 'warning')}
              title={devices.one(app.getState(), serial)?.name ?? serial}
              detail={
                result?.text ?? (work.running ? words.waiting : words.notDone)
              }
            />
          );
        })}
      </Card>
    </Page>
  );
}
