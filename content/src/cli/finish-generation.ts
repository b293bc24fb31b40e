import { deleteUnreferencedFiles } from '../referenced-media';
import type { GenerationSummary } from '../rendering/output-directory';

/** Deletes the unused files that the database does not refer to, and prints the counts. */
export async function finishGeneration(label: string, summary: GenerationSummary): Promise<void> {
  const { generatedCount, unchangedCount, unusedPaths } = summary;
  const removedCount = await deleteUnreferencedFiles(unusedPaths);
  console.log(`${label}: ${generatedCount} generated, ${unchangedCount} unchanged, ${removedCount} removed.`);
}
