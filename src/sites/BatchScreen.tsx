import {BackupOffer} from 'backup/ui';
import {selectUnitName} from 'coldChain';
import {Banner, Button, Card, Page, ProgressBar, Row, Text} from 'components';
import {useApp, useTask} from 'hooks';
import {useEffect, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import type {BatchFile, Outcome} from './batch';
import {BATCHES} from './batches';
import {DiskFull} from './zipFile';

const {batch: words, selection, handover} = strings.sites;
const TITLES = {
  ...selection,
  handover: handover.title,
  siteReport: strings.siteReport.report.title,
  auditPack: strings.siteReport.pack.title,
};

const ICONS = {
  good: 'check-circle',
  warning: 'alert',
  alarm: 'alert-circle',
  info: 'file-check-outline',
  muted: 'minus-circle-outline',
} as const;

/** Starts its work as it opens, and lists how each device fared. */
export function BatchScreen({navigation, route}: ScreenProps<'Batch'>) {
  const {action, serials, period} = route.params;
  const app = useApp();
  const [results, setResults] = useState(new Map<string, Outcome>());
  const [isDiskFull, setDiskFull] = useState(false);
  const sharing = useTask(
    'Sharing a file',
    async (_, file: BatchFile) =>
      (await app.platform.sharing.share(file.path, file.mimeType)) &&
      file.onShared?.(),
  );
  const work = useTask('Working on many devices', async job => {
    setResults(new Map());
    setDiskFull(false);
    const letSleep = app.platform.feedback.keepAwake();
    const file = await BATCHES[action](app, serials, {
      ...job,
      period,
      onResult: (serial, outcome) =>
        job.signal.aborted ||
        setResults(before => new Map(before).set(serial, outcome)),
    })
      .catch(error => {
        setDiskFull(error instanceof DiskFull);
        throw error;
      })
      .finally(letSleep);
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
      {work.failed && (
        <Banner
          tone="alarm"
          text={isDiskFull ? words.diskFull : words.notSaved}
        />
      )}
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
      {file && action === 'siteReport' && <BackupOffer />}
      <Card flush>
        {serials.map(serial => {
          const result = results.get(serial);
          const tone =
            result && (result.tone ?? (result.ok ? 'good' : 'warning'));
          return (
            <Row
              key={serial}
              icon={tone ? ICONS[tone] : 'minus'}
              tone={tone}
              title={selectUnitName(app.getState(), serial)}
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
