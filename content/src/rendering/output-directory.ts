import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface GenerationSummary {
  generatedCount: number;
  unchangedCount: number;
  removedCount: number;
}

const GENERATED_FILE_PATTERN = /^[0-9a-f]{12}\.(webp|mp4)(\.tmp)?$/;

/** Writes through a rename, because an existing file counts as complete on the next run. */
export function writeOutputFile(filePath: string, data: string | Uint8Array): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, data);
  renameSync(`${filePath}.tmp`, filePath);
}

/** Removes generated files that are not in `usedFileNames`, and never a file that an editor named. */
export function pruneOutputDirectory(outputDirectory: string, usedFileNames: Iterable<string>): number {
  if (!existsSync(outputDirectory)) return 0;
  const usedNames = new Set(usedFileNames);
  const unusedNames = readdirSync(outputDirectory).filter(
    (fileName) => GENERATED_FILE_PATTERN.test(fileName) && !usedNames.has(fileName),
  );
  for (const fileName of unusedNames) rmSync(path.join(outputDirectory, fileName));
  return unusedNames.length;
}

export function formatSummary(label: string, summary: GenerationSummary): string {
  const { generatedCount, unchangedCount, removedCount } = summary;
  return `${label}: ${generatedCount} generated, ${unchangedCount} unchanged, ${removedCount} removed.`;
}
