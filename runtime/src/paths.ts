import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the package, so that the sources and the server's bundle find the same directory.
const manifestPath = createRequire(import.meta.url).resolve('@sunbula/runtime/package.json');

export const PROJECT_DIRECTORY = path.resolve(manifestPath, '../..');
export const STARTER_MEDIA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content', 'media');
/** The list of recorded interface phrases, relative to the media directory. */
export const PHRASE_INDEX_PATH = 'recordings/interface-phrases.json';

/** npm runs a script in the project's root; INIT_CWD is where the command was typed. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
