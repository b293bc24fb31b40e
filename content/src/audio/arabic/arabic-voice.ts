import type { SampleRange, Voice } from '../voice';
import { convertArabicUtterance } from './convert-utterance';
import { convertArabicPhrase } from './grapheme-to-phoneme';
import type { PredictFrames } from './hts-engine';
import { formatLabels } from './hts-labels';
import { convertToPhones, PAUSE_WORD, type Phone } from './hts-phones';
import { isVowel, type Phoneme, shortenVowel, type Vowel } from './phonemes';
import {
  applyQuestionRise,
  applySentenceProsody,
  applySyllableProsody,
  type Segment,
  softenFricative,
} from './prosody';
import { FRAME_LENGTH, renderFrames } from './vocoder';

/** Increment to regenerate every Arabic clip after a change to the labels, the prosody or the vocoder. */
const VOICE_REVISION = 1;
/** The frames of the final pause that carry the release of a last consonant. */
const RELEASE_FRAME_COUNT = 12;
const SINGLE_WORD_LENGTH_SCALE = 1.25;

/**
 * The engine gives any input the spectral variance of a whole sentence, which distorts a short one.
 * This sentence follows every input and is not rendered.
 */
const CARRIER_LABELS = formatLabels(
  convertArabicPhrase('يَشْرَحُ الْمُعَلِّمُ دُرُوسًا قَصِيرَةً فِي كِتَابِهِ'.split(' '), true).map(convertToPhones),
);

function predictSegments(words: Phone[][], predictFrames: PredictFrames): Segment[] {
  const [, ...phoneFrames] = predictFrames([...formatLabels(words), ...CARRIER_LABELS]);
  return words.flat().map((phone, index, { length }) => {
    const hasRelease = index === length - 1 && !isVowel(phone.phoneme);
    const releaseFrames = hasRelease ? phoneFrames[length]?.slice(0, RELEASE_FRAME_COUNT) : undefined;
    return softenFricative({ ...phone, frames: [...(phoneFrames[index] ?? []), ...(releaseFrames ?? [])] });
  });
}

/**
 * Takes the syllable from a longer word, where the long vowel's model has its full quality. A voiced
 * fricative has its friction only after a vowel.
 */
function predictSyllable(consonant: Phoneme, vowel: Vowel, predictFrames: PredictFrames): Segment[] {
  const quality = shortenVowel(vowel);
  const prefix: Phoneme[] = /^[ʤðɣz]/.test(consonant) ? ['ʔ', quality] : [];
  const vowelIndex = prefix.length + 1;
  const isBacked = quality === 'a' && /^[xɣr]$/.test(consonant);
  const word = convertToPhones([...prefix, consonant, `${quality}ː`, 't', quality]).map((phone, index) =>
    index === vowelIndex ? { name: isBacked ? 'AA' : phone.name, phoneme: vowel } : phone,
  );
  return applySyllableProsody(predictSegments([word], predictFrames).slice(prefix.length, vowelIndex + 1));
}

function listWordRanges(words: Phone[][], segments: Segment[]): SampleRange[] {
  const lengths = segments.map(({ frames }) => frames.length * FRAME_LENGTH);
  let end = 0;
  return words.flatMap((word) => {
    const start = end;
    for (const length of lengths.splice(0, word.length)) end += length;
    return word === PAUSE_WORD ? [] : { start, end };
  });
}

export function createArabicVoice(predictFrames: PredictFrames): Voice {
  return {
    describeInput: (utterance) => [VOICE_REVISION, convertArabicUtterance(utterance)],
    async speakUtterance(utterance) {
      const wordPhonemes = convertArabicUtterance(utterance);
      const words = wordPhonemes
        .map(convertToPhones)
        .flatMap((word, index) => (utterance.words[index - 1]?.punctuation ? [PAUSE_WORD, word] : [word]));
      const [consonant, vowel, ...otherPhonemes] = wordPhonemes.flat();
      const statement =
        consonant && isVowel(vowel) && otherPhonemes.length === 0
          ? predictSyllable(consonant, vowel, predictFrames)
          : applySentenceProsody(
              predictSegments(words, predictFrames),
              words.length === 1 ? SINGLE_WORD_LENGTH_SCALE : 1,
            );
      const segments = utterance.words.at(-1)?.punctuation === '?' ? applyQuestionRise(statement) : statement;
      return {
        samples: renderFrames(segments.flatMap(({ frames }) => frames)),
        wordRanges: listWordRanges(words, segments),
      };
    },
  };
}
