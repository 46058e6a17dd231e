import {StackActions} from '@react-navigation/native';
import {SIDES} from 'analysis/episodes';
import {
  Button,
  Card,
  Chips,
  Confirm,
  LeaveGuard,
  Page,
  Text,
  useSnackbar,
} from 'components';
import {useApp, useAppSelector, useDisplay, useTask} from 'hooks';
import {NotificationsBanner} from 'monitors/ui';
import {Keyboard} from 'react-native';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {saveTankSettings} from '../save';
import {type TankSettings, tankSettings} from '../state';
import {findDoubts} from './doubts';
import {FieldRow, TankField} from './fields';
import {asksMeaning, LEVEL_FIELDS, levelUnitOf} from './form';
import {MoreCard} from './moreCard';
import {SensorCard} from './sensorCard';
import {ShapeCard} from './shapeCard';
import {SizeCard} from './sizeCard';
import {type TankFormState, useTankForm} from './useTankForm';

const words = strings.tanks.setup;

function AlertsCard({state}: {state: TankFormState}) {
  const {form, context, read} = state;
  const unit = levelUnitOf(form, context);
  return (
    <Card title={words.alerts}>
      {read.capacity !== null && (
        <Chips
          label={words.levelsIn}
          choices={[
            {value: '%' as const, title: words.percent},
            {value: 'L' as const, title: strings.tanks.volume},
          ]}
          value={unit}
          onChange={chosen => state.change('levelUnit', chosen)}
        />
      )}
      <FieldRow key={unit}>
        {SIDES.map(side => (
          <TankField
            key={side}
            state={state}
            name={`${LEVEL_FIELDS[unit]}.${side}`}
            unit={unit}
            label={words[side]}
          />
        ))}
      </FieldRow>
      <Text variant="detail" tone="muted">
        {words.levelsHint}
      </Text>
    </Card>
  );
}

export function TankSetupScreen({route, navigation}: ScreenProps<'TankSetup'>) {
  const {serial} = route.params;
  const app = useApp();
  const say = useSnackbar();
  const {rounded} = useDisplay('L');
  const wasSaved = useAppSelector(all => !!tankSettings.one(all, serial));
  const state = useTankForm(serial);
  const {form, context, read, errors} = state;

  function save(settings: TankSettings) {
    saveTankSettings(app, serial, settings);
    // A failed save has its own banner, and is tried again.
    void app.services.storage.save().then(worked => worked && say(words.saved));
    const [opener] = navigation.getState().routes.slice(-2);
    navigation.dispatch(StackActions.popTo(opener.name, opener.params));
  }
  const checking = useTask(
    'Checking a tank setup',
    async (job, settings: TankSettings) => {
      const doubts = await findDoubts(app, serial, settings, job);
      if (doubts.length === 0 && !job.signal.aborted) {
        save(settings);
      }
      return doubts;
    },
  );
  const doubts = checking.failed ? [words.checkFailed] : checking.value;
  const {settings} = read;

  return (
    <Page
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Text role="alert" variant="detail" tone="alarm" centered>
              {words.problems.notSaved}
            </Text>
          )}
          {read.capacity !== null && (
            <Text aria-live="polite" centered variant="title">
              {words.holds(rounded(read.capacity))}
            </Text>
          )}
          <Button
            title={strings.common.save}
            busy={checking.running}
            onPress={() => {
              Keyboard.dismiss();
              void state.handleSubmit(saved => checking.start(saved))();
            }}
          />
        </>
      }>
      <LeaveGuard unsaved={state.isDirty} />
      <ShapeCard
        value={form.shape}
        onChange={shape => state.change('shape', shape)}
      />
      <SizeCard state={state} />
      {asksMeaning(form, context) && (
        <SensorCard serial={serial} state={state} />
      )}
      <AlertsCard state={state} />
      <MoreCard state={state} />
      {wasSaved && <NotificationsBanner />}
      {!!doubts?.length && settings && (
        <Confirm
          title={words.doubts.title}
          body={doubts.join('\n\n')}
          confirm={words.doubts.save}
          cancel={words.doubts.edit}
          onConfirm={() => save(settings)}
          onClose={checking.cancel}
        />
      )}
    </Page>
  );
}
