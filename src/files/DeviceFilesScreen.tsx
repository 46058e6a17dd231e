import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Line,
  Page,
  PAGE_PADDING,
  Stack,
  Text,
  Waiting,
} from 'components';
import {useApp, useAppSelector, useJob} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {explain} from 'protocol/failure';
import {useCallback, useLayoutEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {formatBytes} from 'tools/format';
import type {JobOptions} from 'tools/steps';
import {localZone} from 'tools/zone';
import {DownloadLine} from './downloadLine';
import {listDeviceFiles} from './downloads';
import {FILE_ICONS, fileFacts, FileRow} from './fileRow';
import {useFileActions} from './useFileActions';

const words = strings.files.device;

export function DeviceFilesScreen({
  navigation,
  route,
}: ScreenProps<'DeviceFiles'>) {
  const {serial} = route.params;
  const app = useApp();
  const [zone] = useState(localZone);
  const actions = useFileActions();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const {
    value: reply,
    running,
    rerun,
  } = useJob(
    useCallback(
      ({signal}: JobOptions) => listDeviceFiles(app, serial, signal),
      [app, serial],
    ),
  );
  // A download holds the device's one connection, so the last listing shows until a new one comes.
  const listed = useAppSelector(state => state.listings[serial]) ?? [];
  const chosen = listed.filter(({name}) => ticked.has(name));
  const failure = reply?.ok === false && !running ? reply.failure : undefined;

  useFocusEffect(
    useCallback(
      () => app.services.files.downloads.onScreen(serial),
      [app, serial],
    ),
  );
  useLayoutEffect(() => {
    const headerRight = () => (
      <IconButton
        icon="refresh"
        label={words.refresh}
        disabled={running}
        onPress={rerun}
      />
    );
    navigation.setOptions({headerRight});
  }, [navigation, running, rerun]);

  if (listed.length === 0) {
    return (
      <Page>
        {running ? (
          <Waiting text={words.listing} />
        ) : failure ? (
          <EmptyState
            icon="lan-disconnect"
            tone="warning"
            title={words.notListed}
            text={explain(failure)}>
            <Button title={strings.common.retry} onPress={rerun} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="file-hidden"
            title={words.empty}
            text={words.emptyHint}
          />
        )}
      </Page>
    );
  }

  const toggle = (name: string) =>
    setTicked(before => {
      const next = new Set(before);
      return next.delete(name) ? next : next.add(name);
    });
  const allChosen = chosen.length === listed.length;
  const chosenBytes = chosen.reduce((sum, file) => sum + file.sizeBytes, 0);

  return (
    <Page
      list
      footer={
        <>
          <Line style={styles.summary}>
            <Text variant="label" tone="muted" style={styles.fill}>
              {chosen.length > 0
                ? words.chosen(chosen.length, formatBytes(chosenBytes))
                : words.choose}
            </Text>
            <Button
              kind="text"
              title={allChosen ? words.selectNone : words.selectAll}
              onPress={() =>
                setTicked(
                  new Set(allChosen ? [] : listed.map(({name}) => name)),
                )
              }
            />
          </Line>
          <Button
            icon="download"
            title={words.download}
            disabled={chosen.length === 0}
            onPress={() => {
              app.services.files.downloads.start(serial, chosen);
              setTicked(new Set());
            }}
          />
        </>
      }>
      {(failure || actions.banner) && (
        <Stack style={styles.banners}>
          {failure && (
            <Banner
              tone="warning"
              title={words.notListed}
              text={explain(failure)}>
              <Button
                kind="text"
                title={strings.common.retry}
                onPress={rerun}
              />
            </Banner>
          )}
          {actions.banner}
        </Stack>
      )}
      <FlashList
        data={listed}
        keyExtractor={file => file.name}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={PAGE_PADDING}
        renderItem={({item: file, index}) => (
          <FileRow
            first={index === 0}
            last={index === listed.length - 1}
            icon={FILE_ICONS[file.type]}
            title={file.name}
            detail={fileFacts(file.sizeBytes, file.modifiedAt, zone, file.type)}
            role="checkbox"
            checked={ticked.has(file.name)}
            onPress={() => toggle(file.name)}>
            <DownloadLine serial={serial} file={file} onOpen={actions.open} />
          </FileRow>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  banners: {...PAGE_PADDING, paddingBottom: 0},
  summary: {paddingLeft: SPACE.s, marginTop: -SPACE.s, marginBottom: -SPACE.xs},
  fill: {flex: 1},
});
