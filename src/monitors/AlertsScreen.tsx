import {FlashList} from '@shopify/flash-list';
import {
  Badge,
  Banner,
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
import {bodyOf, markAlertsSeen} from './alerts';
import {selectAlertList} from './list';
import {NotificationsBanner} from './notificationsBanner';

const words = strings.alerts;

export function AlertsScreen({navigation}: ScreenProps<'Alerts'>) {
  const app = useApp();
  const list = useAppSelector(selectAlertList);
  const {temperatureUnit} = useAppSelector(selectSettings);
  const zone = useMemo(localZone, []);
  useEffect(() => () => markAlertsSeen(app), [app]);

  return (
    <Page list>
      <FlashList
        data={list}
        keyExtractor={({serial, condition, at}) =>
          `${serial} ${condition} ${at}`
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
        ListFooterComponent={
          <Stack style={styles.spaced}>
            <Banner
              tone="muted"
              icon="eye-outline"
              text={words.watching.general}
            />
          </Stack>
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
                <Text variant="detail">{bodyOf(item, temperatureUnit)}</Text>
                <Text variant="caption" tone="muted">
                  {formatDateTime(item.at, zone)}
                  {item.endedAt !== null &&
                    item.endedAt > item.at &&
                    ` · ${words.ended(formatDateTime(item.endedAt, zone))}`}
                </Text>
                <Cluster>
                  {item.endedAt === null && (
                    <Badge
                      tone={item.tone}
                      icon="progress-clock"
                      text={words.ongoing}
                    />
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
