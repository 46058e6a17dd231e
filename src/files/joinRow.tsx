import {Button, Row, Sheet, Stack, Text} from 'components';
import {fileIdsOf, joinFiles} from 'history';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE} from 'theme';
import {mayBeRead} from './names';
import {files, type LocalFile} from './state';

const words = strings.files.join;

/** Of a long folder, the files that were saved nearest in time are offered. */
const MOST_OFFERED = 50;

/** Chooses other files of the same folder to be read as one log with this one. */
export function JoinRow({file, source}: {file: LocalFile; source: string}) {
  const app = useApp();
  const joined = fileIdsOf(source).filter(id => id !== file.id);
  const [ticked, setTicked] = useState<string[]>();
  const apart = (other: LocalFile) =>
    joined.includes(other.id)
      ? -1
      : Math.abs(other.downloadedAt - file.downloadedAt);
  const offered = Object.values(useAppSelector(files.all))
    .filter(one => one.deviceId === file.deviceId && one.id !== file.id)
    .filter(mayBeRead)
    .sort((one, other) => apart(one) - apart(other))
    .slice(0, MOST_OFFERED)
    .sort((one, other) => one.downloadedAt - other.downloadedAt);
  const close = () => setTicked(undefined);
  return (
    offered.length > 0 && (
      <>
        <Row
          opens
          icon="file-multiple-outline"
          title={words.title}
          detail={joined.length > 0 ? words.joined(joined.length) : undefined}
          onPress={() => setTicked(joined)}
        />
        {ticked && (
          <Sheet flush title={words.title} onClose={close}>
            <Text tone="muted" style={styles.inset}>
              {words.hint}
            </Text>
            {offered.map(({id, fileName}) => (
              <Row
                key={id}
                role="checkbox"
                title={fileName}
                checked={ticked.includes(id)}
                onPress={() =>
                  setTicked(
                    ticked.includes(id)
                      ? ticked.filter(other => other !== id)
                      : [...ticked, id],
                  )
                }
              />
            ))}
            <Stack style={styles.inset}>
              <Button
                title={words.done}
                onPress={() => {
                  close();
                  joinFiles(app, file.id, ticked);
                }}
              />
            </Stack>
          </Sheet>
        )}
      </>
    )
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: SPACE.l, paddingVertical: SPACE.s},
});
