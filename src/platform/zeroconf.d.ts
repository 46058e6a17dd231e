/** The part of react-native-zeroconf 0.14 that the app uses. It ships no types. */
declare module 'react-native-zeroconf' {
  /** Android's own browser, or the one that the library carries. iOS ignores it. */
  export type Engine = 'NSD' | 'DNSSD';

  export interface Service {
    name: string;
    host?: string;
    port: number;
    addresses?: string[];
    txt?: Record<string, string>;
  }

  interface Events {
    found: string;
    resolved: Service;
    error: Error;
  }

  export default class Zeroconf {
    scan(type: string, protocol: string, domain: string, engine: Engine): void;
    stop(engine: Engine): void;
    on<Name extends keyof Events>(
      name: Name,
      listener: (event: Events[Name]) => void,
    ): this;
    removeAllListeners(): this;
  }
}
