import type { LessonActivity } from '@sunbula/core';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import { Button } from '@/components/ui/Button';
import { useOpenPupilArea } from '@/lib/dashboard/use-open-pupil-area';
import { useTranslation } from '@/lib/hooks/use-translation';

export function PractiseButton({ childId, activity }: { childId: string; activity: LessonActivity }) {
  const { t } = useTranslation();
  const openPupilArea = useOpenPupilArea(childId);
  return (
    <Button
      testID="start-practice"
      icon={IconPlayerPlayFilled}
      label={t('dashboard.startPractice')}
      onPress={() => openPupilArea(activity)}
      className="mt-2"
    />
  );
}
