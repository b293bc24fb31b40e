import { parseArgs } from 'node:util';
import {
  CommandError,
  readMediaDirectory,
  resolveArgumentPath,
  runCommand,
  STARTER_MEDIA_DIRECTORY,
} from '@sunbula/runtime';
import { getClipId } from '../audio/clip';
import { readClipStore } from '../audio/clip-store';
import { readInterfaceAreas } from '../audio/interface-clips';
import { importAudioFiles, listAudioFiles } from '../audio/recording/import-files';
import { importRecording } from '../audio/recording/import-recording';
import { writePhraseIndex } from '../audio/recording/phrase-index';
import { createRequestFinder, listRecordingScripts } from '../audio/recording/recording-script';
import { getSpokenText } from '../audio/speech-plan';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';

await runCommand(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [source, filePath] = positionals;
  if (!source || positionals.length > 2)
    throw new CommandError('Usage: npm run content:import-recording -- <directory> | <clip ID> <audio file>');
  const mediaDirectory = readMediaDirectory();
  const filePaths = filePath ? [resolveArgumentPath(filePath)] : listAudioFiles(source);
  const findRequest = createRequestFinder(listRecordingScripts(readValidLessonFiles(), readInterfaceAreas()));
  const store = readClipStore(STARTER_MEDIA_DIRECTORY, mediaDirectory);
  try {
    importAudioFiles(filePaths, (audioPath) => {
      const request = findRequest(filePath ? source : audioPath);
      return {
        id: getClipId(request),
        description: getSpokenText(request),
        importFile: () => importRecording(audioPath, request, { mediaDirectory, store }),
      };
    });
  } finally {
    writePhraseIndex(mediaDirectory);
  }
});
