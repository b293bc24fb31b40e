import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { selectVisibleVerdict, useDisplayedStep } from '@/lib/lesson/hooks';
import { VERDICT_BACKGROUND_CLASSES } from './feedback/FeedbackMessage';
import { FeedbackPanel } from './feedback/FeedbackPanel';
import { PlayerButtons } from './PlayerButtons';

/** Continues the feedback above it, or a listening step's transport controls. */
function FooterBackground({ children }: PropsWithChildren) {
  const className = useDisplayedStep((step, state) => {
    const verdict = selectVisibleVerdict(step, state);
    return verdict
      ? VERDICT_BACKGROUND_CLASSES[verdict]
      : clsx('bg-card low:rounded-t-2xl', step.kind !== 'listening' && 'rounded-t-2xl');
  });
  return <View className={className}>{children}</View>;
}

function InvalidAnswerNotice() {
  const { t } = useTranslation();
  const invalidReason = useDisplayedStep((_step, state) => state.invalidReason);
  return (
    invalidReason && (
      <Notice testID="answer-prompt" tone="gold" message={t(`player.invalid.${invalidReason}`)} />
    )
  );
}

/** Each part selects its own state, so an answer renders only the parts that change. */
export function PlayerFooter() {
  const insets = useSafeAreaInsets();
  return (
    <>
      <FeedbackPanel verdict="incorrect" />
      <FeedbackPanel verdict="correct" />
      <FooterBackground>
        <Column className="gap-2 py-3 low:px-2" style={{ marginBottom: insets.bottom }}>
          <InvalidAnswerNotice />
          <PlayerButtons />
        </Column>
      </FooterBackground>
    </>
  );
}
