import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', 'after-restore': 'src/commands/after-restore.ts' },
  outdir: 'dist',
  bundle: true,
  // Core is TypeScript, so it is compiled in. Every other package loads from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@predictions/core'),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});
