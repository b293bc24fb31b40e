import { useNavigation } from '@react-navigation/native';
import { MASTERED_THRESHOLD, type ChildLesson } from '@sunbula/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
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

/** Tells a pupil who cannot read which lesson to open. */
function getLessonBadge({ isLocked, isPassed, isRecommended }: ChildLesson, needsInternet: boolean) {
  if (isLocked) return { name: 'locked', icon: IconLock, className: 'bg-viewer-control' };
  if (needsInternet) return { name: 'offline', icon: IconWifiOff, className: 'bg-viewer-control' };
  if (isPassed && !isRecommended) return { name: 'passed', icon: IconCheck, className: 'bg-primary' };
  return { name: 'open', icon: IconPlayerPlayFilled, className: 'bg-accent' };
}

function getRowClassName({ isLocked, isPassed, isRecommended }: ChildLesson, needsInternet: boolean) {
  if (isRecommended) return 'border-b-4 border-gold-border bg-gold-background';
  if (isLocked) return 'border-inset bg-inset';
  return isPassed || needsInternet ? 'border-card bg-card' : 'border-b-4 border-accent bg-card';
}

export function LessonRow({ lesson }: { lesson: ChildLesson }) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const navigation = useNavigation<FamilyNavigation>();
  const playClips = usePlayClips();
  const isAvailableOffline = useIsLessonAvailableOffline(lesson.id);
  const needsInternet = !useSyncStatus().isOnline && !isAvailableOffline && !lesson.isLocked;
  const badge = getLessonBadge(lesson, needsInternet);

  function openLesson() {
    if (lesson.isLocked) void playClips(getPhraseClip('locked'));
    else navigation.navigate('Lesson', { lessonId: lesson.id });
  }

  return (
    <View
      className={clsx('flex-row items-center rounded-xl border-2', getRowClassName(lesson, needsInternet))}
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
          <View className={lesson.isLocked ? 'opacity-50' : 'opacity-100'}>
            <LessonRing lesson={lesson} mastery={lesson.mastery} />
          </View>
          <View
            testID={`badge-${badge.name}`}
            className={clsx('absolute -bottom-1 -end-1 rounded-full p-1.5', badge.className)}
          >
            <Icon icon={badge.icon} color="white" size={18} />
          </View>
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
