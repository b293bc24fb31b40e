import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { memo, useDeferredValue } from 'react';
import { TextbookButton, useHasTextbookPage } from '@/components/domain/textbook/TextbookButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Prerendered } from '@/components/ui/Prerendered';
import { View } from '@/components/ui/View';
import { useIsLowWindow } from '@/lib/hooks/use-is-low-window';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useDisplayedStep, useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import { createInitialDraft, getQuestionView } from './questions/registry';

function PreviousButton() {
  const { t } = useTranslation();
  const { store, goToStep } = useLessonSession();
  return (
    <IconButton
      testID="player-previous"
      icon={IconArrowLeft}
      isDirectional
      label={t('player.previous')}
      disabled={useSessionState(({ stepIndex }) => stepIndex === 0)}
      onPress={() => goToStep(store.getState().stepIndex - 1)}
    />
  );
}

/** Previous, which the textbook replaces after an incorrect try. */
const SecondaryButton = memo(function SecondaryButton({
  isIncorrect,
  isIconOnly,
}: {
  isIncorrect: boolean;
  isIconOnly: boolean;
}) {
  const { t } = useTranslation();
  const isTextbookVisible = useHasTextbookPage() && isIncorrect;
  return (
    <>
      <Prerendered isVisible={!isTextbookVisible}>
        <PreviousButton />
      </Prerendered>
      <Prerendered isVisible={isTextbookVisible} className={isIconOnly ? undefined : 'max-w-full grow'}>
        <TextbookButton testID="see-in-book" label={t('textbook.seeInBook')} isIconOnly={isIconOnly} />
      </Prerendered>
    </>
  );
});

function DeferredSecondaryButton({ isIconOnly }: { isIconOnly: boolean }) {
  const isIncorrect = useDisplayedStep((_step, { feedback }) => feedback?.verdict === 'incorrect');
  return <SecondaryButton isIncorrect={useDeferredValue(isIncorrect)} isIconOnly={isIconOnly} />;
}

function CheckButton() {
  const { t } = useTranslation();
  const session = useLessonSession();

  function passDraft(action: typeof session.submitAnswer) {
    const { steps, stepIndex, stepStates } = session.store.getState();
    const step = steps[stepIndex];
    if (step?.kind !== 'question') return;
    const draft =
      stepStates[stepIndex]?.draft ?? createInitialDraft(step.payload, session.getShuffleSeed(step));
    action(stepIndex, draft);
  }

  return (
    <Button
      testID="answer-submit"
      variant="accent"
      icon={IconCheck}
      label={t('player.check')}
      disabled={useDisplayedStep((_step, { isCompleted }) => isCompleted)}
      onPressIn={() => passDraft(session.prepareAnswer)}
      onPress={() => passDraft(session.submitAnswer)}
      className="grow"
    />
  );
}

function NextButton({ isIconOnly }: { isIconOnly: boolean }) {
  const { t } = useTranslation();
  const { goToNextStep } = useLessonSession();
  const isLastStep = useSessionState(({ steps, stepIndex }) => stepIndex === steps.length - 1);
  const Control = isIconOnly ? IconButton : Button;
  return (
    <Control
      testID="step-next"
      variant="primary"
      icon={IconArrowRight}
      isDirectional
      label={t(isLastStep ? 'player.finish' : 'player.next')}
      disabled={useDisplayedStep((_step, { isCompleted }) => !isCompleted)}
      onPress={goToNextStep}
      className={isIconOnly ? undefined : 'grow'}
    />
  );
}

export function PlayerButtons() {
  const windowWidthClass = useWidthClass();
  const widthClass = useIsLowWindow() ? 'narrow' : windowWidthClass;
  const hasCheckButton = useDisplayedStep(
    (step) => step.kind === 'question' && getQuestionView(step.payload.type).hasCheckButton,
  );
  return (
    <View className="flex-row flex-wrap items-center gap-2 low:gap-1">
      {/* A second row of buttons would take the hint's height. */}
      <DeferredSecondaryButton isIconOnly={hasCheckButton || widthClass !== 'regular'} />
      {hasCheckButton && <CheckButton />}
      <NextButton isIconOnly={hasCheckButton && widthClass === 'narrow'} />
    </View>
  );
}
