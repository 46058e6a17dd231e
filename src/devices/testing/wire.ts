/**
 * A network with no sockets, so that the real client can run on a fake clock.
 * Import this before the app: axios takes its adapter when the client loads.
 */
import axios from 'axios';

export interface WiredDevice {
  serial: string;
  host: string;
  fw: string;
  /** `silent` never answers, and `off` refuses at once. */
  mode: 'live' | 'silent' | 'off';
  /** Replaces fields of its status. */
  status: object;
  /** Whether it answers an mDNS question. */
  advertises: boolean;
  replyMs?: number;
  onRequest?(path: string): void;
}

const REPLY_MS = 20;

export const wired: WiredDevice[] = [];

export const infoOf = ({serial, fw}: WiredDevice) => ({
  serial,
  family: 'logger',
  model: 'L200',
  fw,
  name: `Fridge ${serial}`,
});

const statusOf = ({serial, status}: WiredDevice) => ({
  deviceId: serial,
  rssi: -55,
  power: 'mains',
  readings: [
    {
      key: 'temperature',
      label: 'Temperature',
      value: 4 + (Math.floor(Date.now() / 1000) % 17) / 10,
      unit: '°C',
    },
  ],
  readingAt: Date.now(),
  wifiState: 'connected',
  ...status,
});

axios.defaults.adapter = config =>
  new Promise((resolve, reject) => {
    const {hostname, pathname} = new URL(config.url ?? '');
    const device = wired.find(({host}) => host === hostname);
    let timer: ReturnType<typeof setTimeout> | undefined;
    config.signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new Error('Ended'));
    });
    device?.onRequest?.(pathname);
    if (device?.mode === 'off') {
      reject(new Error('Refused'));
    } else if (device?.mode === 'live') {
      const body = {
        '/api/info': infoOf(device),
        '/api/status': statusOf(device),
        '/api/files': [],
      }[pathname];
      const data = Buffer.from(JSON.stringify(body));
      const reply = {status: 200, statusText: '', headers: {}, config, data};
      timer = setTimeout(() => resolve(reply), device.replyMs ?? REPLY_MS);
    }
  });
