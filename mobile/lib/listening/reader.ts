import {
  createCues,
  findCueIndex,
  getAudibleRange,
  getSentenceRange,
  type GlossaryEntry,
  type LayoutWord,
  type StepOf,
  type TimeRange,
} from '@sunbula/core';
import { createStore } from 'zustand/vanilla';
import { isRunning, type Playback, type PlaybackFactory, type PlaybackOutcome } from '../audio/playback';

export const SLOW_RATE = 0.7;
/** Players round a seek target, so a cue applies this long before its time. */
const CUE_TOLERANCE_MS = 5;
const MIN_SYNC_INTERVAL_MS = 8;
const MAX_SYNC_INTERVAL_MS = 100;

export interface ReaderState {
  /** The highlighted sentence and word, or -1. */
  sentenceIndex: number;
  wordIndex: number;
  /** The glossary entry on display. */
  entry?: GlossaryEntry;
  isSlow: boolean;
  isTextVisible: boolean;
  isTashkeelVisible: boolean;
  /** Every word is a button, and sentences are not. */
  isWordMode: boolean;
  hasFailed: boolean;
}

export interface ReaderOptions {
  step: StepOf<'listening'>;
  isTextVisible: boolean;
  /** The sentence at which the text opens, paused. */
  initialSentenceIndex?: number;
  /** Called when the text's audio ends or fails. */
  onFinish?(): void;
}

type WordSelection = Omit<LayoutWord, 'text'>;

