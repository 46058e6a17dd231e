import {advertsOf} from './adverts';
import {answer} from './api';
import {Catalog} from './catalog';
import {SimulatedDevice} from './device';
import type {Surroundings} from './device';
import {PhoneLink} from './phoneLink';
import {MINUTE} from './sensors/sensor';
import type {
  Address,
  Advert,
  Delays,
  DeviceOptions,
  WifiNetwork,
} from './types';
import {originOf} from './transport';
import type {Listener, Server, Transport} from './transport';

export interface SiteOptions {
  /** The first is the site's own, which the phone is on. */
  networks?: WifiNetwork[];
  delays?: Partial<Delays>;
  /** The devices' clock. */
  now?: () => number;
  /** The moment that the logs' story is told around; the start by default. */
  epoch?: number;
  /** Sets the site's day and night; this computer's by default. */
  utcOffsetMinutes?: number;
  /** The phone's address. Devices get theirs in the same /16. */
  router?: string;
  /** One address for all devices, in place of a loopback address for each. */
  host?: string;
  /** How many of its latest requests a device remembers; all by default. */
  recordLimit?: number;
}

const NETWORKS: WifiNetwork[] = [
  {ssid: 'Site Wi-Fi', password: 'cold-and-full', rssi: -48},
  {ssid: 'Guest', password: '', rssi: -66, apart: true},
  {ssid: 'Next door', password: 'not-our-network', rssi: -82, apart: true},
  {ssid: 'Site Wi-Fi 5G', password: 'cold-and-full', rssi: -52, fiveGhz: true},
];
const QUICK: Delays = {reply: 0, join: 50, otaStep: 50, reboot: 100};
const SERIAL_PREFIXES = {fridge: 'LG', tank: 'TK', industrial: 'IN'};
const ANY_PORT = 0;

/** A place with Wi-Fi networks, devices, a firmware catalog and one phone. */
export class Site implements Surroundings {
  readonly devices: SimulatedDevice[] = [];
  readonly catalog = new Catalog();
  readonly phone = new PhoneLink(() => this.phoneMoved());
  readonly delays: Delays;
  readonly epoch: number;
  readonly utcOffset: number;
  readonly recordLimit: number;
  /** The address that the site's mDNS comes from. */
  readonly router: string;
  readonly wait: Transport['wait'];
  networks: WifiNetwork[];
  now: () => number;

  private hostsGiven = 0;
  private readonly host?: string;
  private readonly listeners: Listener[] = [];
  private readonly leases = new Map<SimulatedDevice, Listener>();
  private readonly accessPoints = new Map<SimulatedDevice, Listener>();
  private readonly browsers = new Set<(advert: Advert) => void>();
  private readonly phoneListeners = new Set<() => void>();
  private added = 0;
  private closed = false;

  constructor(
    readonly transport: Transport,
    options: SiteOptions,
  ) {
    this.networks = options.networks ?? NETWORKS.map(each => ({...each}));
    this.delays = {...QUICK, ...options.delays};
    this.now = options.now ?? (() => Date.now());
    this.epoch = options.epoch ?? this.now();
    this.utcOffset =
      (options.utcOffsetMinutes ?? -new Date(this.epoch).getTimezoneOffset()) *
      MINUTE;
    this.recordLimit = options.recordLimit ?? Infinity;
    this.wait = transport.wait;
    this.host = options.host;
    this.router = options.router ?? '127.9.200.1';
  }

  /** The site's own Wi-Fi. */
  get wifi(): WifiNetwork {
    return this.networks[0];
  }

  /** Opens the catalog. */
  async start(): Promise<this> {
    const host = this.host ?? '127.0.0.1';
    const catalog = await this.open({host, port: ANY_PORT}, connection =>
      this.phone.reachesInternet
        ? this.catalog.answer(connection, this.wait)
        : connection.reset(),
    );
    this.catalog.origin = originOf(catalog.address);
    return this;
  }

  async add(options: DeviceOptions): Promise<SimulatedDevice> {
    const serial =
      options.serial ?? `${SERIAL_PREFIXES[options.kind]}-${1001 + this.added}`;
    this.added++;
    const device = new SimulatedDevice(this, {...options, serial});
    await this.move(device, options);
    this.devices.push(device);
    return device;
  }

  addressOf(device: SimulatedDevice): Address {
    const lease = this.leases.get(device);
    if (!lease) {
      throw new Error(`${device.serial} is not on this site.`);
    }
    return lease.address;
  }

  /** Whether a device of this site has, or once had, the address. */
  owns({host, port}: Address): boolean {
    return this.listeners.some(
      ({address}) => address.host === host && address.port === port,
    );
  }

