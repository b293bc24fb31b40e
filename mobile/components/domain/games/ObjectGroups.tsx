import { useWindowDimensions } from 'react-native';
import { DirectionView } from '@/components/layout/DirectionView';
import { Illustration } from '@/components/ui/Illustration';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';

const MAX_OBJECT_SIZE = 44;
const OBJECTS_PER_ROW = 5;
/** Leaves the choices on screen under four rows of objects. */
const MAX_HEIGHT_RATIO = 0.22;

/** Objects to count, in rows of five as in a ten frame. Each group has its own fruit. */
export function ObjectGroups({ groupSizes }: { groupSizes: number[] }) {
  const { height } = useWindowDimensions();
  const scale = useDrawingScale();
  const rowCount = groupSizes.reduce((sum, size) => sum + Math.ceil(size / OBJECTS_PER_ROW), 0);
  const objectSize = Math.min(MAX_OBJECT_SIZE * scale, Math.floor((height * MAX_HEIGHT_RATIO) / rowCount));
  return (
    <DirectionView direction="rtl" className="items-center gap-2 rounded-lg bg-panel p-2">
      {groupSizes.map((size, groupIndex) => (
        <View
          key={groupIndex}
          className="flex-row flex-wrap gap-x-1"
          style={{ width: (objectSize + 4) * Math.min(OBJECTS_PER_ROW, Math.max(...groupSizes)) }}
        >
          {Array.from({ length: size }, (_, index) => (
            <View
              key={index}
              testID="countable-object"
              accessible
              role="img"
              aria-label={groupIndex === 0 ? '🍎' : '🍊'}
            >
              <Illustration name={groupIndex === 0 ? 'apple' : 'orange'} size={objectSize} />
            </View>
          ))}
        </View>
      ))}
    </DirectionView>
  );
}
