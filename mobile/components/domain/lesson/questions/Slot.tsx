import clsx from 'clsx';
import { Touchable } from '@/components/ui/Touchable';
import { View, type ViewProps } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { appendVerdict } from '../feedback/append-verdict';
import { VerdictMark } from '../feedback/VerdictMark';
import { KeepInView } from '../steps/KeepInView';
import { CARD_STATUS_CLASSES, type CardStatus } from './ItemCard';

export type SlotStatus = CardStatus | 'empty';

const STATUS_CLASSES = { ...CARD_STATUS_CLASSES, empty: 'border-dashed border-input-border bg-card' };

interface SlotProps extends Pick<ViewProps, 'children' | 'className' | 'style' | 'testID'> {
  label: string;
  status: SlotStatus;
  /** Set to false where a whole row of slots is correct and one mark stands for all. */
  hasMark?: boolean;
  /** Without it the slot only displays its content. */
  onPress?(): void;
}

/** One part of an answer within a text or a grid: a blank, a word, a digit. Its border width is the caller's. */
export function Slot({
  label,
  status,
  hasMark = true,
  onPress,
  className,
  children,
  testID,
  style,
}: SlotProps) {
  const { t } = useTranslation();
  const verdict = status === 'correct' || status === 'incorrect' ? status : undefined;
  const props = {
    style,
    'aria-label': appendVerdict(label, verdict, t),
    className: clsx(
      'items-center justify-center',
      STATUS_CLASSES[status],
      verdict && hasMark && 'z-10',
      className,
    ),
    children: (
      <>
        {children}
        {verdict === 'incorrect' && (
          <KeepInView className="pointer-events-none absolute -inset-y-2 inset-x-0" />
        )}
        {verdict && hasMark && (
          <VerdictMark
            verdict={verdict}
            size={18}
            testID={`mark-${verdict}`}
            className="pointer-events-none absolute -end-2 -top-2"
          />
        )}
      </>
    ),
  };
  if (!onPress) return <View accessible role="img" {...props} />;
  const isSelected = status === 'selected';
  return (
    <Touchable
      {...props}
      testID={testID}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
    />
  );
}
