import {StackActions} from '@react-navigation/native';
import {
  Button,
  Card,
  Field,
  LeaveGuard,
  NumberField,
  Page,
  Text,
  useSnackbar,
} from 'components';
import deepEqual from 'fast-deep-equal';
import {useApp, useAppSelector} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {Keyboard} from 'react-native';
import {strings} from 'strings';
import {askToNotify} from 'monitors/alerts/notify';
import {NotificationsBanner} from 'monitors/notificationsBanner';
import {SIDES} from 'analysis/episodes';
import {selectLevelReading} from '../selectors';
import {tankSettings} from '../state';
import {amountText} from '../wording';
import {
  asksMeaning,
  isMeasured,
  capacityIn,
  kindsFor,
  levelUnitOf,
} from './form';
import {SensorCard} from './sensorCard';
import {ShapeCard} from './shapeCard';
import {FieldRow, SizeCard} from './sizeCard';
import {useTankForm} from './useTankForm';

const words = strings.tanks.setup;
const CLOCK_KEYS = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  maxLength: 5,
} as const;

export function TankSetupScreen({route, navigation}: ScreenProps<'TankSetup'>) {
  const {serial} = route.params;
  const app = useApp();
  const say = useSnackbar();
  const saved = useAppSelector(state => tankSettings.one(state, serial));
  const [unmeasured, measured] = useAppSelector(
    state => [false, true].map(is => selectLevelReading(state, serial, is)),
    deepEqual,
  );
  const units = {unmeasured: unmeasured?.unit, measured: measured?.unit};
  const state = useTankForm(saved, units);
  const {form, read, field} = state;
  const levelUnit = levelUnitOf(form, units.unmeasured);
  const capacity = capacityIn(form);

  function save() {
    if (!read.ok) {
      Keyboard.dismiss();
      return state.showProblems();
    }
    app.dispatch(
      tankSettings.put(serial, {...read.value, savedAt: Date.now()}),
    );
    void askToNotify(app);
    // A failed save has its own banner, and is tried again.
    void app.services.storage.save().then(worked => worked && say(words.saved));
    const [opener] = navigation.getState().routes.slice(-2);
    navigation.dispatch(StackActions.popTo(opener.name, opener.params));
  }

  return (
    <Page
      footer={
        <>
          {state.refused && (
            <Text role="alert" variant="detail" tone="alarm" centered>
              {words.problems.notSaved}
            </Text>
          )}
          {isMeasured(form.shape) && (
            <Text
              aria-live="polite"
              centered
              variant={capacity === null ? 'body' : 'title'}
              tone={capacity === null ? 'muted' : undefined}>
              {capacity === null
                ? words.capacityToCome
                : words.holds(amountText(capacity, 'L'))}
            </Text>
          )}
          <Button title={strings.common.save} onPress={save} />
        </>
      }>
      <LeaveGuard unsaved={state.unsaved} />
      <ShapeCard
        isNew={!saved}
        kinds={kindsFor(units.unmeasured)}
        value={form.shape}
        onChange={shape => state.change({shape})}
      />
      <SizeCard state={state} />
      {asksMeaning(form, units.measured) && (
        <SensorCard state={state} reading={measured} />
      )}
      <Card title={words.alerts}>
        <FieldRow>
          {SIDES.map(side => (
            <NumberField
              key={side}
              label={words[side]}
              suffix={levelUnit}
              {...field(`${side}.${levelUnit}`)}
            />
          ))}
        </FieldRow>
        <Text variant="detail" tone="muted">
          {words.levelsHint}
        </Text>
        <FieldRow>
          <Field
            label={words.quietFrom}
            {...CLOCK_KEYS}
            {...field('quietHours.from')}
          />
          <Field
            label={words.quietTo}
            {...CLOCK_KEYS}
            {...field('quietHours.to')}
          />
        </FieldRow>
        <Text variant="detail" tone="muted">
          {words.quietHint}
        </Text>
      </Card>
      {saved && <NotificationsBanner />}
    </Page>
  );
}
