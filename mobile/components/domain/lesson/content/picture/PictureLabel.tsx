import { hasMathNotation, splitMathWords } from '@sunbula/core';
import { ANCHOR_RATIOS, estimateTextWidth, type Label } from '@sunbula/core/pictures';
import { memo } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { MathWordView } from '../MathSegmentView';

const ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/** Both variants have a fixed size, which the user's font scale leaves as it is. */
function createFont({ direction, color }: Label, fontSize: number) {
  const variant = direction === 'rtl' ? 'glyph' : 'figure';
  return { variant, style: { color, fontSize, lineHeight: 1.9 * fontSize } } as const;
}

/** Text laid over a drawing, because react-native-svg is not known to shape Arabic correctly. */
export const PictureLabel = memo(function PictureLabel({ label, scale }: { label: Label; scale: number }) {
  const { text, anchor, direction } = label;
  const size = label.size * scale;
  const mathStyle = {
    font: createFont(label, size),
    smallFont: createFont(label, 0.68 * size),
    size,
    ruleColor: label.color,
  };
  // The box is larger than the text, which therefore never wraps or clips.
  const [width, height] = [1.5 * estimateTextWidth(text, size) + size, 4 * size];
  const [left, top] = [label.x * scale - ANCHOR_RATIOS[anchor] * width, label.y * scale - height / 2];
  return (
    <View
      className="absolute justify-center"
      style={{ left, top, width, height, alignItems: ALIGNMENTS[anchor] }}
    >
      {hasMathNotation(text) ? (
        <DirectionView
          direction={direction}
          className="flex-row items-center"
          style={{ columnGap: size / 4 }}
        >
          {splitMathWords(text)
            .flat()
            .map((word, index) => (
              <MathWordView key={index} word={word} mathStyle={mathStyle} />
            ))}
        </DirectionView>
      ) : (
        <Text {...mathStyle.font} direction={direction}>
          {text}
        </Text>
      )}
    </View>
  );
});
