import { detectTextDirection } from '@sunbula/core';
import { DirectionView } from '@/components/layout/DirectionView';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Illustration } from '@/components/ui/Illustration';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Feedback } from '@/lib/lesson/feedback';
import { useLessonSession } from '@/lib/lesson/hooks';
import { getStepDirection } from '../content/content-context';
import { ContentText } from '../content/ContentText';
import { SteppedPicture } from '../content/picture/SteppedPicture';
import { ExpectedAnswer } from '../questions/ExpectedAnswer';

/** Mounted before the first correction, so that its image has loaded by then. */
const GUIDANCE_ICON = (
  <View className="pt-2">
    <Illustration name="bulb" size={30} />
  </View>
);

/** Explains the mistake of an incorrect try, then gives the hint or the worked solution. */
export function CorrectionDetails({ step, correction }: Partial<Feedback>) {
  const { t } = useTranslation();
  const { lesson } = useLessonSession();
  const direction = step ? getStepDirection(step, lesson.subjectId) : 'rtl';
  return (
    <DirectionView direction={direction}>
      {correction?.mistake && (
        <InterfaceView>
          <ContentText
            testID={`mistake-${correction.mistake}`}
            text={t(`questions.mistakes.${correction.mistake}`)}
          />
        </InterfaceView>
      )}
      {correction?.feedback ? <ContentText text={correction.feedback} /> : null}
      {correction?.stage === 'solution' && step?.payload.solutionPicture && (
        <SteppedPicture key={step.id} picture={step.payload.solutionPicture} maxHeightRatio={0.2} />
      )}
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
}
