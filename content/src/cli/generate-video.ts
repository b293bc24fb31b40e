import { readMediaDirectory, runCommand } from '@sunbula/runtime';
import { generateVideos } from '../video/generate-videos';
import { finishGeneration } from './finish-generation';
import { readGeneratorArguments } from './generator-arguments';

await runCommand(async () => {
  const summary = await generateVideos(...readGeneratorArguments(readMediaDirectory()));
  for (const path of summary.skippedPaths) {
    console.log(`Skipped ${path}: a slide has no narration clip. Run npm run content:generate-audio.`);
  }
  await finishGeneration('Videos', summary);
});
