import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { View } from '@/components/ui/View';
import { useDisplayedStep } from '@/lib/lesson/hooks';
import { FeedbackPanel } from './feedback/FeedbackPanel';
import { PlayerButtons } from './PlayerButtons';

const VERDICT_CLASSES = { correct: 'bg-success-background', incorrect: 'bg-danger-background' };

function FooterBackground({ children }: PropsWithChildren) {
  const className = useDisplayedStep((step, { feedback }) =>
    // A listening step's transport controls are the top of this panel.
    clsx(
      step.kind !== 'listening' && 'rounded-t-2xl',
      feedback ? VERDICT_CLASSES[feedback.verdict] : 'bg-card',
    ),
  );
  return <View className={className}>{children}</View>;
}

/** Each part selects its own state, so an answer renders only the parts that change. */
export function PlayerFooter() {
  const insets = useSafeAreaInsets();
  return (
    <FooterBackground>
      <Column className="gap-2 py-3" style={{ marginBottom: insets.bottom }}>
        <FeedbackPanel />
        <PlayerButtons />
      </Column>
    </FooterBackground>
  );
}
