import { listStuckLessons, PASS_THRESHOLD, type Child, type StuckLesson } from '@sunbula/core';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { formatPercent, useCourseName } from '@/lib/dashboard/labels';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useLessons } from '@/lib/queries/lessons';
import { useProgress } from '@/lib/sync/hooks';
import { PractiseButton } from './PractiseButton';
import { SkillRow } from './SkillRow';

export function StuckLessonCard({ child, lesson }: { child: Child; lesson: StuckLesson }) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const { lessonId, title, subjectId, skills } = lesson;
  const subject = useCourseName(child, { subjectId, grade: child.grade });
  const lessons = useLessons(subjectId, child.grade).data;
  const progress = useProgress(child.id);
  // A class position that was set after the dashboard was fetched can open the next lesson.
  if (lessons && progress && listStuckLessons(lessons, progress, [lessonId]).length === 0) return null;

  return (
    <Card testID={`stuck-${lessonId}`} className="gap-2 border border-gold-border">
      <View className="flex-row items-center gap-2">
        {!isNarrow && <Illustration name="lock" size={28} />}
        <Text variant="label" className="flex-1">
          {t('dashboard.stuckTitle', { title })}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t('dashboard.stuckMessage', { subject, percent: formatPercent(PASS_THRESHOLD, t) })}
      </Text>
      {skills.map((skill) => (
        <SkillRow key={skill.skillId} skill={skill} color="gold" maxValue={PASS_THRESHOLD - 0.01} />
      ))}
      <PractiseButton childId={child.id} activity={{ type: 'practice', lessonId }} />
    </Card>
  );
}
