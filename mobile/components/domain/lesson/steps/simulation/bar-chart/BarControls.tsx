import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import clsx from 'clsx';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getSeriesColor } from '@/lib/theme';

/** Unlike an IconButton, these narrow to their column: five columns share a small phone's width. */
const BUTTON_CLASS_NAME = 'h-touch w-full max-w-18 items-center justify-center rounded-lg';

interface BarControlsProps {
  index: number;
  label: string;
  expectedValue: number;
  isMatched: boolean;
  onStep(tickCount: 1 | -1): void;
}

export function BarControls({ index, label, expectedValue, isMatched, onStep }: BarControlsProps) {
  const { t } = useTranslation();
  return (
    <View className="grow items-center gap-1 px-0.5">
      <Text variant="figure" isCentered className="grow self-stretch">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-full px-2',
          isMatched ? 'bg-success-background' : 'bg-inset',
        )}
      >
        <Text variant="label" color={isMatched ? 'success-text' : 'foreground'}>
          {t('common.number', { value: expectedValue })}
        </Text>
        {isMatched && <Icon icon={IconCheck} color="success-text" size={18} />}
      </View>
      <Touchable
        testID={`bar-${index}-increase`}
        aria-label={t('simulations.increase', { label })}
        onPress={() => onStep(1)}
        className={BUTTON_CLASS_NAME}
        style={{ backgroundColor: getSeriesColor(index) }}
      >
        <Icon icon={IconPlus} color="ink" />
      </Touchable>
      <Touchable
        testID={`bar-${index}-decrease`}
        aria-label={t('simulations.decrease', { label })}
        onPress={() => onStep(-1)}
        className={clsx(BUTTON_CLASS_NAME, 'border border-border')}
      >
        <Icon icon={IconMinus} />
      </Touchable>
    </View>
  );
}
