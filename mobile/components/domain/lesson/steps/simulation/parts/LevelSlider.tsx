import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { DragTrack } from '@/components/ui/DragTrack';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';

interface LevelSliderProps {
  testID: string;
  label: string;
  value: number;
  maxValue: number;
  /** `isFinal` is false for the values that a drag passes through. */
  onChange(value: number, isFinal: boolean): void;
}

/** An integer from 0 to `maxValue`, set by dragging or with the two buttons. */
export function LevelSlider({ testID, label, value, maxValue, onChange }: LevelSliderProps) {
  const { t } = useTranslation();
  const isRightToLeft = useDirection() === 'rtl';
  return (
    <View className="flex-row items-end gap-2">
      <IconButton
        testID={`${testID}-decrease`}
        icon={IconMinus}
        label={t('simulations.decrease', { label })}
        disabled={value === 0}
        onPress={() => onChange(value - 1, true)}
      />
      <DragTrack
        testID={testID}
        axis="x"
        className="flex-1 pb-3.5"
        onPoint={(ratio, isFinal) =>
          onChange(Math.round((isRightToLeft ? 1 - ratio : ratio) * maxValue), isFinal)
        }
        onCancel={() => onChange(value, true)}
      >
        <Text color="muted" isCentered>
          {label}
        </Text>
        <View className="flex-row items-center">
          <View className="h-2 rounded-full bg-accent-text" style={{ flexGrow: value }} />
          <View className="h-7 w-7 rounded-full bg-accent-text" />
          <View className="h-2 rounded-full bg-border" style={{ flexGrow: maxValue - value }} />
        </View>
      </DragTrack>
      <IconButton
        testID={`${testID}-increase`}
        icon={IconPlus}
        label={t('simulations.increase', { label })}
        disabled={value === maxValue}
        onPress={() => onChange(value + 1, true)}
      />
    </View>
  );
}
