import { detectTextDirection, type GlossaryEntry } from '@sunbula/core';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import IconX from '@tabler/icons-react-native/IconX';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Column } from '@/components/layout/Column';
import { DirectionView } from '@/components/layout/DirectionView';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useReader, useReaderState } from '@/lib/listening/hooks';
import { ContentText } from '../../content/ContentText';
import { PictureView } from '../../content/picture/PictureView';

const MAX_HEIGHT_RATIO = 0.32;
const PICTURE_HEIGHT = 64;

function EntryDetails({ entry: { word, meaning, picture, image, audio } }: { entry: GlossaryEntry }) {
  const { t } = useTranslation();
  const reader = useReader();
  const { height } = useWindowDimensions();
  const isInText = useReaderState((state) => state.sentenceIndex >= 0);
  const hasAudio = Boolean(audio ?? (isInText && reader.timedDurationMs > 0 && reader.step.mediaUrl));
  useAnnouncement(meaning);
  return (
    <View
      testID="glossary-card"
      role="alert"
      className="rounded-xl border border-gold-border bg-gold-background"
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        persistentScrollbar
        contentContainerClassName="px-3 py-2"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
      >
        <View className="flex-row items-center gap-2">
          {hasAudio && (
            <IconButton
              testID="glossary-play"
              variant="accent"
              icon={IconVolume}
              label={t('listening.listenToWord')}
              onPress={reader.replayWord}
            />
          )}
          <ContentText text={word} color="accent-text" className="flex-1" />
          <IconButton
            testID="glossary-close"
            icon={IconX}
            label={t('common.close')}
            onPress={reader.closeEntry}
          />
        </View>
        <DirectionView
          direction={detectTextDirection(meaning, 'rtl')}
          className="flex-row items-center gap-3 pt-1"
        >
          {picture || image ? (
            <View testID="glossary-image" className="w-18 rounded-md bg-white p-1">
              <PictureView
                picture={picture}
                image={image}
                layout="compact"
                maxHeight={PICTURE_HEIGHT}
                isDecorative
              />
            </View>
          ) : null}
          <ContentText text={meaning} className="flex-1" />
        </DirectionView>
      </ScrollView>
    </View>
  );
}

/** The meaning of the tapped word. It is not modal, so the text and the controls stay usable. */
export function GlossaryCard() {
  const entry = useReaderState((state) => state.entry);
  if (!entry) return null;
  return (
    <Column className="py-2">
      <EntryDetails entry={entry} />
    </Column>
  );
}
