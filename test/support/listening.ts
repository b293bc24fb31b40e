import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { test as base, expect, openLesson, signIn } from './browser';
import { buildQuestionStep } from './lessons';
import { addTimings, createToneAudio, observeAudioElements, readAudioState } from './listening-audio';

export const ARABIC_SENTENCES = addTimings([
  'ذَهَبْنَا إِلَى الْحَقْلِ.',
  'فَرَشَتْ جَدَّتِي الْبِسَاطَ تَحْتَ الشَّجَرَةِ.',
  'قَطَفْنَا الزَّيْتُونَ مَعًا.',
]);

export const test = base.extend({
  /** Returns a listening step, with a null language, whose audio matches `timedSentences`. */
  buildTextStep: ({ server }, use) =>
    use(async (payload = {}, timedSentences = payload.sentences ?? ARABIC_SENTENCES) => {
      const id = randomUUID();
      const mediaUrl = await server.addMediaFile(`${id}.wav`, createToneAudio(timedSentences));
      return { id, kind: 'listening', mediaUrl, payload: { sentences: timedSentences, ...payload } };
    }),

  /** Opens a lesson of `steps` and a final question as a new child. */
  openSteps: ({ page, family, insertLesson }, use) =>
    use(async (...steps) => {
      const lesson = await insertLesson({ subjectId: 'arabic', steps: [...steps, buildQuestionStep()] });
      await observeAudioElements(page);
      await signIn(page, family, await family.createChild({ grade: 2 }));
      await openLesson(page, lesson);
      return lesson;
    }),
});

/** Returns a function that lists the words highlighted since this call, in order. */
export async function recordSpokenWords(page: Page): Promise<() => Promise<string[]>> {
  const wordsHandle = await page.evaluateHandle(() => {
    const words = [];
    new MutationObserver((mutations) => {
      for (const { target } of mutations)
        if (target.dataset.testid === 'spoken-word') words.push(target.textContent.trim());
    }).observe(document.body, { subtree: true, attributeFilter: ['data-testid'] });
    return words;
  });
  return () => wordsHandle.jsonValue();
}

/** Waits until the newest clip has played from `startMs`, and nothing before, and paused by itself at `endMs`. */
export async function expectPlayedRange(page: Page, { startMs, endMs }): Promise<void> {
  await expect(async () => {
    const { playingCount, playedRanges } = await readAudioState(page);
    expect(playingCount).toBe(0);
    expect(playedRanges).toHaveLength(1);
    expect(playedRanges[0].startMs).toBe(startMs);
    // The overshoot depends on the machine's load; the unit tests bound it on fake timers.
    expect(playedRanges[0].endMs).toBeGreaterThanOrEqual(endMs - 1);
  }).toPass({ intervals: [100], timeout: 20_000 });
}

export async function waitForAudioPosition(page: Page, positionMs: number): Promise<void> {
  await page.waitForFunction(
    (seconds) => window.audioElements.at(-1)?.currentTime > seconds,
    positionMs / 1000,
  );
}

/** Presses Pause from inside the page, so that a slow test runner cannot miss `positionMs`. */
export async function pauseAtPosition(page: Page, positionMs: number): Promise<void> {
  await page.waitForFunction((seconds) => {
    const isReached = window.audioElements.at(-1)?.currentTime > seconds;
    if (isReached) document.querySelector('[data-testid="listening-play"]').click();
    return isReached;
  }, positionMs / 1000);
}
