import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { transcribeEnglishPhrase } from './english/english-tokens';
import { createEnglishVoice } from './english/english-voice';
import { computeRms, measureSpeechLevel, toMilliseconds, toSampleCount } from './samples';
import { planUtterances } from './speech-plan';
import { synthesizeSpeech } from './synthesize-speech';
import { buildSentenceTimings } from './timings';

const TOKEN_LENGTH = toSampleCount(50);
const PADDING_LENGTH = toSampleCount(300);

/** Sounds a tone during each token of a word and is silent elsewhere. */
function createEngine(amplitude = 0.5) {
  return {
    runModel: vi.fn(async (tokens) => ({
      samples: new Float32Array(2 * PADDING_LENGTH + tokens.length * TOKEN_LENGTH).map((_, index) => {
        const token = tokens[Math.floor((index - PADDING_LENGTH) / TOKEN_LENGTH)];
        return !token || /^[ ,.?!]$/.test(token.symbol) ? 0 : amplitude * Math.sin(index / 3);
      }),
      tokenEnds: tokens.map((_, index) => PADDING_LENGTH + (index + 1) * TOKEN_LENGTH),
    })),
    transcribeLines: (lines) => lines,
  };
}

function createSynthesizer({ runModel, transcribeLines }) {
  const voice = createEnglishVoice(runModel, transcribeLines);
  return (request) => synthesizeSpeech(request, { ar: voice, en: voice });
}

describe('planUtterances', () => {
  const listTexts = (text) =>
    planUtterances({ text }).map(
      ({ language, words }) => `${language}: ${words.map((word) => word.text).join(' ')}`,
    );

  it('splits by script and sentence, and drops what cannot be spoken', () => {
    expect(listTexts('أَقُولُ «Good morning», Mr. Ali! 🌅 It’s 7:30.')).toEqual([
      'ar: أَقُولُ',
      'en: Good morning Mr. Ali',
      'en: It’s 7:30',
    ]);
  });

  it('isolates cited syllables and not particles', () => {
    expect(listTexts('لَا، نَسْمَعُ رُ فِي جُزُرُ.')).toEqual(['ar: لَا نَسْمَعُ', 'ar: رُ', 'ar: فِي جُزُرُ']);
  });

  it('splits a long text without punctuation and loses no word', () => {
    const wordCounts = planUtterances({ text: 'word '.repeat(300) }).map(({ words }) => words.length);
    expect(Math.max(...wordCounts)).toBeLessThan(60);
    expect(wordCounts.reduce((total, count) => total + count)).toBe(300);
  });
});

describe('synthesizeSpeech', () => {
  it('times each word to its sound, across languages and sentences', async () => {
    const { samples, words } = await createSynthesizer(createEngine())({ text: 'بَابٌ كَبِيرٌ. A big door.' });
    const measureLevel = (startMs, endMs) =>
      computeRms(samples.subarray(toSampleCount(startMs), toSampleCount(endMs)));
    expect(words).toHaveLength(5);
    words.forEach(({ startMs, endMs }, index) => {
      expect(measureLevel(startMs + 20, endMs - 20)).toBeGreaterThan(0.12);
      expect(measureLevel(words[index - 1]?.endMs ?? 0, startMs)).toBe(0);
    });
  });

  it('gives every display token one ordered range inside the clip', async () => {
    const token = fc.constantFrom('بَابٌ', 'خَمْسَةَ عَشَرَ', 'رَ', 'cat,', 'go?', '', '—');
    await fc.assert(
      fc.asyncProperty(fc.array(fc.array(token, { maxLength: 4 }), { maxLength: 3 }), async (sentences) => {
        const { samples, words } = await createSynthesizer(createEngine())({ sentences });
        const timings = buildSentenceTimings(sentences, words);
        expect(timings.map((timing) => timing.words.map(({ startMs, endMs }) => endMs > startMs))).toEqual(
          sentences.map((tokens) => tokens.map((text) => /\p{L}/u.test(text))),
        );
        const times = timings.flatMap((timing) => [
          timing.startMs,
          ...timing.words.flatMap(({ startMs, endMs }) => [startMs, endMs]),
          timing.endMs,
        ]);
        times.push(toMilliseconds(samples.length));
        expect(times).toEqual(times.toSorted((first, second) => first - second));
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('gives quiet and loud model output the same level', async () => {
    const quiet = await createSynthesizer(createEngine(0.02))({ text: 'hello' });
    const loud = await createSynthesizer(createEngine(0.9))({ text: 'بَ' });
    expect(measureSpeechLevel(quiet.samples)).toBeCloseTo(measureSpeechLevel(loud.samples), 2);
  });

  it('speaks a short word before a carrier sentence and cuts the carrier off', async () => {
    const engine = createEngine();
    const { words } = await createSynthesizer(engine)({ text: 'tea' });
    expect(engine.runModel.mock.calls[0][0].length).toBeGreaterThan(20);
    expect(words[0].endMs - words[0].startMs).toBeLessThan(200);
  });
});

describe('transcribeEnglishPhrase', () => {
  const ESPEAK_OUTPUT = {
    on: 'ˈɔn',
    the: 'ðˈə',
    21: 'twˈɛnti wˈʌn',
    'on the': 'ɔnðə',
    'the 21': 'ðə twˈɛnti wˈʌn',
    'on\u200B the 21': 'ˌɔn ðə twˈɛnti wˈʌn',
    chair: 't^ʃˈɛ^ɹ',
    Jenin: 'd^ʒˈɛnɪn',
  };

  it.each([
    [
      ['on', 'the', '21'],
      ['ˌɔn', 'ðə', 'twˈɛnti wˈʌn'],
    ],
    [['chair'], ['ʧˈɛɹ']],
    [['Jenin'], ['ʤənˈin']],
  ])('returns one transcription per word of %j', (words, expected) => {
    expect(transcribeEnglishPhrase(words, (lines) => lines.map((line) => ESPEAK_OUTPUT[line]))).toEqual(
      expected,
    );
  });
});
