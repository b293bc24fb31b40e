import IconHomePlus from '@tabler/icons-react-native/IconHomePlus';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession, useStepState } from '@/lib/lesson/hooks';
import { createId } from '@/lib/create-id';
import { useRecorder } from '@/lib/sync/hooks';
import { PromptCard } from '../../content/PromptCard';
import type { StepViewProps } from '../step-view';
import { StepScrollView } from '../StepScrollView';

export function HomeTaskStep({ step, stepIndex }: StepViewProps<'homeTask'>) {
  const { t } = useTranslation();
  const session = useLessonSession();
  const recorder = useRecorder();
  const { isCompleted } = useStepState(stepIndex);
  const { instruction, picture, image } = step.payload;

  function addHomeTask() {
    void recorder.recordHomeTask({
      id: createId(),
      childId: session.childId,
      stepId: step.id,
      state: 'todo',
      note: null,
      instruction,
      instructionAudio: step.narrationAudio,
      image: image ?? null,
      picture,
      lessonTitle: session.lesson.title,
      subjectId: session.lesson.subjectId,
    });
    playHaptic('correct');
    session.completeStep(stepIndex);
  }

  return (
    <StepScrollView>
      <View className="flex-row items-center gap-3">
        <Illustration name="house" size={48} />
        <Text role="heading" variant="heading" className="shrink">
          {t('player.homeTaskTitle')}
        </Text>
      </View>
      <PromptCard
        stepIndex={stepIndex}
        text={instruction}
        audio={step.narrationAudio}
        picture={picture}
        image={image}
      />
      {isCompleted ? (
        <Notice tone="success" message={t('player.homeTaskAdded')} />
      ) : (
        <Button
          testID="home-task-add"
          variant="accent"
          icon={IconHomePlus}
          label={t('player.addHomeTask')}
          onPress={addHomeTask}
        />
      )}
    </StepScrollView>
  );
}
