import {randomInt} from 'node:crypto';
import {Site, type SiteOptions as SimulatorOptions} from 'simulator';
import {startResponder} from './mdns';
import {sockets} from './wire';

export interface SiteOptions extends Omit<SimulatorOptions, 'router'> {
  /** Also advertises by real mDNS. */
  mdns?: boolean;
}

/** A simulated site behind real HTTP, and real mDNS if asked. */
export class StandInSite extends Site {
  private closeResponder?: () => Promise<void>;

  constructor(options: SiteOptions) {
    // Only Linux answers on every loopback address unasked.
    const host =
      options.host ?? (process.platform === 'linux' ? undefined : '127.0.0.1');
    // Sites that run side by side each take their own part of 127.0.0.0/8.
    const router = `127.${randomInt(16, 250)}.${randomInt(128, 255)}.${randomInt(1, 255)}`;
    super(sockets, {...options, host, router: host ?? router});
  }

  get speaksMdns(): boolean {
    return this.closeResponder !== undefined;
  }

  async speakMdns(): Promise<void> {
    const responder = await startResponder(this.router, () => this.adverts());
    const stopAnnouncing = this.onAdvert(responder.announce);
    this.closeResponder = () => {
      stopAnnouncing();
      return responder.close();
    };
  }

  override async close(): Promise<void> {
    await Promise.all([super.close(), this.closeResponder?.()]);
  }
}

export async function startSite(options: SiteOptions = {}) {
  const site = await new StandInSite(options).start();
  if (options.mdns) {
    await site.speakMdns();
  }
  return site;
}
