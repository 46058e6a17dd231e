import {Button, Card, EmptyState, Page, Row} from 'components';
import {LostRowsNotice} from 'backup/ui';
import {useAppSelector} from 'hooks';
import {AlertBanners} from 'monitors/ui';
import {PLAIN_KINDS} from 'monitors';
import {WatchOffer} from 'watch/ui';
import {devices, familyOf} from 'devices';
import {FilesRow} from 'files/ui';
import {FirmwareRow} from 'firmware/ui';
import {HistoryPanel} from 'history/ui';
import {panelsOf} from './panels';
import type {ScreenProps} from 'runtime/routes';
import {useLayoutEffect} from 'react';
import {NoteRow} from 'sites/ui';
import {strings} from 'strings';
import {FactsCard} from './factsCard';
import {ReadingCards} from './readingCards';
import {RemoveCard} from './removeCard';
import {RenameButton} from 'devices/ui';
import {StateLine} from './stateLine';
import {useSteadyPolling} from './useSteadyPolling';

const words = strings.devices.detail;

const renameAction = (serial: string, name: string) => () => (
  <RenameButton serial={serial} name={name} />
);

export function DeviceDetailScreen({
  navigation,
  route,
}: ScreenProps<'DeviceDetail'>) {
  const {serial} = route.params;
  const device = useAppSelector(state => devices.one(state, serial));
  const name = device?.name;
  useSteadyPolling(serial);
  useLayoutEffect(() => {
    navigation.setOptions({
      title: name ?? words.title,
      headerRight: name ? renameAction(serial, name) : undefined,
    });
  }, [navigation, serial, name]);

  if (!device) {
    return (
      <Page>
        <EmptyState
          icon="access-point-off"
          tone="muted"
          title={words.goneTitle}
          text={words.goneText}>
          <Button
            title={strings.common.done}
            onPress={() => navigation.popTo('Tabs')}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page>
      <StateLine device={device} />
      <LostRowsNotice source={serial} />
      <AlertBanners serial={serial} kinds={PLAIN_KINDS} />
      {panelsOf(familyOf(device.family)).map((Panel, index) => (
        <Panel key={index} serial={serial} />
      ))}
      <ReadingCards serial={serial} />
      <WatchOffer serial={serial} />
      <HistoryPanel serial={serial} />
      <Card flush>
        <FilesRow serial={serial} />
        <NoteRow serial={serial} />
        <FirmwareRow serial={serial} />
        <Row
          opens
          icon="wifi-cog"
          title={words.reconfigure}
          onPress={() => navigation.navigate('Scan', {serial})}
        />
      </Card>
      <FactsCard device={device} />
      <RemoveCard device={device} />
    </Page>
  );
}