  async move(
    device: SimulatedDevice,
    {host: wanted, port = ANY_PORT}: Partial<Address> = {},
  ): Promise<void> {
    const index = this.hostsGiven++;
    const block = this.router.split('.', 2).join('.');
    const host =
      wanted ??
      this.host ??
      `${block}.${Math.floor(index / 240)}.${10 + (index % 240)}`;
    const lease: Listener = await this.open({host, port}, connection => {
      const [holder] = [...this.leases].find(([, at]) => at === lease) ?? [];
      return holder?.onSite && this.phone.reachesSite
        ? answer(holder, 'site', connection)
        : connection.reset();
    });
    this.leases.get(device)?.hangUp();
    this.leases.set(device, lease);
    this.refresh(device);
  }

  /** Two devices take each other's address, and both keep answering. */
  swap(
    one: SimulatedDevice,
    other: SimulatedDevice,
    {announce = true} = {},
  ): void {
    const [first, second] = [this.leases.get(one), this.leases.get(other)];
    if (first && second) {
      this.leases.set(one, second).set(other, first);
    }
    if (announce) {
      this.refresh(one);
      this.refresh(other);
    }
  }

  /**
   * Puts the phone on an access point, and gives the device's address there.
   * Null if the key is wrong or no such network is up. A join by hand does not
   * bind the app.
   */
  async join(ssid: string, key: string, {byHand = false} = {}) {
    const device = this.devices.find(
      ({accessPoint, running, radio}) =>
        accessPoint.ssid === ssid && running && radio.accessPointUp,
    );
    if (!device || device.accessPoint.key !== key) {
      return null;
    }
    if (!this.accessPoints.has(device)) {
      const host = this.host ?? `127.4.${this.devices.indexOf(device) % 256}.1`;
      const listener = await this.open({host, port: ANY_PORT}, connection =>
        this.phone.reachesAccessPoint(device)
          ? answer(device, 'accessPoint', connection)
          : connection.reset(),
      );
      this.accessPoints.set(device, listener);
    }
    this.phone.update({joined: device, bound: !byHand});
    return this.accessPointAddress(ssid);
  }

  /** The device's address on `ssid`, while the phone is on that network. */
  accessPointAddress(ssid: string): Address | null {
    const {joined} = this.phone;
    return joined?.accessPoint.ssid === ssid
      ? (this.accessPoints.get(joined)?.address ?? null)
      : null;
  }

  /** Ties the app's traffic to the access point that the phone is on. */
  bind(): void {
    if (this.phone.joined) {
      this.phone.update({bound: true});
    }
  }

  /** What the phone knows of the network that it is on. */
  phoneNetwork() {
    const {onWifi, joined} = this.phone;
    if (!onWifi) {
      return {onWifi, ip: null, subnet: null, ssid: null};
    }
    const ssid = joined?.accessPoint.ssid ?? this.wifi.ssid;
    const setup = this.accessPointAddress(ssid);
    return setup
      ? {
          onWifi,
          ip: setup.host.replace(/1$/, '2'),
          subnet: '255.255.255.0',
          ssid,
        }
      : {onWifi, ip: this.router, subnet: '255.255.0.0', ssid};
  }

  /** Puts the phone back on the site's Wi-Fi, unbound. */
  leave(): void {
    if (this.phone.joined || this.phone.bound) {
      this.phone.update({joined: null, bound: false});
    }
  }

  /** What the phone would hear now if it asked. */
  adverts(): Advert[] {
    return this.phone.reachesSite ? this.devices.flatMap(advertsOf) : [];
  }

  /** Hears later announcements in-process, with or without real mDNS. */
  onAdvert(listener: (advert: Advert) => void): () => void {
    this.browsers.add(listener);
    return () => {
      this.browsers.delete(listener);
    };
  }

  onPhoneMove(listener: () => void): () => void {
    this.phoneListeners.add(listener);
    return () => {
      this.phoneListeners.delete(listener);
    };
  }

  /** Applies a change in a device to its open links, and announces it. */
  refresh(device: SimulatedDevice): void {
    if (!device.onSite) {
      this.leases.get(device)?.hangUp();
    }
    const accessPointUp = device.running && device.radio.accessPointUp;
    if (this.phone.joined === device && !accessPointUp) {
      this.phone.update({joined: null});
    }
    if (this.phone.reachesSite) {
      this.announce(advertsOf(device));
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.browsers.clear();
    this.phoneListeners.clear();
    await Promise.all(this.listeners.splice(0).map(each => each.close()));
  }

  private async open(address: Address, server: Server): Promise<Listener> {
    const listener = await this.transport.listen(address, server);
    this.listeners.push(listener);
    if (this.closed) {
      await this.close();
    }
    return listener;
  }

  private announce(adverts: Advert[]): void {
    for (const advert of adverts) {
      this.browsers.forEach(hear => hear(advert));
    }
  }

  private phoneMoved(): void {
    if (!this.phone.reachesSite) {
      this.leases.forEach(lease => lease.hangUp());
    }
    this.announce(this.adverts());
    this.phoneListeners.forEach(listener => listener());
  }
}
