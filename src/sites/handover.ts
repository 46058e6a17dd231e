import {loadFonts} from 'coldChain';
import {
  devices,
  placements,
  selectLastHealth,
  selectSiteOf,
  signalInWords,
  sites,
} from 'devices';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {formatDate} from 'tools/format';
import {runInSlices, type JobOptions} from 'tools/steps';
import {localZone} from 'tools/zone';
import {describeSettings} from './copySettings';

const words = strings.sites.handover;

/** The PDF for the devices of one site, and that site's name. */
export async function writeHandover(
  app: AppContext,
  serials: string[],
  job: JobOptions,
) {
  const state = app.getState();
  const site = sites.one(state, selectSiteOf(state, serials[0]));
  const rows = serials.flatMap(serial => {
    const device = devices.one(state, serial);
    const rssi = selectLastHealth(state, serial)?.rssi ?? null;
    const signal =
      rssi === null
        ? strings.devices.detail.unknown
        : `${signalInWords(rssi).text}, ${strings.devices.signal.dbm(rssi)}`;
    return device
      ? {
          name: device.name,
          place: placements.one(state, serial)?.note ?? '',
          serial,
          model: device.model,
          firmware: device.firmwareVersion,
          signal:
            rssi === null || state.presence[serial]
              ? signal
              : words.lastKnown(signal),
          limits: describeSettings(app, state, serial),
        }
      : [];
  });
  const {writeHandoverPdf} = await import('analysis/reports/handover');
  const input = {
    site,
    date: formatDate(Date.now(), localZone()),
    appVersion: app.platform.build.version,
    devices: rows,
  };
  const bytes = await runInSlices(
    writeHandoverPdf(input, await loadFonts(app)),
    job,
  );
  return {site: site?.name ?? strings.common.appName, bytes};
}
