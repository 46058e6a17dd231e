import {LENGTH_UNITS, type Units, VOLUME_UNITS} from 'analysis/display';
import {type Dimension, type Shape, SHAPE_DIMENSIONS} from 'analysis/tanks';
import {Button, Card, Chips, IconButton, Line, Stack, Text} from 'components';
import {useApp} from 'hooks';
import {useState} from 'react';
import {settingsChanged} from 'storage/preferences';
import {strings} from 'strings';
import {MeasuredPicture} from '../drawing/shapePictures';
import {isLength} from '../selectors';
import {FieldRow, styles, TankField} from './fields';
import {EMPTY_ROW, isSolid} from './form';
import type {TankFormState} from './useTankForm';

const words = strings.tanks.setup;

interface Props {
  state: TankFormState;
}

/** The same preferences as in Settings, where they are first needed. */
function UnitChips({units}: {units: Units}) {
  const app = useApp();
  const choose = (change: Partial<Units>) =>
    app.dispatch(settingsChanged(app.getState(), change));
  return (
    <Stack gap="none">
      <Chips
        label={strings.settings.volume.title}
        choices={VOLUME_UNITS.map(value => ({
          value,
          title: words.units[value],
        }))}
        value={units.volumeUnit}
        onChange={volumeUnit => choose({volumeUnit})}
      />
      <Chips
        label={strings.settings.length.title}
        choices={LENGTH_UNITS.map(value => ({
          value,
          title: words.units[value],
        }))}
        value={units.lengthUnit}
        onChange={lengthUnit => choose({lengthUnit})}
      />
    </Stack>
  );
}

function Label({state}: Props) {
  const needsHeight = isLength(state.context.plainUnit ?? 'cm');
  return (
    <>
      <FieldRow>
        <TankField
          state={state}
          name="capacityLitres"
          unit="L"
          label={words.capacity}
        />
        <TankField
          state={state}
          name="heightCm"
          unit="cm"
          label={words.height}
        />
      </FieldRow>
      <Text variant="detail" tone="muted">
        {needsHeight ? words.label : words.labelOptional}
      </Text>
    </>
  );
}

function Dimensions({shape, state}: Props & {shape: Shape}) {
  const keys: readonly Dimension[] = SHAPE_DIMENSIONS[shape];
  const [focused, setFocused] = useState<Dimension>();
  const {dims, tank} = state.read;
  return (
    <>
      <Text variant="detail" tone="muted">
        {words.inside}
      </Text>
      <MeasuredPicture
        shape={shape}
        dims={Object.fromEntries(
          keys.map(key => [key, dims[key] || undefined]),
        )}
        complete={!!tank}
        focused={focused}
      />
      <FieldRow>
        {keys.map(key => (
          <TankField
            key={key}
            state={state}
            name={`dims.${key}`}
            unit="cm"
            label={strings.tankFindings.dimensions[key]}
            onFocus={() => setFocused(key)}
            onBlur={() => setFocused(now => (now === key ? undefined : now))}
          />
        ))}
      </FieldRow>
    </>
  );
}

function Table({state}: Props) {
  const {table} = state.form;
  const error = state.errors.table;
  return (
    <>
      <Text
        role={error ? 'alert' : undefined}
        variant="detail"
        tone={error ? 'alarm' : 'muted'}>
        {error ?? words.table.hint}
      </Text>
      {table.map((_, place) => (
        <Line key={place} gap="s" style={styles.top}>
          <Stack fill>
            <TankField
              hideLabel
              state={state}
              name={`table.${place}.levelCm`}
              unit="cm"
              label={words.table.level(place + 1)}
              placeholder={strings.tanks.level}
            />
          </Stack>
          <Stack fill>
            <TankField
              hideLabel
              state={state}
              name={`table.${place}.litres`}
              unit="L"
              label={words.table.litres(place + 1)}
              placeholder={strings.tanks.volume}
            />
          </Stack>
          <IconButton
            icon="close"
            label={words.table.remove(place + 1)}
            onPress={() =>
              state.change(
                'table',
                table.filter((__, at) => at !== place),
              )
            }
          />
        </Line>
      ))}
      <Button
        kind="tonal"
        icon="plus"
        title={words.table.add}
        onPress={() => state.change('table', [...table, EMPTY_ROW])}
      />
    </>
  );
}

export function SizeCard({state}: Props) {
  const {shape} = state.form;
  return (
    <Card title={words.size}>
      <UnitChips units={state.context.units} />
      {shape === 'capacity' && <Label state={state} />}
      {isSolid(shape) && <Dimensions shape={shape} state={state} />}
      {shape === 'table' && <Table state={state} />}
      <TankField
        state={state}
        name="count"
        keyboardType="number-pad"
        label={words.count}
        hint={words.countHint}
      />
    </Card>
  );
}
