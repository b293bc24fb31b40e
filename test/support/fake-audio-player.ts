import { Playback } from '../../mobile/lib/audio/playback';
import { createPlayerPool } from '../../mobile/lib/audio/player-pool';

export const PLATFORMS = ['android', 'ios', 'web'] as const;
export const CLIP_DURATION_MS = 4000;
const LOAD_DURATION_MS = 40;
const TICK_MS = 2;
const SEEK_DURATION_MS = 20;
const EVENT_DELAY_MS = 6;
const STATUS_INTERVAL_MS = 500;

/**
 * expo-audio's `AudioPlayer` on fake timers, with the differences between its Android, iOS and web
 * sources. A source that contains `missing` fails, and one that contains `endless` never loads.
 */
export class FakeAudioPlayer {
  positionMs = 0;
  /** Playback waits at this position, as on a dropped connection. */
  bufferedMs = Infinity;
  rate = 1;
  pitchQuality?: string;
  isReleased = false;
  isPlayRequested = false;
  isPlayBlocked = false;
  /** Every position that was audible. */
  heardPositions: number[] = [];
  private ageMs = 0;
  private hasData = false;
  private seekRemainingMs = 0;
  private listener?: (status: object) => void;
  private timer = setInterval(() => this.advanceClock(), TICK_MS);

  constructor(
    public source: string,
    private readonly platform: (typeof PLATFORMS)[number],
  ) {}

  private get hasEnded() {
    return this.positionMs >= CLIP_DURATION_MS;
  }
  private get isWaiting() {
    return !this.hasData || this.seekRemainingMs > 0 || this.positionMs >= this.bufferedMs;
  }
  get isAudible() {
    return this.isPlayRequested && !this.isWaiting && !this.hasEnded;
  }
  get currentTime() {
    this.assertNotReleased();
    return this.positionMs / 1000;
  }
  get isLoaded() {
    return this.platform === 'android' ? !this.isWaiting && !this.hasEnded : this.hasData;
  }
  get isBuffering() {
    return this.platform !== 'web' && this.isWaiting;
  }
  get paused() {
    return this.platform === 'android' ? !this.isAudible : !this.isPlayRequested;
  }

  addListener(_eventName: string, listener: (status: object) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }

  play() {
    this.assertNotReleased();
    if (this.isPlayBlocked && this.platform === 'ios') throw new Error('Session activation failed');
    if (this.isPlayBlocked || this.isPlayRequested) return;
    this.isPlayRequested = true;
    this.emitStatus();
  }

  pause() {
    this.assertNotReleased();
    if (!this.isPlayRequested) return;
    this.isPlayRequested = false;
    this.emitStatus();
  }

  async seekTo(seconds: number) {
    this.seekRemainingMs = SEEK_DURATION_MS;
    if (this.platform !== 'web')
      await new Promise((resolve) =>
        setTimeout(resolve, this.platform === 'ios' ? SEEK_DURATION_MS - TICK_MS : EVENT_DELAY_MS),
      );
    this.positionMs = seconds * 1000;
    this.emitStatus();
  }

  setPlaybackRate(rate: number, pitchQuality: string) {
    Object.assign(this, { rate, pitchQuality });
  }

  replace(source: string | number) {
    this.assertNotReleased();
    Object.assign(this, {
      source: String(source),
      positionMs: 0,
      ageMs: 0,
      hasData: false,
      heardPositions: [],
    });
  }

  remove() {}

  release() {
    this.isReleased = true;
    clearInterval(this.timer);
  }

  /** Events carry the state at the time of emission and arrive later, even after `remove`. */
  emitStatus(overrides = {}) {
    const status = {
      duration: this.hasData ? CLIP_DURATION_MS / 1000 : 0,
      playing: this.isAudible,
      isBuffering: this.isBuffering,
      isLoaded: this.platform === 'web' || this.isLoaded,
      didJustFinish: this.platform === 'web' && this.hasEnded,
      error: null,
      ...overrides,
    };
    const { listener } = this;
    setTimeout(() => listener?.(status), EVENT_DELAY_MS);
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error(`The player of ${this.source} was used after release()`);
  }

  private advanceClock() {
    const wasWaiting = this.isWaiting;
    this.ageMs += TICK_MS;
    if (this.isAudible) {
      this.heardPositions.push(this.positionMs);
      this.positionMs += TICK_MS * this.rate;
      if (this.hasEnded) {
        this.pause();
        this.emitStatus({ didJustFinish: true });
      }
    }
    this.seekRemainingMs -= TICK_MS;
    if (this.ageMs === LOAD_DURATION_MS) {
      this.hasData = !/missing|endless/.test(this.source);
      if (this.source.includes('missing')) this.emitStatus({ error: 'Source error' });
    }
    if (wasWaiting !== this.isWaiting || (this.isAudible && this.ageMs % STATUS_INTERVAL_MS === 0))
      this.emitStatus();
  }
}

/** Returns a `Playback` factory and the players that it has created. */
export function createFakeAudio(
  platform: (typeof PLATFORMS)[number],
  playerOverrides = {},
  poolCapacity = 0,
) {
  const players: FakeAudioPlayer[] = [];
  function createPlayer(source) {
    players.push(Object.assign(new FakeAudioPlayer(source, platform), playerOverrides));
    return players.at(-1);
  }
  const pool = createPlayerPool(createPlayer, poolCapacity);
  return { players, createPlayback: (source) => new Playback(source, async (url) => url, pool) };
}
