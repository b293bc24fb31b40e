import type { LayoutWord } from '@sunbula/core';
import clsx from 'clsx';
import { memo, type RefCallback } from 'react';
import { Platform } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useReader } from '@/lib/listening/hooks';

/** Separates the words in the DOM's text content. It collapses, so it takes no width. */
const WORD_SEPARATOR = Platform.OS === 'web' ? ' ' : '';

/** Drawn in SVG because Android has no dotted text decoration. */
export function DottedUnderline({ isHighlighted }: { isHighlighted?: boolean }) {
  const colors = useThemeColors();
  return (
    <View
      testID="glossary-underline"
      aria-hidden
      className="pointer-events-none absolute inset-x-1 bottom-0 h-1"
    >
      <Svg width="100%" height={4}>
        <Line
          x1={2}
          x2="100%"
          y1={2}
          y2={2}
          stroke={colors[isHighlighted ? 'ink' : 'accent-text']}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[0.1, 6]}
        />
      </Svg>
    </View>
  );
}

interface WordProps {
  ref?: RefCallback<View>;
  word: LayoutWord;
  text: string;
  isSpoken: boolean;
  /** Makes the word a full-size button that screen readers and keyboards reach. */
  buttonLabel?: string;
}

/** One whole word in its own `Text`, so that highlighting never breaks Arabic joining. */
export const Word = memo(function Word({ ref, word, text, isSpoken, buttonLabel }: WordProps) {
  const reader = useReader();
  const isArabic = useDirection() === 'rtl';
  const pressWord = () => reader.pressWord(word);
  const content = (
    <View
      ref={ref}
      testID={isSpoken ? 'spoken-word' : undefined}
      // In a browser each positioned element is a paint layer, and every frame visits all layers.
      className={clsx(
        'max-w-full rounded-sm',
        !word.entry && 'web:static web:z-auto',
        isSpoken && 'bg-highlight',
      )}
    >
      <Text
        accessible={false}
        importantForAccessibility="no"
        variant={isArabic ? 'arabic' : 'latin'}
        color={isSpoken ? 'ink' : 'foreground'}
        className="px-1 web:static web:whitespace-normal"
        onPress={buttonLabel ? undefined : pressWord}
      >
        {text + WORD_SEPARATOR}
      </Text>
      {word.entry && <DottedUnderline isHighlighted={isSpoken} />}
    </View>
  );
  if (!buttonLabel) return content;
  return (
    <Touchable
      aria-label={buttonLabel}
      className="m-0.5 min-h-touch min-w-touch max-w-full items-center justify-center rounded-md border border-b-[3px] border-border bg-card p-1"
      onPress={pressWord}
    >
      {content}
    </Touchable>
  );
});
