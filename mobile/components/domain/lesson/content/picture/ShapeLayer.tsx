import { getPathAttributes, type Drawing, type Shape } from '@sunbula/core/pictures';
import { Path, Svg } from '@/components/ui/svg-elements';
import { View } from '@/components/ui/View';

export function ShapeLayer({ drawing, shapes }: { drawing: Drawing; shapes: Shape[] }) {
  if (shapes.length === 0) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        {shapes.map((shape, index) => (
          <Path key={index} {...getPathAttributes(shape)} />
        ))}
      </Svg>
    </View>
  );
}
