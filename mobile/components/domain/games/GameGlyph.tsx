import { toArabicIndicDigits } from '@sunbula/core';
import { Text, type TextProps } from '@/components/ui/Text';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';

const LINE_HEIGHT_RATIO = 1.65;

interface GameGlyphProps extends Pick<TextProps, 'color' | 'className'> {
  text: string;
  /** The font size on a phone. */
  size: number;
}

/** Letters or numbers that follow the size of their drawing, not the font scale. */
export function GameGlyph({ text, size, color = 'ink', className }: GameGlyphProps) {
  const fontSize = size * useDrawingScale();
  return (
    <Text
      variant="glyph"
      color={color}
      direction="rtl"
      isCentered
      className={className}
      style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
    >
      {toArabicIndicDigits(text)}
    </Text>
  );
}
