import type {Delays, Faults, WifiNetwork, WifiState} from './types';

interface Owner {
  faults: Faults;
  delays: Delays;
  /** Tells the site that the device's reach may have changed. */
  changed(): void;
}

/** A device's Wi-Fi: the network that it is on, and its own setup access point. */
export class Radio {
  state: WifiState;
  accessPointUp = true;
  /** When the last join ended, by the real clock. */
  settledAt: number | null = null;
  /** States that the next status replies give, whatever the true one is. */
  private owed: WifiState[] = [];
  private attempts = 0;
  private lastGood: WifiNetwork | null;

  constructor(
    private readonly owner: Owner,
    private readonly networks: () => WifiNetwork[],
    public network: WifiNetwork | null,
    private readonly pass: (ms: number) => Promise<unknown>,
  ) {
    this.state = network ? 'connected' : 'idle';
    this.lastGood = network;
  }

  scan() {
    return this.networks()
      .filter(({hidden, fiveGhz}) => !hidden && !fiveGhz)
      .map(({ssid, rssi, password}) => ({ssid, rssi, secure: password !== ''}));
  }

  /** After a failure the device goes back to its earlier network, if it had one. */
  async join(ssid: string, password: string): Promise<void> {
    const {faults, delays} = this.owner;
    const attempt = ++this.attempts;
    this.owed = Array<WifiState>(faults.staleWifiPolls ?? 0).fill(this.state);
    if (!faults.skipsConnecting) {
      this.owed.push('connecting');
    }
    this.state = 'connecting';
    this.network = null;
    this.owner.changed();

    await this.pass(delays.join);
    if (attempt !== this.attempts || faults.wifiResult === 'connecting') {
      return;
    }
    const target = this.networks().find(
      network => network.ssid === ssid && !network.fiveGhz,
    );
    const verdict =
      target?.password === password ? 'connected' : 'wrong_password';
    this.state = faults.wifiResult ?? (target ? verdict : 'no_ap');
    if (target && this.state === 'connected') {
      this.lastGood = target;
    }
    this.network = this.lastGood;
    if (this.network && faults.fallsBackAsConnected) {
      this.state = 'connected';
    }
    this.settledAt = Date.now();
    this.accessPointUp ||= faults.accessPointVanishes !== 'forGood';
    this.owner.changed();
  }

  /** The state for a status reply on the access point. */
  report(): WifiState {
    return this.owed.shift() ?? this.state;
  }

  /** Called once a reply has said `connecting`. */
  afterConnectingWasSeen(): void {
    const vanishes = this.owner.faults.accessPointVanishes;
    if (vanishes) {
      this.accessPointUp = false;
      this.owner.changed();
      this.accessPointUp =
        vanishes === 'whileConnecting' && this.state !== 'connecting';
    }
  }
}
