import type {TextInputProps} from 'react-native';
import type {Label} from '../code';
import type {Setup} from '../flow/session';
import type {SetupState} from '../flow/types';

export interface ViewProps {
  setup: Setup;
  state: SetupState;
  /** The saved device whose Wi-Fi is being reconfigured. */
  onlySerial?: string;
}

export interface DeviceViewProps extends ViewProps {
  label: Label;
}

/** For text that must arrive exactly as typed. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
} satisfies TextInputProps;
