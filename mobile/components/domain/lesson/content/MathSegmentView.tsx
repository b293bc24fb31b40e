import { MATH_SIGN_PATHS, splitMathWords, type MathSegment, type MathWord } from '@sunbula/core';
import type { ReactNode } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { Path, Svg } from '@/components/ui/svg-elements';
import { Text, type TextProps } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';

type FontProps = Pick<TextProps, 'variant' | 'color' | 'maxFontSizeMultiplier' | 'style'>;

export interface MathStyle {
  font: FontProps;
  /** For an exponent and a root's index. */
  smallFont: FontProps;
  /** In points, before the user's font scale. Spacing and rules are proportional to it. */
  size: number;
  ruleColor: string;
}

interface StyledProps {
  mathStyle: MathStyle;
}

const getRuleWidth = ({ size }: MathStyle) => Math.max(1.5, size / 14);

export function MathWordView({ word, mathStyle }: StyledProps & { word: MathWord }) {
  return (
    <View className="flex-row items-center">
      {word.map((segment, index) => (
        <MathSegmentView key={index} segment={segment} mathStyle={mathStyle} />
      ))}
    </View>
  );
}

/** A part of a notation, without the leading that a line reserves for vowel marks. */
function Term({ text, mathStyle }: StyledProps & { text: string }) {
  const { size } = mathStyle;
  const marginVertical = text.includes('/') ? 0 : (/[\^\p{L}]/u.test(text) ? -0.18 : -0.34) * size;
  return (
    <View className="flex-row items-center justify-center" style={{ marginVertical, columnGap: size / 4 }}>
      {splitMathWords(text)
        .flat()
        .map((word, index) => (
          <MathWordView key={index} word={word} mathStyle={mathStyle} />
        ))}
    </View>
  );
}

function Overlined({ text, mathStyle }: StyledProps & { text: string }) {
  return (
    <View>
      <View style={{ height: getRuleWidth(mathStyle), backgroundColor: mathStyle.ruleColor }} />
      <Term text={text} mathStyle={mathStyle} />
    </View>
  );
}

interface SignProps extends StyledProps {
  name: keyof typeof MATH_SIGN_PATHS;
  children?: ReactNode;
}

/** A radical is as high as its radicand. */
function Sign({ name, mathStyle: { size, ruleColor }, children }: SignProps) {
  const transform = useDirection() === 'rtl' ? 'matrix(-1 0 0 1 10 0)' : undefined;
  const style = name === 'root' ? { width: 0.62 * size } : { width: 0.7 * size, height: 1.4 * size };
  return (
    <View testID={`math-${name}`} style={style}>
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 10 20" preserveAspectRatio="none">
          <Path
            d={MATH_SIGN_PATHS[name]}
            transform={transform}
            fill="none"
            stroke={ruleColor}
            strokeWidth={1.1}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

function MathSegmentView({ segment, mathStyle }: StyledProps & { segment: MathSegment }) {
  const direction = useDirection();
  const { font, smallFont, size } = mathStyle;
  switch (segment.type) {
    case 'text':
      return <Text {...font}>{segment.text}</Text>;
    case 'fraction':
      // The whole part stands on the left in both scripts.
      return (
        <View className={direction === 'rtl' ? 'flex-row-reverse items-center' : 'flex-row items-center'}>
          {segment.whole ? <Text {...font}>{segment.whole}</Text> : null}
          <View testID="stacked-fraction" className="mx-0.5" style={{ minWidth: 0.9 * size }}>
            <Term text={segment.numerator} mathStyle={mathStyle} />
            <Overlined text={segment.denominator} mathStyle={mathStyle} />
          </View>
        </View>
      );
    case 'power':
      return (
        <View className="flex-row items-center">
          <Term text={segment.base} mathStyle={mathStyle} />
          <View style={{ top: (segment.base.includes('/') ? -0.7 : -0.4) * size }}>
            <Text {...smallFont}>{segment.exponent}</Text>
          </View>
        </View>
      );
    case 'root':
      return (
        <View className="mx-0.5 flex-row">
          <Sign name="root" mathStyle={mathStyle}>
            {segment.isCubeRoot && (
              <View className="absolute start-0" style={{ top: -0.42 * size }}>
                <Text {...smallFont}>{direction === 'rtl' ? '٣' : '3'}</Text>
              </View>
            )}
          </Sign>
          <Overlined text={segment.radicand} mathStyle={mathStyle} />
        </View>
      );
    case 'repeatingDecimal':
      // The digits of a number run left to right in both scripts.
      return (
        <DirectionView direction="ltr" className="flex-row items-center">
          <Text {...font}>{segment.prefix}</Text>
          <View style={{ marginBottom: getRuleWidth(mathStyle) }}>
            <Overlined text={segment.repetend} mathStyle={mathStyle} />
          </View>
        </DirectionView>
      );
    case 'overline':
      return <Overlined text={segment.text} mathStyle={mathStyle} />;
    case 'angleSign':
      return <Sign name="angleSign" mathStyle={mathStyle} />;
  }
}
