import type { Activity, Lesson } from '@sunbula/core';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { getActivityName } from '@/lib/lesson/activity-labels';
import { LessonRing, RING_SIZE } from '../subject/LessonRing';

const ILLUSTRATIONS = { review: 'bulb', unitTest: 'memo', semesterTest: 'graduationCap' } as const;
const BADGE_SIZE = 54;

interface ActivityPictureProps {
  activity: Activity;
  lesson?: Lesson;
  /** The filled part of the ring, from 0 to 1. */
  value?: number;
}

/** The picture of the activity's lesson, or the symbol of a review or test, inside a ring. */
export function ActivityPicture({ activity, lesson, value = 0 }: ActivityPictureProps) {
  const scale = useDrawingScale();
  if (lesson && 'lessonId' in activity) return <LessonRing lesson={lesson} mastery={value} />;
  const name = 'subjectId' in activity ? ILLUSTRATIONS[getActivityName(activity)] : 'openBook';
  return (
    <ProgressRing value={value} size={RING_SIZE * scale}>
      <IllustrationBadge name={name} size={BADGE_SIZE * scale} />
    </ProgressRing>
  );
}
