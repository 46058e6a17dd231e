import {Banner, Button, Cluster, Line, Stack, Text} from 'components';
import {WhySheet} from 'discovery/ui';
import {useAppSelector, useNow} from 'hooks';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import {SPACE, TOUCH} from 'theme';
import {formatClock, formatDuration} from 'tools/format';
import {SECOND} from 'tools/time';
import {localZone} from 'tools/zone';
import {FamilyMark} from 'devices/ui';
import {
  type Device,
  isOldReading,
  lastSeenInWords,
  type LiveStatus,
  presenceInWords,
  selectIsAway,
  selectLastSeenAt,
  timeAgo,
} from 'devices';
import {selectDeviceTime} from 'history';

const {detail: words, reading} = strings.devices;

function readingAge(status: LiveStatus, now: number): string {
  const {readingAt} = status;
  return isOldReading(status, now)
    ? reading.isOld(formatDuration(now - readingAt))
    : reading.taken(
        timeAgo(readingAt, now),
        formatClock(readingAt, localZone()),
      );
}

/** Whether the device answers, and how fresh its readings are. */
export function StateLine({device}: {device: Device}) {
  const online = useAppSelector(state => state.presence[device.id]);
  const status = useAppSelector(state => state.statuses[device.id]);
  const now = useNow(5 * SECOND);
  const deviceTime = useAppSelector(state =>
    selectDeviceTime(state, device.id, now),
  );
  const [askingWhy, setAskingWhy] = useState(false);
  const isAway = useAppSelector(state => selectIsAway(state, device.id));
  const {tone, text} = presenceInWords(online, isAway);
  const live = online ? status : undefined;
  const lastSeenAt = useAppSelector(state =>
    selectLastSeenAt(state, device.id),
  );
  return (
    <>
      <Line style={styles.line}>
        <FamilyMark family={device.family} tone={tone} />
        <Cluster style={styles.rest}>
          <Stack gap="none" style={styles.words}>
            <Text variant="title" tone={tone} aria-live="polite">
              {text}
            </Text>
            <Text
              variant="detail"
              tone={
                live && isOldReading(live, deviceTime) ? 'warning' : 'muted'
              }>
              {live
                ? readingAge(live, deviceTime)
                : lastSeenInWords(lastSeenAt, now)}
            </Text>
          </Stack>
          {online === false && (
            <Button
              kind="tonal"
              title={words.why}
              onPress={() => setAskingWhy(true)}
            />
          )}
        </Cluster>
      </Line>
      {live?.clockIsWrong && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={words.clockTitle}
          text={words.clockText}
        />
      )}
      {askingWhy && (
        <WhySheet serial={device.id} onClose={() => setAskingWhy(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: TOUCH, marginHorizontal: SPACE.s},
  rest: {flex: 1},
  words: {flexGrow: 1, flexShrink: 1},
});
