import { countPassedLessons, type Attempt, type Child, type Subject } from '@sunbula/core';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { useState } from 'react';
import { ClassPositionControl } from '@/components/domain/class-position/ClassPositionControl';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { formatPercent } from '@/lib/dashboard/labels';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useLessons } from '@/lib/queries/lessons';
import { useProgress } from '@/lib/sync/hooks';
import { HistoryRow } from './HistoryRow';

interface SubjectCardProps {
  child: Child;
  subject: Subject;
  /** Newest first. */
  tests: Attempt[];
}

/** The lessons passed in a subject. It expands to the class position and the latest tests. */
export function SubjectCard({ child, subject, tests }: SubjectCardProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const name = useSubjectName(subject);
  const lessons = useLessons(subject.id, child.grade).data;
  const progress = useProgress(child.id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!lessons?.length || !progress) return null;

  const { hasClassPosition, lessonCount, passedCount } = countPassedLessons(lessons, progress);
  return (
    <View className="rounded-xl bg-card">
      <Touchable
        testID={`progress-${subject.id}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-touch flex-row items-center gap-3 rounded-xl p-3"
      >
        {!isNarrow && (
          <ProgressRing value={passedCount / lessonCount} size={56} color="success-border">
            <Illustration name={getSubjectIllustration(subject.id)} size={30} />
          </ProgressRing>
        )}
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {t(hasClassPosition ? 'dashboard.passedOfReached' : 'dashboard.passedOfAll', {
              passedCount,
              lessonCount,
            })}
          </Text>
          {tests[0] && (
            <Text variant="caption" color="muted">
              {t('dashboard.latestTest', { percent: formatPercent(tests[0].score, t) })}
            </Text>
          )}
        </View>
        <Icon icon={isExpanded ? IconChevronUp : IconChevronDown} color="muted" size={22} />
      </Touchable>
      {isExpanded && (
        <View className="border-t border-border">
          <ClassPositionControl child={child} subject={subject} hasSubjectName={false} />
          {tests.map((test) => (
            <HistoryRow
              key={test.id}
              testID={`test-result-${test.id}`}
              child={child}
              attempt={test}
              hasCourseName={false}
            />
          ))}
          {tests.length === 0 && (
            <Text variant="caption" color="muted" className="px-4 pb-3">
              {t('dashboard.noTests')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
