import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// The contract has no build of its own, and loading Drizzle file by file costs Node 24 some 150 MB.
const external = Object.keys(manifest.dependencies).filter((name) => name !== 'drizzle-orm');

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  external,
  platform: 'node',
  target: 'node20',
  format: 'esm',
});
