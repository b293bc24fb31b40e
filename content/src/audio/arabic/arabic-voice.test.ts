import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { readInterfaceAreas } from '../interface-clips';
import { computeRms, SAMPLE_RATE, toMilliseconds, toSampleCount } from '../samples';
import { planUtterances } from '../speech-plan';
import { createArabicVoice } from './arabic-voice';
import { COEFFICIENT_COUNT, createHtsEngine, FRAME_MS } from './hts-engine';

const PHONE_MS = 100;
const FRAME = { melCepstrum: new Float32Array(COEFFICIENT_COUNT).fill(2, 1, 3), pitchHz: 140 };

/** Speaks `text` through a stand-in engine that gives every phone the same length, spectrum and male pitch. */
async function speakText(text, phoneMs = PHONE_MS) {
  const predictFrames = vi.fn((labels) => labels.map(() => Array(phoneMs / FRAME_MS).fill(FRAME)));
  const speech = await createArabicVoice(predictFrames).speakUtterance(planUtterances({ text })[0]);
  const [labels] = predictFrames.mock.lastCall;
  const spokenLabels = labels.slice(
    1,
    labels.findIndex((label) => label.includes('pau+x=x')),
  );
  return {
    ...speech,
    labels: spokenLabels,
    phones: spokenLabels.map((label) => /-(.+?)\+/.exec(label)[1]).join(' '),
  };
}

/** The frequency between 130 and 400 Hz with the highest autocorrelation in 20 ms from `startMs`. */
function measurePitch(samples, startMs) {
  const window = samples.subarray(toSampleCount(startMs), toSampleCount(startMs + 20));
  const correlate = (lag) =>
    window.reduce((total, value, index) => total + value * (window[index + lag] ?? 0), 0);
  const lags = Array.from({ length: 125 }, (_, index) => 60 + index);
  return SAMPLE_RATE / lags.reduce((best, lag) => (correlate(lag) > correlate(best) ? lag : best));
}

it.each([
  ['قَلْبٌ، كَلْبٌ', 'q A l b ua n pau k a l b ua n'],
  ['الشَّاطِئُ', 'ah a chh AA T I ah u'],
  ['عَرَبِيَّةٌ', 'E a r a b ii y a t ua n'],
  ['اللَّهُ', 'ah A ll AA h u'],
  ['لِلَّهِ', 'l i ll aa h i'],
])("names the voice's models for %s", async (text, expected) => {
  expect((await speakText(text)).phones).toBe(expected);
});

it("states a phone's position in its syllable, word and sentence", async () => {
  expect((await speakText('هَذَا مَكْتَبٌ')).labels[6]).toBe(
    'm^a-k+t=a@3_1/A:0_0_2/B:0-0-3@1-3&3-3#1-1$1-1!0-0;0-0|a/C:0+0+2/D:content_2' +
      '/E:content+3@2+1&1+0#1+0/F:0_0/G:0_0/H:5=2@1=1|NONE/I:0=0/J:5+2-1',
  );
});

it("speaks a statement at a woman's pitch and ends a question higher", async () => {
  const [statement, question] = await Promise.all(['هَذَا سَامِي.', 'هَذَا سَامِي؟'].map((text) => speakText(text)));
  const endMs = toMilliseconds(statement.samples.length) - 70;
  for (const startMs of [150, endMs]) expect(measurePitch(statement.samples, startMs)).toBeCloseTo(210, -1);
  expect(measurePitch(question.samples, 150)).toBeCloseTo(210, -1);
  expect(measurePitch(question.samples, endMs)).toBeGreaterThan(270);
});

it.each([
  ['بَ', 'بَا', 1],
  ['كَتَبَ', 'كَتَبَا', 6.25],
])(
  'makes the last vowel of %s at least 1.8 times as long in %s',
  async (shortText, longText, precedingPhones) => {
    const measureVowelMs = async (text) =>
      toMilliseconds((await speakText(text)).samples.length) - precedingPhones * PHONE_MS;
    expect(await measureVowelMs(longText)).toBeGreaterThan(1.8 * (await measureVowelMs(shortText)));
  },
);

it('gives every letter name and syllable its own models or length', async () => {
  const { phrases } = readInterfaceAreas().find(({ name }) => name === 'letters');
  const results = await Promise.all(phrases.map(({ request }) => speakText(request.text, 50)));
  expect(new Set(results.map(({ phones, samples }) => `${phones} ${samples.length}`)).size).toBe(28 * 7);
});

it('is silent between the ranges of two words that a comma separates', async () => {
  const { samples, wordRanges } = await speakText('قَلْبٌ، كَلْبٌ');
  const [first, second] = wordRanges;
  expect([first.start, first.end, second.start].map(toMilliseconds)).toEqual([0, 600, 850]);
  expect(
    computeRms(samples.subarray(first.end + toSampleCount(70), second.start - toSampleCount(10))),
  ).toBeLessThan(computeRms(samples) / 100);
});

it('returns finite samples and one range per word for arbitrary letters and marks', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'اليوةصَُِّْ'), maxLength: 4 }).map((text) => `ا${text}`);
  const property = fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 3 }), async (words) => {
    const text = `${words.join('، ')}؟`;
    const { samples, wordRanges } = await speakText(text, 25);
    expect(samples.every(Number.isFinite)).toBe(true);
    expect(wordRanges).toHaveLength(planUtterances({ text })[0].words.length);
    expect(wordRanges.at(-1).end).toBe(samples.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it.each([undefined, '/missing.htsvoice', import.meta.dirname, import.meta.filename])(
  'refuses %s as the voice file',
  (voicePath) => {
    expect(() => createHtsEngine(voicePath)([])).toThrow(/--arabic-voice must be the path of/);
  },
);
