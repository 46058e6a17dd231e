import {Row} from 'components';
import {strings} from 'strings';
import {nameOfProbe} from '../selectors';
import {useProbes, useUnit} from '../useColdChain';
import {describeProfile, nameOfProfile} from '../wording';

const words = strings.coldChain.profile;
const {report} = strings;

/** Each probe's profile, on a row that leads to the choice. */
export function ProfileRow({
  source,
  onPress,
}: {
  source: string;
  onPress(): void;
}) {
  const unit = useUnit();
  const probes = useProbes(source);
  const lines = probes.map(probe => {
    const {profile} = probe;
    const line = profile
      ? words.summary(
          nameOfProfile(profile),
          describeProfile(profile, unit),
          report.profile[profile.id].basis,
        )
      : report.unjudged[profile === null ? 'notInUse' : 'noProfile'];
    return probes.length > 1 ? report.named(nameOfProbe(probe), line) : line;
  });
  return (
    <Row
      opens
      icon="snowflake"
      title={words.title}
      detail={lines.join('\n')}
      onPress={onPress}
    />
  );
}
