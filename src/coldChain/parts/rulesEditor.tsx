import {MAX_RULES, PRESETS, type Profile} from 'analysis/coldChain';
import {
  Button,
  Card,
  Cluster,
  LeaveGuard,
  Line,
  NumberField,
  Page,
  Stack,
  Text,
} from 'components';
import {useDisplay} from 'hooks/useDisplay';
import {useState} from 'react';
import {strings} from 'strings';
import {
  formOf,
  readForm,
  SIDES,
  withNewRule,
  withRange,
  type RuleForm,
  type RulesForm,
} from '../rulesForm';
import {RuleCard} from './ruleCard';

const words = strings.coldChain.rules;
const TOP = {alignItems: 'flex-start'} as const;

interface Props {
  /** What the form starts from. */
  profile: Profile | undefined;
  hint?: string;
  onSave(profile: Profile): void;
  onCancel?(): void;
}

export function RulesEditor({
  profile = PRESETS['vaccine-fridge'],
  hint,
  onSave,
  onCancel,
}: Props) {
  const display = useDisplay('°C');
  const [first] = useState<RulesForm>(() => formOf(profile, display));
  const [form, setForm] = useState(first);
  const [tried, setTried] = useState(false);
  const read = readForm(form, display);
  const errors = tried && !read.ok ? read.failure : undefined;
  const setRules = (rules: RuleForm[]) => setForm({...form, rules});
  return (
    <Page
      footer={
        <>
          {errors && (
            <Text variant="detail" tone="alarm" centered>
              {words.fix}
            </Text>
          )}
          <Cluster>
            {onCancel && (
              <Button
                grow
                kind="tonal"
                title={strings.common.cancel}
                onPress={onCancel}
              />
            )}
            <Button
              grow
              title={strings.common.save}
              onPress={() => (read.ok ? onSave(read.value) : setTried(true))}
            />
          </Cluster>
        </>
      }>
      <Card title={words.range}>
        <Line style={TOP}>
          {SIDES.map(side => (
            <Stack key={side} fill>
              <NumberField
                signed
                label={words.ends[side]}
                suffix={display.unit}
                value={form.range[side]}
                error={errors?.range[side]}
                onChangeText={text => setForm(withRange(form, side, text))}
              />
            </Stack>
          ))}
        </Line>
        <Text variant="detail" tone="muted">
          {[words.rangeHint, hint].join(' ').trim()}
        </Text>
      </Card>
      {form.rules.map((rule, index) => (
        <RuleCard
          key={index}
          number={index + 1}
          rule={rule}
          errors={errors?.rules[index]}
          onChange={change =>
            setRules(
              form.rules.map(one => (one === rule ? {...one, ...change} : one)),
            )
          }
          onRemove={
            form.rules.length > 1
              ? () => setRules(form.rules.filter(one => one !== rule))
              : undefined
          }
        />
      ))}
      {form.rules.length < MAX_RULES && (
        <Button
          kind="text"
          icon="plus"
          title={words.add}
          onPress={() => setForm(withNewRule(form))}
        />
      )}
      <LeaveGuard unsaved={form !== first} />
    </Page>
  );
}
