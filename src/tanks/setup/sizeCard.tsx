import {SHAPE_DIMENSIONS, type Dimension, type Shape} from 'analysis/tanks';
import {
  Button,
  Card,
  Cluster,
  IconButton,
  Line,
  NumberField,
  Stack,
  Text,
} from 'components';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {TYPE} from 'theme';
import {parseTyped} from 'tools/typed';
import {MeasuredPicture} from '../drawing/shapePictures';
import {EMPTY_ROW, isMeasured, isSolid, tankOf} from './form';
import type {TankFormState} from './useTankForm';

const words = strings.tanks.setup;

/** Fields side by side, which wrap when the text is large. */
export const FieldRow = ({children}: {children: ReactNode[]}) => (
  <Cluster gap="m" style={styles.top}>
    {children.map((child, place) => (
      <View key={place} style={styles.cell}>
        {child}
      </View>
    ))}
  </Cluster>
);

function Dimensions({shape, state}: {shape: Shape; state: TankFormState}) {
  const keys: readonly Dimension[] = SHAPE_DIMENSIONS[shape];
  const dims = Object.fromEntries(
    keys.map(key => [key, parseTyped(state.form.text[`dims.${key}`] ?? '')]),
  );
  return (
    <>
      <Text variant="detail" tone="muted">
        {words.inside}
      </Text>
      <MeasuredPicture
        shape={shape}
        dims={dims}
        complete={!!tankOf(state.form)}
        focused={keys.find(key => state.focused === `dims.${key}`)}
      />
      <FieldRow>
        {keys.map(key => (
          <NumberField
            key={key}
            label={strings.tankFindings.dimensions[key]}
            suffix="cm"
            {...state.field(`dims.${key}`)}
          />
        ))}
      </FieldRow>
    </>
  );
}

function Table({state}: {state: TankFormState}) {
  const {table} = state.form;
  const error = state.errorOf('table');
  const cell = (place: number, column: keyof typeof EMPTY_ROW) => ({
    ...state.input(`table.${place}.${column}`, table[place][column]),
    onChangeText: (text: string) =>
      state.change({
        table: table.map((row, at) =>
          at === place ? {...row, [column]: text} : row,
        ),
      }),
  });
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
            <NumberField
              hideLabel
              label={words.table.level(place + 1)}
              placeholder={strings.tanks.level}
              suffix="cm"
              {...cell(place, 'levelCm')}
            />
          </Stack>
          <Stack fill>
            <NumberField
              hideLabel
              label={words.table.litres(place + 1)}
              placeholder={strings.tanks.volume}
              suffix="L"
              {...cell(place, 'litres')}
            />
          </Stack>
          <IconButton
            icon="close"
            label={words.table.remove(place + 1)}
            onPress={() =>
              state.change({table: table.filter((__, at) => at !== place)})
            }
          />
        </Line>
      ))}
      <Button
        kind="tonal"
        icon="plus"
        title={words.table.add}
        onPress={() => state.change({table: [...table, EMPTY_ROW]})}
      />
    </>
  );
}

export function SizeCard({state}: {state: TankFormState}) {
  const {shape} = state.form;
  return (
    <Card title={words.size}>
      {isSolid(shape) && <Dimensions shape={shape} state={state} />}
      {shape === 'table' && <Table state={state} />}
      {isMeasured(shape) ? (
        <NumberField
          label={words.outlet}
          suffix="cm"
          hint={words.outletHint}
          {...state.field('outletCm')}
        />
      ) : (
        <NumberField
          label={words.capacity}
          hint={words.capacityHint}
          suffix="L"
          {...state.field('capacityLitres')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {alignItems: 'flex-start'},
  cell: {flexGrow: 1, flexShrink: 1, flexBasis: TYPE.body.fontSize * 8},
});
