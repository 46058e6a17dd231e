import type {Release} from 'protocol/catalog';
import type {DeviceStatus} from 'protocol/replies';
import parse from 'semver/functions/parse';

const MIN_BATTERY_PCT = 30;

/** Semver, where a `v` and missing parts are forgiven: `v1.3` is 1.3.0. */
function readVersion(text: string) {
  const [, major, minor = '.0', patch = '.0', tail = ''] =
    /^v?(\d+)(\.\d+)?(\.\d+)?([-+].+)?$/i.exec(text.trim()) ?? [];
  return major ? parse(major + minor + patch + tail, {loose: true}) : null;
}

/** Above zero if `one` is newer, and null if either cannot be read. */
export function compareVersions(one: string, other: string): number | null {
  const [first, second] = [readVersion(one), readVersion(other)];
  return first && second && first.compare(second);
}

export const isSameVersion = (one: string, other: string) =>
  compareVersions(one, other) === 0;

interface Hardware {
  family: string;
  model: string;
}

export const isMadeFor = (release: Release, {family, model}: Hardware) =>
  release.family.toLowerCase() === family.toLowerCase() &&
  release.model === model;

type Offer =
  | {kind: 'notListed'}
  | {kind: 'update' | 'upToDate' | 'unknownVersion'; latest: Release};

export function offerFor(
  device: Hardware & {firmwareVersion: string},
  releases: readonly Release[],
): Offer {
  const [latest] = releases
    .filter(one => isMadeFor(one, device) && readVersion(one.version))
    .sort((one, other) => compareVersions(other.version, one.version) ?? 0);
  if (!latest) {
    return {kind: 'notListed'};
  }
  const lead = compareVersions(latest.version, device.firmwareVersion);
  if (lead === null) {
    return {kind: 'unknownVersion', latest};
  }
  return {kind: lead > 0 ? 'update' : 'upToDate', latest};
}

/** Why a device may lose power during an update. One that gives a charge and no source is on battery. */
export function batteryBlock({
  power,
  batteryPct,
}: Pick<DeviceStatus, 'power' | 'batteryPct'>) {
  if (power === 'mains') {
    return undefined;
  }
  if (batteryPct === null) {
    return power === 'battery' ? 'batteryUnknown' : undefined;
  }
  return batteryPct < MIN_BATTERY_PCT ? 'batteryLow' : undefined;
}
