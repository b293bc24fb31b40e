import { parseMathText, splitWords, type MathSegment, type TextDirection } from '@sunbula/core';
import clsx from 'clsx';
import { DirectionView } from '@/components/layout/DirectionView';
import { Text, type TextProps } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';

type Typography = Pick<TextProps, 'variant' | 'color' | 'maxFontSizeMultiplier'>;

function Segment({ segment, ...typography }: Typography & { segment: MathSegment }) {
  const barStyle = { backgroundColor: useThemeColors()[typography.color ?? 'foreground'] };
  const isLarge = typography.variant === 'arabicLarge';
  const termClassName = isLarge ? '-my-2.5' : '-my-2';
  const arabicExponentVariant = isLarge ? 'arabic' : 'exponent';
  const exponentVariant = useDirection() === 'rtl' ? arabicExponentVariant : 'label';
  switch (segment.type) {
    case 'text':
      return <Text {...typography}>{segment.text}</Text>;
    case 'fraction':
      return (
        <View testID="stacked-fraction" className="mx-0.5 min-w-6">
          <Text {...typography} isCentered className={termClassName}>
            {segment.numerator}
          </Text>
          <View className="h-0.5" style={barStyle} />
          <Text {...typography} isCentered className={termClassName}>
            {segment.denominator}
          </Text>
        </View>
      );
    case 'power':
      return (
        <View className="flex-row items-start">
          <Text {...typography}>{segment.base}</Text>
          <Text {...typography} variant={exponentVariant} className={isLarge ? '-mt-2' : '-mt-1'}>
            {segment.exponent}
          </Text>
        </View>
      );
    case 'repeatingDecimal':
      // The digits of a number run left to right in both scripts.
      return (
        <DirectionView direction="ltr" className="flex-row">
          <Text {...typography}>{segment.prefix}</Text>
          <View>
            <View className="absolute inset-x-0 top-1.5 h-0.5" style={barStyle} />
            <Text {...typography}>{segment.repetend}</Text>
          </View>
        </DirectionView>
      );
  }
}

/** Words joined by no-break spaces. They wrap only if they are wider than a whole line. */
function WordGroup({ text, ...typography }: Typography & { text: string }) {
  const words = splitWords(text).map((word, wordIndex) => (
    <View key={wordIndex} className="flex-row items-center">
      {parseMathText(word).map((segment, index) => (
        <Segment key={index} segment={segment} {...typography} />
      ))}
    </View>
  ));
  if (words.length <= 1) return words;
  return <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">{words}</View>;
}

interface MathTextProps extends Typography, Pick<TextProps, 'isCentered' | 'className' | 'testID'> {
  text: string;
  direction: TextDirection;
}

/** Lays text out word by word, so that fractions stack and exponents rise inside a wrapping line. */
export function MathText({ text, direction, isCentered, className, testID, ...typography }: MathTextProps) {
  return (
    <DirectionView
      accessible
      role="img"
      aria-label={text}
      testID={testID}
      direction={direction}
      className={clsx('flex-row flex-wrap items-center gap-x-1.5', isCentered && 'justify-center', className)}
    >
      {text.split(/[^\S\u00A0]+/).map((group, index) => (
        <WordGroup key={index} text={group} {...typography} />
      ))}
    </DirectionView>
  );
}
