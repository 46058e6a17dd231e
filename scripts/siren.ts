/** Writes src/assets/siren.wav: `npx tsx scripts/siren.ts`. */
import {writeFileSync} from 'node:fs';

const RATE = 16_000;
const BEEP_SECONDS = 0.2;
const FADE_SECONDS = 0.01;
/** In hertz, with 0 for a rest. Small speakers are loud at these pitches. */
const BEEPS = [1040, 1560, 1040, 1560, 1040, 1560, 0, 0];

const perBeep = RATE * BEEP_SECONDS;
const samples = Int16Array.from(
  {length: BEEPS.length * perBeep},
  (_, index) => {
    const time = (index % perBeep) / RATE;
    const phase = 2 * Math.PI * BEEPS[Math.floor(index / perBeep)] * time;
    const fade = Math.min(
      1,
      time / FADE_SECONDS,
      (BEEP_SECONDS - time) / FADE_SECONDS,
    );
    return 32_000 * fade * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  },
);

const header = Buffer.alloc(44);
header.write('RIFF', 0);
header.writeUInt32LE(36 + samples.byteLength, 4);
header.write('WAVEfmt ', 8);
// The length of this part, PCM in one channel, the rates, and 16 bits in 2 bytes.
[16, 0x10001, RATE, 2 * RATE, 0x100002].forEach((field, index) =>
  header.writeUInt32LE(field, 16 + 4 * index),
);
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync(
  'src/assets/siren.wav',
  Buffer.concat([header, new Uint8Array(samples.buffer)]),
);
