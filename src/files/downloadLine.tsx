import {Button, Icon, Line, ProgressBar, Stack, Text} from 'components';
import {useApp, useAppSelector} from 'hooks';
import {explain} from 'protocol/failure';
import type {RemoteFile} from 'protocol/replies';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {formatBytes} from 'tools/format';
import {files, type LocalFile, selectDownload} from './state';

const words = strings.files.device;

interface Props {
  serial: string;
  file: RemoteFile;
  onOpen(file: LocalFile): void;
}

/** How one file's download stands, with the one thing to do about it. */
export function DownloadLine({serial, file, onOpen}: Props) {
  const app = useApp();
  const download = useAppSelector(state =>
    selectDownload(state, serial, file.name),
  );
  const saved = useAppSelector(state =>
    download?.state === 'done' ? files.one(state, download.fileId) : undefined,
  );
  const button = (title: string, onPress: () => void) => (
    <Button
      kind="text"
      title={title}
      label={`${title} ${file.name}`}
      onPress={onPress}
    />
  );

  if (!download || download.state === 'done') {
    return (
      saved && (
        <Line gap="l" style={styles.line}>
          <Icon name="check-circle" tone="good" />
          <Text
            aria-live="polite"
            variant="label"
            tone="good"
            style={styles.fill}>
            {saved.fileName === file.name
              ? words.saved
              : words.savedAs(saved.fileName)}
          </Text>
          {button(strings.common.open, () => onOpen(saved))}
        </Line>
      )
    );
  }
  if (download.state === 'failed') {
    const {failure} = download;
    return (
      <Line gap="l" style={styles.line}>
        <Icon name="alert-octagon" tone="alarm" />
        <Text role="alert" variant="label" tone="alarm" style={styles.fill}>
          {typeof failure === 'string'
            ? strings.files.failures[failure]
            : explain(failure)}
        </Text>
        {button(strings.common.retry, () =>
          app.services.files.downloads.start(serial, file),
        )}
      </Line>
    );
  }
  const running = download.state === 'running';
  return (
    <Line gap="l" style={styles.line}>
      <Icon name={running ? 'download' : 'timer-sand'} tone="info" />
      <Stack fill gap="xs">
        <ProgressBar
          label={words.downloading(file.name)}
          fraction={
            running ? download.doneBytes / (download.totalBytes || 1) : 0
          }
        />
        <Text variant="caption" tone="muted">
          {running
            ? words.progress(
                formatBytes(download.doneBytes),
                formatBytes(download.totalBytes),
              )
            : words.waiting}
        </Text>
      </Stack>
      {button(strings.common.cancel, () =>
        app.services.files.downloads.cancel(serial, file.name),
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: CARD.padding,
    paddingRight: SPACE.s,
    paddingBottom: SPACE.xs,
  },
  fill: {flex: 1},
});
