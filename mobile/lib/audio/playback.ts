import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import { acquireAudioFocus, releaseAudioFocus } from './audio-focus';
import type { ClipSource, PlayerPool } from './player-pool';

/** Media that does not advance for this long has failed, whether or not it reports an error. */
export const STALL_TIMEOUT_MS = 8000;
const MIN_POLL_INTERVAL_MS = 8;
const MAX_POLL_INTERVAL_MS = 250;
const END_TOLERANCE_MS = 50;

export type { ClipSource };
export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
export type PlaybackOutcome = Extract<PlaybackStatus, 'paused' | 'ended' | 'failed'>;
export type PlaybackFactory = (source: ClipSource | null | undefined) => Playback;

/** One call of `play`, until its outcome. */
interface Run {
  resolve(outcome: PlaybackOutcome): void;
  toMs: number;
  hasStarted: boolean;
  lastPositionMs: number;
  stalledMs: number;
}

/** Whether the clip is sounding or about to. */
export function isRunning(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'loading';
}

/**
 * One clip. Starting a clip pauses the previous one and returns its player to the pool, so one sound
 * plays at a time and no status event outlives its clip.
 */
export class Playback {
  readonly store = createStore(() => ({ status: 'idle' as PlaybackStatus, durationMs: 0 }));
  private player?: AudioPlayer;
  private subscription?: { remove(): void };
  private pollTimer?: ReturnType<typeof setTimeout>;
  private run?: Run;
  /** The position to start from; undefined while the player holds the position. */
  private pendingPositionMs: number | undefined = 0;
  private isSeeking = false;
  private rate = 1;

  constructor(
    private readonly source: ClipSource | null | undefined,
    private readonly resolveUri: (url: string) => Promise<string>,
    private readonly pool: PlayerPool,
  ) {}

  /** Plays from `fromMs` (default: the current position). Reaching `toMs` resolves with `paused`. */
  play({ fromMs, toMs = Infinity }: { fromMs?: number; toMs?: number } = {}): Promise<PlaybackOutcome> {
    this.pause();
    acquireAudioFocus(this);
    this.pendingPositionMs = fromMs ?? this.pendingPositionMs;
    return new Promise((resolve) => {
      const run = { resolve, toMs, hasStarted: false, lastPositionMs: this.getPositionMs(), stalledMs: 0 };
      this.run = run;
      this.schedulePoll(run);
      this.setStatus('loading');
      this.loadPlayer(run).catch(() => this.run === run && this.stop('failed'));
    });
  }

  pause(): void {
    if (!this.run) return;
    this.player?.pause();
    this.finishRun('paused');
  }

  /** Moves the position; a playing clip continues from it to its end. */
  seek(positionMs: number): void {
    this.pendingPositionMs = positionMs;
    if (!this.run) return;
    Object.assign(this.run, { toMs: Infinity, lastPositionMs: positionMs });
    if (this.player?.isLoaded) void this.startPlayer(this.player);
  }

  /** In the browser only `high` keeps the pitch. */
  setRate(rate: number): void {
    this.rate = rate;
    this.player?.setPlaybackRate(rate, 'high');
  }

  /** Reads the player directly, because status events are too coarse for word highlighting. */
  getPositionMs(): number {
    return this.pendingPositionMs ?? Math.round((this.player?.currentTime ?? 0) * 1000);
  }

  /** Pauses and gives up the player. A later `play` continues from the same position. */
  release(): void {
    // Phones resume an interrupted player by themselves unless it is destroyed.
    const isInterrupted = this.run !== undefined && this.isPausedBySystem();
    this.pause();
    this.removePlayer(!isInterrupted);
    releaseAudioFocus(this);
  }

