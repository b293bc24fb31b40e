import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { STARTER_MEDIA_DIRECTORY } from '../paths';
import { generatePages } from '../pages/generate-pages';
import { formatSummary } from '../rendering/output-directory';
import { runCommand } from './run-command';

await runCommand(async () => {
  console.log(formatSummary('Pages', await generatePages(readValidLessonFiles(), STARTER_MEDIA_DIRECTORY)));
});
