import type {Reading} from 'protocol/replies';
import type {RootState} from 'store/parts';

const NONE: Reading[] = [];

/** A device's last readings as every screen and alert takes them: calibrated, and temperatures in °C. */
export const selectReadings = (state: RootState, serial: string): Reading[] =>
  state.statuses[serial]?.readings ?? NONE;
