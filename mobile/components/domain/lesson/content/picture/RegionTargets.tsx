import { findRegionAt, toPolygonPath, type Drawing, type Region, type Shape } from '@sunbula/core/pictures';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { DragArea } from '@/components/ui/DragArea';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { THEMES, TOUCH_TARGET_SIZE } from '@/lib/theme';
import type { Point } from '@/lib/touch/geometry';
import { VerdictMark } from '../../feedback/VerdictMark';
import { appendVerdict } from '../../feedback/append-verdict';
import { ShapeLayer } from './ShapeLayer';

/** A picture's panel is light in both themes. */
const STATUS_COLORS = {
  selected: { fill: THEMES.light.highlight, stroke: THEMES.light['gold-text'] },
  correct: { fill: THEMES.dark['success-text'], stroke: THEMES.light['success-border'] },
  incorrect: { fill: THEMES.dark['danger-text'], stroke: THEMES.light['danger-border'] },
};
export type RegionStatus = keyof typeof STATUS_COLORS;

export interface PictureTargets {
  regionIds: readonly string[];
  statuses: Partial<Record<string, RegionStatus>>;
  /** Without it the regions are only marked. */
  onPress?(regionId: string): void;
  /** Replaces a region's dot and verdict mark. */
  renderMarker?(regionId: string): ReactNode;
  getTestId?(regionId: string): string;
}

function createOutline({ polygons }: Region, status: RegionStatus): Shape {
  const { fill, stroke } = STATUS_COLORS[status];
  const path = toPolygonPath(polygons);
  return { path, fill: `${fill}66`, stroke, strokeWidth: 3, isDashed: false, isOverlay: true, stage: 0 };
}

/** Buttons never overlap. A tap outside them goes to the nearest region, so no target is smaller for it. */
function getButtonSize(region: Region, regions: Region[], scale: number): number {
  const distances = regions
    .filter((other) => other !== region)
    .map(({ x, y }) => Math.max(Math.abs(x - region.x), Math.abs(y - region.y)));
  return Math.min(TOUCH_TARGET_SIZE, scale * Math.min(...distances));
}

interface RegionTargetsProps extends PictureTargets {
  drawing: Drawing;
  scale: number;
}

export function RegionTargets({
  drawing,
  scale,
  regionIds,
  statuses,
  onPress,
  renderMarker,
  getTestId,
}: RegionTargetsProps) {
  const { t } = useTranslation();
  const regions = drawing.regions.filter(({ id }) => regionIds.includes(id));
  const outlines = regions.flatMap((region) => {
    const status = statuses[region.id];
    return status ? createOutline(region, status) : [];
  });

  function pressNearestRegion({ x, y }: Point) {
    const region = findRegionAt(regions, [x / scale, y / scale], TOUCH_TARGET_SIZE / 2 / scale);
    if (region) onPress?.(region.id);
  }

  return (
    <>
      <ShapeLayer drawing={drawing} shapes={outlines} />
      {onPress && (
        <DragArea
          testID="picture-surface"
          aria-hidden
          isHorizontal
          onTap={pressNearestRegion}
          className="absolute inset-0"
        />
      )}
      {regions.map((region) => {
        const status = statuses[region.id];
        const verdict = status === 'selected' ? undefined : status;
        const size = getButtonSize(region, regions, scale);
        return (
          <Touchable
            key={region.id}
            testID={getTestId?.(region.id) ?? `option-${region.id}`}
            aria-label={appendVerdict(region.label, verdict, t)}
            aria-pressed={status === 'selected'}
            accessibilityState={{ selected: status === 'selected' }}
            disabled={!onPress}
            onPress={() => onPress?.(region.id)}
            className={clsx(
              'absolute rounded-full',
              region.hasMarker || renderMarker ? 'items-center justify-center' : 'items-end',
            )}
            style={{
              left: region.x * scale - size / 2,
              top: region.y * scale - size / 2,
              width: size,
              height: size,
            }}
          >
            {renderMarker?.(region.id)}
            {!renderMarker && verdict && (
              <VerdictMark verdict={verdict} size={20} testID={`mark-${verdict}`} />
            )}
            {!renderMarker && !verdict && region.hasMarker && (
              <View
                className={clsx(
                  'h-4 w-4 rounded-full border-2 border-ink',
                  status ? 'bg-highlight' : 'bg-white',
                )}
              />
            )}
          </Touchable>
        );
      })}
    </>
  );
}
