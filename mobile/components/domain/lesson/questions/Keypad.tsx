import { toArabicIndicDigits } from '@sunbula/core';
import clsx from 'clsx';
import { memo } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';

const DIGIT_ROWS = [
  ['1', '2', '3', '4', '5'],
  ['6', '7', '8', '9', '0'],
];

/** Returns a function that writes Western digits and a decimal point in the script of the question. */
export function useNumberScript(): (text: string) => string {
  const isArabic = useDirection() === 'rtl';
  // U+066B looks like the books' decimal comma and, unlike a comma, is never ambiguous.
  return (text) => (isArabic ? toArabicIndicDigits(text).replaceAll('.', '\u066B') : text);
}

/** A key that shows `character`, or else its children. */
export function Key({ character, children, ...props }: TouchableProps & { character?: string }) {
  const isArabic = useDirection() === 'rtl';
  return (
    <Touchable
      {...props}
      isKey
      className={clsx(
        'min-h-touch flex-1 items-center justify-center rounded-md border-2 border-b-4 border-border bg-card tablet:min-h-22',
        props.disabled && 'opacity-40',
      )}
    >
      {children ?? (
        <Text
          variant={isArabic ? 'glyph' : 'display'}
          isCentered
          maxFontSizeMultiplier={1.4}
          className={isArabic ? '-mb-4 -mt-1.5' : undefined}
        >
          {character}
        </Text>
      )}
    </Touchable>
  );
}

/** Digits are in counting order, in the script and direction of the question. */
export const DigitKeys = memo(function DigitKeys({ onPress }: { onPress(character: string): void }) {
  const toScript = useNumberScript();
  return DIGIT_ROWS.map((digits, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-1">
      {digits.map((digit) => (
        <Key
          key={digit}
          testID={`key-${digit}`}
          character={toScript(digit)}
          onPress={() => onPress(toScript(digit))}
        />
      ))}
    </View>
  ));
});
