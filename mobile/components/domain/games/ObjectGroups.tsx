import { View } from 'react-native';
import { Illustration } from '@/components/ui/Illustration';

const OBJECT_SIZE = 44;
const OBJECTS_PER_ROW = 5;

/** Objects to count, in rows of five as in a ten frame. Each group has its own fruit. */
export function ObjectGroups({ groupSizes }: { groupSizes: number[] }) {
  return (
    <View className="items-center gap-3 rounded-lg bg-panel p-3">
      {groupSizes.map((size, groupIndex) => (
        <View
          key={groupIndex}
          className="flex-row flex-wrap"
          style={{ width: OBJECT_SIZE * Math.min(OBJECTS_PER_ROW, Math.max(...groupSizes)) + 1 }}
        >
          {Array.from({ length: size }, (_, index) => (
            <View
              key={index}
              testID="countable-object"
              accessible
              role="img"
              aria-label={groupIndex === 0 ? '🍎' : '🍊'}
            >
              <Illustration name={groupIndex === 0 ? 'apple' : 'orange'} size={OBJECT_SIZE} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
