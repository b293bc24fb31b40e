import { createTextLayout } from '@sunbula/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeAudio, PLATFORMS } from '../../../test/support/fake-audio-player';
import { pauseAudio } from '../audio/audio-focus';
import { createReader, SLOW_RATE } from './reader';

const advanceTime = vi.advanceTimersByTimeAsync;

/** Four contiguous sentences of one second, each with two words. */
const SENTENCES = ['one two', 'three four', 'five six', 'seven eight'].map((text, index) => ({
  text,
  words: [0, 500].map((offset) => ({ startMs: index * 1000 + offset, endMs: index * 1000 + offset + 500 })),
}));

function openText({
  platform = 'android',
  mediaUrl = 'text.mp3',
  sentences = SENTENCES,
  glossary,
  ...options
} = {}) {
  const { players, createPlayback } = createFakeAudio(platform);
  const payload = { sentences, glossary };
  const onFinish = vi.fn();
  const reader = createReader(
    { step: { mediaUrl, payload }, isTextVisible: false, onFinish, ...options },
    createPlayback,
  );
  const words = createTextLayout(payload, 'ltr').sentences.flatMap(({ runs }) => runs[0].words);
  const pressWord = (text) => reader.pressWord(words.find((word) => word.text === text));
  return { reader, players, onFinish, pressWord, getState: reader.store.getState };
}

function expectHeardRange({ heardPositions, isAudible }, startMs, endMs) {
  expect(Math.min(...heardPositions)).toBe(startMs);
  expect(Math.abs(heardPositions.at(-1) - endMs)).toBeLessThan(10);
  expect(isAudible).toBe(false);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  pauseAudio();
  vi.useRealTimers();
});

test.each(PLATFORMS)(
  'highlights every word in order at slow speed, then finishes, on %s',
  async (platform) => {
    const { reader, players, onFinish, getState } = openText({ platform });
    const lagByWord = new Map();
    reader.store.subscribe(({ sentenceIndex, wordIndex }) => {
      const word = SENTENCES[sentenceIndex]?.words[wordIndex];
      if (word && !lagByWord.has(word)) lagByWord.set(word, reader.playback.getPositionMs() - word.startMs);
    });
    reader.toggleSpeed();
    reader.togglePlayback();
    await advanceTime(6000);
    expect([...lagByWord.keys()]).toEqual(SENTENCES.flatMap(({ words }) => words));
    expect(Math.max(...[...lagByWord.values()].map(Math.abs))).toBeLessThan(10);
    expect(players[0]).toMatchObject({ rate: SLOW_RATE, pitchQuality: 'high' });
    expect(onFinish).toHaveBeenCalledOnce();
    expect(getState()).toMatchObject({ sentenceIndex: -1, isTextVisible: true, hasFailed: false });
    expect(vi.getTimerCount()).toBe(0);
  },
);

test('a word of another sentence plays from that sentence, and a second tap plays it alone', async () => {
  const { players, pressWord, getState } = openText();
  pressWord('four');
  await advanceTime(200);
  expect(players[0].heardPositions[0]).toBe(1000);
  pressWord('four');
  await advanceTime(1000);
  expectHeardRange(players[1], 1500, 2000);
  expect(getState()).toMatchObject({ sentenceIndex: 1, wordIndex: 1 });
});

test('a glossary word neither moves the position nor finishes the text', async () => {
  const glossary = [{ word: 'eight', meaning: '8' }];
  const { reader, players, onFinish, pressWord, getState } = openText({ glossary });
  reader.togglePlayback();
  await advanceTime(300);
  pressWord('eight');
  await advanceTime(1000);
  expectHeardRange(players[1], 3500, 4000);
  expect(getState().entry).toBe(glossary[0]);
  expect(onFinish).not.toHaveBeenCalled();
  reader.togglePlayback();
  await advanceTime(200);
  expect(players[2].heardPositions[0]).toBe(players[0].positionMs);
  expect(getState()).toMatchObject({ entry: undefined, sentenceIndex: 0 });
});

test("a glossary entry's own clip replaces the excerpt", async () => {
  const { players, pressWord } = openText({ glossary: [{ word: 'two', meaning: '2', audio: 'two.mp3' }] });
  pressWord('two');
  await advanceTime(100);
  expect(players).toMatchObject([{ source: 'two.mp3', isAudible: true }]);
});

test('repeating while paused plays the same sentence each time and pauses after it', async () => {
  const { reader, players, getState } = openText({ initialSentenceIndex: 1 });
  for (const delayMs of [1500, 300, 1500]) {
    reader.repeatSentence();
    await advanceTime(delayMs);
  }
  expectHeardRange(players[0], 1000, 2000);
  expect(getState().sentenceIndex).toBe(1);
});

test('repeating while playing continues to the end', async () => {
  const { reader, onFinish } = openText();
  reader.playFromSentence(2);
  await advanceTime(700);
  reader.repeatSentence();
  expect(reader.playback.getPositionMs()).toBe(2000);
  await advanceTime(2200);
  expect(onFinish).toHaveBeenCalledOnce();
});

test('without timings, a tap starts the audio but never restarts it, and nothing is highlighted', async () => {
  const { reader, pressWord, getState } = openText({ sentences: SENTENCES.map(({ text }) => ({ text })) });
  pressWord('five');
  await advanceTime(500);
  pressWord('one');
  expect(reader.playback.getPositionMs()).toBeGreaterThan(400);
  expect(getState().sentenceIndex).toBe(-1);
});

test('a failure shows the text and finishes', async () => {
  const { reader, onFinish, getState } = openText({ mediaUrl: 'missing.mp3' });
  reader.togglePlayback();
  await advanceTime(100);
  expect(getState()).toMatchObject({ hasFailed: true, isTextVisible: true, sentenceIndex: -1 });
  expect(onFinish).toHaveBeenCalledOnce();
});

test.each([
  ['I', 1000, 1280],
  ['a', 1380, 1660],
])('the word "%s", timed at 40 ms or less, is audible', async (word, startMs, endMs) => {
  const words = [
    [1000, 1000],
    [1000, 1500],
    [1500, 1540],
    [1540, 2000],
  ].map((range) => ({ startMs: range[0], endMs: range[1] }));
  const { players, reader, pressWord } = openText({ sentences: [{ text: 'I have a cat', words }] });
  reader.toggleWordMode();
  pressWord(word);
  await advanceTime(1000);
  expectHeardRange(players[0], startMs, endMs);
});
