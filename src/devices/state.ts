import {
  createAction,
  createReducer,
  type Reducer,
  type StateFromReducersMapObject,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {CallFailure} from 'protocol/failure';
import {serialSchema, type DeviceStatus} from 'protocol/replies';
import type {RootState} from 'runtime/context';
import {DEVICE_PORT} from 'tools/address';
import {defineTable} from 'storage/table';
import {z} from 'zod';
import {networkChanged, onWifi} from './network';

export const MAX_NAME_LENGTH = 40;

const deviceSchema = z.object({
  /** The serial. */
  id: serialSchema,
  name: z.string().min(1),
  /** The person chose the name. */
  renamed: z.literal(true).optional(),
  family: z.string(),
  model: z.string(),
  firmwareVersion: z.string(),
  /** An IPv4 address, or a host name that the person typed. */
  ip: z.string().nullable(),
  port: z.number().int().default(DEVICE_PORT),
  hostname: z.string().nullable(),
  lastSeenAt: z.number().nullable(),
  addedAt: z.number(),
  setupSsid: z.string().nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const devices = defineTable({
  name: 'devices',
  version: 1,
  schema: deviceSchema,
  merge: (mine: Device, {name, renamed}: Device) =>
    renamed && !mine.renamed ? {...mine, name, renamed} : mine,
  take: (mine: Device, {name, renamed}: Device) =>
    renamed ? {...mine, name, renamed} : mine,
});

export const siteSchema = z.object({
  name: z.string(),
  address: z.string(),
  /** The number under which a vaccine programme knows the site. */
  programme: z.string(),
});
export type SiteDetails = z.infer<typeof siteSchema>;

/** By the site's id. */
export const sites = defineTable({
  name: 'sites',
  version: 1,
  schema: siteSchema,
});

const placementSchema = z.object({
  /** Left out for a device of the first site, until that is named. */
  site: z.string().optional(),
  /** It was added while its site did not answer, so it may be somewhere else. */
  unsure: z.literal(true).optional(),
  /** Its place, or any note. */
  note: z.string().optional(),
  /** The name that it had when it was removed, for reports of its time and for its return. */
  lastName: z.string().optional(),
});
export type Placement = z.infer<typeof placementSchema>;

/** Where each device is. */
export const placements = defineTable({
  name: 'placements',
  version: 1,
  schema: placementSchema,
  merge: (mine: Placement, {site, note, lastName}: Placement): Placement => ({
    ...(site && {site}),
    ...(note && {note}),
    ...(lastName && {lastName}),
    ...mine,
  }),
});

export const siteOpened = createAction<string>('sites/opened');

/** The site that the phone last came to, or that the person chose since. */
const openedSite = createReducer(null as string | null, builder =>
  builder.addCase(siteOpened, (_, {payload}) => payload),
);

/** A device's signal and power when its answers or our polling last stopped. */
export const lastHealth = defineTable({
  name: 'lastHealth',
  version: 1,
  schema: z.object({
    rssi: z.number().nullable(),
    power: z.enum(['mains', 'battery']).nullable(),
    batteryPct: z.number().nullable(),
  }),
});

/** A device's last good reply. Its readings are raw: see `history/readings`. */
export interface LiveStatus extends Omit<
  DeviceStatus,
  'deviceId' | 'readingAt'
> {
  /** The phone's clock when the reply came. */
  receivedAt: number;
  /** The device's `readingAt`, or `receivedAt` where that is missing or plainly wrong. */
  readingAt: number;
  clockIsWrong: boolean;
}

/** A reply that is known to come from this serial. */
export const statusReceived = createAction<{
  serial: string;
  status: LiveStatus;
}>('status/received');

/** A download or an upload moved, which shows that the device is there. */
export const transferMoved = createAction<{serial: string; at: number}>(
  'status/transferMoved',
);

export const presenceChanged = createAction<{serial: string; online: boolean}>(
  'status/presenceChanged',
);

/** After time in the background, these may or may not still be online. */
export const presenceForgotten = createAction<string[]>(
  'status/presenceForgotten',
);

export const pollMissed = createAction<{
  serial: string;
  reason: CallFailure['reason'];
}>('status/pollMissed');

/** Follows a device's removal. Its records go too only where the person chose that. */
export const deviceRemoved = createAction<{
  serial: string;
  withRecords: boolean;
}>('devices/removed');

type BySerial<Value> = Record<string, Value | undefined>;

/** Undefined takes the device out. */
function withValue<Value>(
  state: BySerial<Value>,
  serial: string,
  value: Value | undefined,
): BySerial<Value> {
  if (state[serial] === value) {
    return state;
  }
  const next = {...state, [serial]: value};
  if (value === undefined) {
    delete next[serial];
  }
  return next;
}

const without = <Value>(state: BySerial<Value>, serials: string[]) =>
  serials.reduce((rest, serial) => withValue(rest, serial, undefined), state);

/**
 * A value for each saved device. Every poll passes these reducers, and an Immer
 * draft would walk through all devices each time.
 */
const bySerial =
  <Value>(
    onStatus: (status: LiveStatus) => Value | undefined,
    onOther?: (
      state: BySerial<Value>,
      action: UnknownAction,
    ) => BySerial<Value>,
  ): Reducer<BySerial<Value>> =>
  (state = {}, action) => {
    if (statusReceived.match(action)) {
      const {serial, status} = action.payload;
      return withValue(state, serial, onStatus(status));
    }
    return deviceRemoved.match(action)
      ? withValue(state, action.payload.serial, undefined)
      : (onOther?.(state, action) ?? state);
  };

const statuses = bySerial(status => status);

/** When a transfer last moved, if that was after the device's last status. */
const movedAt = bySerial<number>(
  () => undefined,
  (state, action) =>
    transferMoved.match(action)
      ? withValue(state, action.payload.serial, action.payload.at)
      : state,
);

/** Whether each device is online; undefined until that is known. */
const presence = bySerial<boolean>(
  () => true,
  (state, action) => {
    if (presenceForgotten.match(action)) {
      return without(state, action.payload);
    }
    return presenceChanged.match(action)
      ? withValue(state, action.payload.serial, action.payload.online)
      : state;
  },
);

/** The devices whose last poll failed, and why. They may still count as online. */
const misses = bySerial<CallFailure['reason']>(
  () => undefined,
  (state, action) =>
    pollMissed.match(action)
      ? withValue(state, action.payload.serial, action.payload.reason)
      : state,
);

/** When a device last answered, or null if it never has. */
export const selectLastSeenAt = (state: RootState, serial: string) =>
  state.movedAt[serial] ??
  state.statuses[serial]?.receivedAt ??
  devices.one(state, serial)?.lastSeenAt ??
  null;

/** The signal and power that a device last reported, also before a restart. */
export const selectLastHealth = (state: RootState, serial: string) =>
  state.statuses[serial] ?? lastHealth.one(state, serial);

/** The phone is no longer where these devices are. */
export const siteLeft = createAction<string[]>('sites/left');

/** The devices that have answered on the network that the phone is on. They tell which site is here. */
const answeredHere = bySerial<true>(
  () => true,
  (state, action) => {
    if (siteLeft.match(action)) {
      return without(state, action.payload);
    }
    return networkChanged.match(action) ? {} : state;
  },
);

export const backgroundPollingChanged = createAction<boolean>(
  'status/backgroundPollingChanged',
);

/** The app is off screen, and goes on polling slowly. */
const pollsInBackground = createReducer(false, builder =>
  builder.addCase(backgroundPollingChanged, (_, {payload}) => payload),
);

export const reducers = {
  onWifi,
  answeredHere,
  pollsInBackground,
  devices: devices.reducer,
  lastHealth: lastHealth.reducer,
  sites: sites.reducer,
  placements: placements.reducer,
  openedSite,
  statuses,
  movedAt,
  presence,
  misses,
};
export const tables = [devices, lastHealth, sites, placements];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
