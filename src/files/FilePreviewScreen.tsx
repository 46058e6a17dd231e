import {
  Button,
  Cluster,
  EmptyState,
  IconButton,
  Line,
  Page,
  PAGE_PADDING,
  Stack,
  Waiting,
} from 'components';
import {selectFileSource, historyChoices, selectSeriesList} from 'history';
import {selectFamily} from 'devices';
import {useApp, useAppSelector, useJob} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useCallback, useEffect, useLayoutEffect, useState} from 'react';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';
import {FILE_ICONS} from './fileRow';
import {isMissing} from './myFiles';
import {isBackup} from './names';
import {FileContent} from './preview/fileContent';
import {hasPreview} from './preview/load';
import type {Edge} from './preview/pages';
import {files} from './state';
import {useFileActions} from './useFileActions';

const words = strings.files.preview;

/** A smaller file is a few screens long. */
const JUMPS_FROM_BYTES = 2000;
const JUMPS = {
  start: {to: 'end', icon: 'arrow-collapse-down', label: words.toEnd},
  end: {to: 'start', icon: 'arrow-collapse-up', label: words.toStart},
} as const;

export function FilePreviewScreen({
  navigation,
  route,
}: ScreenProps<'FilePreview'>) {
  const {fileId} = route.params;
  const app = useApp();
  const file = useAppSelector(state => files.one(state, fileId));
  const isOfWater = useAppSelector(
    state =>
      !!file &&
      selectFamily(state, file.deviceId).useCase === 'tank' &&
      !selectSeriesList(state, file.deviceId).some(
        ({kind}) => kind === 'temperature',
      ),
  );
  // A file is judged only after the person has seen how it is read.
  const wasRead = useAppSelector(
    state =>
      historyChoices.one(state, selectFileSource(state, fileId))?.wasShown,
  );
  const [from, setFrom] = useState<Edge>('start');
  const actions = useFileActions();
  const {share} = actions;
  const {value: isGone, running} = useJob(
    useCallback(async () => !file || isMissing(app, file), [app, file]),
  );

  useLayoutEffect(() => {
    const {to, ...jump} = JUMPS[from];
    const headerRight = () =>
      file &&
      !isGone && (
        <Line gap="none">
          {hasPreview(file) && file.sizeBytes > JUMPS_FROM_BYTES && (
            <IconButton {...jump} onPress={() => setFrom(to)} />
          )}
          <IconButton
            icon="share-variant"
            label={strings.common.share}
            onPress={() => share(file)}
          />
        </Line>
      );
    navigation.setOptions({title: file?.fileName, headerRight});
  }, [navigation, file, isGone, share, from]);
  useEffect(() => {
    if (!file) {
      navigation.goBack();
    }
  }, [navigation, file]);

  if (!file || running) {
    return (
      <Page>
        <Waiting />
      </Page>
    );
  }
  if (isGone) {
    return (
      <Page>
        {actions.banner}
        <EmptyState
          icon="file-question-outline"
          tone="warning"
          title={words.missing}
          text={words.missingHint}>
          <Button
            title={strings.files.actions.removeMissing}
            onPress={() => actions.remove(file)}
          />
        </EmptyState>
      </Page>
    );
  }
  if (isBackup(file.fileName)) {
    return (
      <Page>
        {actions.banner}
        <EmptyState
          icon="archive-outline"
          title={words.backup}
          text={strings.backup.restore.text}>
          <Button
            title={words.restore}
            onPress={() => navigation.navigate('Backup', {restore: {fileId}})}
          />
        </EmptyState>
      </Page>
    );
  }
  if (!hasPreview(file)) {
    const isPdf = file.type === 'pdf';
    return (
      <Page>
        {actions.banner}
        <EmptyState
          icon={FILE_ICONS[file.type]}
          title={isPdf ? file.fileName : words.none}
          text={isPdf ? formatBytes(file.sizeBytes) : words.noneHint}>
          <Button
            title={isPdf ? strings.common.open : words.shareFile}
            onPress={() => (isPdf ? actions.open(file) : actions.share(file))}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      wide
      list
      footer={
        <Cluster>
          <Button
            grow
            kind="tonal"
            icon="chart-line"
            title={words.chart}
            onPress={() => navigation.navigate('LogChart', {fileId})}
          />
          {!isOfWater && (
            <Button
              grow
              kind="tonal"
              icon="snowflake"
              title={words.report}
              onPress={() =>
                navigation.navigate(wasRead ? 'LogReport' : 'LogSummary', {
                  fileId,
                })
              }
            />
          )}
        </Cluster>
      }>
      {actions.banner && <Stack style={PAGE_PADDING}>{actions.banner}</Stack>}
      <FileContent key={fileId + from} file={file} from={from} />
    </Page>
  );
}
