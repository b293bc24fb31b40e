import { getActivityKey } from '@sunbula/core';
import { AccentScope } from '@/components/layout/ThemeScope';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { ActivityRow } from '../activity/ActivityRow';
import { useItemView, type TodayItemProps, type TodayItemsProps } from './use-item-view';

function TodayRow({ isNext, ...props }: TodayItemProps & { isNext: boolean }) {
  const { status, subjectName, color, ...view } = useItemView(props);
  const { item, onOpen } = props;
  const hasStatus = view.badge !== 'open' || item.reason === 'unfinished' || item.reason === 'recommended';
  const openClassName = isNext ? 'border-b-4 border-accent bg-card' : 'border-background bg-background';
  return (
    <View className="flex-row">
      <AccentScope color={color}>
        <ActivityRow
          {...view}
          className={item.isDone ? 'border-success-background bg-success-background' : openClassName}
          onPress={() => onOpen(item.activity)}
        >
          <Text color="muted" className="shrink">
            {subjectName}
          </Text>
          {hasStatus && (
            <Text color={item.isDone ? 'success-text' : 'gold-text'} className="shrink">
              {status}
            </Text>
          )}
        </ActivityRow>
      </AccentScope>
    </View>
  );
}

export function TodayList({ items, ...props }: TodayItemsProps) {
  const nextItem = items.find(({ isDone }) => !isDone);
  return items.map((item) => (
    <TodayRow key={getActivityKey(item.activity)} {...props} item={item} isNext={item === nextItem} />
  ));
}
