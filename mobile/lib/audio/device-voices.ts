import type { Language } from '@sunbula/core';

export interface DeviceVoice {
  identifier: string;
  language: string;
  /** Only a browser states it. */
  localService?: boolean;
}

/**
 * expo-speech does not say whether a phone's voice needs the network, so only names known to be
 * on-device count: Google's `-local`, Samsung's `-SMT`, and Apple's without its novelty voices.
 */
const LOCAL_VOICE_PATTERN = /-local$|-SMT|^com\.apple\.(voice|ttsbundle)\./;
/** Browsers on Apple devices list joke voices, such as Bells, before the ordinary ones. */
const PREFERRED_VOICE_PATTERN = /Samantha|^en-us-/i;

/** Returns the identifier of a voice for `language` that sends no text off the device. */
export function findLocalVoiceId(voices: readonly DeviceVoice[], language: Language): string | undefined {
  const identifiers = voices
    .filter((voice) => voice.language.split(/[-_]/)[0] === language)
    .filter(({ identifier, localService }) => localService ?? LOCAL_VOICE_PATTERN.test(identifier))
    .map(({ identifier }) => identifier);
  return identifiers.find((identifier) => PREFERRED_VOICE_PATTERN.test(identifier)) ?? identifiers[0];
}
