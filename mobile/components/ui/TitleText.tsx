import { detectTextDirection } from '@sunbula/core';
import { useDirection } from '@/lib/hooks/use-direction';
import { Text, type TextProps } from './Text';

/** A title from the database: it keeps its own direction and starts where the layout starts. */
export function TitleText({ text, ...props }: Omit<TextProps, 'children' | 'className'> & { text: string }) {
  const direction = detectTextDirection(text, useDirection());
  return (
    <Text variant="label" {...props} direction={direction} className="max-w-full self-start">
      {text}
    </Text>
  );
}
