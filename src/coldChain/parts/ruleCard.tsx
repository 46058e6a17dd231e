import {describeRule} from 'analysis/coldChain';
import {
  Card,
  Chips,
  IconButton,
  Line,
  NumberField,
  Row,
  Stack,
  Text,
} from 'components';
import {useDisplay} from 'hooks/useDisplay';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {readRule, SIDES, type RuleErrors, type RuleForm} from '../rulesForm';
import {useUnit} from '../useColdChain';

const words = strings.coldChain.rules;
const MODES = ['single', 'cumulative'] as const;

interface Props {
  number: number;
  rule: RuleForm;
  errors: RuleErrors | undefined;
  onChange(change: Partial<RuleForm>): void;
  onRemove?(): void;
}

/** One alarm rule, read back as a sentence while it is typed. */
export function RuleCard({number, rule, errors, onChange, onRemove}: Props) {
  const unit = useUnit();
  const read = readRule(rule, useDisplay('°C'));
  return (
    <Card>
      <Line>
        <Stack fill gap="xs">
          <Text role="heading" variant="title">
            {words.rule(number)}
          </Text>
          {read.ok && (
            <Text variant="detail" tone="muted">
              {describeRule(read.value, unit)}
            </Text>
          )}
        </Stack>
        {onRemove && (
          <IconButton
            icon="delete-outline"
            label={words.remove(number)}
            onPress={onRemove}
          />
        )}
      </Line>
      <Chips
        label={words.side}
        choices={SIDES.map(value => ({value, title: words.sides[value]}))}
        value={rule.side}
        onChange={side => onChange({side})}
      />
      <Line style={styles.pair}>
        <Stack fill>
          <NumberField
            signed
            label={words.limit}
            suffix={unit}
            value={rule.limit}
            error={errors?.limit}
            onChangeText={limit => onChange({limit})}
          />
        </Stack>
        <Stack fill>
          <NumberField
            label={words.delay}
            suffix={words.minutes}
            value={rule.delay}
            error={errors?.delay}
            onChangeText={delay => onChange({delay})}
          />
        </Stack>
      </Line>
      {!/^0?$/.test(rule.delay) && (
        <Chips
          label={words.mode}
          choices={MODES.map(value => ({value, title: words.modes[value]}))}
          value={rule.mode}
          onChange={mode => onChange({mode})}
        />
      )}
      {read.ok && read.value.mode === 'cumulative' && (
        <Text variant="detail" tone="muted">
          {words.totalHint}
        </Text>
      )}
      <View style={styles.row}>
        <Row
          role="checkbox"
          title={words.limitIsOut}
          checked={rule.limitItselfIsOut}
          onPress={() => onChange({limitItselfIsOut: !rule.limitItselfIsOut})}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: {alignItems: 'flex-start'},
  row: {marginHorizontal: -CARD.padding, marginVertical: -SPACE.s},
});
