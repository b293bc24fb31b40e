import { getStepOutcome } from '@sunbula/core';
import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import clsx from 'clsx';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextbookButton, useHasTextbookPage } from '@/components/domain/textbook/TextbookButton';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession, useSessionState, useStepState } from '@/lib/lesson/hooks';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { FeedbackPanel } from './feedback/FeedbackPanel';
import { createInitialDraft, getQuestionView } from './questions/registry';

const OUTCOME_CLASSES = {
  unanswered: 'bg-card',
  correct: 'bg-success-background',
  incorrect: 'bg-danger-background',
};

export function PlayerFooter() {
  const { t } = useTranslation();
  const widthClass = useWidthClass();
  const insets = useSafeAreaInsets();
  const session = useLessonSession();
  const stepIndex = useSessionState((state) => state.stepIndex);
  const { isCompleted, tries, draft, invalidReason } = useStepState(stepIndex);
  const step = session.steps[stepIndex];
  const questionStep = step?.kind === 'question' ? step : undefined;
  const outcome = questionStep ? getStepOutcome(tries, questionStep.id) : 'unanswered';
  const hasCheckButton =
    questionStep !== undefined && getQuestionView(questionStep.payload.type).hasCheckButton;
  const hasTextbookPage = useHasTextbookPage();
  // A second row of buttons would take the hint's height.
  const isTextbookIconOnly = hasCheckButton || widthClass !== 'regular';
  const NextButton = hasCheckButton && widthClass === 'narrow' ? IconButton : Button;

  const goToPreviousStep = useStableCallback(() => session.goToStep(stepIndex - 1));
  const submitDraft = useStableCallback(() => {
    if (questionStep)
      session.submitAnswer(
        stepIndex,
        draft ?? createInitialDraft(questionStep.payload, session.getShuffleSeed(questionStep)),
      );
  });

  return (
    <View
      // A listening step's transport controls are the top of this panel.
      className={clsx(step?.kind !== 'listening' && 'rounded-t-2xl', OUTCOME_CLASSES[outcome])}
      style={{ paddingBottom: insets.bottom }}
    >
      <Column className="gap-2 py-3">
        <FeedbackPanel step={questionStep} stepIndex={stepIndex} tries={invalidReason ? [] : tries} />
        {invalidReason && (
          <Notice testID="answer-prompt" tone="gold" message={t(`player.invalid.${invalidReason}`)} />
        )}
        <View className="flex-row flex-wrap gap-2">
          {outcome === 'incorrect' && hasTextbookPage ? (
            <TextbookButton
              testID="see-in-book"
              label={t('textbook.seeInBook')}
              isIconOnly={isTextbookIconOnly}
              className={isTextbookIconOnly ? undefined : 'grow'}
            />
          ) : (
            <IconButton
              testID="player-previous"
              icon={IconArrowLeft}
              isDirectional
              label={t('player.previous')}
              disabled={stepIndex === 0}
              onPress={goToPreviousStep}
            />
          )}
          {hasCheckButton && (
            <Button
              testID="answer-submit"
              variant="accent"
              icon={IconCheck}
              label={t('player.check')}
              disabled={isCompleted}
              onPress={submitDraft}
              className="grow"
            />
          )}
          <NextButton
            testID="step-next"
            variant="primary"
            icon={IconArrowRight}
            isDirectional
            label={t(stepIndex === session.steps.length - 1 ? 'player.finish' : 'player.next')}
            disabled={!isCompleted}
            onPress={session.goToNextStep}
            className="grow"
          />
        </View>
      </Column>
    </View>
  );
}
