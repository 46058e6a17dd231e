import {rmSync} from 'node:fs';
import {build} from 'esbuild';

// Chunks are named by their content, so old ones would pile up.
rmSync('dist/cli', {recursive: true, force: true});

await build({
  entryPoints: ['cli/index.ts'],
  outdir: 'dist',
  entryNames: 'cli',
  chunkNames: 'cli/[name]-[hash]',
  outExtension: {'.js': '.mjs'},
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  minifyWhitespace: true,
  // The patched build that the app uses, which skips the guess at a language.
  alias: {jschardet: './node_modules/jschardet/dist/jschardet.esm.js'},
  loader: {'.ttf': 'binary'},
  // jspdf's optional HTML and SVG renderers, which reports never call.
  external: ['canvg', 'html2canvas', 'dompurify'],
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import {createRequire as requireFrom} from 'node:module';",
      'const require = requireFrom(import.meta.url);',
    ].join('\n'),
  },
  logLevel: 'warning',
});
