import { splitMathWords, type TextDirection } from '@sunbula/core';
import clsx from 'clsx';
import { DirectionView } from '@/components/layout/DirectionView';
import type { TextProps } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { MathWordView, type MathStyle } from './MathSegmentView';

const VARIANT_METRICS = {
  arabic: { size: 24, smallVariant: 'exponent' },
  arabicLarge: { size: 32, smallVariant: 'exponent' },
  latin: { size: 24, smallVariant: 'body' },
  title: { size: 24, smallVariant: 'label' },
} as const;

interface MathTextProps extends Pick<
  TextProps,
  'color' | 'maxFontSizeMultiplier' | 'isCentered' | 'className' | 'testID'
> {
  text: string;
  direction: TextDirection;
  variant: keyof typeof VARIANT_METRICS;
}

/** Lays text out word by word, so that fractions stack and exponents rise inside a wrapping line. */
export function MathText({ text, direction, isCentered, className, testID, ...font }: MathTextProps) {
  const { size, smallVariant } = VARIANT_METRICS[font.variant];
  const ruleColor = useThemeColors()[font.color ?? 'foreground'];
  const mathStyle: MathStyle = { font, smallFont: { ...font, variant: smallVariant }, size, ruleColor };
  return (
    <DirectionView
      accessible
      role="img"
      aria-label={text}
      testID={testID}
      direction={direction}
      className={clsx('flex-row flex-wrap items-center gap-x-1.5', isCentered && 'justify-center', className)}
    >
      {splitMathWords(text).map((words, groupIndex) => (
        // Words joined by no-break spaces wrap only if they are wider than a whole line.
        <View key={groupIndex} className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
          {words.map((word, index) => (
            <MathWordView key={index} word={word} mathStyle={mathStyle} />
          ))}
        </View>
      ))}
    </DirectionView>
  );
}
