import {Banner, Button, Icon, Line, Sheet, Stack, Text} from 'components';
import {useApp, useAppSelector, useJob} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import {useCallback, useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {CHECKS, diagnose, type Cause, type CheckResult} from './diagnose';
import {SettingsButton} from './notices';

const words = strings.discovery.why;

const SETTINGS: Partial<Record<Cause, SettingsPage>> = {
  offWifi: 'wifi',
  otherNetwork: 'wifi',
  localNetwork: 'app',
};

interface CheckProps {
  title: string;
  result: CheckResult | undefined;
  running: boolean;
}

function Check({title, result, running}: CheckProps) {
  const {primary} = usePalette();
  return (
    <Line accessible>
      {running ? (
        <ActivityIndicator aria-hidden size={24} color={primary} />
      ) : result ? (
        <Icon
          name={result.passed ? 'check-circle' : 'close-circle'}
          tone={result.passed ? 'good' : 'warning'}
        />
      ) : (
        <Icon name="circle-outline" />
      )}
      <Stack fill gap="xs">
        <Text variant="label">{title}</Text>
        <Text variant="detail" tone="muted">
          {result?.text ?? (running ? words.running : words.skipped)}
        </Text>
      </Stack>
    </Line>
  );
}

/** Finds out why a device is offline, check by check, and again if it returns or goes meanwhile. */
export function WhySheet({serial, onClose}: {serial: string; onClose(): void}) {
  const app = useApp();
  const [results, setResults] = useState<CheckResult[]>([]);
  const job = useJob(
    useCallback(
      ({signal}) => {
        setResults([]);
        return diagnose(app, serial, signal, result =>
          setResults(before => [...before, result]),
        );
      },
      [app, serial],
    ),
    'Checking an offline device',
  );
  const cause = job.running ? undefined : job.value;
  const isBack = cause === 'back' || cause === 'moved';
  const isAnswering = useAppSelector(
    state => !!state.presence[serial] && !state.misses[serial],
  );
  const isOutdated = cause !== undefined && isBack !== isAnswering;
  const {rerun} = job;
  useEffect(() => (isOutdated ? rerun() : undefined), [isOutdated, rerun]);
  const page = cause && SETTINGS[cause];
  return (
    <Sheet title={words.title} onClose={onClose}>
      {cause && (
        <Banner tone={isBack ? 'good' : 'warning'} {...words.causes[cause]}>
          {page && <SettingsButton page={page} />}
        </Banner>
      )}
      {CHECKS.map((check, index) => (
        <Check
          key={check}
          title={words.checks[check]}
          result={results[index]}
          running={job.running && index === results.length}
        />
      ))}
      <Button
        title={isBack ? strings.common.done : words.checkAgain}
        disabled={job.running}
        onPress={isBack ? onClose : job.rerun}
      />
    </Sheet>
  );
}
