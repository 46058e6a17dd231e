import {createPollerService} from 'devices';
import {createDiscoveryService} from 'discovery';
import {createSetupService} from 'setup';
import {backupReminder, createBackupService} from 'backup';
import {createFilesService, forgetDroppedAttachments} from 'files';
import {createFirmwareService} from 'firmware';
import {createHistoryService, selectReportedReadings} from 'history';
import type {AppContext} from 'runtime/context';
import {followRegion, keepLog} from 'settings';
import type {OpenedStorage} from 'storage/load';
import {createStorageService} from 'storage/service';
import {createTemporaryFilesService} from 'storage/temporaryFiles';
import {coldChain, followReplacements, forgetDeletedFiles} from 'coldChain';
import {
  alertLimits,
  createMonitorsService,
  createRemindersService,
  startDetectors,
} from 'monitors';
import {createTanksService, tanks} from 'tanks';
import {createWatchService} from 'watch';
import {tables} from './store';

/** Makes every service, each after those that it uses. */
export function startServices(app: AppContext, opened: OpenedStorage): void {
  const {services} = app;
  services.storage = createStorageService(app, tables, opened);
  keepLog(app);
  followRegion(app, opened.isEmpty);
  services.poller = createPollerService(app, selectReportedReadings);
  services.discovery = createDiscoveryService(app);
  services.setup = createSetupService(app);
  services.temporaryFiles = createTemporaryFilesService(app);
  services.history = createHistoryService(app);
  services.files = createFilesService(app);
  services.backup = createBackupService(app);
  services.firmware = createFirmwareService(app);
  services.tanks = createTanksService(app);
  services.monitors = createMonitorsService(app, [
    coldChain,
    tanks,
    alertLimits,
  ]);
  services.history.monitoredKeys = serial =>
    services.monitors
      .monitorsOf(app.getState(), serial)
      .map(({reading}) => reading);
  services.reminders = createRemindersService(app);
  services.reminders.addSource(now =>
    backupReminder(app.getState(), now, coldChain.isOn),
  );
  startDetectors(app);
  services.watch = createWatchService(app);
  forgetDeletedFiles(app);
  forgetDroppedAttachments(app);
  followReplacements(app);
}
