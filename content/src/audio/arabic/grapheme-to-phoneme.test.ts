import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planUtterances } from '../speech-plan';
import { convertArabicUtterance } from './convert-utterance';
import { convertArabicPhrase } from './grapheme-to-phoneme';
import { LETTER_CONSONANTS } from './phonemes';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function transcribeText(text) {
  return planUtterances({ text })
    .flatMap(convertArabicUtterance)
    .map((phonemes) => phonemes.join(''))
    .join(' ');
}

const syllableArbitrary = fc
  .tuple(
    fc.constantFrom(...'بثجحخدرزسشصضطظعغقمن'),
    fc.boolean(),
    fc.constantFrom(['َ', 'a'], ['ُ', 'u'], ['ِ', 'i'], ['َا', 'aː'], ['ُو', 'uː'], ['ِي', 'iː']),
  )
  .map(([letter, hasShadda, [marks, vowel]]) => ({
    text: `${letter}${hasShadda ? '\u0651' : ''}${marks}`,
    phonemes: [...Array(hasShadda ? 2 : 1).fill(LETTER_CONSONANTS[letter]), vowel],
  }));

describe('Arabic pronunciation', () => {
  it.each([
    ['a moon letter', 'الْقَمَرُ', 'ʔalqamaru'],
    ['a sun letter', 'الشَّمْسُ', 'ʔaʃʃamsu'],
    ['wasl after a long vowel', 'فِي الْبَيْتِ', 'fi lbajti'],
    ['wasl after tanwin', 'بَشَرٌ اخْتَارَ', 'baʃaruni xtaːra'],
    ['wasl after a prefix', 'وَالْقَمَرُ، بِالصَّفِّ، وَاتَّصَلَ، فَاسْمُهُ', 'walqamaru bisˤsˤaffi wattasˤala fasmuhu'],
    ['wasl after the article', 'وَالِاسْمُ', 'walismu'],
    ['initial wasl', 'اُنْظُرْ، اسْمٌ، الْتِقَاءِ', 'ʔunðˤur ʔismun ʔiltiqaːʔi'],
    ['a long vowel that resembles a prefix', 'وَالِدِي، كَافَّةً', 'waːlidiː kaːffatan'],
    ['tanwin', 'بَابٌ، بَابًا، بَاباً، بَابٍ، فَتًى', 'baːbun baːban baːban baːbin fatan'],
    ['the plural alif', 'كَتَبُوا، رَمَوْا', 'katabuː ramaw'],
    ['an unwritten alif', 'هَذَا، ذَلِكَ، لَكِنَّ، إِلَهٌ، الرَّحْمَنِ', 'haːðaː ðaːlika laːkinna ʔilaːhun ʔarraħmaːni'],
    ['the name of God', 'اللَّهُ، لِلَّهِ، بِسْمِ اللهِ', 'ʔalˤlˤaːhu lillaːhi bismi llaːhi'],
    [
      'the name of God after each vowel',
      'رَسُولُ اللَّهِ، وَاللَّهِ، بِاللَّهِ، قُلْ اللَّهُمَّ',
      'rasuːlu lˤlˤaːhi walˤlˤaːhi billaːhi quli llaːhumma',
    ],
    ['an unmarked initial wasl', 'الَّتِي، اكْتُبْ، اسْمُهُ، امْشُوا، اقْرَأْ', 'ʔallatiː ʔuktub ʔismuhu ʔimʃuː ʔiqraʔ'],
    ['helping vowels', 'مِنْ الْبَابِ، لَكُمْ الْأَمْنُ، أَوْ الْأَبُ', 'mina lbaːbi lakumu lʔamnu ʔawi lʔabu'],
    ['names with an unwritten alif', 'طَهَ، السَّمَوَاتُ، إِسْحَقُ', 'tˤaːha ʔassamaːwaːtu ʔisħaːqu'],
    ['a short exclamation and a greeting', 'إِجَابَةٌ صَحِيحَةٌ! شُكْرًا!', 'ʔiʤaːbatun sˤaħiːħah ʃukran'],
    ['silent letters', 'مِائَةٌ، أُولَئِكَ، عَمْرٌو', 'miʔatun ʔulaːʔika ʕamrun'],
    ['madda', 'الْقُرْآنُ', 'ʔalqurʔaːnu'],
    ['bare letters', 'ب، هـ، ص', 'baːʔ haːʔ sˤaːd'],
    ['vowelled letters', 'رَ رُ رِ', 'ra ru ri'],
    ['a pause on ta marbuta', 'هِيَ قِصَّةٌ جَمِيلَةٌ.', 'hija qisˤsˤatun ʤamiːlah'],
    ['a pause on tanwin al-fath', 'شَرِبَ سَامِي مَاءً.', 'ʃariba saːmiː maːʔaː'],
    ['a text about endings', 'نَسْمَعُ التَّنْوِينَ فِي بَابٌ.', 'nasmaʕu ttanwiːna fiː baːbun'],
  ])('reads %s', (_, text, expected) => {
    expect(transcribeText(text)).toBe(expected);
  });

  it('reads any syllable sequence back, in either mark order, with tatweel and direction marks', () => {
    fc.assert(
      fc.property(fc.array(syllableArbitrary, { minLength: 1, maxLength: 5 }), (syllables) => {
        const parts = syllables.map(({ text }) => text);
        const expected = syllables.flatMap(({ phonemes }) => phonemes);
        for (const text of [parts.join(''), parts.join('').normalize('NFC'), parts.join('ـ\u200F')]) {
          expect(transcribeText(text)).toBe(expected.join(''));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns only known phonemes, one list per word, for arbitrary letters and marks', () => {
    const unit = fc.integer({ min: 0x621, max: 0x652 }).map((code) => String.fromCharCode(code));
    const inventory = [...Object.values(LETTER_CONSONANTS), 'lˤ', 'a', 'i', 'u', 'aː', 'iː', 'uː'];
    fc.assert(
      fc.property(fc.array(fc.string({ unit })), fc.boolean(), (words, hasPausalEnding) => {
        const phrase = convertArabicPhrase(words, hasPausalEnding);
        expect(phrase).toHaveLength(words.length);
        expect(inventory).toEqual(expect.arrayContaining(phrase.flat()));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
