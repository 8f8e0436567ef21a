// Bundles the `schedule-viewer` command. Each reader and exporter stays a chunk that loads on first use.
import { readFileSync, rmSync } from 'node:fs';

import { build, type Plugin } from 'esbuild';

import { bundledSource, JSCHARDET_ENTRY } from '@/plugins/jschardet-transformer';

const FOLDER = 'dist/cli';

/** The command gets the app's cut of jschardet, since loading all its models takes longer than most reads. */
const appJschardet: Plugin = {
  name: 'app-jschardet',
  setup(bundler) {
    bundler.onLoad({ filter: /jschardet.build.+\.js$/ }, ({ path }) => ({
      contents: bundledSource(path, readFileSync(path, 'utf8')),
    }));
  },
};

rmSync(FOLDER, { recursive: true, force: true });
void build({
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
  alias: { jschardet: JSCHARDET_ENTRY },
  plugins: [appJschardet],
  logLevel: 'warning',
});
