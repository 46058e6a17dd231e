/** One small interface for each job that the phone or the browser host does. */
import type {ReactNode} from 'react';
import type {Region} from 'tools/region';
import type {JobOptions} from 'tools/steps';
import type {Address, Result, Unsubscribe} from 'types';

/** Small values that survive a restart. */
export interface KeyValueStorage {
  keys(): Promise<string[]>;
  /** Missing keys are left out. */
  read(keys: string[]): Promise<Record<string, string>>;
  /** Writes all entries or none. */
  write(entries: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface DiskEntry {
  name: string;
  isFolder: boolean;
  size: number;
}

export interface DownloadReply {
  status: number;
  /** The length that the server announced, if it did. */
  announcedBytes: number | null;
}

/**
 * The app's folder. Paths are relative and use `/`. Writing creates missing
 * folders. A failed call rejects, and a failed write may leave part of its bytes.
 */
export interface Disk {
  /** Reads the file, or up to `length` bytes from `start`. Rejects if it is missing. */
  read(path: string, start?: number, length?: number): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if the target exists, as iOS does. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** A file's length, or null if it is missing. */
  size(path: string): Promise<number | null>;
  /** A missing folder is empty. */
  list(folder: string): Promise<DiskEntry[]>;
  freeBytes(): Promise<number>;
  /** Lower-case hex. */
  sha256(path: string): Promise<string>;
  /** The file as the `data` of a request. On a phone its bytes stay outside JavaScript. */
  asRequestBody(path: string): Promise<object>;
  /**
   * Streams a URL to a file. Resolves for any HTTP status, and may resolve for
   * a body that ended early. Rejects when the link fails, and at once when the
   * signal fires. Progress has a total of 0 where none was announced. The caller
   * checks the length, watches for stalls and deletes what is left.
   */
  download(url: string, path: string, job: JobOptions): Promise<DownloadReply>;
}

/** A resolved `_mondev._tcp` service, as the system gave it. */
export interface ServiceRecord {
  name: string;
  hostname: string | null;
  port: number;
  /** IPv4 and IPv6 in any order; may be empty. */
  addresses: string[];
  txt: Record<string, string>;
}

export interface BrowseOptions {
  /** A person is waiting, so every means is worth trying if nothing answers. */
  thorough: boolean;
}

export interface Mdns {
  /**
   * Browses afresh until stopped; the app keeps one browse at a time. A service
   * may be reported many times, and a report does not prove that it is there.
   */
  browse(
    onRecord: (record: ServiceRecord) => void,
    options?: BrowseOptions,
  ): Unsubscribe;
}

export type JoinFailure =
  | 'locationDenied'
  | 'locationOff'
  | 'wifiOff'
  /** The OS declined, or could not find or enter the network. */
  | 'refused'
  /** This host cannot join networks, so the person must. */
  | 'byHandOnly';

/** The device's own setup access point. */
export interface Wifi {
  /**
   * Asks for what permission it needs, joins, and binds the app's traffic to
   * that network. Success does not prove that the link is up.
   */
  join(ssid: string, key: string): Promise<Result<void, JoinFailure>>;
  /** Binds the app's traffic to the network that the person joined by hand. */
  adopt(ssid: string): Promise<void>;
  /**
   * Where the device may be on the network joined now, likeliest first. Empty
   * when the phone is known to be off `ssid`, or has no address yet.
   */
  accessPointAddresses(ssid: string): Promise<Address[]>;
  /** Leaves and unbinds, also during a join or after a failed one. Never rejects. */
  leave(ssid: string): Promise<void>;
  /** The phone's Wi-Fi network, where the OS tells without a prompt. */
  currentSsid(): Promise<string | null>;
}

export interface NetworkState {
  onWifi: boolean;
  /** The phone's IPv4 address and mask on Wi-Fi, where known. */
  ip: string | null;
  subnet: string | null;
}

export interface Network {
  current(): Promise<NetworkState>;
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
  /** The origin that reaches a device: itself on a phone, a relay in a browser. */
  deviceOrigin(address: Address): Promise<string>;
  /** The URL that reaches a catalog or firmware URL. */
  internetUrl(url: string): string;
  /** Runs a job that needs the internet, while the app is not bound to Wi-Fi. */
  withInternet<Value>(job: () => Promise<Value>): Promise<Value>;
}

export type SettingsPage =
  'app' | 'wifi' | 'location' | 'battery' | 'doNotDisturb' | 'sound';

export interface Permissions {
  /** Whether the camera may be used. Never prompts. */
  hasCamera(): Promise<boolean>;
  /** Prompts if the OS still allows a prompt. */
  askCamera(): Promise<boolean>;
  /** Whether this host has settings that the app can open. */
  canOpenSettings: boolean;
  /** Whether the OS can silently deny the local network, as iOS does. */
  guardsLocalNetwork: boolean;
  openSettings(page: SettingsPage): Promise<void>;
}

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The device that a tap opens. Empty for none. */
  serial: string;
  /** The name of a screen, one with no parameters, that a tap opens in place of a device. */
  screen?: string;
  /** The title of a button on the notice, where the system has those. */
  action?: string;
}

export type Tap = Pick<Notice, 'serial' | 'screen'>;

/** Local alerts. Showing and scheduling do nothing while they are denied. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  ask(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  /** On a phone the notice is shown even if the app is closed by then. */
  schedule(notice: Notice, at: number): Promise<void>;
  /** Those that are still to come, also from an earlier run. */
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(listener: (tap: Tap) => void): Unsubscribe;
  /** Reports the id of a notice whose button was pressed. */
  onAction(listener: (id: string) => void): Unsubscribe;
}