/** The state and commands of one listening text. */
export function createReader(
  { step, isTextVisible, initialSentenceIndex = -1, onFinish }: ReaderOptions,
  createPlayback: PlaybackFactory,
) {
  const { sentences } = step.payload;
  const cues = createCues(sentences);
  const playback = createPlayback(step.mediaUrl);
  // Single words have their own clips, so they neither move the text's position nor finish the step.
  const wordPlaybacks = new Map<string, Playback>();
  const store = createStore<ReaderState>(() => ({
    sentenceIndex: -1,
    wordIndex: -1,
    isSlow: false,
    isTextVisible: isTextVisible || !step.mediaUrl,
    isTashkeelVisible: true,
    isWordMode: false,
    hasFailed: false,
  }));
  /** Separate from `store`, so that the seek bar's updates never reach the sentences. */
  const positionStore = createStore(() => 0);
  let selection: WordSelection | undefined;
  /** Where the sentence that is being repeated ends. */
  let repeatEndMs: number | undefined;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  const isPlaying = () => isRunning(playback.store.getState().status);
  const getRate = () => (store.getState().isSlow ? SLOW_RATE : 1);

  /** Moves the highlight to the audio position, and while playing runs again at the next cue. */
  function syncHighlight(): void {
    clearTimeout(syncTimer);
    const positionMs = playback.getPositionMs();
    const cueIndex = findCueIndex(cues, positionMs + CUE_TOLERANCE_MS);
    const { sentenceIndex = -1, wordIndex = -1 } = selection ?? cues[cueIndex] ?? {};
    const state = store.getState();
    if (state.sentenceIndex !== sentenceIndex || state.wordIndex !== wordIndex)
      store.setState({ sentenceIndex, wordIndex });
    positionStore.setState(positionMs);
    if (!isPlaying()) return;
    const delayMs = ((cues[cueIndex + 1]?.timeMs ?? Infinity) - positionMs) / getRate();
    syncTimer = setTimeout(
      syncHighlight,
      Math.min(Math.max(delayMs, MIN_SYNC_INTERVAL_MS), MAX_SYNC_INTERVAL_MS),
    );
  }

  function clearSelection(): void {
    selection = undefined;
    store.setState({ entry: undefined });
  }

  function finishText(outcome: 'ended' | 'failed'): void {
    store.setState({ isTextVisible: true, hasFailed: outcome === 'failed' });
    onFinish?.();
  }

  async function playText(fromMs?: number, toMs?: number): Promise<void> {
    clearSelection();
    store.setState({ hasFailed: false });
    repeatEndMs = toMs;
    const pendingOutcome = playback.play({ fromMs, toMs });
    syncHighlight();
    const outcome = await pendingOutcome;
    // A repeated sentence stays the current one when the next starts where it ends.
    if (repeatEndMs !== undefined && !isPlaying() && playback.getPositionMs() >= repeatEndMs)
      playback.seek(Math.max(0, repeatEndMs - 2 * CUE_TOLERANCE_MS));
    syncHighlight();
    if (outcome === 'paused') return;
    store.setState({ sentenceIndex: -1, wordIndex: -1 });
    finishText(outcome);
  }

  function playFromSentence(sentenceIndex: number): void {
    const range = getSentenceRange(sentences, sentenceIndex);
    if (range || !isPlaying()) void playText(range?.startMs);
  }

  function playWordClip(url: string, range?: TimeRange): Promise<PlaybackOutcome> {
    const wordPlayback = wordPlaybacks.get(url) ?? createPlayback(url);
    wordPlaybacks.set(url, wordPlayback);
    wordPlayback.setRate(getRate());
    return wordPlayback.play({ fromMs: range?.startMs ?? 0, toMs: range?.endMs });
  }

  /** Plays the glossary's own clip, else the word's range, else its sentence. */
  async function playWord(word: WordSelection): Promise<void> {
    selection = word;
    playback.pause();
    store.setState({ entry: word.entry, hasFailed: false });
    syncHighlight();

    if (word.entry?.audio && (await playWordClip(word.entry.audio)) !== 'failed') return;
    const sentenceRange = getSentenceRange(sentences, word.sentenceIndex);
    const range = word.range && sentenceRange ? getAudibleRange(word.range, sentenceRange) : sentenceRange;
    if (step.mediaUrl && range && (await playWordClip(step.mediaUrl, range)) === 'failed')
      finishText('failed');
  }

  function seek(positionMs: number): void {
    repeatEndMs = undefined;
    clearSelection();
    playback.seek(positionMs);
    syncHighlight();
  }

  const initialRange = getSentenceRange(sentences, initialSentenceIndex);
  if (initialRange) seek(initialRange.startMs);

  return {
    step,
    store,
    positionStore,
    playback,
    /** The time of the last cue; 0 for a text without timings. */
    timedDurationMs: cues.at(-1)?.timeMs ?? 0,
    seek,
    playFromSentence,

    togglePlayback(): void {
      if (isPlaying()) playback.pause();
      else void playText();
    },

    /** A playing text continues after the sentence; a paused one pauses again. Without timings it restarts. */
    repeatSentence(): void {
      const lastIndex = sentences.length - 1;
      const { sentenceIndex } = store.getState();
      const defaultIndex = playback.store.getState().status === 'ended' ? lastIndex : 0;
      const index = sentenceIndex < 0 ? defaultIndex : sentenceIndex;
      const range = getSentenceRange(sentences, index);
      const isContinuous = index === lastIndex || (isPlaying() && repeatEndMs === undefined);
      void playText(range?.startMs ?? 0, isContinuous ? undefined : range?.endMs);
    },

    /**
     * A tap on a word is also a tap on its sentence. It means the word in word mode, on a glossary
     * word and inside the current sentence; anywhere else it plays from the sentence.
     */
    pressWord(word: LayoutWord): void {
      const { isWordMode, sentenceIndex } = store.getState();
      if (isWordMode || word.entry || (word.range && word.sentenceIndex === sentenceIndex))
        void playWord(word);
      else playFromSentence(word.sentenceIndex);
    },

    openEntry: (entry: GlossaryEntry) => void playWord({ entry, sentenceIndex: -1, wordIndex: -1 }),
    closeEntry: () => store.setState({ entry: undefined }),
    replayWord: () => void (selection && playWord(selection)),
    showText: () => store.setState({ isTextVisible: true }),
    toggleTashkeel: () => store.setState((state) => ({ isTashkeelVisible: !state.isTashkeelVisible })),
    toggleWordMode: () => store.setState((state) => ({ isWordMode: !state.isWordMode })),

    toggleSpeed(): void {
      store.setState((state) => ({ isSlow: !state.isSlow }));
      playback.setRate(getRate());
      if (isPlaying()) syncHighlight();
    },

    release(): void {
      clearTimeout(syncTimer);
      playback.release();
      wordPlaybacks.forEach((wordPlayback) => wordPlayback.release());
    },
  };
}

export type Reader = ReturnType<typeof createReader>;
