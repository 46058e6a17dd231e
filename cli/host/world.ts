import type {JoinFailure, ServiceRecord} from 'platform/contracts';
import type {HostCalls} from 'platform/browser/hostCalls';
import type {Address, Unsubscribe} from 'types';

/** The network behind the host: the computer's own, or a site of stand-ins. */
export interface World {
  catalogUrl: string | null;
  network: HostCalls['network'];
  browse(onRecord: (record: ServiceRecord) => void): Unsubscribe;
  /** The IPv4 address to connect to, or null where the host must not relay. */
  locate(address: Address): Promise<string | null>;
  join(ssid: string, key: string): Promise<JoinFailure | null>;
  adopt(): void;
  accessPoints(ssid: string): Address[];
  leave(): void;
}
