import type { StepOf } from '@sunbula/core';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { ContentPicture } from '../lesson/content/ContentPicture';
import { ContentText } from '../lesson/content/ContentText';
import { getPromptPicture } from '../lesson/questions/registry';

/** The prompt of a question that has been answered. Its button speaks the prompt and the solution. */
export function QuestionPrompt({ step }: { step: StepOf<'question'> }) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const playClips = usePlayClips();
  const { prompt, caption, solutionAudio } = step.payload;
  const { picture, image } = getPromptPicture(step.payload);
  return (
    <>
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
      <ContentPicture picture={picture} image={image} maxHeightRatio={0.18} />
      {caption ? <ContentText text={caption} isCentered color="accent-text" /> : null}
    </>
  );
}
