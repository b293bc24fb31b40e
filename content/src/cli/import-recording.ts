import { parseArgs } from 'node:util';
import { createSynthesizerFromOptions, MODEL_OPTIONS, openClipStore } from '../audio/command-setup';
import { decodeAudioFile, encodeMp3 } from '../audio/ffmpeg';
import { bundleInterfaceArea, readInterfaceAreas } from '../audio/interface-clips';
import { importRecording, MAX_RECORDING_MS } from '../audio/recording/import-recording';
import { findRequest, listRecordingScripts } from '../audio/recording/recording-script';
import { getSpokenText } from '../audio/speech-plan';
import { ContentError } from '../finding';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { runCommand } from './run-command';

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: MODEL_OPTIONS, allowPositionals: true });
  const [clipId, filePath] = positionals;
  if (!clipId || !filePath || positionals.length > 2)
    throw new ContentError('Usage: npm run content:import-recording -- <clip ID> <audio file>');
  const areas = readInterfaceAreas();
  const request = findRequest(listRecordingScripts(readValidLessonFiles(), areas), clipId);
  const store = openClipStore();
  const sentences = await importRecording(store, request, decodeAudioFile(filePath, MAX_RECORDING_MS), {
    synthesizeSpeech: createSynthesizerFromOptions(values),
    encodeAudio: encodeMp3,
  });
  for (const area of areas) bundleInterfaceArea(store, area);

  console.log(`Imported ${filePath} as the recording of:\n${getSpokenText(request)}`);
  if (sentences)
    console.log(
      `${sentences.filter(({ words }) => words).length} of ${sentences.length} sentences have word timings.`,
    );
});
