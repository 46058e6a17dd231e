import type {AppContext} from 'runtime/context';
import {settingsChanged} from 'storage/preferences';
import {region, setRegion} from 'tools/region';

/**
 * Writes figures and dates as the phone does. Only a new install takes its units
 * too, so that neither an update nor a journey changes what a number means.
 */
export function followRegion(app: AppContext, isNewInstall: boolean): void {
  function read() {
    try {
      setRegion(app.platform.readRegion());
    } catch (error) {
      app.log.failure("Reading the phone's region")(error);
    }
  }
  read();
  app.onStop(app.platform.appState.onChange(active => active && read()));

  const {fahrenheit, metric} = region();
  if (isNewInstall && (fahrenheit || !metric)) {
    app.dispatch(
      settingsChanged(app.getState(), {
        temperatureUnit: fahrenheit ? '°F' : '°C',
        volumeUnit: metric ? 'L' : 'US gal',
        lengthUnit: metric ? 'cm' : 'in',
      }),
    );
  }
}
