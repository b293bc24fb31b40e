import { isDeepStrictEqual } from 'node:util';
import { splitWords } from '@sunbula/core';
import type { ClientBase } from 'pg';
import { type ClipFile, parseClipId, readClipTiming } from '../audio/clip-files';
import type { ClipStore } from '../audio/clip-store';
import { linkRecitations } from '../audio/recording/recitations';
import type { CompiledLesson, StepRow } from '../compile/compile-lesson';
import { type AudioField, listAudioFields } from './audio-fields';
import type { ManifestEntry } from './legacy-recordings';

export interface RelinkSources {
  store: ClipStore;
  /** The entries of version 1's manifests, by URL. */
  manifest: Map<string, ManifestEntry>;
}

const GENERATED_VIDEO_PATTERN = /^\/media\/videos\/[0-9a-f]{12}\.mp4$/;

function findLatestFile(url: string, { store, manifest }: RelinkSources): ClipFile | undefined {
  const clipId = parseClipId(url) ?? manifest.get(url)?.clipId ?? '';
  const generatedFiles = store.generated.get(clipId) ?? [];
  return (
    store.recorded.get(clipId)?.at(-1) ?? generatedFiles.find((file) => file.url === url) ?? generatedFiles[0]
  );
}

/** Drops the timings that no longer fit, if the editor changed the number of sentences or words. */
function replaceTimings(sentences: NonNullable<AudioField['sentences']>, file: ClipFile): void {
  const timings = readClipTiming(file).sentences;
  sentences.forEach((sentence, index) => {
    const { startMs, endMs, words } = (timings?.length === sentences.length && timings[index]) || {};
    const hasSameWordCount = words?.length === splitWords(String(sentence.text)).length;
    Object.assign(sentence, { startMs, endMs, words: hasSameWordCount ? words : undefined });
  });
}

function relinkStep(step: StepRow, compiledStep: StepRow | undefined, sources: RelinkSources): void {
  linkRecitations(step.payload, sources.store.recited);
  for (const { owner, key, url, text, sentences } of listAudioFields(step)) {
    const file = findLatestFile(url, sources);
    if (file && file.url !== url) {
      owner[key] = file.url;
      if (sentences) replaceTimings(sentences, file);
    } else if (compiledStep && GENERATED_VIDEO_PATTERN.test(url)) {
      owner[key] = listAudioFields(compiledStep).find((field) => field.text === text)?.url ?? url;
    }
  }
}

/** Points the `steps` of edited lessons at the latest file of each of their clips and verses, and changes nothing else. */
export async function relinkClips(
  client: ClientBase,
  steps: StepRow[],
  lessons: CompiledLesson[],
  sources: RelinkSources,
): Promise<void> {
  const compiledSteps = new Map(lessons.flatMap((lesson) => lesson.steps).map((step) => [step.id, step]));
  const changedSteps = steps.flatMap((storedStep) => {
    const step = structuredClone(storedStep);
    relinkStep(step, compiledSteps.get(step.id), sources);
    return isDeepStrictEqual(step, storedStep) ? [] : step;
  });
  if (changedSteps.length === 0) return;
  await client.query(
    `UPDATE steps SET narration_audio = step."narrationAudio", media_url = step."mediaUrl", payload = step.payload
     FROM jsonb_to_recordset($1) AS step (id uuid, "narrationAudio" text, "mediaUrl" text, payload jsonb)
     WHERE steps.id = step.id`,
    [JSON.stringify(changedSteps)],
  );
}
