import {
  Card,
  Icon,
  Line,
  ProgressBar,
  Stack,
  Text,
  type IconName,
} from 'components';
import {StyleSheet} from 'react-native';
import {strings} from 'strings';
import type {Tone} from 'types';
import {STAGES, type OtaJob, type Stage} from './state';

const words = strings.firmware;

type Standing = keyof typeof words.stageStates;

const LOOKS: Record<Standing, {icon: IconName; tone: Tone}> = {
  passed: {icon: 'check-circle', tone: 'good'},
  now: {icon: 'arrow-right-circle', tone: 'info'},
  failed: {icon: 'close-circle', tone: 'alarm'},
  ahead: {icon: 'circle-outline', tone: 'muted'},
};

function standingOf(stage: Stage, job: OtaJob): Standing {
  if (job.state === 'done') {
    return 'passed';
  }
  const reached = job.state === 'failed' ? job.during : job.state;
  if (stage === reached) {
    return job.state === 'failed' ? 'failed' : 'now';
  }
  return STAGES.indexOf(stage) < STAGES.indexOf(reached) ? 'passed' : 'ahead';
}

/** Each step of an update, with a bar on the one that is under way. */
export function StageList({job}: {job: OtaJob}) {
  const pct = 'progressPct' in job ? job.progressPct : null;
  return (
    <Card>
      {STAGES.filter(stage => job.syncs || stage !== 'syncing').map(stage => {
        const standing = standingOf(stage, job);
        const isNow = standing === 'now';
        const name = words.stages[stage];
        return (
          <Line key={stage} style={styles.stage}>
            <Icon name={LOOKS[standing].icon} tone={LOOKS[standing].tone} />
            <Stack fill gap="xs">
              <Line
                accessible
                role="group"
                aria-label={`${name}, ${words.stageStates[standing]}`}>
                <Text
                  variant={isNow ? 'title' : 'body'}
                  tone={standing === 'ahead' ? 'muted' : undefined}
                  style={styles.name}>
                  {name}
                </Text>
                {isNow && pct !== null && (
                  <Text variant="label" tone="muted">
                    {words.percent(pct)}
                  </Text>
                )}
              </Line>
              {isNow && (
                <ProgressBar
                  label={name}
                  fraction={pct === null ? undefined : pct / 100}
                />
              )}
            </Stack>
          </Line>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: {alignItems: 'flex-start'},
  name: {flex: 1},
});
