import {
  Button,
  Cluster,
  EmptyState,
  IconButton,
  Page,
  PAGE_PADDING,
  Stack,
  Waiting,
} from 'components';
import {useApp, useAppSelector, useJob} from 'hooks';
import type {ScreenProps} from 'navigation/routes';
import {useCallback, useEffect, useLayoutEffect} from 'react';
import {strings} from 'strings';
import {formatBytes} from 'tools/format';
import {FILE_ICONS} from './fileRow';
import {isMissing} from './myFiles';
import {FileContent} from './preview/fileContent';
import {hasPreview} from './preview/load';
import {files} from './state';
import {useFileActions} from './useFileActions';

const words = strings.files.preview;

export function FilePreviewScreen({
  navigation,
  route,
}: ScreenProps<'FilePreview'>) {
  const {fileId} = route.params;
  const app = useApp();
  const file = useAppSelector(state => files.one(state, fileId));
  const actions = useFileActions();
  const {share} = actions;
  const {value: isGone, running} = useJob(
    useCallback(async () => !file || isMissing(app, file), [app, file]),
  );

  useLayoutEffect(() => {
    const headerRight = () =>
      file &&
      !isGone && (
        <IconButton
          icon="share-variant"
          label={strings.common.share}
          onPress={() => share(file)}
        />
      );
    navigation.setOptions({title: file?.fileName, headerRight});
  }, [navigation, file, isGone, share]);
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
          <Button
            grow
            kind="tonal"
            icon="snowflake"
            title={words.report}
            onPress={() => navigation.navigate('LogReport', {fileId})}
          />
        </Cluster>
      }>
      {actions.banner && <Stack style={PAGE_PADDING}>{actions.banner}</Stack>}
      <FileContent key={fileId} file={file} />
    </Page>
  );
}
