import {createHash} from 'node:crypto';
import type {StandIn} from './device';
import {wait} from './wire';

export const sha256Of = (bytes: Buffer) =>
  createHash('sha256').update(bytes).digest('hex');

/** A binary that states its model and version, over and over. */
export const firmwareImage = (model: string, version: string, size: number) =>
  Buffer.alloc(size, `firmware\t${model}\t${version}\n`);

/** All that a device does after the last byte of an update. */
export async function install(
  device: StandIn,
  image: Buffer,
  statedHash: string,
): Promise<void> {
  const fault = device.faults.ota;
  const [, model, version] =
    /^firmware\t(.*)\t(.*)\n/.exec(image.toString('utf8', 0, 200)) ?? [];
  const step = fault === 'resetsAfterLastByte' ? 0 : device.delays.otaStep;

  device.ota = {state: 'verifying', progress: 100};
  await wait(step);
  if (
    fault === 'failsVerifying' ||
    model !== device.model ||
    sha256Of(image) !== statedHash.toLowerCase()
  ) {
    device.ota = {state: 'failed', progress: 100};
    return;
  }
  device.ota = {state: 'rebooting', progress: 100};
  await wait(step);
  if (fault === 'neverReturns') {
    return device.set({powerOff: true});
  }
  await device.restart(async () => {
    if (fault === 'returnsWithOldVersion') {
      device.ota = {state: 'idle', progress: 0};
      return;
    }
    device.fw = version;
    device.ota = {state: 'done', progress: 100};
    if (fault === 'returnsAtNewAddress') {
      await device.move();
    }
  });
}
