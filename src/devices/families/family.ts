import type {IconName} from 'components';

/** All that the app needs to know about one kind of device. */
export interface Family {
  /** As a device names it in `/api/info`, its TXT record and its setup code. */
  id: string;
  label: string;
  icon: IconName;
  /** The units that the main reading may have, best first. */
  mainUnits: string[];
}
