import { computeLessonStates, searchLessons } from '@sunbula/core';
import { Fragment } from 'react';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { LessonListProps } from './LessonList';
import { LessonRow } from './LessonRow';

/** A single letter matches most lessons, and the next one narrows the list. */
const MAX_RESULT_COUNT = 30;

export function SearchResults({ lessons, progress, query, onSelect }: LessonListProps & { query: string }) {
  const { t } = useTranslation();
  const matches = searchLessons(computeLessonStates(lessons, progress), query).slice(0, MAX_RESULT_COUNT);
  return (
    <Screen testID="search-results">
      {matches.length === 0 && <EmptyState illustration="openBook" message={t('subject.noMatches')} />}
      {matches.map((lesson, index) => (
        <Fragment key={lesson.id}>
          {lesson.semester !== matches[index - 1]?.semester && (
            <Text color="muted">{t('home.semester', { context: String(lesson.semester) })}</Text>
          )}
          <LessonRow
            {...lesson}
            isClassPosition={progress.classPositions[lesson.subjectId] === lesson.id}
            onSelect={onSelect}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
