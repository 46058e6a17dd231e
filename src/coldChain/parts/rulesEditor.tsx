import {MAX_RULES, type Profile} from 'analysis/coldChain';
import {type Side, SIDES} from 'analysis/episodes';
import {
  Button,
  Confirm,
  FormField,
  Line,
  NumberField,
  Sheet,
  Stack,
  Text,
} from 'components';
import {useZodForm} from 'hooks';
import {useDisplay} from 'hooks/useDisplay';
import {useState} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {strings} from 'strings';
import {formOf, isUnused, newRule, rulesInput} from '../rulesForm';
import {RuleFields} from './ruleFields';

const words = strings.coldChain.rules;
const TOP = {alignItems: 'flex-start'} as const;

interface Props {
  /** What the form starts from. */
  profile: Profile;
  onDone(profile: Profile): void;
  onClose(): void;
}

/** A sheet for a range and alarm rules of one's own. */
export function RulesEditor({profile, onDone, onClose}: Props) {
  const display = useDisplay('°C');
  const form = useZodForm(rulesInput(display), formOf(profile, display));
  const {control, getValues, setValue, handleSubmit} = form;
  const {isDirty, errors} = form.formState;
  const {fields, append, remove} = useFieldArray({control, name: 'rules'});
  const rules = useWatch({control, name: 'rules'});
  const [leaving, setLeaving] = useState(false);

  const moveRules = (side: Side, text: string) =>
    getValues('rules').forEach((rule, index) => {
      if (rule.followsRange && rule.side === side) {
        setValue(`rules.${index}.limit`, text);
      }
    });
  const shown = fields
    .map(({id}, index) => ({id, index}))
    .filter(({index}) => rules[index] && !isUnused(rules[index]));

  if (leaving) {
    const {title, body, discard, keep} = strings.common.unsaved;
    return (
      <Confirm
        danger
        {...{title, body}}
        confirm={discard}
        cancel={keep}
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    );
  }
  return (
    <Sheet
      title={words.title}
      holdsInput={isDirty}
      onClose={isDirty ? () => setLeaving(true) : onClose}>
      <Stack>
        <Text role="heading" variant="title">
          {words.range}
        </Text>
        <Line style={TOP}>
          {SIDES.map(side => (
            <Stack key={side} fill>
              <FormField
                signed
                as={NumberField}
                control={control}
                name={`range.${side}`}
                label={words.ends[side]}
                suffix={display.unit}
                onChangeText={text => moveRules(side, text)}
              />
            </Stack>
          ))}
        </Line>
        <Text variant="detail" tone="muted">
          {words.rangeHint}
        </Text>
      </Stack>
      {shown.map(({id, index}, place) => (
        <RuleFields
          key={id}
          form={form}
          index={index}
          number={place + 1}
          onRemove={shown.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_RULES && (
        <Button
          kind="text"
          icon="plus"
          title={words.add}
          onPress={() => append(newRule(getValues()), {shouldFocus: false})}
        />
      )}
      {Object.keys(errors).length > 0 && (
        <Text variant="detail" tone="alarm" centered>
          {words.fix}
        </Text>
      )}
      <Button
        title={words.use}
        onPress={() => handleSubmit(made => onDone(made))()}
      />
    </Sheet>
  );
}
