import {readdirSync} from 'node:fs';
import {parse} from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The names that short imports begin with. */
const OUR_FOLDERS = readdirSync(here('../src'))
  .map(entry => parse(entry).name)
  .join('|');

export default defineConfig({
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: new RegExp(`^(${OUR_FOLDERS})(/|$)`),
        replacement: `${here('../src')}/$1$2`,
      },
    ],
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.mjs',
      '.js',
      '.json',
    ],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    // A benchmark's profile is of little use without the functions' names.
    minify: !process.env.BENCH_PROFILES,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // react-native-progress ships JSX in .js files.
      moduleTypes: {'.js': 'jsx'},
      onLog(level, log, report) {
        if (level !== 'warn' || !log.id?.includes('node_modules')) {
          report(level, log);
        }
      },
    },
  },
});
