import type { Quotation } from '@sunbula/core';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconPlayerStopFilled from '@tabler/icons-react-native/IconPlayerStopFilled';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import clsx from 'clsx';
import { useContext } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useRecitation } from '@/lib/audio/use-recitation';
import { useTranslation } from '@/lib/hooks/use-translation';
import { LessonSessionContext } from '@/lib/lesson/hooks';
import { ToggleButton } from '../steps/listening/ToggleButton';

function formatVerses({ verses }: Quotation): string[] {
  return `﴿${verses.join('\t')}﴾`.replace(/ \(/g, '\u00A0(').split('\t');
}

function VerseText({ text }: { text: string }) {
  return (
    <Text variant="arabic" isCentered>
      {text}
    </Text>
  );
}

function RecitedVerses({ quotation, verseUrls }: { quotation: Quotation; verseUrls: string[] }) {
  const { t } = useTranslation();
  const recitation = useRecitation(verseUrls);
  const isPlaying = recitation.verseIndex !== undefined;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-center gap-3 py-1">
        <Button
          testID="recitation-play"
          variant="gold"
          isPill
          icon={isPlaying ? IconPlayerStopFilled : IconPlayerPlayFilled}
          label={t(isPlaying ? 'speech.stop' : 'speech.recitation')}
          onPress={isPlaying ? recitation.stopPlayback : recitation.playPassage}
          className="min-w-40"
        />
        <ToggleButton
          testID="recitation-repeat"
          label={t('speech.repeat')}
          isOn={recitation.isRepeating}
          onPress={recitation.toggleRepeat}
        >
          <Icon icon={IconRepeat} color="gold-text" />
        </ToggleButton>
      </View>
      {recitation.hasFailed && <Notice tone="gold" message={t('speech.recitationFailed')} />}
      {formatVerses(quotation).map((text, index) => (
        <Touchable
          key={index}
          testID={`verse-${index}`}
          onPress={() => recitation.playVerse(index)}
          className={clsx(
            'min-h-touch justify-center rounded-md border px-1',
            index === recitation.verseIndex ? 'border-gold-border bg-gold-background' : 'border-transparent',
          )}
        >
          <VerseText text={text} />
        </Touchable>
      ))}
      {isPlaying && <KeepAwake />}
    </>
  );
}

/** Verses under their citation, with a player if the lesson has a recitation of each. */
export function VerseFrame({ quotation }: { quotation: Quotation }) {
  const recitation = useContext(LessonSessionContext)
    ?.store.getState()
    .steps.flatMap(({ payload }) => payload.recitations ?? [])
    .find(
      ({ citation, verses }) => citation === quotation.citation && verses.length === quotation.verses.length,
    );
  return (
    <DirectionView
      testID="verse-frame"
      direction="rtl"
      className="rounded-xl border-2 border-gold-border bg-card p-0.5"
    >
      <View className="overflow-hidden rounded-lg border border-gold-border">
        <View className="border-b border-gold-border bg-gold-background px-2">
          <Text variant="exponent" color="gold-text" isCentered>
            {quotation.citation}
          </Text>
        </View>
        <View className="px-2 py-1">
          {recitation ? (
            <RecitedVerses quotation={quotation} verseUrls={recitation.verses.map(({ audio }) => audio)} />
          ) : (
            <VerseText text={formatVerses(quotation).join(' ')} />
          )}
        </View>
      </View>
    </DirectionView>
  );
}
