import { parseArgs } from 'node:util';
import { readClipManifest } from '../audio/clip-manifest';
import { readInterfaceAreas } from '../audio/interface-clips';
import {
  findRecordingScript,
  formatRecordingScript,
  listRecordingScripts,
} from '../audio/recording/recording-script';
import { ContentError } from '../finding';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { runCommand } from './run-command';

await runCommand(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length === 0)
    throw new ContentError('Usage: npm run content:recording-script -- <lesson or phrase file>...');
  const scripts = listRecordingScripts(readValidLessonFiles(), readInterfaceAreas());
  const manifest = readClipManifest();
  for (const sourcePath of positionals)
    console.log(`${formatRecordingScript(findRecordingScript(scripts, sourcePath), manifest)}\n`);
});
