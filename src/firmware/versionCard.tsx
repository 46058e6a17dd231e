import {Badge, Card, Cluster, Stack, Text} from 'components';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import type {Tone} from 'types';

const words = strings.firmware;

interface Props {
  deviceName: string;
  current: string;
  latest?: string;
  standing?: {tone: Tone; text: string};
}

const Version = ({name, version}: {name: string; version: string}) => (
  <Stack
    accessible
    role="group"
    aria-label={`${name} ${version}`}
    gap="xs"
    style={styles.version}>
    <Text variant="label" tone="muted">
      {name}
    </Text>
    <Text variant="value">{version}</Text>
  </Stack>
);

export const VersionCard = ({deviceName, current, latest, standing}: Props) => (
  <Card tone={standing?.tone ?? 'muted'} title={deviceName}>
    <Cluster gap="xl">
      <Version name={words.current} version={current.trim() || words.unknown} />
      {latest !== undefined && <Version name={words.latest} version={latest} />}
    </Cluster>
    {standing && <Badge {...standing} />}
  </Card>
);

const styles = StyleSheet.create({
  version: {flexGrow: 1, flexShrink: 1},
});
