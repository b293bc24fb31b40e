import { type Clip, type ClipTiming, getClipId, type SpeechRequest } from './clip';
import { type ClipFile, type ClipIndex, type ClipSource, readClipIndex, readClipTiming } from './clip-files';
import { computeInputHash } from './synthesize-speech';
import { createVoices } from './voices';

export type ClipStore = Record<ClipSource, ClipIndex>;

const voices = createVoices({});

/** Generated clips belong to the repository, and human voices to the server's media directory. */
export function readClipStore(mediaDirectory: string, serverMediaDirectory = mediaDirectory): ClipStore {
  return {
    generated: readClipIndex(mediaDirectory, 'generated'),
    recorded: readClipIndex(serverMediaDirectory, 'recorded'),
    recited: readClipIndex(serverMediaDirectory, 'recited'),
  };
}

/** The generated file that matches the present voices. */
export function findCurrentFile(index: ClipIndex, request: SpeechRequest): ClipFile | undefined {
  const inputHash = computeInputHash(request, voices);
  return index.get(getClipId(request))?.find(({ version }) => version === inputHash);
}

/** An outdated file still plays if it is the only one, which also saves computing its input hash. */
export function findGeneratedFile(index: ClipIndex, request: SpeechRequest): ClipFile | undefined {
  const files = index.get(getClipId(request)) ?? [];
  return (files.length > 1 && findCurrentFile(index, request)) || files[0];
}

/** Prefers the latest recording. The file is opened only when a caller reads a timing. */
export function findClip(store: ClipStore, request: SpeechRequest): Clip | undefined {
  const file = store.recorded.get(getClipId(request))?.at(-1) ?? findGeneratedFile(store.generated, request);
  if (!file) return undefined;
  let timing: ClipTiming | undefined;
  const getTiming = () => (timing ??= readClipTiming(file));
  return {
    url: file.url,
    get durationMs() {
      return getTiming().durationMs;
    },
    get sentences() {
      return 'sentences' in request ? getTiming().sentences : undefined;
    },
    get words() {
      return 'text' in request ? getTiming().sentences?.[0]?.words : undefined;
    },
  };
}
