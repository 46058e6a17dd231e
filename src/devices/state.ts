import {
  createAction,
  createReducer,
  isAnyOf,
  type StateFromReducersMapObject,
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
});
export type Placement = z.infer<typeof placementSchema>;

/** Where each device is. */
export const placements = defineTable({
  name: 'placements',
  version: 1,
  schema: placementSchema,
  merge: (mine: Placement, {site, note}: Placement): Placement => ({
    ...(site && {site}),
    ...(note && {note}),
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

const statuses = createReducer(
  {} as Record<string, LiveStatus | undefined>,
  builder =>
    builder
      .addCase(statusReceived, (state, {payload}) => {
        state[payload.serial] = payload.status;
      })
      .addCase(deviceRemoved, (state, {payload}) => {
        delete state[payload.serial];
      }),
);

/** Each device's latest sign of life since the app started. */
const heardAt = createReducer(
  {} as Record<string, number | undefined>,
  builder =>
    builder
      .addCase(statusReceived, (state, {payload}) => {
        state[payload.serial] = payload.status.receivedAt;
      })
      .addCase(transferMoved, (state, {payload}) => {
        state[payload.serial] = payload.at;
      })
      .addCase(deviceRemoved, (state, {payload}) => {
        delete state[payload.serial];
      }),
);

/** Whether each device is online; undefined until that is known. */
const presence = createReducer(
  {} as Record<string, boolean | undefined>,
  builder =>
    builder
      .addCase(statusReceived, (state, {payload}) => {
        state[payload.serial] = true;
      })
      .addCase(presenceChanged, (state, {payload}) => {
        state[payload.serial] = payload.online;
      })
      .addCase(presenceForgotten, (state, {payload}) => {
        payload.forEach(serial => delete state[serial]);
      })
      .addCase(deviceRemoved, (state, {payload}) => {
        delete state[payload.serial];
      }),
);

/** The devices whose last poll failed, and why. They may still count as online. */
const misses = createReducer(
  {} as Record<string, CallFailure['reason'] | undefined>,
  builder =>
    builder
      .addCase(pollMissed, (state, {payload}) => {
        state[payload.serial] = payload.reason;
      })
      .addMatcher(
        isAnyOf(statusReceived, deviceRemoved),
        (state, {payload}) => {
          delete state[payload.serial];
        },
      ),
);

/** When a device last answered, or null if it never has. */
export const selectLastSeenAt = (state: RootState, serial: string) =>
  state.heardAt[serial] ?? devices.one(state, serial)?.lastSeenAt ?? null;

/** The signal and power that a device last reported, also before a restart. */
export const selectLastHealth = (state: RootState, serial: string) =>
  state.statuses[serial] ?? lastHealth.one(state, serial);

/** The devices that have answered on the network that the phone is on. They tell which site is here. */
const answeredHere = createReducer(
  {} as Record<string, true | undefined>,
  builder =>
    builder
      .addCase(statusReceived, (state, {payload}) => {
        state[payload.serial] = true;
      })
      .addCase(deviceRemoved, (state, {payload}) => {
        delete state[payload.serial];
      })
      .addCase(networkChanged, () => ({})),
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
  heardAt,
  presence,
  misses,
};
export const tables = [devices, lastHealth, sites, placements];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
