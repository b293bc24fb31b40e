import { useNavigation } from '@react-navigation/native';
import { MASTERED_THRESHOLD, type ChildLesson } from '@sunbula/core';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import clsx from 'clsx';
import type { FamilyNavigation } from '@/app/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useIsLessonAvailableOffline } from '@/lib/offline/hooks';
import { useSyncStatus } from '@/lib/sync/hooks';
import { LessonDownloadButton } from '../downloads/LessonDownloadButton';
import { LessonRing } from './LessonRing';

function getLessonStatus(
  { isRecommended, isLocked, isPassed, mastery }: ChildLesson,
  isAvailableOffline: boolean,
) {
  if (isRecommended) return 'recommended';
  if (isLocked) return 'locked';
  if (isPassed) return mastery >= MASTERED_THRESHOLD ? 'mastered' : 'passed';
  if (mastery > 0) return 'started';
  return isAvailableOffline ? 'offline' : 'new';
}

export function LessonRow({ lesson }: { lesson: ChildLesson }) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const navigation = useNavigation<FamilyNavigation>();
  const playClips = usePlayClips();
  const isAvailableOffline = useIsLessonAvailableOffline(lesson.id);
  const needsInternet = !useSyncStatus().isOnline && !isAvailableOffline && !lesson.isLocked;

  function openLesson() {
    if (lesson.isLocked) void playClips(getPhraseClip('locked'));
    else navigation.navigate('Lesson', { lessonId: lesson.id });
  }

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-xl border-2',
        lesson.isRecommended
          ? 'border-gold-border bg-gold-background'
          : lesson.isLocked
            ? 'border-inset bg-inset'
            : 'border-card bg-card',
      )}
    >
      <Touchable
        testID={`lesson-${lesson.id}`}
        onPress={openLesson}
        className={clsx(
          'flex-1 gap-3 rounded-xl py-3 ps-3',
          isNarrow ? 'items-start pe-3' : 'flex-row items-center',
        )}
      >
        <View>
          <LessonRing lesson={lesson} mastery={lesson.mastery} />
          {(lesson.isLocked || needsInternet) && (
            <View className="absolute -bottom-1 -end-1 rounded-full bg-viewer-control p-1.5">
              <Icon icon={lesson.isLocked ? IconLock : IconWifiOff} color="white" size={22} />
            </View>
          )}
        </View>
        <View className={isNarrow ? 'self-stretch' : 'flex-1'}>
          <TitleText text={lesson.title} />
          <View className="flex-row flex-wrap gap-x-2">
            {!lesson.isLocked && (
              <Text variant="label" color="accent-text">
                {t('common.percent', { value: Math.round(lesson.mastery * 100) })}
              </Text>
            )}
            <Text color="muted" className="shrink">
              {needsInternet
                ? t('common.needsInternet')
                : t(`home.lessonStatus.${getLessonStatus(lesson, isAvailableOffline)}`)}
            </Text>
          </View>
        </View>
      </Touchable>
      <View className={isNarrow ? 'absolute end-0 top-4' : 'flex-row self-stretch'}>
        <LessonDownloadButton lesson={lesson} />
      </View>
    </View>
  );
}
