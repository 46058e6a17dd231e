import {createPollerService} from 'devices/polling/service';
import {createDiscoveryService} from 'discovery/service';
import {createSetupService} from 'setup/service';
import {createBackupService} from 'backup/service';
import {createFilesService} from 'files/service';
import {createFirmwareService} from 'firmware/service';
import {createHistoryService} from 'history/service';
import type {AppContext} from 'runtime/context';
import {keepLog} from 'settings/keepLog';
import type {OpenedStorage} from 'storage/load';
import {createStorageService} from 'storage/service';
import {createTemporaryFilesService} from 'storage/temporaryFiles';
import {forgetDeletedFiles} from 'coldChain/fileSource';
import {coldChain} from 'coldChain/useCase';
import {startDetectors} from 'monitors/alerts/detectors';
import {alertLimits} from 'monitors/limits/limits';
import {createRemindersService} from 'monitors/reminders';
import {createMonitorsService} from 'monitors/service';
import {createTanksService} from 'tanks/service';
import {tanks} from 'tanks/useCase';
import {createWatchService} from 'watch/service';
import {tables} from './store';

/** Makes every service, each after those that it uses. */
export function startServices(app: AppContext, opened: OpenedStorage): void {
  const {services} = app;
  services.storage = createStorageService(app, tables, opened);
  keepLog(app);
  services.poller = createPollerService(app);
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
  startDetectors(app);
  services.watch = createWatchService(app);
  forgetDeletedFiles(app);
}
