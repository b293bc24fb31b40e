import fc from 'fast-check';
import { expect, test } from 'vitest';
import { childRequestSchema } from '../api/children';
import { containsFirstName, containsPhoneNumber } from './nickname';
import { normalizeSpelling } from './spelling';

const PARAMETERS = { seed: 15, numRuns: 300 };
const listPairs = (nicknamesByName) =>
  Object.entries(nicknamesByName).flatMap(([firstName, nicknames]) =>
    nicknames.split(',').map((nickname) => [nickname, firstName]),
  );

test.each(
  listPairs({
    أحمد: 'البطل أَحْمَد,احمدالبطل,ا ح م د,احممممد,Ahmad 2018,A7mad,superahmed',
    Sami: 'supersami,S4mi,Saaami,xxSAMIxx,سامي',
    'Nour Alhuda': 'Nour 2018,Huda Star,nouralhuda',
    'نور الهدى': 'هدى ٧,نورالبطلة',
    'عبد الله': 'عبد الله ١,عبدالله البطل',
    عبدالله: 'عبد الله',
    علي: 'عليالبطل,البطلعلي,Ali 10',
    Ali: 'superali,AliBaba',
    Lina: 'lina_2019,SuperLina,LiNa 7',
    فاطمة: 'فاطمه ٧,Fatima',
    سلمى: 'سلمي,Salma',
    René: 'Rene 7',
  }),
)('%s reveals the first name %s', (nickname, firstName) => {
  expect(containsFirstName(nickname, firstName)).toBe(true);
});

test.each(
  listPairs({
    نور: 'نورس,السنور',
    مي: 'سلمية,اميرة',
    ليان: 'Lion',
    Ali: 'Alien,Italian',
    Sam: 'Samurai',
    Alice: 'Ice Queen',
    'Nour Al Huda': 'Al Batal',
    7: 'Star 7',
    D: 'R2D2',
  }),
)('%s does not reveal the first name %s', (nickname, firstName) => {
  expect(containsFirstName(nickname, firstName)).toBe(false);
});

test('a name of four different letters is found between any others', () => {
  const letterArbitrary = fc.constantFrom(...'بتجحدرسشصطفقلمن');
  const affixArbitrary = fc.string({ unit: letterArbitrary, maxLength: 5 });
  const nameArbitrary = fc.uniqueArray(letterArbitrary, { minLength: 4, maxLength: 6 });
  fc.assert(
    fc.property(affixArbitrary, nameArbitrary, affixArbitrary, (prefix, letters, suffix) =>
      containsFirstName(prefix + letters.join('\u064E') + suffix, letters.join('')),
    ),
    PARAMETERS,
  );
});

test('any two names can be compared, and look-alike letters are equal', () => {
  const nameArbitrary = fc.string({ unit: 'grapheme', maxLength: 16 });
  fc.assert(
    fc.property(nameArbitrary, nameArbitrary, (nickname, firstName) => {
      expect(containsFirstName(nickname, firstName)).toBeTypeOf('boolean');
    }),
    PARAMETERS,
  );
  expect(['کوکب صغیر', 'كَوْكَب صغير'].map(normalizeSpelling)).toEqual(['كوكب صغير', 'كوكب صغير']);
  expect(normalizeSpelling('Nоvа')).toBe('nova');
});

test.each([
  ['0599123457', true],
  ['بطل ٠٥٩٩-١٢٣-٤٥٧', true],
  ['059x912x3457', true],
  ['Dolphin2020', false],
  ['2018 Star 2027', false],
])('%s has a phone number: %s', (nickname, expected) => {
  expect(containsPhoneNumber(nickname)).toBe(expected);
});

test.each([
  ['نَحْلَةٌ نَشِيطَةٌ', true],
  ['👍🏽'.repeat(15) + 'A', true],
  ['a'.repeat(17), false],
  ['...', false],
  ['ــــ', false],
  ['\u3164\u3164\u3164', false],
  ['a\u2800\u2800', false],
  [`abc${'\u0301'.repeat(9)}`, false],
])('the nickname %j is well-formed: %s', (nickname, expected) => {
  expect(childRequestSchema.shape.nickname.safeParse(nickname).success).toBe(expected);
});
