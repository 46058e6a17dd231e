import {VERDICT_TONES} from 'analysis/coldChain';
import {
  Badge,
  Banner,
  Button,
  Cluster,
  ProgressBar,
  Sheet,
  Stack,
  Text,
  useSnackbar,
} from 'components';
import {useApp, useAppSelector, useJob} from 'hooks';
import {selectSync} from 'history/selectors';
import {syncNow} from 'history/sync';
import {explain} from 'protocol/failure';
import {useCallback} from 'react';
import {strings} from 'strings';
import {type CheckDraft, draftCheck, signCheck} from '../actions';
import {summaries} from '../state';
import {selectProbeName, selectProbesInUse} from '../selectors';
import {useUnit, useZone} from '../useColdChain';
import {degreesOrNone, formatMoment} from '../wording';
import {useInitialsField} from './initialsField';

const words = strings.coldChain.check;
const {figures, verdict: verdictWords} = strings.report;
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
    <>
      {name && <Text variant="title">{name}</Text>}
      <Cluster style={APART}>
        <Text tone="muted">
          {words.since(formatMoment(check.since, zone, Date.now()))}
        </Text>
        <Badge
          tone={VERDICT_TONES[check.verdict]}
          text={verdictWords[check.verdict]}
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
    </>
  );
}

/** Syncs, shows the figures since the last check, and records those at the moment of signing. */
export function CheckSheet({
  serial,
  onClose,
}: {
  serial: string;
  onClose(): void;
}) {
  const app = useApp();
  const say = useSnackbar();
  const initials = useInitialsField();
  const progress = useAppSelector(state => selectSync(state, serial).progress);
  const unreviewed = useAppSelector(
    state =>
      summaries
        .one(state, serial)
        ?.probes.reduce((sum, probe) => sum + probe.unreviewed, 0) ?? 0,
  );
  const {value, running, rerun} = useJob(
    useCallback(async () => {
      const sync = await syncNow(app, serial);
      return {sync, check: await draftCheck(app, serial, sync.ok)};
    }, [app, serial]),
  );
  const {sync, check} = (!running && value) || {};
  const save = async () => {
    const signed = initials.read();
    if (check && signed) {
      onClose();
      if (
        await signCheck(app, serial, {initials: signed, synced: !!sync?.ok})
      ) {
        say(words.saved);
      }
    }
  };
  const retry = (
    <Button kind="text" title={strings.common.retry} onPress={rerun} />
  );
  return (
    <Sheet title={words.title} onClose={onClose}>
      {running && (
        <>
          <Text tone="muted">{words.syncing}</Text>
          <ProgressBar label={words.syncing} fraction={progress || undefined} />
        </>
      )}
      {check?.map(one => (
        <CheckFigures key={one.reading} serial={serial} check={one} />
      ))}
      {check && unreviewed > 0 && (
        <Banner
          tone="alarm"
          title={strings.report.facts.unreviewed(unreviewed)}
          text={words.unreviewed}
        />
      )}
      {check && sync?.ok === false && (
        <Banner
          tone="warning"
          title={words.notSynced}
          text={words.incomplete(explain(sync.failure))}>
          {retry}
        </Banner>
      )}
      {!running && !check && (
        <Banner
          tone="warning"
          {...strings.coldChain.headline.blocked.unreadable}>
          {retry}
        </Banner>
      )}
      {initials.field}
      <Button title={words.save} disabled={!check} onPress={save} />
    </Sheet>
  );
}
