import clsx from 'clsx';
import { useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { CONTENT_MAX_WIDTH, TOUCH_TARGET_SIZE } from '@/lib/theme';
import { WheatRow } from './Wheat';

const HEIGHT = TOUCH_TARGET_SIZE;
const PLANT_SPACING = 20;
const MARGIN = 8;
/** The page's gutters and the label. */
const RESERVED_WIDTH = 160;
const ROW_INDEXES = [2, 1, 0];

/** The field on the lower edge of Home's header. It shows three rows at most; the label counts every ear. */
export function FieldStrip({ earCount, onPress }: { earCount: number; onPress(): void }) {
  const { t } = useTranslation();
  const width = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH) - RESERVED_WIDTH;
  const plantCount = Math.floor(width / PLANT_SPACING);
  const [startX, endX] = useDirection() === 'rtl' ? [width - MARGIN, MARGIN] : [MARGIN, width - MARGIN];
  return (
    <Touchable
      testID="field-strip"
      aria-label={`${t('field.title')}: ${t('field.earCount', { count: earCount })}`}
      onPress={onPress}
      // Cancels the header's lower padding.
      className={clsx('min-h-touch justify-end', useWidthClass() === 'regular' ? '-mb-5' : '-mb-3')}
    >
      <Svg width={width} height={HEIGHT}>
        {ROW_INDEXES.filter((rowIndex) => rowIndex === 0 || earCount > rowIndex * plantCount).map(
          (rowIndex) => (
            <WheatRow
              key={rowIndex}
              {...{ rowIndex, plantCount, startX, endX }}
              earCount={earCount - rowIndex * plantCount}
              y={HEIGHT + 2}
              earHeight={HEIGHT + 2 - 7 * rowIndex}
            />
          ),
        )}
      </Svg>
      <View className="absolute bottom-2.5 end-0 flex-row items-center gap-2 rounded-full bg-header-control px-3 py-0.5">
        <Text color="white" maxFontSizeMultiplier={1.3}>
          {t('field.title')}
        </Text>
        <Text testID="field-count" variant="label" color="highlight" maxFontSizeMultiplier={1.3}>
          {t('common.number', { value: earCount })}
        </Text>
      </View>
    </Touchable>
  );
}
