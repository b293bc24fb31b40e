import clsx from 'clsx';
import { Path, Svg } from '@/components/ui/svg-elements';
import { View } from '@/components/ui/View';
import type { Verdict } from '@/lib/lesson/feedback';
import { KeepInView } from '../steps/KeepInView';

/** Correct and incorrect differ by shape as well as by colour. */
const MARKS = {
  correct: { className: 'bg-primary', path: 'M6.5 12.5l4 4 7-8' },
  incorrect: { className: 'bg-danger', path: 'M7.5 7.5l9 9m0-9l-9 9' },
};

interface VerdictMarkProps {
  verdict: Verdict;
  size: number;
  testID?: string;
  className?: string;
}

export function VerdictMark({ verdict, size, testID, className }: VerdictMarkProps) {
  return (
    <View aria-hidden testID={testID} className={clsx('rounded-full', MARKS[verdict].className, className)}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={MARKS[verdict].path}
          fill="none"
          stroke="white"
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** The mark in the corner of a graded card. A card with a mistake stays in view beside its feedback. */
export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  return (
    <KeepInView
      isActive={verdict === 'incorrect'}
      className="pointer-events-none absolute inset-0 items-end p-1"
    >
      <VerdictMark verdict={verdict} size={22} testID={`mark-${verdict}`} />
    </KeepInView>
  );
}
