import { effectsClips } from '@/assets/audio/effects';
import { usePlayClips } from '@/lib/audio/hooks';
import { playHaptic } from '@/lib/haptics';

export function usePlayVerdict() {
  const playClips = usePlayClips();
  return (isCorrect: boolean) => {
    const verdict = isCorrect ? 'correct' : 'incorrect';
    playHaptic(verdict);
    void playClips(effectsClips[verdict]);
  };
}
