import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import { acquireAudioFocus } from './audio-focus';

/** Media that does not advance for this long has failed, whether or not it reports an error. */
export const STALL_TIMEOUT_MS = 8000;
const STALL_POLL_INTERVAL_MS = 500;
const RANGE_POLL_INTERVAL_MS = 15;

/** A media URL, or the asset id of a bundled clip. */
export type ClipSource = string | number;
export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
export type PlaybackOutcome = Extract<PlaybackStatus, 'paused' | 'ended' | 'failed'>;

/**
 * One clip. Starting a clip pauses the previous one and releases its player, so one sound plays at
 * a time, at most one native player exists, and no status event outlives its clip.
 */
export class Playback {
  readonly store = createStore(() => ({ status: 'idle' as PlaybackStatus, durationMs: 0 }));
  private player?: AudioPlayer;
  private subscription?: { remove(): void };
  private pollTimer?: ReturnType<typeof setInterval>;
  private run?: { resolve(outcome: PlaybackOutcome): void };
  /** The position to start from; undefined while the player holds the position. */
  private pendingPositionMs: number | undefined = 0;
  private isSeeking = false;
  private rate = 1;

  constructor(
    private readonly source: ClipSource | null | undefined,
    private readonly resolveUri: (url: string) => Promise<string>,
  ) {}

  /** Plays from `fromMs` (default: the current position). Reaching `toMs` resolves with `paused`. */
  play({ fromMs, toMs }: { fromMs?: number; toMs?: number } = {}): Promise<PlaybackOutcome> {
    this.pause();
    acquireAudioFocus(this);
    this.pendingPositionMs = fromMs ?? this.getPositionMs();
    return new Promise((resolve) => {
      const run = { resolve };
      this.run = run;
      this.store.setState({ status: 'loading' });
      this.startPolling(toMs);
      this.loadPlayer(run).catch(() => this.run === run && this.stop('failed'));
    });
  }

  pause(): void {
    if (!this.run) return;
    this.player?.pause();
    this.finishRun('paused');
  }

  /** Moves the position; a playing clip continues from it. */
  seek(positionMs: number): void {
    this.pendingPositionMs = positionMs;
    if (this.run && this.player?.isLoaded) void this.startAtPendingPosition(this.player);
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.player?.setPlaybackRate(rate, 'high');
  }

  /** Reads the player directly, because status events are too coarse for word highlighting. */
  getPositionMs(): number {
    return this.pendingPositionMs ?? (this.player?.currentTime ?? 0) * 1000;
  }

  /** Pauses and frees the native player. A later `play` continues from the same position. */
  release(): void {
    this.pause();
    this.removePlayer();
  }

  private async loadPlayer(run: object): Promise<void> {
    if (this.source == null) return this.stop('failed');
    if (!this.player) {
      const source = typeof this.source === 'string' ? await this.resolveUri(this.source) : this.source;
      if (this.run !== run) return;
      this.player = createAudioPlayer(source, { keepAudioSessionActive: true });
      this.subscription = this.player.addListener('playbackStatusUpdate', (status) =>
        this.handleStatus(status),
      );
      if (this.rate !== 1) this.setRate(this.rate);
      if (this.pendingPositionMs === 0) this.pendingPositionMs = undefined;
    }
    // Mobile browsers load nothing until `play` is called; `handleStatus` then applies the position.
    if (this.player.isLoaded) await this.startAtPendingPosition(this.player);
    else this.player.play();
  }

  private async startAtPendingPosition(player: AudioPlayer): Promise<void> {
    const positionMs = this.pendingPositionMs;
    if (positionMs !== undefined) {
      this.isSeeking = true;
      await player.seekTo(positionMs / 1000, 0, 0).catch(() => this.player === player && this.stop('failed'));
      if (this.player !== player) return;
      this.isSeeking = false;
      if (this.pendingPositionMs !== positionMs) return;
      this.pendingPositionMs = undefined;
    }
    if (this.run) player.play();
  }

  private handleStatus(status: AudioStatus): void {
    const durationMs = Math.round(status.duration * 1000);
    if (durationMs > 0 && durationMs !== this.store.getState().durationMs)
      this.store.setState({ durationMs });
    if (status.error) return this.run ? this.stop('failed') : this.removePlayer();
    if (!this.run || !this.player) return;

    if (this.pendingPositionMs !== undefined) {
      if (status.isLoaded && !this.isSeeking) void this.startAtPendingPosition(this.player);
    } else if (status.didJustFinish) this.stop('ended');
    else if (status.playing) this.markPlaying();
    // The system paused it, for a call for example. Releasing the player prevents an automatic resume.
    else if (this.store.getState().status === 'playing' && !status.isBuffering && !this.isAtEnd())
      this.release();
  }

  /** Native players report a pause just before they report the end. */
  private isAtEnd(): boolean {
    const { durationMs } = this.store.getState();
    return durationMs > 0 && this.getPositionMs() >= durationMs - 100;
  }

  private markPlaying(): void {
    if (this.store.getState().status !== 'playing') this.store.setState({ status: 'playing' });
  }

  private startPolling(toMs: number | undefined): void {
    const intervalMs = toMs === undefined ? STALL_POLL_INTERVAL_MS : RANGE_POLL_INTERVAL_MS;
    let lastPositionMs = this.getPositionMs();
    let stalledMs = 0;
    this.pollTimer = setInterval(() => {
      const positionMs = this.getPositionMs();
      stalledMs = positionMs === lastPositionMs ? stalledMs + intervalMs : 0;
      lastPositionMs = positionMs;
      if (toMs !== undefined && positionMs >= toMs) this.pause();
      else if (stalledMs >= STALL_TIMEOUT_MS) this.stop(this.isAtEnd() ? 'ended' : 'failed');
      else if (stalledMs === 0) this.markPlaying();
    }, intervalMs);
  }

  private stop(outcome: 'ended' | 'failed'): void {
    this.removePlayer();
    if (outcome === 'ended') this.pendingPositionMs = 0;
    this.finishRun(outcome);
  }

  private finishRun(outcome: PlaybackOutcome): void {
    clearInterval(this.pollTimer);
    this.run?.resolve(outcome);
    this.run = undefined;
    this.store.setState({ status: outcome });
  }

  private removePlayer(): void {
    this.pendingPositionMs = this.getPositionMs();
    this.subscription?.remove();
    this.player?.pause();
    this.player?.remove();
    this.player?.release();
    this.player = undefined;
    this.isSeeking = false;
  }
}
