import {z} from 'zod';

/** A serial is used as a key, so it may not shadow what every object has. */
export const serialSchema = z
  .string()
  .min(1)
  .max(64)
  // eslint-disable-next-line no-control-regex
  .refine(text => !/[\x00-\x1f\x7f]/.test(text) && !(text in Object.prototype));

const label = z.string().max(200);
const MAX_READINGS = 64;

/** A list in which one bad entry does not spoil the others. */
export const listOf = <Entry>(entry: z.ZodType<Entry>) =>
  z
    .array(entry.nullable().catch(null))
    .transform(items => items.filter(item => item !== null));

/** Epoch seconds reach this in the year 5138, and milliseconds passed it in 1973. */
const FIRST_EPOCH_MS = 1e11;

const moment = z
  .union([
    z.string().transform(Date.parse),
    z.number().transform(n => (n < FIRST_EPOCH_MS ? n * 1000 : n)),
  ])
  .pipe(z.number().min(0).max(8e15))
  .nullable()
  .catch(null);

export const infoSchema = z.object({
  serial: serialSchema,
  family: label,
  model: label.catch(''),
  fw: label.catch(''),
  name: label.catch(''),
});
export type DeviceInfo = z.infer<typeof infoSchema>;

const readingSchema = z
  .object({
    key: label.min(1),
    label: label.catch(''),
    value: z
      .union([
        z.number(),
        z.boolean().transform(Number),
        z.string().trim().min(1).transform(Number).pipe(z.number()),
      ])
      .nullable()
      .catch(null),
    unit: label.catch(''),
  })
  .transform(reading => ({...reading, label: reading.label || reading.key}));
/** A `value` of null is "no reading". */
export type Reading = z.infer<typeof readingSchema>;

export const statusSchema = z
  .object({
    deviceId: label.min(1).nullish(),
    rssi: z.number().min(-127).max(-1).nullable().catch(null),
    power: z.enum(['mains', 'battery']).nullable().catch(null),
    batteryPct: z.number().min(0).max(100).nullable().catch(null),
    readings: listOf(readingSchema).nullable().catch(null),
    readingAt: moment,
    wifiState: z
      .enum([
        'idle',
        'connecting',
        'connected',
        'wrong_password',
        'no_ap',
        'failed',
      ])
      .nullable()
      .catch(null),
  })
  .refine(({readings, wifiState}) => readings !== null || wifiState !== null)
  .transform(status => ({
    ...status,
    readings: [
      ...new Map(status.readings?.map(one => [one.key, one])).values(),
    ].slice(0, MAX_READINGS),
  }));
export type DeviceStatus = z.infer<typeof statusSchema>;

export const networksSchema = listOf(
  z.object({
    ssid: label,
    rssi: z.number().catch(-100),
    secure: z.boolean().catch(true),
  }),
);
export type SeenNetwork = z.infer<typeof networksSchema>[number];

/** A URL would resolve dots to another path, and cannot hold half a character. */
const canBeAskedFor = (name: string) =>
  !/^\.{0,2}$/.test(name) && !/[\ud800-\udfff]/u.test(name);

export const filesSchema = listOf(
  z.object({
    name: z.string().max(255).refine(canBeAskedFor),
    type: z.enum(['csv', 'json', 'txt', 'pdf', 'bin']).catch('bin'),
    sizeBytes: z.number().int().min(0),
    modifiedAt: moment,
  }),
);
export type RemoteFile = z.infer<typeof filesSchema>[number];

export const otaStatusSchema = z.object({
  state: label,
  progress: z.number().min(0).max(100).nullable().catch(null),
});
export type OtaStatus = z.infer<typeof otaStatusSchema>;
