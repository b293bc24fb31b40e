import type { SourceText } from '@sunbula/core';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { DirectionView } from '@/components/layout/DirectionView';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { View } from '@/components/ui/View';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession, useStepState } from '@/lib/lesson/hooks';
import { getStepDirection } from '../../content/content-context';
import { ListeningReader } from './ListeningReader';

interface ReopenTextProps {
  source: SourceText;
  /** The index of the question step. */
  stepIndex: number;
}

/** After a first try, the text opens at the sentence that holds the answer. */
function ReopenedText({
  source: { step, sentenceIndex },
  stepIndex,
  onClose,
}: ReopenTextProps & { onClose(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { lesson } = useLessonSession();
  const { tries } = useStepState(stepIndex);
  return (
    <View testID="reopened-text" className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <DirectionView direction={getStepDirection(step, lesson.subjectId)} className="flex-1 pt-4">
        <ListeningReader
          step={step}
          isActive
          isTextVisible
          initialSentenceIndex={tries.length > 0 ? sentenceIndex : undefined}
        />
      </DirectionView>
      <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
        <Column className="py-3">
          <Button
            testID="reopened-text-close"
            icon={IconArrowBackUp}
            isDirectional
            label={t('listening.backToQuestion')}
            onPress={onClose}
          />
        </Column>
      </View>
    </View>
  );
}

/** Opens the text above its question, which stays mounted with its answer draft. */
export function ReopenTextButton(props: ReopenTextProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeText = () => setIsOpen(false);

  function openText() {
    pauseAudio();
    setIsOpen(true);
  }

  return (
    <InterfaceView className="items-center">
      <Button
        testID="reopen-text"
        variant="outline"
        isPill
        icon={IconHeadphones}
        label={t('listening.reopenText')}
        onPress={openText}
      />
      {isOpen && (
        <Overlay label={t('listening.title')} onClose={closeText}>
          <ReopenedText {...props} onClose={closeText} />
        </Overlay>
      )}
    </InterfaceView>
  );
}
