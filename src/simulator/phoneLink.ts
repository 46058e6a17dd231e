import type {SimulatedDevice} from './device';

/** Where the site's one phone is, which decides what its requests can reach. */
export class PhoneLink {
  /** The device whose access point the phone is on. */
  joined: SimulatedDevice | null = null;
  /** Whether the app's traffic is tied to a setup network, even one that has gone. */
  bound = false;
  /** False while the phone is off Wi-Fi altogether. */
  onWifi = true;
  private joinedAt = 0;

  constructor(private readonly changed: () => void) {}

  get reachesSite(): boolean {
    return this.onWifi && !this.joined && !this.bound;
  }

  /** An unbound phone still has mobile data. */
  get reachesInternet(): boolean {
    return !this.bound;
  }

  reachesAccessPoint(device: SimulatedDevice): boolean {
    const {afterMs = 0, forMs = 0} = device.faults.linkDrop ?? {};
    const dropAge = Date.now() - this.joinedAt - afterMs;
    const dropped = dropAge >= 0 && dropAge < forMs;
    return this.joined === device && this.bound && !dropped;
  }

  update(change: Partial<Pick<PhoneLink, 'joined' | 'bound' | 'onWifi'>>) {
    Object.assign(this, change);
    if (change.joined) {
      this.joinedAt = Date.now();
    }
    this.changed();
  }
}
