import {
  Badge,
  Button,
  Card,
  Cluster,
  Icon,
  Line,
  Stack,
  Text,
} from 'components';
import {DeviceName, FamilyMark} from 'devices/ui';
import {devices, familyOf, isSupported} from 'devices';
import {useTextWidth} from 'hooks/useTextWidth';
import {useAppNavigation, useAppSelector} from 'hooks';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {addressText} from 'tools/address';
import type {SearchResult} from './search';
import type {AddResult} from './useAdding';

const words = strings.discovery;
const NARROWEST_NAME = 130;

interface Props {
  result: SearchResult;
  added: AddResult | undefined;
  busy: boolean;
  onAdd(): void;
}

export const ResultRow = ({result, added, busy, onAdd}: Props) => {
  const navigation = useAppNavigation();
  const saved = useAppSelector(state =>
    devices.one(state, added?.ok ? added.value.id : result.key),
  );
  const isOnline = useAppSelector(state => !!saved && state.presence[saved.id]);
  const isUnsaved = useAppSelector(state => state.storageHealth.unsaved);
  const flexBasis = useTextWidth(NARROWEST_NAME);
  const name = saved?.name ?? result.name;
  const family = saved?.family ?? result.family;
  const problem = !saved && added?.ok === false && added.failure;
  const isSilent = result.state === 'silent' && !isOnline;
  const isUnsupported = result.state === 'answered' && !isSupported(family);
  const open =
    saved && (() => navigation.navigate('DeviceDetail', {serial: saved.id}));
  const kind = [familyOf(family).label, result.serial];
  return (
    <Card onPress={open} style={styles.card}>
      <Line>
        <FamilyMark
          family={family}
          tone={isSilent || isUnsupported ? 'muted' : 'info'}
        />
        <Cluster style={styles.fill}>
          <Stack style={[styles.words, {flexBasis}]}>
            <DeviceName>{name}</DeviceName>
            <Text variant="detail" tone="muted">
              {kind.filter(Boolean).join(' · ')}
            </Text>
            <Text variant="detail" tone="muted">
              {addressText(result.address)}
            </Text>
            {isSilent && <Badge tone="warning" text={words.notResponding} />}
            {isUnsupported && <Badge tone="muted" text={words.unsupported} />}
          </Stack>
          {saved && (
            <Line gap="xs">
              <Line>
                <Badge
                  tone={isUnsaved ? 'warning' : 'good'}
                  text={isUnsaved ? words.added : words.saved}
                />
              </Line>
              <Icon name="chevron-right" />
            </Line>
          )}
          {!saved && !isUnsupported && (
            <Button
              kind="tonal"
              title={problem ? strings.common.retry : strings.common.add}
              label={problem ? words.retry(name) : words.add(name)}
              busy={busy}
              onPress={onAdd}
            />
          )}
        </Cluster>
      </Line>
      {!!problem && (
        <Text role="alert" variant="detail" tone="alarm">
          {problem}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: SPACE.l, marginBottom: CARD.gap, gap: SPACE.s},
  fill: {flex: 1},
  words: {flexGrow: 1, flexShrink: 1, rowGap: 2},
});
