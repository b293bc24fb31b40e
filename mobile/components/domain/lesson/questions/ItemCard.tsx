import type { QuestionItem } from '@sunbula/core';
import clsx from 'clsx';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { usePlayback } from '@/lib/audio/hooks';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ContentText } from '../content/ContentText';
import { PictureView } from '../content/picture/PictureView';
import { SpeakerButton } from '../content/SpeakerButton';
import { appendVerdict } from '../feedback/append-verdict';
import { VerdictBadge } from '../feedback/VerdictMark';

/** Larger text would split words in a card of half a phone's width. */
const MAX_NARROW_FONT_SCALE = 1.4;

export const CARD_STATUS_CLASSES = {
  idle: 'border-border bg-card',
  selected: 'border-gold-border bg-gold-background',
  linked: 'border-accent-text bg-card',
  correct: 'border-success-border bg-success-background web:motion-safe:animate-pop',
  incorrect: 'border-danger-border bg-danger-background web:motion-safe:animate-shake',
};
export type CardStatus = keyof typeof CARD_STATUS_CLASSES;

export function getItemLabel(item: QuestionItem, position: number, t: TFunction): string {
  return item.text ?? item.label ?? t('player.item', { position });
}

function ItemSpeaker({ audio, position }: { audio: string; position: number }) {
  const { t } = useTranslation();
  return (
    <SpeakerButton
      playback={usePlayback(audio)}
      variant="gold"
      label={t('player.listenToItem', { position })}
      className="m-1"
    />
  );
}

export interface ItemCardProps {
  item: QuestionItem;
  /** Counts from 1; it names and marks an item that has only audio. */
  position: number;
  status?: CardStatus;
  isLarge?: boolean;
  /** `wide` puts the picture beside the text; `narrow` puts the speaker button under both. */
  layout?: 'wide' | 'regular' | 'narrow';
  pictureScale?: number;
  /** Keeps the verdict's badge off the text of a card that is only as wide as that text. */
  hasBadgePadding?: boolean;
  label?: string;
  className?: string;
  /** Without it the card only displays the item. */
  onPress?(itemId: string): void;
  onPressIn?(itemId: string): void;
}

export const ItemCard = memo(function ItemCard({
  item,
  position,
  status = 'idle',
  isLarge,
  layout = 'regular',
  pictureScale = 1,
  hasBadgePadding,
  label: ownLabel,
  className,
  onPress,
  onPressIn,
}: ItemCardProps) {
  const { t } = useTranslation();
  const label = ownLabel ?? getItemLabel(item, position, t);
  const verdict = status === 'correct' || status === 'incorrect' ? status : undefined;
  const hasPicture = Boolean(item.picture ?? item.image);
  const isRow = layout === 'wide' && hasPicture && Boolean(item.text);
  const bodyClassName = clsx(
    'min-h-touch min-w-touch small:min-w-12 shrink grow justify-center self-stretch rounded-lg',
    hasBadgePadding && verdict && !hasPicture ? 'pe-7 ps-1.5' : 'px-1.5',
    isRow && 'flex-row items-center gap-1',
  );
  const body = (
    <>
      {hasPicture && (
        <PictureView
          picture={item.picture}
          image={item.image}
          layout="compact"
          label={item.label}
          isDecorative={Boolean(onPress ?? item.text)}
          maxHeight={(item.text ? 56 : 76) * pictureScale}
          maxScale={pictureScale}
          className={clsx('my-1 min-w-14 rounded-md bg-white', isRow && 'w-18')}
        />
      )}
      {item.text ? (
        <ContentText
          text={item.text}
          isLarge={isLarge}
          isNarrow={layout !== 'wide' || isRow}
          isCentered
          maxFontSizeMultiplier={layout === 'narrow' ? MAX_NARROW_FONT_SCALE : undefined}
          className={isRow ? 'flex-1' : undefined}
        />
      ) : null}
      {!hasPicture && !item.text && (
        <Text variant="title" color="muted" isCentered>
          {t('common.number', { value: position })}
        </Text>
      )}
      {verdict && <VerdictBadge verdict={verdict} />}
    </>
  );
  return (
    <View
      className={clsx(
        'max-w-full items-center rounded-lg border-2 border-b-4',
        layout === 'narrow' ? 'flex-col-reverse' : 'flex-row',
        CARD_STATUS_CLASSES[status],
        className,
      )}
    >
      {item.audio ? <ItemSpeaker audio={item.audio} position={position} /> : null}
      {onPress ? (
        <Touchable
          testID={`option-${item.id}`}
          aria-label={appendVerdict(label, verdict, t)}
          aria-pressed={status === 'selected' || undefined}
          accessibilityState={{ selected: status === 'selected' }}
          onPress={() => onPress(item.id)}
          onPressIn={() => onPressIn?.(item.id)}
          className={bodyClassName}
        >
          {body}
        </Touchable>
      ) : (
        <View className={bodyClassName}>{body}</View>
      )}
    </View>
  );
});
