import {Card, Prompt, RadioList, Row, Sheet} from 'components';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import {findZone, localZone, UTC} from 'tools/zone';
import {choose} from './choices';
import {DATE_ORDERS, dateOrderText} from './questionBanner';
import {selectChoices, selectDeviceZone} from './selectors';
import type {Choices} from './state';

const words = strings.history.settings;

const DATE_CHOICES = [
  ...DATE_ORDERS.map(value => ({value, title: dateOrderText(value)})),
  {value: null, title: words.askDateOrder},
];

const zoneTitle = (name: string) => (/^[+-]/.test(name) ? `UTC${name}` : name);

/** How the times in a device's files are read. */
export function ClockRows({serial}: {serial: string}) {
  const app = useApp();
  const zone = useAppSelector(state => selectDeviceZone(state, serial)).name;
  const {dateOrder, zoneIsUnknown} = useAppSelector(state =>
    selectChoices(state, serial),
  );
  const [open, setOpen] = useState<
    'clock' | 'typedZone' | 'dateOrder' | undefined
  >(zoneIsUnknown ? 'clock' : undefined);
  const close = () => setOpen(undefined);
  const pick = (change: Partial<Choices>) => {
    choose(app, serial, change);
    close();
  };
  const phoneZone = localZone().name;
  const zones = [...new Set([phoneZone, zone, UTC.name])].map(value => ({
    value,
    title: zoneTitle(value),
    detail: value === phoneZone ? words.phoneZone : undefined,
  }));
  return (
    <Card flush>
      <Row
        icon="clock-outline"
        title={words.clock}
        detail={zoneIsUnknown ? words.noZone : zoneTitle(zone)}
        onPress={() => setOpen('clock')}
      />
      <Row
        icon="calendar-outline"
        title={words.dateOrder}
        detail={dateOrder ? dateOrderText(dateOrder) : words.askDateOrder}
        onPress={() => setOpen('dateOrder')}
      />
      {open === 'clock' && (
        <Sheet flush title={words.clock} onClose={close}>
          <RadioList
            label={words.clock}
            choices={zones}
            value={zoneIsUnknown ? '' : zone}
            onChange={name => pick({zone: name})}
          />
          <Row
            opens
            title={words.otherClock}
            onPress={() => setOpen('typedZone')}
          />
        </Sheet>
      )}
      {open === 'typedZone' && (
        <Prompt
          title={words.clock}
          label={words.zoneLabel}
          hint={words.zoneHint}
          initial=""
          onClose={close}
          onSave={text => {
            const typed = findZone(
              text.trim().replace('−', '-').replace(/\s+/g, '_'),
            );
            if (typed) {
              choose(app, serial, {zone: typed.name});
            }
            return typed ? undefined : words.unknownZone;
          }}
        />
      )}
      {open === 'dateOrder' && (
        <Sheet flush title={words.dateOrder} onClose={close}>
          <RadioList
            label={words.dateOrder}
            choices={DATE_CHOICES}
            value={dateOrder}
            onChange={order => pick({dateOrder: order})}
          />
        </Sheet>
      )}
    </Card>
  );
}
