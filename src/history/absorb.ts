/** Keeps storage in step with new rows: a file takes in the stored versions of itself. */
import {concatBytes} from '@noble/hashes/utils.js';
import {beginsWith, compare, waysToJoin} from 'analysis/history/versions';
import {runInSlices} from 'tools/steps';
import {
  bytesPath,
  byPrecedence,
  spanOf,
  type Catalog,
  type Origin,
  type Source,
} from './catalog';
import {checkBytes, readVersion, type Version} from './derive';

/** A joined file is read again at every sync, so past this and twice the device's file a new one begins. */
const JOINED_SPARE_BYTES = 1_000_000;
/** Versions that cannot be joined all stay, and must not make every sync slower. */
const MOST_RELATIVES = 4;

interface Arrival {
  origin: Origin;
  version: Version;
}

function relativesOf(catalog: Catalog, {origin, version: {facts}}: Arrival) {
  const {first, last} = spanOf(facts);
  const isRelative = (source: Source) => {
    const span = spanOf(source);
    if (
      source.joined &&
      source.length > 2 * facts.length + JOINED_SPARE_BYTES
    ) {
      return false;
    }
    return source.name === origin.name
      ? first > last ||
          span.first > span.last ||
          (span.first <= last && span.last >= first)
      : span.first === first && first <= last;
  };
  return [...catalog.sources.values()]
    .filter(isRelative)
    .sort(byPrecedence)
    .slice(-MOST_RELATIVES)
    .reverse();
}

/** One file with every row of both, if there is one: either of them, or the two spliced. */
async function unite(
  catalog: Catalog,
  earlier: Version,
  later: Version,
  signal?: AbortSignal,
): Promise<Version | undefined> {
  // Rows can be compared in either date order while the person has not said which.
  const comparable = async (version: Version) =>
    version.facts.problem?.reason === 'dateOrderUnknown'
      ? readVersion(catalog, version.bytes, signal, 'dmy')
      : version;
  const parts = [await comparable(earlier), await comparable(later)];
  const relation = await runInSlices(
    compare(parts[1].contents, parts[0].contents),
    {signal},
  );
  // In one file both values would count; between two, the later wins.
  if (relation === 'disagrees' || parts.some(({facts}) => facts.problem)) {
    return undefined;
  }
  const holdsBoth = async (version: Version) => {
    if (
      version.facts.problem &&
      !(earlier.facts.problem && later.facts.problem)
    ) {
      return false;
    }
    const whole = await comparable(version);
    for (const {contents} of parts) {
      if (
        contents !== whole.contents &&
        (await runInSlices(compare(whole.contents, contents), {signal})) !==
          'holdsAll'
      ) {
        return false;
      }
    }
    return true;
  };
  for (const version of [later, earlier]) {
    if (await holdsBoth(version)) {
      return version;
    }
  }
  for (const way of await runInSlices(waysToJoin(earlier.bytes, later.bytes), {
    signal,
  })) {
    const version = await readVersion(catalog, concatBytes(...way), signal);
    if (await holdsBoth(version)) {
      return version;
    }
  }
  return undefined;
}

export const laterDate = (a: number | null, b: number | null) =>
  a === null || b === null ? (a ?? b) : Math.max(a, b);

async function combine(
  catalog: Catalog,
  arrival: Arrival,
  source: Source,
  signal?: AbortSignal,
): Promise<Arrival | undefined> {
  const {origin, version} = arrival;
  const {disk} = catalog.app.platform;
  const bytes = await disk.read(bytesPath(catalog, source.sha256));
  const modifiedAt = laterDate(origin.modifiedAt, source.modifiedAt);
  const from = ({name, joined}: Origin, kept: Version) => ({
    origin: {name, modifiedAt, joined},
    version: kept,
  });
  const grew = (longer: Uint8Array, shorter: Uint8Array) =>
    runInSlices(beginsWith(longer, shorter), {signal});

  if (
    (!version.facts.problem || source.problem) &&
    (await grew(version.bytes, bytes))
  ) {
    return from(origin, version);
  }
  if (
    (!source.problem || version.facts.problem) &&
    (await grew(bytes, version.bytes))
  ) {
    return from(source, await readVersion(catalog, bytes, signal));
  }
  if (source.name !== origin.name) {
    return undefined;
  }
  const stored = await readVersion(catalog, bytes, signal);
  const united = await ((source.modifiedAt ?? 0) > (origin.modifiedAt ?? 0)
    ? unite(catalog, version, stored, signal)
    : unite(catalog, stored, version, signal));
  const joined =
    united === version ? origin.joined : united !== stored || source.joined;
  return united && from({...origin, joined}, united);
}

/** A source whose bytes were damaged gives way to a fresh copy that spans it. */
function standsInFor({origin, version}: Arrival, lost: Source) {
  const {first, last} = spanOf(version.facts);
  return (
    origin.name === lost.name &&
    first <= spanOf(lost).first &&
    last >= spanOf(lost).last
  );
}

/** What to store for a file that has come, and the sources that this makes needless. */
export async function absorb(
  catalog: Catalog,
  arrival: Arrival,
  signal?: AbortSignal,
) {
  const replaces: Source[] = [];
  let kept = arrival;
  for (const source of relativesOf(catalog, arrival)) {
    const combined = (await checkBytes(catalog, source))
      ? await combine(catalog, kept, source, signal)
      : standsInFor(kept, source) && kept;
    if (combined) {
      kept = combined;
      replaces.push(source);
    }
  }
  return {...kept, replaces};
}
