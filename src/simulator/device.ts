import {Radio} from './radio';
import {Recorder} from './recorder';
import {extraFiles, oddlyNamedFiles} from './sampleFiles';
import {fridge, fridgeFreezer} from './sensors/fridge';
import {industrial} from './sensors/industrial';
import {DAY, settingFor} from './sensors/sensor';
import type {Sensor, Setting} from './sensors/sensor';
import {tank} from './sensors/tank';
import type {
  Address,
  Delays,
  DeviceOptions,
  Faults,
  Reading,
  Received,
  ServedFile,
  WifiNetwork,
} from './types';
import {bytesOf, originOf} from './transport';

/** What a device needs of its site. */
export interface Surroundings {
  epoch: number;
  utcOffset: number;
  delays: Delays;
  networks: WifiNetwork[];
  recordLimit: number;
  now(): number;
  wait(ms: number): Promise<void>;
  addressOf(device: SimulatedDevice): Address;
  move(device: SimulatedDevice): Promise<void>;
  refresh(device: SimulatedDevice): void;
}

function sensorFor(options: DeviceOptions, setting: Setting): Sensor {
  switch (options.kind) {
    case 'fridge':
      return options.freezer
        ? fridgeFreezer(setting)
        : fridge(setting, options.excursion ?? false);
    case 'tank':
      return tank(
        setting,
        options.tankUnit ?? 'cm',
        options.leakLitresPerHour ?? 0,
      );
    case 'industrial':
      return industrial(setting);
  }
}

/** One device's state. Its public fields may be changed while it runs. */
export class SimulatedDevice {
  readonly serial: string;
  readonly accessPoint: {ssid: string; key: string};
  readonly radio: Radio;
  readonly recorder: Recorder;
  readonly delays: Delays;
  /** Change these with `set`, which also applies them to open links and mDNS. */
  readonly faults: Faults;
  /** Every request that reached the device, oldest first. */
  readonly received: Received[] = [];
  name: string;
  family: string;
  model: string;
  fw: string;
  rssi: number;
  batteryPct: number | null | undefined;
  ota: {
    state: 'idle' | 'verifying' | 'rebooting' | 'done' | 'failed';
    progress: number;
  } = {state: 'idle', progress: 0};
  restarting = false;
  openRequests = 0;
  mostAtOnce = 0;
  /** What its clock shows at a moment, for `readingAt`. */
  clock = (time: number) => time;

  private liveReadings: Reading[] | null = null;
  private ownFiles = new Map<string, ServedFile>();
  private servesLogs = true;
  private extras: ServedFile[] | null;

  constructor(
    readonly site: Surroundings,
    options: DeviceOptions & {serial: string},
  ) {
    const {serial} = options;
    const setting = settingFor(serial, site.epoch, site.utcOffset);
    const sensor = sensorFor(options, setting);
    const logStart = Math.floor(site.epoch / DAY - (options.logDays ?? 45));
    this.serial = serial;
    this.name = options.name ?? `${sensor.name} ${serial.slice(-4)}`;
    this.family = options.family ?? sensor.family;
    this.model = options.model ?? sensor.model;
    this.fw = options.fw ?? '1.2.0';
    this.rssi = options.rssi ?? -56;
    this.batteryPct = options.batteryPct;
    this.faults = {...options.faults};
    this.delays = {...site.delays, ...options.delays};
    this.accessPoint = {
      ssid: `Mondev-${serial}`.slice(0, 32),
      key: `key-${Math.floor(1e7 + setting.chance(0, 0) * 9e7)}`,
      ...options.accessPoint,
    };
    this.recorder = new Recorder(sensor, logStart * DAY);
    this.extras = options.extraFiles ? null : [];
    this.radio = new Radio(
      this,
      () => site.networks,
      options.boxed ? null : site.networks[0],
      site.wait,
    );
  }

  /** What it says of itself. */
  get info() {
    const {serial, family, model, fw, name} = this;
    return {serial, family, model, fw, name};
  }

  get setupCode(): string {
    const {ssid, key} = this.accessPoint;
    return `DEV1;F:${this.family};S:${this.serial};AP:${ssid};K:${key}`;
  }

  /** Its address on the site network, where it answers once it has joined. */
  get address(): Address {
    return this.site.addressOf(this);
  }

  get origin(): string {
    return originOf(this.address);
  }

  get running(): boolean {
    return !this.faults.powerOff && !this.restarting;
  }

  /** Whether a phone on the site's Wi-Fi can reach it. */
  get onSite(): boolean {
    const {network} = this.radio;
    return this.running && !this.faults.isolated && !!network && !network.apart;
  }

  /** Switches faults on, or off with `undefined`. */
  set(faults: Faults): void {
    Object.assign(this.faults, faults);
    this.changed();
  }

  /** Switches every fault off. */
  heal(): void {
    for (const key of Object.keys(this.faults)) {
      delete this.faults[key as keyof Faults];
    }
    this.radio.accessPointUp = true;
    this.changed();
  }

  changed(): void {
    this.site.refresh(this);
  }

  /** Takes a new address and announces it. The old one stops answering. */
  move(): Promise<void> {
    return this.site.move(this);
  }

  async restart(meanwhile?: () => Promise<void>): Promise<void> {
    this.restarting = true;
    this.changed();
    await this.site.wait(this.delays.reboot);
    await meanwhile?.();
    this.restarting = false;
    this.changed();
  }

  /** The requests for one path, such as `sent('POST', '/api/wifi')`. */
  sent(method: string, path: string): Received[] {
    return this.received.filter(
      request => request.method === method && request.path === path,
    );
  }

  /** Holds one reading at a value, live and in the log; by default from now on. */
  setReading(
    key: string,
    value: number | null,
    {from = this.site.now(), to = Infinity} = {},
  ): void {
    this.recorder.pin({key, value, from, to});
  }

  /** Replaces the live readings and leaves the log alone; null undoes it. */
  setReadings(readings: Reading[] | null): void {
    this.liveReadings = readings;
  }

  readings(time = this.site.now()): Reading[] {
    return this.liveReadings ?? this.recorder.readingsAt(time);
  }

  /** Adds a file, or replaces the one of that name. */
  putFile(
    name: string,
    content: string | Uint8Array,
    modifiedAt = this.site.now(),
  ): void {
    const bytes = typeof content === 'string' ? bytesOf(content) : content;
    this.ownFiles.set(name, {name, bytes, modifiedAt});
  }

  /** Serves these files and no others. */
  setFiles(files: Record<string, string | Uint8Array>): void {
    this.servesLogs = false;
    this.extras = [];
    this.ownFiles.clear();
    for (const [name, content] of Object.entries(files)) {
      this.putFile(name, content);
    }
  }

  files(): ServedFile[] {
    const {recorder, site} = this;
    this.extras ??= extraFiles(this.serial, recorder, site.epoch);
    const generated = [
      ...(this.servesLogs ? recorder.monthlyLogs(site.now()) : []),
      ...this.extras,
      ...(this.faults.oddFileNames ? oddlyNamedFiles(recorder) : []),
    ];
    return [
      ...generated.filter(({name}) => !this.ownFiles.has(name)),
      ...this.ownFiles.values(),
    ];
  }
}
