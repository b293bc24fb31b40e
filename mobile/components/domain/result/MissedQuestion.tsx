import type { StepOf } from '@sunbula/core';
import { DirectionView } from '@/components/layout/DirectionView';
import { Card } from '@/components/ui/Card';
import { getStepDirection } from '../lesson/content/content-context';
import { ContentPicture } from '../lesson/content/ContentPicture';
import { ContentText } from '../lesson/content/ContentText';
import { ExpectedAnswer } from '../lesson/questions/ExpectedAnswer';
import { QuestionPrompt } from './QuestionPrompt';

export function MissedQuestion({ step, subjectId }: { step: StepOf<'question'>; subjectId: string }) {
  const { solution, solutionPicture } = step.payload;
  return (
    <DirectionView testID="missed-question" direction={getStepDirection(step, subjectId)}>
      <Card className="gap-2">
        <QuestionPrompt step={step} />
        <ExpectedAnswer step={step} />
        {solution ? <ContentText text={solution} color="muted" /> : null}
        <ContentPicture picture={solutionPicture} maxHeightRatio={0.18} />
      </Card>
    </DirectionView>
  );
}
