import {build} from 'esbuild';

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
