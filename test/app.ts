import {devices} from 'devices/state';
import {startApp} from 'app/startApp';
import {startSite} from '../standin';
import {createNodePlatform} from './nodePlatform';

const cleanUps = [];

/** Runs after the test, last added first. */
export const afterTest = cleanUp => cleanUps.push(cleanUp);

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

/** A stand-in site that closes with the test. */
export async function startTestSite(options = undefined) {
  const site = await startSite(options);
  afterTest(() => site.close());
  return site;
}

/** The real app on a stand-in site. With `polling: false`, the test feeds it by hand. */
export async function startTestApp(options = {}) {
  const site = options.site ?? (await startTestSite());
  const platform =
    options.platform ??
    Object.assign(createNodePlatform(site, options.stored), options.adapters);
  const running = await startApp(platform);
  afterTest(running.stop);
  if (options.polling === false) {
    running.app.services.poller.pause();
  }
  return {
    ...running,
    site,
    platform,
    /** Stops this app and starts another on what it stored. */
    async restart() {
      await running.app.services.storage.save();
      running.stop();
      return startTestApp({
        ...options,
        site,
        platform: createNodePlatform(site, platform),
      });
    },
    /** Adds a stand-in to the site and to the saved devices. */
    async addSaved(deviceOptions) {
      const standIn = await site.add(deviceOptions);
      const {serial, name, family, model, fw, address} = standIn;
      running.app.dispatch(
        devices.put(serial, {
          id: serial,
          name,
          family,
          model,
          firmwareVersion: fw,
          ip: address.host,
          port: address.port,
          hostname: null,
          lastSeenAt: null,
          addedAt: Date.now(),
          setupSsid: null,
        }),
      );
      return standIn;
    },
  };
}

/** Waits, in real time, until `check` stops throwing. */
export async function eventually(check, limitMs = 20000) {
  const deadline = performance.now() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, 10));
    }
  }
}
