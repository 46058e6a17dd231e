import {Banner, Button, Icon, Line, Sheet, Stack, Text} from 'components';
import {useApp, useJob} from 'hooks';
import type {SettingsPage} from 'platform/contracts';
import {useCallback, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {strings} from 'strings';
import {usePalette} from 'theme';
import {CHECKS, diagnose, type Cause, type Finding} from './diagnose';
import {SettingsButton} from './notices';

const words = strings.discovery.why;

const SETTINGS: Partial<Record<Cause, SettingsPage>> = {
  offWifi: 'wifi',
  otherNetwork: 'wifi',
  localNetwork: 'app',
};

interface CheckProps {
  title: string;
  finding: Finding | undefined;
  running: boolean;
}

function Check({title, finding, running}: CheckProps) {
  const {primary} = usePalette();
  return (
    <Line accessible>
      {running ? (
        <ActivityIndicator aria-hidden size={24} color={primary} />
      ) : finding ? (
        <Icon
          name={finding.passed ? 'check-circle' : 'close-circle'}
          tone={finding.passed ? 'good' : 'warning'}
        />
      ) : (
        <Icon name="circle-outline" />
      )}
      <Stack fill gap="xs">
        <Text variant="label">{title}</Text>
        <Text variant="detail" tone="muted">
          {finding?.text ?? (running ? words.running : words.skipped)}
        </Text>
      </Stack>
    </Line>
  );
}

/** Finds out why a device is offline, check by check. */
export function WhySheet({serial, onClose}: {serial: string; onClose(): void}) {
  const app = useApp();
  const [findings, setFindings] = useState<Finding[]>([]);
  const job = useJob(
    useCallback(
      ({signal}) => {
        setFindings([]);
        return diagnose(app, serial, signal, finding =>
          setFindings(before => [...before, finding]),
        );
      },
      [app, serial],
    ),
  );
  const cause = job.running ? undefined : job.value;
  const isBack = cause === 'back' || cause === 'moved';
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
          finding={findings[index]}
          running={job.running && index === findings.length}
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
