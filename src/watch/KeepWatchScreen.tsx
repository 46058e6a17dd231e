import {Banner, Button, Card, Page, Row, SectionTitle, Text} from 'components';
import {useApp, useAppSelector, useThrottledSelector} from 'hooks';
import {useCallback} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {AlarmTest} from './alarmTest';
import {selectStatusText} from './status';

const words = strings.watch;

export function KeepWatchScreen({navigation}: ScreenProps<'KeepWatch'>) {
  const app = useApp();
  const {hasBackground, setEnabled} = app.services.watch;
  const running = useAppSelector(state => state.watchRunning.inBackground);
  const status = useThrottledSelector(
    useCallback(state => selectStatusText(app, state), [app]),
  );

  return (
    <Page
      footer={
        <Button
          kind={hasBackground ? 'tonal' : 'filled'}
          icon="monitor-eye"
          title={words.screen.open}
          onPress={() => navigation.navigate('Watch')}
        />
      }>
      <Card>
        <Text>{words.intro}</Text>
      </Card>
      {hasBackground ? (
        <Card flush>
          <Row
            role="switch"
            icon="shield-moon-outline"
            title={words.background.title}
            detail={running ? status : words.background.detail}
            checked={running}
            onPress={() => setEnabled(!running)}
          />
        </Card>
      ) : (
        <Banner tone="info" text={words.background.none} />
      )}
      <SectionTitle>{words.test.section}</SectionTitle>
      <AlarmTest />
    </Page>
  );
}
