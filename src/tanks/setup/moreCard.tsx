import {GALLONS} from 'analysis/units';
import {Card, Chips, Row, Text, TimeField} from 'components';
import {useState} from 'react';
import {strings} from 'strings';
import {FieldRow, TankField} from './fields';
import {hasHeight} from './form';
import type {TankFormState} from './useTankForm';

const words = strings.tanks.setup;
const OWN_FIELDS = /^(truckLitres|leadDays|outletCm|quietHours)/;

/** What few people need. It opens by itself for a problem in it. */
export function MoreCard({state}: {state: TankFormState}) {
  const {form, errors} = state;
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && Object.keys(errors).some(path => OWN_FIELDS.test(path))) {
    setIsOpen(true);
  }
  if (!isOpen) {
    return (
      <Card flush>
        <Row
          icon="chevron-down"
          title={words.more}
          detail={words.moreDetail}
          onPress={() => setIsOpen(true)}
        />
      </Card>
    );
  }
  return (
    <Card title={words.more}>
      <FieldRow>
        <TankField
          state={state}
          name="truckLitres"
          unit="L"
          label={words.truck}
        />
        <TankField
          state={state}
          name="leadDays"
          suffix={words.days}
          label={words.lead}
        />
      </FieldRow>
      <Text variant="detail" tone="muted">
        {words.deliveryHint}
      </Text>
      {hasHeight(form) && (
        <TankField
          state={state}
          name="outletCm"
          unit="cm"
          label={words.outlet}
          hint={words.outletHint}
        />
      )}
      <FieldRow>
        <TankField
          state={state}
          name="quietHours.from"
          label={words.quietFrom}
          as={TimeField}
        />
        <TankField
          state={state}
          name="quietHours.to"
          label={words.quietTo}
          as={TimeField}
        />
      </FieldRow>
      <Text variant="detail" tone="muted">
        {words.quietHint}
      </Text>
      {form.gallon && (
        <>
          <Text variant="label" tone="muted">
            {words.gallon}
          </Text>
          <Chips
            label={words.gallon}
            choices={GALLONS.map(value => ({
              value,
              title: strings.settings.volume[value],
            }))}
            value={form.gallon}
            onChange={gallon => state.change('gallon', gallon)}
          />
        </>
      )}
    </Card>
  );
}
