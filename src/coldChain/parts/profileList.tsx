import {
  describeLimit,
  describeRange,
  describeRule,
  PRESET_IDS,
  PRESETS,
  rangeRules,
  type Profile,
} from 'analysis/coldChain';
import {RadioList} from 'components';
import deepEqual from 'fast-deep-equal';
import {strings} from 'strings';
import type {TemperatureUnit} from 'types';
import {useUnit} from '../useColdChain';

const words = strings.coldChain.profile;

/** `2 °C to 8 °C. Alarm on any reading outside.` */
export function describeProfile(profile: Profile, unit: TemperatureUnit) {
  const range = describeRange(profile, unit);
  return deepEqual(profile.rules, rangeRules(profile))
    ? words.anyReading(range)
    : words.withRules(
        range,
        profile.rules.map(rule =>
          (rule.delayMin ? describeRule : describeLimit)(rule, unit),
        ),
      );
}

export const nameOf = ({id}: Pick<Profile, 'id'>) =>
  strings.report.profile[id].name;

interface Props {
  current: Profile | undefined;
  onPick(profile: Profile): void;
  onCustom(): void;
}

export function ProfileList({current, onPick, onCustom}: Props) {
  const unit = useUnit();
  const own = current?.id === 'custom' && describeProfile(current, unit);
  return (
    <RadioList<Profile['id']>
      label={words.title}
      value={current?.id}
      choices={[
        ...PRESET_IDS.map(id => ({
          value: id,
          title: nameOf({id}),
          detail: describeProfile(PRESETS[id], unit),
        })),
        {
          value: 'custom',
          title: nameOf({id: 'custom'}),
          detail: own || words.custom,
        },
      ]}
      onChange={id => (id === 'custom' ? onCustom() : onPick(PRESETS[id]))}
    />
  );
}