/** Keeps the app running with its screen off, behind a notification that stays. */
export interface BackgroundService {
  /** Starts it afresh, and resolves once it runs. Call only while the app is on screen. The system may end it unannounced. */
  start(status: Pick<Notice, 'title' | 'body'>): Promise<void>;
  /** Tells of each start, also the system's own after it has killed the app. */
  onStart(listener: () => void): Unsubscribe;
  update(status: Pick<Notice, 'title' | 'body'>): Promise<void>;
  stop(): Promise<void>;
  /** Whether battery optimisation lets the system end it. */
  isRestricted(): Promise<boolean>;
}

/** An alarm sound, which a phone plays also when its ringer is silent. */
export interface Siren {
  /** Resolves once it sounds, with what stops it. */
  start(): Promise<Unsubscribe>;
}

/** Copies a file from another app to `path`, and gives its name. Null if the person chose none. */
export type IncomingFile = (path: string) => Promise<string | null>;

/** Hands files in the app's folder to other apps, and takes files from them. */
export interface Sharing {
  /** Resolves with false when the person dismisses the sheet. */
  share(path: string, mimeType: string): Promise<boolean>;
  /** Opens the system's viewer. Rejects when there is none for the file. */
  view(path: string, mimeType: string): Promise<void>;
  /** Asks the person for a file. */
  pick: IncomingFile;
  /** Tells of each file sent by "Open with", also the one that opened the app. */
  onFileOpened(listener: (file: IncomingFile) => void): Unsubscribe;
}

export interface AppState {
  /** Whether the app is on screen. */
  isActive(): boolean;
  onChange(listener: (active: boolean) => void): Unsubscribe;
}

export interface Feedback {
  /** Keeps the screen on until every holder has let go. */
  keepAwake(): Unsubscribe;
  vibrate(): void;
}

export interface HttpRequest {
  url: string;
  method?: 'POST';
  headers?: Record<string, string>;
  /** Sent as JSON, unless it is from `asRequestBody` and has a `Content-Type` header. */
  data?: object;
  signal: AbortSignal;
  onUploadProgress?(event: {loaded: number}): void;
  onDownloadProgress?(event: {loaded: number; total?: number}): void;
}

export interface HttpReply {
  status: number;
  /** Where a redirect points; empty for any other reply. */
  location: string;
  data: string;
}

export interface Http {
  /** Resolves for any status, and follows no redirect. Rejects when the link fails or the signal fires. */
  request(request: HttpRequest): Promise<HttpReply>;
}

export interface Build {
  version: string;
  /** Marks every PDF and backup of an app whose devices are not real. */
  watermark?: string;
  /** The firmware catalog's address, if the build has one. */
  catalogUrl(): Promise<string | null>;
  /** A file of `assets/fonts`, for reports. */
  font(name: 'Roboto-Regular' | 'Roboto-Bold'): Promise<Uint8Array>;
}

export interface Platform {
  storage: KeyValueStorage;
  disk: Disk;
  mdns: Mdns;
  wifi: Wifi;
  network: Network;
  permissions: Permissions;
  notifier: Notifier;
  sharing: Sharing;
  appState: AppState;
  feedback: Feedback;
  /** Only Android has one. */
  background: BackgroundService | null;
  siren: Siren;
  http: Http;
  build: Build;
  /** The phone's habits as they are set now. */
  readRegion(): Region;
  /** Tells of each failure that no call could reject with. */
  onFailure(listener: (doing: string, error: unknown) => void): Unsubscribe;
}

/** Props of `platform/CodeCamera`, a rear camera view that fills its parent. */
export interface CodeCameraProps {
  /** The camera is released while this is false. */
  active: boolean;
  torch: boolean;
  /** Called for every frame that holds a QR code, so expect repeats. */
  onCode(text: string): void;
  onReady(camera: {hasTorch: boolean}): void;
  /** There is no camera, or it would not start. */
  onUnavailable(): void;
}

/** Props of `platform/PickerButton`. A date is `2027-01-06`, a time is `14:30`, and none is empty. */
export interface PickerButtonProps {
  mode: 'date' | 'time';
  value: string;
  /** Where the picker opens while there is no value. */
  initial: string;
  /** For dates only. */
  min?: string;
  max?: string;
  onChange(value: string): void;
  /** These three are for screen readers. */
  label: string;
  shown: string;
  hint?: string;
  dark: boolean;
  children: ReactNode;
  /** iOS has no dialog for its picker, so the caller gives it one. */
  renderSheet(picker: ReactNode, close: (isKept: boolean) => void): ReactNode;
}
