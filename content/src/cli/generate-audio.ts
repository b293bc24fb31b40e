import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import { getClipId } from '../audio/clip-manifest';
import { pruneClips } from '../audio/clip-store';
import { createSynthesizerFromOptions, MODEL_OPTIONS, openClipStore } from '../audio/command-setup';
import { encodeMp3 } from '../audio/ffmpeg';
import { generateClip, listPendingRequests } from '../audio/generate-clips';
import { bundleInterfaceArea, readInterfaceAreas } from '../audio/interface-clips';
import { listLessonSpeech } from '../compile/speech-requests';
import { runCommand } from './run-command';

await runCommand(async () => {
  const { values } = parseArgs({ options: { interface: { type: 'boolean' }, ...MODEL_OPTIONS } });
  const dependencies = { synthesizeSpeech: createSynthesizerFromOptions(values), encodeAudio: encodeMp3 };
  const areas = readInterfaceAreas();
  const lessons = values.interface
    ? []
    : listLessonSpeech().sort((first, second) => first.grade - second.grade);
  const requests = [
    ...areas.flatMap(({ phrases }) => phrases.map(({ request }) => request)),
    ...lessons.flatMap((lesson) => lesson.requests),
  ];
  const store = openClipStore();
  const pendingRequests = listPendingRequests(store, requests);

  const progressBar = new SingleBar({
    format: '{bar} {value}/{total} clips, {eta_formatted} left',
    etaBuffer: 100,
    noTTYOutput: true,
    notTTYSchedule: 30_000,
  });
  if (pendingRequests.length > 0) progressBar.start(pendingRequests.length, 0);
  try {
    for (const request of pendingRequests) {
      await generateClip(store, request, dependencies);
      progressBar.increment();
    }
  } finally {
    progressBar.stop();
  }

  for (const area of areas) bundleInterfaceArea(store, area);
  const deletedCount = values.interface ? 0 : pruneClips(store, new Set(requests.map(getClipId)));
  console.log(
    `Clips: ${pendingRequests.length} generated, ${deletedCount} deleted, ${store.manifest.size} in total.`,
  );
});
