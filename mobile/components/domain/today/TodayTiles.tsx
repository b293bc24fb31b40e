import { getActivityKey } from '@sunbula/core';
import clsx from 'clsx';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { createGradient } from '@/lib/theme';
import { BadgedPicture } from '../activity/ActivityRow';
import { useItemView, type TodayItemProps, type TodayItemsProps } from './use-item-view';

function TodayTile({ isNext, ...props }: TodayItemProps & { isNext: boolean }) {
  const { t } = useTranslation();
  const { testID, title, status, subjectName, color, badge, picture } = useItemView(props);
  const { item, onOpen } = props;
  return (
    <Touchable
      testID={testID}
      aria-label={[subjectName, title, status].join(t('common.listSeparator'))}
      onPress={() => onOpen(item.activity)}
      className={clsx(
        'flex-1 items-center overflow-hidden rounded-xl py-3 tablet:py-5',
        item.isDone ? 'bg-success-background' : 'bg-background',
      )}
    >
      {isNext && color ? <Gradient colors={createGradient(color)} /> : null}
      <BadgedPicture badge={badge}>{picture}</BadgedPicture>
    </Touchable>
  );
}

function NextItemCaption(props: TodayItemProps) {
  const { title, status } = useItemView(props);
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-2 px-1">
      <Text color="muted">{`${status}:`}</Text>
      <TitleText text={title} />
    </View>
  );
}

/** One large picture per item, for a pupil who cannot read yet. The next one has its subject's colour. */
export function TodayTiles({ items, ...props }: TodayItemsProps) {
  const nextItem = items.find(({ isDone }) => !isDone);
  return (
    <>
      <View className="flex-row gap-2">
        {items.map((item) => (
          <TodayTile key={getActivityKey(item.activity)} {...props} item={item} isNext={item === nextItem} />
        ))}
      </View>
      {nextItem && <NextItemCaption {...props} item={nextItem} />}
    </>
  );
}
