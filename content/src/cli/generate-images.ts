import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { STARTER_MEDIA_DIRECTORY } from '../paths';
import { generateImages } from '../pictures/generate-images';
import { formatSummary } from '../rendering/output-directory';
import { runCommand } from './run-command';

await runCommand(async () => {
  console.log(formatSummary('Images', await generateImages(readValidLessonFiles(), STARTER_MEDIA_DIRECTORY)));
});
