import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { CLIP_DURATION_MS, createFakeAudio, PLATFORMS } from '../../../test/support/fake-audio-player';
import { pauseAudio } from './audio-focus';
import { STALL_TIMEOUT_MS } from './playback';
import { PHONE_PLAYER_COUNT } from './player-pool';

const advanceTime = vi.advanceTimersByTimeAsync;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  pauseAudio();
  vi.useRealTimers();
});

describe.each(PLATFORMS)('Playback on %s', (platform) => {
  function createClip(source = 'clip.mp3') {
    const audio = createFakeAudio(platform);
    const playback = audio.createPlayback(source);
    return { ...audio, playback, getStatus: () => playback.store.getState().status };
  }

  test('100 clips in sequence all end, and each player is released', async () => {
    const { players, createPlayback } = createFakeAudio(platform, { rate: 200 });
    for (let index = 0; index < 100; index += 1) {
      const outcome = createPlayback(`${index}.mp3`).play();
      await advanceTime(80);
      expect(await outcome).toBe('ended');
      expect(players[index].isReleased).toBe(true);
    }
    expect(vi.getTimerCount()).toBe(0);
  });

  test('a repeated didJustFinish does not end the replay that follows', async () => {
    const { playback, players, getStatus } = createClip();
    void playback.play({ fromMs: 3900 }).then(() => playback.play());
    await advanceTime(100);
    players[0].emitStatus({ didJustFinish: true });
    await advanceTime(4);
    players[0].emitStatus({ didJustFinish: true });
    await advanceTime(300);
    expect(getStatus()).toBe('playing');
    expect(players[1].heardPositions[0]).toBe(0);
  });

  test('a source that never loads fails after the timeout', async () => {
    const { playback, players, getStatus } = createClip('endless.mp3');
    void playback.play();
    await advanceTime(STALL_TIMEOUT_MS - 500);
    expect(getStatus()).toBe('loading');
    await advanceTime(500);
    expect(getStatus()).toBe('failed');
    expect(players[0].isReleased).toBe(true);
  });

  test.each(['missing.mp3', null])('source %s fails at once', async (source) => {
    const outcome = createClip(source).playback.play();
    await advanceTime(100);
    expect(await outcome).toBe('failed');
  });

  test('a stall is a failure, not a pause, and one play continues from its position', async () => {
    const { playback, players, getStatus } = createClip();
    const outcome = playback.play();
    await advanceTime(100);
    players[0].bufferedMs = 600;
    await advanceTime(2000);
    expect(getStatus()).toBe('loading');
    await advanceTime(STALL_TIMEOUT_MS);
    expect(await outcome).toBe('failed');
    void playback.play();
    await advanceTime(200);
    expect(players[1].heardPositions[0]).toBe(600);
  });

  test('playback continues after a stall shorter than the timeout', async () => {
    const { playback, players } = createClip();
    const outcome = playback.play({ fromMs: 3000 });
    await advanceTime(100);
    players[0].bufferedMs = 3200;
    await advanceTime(2000);
    players[0].bufferedMs = Infinity;
    await advanceTime(1000);
    expect(await outcome).toBe('ended');
  });

  test.each([1, 0.7])('a range is the only audio heard at rate %s', async (rate) => {
    const { playback, players } = createClip();
    playback.setRate(rate);
    const outcome = playback.play({ fromMs: 1000, toMs: 1430 });
    await advanceTime(1000);
    expect(await outcome).toBe('paused');
    expect(players[0].heardPositions[0]).toBe(1000);
    expect(Math.abs(players[0].heardPositions.at(-1) - 1430)).toBeLessThan(10);
  });

  test('overlapping seeks and a late pause event do not pause the clip', async () => {
    const { playback, getStatus } = createClip();
    void playback.play();
    await advanceTime(600);
    playback.pause();
    void playback.play();
    playback.seek(3000);
    playback.seek(0);
    await advanceTime(300);
    expect(getStatus()).toBe('playing');
    expect(playback.getPositionMs()).toBeGreaterThan(200);
    expect(playback.getPositionMs()).toBeLessThan(300);
  });

  test.each([true, false])(
    'a system pause releases the player and keeps the position (event: %s)',
    async (hasEvent) => {
      const { playback, players } = createClip();
      const outcome = playback.play();
      await advanceTime(700);
      if (hasEvent) players[0].pause();
      else players[0].isPlayRequested = false;
      await advanceTime(1000);
      expect(await outcome).toBe('paused');
      expect(players[0].isReleased).toBe(true);
      void playback.play();
      await advanceTime(200);
      expect(players[1].heardPositions[0]).toBe(players[0].positionMs);
    },
  );

  test('a media key does not start a paused clip', async () => {
    const { playback, players } = createClip();
    void playback.play();
    await advanceTime(200);
    playback.pause();
    players[0].play();
    await advanceTime(20);
    expect(players[0].isAudible).toBe(false);
  });

  test.each([0, 20, 50])('a clip paused %s ms into loading or seeking stays silent', async (delayMs) => {
    const { playback, players } = createClip();
    void playback.play({ fromMs: 500 });
    if (delayMs > 0) await advanceTime(delayMs);
    playback.pause();
    await advanceTime(300);
    expect(players.flatMap(({ heardPositions }) => heardPositions)).toEqual([]);
  });

  test('a start beyond the audio ends the clip', async () => {
    const outcome = createClip().playback.play({ fromMs: CLIP_DURATION_MS + 1000 });
    await advanceTime(1000);
    expect(await outcome).toBe('ended');
  });

  test('any command sequence sounds at most one pooled player and settles every play', async () => {
    const commandArbitrary = fc.record({
      name: fc.constantFrom('play', 'resume', 'pause', 'seek', 'release'),
      clipIndex: fc.nat(1),
      positionMs: fc.nat(CLIP_DURATION_MS),
      delayMs: fc.nat(70),
    });
    const property = fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 12 }), async (commands) => {
      const { players, createPlayback } = createFakeAudio(platform, {}, PHONE_PLAYER_COUNT);
      const clips = [createPlayback('a.mp3'), createPlayback('b.mp3')];
      const outcomes = [];
      for (const { name, clipIndex, positionMs, delayMs } of commands) {
        const clip = clips[clipIndex];
        if (name === 'play') outcomes.push(clip.play({ fromMs: positionMs }));
        else if (name === 'resume') outcomes.push(clip.play());
        else clip[name](positionMs);
        await advanceTime(delayMs);
        expect(players.filter(({ isPlayRequested }) => isPlayRequested).length).toBeLessThanOrEqual(1);
      }
      pauseAudio();
      expect(await Promise.all(outcomes)).not.toContain('failed');
      await advanceTime(50);
      expect(players.some(({ isPlayRequested }) => isPlayRequested)).toBe(false);
      expect(players.length).toBeLessThanOrEqual(PHONE_PLAYER_COUNT);
      vi.clearAllTimers();
    });
    await fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

test('a blocked autoplay pauses and keeps its player for the next tap', async () => {
  const { players, createPlayback } = createFakeAudio('web', { isPlayBlocked: true });
  const playback = createPlayback('clip.mp3');
  const outcome = playback.play();
  await advanceTime(600);
  expect(await outcome).toBe('paused');
  players[0].isPlayBlocked = false;
  void playback.play();
  expect(players[0].isAudible).toBe(true);
});

test('an iOS audio session that cannot be activated fails the clip', async () => {
  const { createPlayback } = createFakeAudio('ios', { isPlayBlocked: true });
  expect(await createPlayback('clip.mp3').play()).toBe('failed');
});

describe.each(['android', 'ios'])('pooled players on %s', (platform) => {
  test('20 clips play whole and at their own rate on two players, despite a repeated end event', async () => {
    const { players, createPlayback } = createFakeAudio(platform, {}, PHONE_PLAYER_COUNT);
    for (let index = 0; index < 20; index += 1) {
      const playback = createPlayback(`${index}.mp3`);
      if (index === 0) playback.setRate(2);
      const outcome = playback.play();
      await advanceTime(100);
      const player = players[index % 2];
      players[(index + 1) % 2]?.emitStatus({ didJustFinish: true });
      await advanceTime(CLIP_DURATION_MS);
      expect(await outcome).toBe('ended');
      expect(player).toMatchObject({
        source: `${index}.mp3`,
        positionMs: CLIP_DURATION_MS,
        rate: index === 0 ? 2 : 1,
      });
    }
    expect(players).toHaveLength(2);
  });

  test('a headset button cannot start an idle player, and an interrupted player is not kept', async () => {
    const { players, createPlayback } = createFakeAudio(platform, {}, PHONE_PLAYER_COUNT);
    for (const source of ['a.mp3', 'b.mp3']) {
      void createPlayback(source).play();
      await advanceTime(600);
    }
    players[0].play();
    players[1].pause();
    await advanceTime(100);
    expect(players).toMatchObject([{ isAudible: false, isReleased: false }, { isReleased: true }]);
  });
});
