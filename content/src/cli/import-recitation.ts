import path from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError, readMediaDirectory, runCommand } from '@sunbula/runtime';
import { readClipIndex } from '../audio/clip-files';
import { importAudioFiles, listAudioFiles } from '../audio/recording/import-files';
import { importRecitation } from '../audio/recording/import-recording';
import { parseVerseFileName } from '../audio/recording/recitations';

/** Published collections number a surah's basmala as its verse 0. */
const BASMALA_FILE_PATTERN = /^\d{3}000\./;

await runCommand(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length === 0)
    throw new CommandError('Usage: npm run content:import-recitation -- <directory or audio file>...');
  const mediaDirectory = readMediaDirectory();
  const index = readClipIndex(mediaDirectory, 'recited');
  const filePaths = positionals
    .flatMap(listAudioFiles)
    .filter((filePath) => !BASMALA_FILE_PATTERN.test(path.basename(filePath)));
  importAudioFiles(filePaths, (filePath) => {
    const { clipId, reference } = parseVerseFileName(filePath);
    return {
      id: clipId,
      description: reference,
      importFile: () => importRecitation(filePath, { clipId, mediaDirectory, index }),
    };
  });
});
