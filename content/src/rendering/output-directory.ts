import { existsSync, mkdirSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface GenerationSummary {
  generatedCount: number;
  unchangedCount: number;
  unusedPaths: string[];
}

export interface GenerationOptions {
  /** The lessons are a selection, so the files that they do not use must stay. */
  isPartial?: boolean;
}

const GENERATED_FILE_PATTERN = /^[0-9a-f]{12}\.(json|mp4|svg|webp)(\.tmp)?$/;

/** Writes through a rename, because an existing file counts as complete on the next run. */
export function writeOutputFile(filePath: string, data: string | Uint8Array): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, data);
  renameSync(`${filePath}.tmp`, filePath);
}

/** Lists the generated files that are not in `usedFileNames`, and never a file that an editor named. */
export function listUnusedPaths(outputDirectory: string, usedFileNames: Iterable<string>): string[] {
  if (!existsSync(outputDirectory)) return [];
  const usedNames = new Set(usedFileNames);
  const unusedNames = readdirSync(outputDirectory).filter(
    (fileName) => GENERATED_FILE_PATTERN.test(fileName) && !usedNames.has(fileName),
  );
  return unusedNames.map((fileName) => path.join(outputDirectory, fileName));
}
