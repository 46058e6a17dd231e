import {PRESET_IDS, PRESETS, type Profile} from 'analysis/coldChain';
import {Badge, Cluster, RadioList, Row, Text} from 'components';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {CARD, SPACE} from 'theme';
import {useUnit} from '../useColdChain';
import {describeProfile, nameOfProfile} from '../wording';

const words = strings.coldChain.profile;

interface Props {
  /** The probe's name, with what it reads. */
  heading: string;
  /** Null is "not in use", and undefined no choice yet. */
  value: Profile | null | undefined;
  isSuggested: boolean;
  error: string | undefined;
  onPick(profile: Profile | null): void;
  onCustom(): void;
}

/** One probe's choice on a row, which unfolds into all the profiles. */
export function ProfilePicker({
  heading,
  value,
  isSuggested,
  error,
  onPick,
  onCustom,
}: Props) {
  const unit = useUnit();
  const [isOpen, setOpen] = useState(false);
  const detailOf = (profile: Profile | null) =>
    profile ? describeProfile(profile, unit) : words.notInUse;
  const choiceOf = (profile: Profile | null) => ({
    value: profile?.id ?? null,
    title: nameOfProfile(profile),
    detail: detailOf(profile),
  });
  return (
    <View role="group" aria-label={heading} style={styles.edgeToEdge}>
      <Text role="heading" variant="title" style={styles.padded}>
        {heading}
      </Text>
      {isOpen ? (
        <RadioList<Profile['id'] | null>
          label={words.title}
          value={value && value.id}
          choices={[
            ...PRESET_IDS.map(id => choiceOf(PRESETS[id])),
            value?.id === 'custom'
              ? choiceOf(value)
              : {
                  value: 'custom',
                  title: nameOfProfile({id: 'custom'}),
                  detail: words.custom,
                },
            choiceOf(null),
          ]}
          onChange={id => {
            setOpen(false);
            return id === 'custom' ? onCustom() : onPick(id && PRESETS[id]);
          }}
        />
      ) : (
        <Row
          icon={value === null ? 'snowflake-off' : 'snowflake'}
          title={value === undefined ? words.choose : nameOfProfile(value)}
          detail={value === undefined ? undefined : detailOf(value)}
          opens={value === undefined}
          onPress={() => setOpen(true)}>
          {value !== undefined && (
            <Cluster style={styles.below}>
              {isSuggested && <Badge tone="info" text={words.suggested} />}
              <Text variant="label" tone="info">
                {words.change}
              </Text>
            </Cluster>
          )}
        </Row>
      )}
      {!!error && (
        <Text role="alert" variant="detail" tone="alarm" style={styles.padded}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -CARD.padding},
  padded: {paddingHorizontal: CARD.padding},
  below: {marginTop: SPACE.xs, justifyContent: 'space-between'},
});
