// Bundles the `schedule-viewer` command. Each reader and exporter stays a chunk that loads on first use.
import { rmSync } from 'node:fs';

import { buildSync } from 'esbuild';

const FOLDER = 'dist/cli';

rmSync(FOLDER, { recursive: true, force: true });
buildSync({
  entryPoints: ['cli/main.ts'],
  outdir: FOLDER,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // jszip and crypto-js are CommonJS, and ask for Node's modules with `require`.
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as makeRequire } from 'node:module';\nconst require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
