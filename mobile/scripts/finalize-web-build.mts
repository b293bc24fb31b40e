/** Adds the service worker and precompressed copies to the output of `expo export --platform web`. */
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { injectManifest, type ManifestEntry } from 'workbox-build';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf)$/;
const MAX_PRECACHED_FILE_BYTES = 10_000_000;

async function addIntegrity<Entry extends ManifestEntry>(
  outputDirectory: string,
  entry: Entry,
): Promise<Entry> {
  const contents = await readFile(path.join(outputDirectory, entry.url));
  return { ...entry, integrity: `sha256-${createHash('sha256').update(contents).digest('base64')}` };
}

async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const outputPath = path.join(outputDirectory, 'service-worker.js');
  await build({
    entryPoints: [path.join(import.meta.dirname, '../service-worker/service-worker.ts')],
    outfile: outputPath,
    bundle: true,
    minify: true,
    target: 'es2020',
  });
  const { count, size, warnings } = await injectManifest({
    swSrc: outputPath,
    swDest: outputPath,
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which would leave out the fonts under assets/**/node_modules.
    globIgnores: ['metadata.json', '**/*.{br,gz,map}'],
    // A name with a content hash needs no revision, so the file is taken from the HTTP cache.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    manifestTransforms: [
      async (entries) => ({
        manifest: await Promise.all(entries.map((entry) => addIntegrity(outputDirectory, entry))),
      }),
    ],
  });
  if (warnings.length > 0) throw new Error(`The precache manifest is incomplete: ${warnings.join('; ')}`);
  console.log(`The service worker precaches ${count} files (${Math.round(size / 1000)} kB).`);
}

async function compressFile(filePath: string): Promise<void> {
  const contents = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(contents));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(contents, { level: constants.Z_BEST_COMPRESSION }));
}

const outputDirectory = path.resolve(process.argv[2] ?? 'dist');
await buildServiceWorker(outputDirectory);
const fileNames = await readdir(outputDirectory, { recursive: true });
await Promise.all(
  fileNames
    .filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))
    .map((name) => compressFile(path.join(outputDirectory, name))),
);
