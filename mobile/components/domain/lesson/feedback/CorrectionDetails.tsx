import { detectTextDirection, type StepOf } from '@sunbula/core';
import { memo } from 'react';
import { View } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { Illustration } from '@/components/ui/Illustration';
import type { Correction } from '@/lib/lesson/feedback';
import { useLessonSession } from '@/lib/lesson/hooks';
import { getStepDirection } from '../content/content-context';
import { ContentText } from '../content/ContentText';
import { ExpectedAnswer } from '../questions/ExpectedAnswer';

const GUIDANCE_ICON = (
  <View className="pt-2">
    <Illustration name="bulb" size={30} />
  </View>
);

/** Explains the mistake, then gives the hint or the worked solution. It is hidden without a `correction`. */
export const CorrectionDetails = memo(function CorrectionDetails({
  step,
  correction,
}: {
  step?: StepOf<'question'>;
  correction?: Correction;
}) {
  const { lesson } = useLessonSession();
  const direction = step ? getStepDirection(step, lesson.subjectId) : 'rtl';
  return (
    <DirectionView direction={direction} className={correction ? 'flex' : 'hidden'}>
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
  );
});
