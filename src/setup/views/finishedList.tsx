import {
  Button,
  Card,
  Icon,
  Line,
  Row,
  SectionTitle,
  Sheet,
  Stack,
  Text,
  TONE_ICON,
} from 'components';
import {devices} from 'devices/state';
import {useAppSelector} from 'hooks';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {RootState} from 'store/parts';
import {strings} from 'strings';
import {SPACE} from 'theme';
import type {ViewProps} from './props';

const words = strings.setup.finished;

const TONES = {
  reporting: 'good',
  silent: 'warning',
  unseen: 'warning',
  checking: 'muted',
} as const;

function standingOf(state: RootState, serial: string): keyof typeof TONES {
  const online = state.presence[serial];
  if (!devices.one(state, serial)?.ip) {
    return 'unseen';
  }
  return online === undefined ? 'checking' : online ? 'reporting' : 'silent';
}

function FinishedRow({serial}: {serial: string}) {
  const name = useAppSelector(state => devices.one(state, serial)?.name);
  const standing = useAppSelector(state => standingOf(state, serial));
  return (
    <Row
      icon={TONE_ICON[TONES[standing]]}
      tone={TONES[standing]}
      title={name ?? serial}
      detail={`${words[standing]} · ${serial}`}
    />
  );
}

const rowsOf = (serials: string[]) =>
  serials.map(serial => <FinishedRow key={serial} serial={serial} />).reverse();

/** The devices that are done, the latest first, and whether each still reports. */
export const FinishedList = ({serials}: {serials: string[]}) => (
  <>
    <SectionTitle>{words.title(serials.length)}</SectionTitle>
    <Card flush>{rowsOf(serials)}</Card>
  </>
);

/** What carries over to the next device, small enough to sit below the camera. */
export function BoxBar({setup, state: {keptSsid, finished}}: ViewProps) {
  const [isListed, setIsListed] = useState(false);
  const reporting = useAppSelector(
    state =>
      finished.filter(one => standingOf(state, one) === 'reporting').length,
  );
  const {scan} = strings.setup;
  const title = words.title(finished.length);
  const tone = reporting === finished.length ? 'good' : 'warning';
  return (
    finished.length > 0 && (
      <Stack style={styles.bar}>
        <Line>
          <Icon name={TONE_ICON[tone]} tone={tone} />
          <Text variant="detail" style={styles.fill}>
            {`${title}, ${words.count(reporting)}`}
          </Text>
          <Button
            kind="text"
            title={words.show}
            label={words.showLabel}
            onPress={() => setIsListed(true)}
          />
        </Line>
        {keptSsid !== null && (
          <Line>
            <Icon name="wifi" />
            <Text variant="detail" style={styles.fill}>
              {scan.kept(keptSsid)}
            </Text>
            <Button
              kind="text"
              title={scan.change}
              label={scan.changeLabel}
              onPress={setup.forgetNetwork}
            />
          </Line>
        )}
        {isListed && (
          <Sheet flush title={title} onClose={() => setIsListed(false)}>
            {rowsOf(finished)}
          </Sheet>
        )}
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  bar: {gap: 0, paddingLeft: SPACE.s},
  fill: {flex: 1},
});
