import {firmwareImage, sha256Of} from './firmware';
import type {DownloadFault} from './types';
import {send, sendDownload, sendJson, SIGN_IN_PAGE} from './replies';
import type {Connection, Transport} from './transport';

interface Release {
  family: string;
  model: string;
  version: string;
  notes: string;
  sizeBytes?: number;
}

export interface CatalogFaults {
  unreachable?: boolean;
  silent?: boolean;
  notJson?: boolean;
  /** The listed hashes are not those of the binaries. */
  corruptHash?: boolean;
  download?: DownloadFault;
  downloadMs?: number;
}

const LIST_PATH = '/catalog.json';

const pathOf = ({model, version}: Release) =>
  `/${encodeURIComponent(`${model.toLowerCase()}-${version}.bin`)}`;

const imageOf = ({model, version, sizeBytes = 512 * 1024}: Release) =>
  firmwareImage(model, version, sizeBytes);

/** The firmware catalog and its binaries. Its fields may be changed while it runs. */
export class Catalog {
  origin = '';
  faults: CatalogFaults = {};
  /** The paths asked for, oldest first. */
  readonly received: string[] = [];
  releases: Release[] = [
    {
      family: 'logger',
      model: 'L200',
      version: '1.3.0',
      notes: 'Rejoins Wi-Fi sooner after a router restart.',
    },
    {
      family: 'tank',
      model: 'T100',
      version: '1.3.0',
      notes: 'Fewer stray echoes in a nearly full tank.',
    },
    {
      family: 'logger',
      model: 'S400',
      version: '1.2.0',
      notes: 'Adds the pump state to the log.',
    },
  ];

  get url(): string {
    return this.origin + LIST_PATH;
  }

  set(faults: CatalogFaults): void {
    Object.assign(this.faults, faults);
  }

  answer(connection: Connection, wait: Transport['wait']): void {
    const {path} = connection;
    const {faults} = this;
    this.received.push(path);
    if (faults.unreachable) {
      connection.reset();
    } else if (faults.silent) {
      return;
    } else if (path !== LIST_PATH) {
      const release = this.releases.find(each => pathOf(each) === path);
      void sendDownload(connection, release && imageOf(release), faults, wait);
    } else if (faults.notJson) {
      send(connection, 200, 'text/html', SIGN_IN_PAGE);
    } else {
      sendJson(connection, this.list());
    }
  }

  private list() {
    return this.releases.map(release => {
      const image = imageOf(release);
      return {
        ...release,
        url: this.origin + pathOf(release),
        sha256: sha256Of(this.faults.corruptHash ? image.subarray(1) : image),
        sizeBytes: image.length,
      };
    });
  }
}
