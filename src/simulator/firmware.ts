import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import type {SimulatedDevice} from './device';
import {bytesOf, textOf} from './transport';

export const sha256Of = (bytes: Uint8Array) => bytesToHex(sha256(bytes));

/** A binary that states its model and version, over and over. */
export function firmwareImage(model: string, version: string, size: number) {
  const line = `firmware\t${model}\t${version}\n`;
  return bytesOf(line.repeat(Math.ceil(size / line.length))).subarray(0, size);
}

/** All that a device does after the last byte of an update. */
export async function install(
  device: SimulatedDevice,
  image: Uint8Array,
  statedHash: string,
): Promise<void> {
  const fault = device.faults.ota;
  const [, model, version] =
    /^firmware\t(.*)\t(.*)\n/.exec(textOf(image.subarray(0, 200))) ?? [];
  const step = fault === 'resetsAfterLastByte' ? 0 : device.delays.otaStep;

  device.ota = {state: 'verifying', progress: 100};
  await device.site.wait(step);
  if (
    fault === 'failsVerifying' ||
    model !== device.model ||
    sha256Of(image) !== statedHash.toLowerCase()
  ) {
    device.ota = {state: 'failed', progress: 100};
    return;
  }
  device.ota = {state: 'rebooting', progress: 100};
  await device.site.wait(step);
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
