import type {Platform} from 'platform/contracts';
import {followLink, isSafeUrl, MOST_REDIRECTS, redirectOf} from 'tools/links';
import {fail, ok} from 'tools/result';
import type {JobOptions} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Result} from 'types';
import {z} from 'zod';
import {withDeadline} from './deadline';
import {downloadWhole} from './download';
import type {CallFailure, Reply} from './failure';
import {readJson, send} from './http';
import {listOf} from './replies';

const CATALOG_MS = 10 * SECOND;
const MAX_NOTES_LENGTH = 10_000;
/** The whole binary is held in memory while it is sent. */
const MAX_FIRMWARE_BYTES = 32_000_000;

/** A release with a bad address or hash still counts as the latest, and fails when it is fetched. */
const releaseSchema = z.object({
  family: z.string(),
  model: z.string(),
  version: z.string().max(200),
  url: z.string().nullable().catch(null),
  sha256: z.string().trim().toLowerCase().catch(''),
  sizeBytes: z.number().int().min(0).catch(0),
  notes: z
    .string()
    .trim()
    .catch('')
    .transform(notes => notes.slice(0, MAX_NOTES_LENGTH)),
});
/** Its `url` is null where the catalog gave none that is safe to fetch. */
export type Release = z.infer<typeof releaseSchema>;

/** Follows redirects here, because the phone's HTTP client follows none. */
const readCatalog = (
  {http, network}: Pick<Platform, 'http' | 'network'>,
  firstUrl: string,
  signal?: AbortSignal,
) =>
  withDeadline<Release[]>(CATALOG_MS, signal, async deadline => {
    for (let url = firstUrl, redirects = 0; ; redirects++) {
      const reply = await send(http, deadline, {url: network.internetUrl(url)});
      const next =
        redirects < MOST_REDIRECTS &&
        redirectOf(url, reply.status, reply.location);
      if (!next) {
        const listed = readJson(reply, listOf(releaseSchema));
        return listed.ok
          ? ok(
              listed.value.map(release => ({
                ...release,
                url: followLink(url, release.url ?? ''),
              })),
            )
          : listed;
      }
      url = next;
    }
  });

/** Every release in the build's catalog. Never throws. */
export async function fetchCatalog(
  platform: Pick<Platform, 'build' | 'http' | 'network'>,
  signal?: AbortSignal,
): Promise<Result<Release[], CallFailure | 'noCatalog'>> {
  try {
    const url = await platform.build.catalogUrl();
    return url !== null && isSafeUrl(url)
      ? await platform.network.withInternet(() =>
          readCatalog(platform, url, signal),
        )
      : fail('noCatalog');
  } catch {
    return fail({reason: 'unreachable'});
  }
}

/** Downloads a release's binary and gives its length. The caller checks the hash. */
export async function downloadRelease(
  {disk, network}: Pick<Platform, 'disk' | 'network'>,
  {url, sizeBytes}: {url: string; sizeBytes: number},
  job: JobOptions & {path: string},
): Reply<number> {
  if (sizeBytes > MAX_FIRMWARE_BYTES) {
    return fail({reason: 'tooLarge'});
  }
  const size = await network.withInternet(() =>
    downloadWhole(disk, async () => network.internetUrl(url), {
      ...job,
      listedBytes: sizeBytes,
    }),
  );
  return size.ok && size.value > MAX_FIRMWARE_BYTES
    ? fail({reason: 'tooLarge'})
    : size;
}
