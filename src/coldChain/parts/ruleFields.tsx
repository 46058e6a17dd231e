import {describeRule, type Profile} from 'analysis/coldChain';
import {SIDES} from 'analysis/episodes';
import {
  Chips,
  FormField,
  IconButton,
  Line,
  NumberField,
  Row,
  Stack,
  Text,
} from 'components';
import {useDisplay} from 'hooks/useDisplay';
import {type UseFormReturn, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {ruleInput, type RuleForm, type RulesForm} from '../rulesForm';
import {useUnit} from '../useColdChain';

const words = strings.coldChain.rules;
const MODES = ['single', 'cumulative'] as const;

interface Props {
  form: UseFormReturn<RulesForm, unknown, Profile>;
  index: number;
  number: number;
  onRemove?(): void;
}

/** One alarm rule, read back as a sentence while it is typed. */
export function RuleFields({
  form: {control, setValue},
  index,
  number,
  onRemove,
}: Props) {
  const unit = useUnit();
  const name = `rules.${index}` as const;
  const rule = useWatch({control, name});
  const {data: read} = ruleInput(useDisplay('°C')).safeParse(rule);
  const onChange = (change: Partial<RuleForm>) =>
    setValue(name, {...rule, ...change}, {shouldDirty: true});
  return (
    <Stack>
      <Line>
        <Stack fill gap="xs">
          <Text role="heading" variant="title">
            {words.rule(number)}
          </Text>
          {read && (
            <Text variant="detail" tone="muted">
              {describeRule(read, unit)}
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
        onChange={side =>
          side !== rule.side && onChange({side, followsRange: false})
        }
      />
      <Line style={styles.pair}>
        <Stack fill>
          <FormField
            signed
            as={NumberField}
            control={control}
            name={`${name}.limit`}
            label={words.limit}
            suffix={unit}
            onChangeText={() => setValue(`${name}.followsRange`, false)}
          />
        </Stack>
        <Stack fill>
          <FormField
            as={NumberField}
            control={control}
            name={`${name}.delay`}
            label={words.delay}
            suffix={words.minutes}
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
      {read?.mode === 'cumulative' && (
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
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: {alignItems: 'flex-start'},
  row: {marginHorizontal: -CARD.padding, marginVertical: -SPACE.s},
});
