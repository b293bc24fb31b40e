import clsx from 'clsx';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession, useStepState } from '@/lib/lesson/hooks';
import { PromptCard } from '../../../content/PromptCard';
import { StepScrollView } from '../../StepScrollView';
import type { ExperimentProps } from '../simulation-view';
import { usePlayVerdict } from './use-play-verdict';

const TONES = {
  neutral: { className: 'border-border bg-card', color: 'accent-text' },
  correct: { className: 'border-success-border bg-success-background', color: 'success-text' },
  incorrect: { className: 'border-danger-border bg-danger-background', color: 'danger-text' },
} as const;
const MAX_GUIDANCE_SCALE = 1.25;

interface SimulationFrameProps extends ExperimentProps, PropsWithChildren {
  guidance: string;
  tone?: keyof typeof TONES;
  /** A button beside the guidance. */
  action?: ReactNode;
  isGoalReached: boolean;
}

/**
 * Completes the step when the goal is first reached; the pupil may keep exploring. The guidance is outside
 * the scroll view, so it shows with whichever control is in view.
 */
export function SimulationFrame({
  stepProps: { step, stepIndex },
  guidance,
  tone = 'neutral',
  action,
  isGoalReached,
  children,
}: SimulationFrameProps) {
  const { t } = useTranslation();
  const session = useLessonSession();
  const playVerdict = usePlayVerdict();
  const { isCompleted } = useStepState(stepIndex);
  const message = isGoalReached ? t('simulations.goalReached', { guidance }) : guidance;
  const { className, color } = TONES[isGoalReached ? 'correct' : tone];

  useAnnouncement(isGoalReached || tone !== 'neutral' ? message : '');
  const completeStep = useEffectEvent(() => {
    if (isCompleted) return;
    session.completeStep(stepIndex);
    playVerdict(true);
  });
  useEffect(() => {
    if (isGoalReached) completeStep();
  }, [isGoalReached]);

  return (
    <>
      <StepScrollView>
        <PromptCard stepIndex={stepIndex} text={step.payload.instruction} audio={step.narrationAudio} />
        <InterfaceView>
          <Card className="gap-2 px-2 py-2">{children}</Card>
        </InterfaceView>
      </StepScrollView>
      <Column className="pt-1">
        <InterfaceView
          className={clsx('min-h-touch flex-row items-center gap-2 rounded-lg border p-1.5', className)}
        >
          <Text
            testID={isGoalReached ? 'simulation-goal' : 'simulation-guidance'}
            aria-live="polite"
            color={color}
            isCentered={!action}
            maxFontSizeMultiplier={MAX_GUIDANCE_SCALE}
            className="flex-1 px-1"
          >
            {message}
          </Text>
          {action}
        </InterfaceView>
      </Column>
    </>
  );
}
