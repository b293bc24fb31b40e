import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { STARTER_MEDIA_DIRECTORY } from '../paths';
import { formatSummary } from '../rendering/output-directory';
import { generateVideos } from '../video/generate-videos';
import { runCommand } from './run-command';

await runCommand(async () => {
  const summary = await generateVideos(readValidLessonFiles(), STARTER_MEDIA_DIRECTORY);
  for (const path of summary.skippedPaths) {
    console.log(`Skipped ${path}: a slide has no narration clip. Run npm run content:generate-audio.`);
  }
  console.log(formatSummary('Videos', summary));
});
