/** Web addresses that the firmware catalog leads to. By pattern, because React Native's `URL` takes almost any text. */
import {isIpv4} from './address';

export const MOST_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

const WEB_URL =
  /^(https?:\/\/([a-z\d.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(\/[^?#\s\\]*)?([?#][^\s\\]*)?$/i;

export const isHttps = (url: string) => /^https:/i.test(url);

/** HTTPS, or plain HTTP to loopback. */
export function isSafeUrl(url: string): boolean {
  const host = WEB_URL.exec(url)?.[2].toLowerCase();
  return (
    host !== undefined &&
    (isHttps(url) ||
      ['localhost', '[::1]'].includes(host) ||
      (isIpv4(host) && host.startsWith('127.')))
  );
}

function resolve(base: string, link: string): string {
  const [, origin, , path = '/'] = WEB_URL.exec(base) ?? [];
  if (/^[a-z][a-z\d+.-]*:/i.test(link)) {
    return link;
  }
  if (link.startsWith('/')) {
    return (link.startsWith('//') ? 'https:' : origin) + link;
  }
  const kept = link.startsWith('?') ? path.length : path.lastIndexOf('/') + 1;
  return origin + path.slice(0, kept) + link;
}

/** Where a link in the reply from `base` leads, if that is safe. HTTPS leads only to HTTPS. */
export function followLink(base: string, link: string): string | null {
  const url = resolve(base, link.trim().replaceAll(' ', '%20'));
  return link.trim() && isSafeUrl(url) && (isHttps(url) || !isHttps(base))
    ? url
    : null;
}

/** Where a reply from `url` redirects to, if it does and that is safe. */
export const redirectOf = (url: string, status: number, location = '') =>
  REDIRECTS.includes(status) ? followLink(url, location) : null;
