import { CommandError } from '@sunbula/runtime';
import type { SpeechRequest } from './clip';
import { generateClip } from './generate-clips';
import { getSpokenText } from './speech-plan';
import type { Voices } from './voice';
import { createVoices, type VoiceOptions } from './voices';

export interface GenerationTask {
  mediaDirectory: string;
  request: SpeechRequest;
  voiceOptions: VoiceOptions;
}

let voices: Voices | undefined;

/** Returns the message of a CommandError, whose class does not survive the transfer between processes. */
export default async function runGenerationTask(task: GenerationTask): Promise<string | undefined> {
  try {
    await generateClip(task.mediaDirectory, task.request, (voices ??= createVoices(task.voiceOptions)));
    return undefined;
  } catch (error) {
    if (error instanceof CommandError) return `${error.message}\nText: ${getSpokenText(task.request)}`;
    throw error;
  }
}
