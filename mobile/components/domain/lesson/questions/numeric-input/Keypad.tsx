import { toArabicIndicDigits, type SymbolKey } from '@sunbula/core';
import { memo } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';

const DIGIT_ROWS = [
  ['1', '2', '3', '4', '5'],
  ['6', '7', '8', '9', '0'],
];

interface Key {
  id: string;
  character: string;
  label?: string;
}

/** Digits are in counting order, in the script and direction of the question. */
export const Keypad = memo(function Keypad({
  symbolKeys,
  onPress,
}: {
  symbolKeys: SymbolKey[];
  onPress(character: string): void;
}) {
  const { t } = useTranslation();
  const isArabic = useDirection() === 'rtl';
  // U+066B looks like the books' decimal comma and, unlike a comma, is never ambiguous.
  const symbols = { minus: '-', separator: isArabic ? '\u066B' : '.', fraction: '/', mixedNumber: ' ' };
  const rows: Key[][] = DIGIT_ROWS.map((digits) =>
    digits.map((id) => ({ id, character: isArabic ? toArabicIndicDigits(id) : id })),
  );
  if (symbolKeys.length > 0)
    rows.push(symbolKeys.map((id) => ({ id, character: symbols[id], label: t(`player.keys.${id}`) })));

  return (
    <View className="-mx-1 gap-1">
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1">
          {keys.map(({ id, character, label }) => (
            <Touchable
              key={id}
              testID={`key-${id}`}
              aria-label={label}
              onPress={() => onPress(character)}
              className="min-h-touch flex-1 justify-center rounded-md border-2 border-b-4 border-border bg-card tablet:min-h-22"
            >
              <Text
                variant={id === 'mixedNumber' ? 'label' : isArabic ? 'glyph' : 'display'}
                isCentered
                maxFontSizeMultiplier={1.4}
                className={isArabic && id !== 'mixedNumber' ? '-mb-3.5 -mt-1.5' : undefined}
              >
                {id === 'mixedNumber' ? label : character}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});
