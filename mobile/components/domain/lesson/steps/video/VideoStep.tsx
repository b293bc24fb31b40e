import IconPlayerSkipForward from '@tabler/icons-react-native/IconPlayerSkipForward';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useIsStepActive, useLessonSession } from '@/lib/lesson/hooks';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import { useServices } from '@/lib/services';
import { ContentText } from '../../content/ContentText';
import type { StepViewProps } from '../step-view';
import { StepScrollView } from '../StepScrollView';
import { VideoSurface } from './VideoSurface';

export function VideoStep({ step, stepIndex }: StepViewProps<'video'>) {
  const { t } = useTranslation();
  const { media } = useServices();
  const session = useLessonSession();
  const isActive = useIsStepActive(stepIndex);
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  // The URI is resolved once per try, so a download that ends during playback does not restart it.
  async function loadVideo() {
    if (!step.mediaUrl) return setHasFailed(true);
    setUri(await media.resolveUri(step.mediaUrl));
    setHasFailed(false);
  }

  function skipVideo() {
    session.completeStep(stepIndex);
    session.goToNextStep();
  }

  useStepActivation(stepIndex, loadVideo);

  return (
    <StepScrollView>
      {hasFailed ? (
        <Card className="gap-3">
          <Notice tone="gold" message={t('player.videoFailed')} />
          <View className="flex-row flex-wrap gap-3">
            <Button
              testID="video-retry"
              variant="accent"
              icon={IconRefresh}
              label={t('common.retry')}
              onPress={loadVideo}
              className="grow"
            />
            <Button
              testID="video-skip"
              variant="outline"
              icon={IconPlayerSkipForward}
              isDirectional
              label={t('player.skip')}
              onPress={skipVideo}
              className="grow"
            />
          </View>
        </Card>
      ) : (
        <View className="aspect-video overflow-hidden rounded-xl bg-viewer">
          {isActive && uri ? (
            <VideoSurface
              key={uri}
              uri={uri}
              onEnd={() => session.completeStep(stepIndex)}
              onFailure={() => setHasFailed(true)}
            />
          ) : null}
        </View>
      )}
      {step.payload.transcript ? (
        <Card>
          <ContentText text={step.payload.transcript} />
        </Card>
      ) : null}
    </StepScrollView>
  );
}
