import { compactStrokes, gradeTracing, measureLength, type Stroke } from '@sunbula/core';
import { useState } from 'react';
import { effectsClips } from '@/assets/audio/effects';
import { usePlayClips } from '@/lib/audio/hooks';
import { playHaptic } from '@/lib/haptics';
import { useDebouncedCallback } from '@/lib/hooks/use-debounced-callback';
import { findQuestionClip } from '../question-clips';
import type { QuestionInputProps } from '../question-view';
import { useSelection } from '../use-selection';

const PASSED_TRACE_DURATION_MS = 900;
/** In hundredths of the board. An incorrect line that is shorter is a slip of the finger, not a try. */
const MIN_MISTAKE_LENGTH = 15;

type Activity = 'watching' | 'waiting' | 'writing';

/**
 * The glyph is shown, traced over a guide, then written without it. Over the guide each stroke is graded as
 * the finger lifts; without it the pupil presses Check. An incorrect try is followed by the demonstration,
 * and stays on the board until the next touch.
 */
export function useTracing({
  question,
  draft,
  verdict,
  lastAnswer,
  isReadOnly,
  onChange,
  onSubmit,
}: QuestionInputProps<'tracing'>) {
  const playClips = usePlayClips();
  const [passedStrokes, setPassedStrokes] = useState<Stroke[]>();
  const clearPassedStrokes = useDebouncedCallback(
    () => setPassedStrokes(undefined),
    PASSED_TRACE_DURATION_MS,
  );
  const [selectedActivity, setActivity] = useSelection<Activity>(lastAnswer);
  const activity = selectedActivity ?? (verdict === 'incorrect' ? 'watching' : 'waiting');
  const tryVerdict = activity === 'writing' && !isReadOnly ? undefined : verdict;

  function writeStrokes(strokes: Stroke[]) {
    const answer = { strokes: compactStrokes(strokes), isGuided: draft.isGuided };
    const grade = draft.isGuided ? gradeTracing(question, answer) : undefined;
    const mistake = grade?.status === 'incorrect' ? grade.mistake : undefined;
    setActivity('writing');
    if (mistake && mistake !== 'unfinishedStroke' && mistake !== 'missingDots') {
      const isSlip = mistake.startsWith('stroke') && measureLength(strokes.at(-1) ?? []) < MIN_MISTAKE_LENGTH;
      if (!isSlip) onSubmit(answer);
    } else if (grade?.status === 'invalid' && grade.reason === 'incomplete') {
      playHaptic('correct');
      void playClips(effectsClips.correct, findQuestionClip('writeAlone'));
      setPassedStrokes(answer.strokes);
      clearPassedStrokes();
      onChange({ strokes: [], isGuided: false });
    } else onChange(answer);
  }

  return {
    activity,
    setActivity,
    writeStrokes,
    /** The trace that has just passed over the guide. */
    passedStrokes,
    /** The strokes that the next one continues. */
    keptStrokes: verdict ? [] : draft.strokes,
    shownVerdict: passedStrokes ? 'correct' : tryVerdict,
  } as const;
}
