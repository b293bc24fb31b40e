import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findSourceText } from './source-text';
import { createTextLayout } from './text-layout';
import { createCues, findCueIndex, getSentenceRange } from './timeline';

function getHighlight(sentences, positionMs) {
  const cues = createCues(sentences);
  const cue = cues[findCueIndex(cues, positionMs)];
  return [cue?.sentenceIndex ?? -1, cue?.wordIndex ?? -1];
}

describe('timeline', () => {
  test('every position inside a word highlights that word, whatever the gaps', () => {
    const wordArbitrary = fc.record({ gapMs: fc.nat(300), durationMs: fc.integer({ min: 1, max: 900 }) });
    const property = fc.property(
      fc.array(fc.array(wordArbitrary, { minLength: 1 }), { minLength: 1 }),
      (text) => {
        let timeMs = 0;
        const sentences = text.map((words) => ({
          words: words.map(({ gapMs, durationMs }) => ({
            startMs: (timeMs += gapMs),
            endMs: (timeMs += durationMs),
          })),
        }));
        for (const [sentenceIndex, { words }] of sentences.entries())
          for (const [wordIndex, { startMs, endMs }] of words.entries())
            for (const positionMs of [startMs, endMs - 1])
              expect(getHighlight(sentences, positionMs)).toEqual([sentenceIndex, wordIndex]);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 50 });
  });

  test('a pause keeps the sentence and clears the word; an untimed sentence clears both', () => {
    const sentences = [{ words: [{ startMs: 100, endMs: 500 }] }, { startMs: 900, endMs: 1500 }, {}];
    expect([0, 700, 900, 1500].map((positionMs) => getHighlight(sentences, positionMs))).toEqual([
      [-1, -1],
      [0, -1],
      [1, -1],
      [-1, -1],
    ]);
  });

  test.each([
    [
      'only startMs',
      [{ startMs: 0 }, { startMs: 900 }],
      [
        [0, 900],
        [900, Infinity],
      ],
    ],
    [
      'only endMs',
      [{ endMs: 900 }, { endMs: 2000 }],
      [
        [0, 900],
        [900, 2000],
      ],
    ],
    ['no timings', [{}, {}], [undefined, undefined]],
  ])('derives sentence ranges from %s', (_name, sentences, expected) => {
    const ranges = sentences.map((_, index) => getSentenceRange(sentences, index));
    expect(ranges.map((range) => range && [range.startMs, range.endMs])).toEqual(expected);
  });
});

describe('text layout', () => {
  function createLayout(sentence, ...glossaryWords) {
    const glossary = glossaryWords.map((word) => ({ word, meaning: 'meaning' }));
    const { sentences, unmatchedEntries } = createTextLayout({ sentences: [sentence], glossary }, 'rtl');
    return { ...sentences[0], words: sentences[0].runs.flatMap((run) => run.words), unmatchedEntries };
  }

  test.each([
    ['"Figs!" she said.', 'figs', ['"Figs!"']],
    ['It is ten o’clock.', "o'clock", ['o’clock.']],
    ['A cat and a caterpillar.', 'cat', ['cat']],
    ['We like ice cream and ice.', 'ice cream', ['ice', 'cream']],
    ['فَرَشَتْ جَدَّتِي الْبِسَاطَ.', 'البساط', ['الْبِسَاطَ.']],
    ['جَلَسْنَا بِالْحَقْلِ', 'حَقْل', ['بِالْحَقْلِ']],
    ['ذَهَبَ لِيَشْتَرِيَ خَاتَمَ ذَهَبٍ', 'ذَهَبٍ', ['ذَهَبٍ']],
    ['Hello there!', '!', []],
  ])('in "%s", the entry "%s" marks %j', (text, word, expected) => {
    const { words, unmatchedEntries } = createLayout({ text }, word);
    expect(words.filter(({ entry }) => entry).map((marked) => marked.text)).toEqual(expected);
    expect(unmatchedEntries).toHaveLength(expected.length === 0 ? 1 : 0);
  });

  test('each word of a glossary phrase plays the phrase, and a silent token plays nothing', () => {
    const timings = [
      [0, 300],
      [300, 700],
      [700, 700],
    ].map(([startMs, endMs]) => ({ startMs, endMs }));
    const { words } = createLayout({ text: 'ice cream -', words: timings }, 'ice cream');
    expect(words.map(({ range }) => range)).toEqual([
      { startMs: 0, endMs: 700 },
      { startMs: 0, endMs: 700 },
      undefined,
    ]);
  });

  test('an English phrase inside an Arabic sentence is a left-to-right run', () => {
    const { runs } = createLayout({ text: 'قالت لنا good morning ثم جلست.' });
    expect(runs.map(({ direction, words }) => [direction, words.length])).toEqual([
      ['rtl', 2],
      ['ltr', 2],
      ['rtl', 2],
    ]);
  });
});

test.each([
  ['the named sentence', { stepId: 'first', sentenceIndex: 1 }, 2, ['first', 1]],
  ['no sentence for an index out of range', { stepId: 'first', sentenceIndex: 2 }, 2, ['first', undefined]],
  ['the nearest text for a removed step', { stepId: 'removed', sentenceIndex: 0 }, 2, ['second', undefined]],
  ['the preceding text', undefined, 1, ['first', undefined]],
  ['nothing before the first text', undefined, 0, [undefined, undefined]],
])('findSourceText returns %s', (_name, sourceSentence, questionIndex, expected) => {
  const question = { id: 'question', kind: 'question', payload: { sourceSentence } };
  const texts = ['first', 'second'].map((id) => ({
    id,
    kind: 'listening',
    payload: { sentences: [{}, {}] },
  }));
  const source = findSourceText(texts.toSpliced(questionIndex, 0, question), question);
  expect([source?.step.id, source?.sentenceIndex]).toEqual(expected);
});
