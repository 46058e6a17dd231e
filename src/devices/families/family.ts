import type {IconName} from 'components';

/** All that the app needs to know about one kind of device. */
export interface Family {
  /** As a device names it in `/api/info`, its TXT record and its setup code. */
  id: string;
  label: string;
  icon: IconName;
  /** The units that the main reading may have, best first. */
  mainUnits: string[];
  /** What it is monitored for. A logger is invited to get a profile, and a tank has a low level from the start. */
  useCase?: 'coldChain' | 'tank';
}
