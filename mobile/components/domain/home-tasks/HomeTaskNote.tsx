import type { HomeTaskEntry } from '@sunbula/core';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';

export function HomeTaskNote({ note }: Pick<HomeTaskEntry, 'note'>) {
  if (!note) return null;
  return (
    <View className="rounded-md bg-inset px-3 py-2">
      <TitleText testID="task-note" variant="body" text={note} />
    </View>
  );
}
