import { useState } from 'react';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlayClips } from '@/lib/audio/hooks';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useIsStepActive, useSessionState } from '@/lib/lesson/hooks';
import type { StepViewProps } from '../../steps/step-view';
import { findQuestionClip } from '../question-clips';
import { getGesture } from '../registry';
import { GestureScene } from './GestureScene';
import { GESTURE_SCENES } from './scenes';

/**
 * Explains the question's gesture until the first try. Where the prompt is spoken, for pupils
 * who cannot read, the gesture is also shown, and a tap shows and speaks it again.
 */
export function GestureDemonstration({ step, stepIndex }: StepViewProps<'question'>) {
  const { t } = useTranslation();
  const playClips = usePlayClips();
  const isActive = useIsStepActive(stepIndex);
  const [replayCount, setReplayCount] = useState(0);
  const hasTry = useSessionState(({ stepStates }) => Boolean(stepStates[stepIndex]?.tries.length));
  const hasDraft = useSessionState(({ stepStates }) => Boolean(stepStates[stepIndex]?.draft));
  const gesture = getGesture(step.payload);
  if (!gesture || gesture === 'trace' || hasTry) return null;
  const helpText = t(`questions.gestures.${gesture}`);

  const replayGesture = () => {
    setReplayCount(replayCount + 1);
    void playClips(findQuestionClip(gesture));
  };

  return (
    <InterfaceView testID="gesture-help">
      {step.narrationAudio ? (
        <Touchable
          onPress={replayGesture}
          className="flex-row items-center gap-2 rounded-lg bg-inset px-2 py-1"
        >
          <GestureScene key={replayCount} scene={GESTURE_SCENES[gesture]} isPlaying={isActive && !hasDraft} />
          <Text color="muted" className="flex-1">
            {helpText}
          </Text>
        </Touchable>
      ) : (
        <Text color="muted" isCentered>
          {helpText}
        </Text>
      )}
    </InterfaceView>
  );
}
