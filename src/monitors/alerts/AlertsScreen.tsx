import {FlashList} from '@shopify/flash-list';
import {
  Badge,
  Card,
  Cluster,
  EmptyState,
  Icon,
  Line,
  Page,
  PAGE_PADDING,
  Stack,
  Text,
  TONE_ICON,
} from 'components';
import {useApp, useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {CARD} from 'theme';
import {formatDateTime} from 'tools/format';
import {localZone} from 'tools/zone';
import {describeAlert} from './kinds';
import {markAlertsSeen} from './update';
import {selectAlertList} from './selectors';
import {NotificationsBanner} from '../notificationsBanner';

const words = strings.alerts;

export function AlertsScreen({navigation}: ScreenProps<'Alerts'>) {
  const app = useApp();
  const list = useAppSelector(selectAlertList);
  const settings = useAppSelector(selectSettings);
  const rows = useMemo(
    () => list.map(alert => ({...alert, ...describeAlert(alert, settings)})),
    [list, settings],
  );
  const zone = useMemo(localZone, []);
  useEffect(() => () => markAlertsSeen(app), [app]);

  return (
    <Page list>
      <FlashList
        data={rows}
        keyExtractor={({serial, start, title, body}) =>
          `${serial} ${start} ${title} ${body}`
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={PAGE_PADDING}
        ListHeaderComponent={NotificationsBanner}
        ListEmptyComponent={
          <EmptyState
            icon="bell-check-outline"
            title={words.empty}
            text={words.emptyHelp}
          />
        }
        renderItem={({item}) => (
          <Card
            style={styles.spaced}
            onPress={() =>
              navigation.navigate('DeviceDetail', {serial: item.serial})
            }>
            <Line style={styles.top}>
              <Icon name={TONE_ICON[item.tone]} tone={item.tone} />
              <Stack fill gap="xs">
                <Text variant="title">
                  {words.noticeTitle(item.deviceName, item.title)}
                </Text>
                <Text variant="detail">{item.body}</Text>
                <Text variant="caption" tone="muted">
                  {formatDateTime(item.start, zone)}
                  {item.end !== null &&
                    item.end > item.start &&
                    ` · ${words.ended(formatDateTime(item.end, zone))}`}
                </Text>
                <Cluster>
                  {item.end === null && (
                    <Badge
                      tone={item.tone}
                      icon="progress-clock"
                      text={words.ongoing}
                    />
                  )}
                  {item.withdrawn && (
                    <Badge tone="muted" text={words.withdrawn} />
                  )}
                  {!item.seen && (
                    <Badge
                      tone="info"
                      icon="circle-medium"
                      text={words.unseen}
                    />
                  )}
                </Cluster>
              </Stack>
            </Line>
          </Card>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  spaced: {marginTop: CARD.gap},
  top: {alignItems: 'flex-start'},
});
