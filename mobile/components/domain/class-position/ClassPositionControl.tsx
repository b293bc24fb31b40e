import type { Child, Subject } from '@sunbula/core';
import { useState } from 'react';
import { Illustration } from '@/components/ui/Illustration';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useParentAccess } from '@/lib/pin/use-parent-access';
import { useLessons } from '@/lib/queries/lessons';
import { useSession } from '@/lib/store/session';
import { useProgress, useRecorder } from '@/lib/sync/hooks';
import { SettingsRow } from '../parent/account/SettingsRow';
import { LessonPicker } from './LessonPicker';

interface ClassPositionControlProps {
  child: Child;
  subject: Subject;
  /** False where the surrounding card already names the subject. */
  hasSubjectName?: boolean;
}

/** Shows and changes the lesson that a child's class has reached. It needs a `ParentAccessProvider`. */
export function ClassPositionControl({ child, subject, hasSubjectName = true }: ClassPositionControlProps) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const subjectName = useSubjectName(subject);
  const hasPin = useSession(({ family }) => Boolean(family?.pinHash));
  // The picker is a separate window that `PinGate` cannot hide.
  const hasAccess = useParentAccess().isUnlocked || !hasPin;
  const lessons = useLessons(subject.id, child.grade).data;
  const lessonId = useProgress(child.id, ({ classPositions }) => classPositions[subject.id]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!lessons?.length) return null;

  function savePosition(newLessonId: string | null) {
    setIsPickerOpen(false);
    recorder.recordClassPosition(child.id, subject.id, newLessonId);
  }

  const lesson = lessons.find(({ id }) => id === lessonId);
  return (
    <>
      <SettingsRow
        testID={`class-position-${subject.id}`}
        leading={
          <Illustration name={hasSubjectName ? getSubjectIllustration(subject.id) : 'school'} size={40} />
        }
        title={hasSubjectName ? subjectName : t('classPosition.title')}
        subtitle={lesson?.title ?? t('classPosition.notSet')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && hasAccess && (
        <LessonPicker
          subject={subject}
          lessons={lessons}
          selectedId={lesson?.id}
          onSelect={savePosition}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
