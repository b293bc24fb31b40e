import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { usePlayClips } from '../audio/hooks';
import { getPhraseClip, type Phrase } from '../audio/phrases';
import { useActiveChild } from './use-active-child';
import { useStableCallback } from './use-stable-callback';

const LAST_NON_READER_GRADE = 2;

export function useIsNonReader(): boolean {
  return useActiveChild().grade <= LAST_NON_READER_GRADE;
}

/**
 * Speaks `phrases` to a pupil who cannot read yet: when the screen is first focused, and again only after they
 * change. Returns a function that speaks them on request.
 */
export function useSpokenGuide(phrases: readonly Phrase[]): () => unknown {
  const playClips = usePlayClips();
  const isNonReader = useIsNonReader();
  const isFocused = useIsFocused();
  const speakPhrases = useStableCallback(() => playClips(...phrases.map((phrase) => getPhraseClip(phrase))));
  const key = phrases.join();
  const spokenKeyRef = useRef('');
  useEffect(() => {
    if (!isNonReader || !isFocused || key === spokenKeyRef.current) return;
    spokenKeyRef.current = key;
    void speakPhrases();
  }, [isNonReader, isFocused, key, speakPhrases]);
  return speakPhrases;
}
