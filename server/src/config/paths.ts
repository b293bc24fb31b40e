import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the package, so that the sources and the bundle find the same directories.
const serverDirectory = path.dirname(createRequire(import.meta.url).resolve('@sunbula/server/package.json'));

export const PROJECT_DIRECTORY = path.dirname(serverDirectory);
export const MIGRATION_DIRECTORY = path.join(serverDirectory, 'migrations');
export const DEFAULT_MEDIA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content', 'media');
export const WEB_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'mobile', 'dist');
