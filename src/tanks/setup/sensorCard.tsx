import {contentsOf} from 'analysis/tanks';
import {Banner, Card, NumberField, RadioList, Text} from 'components';
import type {Reading} from 'protocol/replies';
import {View} from 'react-native';
import {strings} from 'strings';
import {CARD} from 'theme';
import {useDisplay} from 'hooks/useDisplay';
import {amountText, figureText} from '../wording';
import {readSetup} from './form';
import type {TankFormState} from './useTankForm';

const words = strings.tanks.setup;
const CHOICES = (['depth', 'distance'] as const).map(value => ({
  value,
  ...words[value],
}));
const EDGE_TO_EDGE = {marginHorizontal: -CARD.padding};

interface Props {
  state: TankFormState;
  reading: Reading | undefined;
}

/** Asks what a length means, and shows what the device's reading then comes to. */
export function SensorCard({state, reading}: Props) {
  const {form} = state;
  const {value = null, unit = 'cm'} = reading ?? {};
  const display = useDisplay(unit);
  const setup = readSetup(form, unit);
  const contents =
    setup.ok && value !== null && contentsOf(setup.value, {value, unit});
  const error = state.errorOf('measures');
  return (
    <Card title={words.sensor}>
      <View style={EDGE_TO_EDGE}>
        <RadioList
          label={words.sensor}
          choices={CHOICES}
          value={form.measures}
          onChange={measures => state.change({measures})}
        />
      </View>
      {!!error && (
        <Text role="alert" variant="detail" tone="alarm">
          {error}
        </Text>
      )}
      {form.measures === 'distance' && (
        <NumberField
          label={words.sensorToBottom}
          suffix="cm"
          {...state.field('sensorToBottomCm')}
        />
      )}
      {contents && (
        <Banner
          tone={contents.ok ? 'info' : 'warning'}
          text={words.reads(
            display.text(value),
            figureText(contents, ({amount, percent}) =>
              words.means(
                amountText(amount, 'L'),
                amountText(percent ?? 0, '%'),
              ),
            ),
          )}
        />
      )}
    </Card>
  );
}
