import { detectTextDirection } from '@sunbula/core';
import { DirectionView } from '@/components/layout/DirectionView';
import { Illustration } from '@/components/ui/Illustration';
import { Prerendered } from '@/components/ui/Prerendered';
import { View } from '@/components/ui/View';
import { useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import { selectFeedback } from '@/lib/lesson/lesson-session';
import { getStepDirection } from '../content/content-context';
import { ContentText } from '../content/ContentText';
import { ExpectedAnswer } from '../questions/ExpectedAnswer';

const GUIDANCE_ICON = (
  <View className="pt-2">
    <Illustration name="bulb" size={30} />
  </View>
);

/** Explains the mistake of an incorrect try, then gives the hint or the worked solution. */
export function CorrectionDetails() {
  const { lesson } = useLessonSession();
  const { step, correction } =
    useSessionState((state) => selectFeedback(state)?.correction && selectFeedback(state)) ?? {};
  const direction = step ? getStepDirection(step, lesson.subjectId) : 'rtl';
  return (
    <Prerendered isVisible={correction !== undefined}>
      <DirectionView direction={direction}>
        {correction?.feedback ? <ContentText text={correction.feedback} /> : null}
        <DirectionView
          direction={detectTextDirection(correction?.guidance ?? '', direction)}
          className="flex-row gap-2"
        >
          {GUIDANCE_ICON}
          {correction && (
            <ContentText
              testID={`guidance-${correction.stage}`}
              text={correction.guidance}
              className="flex-1"
            />
          )}
        </DirectionView>
        {correction?.stage === 'solution' && step && !step.payload.solution && <ExpectedAnswer step={step} />}
      </DirectionView>
    </Prerendered>
  );
}
