import { parseArgs } from 'node:util';
import { readSettings, runCommand, STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import { z } from 'zod';
import { getClipId } from '../audio/clip';
import { readClipIndex } from '../audio/clip-files';
import { listPendingRequests, listUnusedFiles } from '../audio/generate-clips';
import { generateInParallel, parseWorkerCount } from '../audio/generation-pool';
import { bundleInterfaceArea, readInterfaceAreas } from '../audio/interface-clips';
import { VOICE_OPTIONS } from '../audio/voices';
import { listSpeechRequests } from '../compile/speech-requests';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { selectLessonPaths } from '../lesson-file/select-lesson-files';
import { LESSON_DIRECTORY } from '../paths';
import { finishGeneration } from './finish-generation';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { interface: { type: 'boolean' }, threads: { type: 'string' }, ...VOICE_OPTIONS },
    allowPositionals: true,
  });
  const workerCount = parseWorkerCount(values.threads);
  const { ARABIC_VOICE_PATH } = readSettings(z.object({ ARABIC_VOICE_PATH: z.string().optional() }));
  const voiceOptions = { 'arabic-voice': ARABIC_VOICE_PATH, ...values };
  const isFullRun = !values.interface && positionals.length === 0;
  const areas = isFullRun || values.interface ? readInterfaceAreas() : [];
  const lessonPaths = isFullRun || positionals.length > 0 ? selectLessonPaths(positionals) : [];
  const requests = [
    ...areas.flatMap(({ phrases }) => phrases.map(({ request }) => request)),
    ...listSpeechRequests(readValidLessonFiles(LESSON_DIRECTORY, lessonPaths)),
  ];

  const mediaDirectory = STARTER_MEDIA_DIRECTORY;
  const pendingRequests = listPendingRequests(readClipIndex(mediaDirectory, 'generated'), requests);
  await generateInParallel(pendingRequests, { mediaDirectory, workerCount, voiceOptions });

  const index = readClipIndex(mediaDirectory, 'generated');
  for (const area of areas) bundleInterfaceArea(index, area);
  const unusedFiles = isFullRun ? listUnusedFiles(index, requests) : [];
  await finishGeneration('Clips', {
    generatedCount: pendingRequests.length,
    unchangedCount: new Set(requests.map(getClipId)).size - pendingRequests.length,
    unusedPaths: unusedFiles.map(({ filePath }) => filePath),
  });
});
