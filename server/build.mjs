import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@exerta/domain'),
});
