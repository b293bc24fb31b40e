import { parseArgs } from 'node:util';
import { CommandError, readMediaDirectory, runCommand, STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import { readClipStore } from '../audio/clip-store';
import { readInterfaceAreas } from '../audio/interface-clips';
import {
  findRecordingScript,
  formatRecordingScript,
  listRecordingScripts,
} from '../audio/recording/recording-script';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';

await runCommand(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length === 0)
    throw new CommandError('Usage: npm run content:recording-script -- <lesson or phrase file>...');
  const scripts = listRecordingScripts(readValidLessonFiles(), readInterfaceAreas());
  const store = readClipStore(STARTER_MEDIA_DIRECTORY, readMediaDirectory());
  for (const sourcePath of positionals)
    console.log(`${formatRecordingScript(findRecordingScript(scripts, sourcePath), store)}\n`);
});
