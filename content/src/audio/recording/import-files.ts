import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { CommandError, resolveArgumentPath } from '@sunbula/runtime';

const AUDIO_FILE_PATTERN = /^[^.].*\.(aac|amr|flac|m4a|mp3|mp4|oga|ogg|opus|wav|webm|wma)$/i;

export interface ImportTarget {
  /** Two files with the same ID would replace each other. */
  id: string;
  description: string;
  importFile(): void;
}

/** Lists the audio files under the directory that `argument` names, or the file that it names. */
export function listAudioFiles(argument: string): string[] {
  const sourcePath = resolveArgumentPath(argument);
  const stats = statSync(sourcePath, { throwIfNoEntry: false });
  if (!stats) throw new CommandError(`${sourcePath} does not exist`);
  if (!stats.isDirectory()) return [sourcePath];
  const filePaths = readdirSync(sourcePath, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => AUDIO_FILE_PATTERN.test(path.basename(relativePath)))
    .map((relativePath) => path.join(sourcePath, relativePath));
  if (filePaths.length === 0) throw new CommandError(`${sourcePath} contains no audio file`);
  return filePaths.sort();
}

/** Imports every usable file, and then throws one error that names each of the others. */
export function importAudioFiles(filePaths: string[], findTarget: (filePath: string) => ImportTarget): void {
  const failures: string[] = [];
  const collectFailure = (filePath: string, action: () => void) => {
    try {
      action();
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      failures.push(`Not imported: ${filePath}: ${error.message}`);
    }
  };

  const targets = new Map<string, ImportTarget & { sourcePaths: string[] }>();
  for (const filePath of filePaths) {
    collectFailure(filePath, () => {
      const target = findTarget(filePath);
      targets.set(target.id, {
        ...target,
        sourcePaths: [...(targets.get(target.id)?.sourcePaths ?? []), filePath],
      });
    });
  }
  let importedCount = 0;
  for (const { sourcePaths, description, importFile } of targets.values()) {
    collectFailure(sourcePaths.join(', '), () => {
      if (sourcePaths.length > 1) throw new CommandError('these files are for the same text; keep one');
      importFile();
      importedCount += 1;
      console.log(`${sourcePaths[0]}: ${description}`);
    });
  }
  if (importedCount > 0)
    console.log(`Imported ${importedCount} of ${filePaths.length} files. Publish with npm run content:load.`);
  if (failures.length > 0) throw new CommandError(failures.join('\n'));
}
