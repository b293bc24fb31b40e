import { splitWords } from '@sunbula/core';
import { computeHash } from '../hash';

/**
 * What a clip says. `sentences` is a listening text: each sentence has the spoken form of each
 * whitespace-separated display token. A spoken form may have several words or none.
 */
export type SpeechRequest = { text: string } | { sentences: string[][] };

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface SentenceTiming extends TimeRange {
  /** One range per token. A recording may lack them. */
  words?: TimeRange[];
}

export interface ClipTiming {
  durationMs: number;
  /** One entry per sentence of `listTokens(request)`. */
  sentences?: SentenceTiming[];
}

export interface Clip extends ClipTiming {
  url: string;
  /** For a `text` request, one range per whitespace-separated token. A recording may lack them. */
  words?: TimeRange[];
}

/** The tokens of each sentence. A `text` request counts as one sentence. */
export function listTokens(request: SpeechRequest): string[][] {
  return 'text' in request ? [splitWords(request.text)] : request.sentences;
}

function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The ID depends only on the words, so equal texts share a clip and a voice change keeps recordings. */
export function getClipId(request: SpeechRequest): string {
  const content =
    'text' in request
      ? normalizeText(request.text)
      : request.sentences.map((tokens) => tokens.map(normalizeText));
  return computeHash(JSON.stringify(content));
}
