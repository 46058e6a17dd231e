import {describeVerdict, VERDICT_TONES} from 'analysis/coldChain';
import {
  Badge,
  Banner,
  Button,
  Cluster,
  ProgressBar,
  Stack,
  Text,
} from 'components';
import {selectSync} from 'history';
import {useAppSelector} from 'hooks';
import {explain} from 'protocol/failure';
import {strings} from 'strings';
import type {CheckDraft} from '../actions';
import type {PreparedCheck} from '../round';
import {
  nameOfProbe,
  obstacleOf,
  selectProbeName,
  selectProbesInUse,
} from '../selectors';
import {summaries} from '../state';
import {useProbes, useUnit, useZone} from '../useColdChain';
import {degreesOrNone, formatMoment} from '../wording';

const words = strings.coldChain.check;
const {report} = strings;
const {figures} = report;
const APART = {justifyContent: 'space-between'} as const;

function CheckFigures({serial, check}: {serial: string; check: CheckDraft}) {
  const unit = useUnit();
  const zone = useZone(serial);
  const {reading = ''} = check;
  const profile = useAppSelector(
    state =>
      selectProbesInUse(state, serial).find(({key}) => key === reading)
        ?.profile,
  );
  const name = useAppSelector(state => selectProbeName(state, serial, reading));
  const shown = [
    [words.current, check.currentC],
    [figures.min, check.minC],
    [figures.max, check.maxC],
  ] as const;
  return (
    <Stack gap="s">
      {name && <Text variant="title">{name}</Text>}
      <Cluster style={APART}>
        <Text tone="muted">
          {words.since(formatMoment(check.since, zone, Date.now()))}
        </Text>
        <Badge
          tone={VERDICT_TONES[check.verdict]}
          text={describeVerdict(check)}
        />
      </Cluster>
      <Cluster style={APART}>
        {shown.map(([title, celsius]) => (
          <Stack key={title} accessible gap="xs">
            <Text variant="detail" tone="muted">
              {title}
            </Text>
            <Text variant="heading">
              {degreesOrNone(celsius, unit, profile)}
            </Text>
          </Stack>
        ))}
      </Cluster>
    </Stack>
  );
}

interface Props {
  serial: string;
  /** Undefined while it is being prepared, and null if that failed. */
  check: PreparedCheck | null | undefined;
  onRetry(): void;
}

/** Each probe's figures, and whatever the signer must know beside them. */
export function CheckFindings({serial, check, onRetry}: Props) {
  const unreviewed = useAppSelector(
    state =>
      summaries
        .one(state, serial)
        ?.probes.reduce((sum, probe) => sum + probe.unreviewed, 0) ?? 0,
  );
  const unjudged = useProbes(serial).flatMap(probe => {
    const why = obstacleOf(probe);
    return why && why !== 'notInUse'
      ? ({name: nameOfProbe(probe), why} as const)
      : [];
  });
  const progress = useAppSelector(state => selectSync(state, serial).progress);
  if (check === undefined) {
    return (
      <>
        <Text tone="muted">{words.syncing}</Text>
        <ProgressBar label={words.syncing} fraction={progress || undefined} />
      </>
    );
  }
  const retry = (
    <Button kind="text" title={strings.common.retry} onPress={onRetry} />
  );
  return (
    <>
      {check?.drafts?.map(one => (
        <CheckFigures key={one.reading} serial={serial} check={one} />
      ))}
      {unjudged.map(({name, why}) => (
        <Banner
          key={name}
          tone="warning"
          title={report.named(name, report.unjudged[why])}
          text={strings.coldChain.headline.unjudged[why]}
        />
      ))}
      {unreviewed > 0 && (
        <Banner
          tone="alarm"
          title={report.facts.unreviewed(unreviewed)}
          text={words.unreviewed}
        />
      )}
      {check?.sync.ok && check.drafts?.some(({synced}) => !synced) && (
        <Banner
          tone="warning"
          title={words.notSynced}
          text={words.incomplete(report.doubts.logUnread.advice)}
        />
      )}
      {check?.drafts && !check.sync.ok && (
        <Banner
          tone="warning"
          title={words.notSynced}
          text={words.incomplete(explain(check.sync.failure))}>
          {retry}
        </Banner>
      )}
      {!check?.drafts && unjudged.length === 0 && (
        <Banner tone="warning" {...strings.coldChain.headline.unreadable}>
          {retry}
        </Banner>
      )}
    </>
  );
}
