import { build } from 'esbuild';
import runtimeManifest from '../runtime/package.json' with { type: 'json' };
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/server.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The workspaces are TypeScript source, so they are bundled; the other dependencies load from node_modules.
  external: Object.keys({ ...manifest.dependencies, ...runtimeManifest.dependencies }).filter(
    (name) => !name.startsWith('@sunbula/'),
  ),
});
