import { getExpectedAnswer, gradeAnswer, type Attempt, type MissedAnswer } from '@sunbula/core';
import IconMessageReport from '@tabler/icons-react-native/IconMessageReport';
import clsx from 'clsx';
import { useState, type PropsWithChildren } from 'react';
import { getStepDirection } from '@/components/domain/lesson/content/content-context';
import { ContentPicture } from '@/components/domain/lesson/content/ContentPicture';
import { ContentText } from '@/components/domain/lesson/content/ContentText';
import { AnswerCards } from '@/components/domain/lesson/questions/AnswerCards';
import { AnswerView } from '@/components/domain/lesson/questions/AnswerView';
import { shuffleBySeed } from '@/components/domain/lesson/questions/item-layout';
import { ReportSheet } from '@/components/domain/report/ReportSheet';
import { QuestionPrompt } from '@/components/domain/result/QuestionPrompt';
import { DirectionView } from '@/components/layout/DirectionView';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getShuffleSeed } from '@/lib/lesson/session-state';
import { useParentAccess } from '@/lib/pin/use-parent-access';

const SECTIONS = {
  given: { className: 'bg-danger-background', color: 'danger-text' },
  expected: { className: 'bg-success-background', color: 'success-text' },
  explanation: { className: 'bg-inset', color: 'foreground' },
} as const;

function Section({ name, children }: PropsWithChildren<{ name: keyof typeof SECTIONS }>) {
  const { t } = useTranslation();
  return (
    <View testID={`answer-${name}`} className={clsx('gap-1 rounded-lg p-2', SECTIONS[name].className)}>
      <InterfaceView>
        <Text variant="label" color={SECTIONS[name].color}>
          {t(`dashboard.answers.${name}`)}
        </Text>
      </InterfaceView>
      {children}
    </View>
  );
}

/** A question as the child saw it, with the child's first try, the expected answer and the reason. */
export function MissedAnswerCard({ attempt, missed }: { attempt: Attempt; missed: MissedAnswer }) {
  const { t } = useTranslation();
  const { isUnlocked } = useParentAccess();
  const [isReporting, setIsReporting] = useState(false);
  const { step, answer, sourceText } = missed;
  const question = step.payload;
  const seed = getShuffleSeed(attempt.id, step);
  const grade = gradeAnswer(question, answer);
  const { feedback, mistake } = grade.status === 'incorrect' ? grade : {};
  const explanations = [
    mistake && t(`questions.mistakes.${mistake}`),
    feedback,
    sourceText && `«${sourceText}»`,
    question.solution ?? question.hint,
  ];
  return (
    <Card testID={`missed-${step.id}`} className="px-3 pb-1">
      <DirectionView direction={getStepDirection(step, attempt.subjectId)} className="gap-2">
        <QuestionPrompt step={step} />
        {question.type === 'multipleChoice' && (
          <AnswerCards rows={[shuffleBySeed(question.options, seed)]} incorrectItemIds={[]} />
        )}
        <Section name="given">
          <AnswerView question={question} answer={answer} seed={seed} />
        </Section>
        <Section name="expected">
          <AnswerView question={question} answer={getExpectedAnswer(question)} seed={seed} />
        </Section>
        <Section name="explanation">
          {explanations.map((text, index) => (text ? <ContentText key={index} text={text} /> : null))}
          <ContentPicture picture={question.solutionPicture} maxHeightRatio={0.18} />
        </Section>
      </DirectionView>
      <Button
        testID="report-question"
        variant="quiet"
        icon={IconMessageReport}
        label={t('report.title')}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && isUnlocked && (
        <ReportSheet
          childId={attempt.childId}
          step={step}
          isFromParent
          onClose={() => setIsReporting(false)}
        />
      )}
    </Card>
  );
}