  private async loadPlayer(run: Run): Promise<void> {
    if (this.source == null) return this.stop('failed');
    if (!this.player) {
      const source = typeof this.source === 'string' ? await this.resolveUri(this.source) : this.source;
      if (this.run !== run) return;
      const player = this.pool.acquirePlayer(source);
      this.player = player;
      this.subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (this.player === player) this.handleStatus(player, status);
      });
      if (this.rate !== 1) this.setRate(this.rate);
      if (this.pendingPositionMs === 0) this.pendingPositionMs = undefined;
    }
    if (this.player.isLoaded) return this.startPlayer(this.player);
    // Mobile browsers load nothing until `play` is called. The clip must stay silent until
    // `handleStatus` has applied the position, or its first syllable would sound before the seek.
    this.player.play();
    if (this.pendingPositionMs !== undefined) this.player.pause();
  }

  /** Applies the pending position, one seek at a time because iOS cancels overlapping seeks, then plays. */
  private async startPlayer(player: AudioPlayer): Promise<void> {
    if (this.isSeeking) return;
    // The pool can lend the same player again before a seek ends; each loan has its own subscription.
    const { subscription } = this;
    try {
      while (this.pendingPositionMs !== undefined) {
        const positionMs = this.pendingPositionMs;
        this.isSeeking = true;
        // The default tolerance on iOS is unbounded.
        await player.seekTo(positionMs / 1000, 0, 0);
        if (this.subscription !== subscription) return;
        this.isSeeking = false;
        if (this.pendingPositionMs === positionMs) this.pendingPositionMs = undefined;
      }
      // Throws on iOS if the audio session cannot be activated.
      if (this.run) player.play();
    } catch {
      if (this.subscription === subscription) this.stop('failed');
    }
  }

  private handleStatus(player: AudioPlayer, status: AudioStatus): void {
    const durationMs = Math.round(status.duration * 1000);
    if (durationMs > 0 && durationMs !== this.store.getState().durationMs)
      this.store.setState({ durationMs });

    if (status.error) this.stop('failed');
    // A headset button or media key started the player.
    else if (!this.run && status.playing) player.pause();
    else if (this.pendingPositionMs !== undefined) {
      // `status.isLoaded` is true in the browser before anything has loaded.
      if (this.run && player.isLoaded) void this.startPlayer(player);
    } else if (status.didJustFinish) this.stop('ended');
    else if (this.run && status.playing) this.markPlaying(this.run);
    else if (this.run?.hasStarted && !status.isBuffering && this.isPausedBySystem()) this.release();
  }

  /**
   * True after a call, unplugged headphones or a blocked autoplay. It reads the player because events
   * arrive late on phones, and in the browser report `playing: false` for a seek or an empty buffer.
   */
  private isPausedBySystem(): boolean {
    if (!this.player || this.pendingPositionMs !== undefined) return false;
    return !this.player.isBuffering && this.player.paused && !this.isAtEnd();
  }

  /** Players report a pause just before they report the end. */
  private isAtEnd(): boolean {
    const { durationMs } = this.store.getState();
    return durationMs > 0 && this.getPositionMs() >= durationMs - END_TOLERANCE_MS;
  }

  /** Each read of the player blocks on Android's main thread, so polls are frequent only near `toMs`. */
  private schedulePoll(run: Run): void {
    const remainingMs = (run.toMs - run.lastPositionMs) / Math.max(this.rate, 1);
    const delayMs = Math.min(Math.max(remainingMs, MIN_POLL_INTERVAL_MS), MAX_POLL_INTERVAL_MS);
    this.pollTimer = setTimeout(() => {
      this.checkProgress(run, delayMs);
      if (this.run === run) this.schedulePoll(run);
    }, delayMs);
  }

  private checkProgress(run: Run, elapsedMs: number): void {
    const positionMs = this.getPositionMs();
    run.stalledMs = positionMs > run.lastPositionMs ? 0 : run.stalledMs + elapsedMs;
    run.lastPositionMs = positionMs;

    if (positionMs >= run.toMs) this.pause();
    else if (run.stalledMs === 0) this.markPlaying(run);
    else if (run.stalledMs > MAX_POLL_INTERVAL_MS) this.handleStall(run);
  }

  private handleStall(run: Run): void {
    if (this.isAtEnd()) this.stop('ended');
    else if (this.isPausedBySystem()) {
      // A player that the browser refused to start is kept, so that the next tap reaches it within the user gesture.
      if (run.hasStarted) this.release();
      else this.pause();
    } else if (run.stalledMs >= STALL_TIMEOUT_MS) this.stop('failed');
    else this.setStatus('loading');
  }

  private markPlaying(run: Run): void {
    run.hasStarted = true;
    this.setStatus('playing');
  }

  private setStatus(status: PlaybackStatus): void {
    if (this.store.getState().status !== status) this.store.setState({ status });
  }

  private stop(outcome: 'ended' | 'failed'): void {
    this.removePlayer(outcome === 'ended');
    if (outcome === 'ended') this.pendingPositionMs = 0;
    if (this.run) this.finishRun(outcome);
  }

  private finishRun(outcome: PlaybackOutcome): void {
    clearTimeout(this.pollTimer);
    this.run?.resolve(outcome);
    this.run = undefined;
    this.setStatus(outcome);
  }

  private removePlayer(isReusable: boolean): void {
    this.pendingPositionMs = this.getPositionMs();
    this.subscription?.remove();
    if (this.player) this.pool.returnPlayer(this.player, isReusable);
    this.player = undefined;
    this.subscription = undefined;
    this.isSeeking = false;
  }
}
