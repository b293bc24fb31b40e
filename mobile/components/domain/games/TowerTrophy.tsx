import { Illustration } from '@/components/ui/Illustration';
import { View } from '@/components/ui/View';
import { Sunbird } from '../guide/Sunbird';
import { Celebration } from '../result/Celebration';

/** The pupil's avatar with the trophy for finishing every floor. */
export function TowerTrophy({ avatarId, size }: { avatarId: string; size: number }) {
  return (
    <View testID="tower-trophy" className="self-center">
      <Celebration avatarId={avatarId} size={size} />
      <View className="absolute -start-10 bottom-0">
        <Sunbird pose="celebrating" size={size / 2} isHopping />
      </View>
      <View className="absolute -end-10 bottom-0">
        <Illustration name="trophy" size={size / 2} />
      </View>
    </View>
  );
}
