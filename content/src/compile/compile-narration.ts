import { normalizeText, splitWords, type Language, type StepOf } from '@sunbula/core';
import type { Clip } from '../audio/clip';
import type { RichText } from '../lesson-file/rich-text';
import type { SourceStepOf } from '../lesson-file/step-schema';
import { compilePicture } from './compile-picture';
import { findTextClip, type StepContext } from './step-context';

export const DEFAULT_HEADINGS = {
  ar: { explain: 'أَتَعَلَّمُ', example: 'مِثَالٌ' },
  en: { explain: 'Learn', example: 'Example' },
};

/** A recording without word timings is taken to be spoken at an even pace. */
function getWordStartMs({ speech }: RichText, clip: Clip, wordIndex: number): number {
  return (
    clip.words?.[wordIndex]?.startMs ?? Math.round((clip.durationMs * wordIndex) / splitWords(speech).length)
  );
}

export function listCuesMs(text: RichText, clip: Clip): number[] | undefined {
  return text.cueWordIndexes?.map((wordIndex) => getWordStartMs(text, clip, wordIndex));
}

/** Ignores vowels, punctuation, and the Arabic article with a letter before it. */
function listWordStems({ speech }: RichText): string[] {
  return splitWords(speech).map((word) =>
    normalizeText(word)
      .replace(/[^\p{L}\p{N}]/gu, '')
      .replace(/^(?:[وفبك]?ال|لل)(?=..)/, ''),
  );
}

function findPhraseStartMs(phrase: RichText, text: RichText, clip: Clip): number | undefined {
  const [phraseStems, stems] = [listWordStems(phrase), listWordStems(text)];
  const wordIndex = stems.findIndex((_, start) =>
    phraseStems.every((stem, offset) => [stem, `و${stem}`].includes(stems[start + offset] ?? '')),
  );
  return wordIndex === -1 || phraseStems.length === 0 ? undefined : getWordStartMs(text, clip, wordIndex);
}

export function compileNarration(
  step: SourceStepOf<'explain' | 'example'>,
  context: StepContext,
  language: Language,
) {
  const clip = findTextClip(context, step.text, step.kind);
  const payload: StepOf<'narration'>['payload'] = {
    heading: step.heading ?? DEFAULT_HEADINGS[language][step.kind],
    transcript: step.text.display,
    caption: step.caption,
    keyWords: step.words?.map(({ text, picture, hasAudio }, index) => ({
      text: text.display,
      picture: compilePicture(context, picture),
      audio: hasAudio ? findTextClip(context, text, `words.${index + 1}`)?.url : undefined,
      startMs: clip && findPhraseStartMs(text, step.text, clip),
    })),
    cuesMs: clip && listCuesMs(step.text, clip),
  };
  return { kind: 'narration', narrationAudio: clip?.url, payload } as const;
}
