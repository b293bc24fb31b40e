import { parseMathText, splitWords, type MathSegment, type TextDirection } from '@sunbula/core';
import clsx from 'clsx';
import { View } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { Text, type TextProps } from '@/components/ui/Text';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';

type Typography = Pick<TextProps, 'variant' | 'color'>;

function Segment({ segment, ...typography }: Typography & { segment: MathSegment }) {
  const barStyle = { backgroundColor: useThemeColors()[typography.color ?? 'foreground'] };
  switch (segment.type) {
    case 'text':
      return <Text {...typography}>{segment.text}</Text>;
    case 'fraction':
      return (
        <View testID="stacked-fraction" className="mx-0.5 min-w-6">
          <Text {...typography} isCentered className="-my-1.5">
            {segment.numerator}
          </Text>
          <View className="h-0.5" style={barStyle} />
          <Text {...typography} isCentered className="-my-1.5">
            {segment.denominator}
          </Text>
        </View>
      );
    case 'power':
      return (
        <View className="flex-row items-start">
          <Text {...typography}>{segment.base}</Text>
          <Text variant="label" color={typography.color} className="-mt-1">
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
      {splitWords(text).map((word, wordIndex) => (
        <View key={wordIndex} className="flex-row items-center">
          {parseMathText(word).map((segment, index) => (
            <Segment key={index} segment={segment} {...typography} />
          ))}
        </View>
      ))}
    </DirectionView>
  );
}
