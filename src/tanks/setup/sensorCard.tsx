import {contentsOf} from 'analysis/tanks';
import {Banner, Card, RadioList, Text} from 'components';
import {useAppSelector, useDisplay} from 'hooks';
import {View} from 'react-native';
import {strings} from 'strings';
import {CARD} from 'theme';
import {selectLevelReading} from '../selectors';
import {figureText} from '../wording';
import {TankField} from './fields';
import type {TankFormState} from './useTankForm';

const words = strings.tanks.setup;
const CHOICES = (['depth', 'distance'] as const).map(value => ({
  value,
  ...words[value],
}));
const EDGE_TO_EDGE = {marginHorizontal: -CARD.padding};

/** Asks what a length means, and shows what the device's reading then comes to. */
export function SensorCard({
  serial,
  state,
}: {
  serial: string;
  state: TankFormState;
}) {
  const {form, read, errors, context} = state;
  const unit = context.measuredUnit ?? 'cm';
  const value = useAppSelector(
    all => selectLevelReading(all, serial, true)?.value ?? null,
  );
  const display = useDisplay(unit);
  const volume = useDisplay('L');
  const share = useDisplay('%');
  const contents =
    read.setup && value !== null && contentsOf(read.setup, {value, unit});
  return (
    <Card title={words.sensor}>
      <View style={EDGE_TO_EDGE}>
        <RadioList
          label={words.sensor}
          choices={CHOICES}
          value={form.measures ?? undefined}
          onChange={measures => state.change('measures', measures)}
        />
      </View>
      {!!errors.measures && (
        <Text role="alert" variant="detail" tone="alarm">
          {errors.measures}
        </Text>
      )}
      {form.measures === 'distance' && (
        <TankField
          state={state}
          name="sensorToBottomCm"
          unit="cm"
          label={words.sensorToBottom}
        />
      )}
      {contents && (
        <Banner
          tone={contents.ok ? 'info' : 'warning'}
          text={words.reads(
            display.text(value),
            figureText(contents, ({amount, percent}) =>
              words.means(volume.rounded(amount), share.rounded(percent ?? 0)),
            ),
          )}
        />
      )}
    </Card>
  );
}
