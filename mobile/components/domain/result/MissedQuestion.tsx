import type { StepOf } from '@sunbula/core';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { DirectionView } from '@/components/layout/DirectionView';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { getStepDirection } from '../lesson/content/content-context';
import { ContentPicture } from '../lesson/content/ContentPicture';
import { ContentText } from '../lesson/content/ContentText';
import { ExpectedAnswer } from '../lesson/questions/ExpectedAnswer';

export function MissedQuestion({ step, subjectId }: { step: StepOf<'question'>; subjectId: string }) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const playClips = usePlayClips();
  const { prompt, caption, image, solution, solutionAudio } = step.payload;
  return (
    <DirectionView testID="missed-question" direction={getStepDirection(step, subjectId)}>
      <Card className="gap-2">
        <View className={isNarrow ? 'items-start' : 'flex-row items-center gap-3'}>
          {step.narrationAudio ? (
            <IconButton
              variant="accent"
              icon={IconVolume}
              label={t('player.listen')}
              onPress={() => playClips(step.narrationAudio, solutionAudio)}
            />
          ) : null}
          <ContentText text={prompt} className={isNarrow ? 'self-stretch' : 'flex-1'} />
        </View>
        {image ? <ContentPicture url={image} maxHeightRatio={0.18} /> : null}
        {caption ? <ContentText text={caption} isCentered color="accent-text" /> : null}
        <ExpectedAnswer step={step} />
        {solution ? <ContentText text={solution} color="muted" /> : null}
      </Card>
    </DirectionView>
  );
}
