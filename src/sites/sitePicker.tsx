import {Badge, Cluster, RadioList, Row, Sheet} from 'components';
import {selectCurrentSite, siteOpened} from 'devices';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {useSites} from './useSites';

const words = strings.sites;

interface Props {
  /** One for each saved device. */
  entries: {site: string; hasAlarm: boolean; concern: string}[];
}

/** Names the site that the list shows, and others that have trouble. With one site it shows nothing. */
export function SitePicker({entries}: Props) {
  const app = useApp();
  const navigation = useAppNavigation();
  const current = useAppSelector(selectCurrentSite);
  const here = useAppSelector(state =>
    state.onWifi === false ? words.lastHere : words.here,
  );
  const [choosing, setChoosing] = useState(false);
  const all = useSites().map(site => {
    const own = entries.filter(entry => entry.site === site.id);
    const alarms = own.filter(({hasAlarm}) => hasAlarm).length;
    const pressing = own.filter(({concern}) => concern !== 'none').length;
    const trouble =
      alarms > 0
        ? words.alarms(alarms)
        : pressing > 0 && strings.devices.list.toLookAtCount(pressing);
    const where = site.isHere ? here : words.notHere;
    return {...site, alarms, trouble, where};
  });
  const shown = all.find(({id}) => id === current);
  if (!shown || all.length < 2) {
    return null;
  }
  return (
    <>
      <Row
        opens
        icon={shown.isHere ? 'map-marker' : 'map-marker-off-outline'}
        tone={shown.isHere ? 'info' : undefined}
        title={shown.name}
        detail={shown.where}
        onPress={() => setChoosing(true)}>
        <Cluster gap="xs">
          {all.map(
            ({id, name, trouble, alarms}) =>
              id !== current &&
              trouble && (
                <Badge
                  key={id}
                  tone={alarms > 0 ? 'alarm' : 'warning'}
                  text={words.named(name, trouble)}
                />
              ),
          )}
        </Cluster>
      </Row>
      {choosing && (
        <Sheet flush title={words.title} onClose={() => setChoosing(false)}>
          <RadioList
            label={words.title}
            value={current}
            choices={all.map(({id, name, where, devices, trouble}) => ({
              value: id,
              title: name,
              detail: [where, words.count(devices), trouble]
                .filter(Boolean)
                .join(' · '),
            }))}
            onChange={id => {
              app.dispatch(siteOpened(id));
              setChoosing(false);
            }}
          />
          <Row
            opens
            icon="pencil-outline"
            title={words.details.title}
            detail={shown.name}
            onPress={() => {
              setChoosing(false);
              navigation.navigate('Site');
            }}
          />
        </Sheet>
      )}
    </>
  );
}
