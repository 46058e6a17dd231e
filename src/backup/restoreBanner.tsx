import {useIsFocused} from '@react-navigation/native';
import {Banner, Button} from 'components';
import {useApp, useAppNavigation, useAppSelector} from 'hooks';
import {strings} from 'strings';
import type {RestoreResult} from './restoreBackup';

const words = strings.backup.restore;

export function describeRestore(result: RestoreResult) {
  if (!result.ok) {
    return {
      tone: ['stopped', 'appClosed'].includes(result.failure)
        ? 'warning'
        : 'alarm',
      text: words.failures[result.failure],
    } as const;
  }
  const {differences, ...counts} = result.value;
  const differs = differences.length > 0 ? ` ${words.differs}` : '';
  return {tone: 'good', text: words.done(counts) + differs} as const;
}

/** Says on other screens that a restore is running, and then how it ended. */
export function RestoreBanner() {
  const {backup} = useApp().services;
  const navigation = useAppNavigation();
  const running = useAppSelector(({restore}) => restore.progress !== undefined);
  const result = useAppSelector(({restore}) => restore.result);
  return (
    useIsFocused() &&
    (running || !!result) && (
      <Banner
        {...(result
          ? describeRestore(result)
          : {tone: 'info', text: words.underWay})}>
        <Button
          kind="text"
          title={strings.common.open}
          onPress={() => navigation.navigate('Backup')}
        />
        {!running && (
          <Button
            kind="text"
            title={strings.common.close}
            onPress={backup.forgetResult}
          />
        )}
      </Banner>
    )
  );
}
