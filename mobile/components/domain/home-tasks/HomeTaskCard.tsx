import type { HomeTaskEntry } from '@sunbula/core';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { memo, useState } from 'react';
import { effectsClips } from '@/assets/audio/effects';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { usePlayback, usePlayClips } from '@/lib/audio/hooks';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { TextbookNotationContext } from '../lesson/content/content-context';
import { ContentPicture } from '../lesson/content/ContentPicture';
import { ContentText } from '../lesson/content/ContentText';
import { SpeakerButton } from '../lesson/content/SpeakerButton';
import { HomeTaskForm } from './HomeTaskForm';
import { HomeTaskNote } from './HomeTaskNote';
import { HomeTaskStatus } from './HomeTaskStatus';

export const HomeTaskCard = memo(function HomeTaskCard({ entry }: { entry: HomeTaskEntry }) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const { stepId, state, note, subjectId, lessonTitle, instruction, instructionAudio, picture, image } =
    entry;
  const playback = usePlayback(instructionAudio);
  const playClips = usePlayClips();
  const [isEditingNote, setIsEditingNote] = useState(false);

  function handleSaved() {
    setIsEditingNote(false);
    playHaptic('correct');
    void playClips(effectsClips.correct);
  }

  return (
    <Card testID={`task-card-${stepId}`} className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isNarrow && <Illustration name={getSubjectIllustration(subjectId)} size={40} />}
        <View className="flex-1">
          <TitleText role="heading" text={lessonTitle} />
        </View>
        {instructionAudio ? <SpeakerButton playback={playback} /> : null}
      </View>
      <TextbookNotationContext value={subjectId === 'mathematics'}>
        <ContentText text={instruction} />
      </TextbookNotationContext>
      {state === 'todo' && <ContentPicture picture={picture} image={image} maxHeightRatio={0.18} />}
      {state === 'todo' || (state === 'done' && isEditingNote) ? (
        <HomeTaskForm entry={entry} onSaved={handleSaved} />
      ) : (
        <>
          <HomeTaskNote note={note} />
          <HomeTaskStatus state={state} />
          {state === 'done' && (
            <Button
              testID="task-edit-note"
              variant="outline"
              icon={IconPencil}
              label={t(note ? 'homeTasks.editNote' : 'homeTasks.addNote')}
              onPress={() => setIsEditingNote(true)}
            />
          )}
        </>
      )}
    </Card>
  );
});
