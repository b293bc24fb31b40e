import { useEffect, useRef, useState } from 'react';
import { usePlaybackFactory } from './hooks';
import type { Playback } from './playback';

/** Plays one clip per verse. Repeat loops what was started: the whole passage or a single verse. */
export function useRecitation(verseUrls: string[]) {
  const createPlayback = usePlaybackFactory();
  const playbackRef = useRef<Playback>(undefined);
  const isRepeatingRef = useRef(false);
  const [isRepeating, setIsRepeating] = useState(false);
  const [state, setState] = useState<{ verseIndex?: number; hasFailed?: boolean }>({});
  useEffect(() => () => playbackRef.current?.release(), []);

  async function playVerses(firstIndex: number, lastIndex: number, verseIndex = firstIndex): Promise<void> {
    const playback = createPlayback(verseUrls[verseIndex]);
    playbackRef.current = playback;
    setState({ verseIndex });
    const outcome = await playback.play();
    if (playbackRef.current !== playback) return;
    if (outcome === 'ended' && verseIndex < lastIndex)
      return playVerses(firstIndex, lastIndex, verseIndex + 1);
    if (outcome === 'ended' && isRepeatingRef.current) return playVerses(firstIndex, lastIndex);
    setState({ hasFailed: outcome === 'failed' });
  }

  return {
    ...state,
    isRepeating,
    playPassage: () => playVerses(0, verseUrls.length - 1),
    playVerse: (verseIndex: number) => playVerses(verseIndex, verseIndex),
    stopPlayback: () => playbackRef.current?.release(),
    toggleRepeat() {
      isRepeatingRef.current = !isRepeating;
      setIsRepeating(!isRepeating);
    },
  };
}
