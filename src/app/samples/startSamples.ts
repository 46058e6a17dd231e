/** A second app, on a simulated site. It shares no state with the real one, which runs on. */
import {PRESETS} from 'analysis/coldChain';
import {setProfile} from 'coldChain';
import {devices, saveDevice} from 'devices';
import {syncNow} from 'history';
import type {AppContext} from 'runtime/context';
import {DirectLink, Site, TANK, type DeviceOptions} from 'simulator';
import {createSite} from 'sites';
import {selectSettings, settingsChanged} from 'storage/preferences';
import {strings} from 'strings';
import {saveTankSettings} from 'tanks';
import {startApp} from '../startApp';
import {HANDED_OVER, samplePlatform} from './platform';

const words = strings.samples;
const {names} = words;

const FRIDGE = PRESETS['vaccine-fridge'];

/** Each with the profiles of its probes. */
const DEVICES: [DeviceOptions, Record<string, typeof FRIDGE>?][] = [
  [
    {kind: 'fridge', name: names.vaccines, excursion: true},
    {temperature: FRIDGE},
  ],
  [
    {kind: 'fridge', name: names.pharmacy, batteryPct: 86},
    {temperature: FRIDGE},
  ],
  [
    {kind: 'fridge', name: names.twoProbes, freezer: true, rssi: -63},
    {fridge: FRIDGE, freezer: PRESETS['vaccine-freezer']},
  ],
  [{kind: 'tank', name: names.rain, logDays: 18, rssi: -68}],
  [
    {
      kind: 'tank',
      name: names.barn,
      logDays: 18,
      tankUnit: 'L',
      leakLitresPerHour: 8,
      batteryPct: 54,
    },
  ],
  [{kind: 'fridge', name: names.boxed, boxed: true, logDays: 0}],
];
const LOG_DAYS = 8;
/** Small, because JavaScript hashes it. */
const FIRMWARE_BYTES = 4096;

export type Samples = Awaited<ReturnType<typeof startSamples>>;

/** `tell` shows a person a short text. */
export async function startSamples(
  real: AppContext,
  tell: (text: string) => void,
) {
  const link = new DirectLink();
  const site = await new Site(link, {
    router: '10.0.200.1',
    recordLimit: 0,
    networks: [
      {ssid: words.wifi, password: '', rssi: -48},
      {
        ssid: words.otherWifi,
        password: 'not-our-network',
        rssi: -78,
        apart: true,
      },
    ],
    delays: {reply: 5, join: 1500, otaStep: 2000, reboot: 2500},
  }).start();
  site.catalog.releases.forEach(
    release => (release.sizeBytes = FIRMWARE_BYTES),
  );

  const running = await startApp(samplePlatform(real, site, link, tell));
  const {app} = running;
  app.onStop(() => {
    void site.close();
    real.platform.disk
      .remove(HANDED_OVER)
      .catch(real.log.failure('Removing shared samples'));
  });
  app.dispatch(
    settingsChanged(app.getState(), selectSettings(real.getState())),
  );

  for (const [index, [options, profiles = {}]] of DEVICES.entries()) {
    const serial = `SAMPLE-${index + 1}`;
    const {info, address} = await site.add({
      logDays: LOG_DAYS,
      ...options,
      serial,
    });
    if (options.boxed) {
      continue;
    }
    saveDevice(app, {info, address});
    for (const [reading, profile] of Object.entries(profiles)) {
      setProfile(app, serial, reading, profile);
    }
    if (options.kind === 'tank') {
      const {diameterCm, heightCm} = TANK;
      saveTankSettings(app, serial, {
        setup: {shape: 'verticalCylinder', dims: {diameterCm, heightCm}},
        levels: {unit: '%', low: 20, high: null},
      });
    }
    void syncNow(app, serial);
  }
  createSite(app, words.site, Object.keys(devices.all(app.getState())));
  return {...running, labels: site.devices};
}
