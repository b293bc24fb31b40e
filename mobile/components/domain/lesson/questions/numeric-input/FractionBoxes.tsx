import { DirectionView } from '@/components/layout/DirectionView';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Verdict } from '@/lib/lesson/feedback';
import { Slot } from '../Slot';
import type { NumberPartName, NumberParts } from './number-parts';

interface FractionBoxesProps {
  parts: NumberParts;
  hasWholeBox: boolean;
  activeName: NumberPartName;
  verdict: Verdict | undefined;
  onSelect(name: NumberPartName): void;
}

/** As in the books, the whole part stands on the left of the fraction in either text direction. */
export function FractionBoxes({ parts, hasWholeBox, activeName, verdict, onSelect }: FractionBoxesProps) {
  const { t } = useTranslation();
  const isArabic = useDirection() === 'rtl';
  const renderBox = (name: NumberPartName) => (
    <Slot
      testID={`box-${name}`}
      label={t('questions.slot', {
        name: t(`questions.numberParts.${name}`),
        value: parts[name] || t('questions.empty'),
      })}
      status={verdict ?? (name === activeName ? 'selected' : parts[name] ? 'linked' : 'empty')}
      hasMark={name === 'numerator'}
      onPress={() => onSelect(name)}
      className="h-touch min-w-20 shrink rounded-md border-2 px-2"
    >
      <Text
        variant={isArabic ? 'glyph' : 'display'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="-mb-3 -mt-1"
      >
        {parts[name]}
      </Text>
    </Slot>
  );
  return (
    <DirectionView direction="ltr" className="flex-1 flex-row items-center justify-center gap-2">
      {hasWholeBox && renderBox('whole')}
      <View testID="stacked-fraction" className="shrink gap-1">
        {renderBox('numerator')}
        <View className="h-1 rounded-full bg-foreground" />
        {renderBox('denominator')}
      </View>
    </DirectionView>
  );
}
