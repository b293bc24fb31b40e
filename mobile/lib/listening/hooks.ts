import { stripTashkeel } from '@sunbula/core';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePlaybackFactory, usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { createReader, type Reader, type ReaderOptions, type ReaderState } from './reader';

export const ReaderContext = createContext<Reader | null>(null);

/** Creates a reader from the first render's `options`. It is silenced on unmount. */
export function useCreateReader(options: ReaderOptions): Reader {
  const createPlayback = usePlaybackFactory();
  const [reader] = useState(() => createReader(options, createPlayback));
  useEffect(() => reader.release, [reader]);
  return reader;
}

/** Plays a spoken instruction and then the text, each time `isEnabled` turns true. */
export function useAutoplay(reader: Reader, isEnabled: boolean): void {
  const playClips = usePlayClips();
  useEffect(() => {
    if (!isEnabled || !reader.step.mediaUrl) return;
    let isCurrent = true;
    void playClips(reader.step.narrationAudio ?? getPhraseClip('listenToText')).then((hasEnded) => {
      if (hasEnded && isCurrent) reader.playFromSentence(0);
    });
    return () => void (isCurrent = false);
  }, [reader, isEnabled, playClips]);
}

export function useReader(): Reader {
  const reader = useContext(ReaderContext);
  if (!reader) throw new Error('useReader requires a ReaderContext provider');
  return reader;
}

export function useReaderState<Selection>(selector: (state: ReaderState) => Selection): Selection {
  return useStore(useReader().store, selector);
}

/** Returns a function that applies the tashkeel toggle to a text. */
export function useTextFormatter(): (text: string) => string {
  const isTashkeelVisible = useReaderState((state) => state.isTashkeelVisible);
  return (text) => (isTashkeelVisible ? text : stripTashkeel(text));
}
