import { useContext, useRef, useState, type PropsWithChildren } from 'react';
import Svg, { Line } from 'react-native-svg';
import { DragArea, type Drag } from '@/components/ui/DragArea';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import type { Point } from '@/lib/touch/geometry';
import { StepScrollContext } from '../../steps/step-scroll';
import { findCell, ROW_GAP } from './links';

interface LinkDrawingProps extends PropsWithChildren {
  isEnabled: boolean;
  rowHeights: readonly number[];
  onLink(sourceRowIndex: number, targetRowIndex: number): void;
}

/** Lets a finger draw a line from one column to the other, as on paper. */
export function LinkDrawing({ isEnabled, rowHeights, onLink, children }: LinkDrawingProps) {
  const colors = useThemeColors();
  const direction = useDirection();
  const stepScroll = useContext(StepScrollContext);
  const widthRef = useRef(0);
  const [line, setLine] = useState<Drag>();

  function finishLine({ origin, point, translation }: Drag) {
    setLine(undefined);
    const findGridCell = (end: Point) => findCell(end, { width: widthRef.current, rowHeights, direction });
    const [from, to] = [findGridCell(origin), findGridCell(point)];
    // The cards can fill the screen, so a swipe along one column still scrolls.
    if (from.column === to.column) return stepScroll?.scrollBy(-translation.y);
    const [source, target] = from.column === 0 ? [from, to] : [to, from];
    onLink(source.rowIndex, target.rowIndex);
  }

  return (
    <DragArea
      isEnabled={isEnabled}
      onDrag={setLine}
      onDrop={finishLine}
      onCancel={() => setLine(undefined)}
      onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
      style={{ gap: ROW_GAP }}
    >
      {children}
      {line && (
        <View testID="drawn-line" aria-hidden className="pointer-events-none absolute inset-0">
          <Svg width="100%" height="100%">
            <Line
              x1={line.origin.x}
              y1={line.origin.y}
              x2={line.point.x}
              y2={line.point.y}
              stroke={colors['gold-border']}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      )}
    </DragArea>
  );
}
