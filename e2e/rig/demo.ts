import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

/** Runs `mondev demo` from an executable for the length of a job, which gets what it printed. */
export async function withDemo(
  executable: string,
  options: string[],
  job: (demo: {url: string; lines: string[]}) => Promise<void>,
) {
  const demo = spawn(
    process.execPath,
    [executable, 'demo', '--port', '0', '--no-open', ...options],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  try {
    const lines = [];
    for await (const line of createInterface(demo.stdout)) {
      lines.push(line);
      if (line.startsWith('Press Ctrl+C')) {
        return await job({url: lines[0].replace('Mondev: ', ''), lines});
      }
    }
    throw new Error('The demo ended before it gave its address.');
  } finally {
    demo.kill();
  }
}
