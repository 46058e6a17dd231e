import type {Channel, Sensor} from './sensors/sensor';
import {bytesOf} from './transport';
import type {Reading, ServedFile} from './types';

interface Pin {
  key: string;
  value: number | null;
  from: number;
  to: number;
}

/** A device's measurements: the live readings and the log come from the same values. */
export class Recorder {
  private pins: Pin[] = [];
  private months = new Map<string, ServedFile>();

  constructor(
    readonly sensor: Sensor,
    readonly logStart: number,
  ) {}

  pin(pin: Pin): void {
    if (!this.sensor.channels.some(({key}) => key === pin.key)) {
      throw new Error(`This device has no reading "${pin.key}".`);
    }
    this.pins.unshift(pin);
    this.months.clear();
  }

  pinnedAt(key: string, time: number): Pin | undefined {
    return this.pins.find(
      pin => pin.key === key && pin.from <= time && time < pin.to,
    );
  }

  /** Lets a reading run free again from a moment on. */
  release(key: string, time: number): void {
    for (let pin; (pin = this.pinnedAt(key, time));) {
      pin.to = time;
    }
    this.months.clear();
  }

  readingsAt(time: number): Reading[] {
    return this.sensor.channels.map(channel => {
      const {key, label, unit} = channel;
      return {key, label, value: this.valueAt(channel, time), unit};
    });
  }

  /** One CSV for each UTC month. The newest gains a row at every interval. */
  monthlyLogs(now: number): ServedFile[] {
    const step = this.sensor.logInterval;
    const lastRow = Math.floor(now / step) * step;
    const files: ServedFile[] = [];
    for (let start = this.logStart; start <= lastRow;) {
      const date = new Date(start);
      const next = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
      const name = `log-${date.toISOString().slice(0, 7)}.csv`;
      const last = Math.min(lastRow, next - step);
      let file = this.months.get(name);
      if (file?.modifiedAt !== last) {
        file = this.csv(name, start, last, step);
        this.months.set(name, file);
      }
      files.push(file);
      start = next;
    }
    return files;
  }

  csv(name: string, first: number, last: number, step: number): ServedFile {
    const {channels} = this.sensor;
    const headers = channels.map(({label, unit}) =>
      unit ? `${label} (${unit})` : label,
    );
    let text = `Time,${headers.join(',')}\r\n`;
    for (let time = first; time <= last; time += step) {
      text += `${new Date(time).toISOString().slice(0, 19)}Z`;
      for (const channel of channels) {
        text += `,${this.valueAt(channel, time)?.toFixed(channel.decimals) ?? ''}`;
      }
      text += '\r\n';
    }
    return {name, bytes: bytesOf(text), modifiedAt: last};
  }

  private valueAt(channel: Channel, time: number): number | null {
    const pin = this.pinnedAt(channel.key, time);
    const scale = 10 ** channel.decimals;
    return pin ? pin.value : Math.round(channel.at(time) * scale) / scale;
  }
}
