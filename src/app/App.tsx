import {useNavigationContainerRef} from '@react-navigation/native';
import {Button, EmptyState} from 'components';
import {useJob} from 'hooks';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Routes} from 'runtime/routes';
import {strings} from 'strings';
import {Deferred} from './navigation/deferred';
import {Navigator, type NavigatorProps} from './navigation/Navigator';
import {WithSamples} from './samples/withSamples';
import {Screens, Themed} from './Screens';
import type {RunningApp} from './startApp';

/** The screens of an app that has started. */
export function AppView({
  running,
  ...props
}: NavigatorProps & {running: RunningApp}) {
  const own = useNavigationContainerRef<Routes>();
  const {navigation = own} = props;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WithSamples app={running.app} navigation={navigation}>
          <Screens running={running}>
            <Deferred>
              <Navigator navigation={navigation} />
            </Deferred>
          </Screens>
        </WithSamples>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Shows the app that `launch` started. */
export default function App({getApp}: {getApp(): Promise<RunningApp>}) {
  const start = useJob(getApp);
  const {storage, retry} = strings.common;
  return start.value ? (
    <AppView running={start.value} />
  ) : (
    <Themed theme="system">
      {start.failed && (
        <EmptyState
          icon="database-alert"
          tone="alarm"
          title={storage.unreadableTitle}
          text={storage.unreadableBody}>
          <Button title={retry} onPress={start.rerun} />
        </EmptyState>
      )}
    </Themed>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
