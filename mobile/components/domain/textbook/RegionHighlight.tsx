import type { TextbookRegion } from '@sunbula/core';
import { memo } from 'react';
import { View } from '@/components/ui/View';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';

const BORDER_WIDTH = 3;
const BORDER_RADIUS = 10;
const TINT_ALPHA_HEX = '20';

interface RegionHighlightProps {
  region: TextbookRegion;
  /** Layout units per screen point at the zoom that the highlight is drawn for. */
  unitsPerPoint: number;
  testID?: string;
}

/** A child of the page's box, so one transform moves both and they cannot drift apart. */
export const RegionHighlight = memo(function RegionHighlight({
  region,
  unitsPerPoint,
  testID,
}: RegionHighlightProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={t('textbook.region')}
      style={{
        position: 'absolute',
        left: `${region.x * 100}%`,
        top: `${region.y * 100}%`,
        width: `${region.width * 100}%`,
        height: `${region.height * 100}%`,
        borderWidth: BORDER_WIDTH * unitsPerPoint,
        borderRadius: BORDER_RADIUS * unitsPerPoint,
        borderColor: colors.gold,
        backgroundColor: colors.highlight + TINT_ALPHA_HEX,
      }}
    />
  );
});
