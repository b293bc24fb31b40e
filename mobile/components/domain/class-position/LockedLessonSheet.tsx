import type { Lesson } from '@sunbula/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useFamilyRefresh } from '@/lib/queries/family';
import { useSession } from '@/lib/store/session';
import { useRecorder } from '@/lib/sync/hooks';
import { PinEntry } from '../parent/pin/PinEntry';

interface LockedLessonSheetProps {
  lesson: Lesson;
  onUnlock(): void;
  onClose(): void;
}

/** Explains the lock, and lets a parent move the class position to the lesson. */
export function LockedLessonSheet({ lesson, onUnlock, onClose }: LockedLessonSheetProps) {
  const { t } = useTranslation();
  const child = useActiveChild();
  const recorder = useRecorder();
  const family = useSession((session) => session.family);
  const [isConfirming, setIsConfirming] = useState(false);
  useFamilyRefresh();

  function savePosition() {
    recorder.recordClassPosition(child.id, lesson.subjectId, lesson.id);
    onUnlock();
  }

  return (
    <Sheet testID="locked-sheet" title={lesson.title} onClose={onClose}>
      {isConfirming ? (
        <>
          <Text>{t('classPosition.confirmMessage', { name: child.firstName })}</Text>
          {family?.pinHash ? (
            <PinEntry familyId={family.id} pinHash={family.pinHash} onCorrectPin={savePosition} />
          ) : (
            <Button
              testID="class-position-confirm"
              icon={IconCheck}
              label={t('classPosition.confirm')}
              onPress={savePosition}
            />
          )}
          <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      ) : (
        <>
          <Text color="muted">{t('classPosition.lockedMessage')}</Text>
          <View className="flex-row items-center gap-3 rounded-xl bg-gold-background p-3">
            <Illustration name="school" size={64} />
            <Text variant="label" color="gold-text" className="flex-1">
              {t('classPosition.lockedQuestion')}
            </Text>
          </View>
          <Button
            testID="class-position-here"
            icon={IconFlag}
            label={t('classPosition.here')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </Sheet>
  );
}
