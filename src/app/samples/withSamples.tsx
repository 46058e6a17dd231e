import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import {useSnackbar} from 'components';
import {OpenSamplesContext, useTask} from 'hooks';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AppContext} from 'runtime/context';
import type {Routes} from 'runtime/routes';
import {strings} from 'strings';

interface Props {
  app: AppContext;
  navigation: NavigationContainerRefWithCurrent<Routes>;
  /** The real app's screens. */
  children: ReactNode;
}

/**
 * Shows the sample devices in place of the real screens. Those stay mounted, so
 * that they still answer a tapped notification or a file from another app.
 */
export function WithSamples({app, navigation, children}: Props) {
  const tell = useSnackbar();
  const opening = useTask('Opening the samples', async ({signal}) => {
    try {
      // The simulator is not loaded until now.
      const {SamplesView, startSamples} = await import('./samplesView');
      const samples = await startSamples(app, tell);
      if (signal.aborted) {
        samples.stop();
      }
      signal.addEventListener('abort', samples.stop);
      return {SamplesView, samples};
    } catch (error) {
      tell(strings.samples.failed);
      return app.log.failure('Opening the samples')(error);
    }
  });
  const {value: open, start, cancel: leave} = opening;

  useEffect(() => {
    if (open) {
      const stops = [
        navigation.addListener('state', leave),
        app.platform.notifier.onTap(leave),
      ];
      return () => stops.forEach(stop => stop());
    }
  }, [app, navigation, open, leave]);

  return (
    <>
      <View style={open ? styles.hidden : styles.fill}>
        <OpenSamplesContext value={start}>{children}</OpenSamplesContext>
      </View>
      {open && (
        <open.SamplesView
          samples={open.samples}
          real={app}
          onLeave={leave}
          onShowAlerts={() => navigation.navigate('Alerts')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, hidden: {display: 'none'}});
