import {canJoin} from 'analysis/history/joins';
import {knownUnit} from 'analysis/units';
import {
  Button,
  Chips,
  Field,
  Sheet,
  Stack,
  Text,
  type Choice,
} from 'components';
import {useApp, useAppSelector} from 'hooks';
import {useState} from 'react';
import {strings} from 'strings';
import type {Kind} from 'types';
import {correctColumn} from './choices';
import type {PlannedColumn} from './plan';
import {selectPlan} from './selectors';
import {kindSchema} from './state';

const words = strings.history.settings;

const UNITS: Record<Kind, string[]> = {
  temperature: ['°C', '°F', 'K'],
  humidity: ['%RH'],
  level: ['cm', 'mm', 'm', 'in', 'ft', '%', 'L', 'm³'],
  other: [],
};
const KINDS = kindSchema.options.map(value => ({
  value,
  title: words.kinds[value],
}));

function Question<Value>(props: {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}) {
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="label" tone="muted">
        {props.label}
      </Text>
      <Chips {...props} />
    </Stack>
  );
}

interface Props {
  serial: string;
  column: PlannedColumn;
  onClose(): void;
}

/** Corrects what a column measures, its unit, and the live reading that it joins. */
export function ColumnSheet({serial, column, onClose}: Props) {
  const app = useApp();
  const {readings} = useAppSelector(state => selectPlan(state, serial));
  const [kind, setKind] = useState(column.kind);
  const [unitText, setUnitText] = useState(column.unit ?? '');
  const [joins, setJoins] = useState(column.joins);

  const unit = knownUnit(unitText) ?? (unitText.trim() || null);
  const units = new Set([
    ...UNITS[kind],
    ...(kind === column.kind && column.unit ? [column.unit] : []),
  ]);
  const fitting = readings.filter(reading => canJoin({kind, unit}, reading));
  const wanted = joins === undefined ? column.seriesKey : joins;
  const joined = fitting.find(({key}) => key === wanted)?.key ?? null;

  const changeKind = (next: Kind) => {
    setKind(next);
    const only = UNITS[next].length === 1 ? UNITS[next][0] : '';
    setUnitText(next === column.kind ? (column.unit ?? '') : only);
  };
  const save = () => {
    // What the sheet shows is what holds, unless it had no reading to offer.
    const choice = fitting.length > 0 ? joined : undefined;
    correctColumn(app, serial, {column: column.id, kind, unit, joins: choice});
    onClose();
  };
  return (
    <Sheet holdsInput title={column.name} onClose={onClose}>
      <Question
        label={words.kind}
        choices={KINDS}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'other' ? (
        <Field
          label={words.unit}
          value={unitText}
          onChangeText={setUnitText}
          maxLength={20}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <Question
          label={words.unit}
          choices={[...units].map(value => ({value, title: value}))}
          value={unitText}
          onChange={setUnitText}
        />
      )}
      {fitting.length > 0 && (
        <Question
          label={words.reading}
          choices={[
            ...fitting.map(({key, label}) => ({value: key, title: label})),
            {value: null, title: words.noReading},
          ]}
          value={joined}
          onChange={setJoins}
        />
      )}
      <Button title={strings.common.save} onPress={save} />
    </Sheet>
  );
}
