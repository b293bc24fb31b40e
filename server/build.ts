import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/server.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // `core` is TypeScript source, so it is bundled; the other dependencies load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@sunbula/core'),
});
