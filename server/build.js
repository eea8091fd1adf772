import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: { main: 'src/main.ts', operator: 'src/cli/main.ts', worker: 'src/worker.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contracts workspace is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@hearthline/contracts'),
  logLevel: 'info',
});
