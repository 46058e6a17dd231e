import type {AppContext} from 'runtime/context';
import {startBackgroundDiscovery} from './background';
import {createBrowser, type Browser} from './browser';
import {followAddresses} from './follow';

declare module 'runtime/context' {
  interface Services {
    discovery: Browser;
  }
}

/** Browses mDNS for the whole app, and keeps saved devices' addresses current. */
export function createDiscoveryService(app: AppContext): Browser {
  const browser = createBrowser(app);
  followAddresses(app, browser);
  startBackgroundDiscovery(app, browser);
  return browser;
}
