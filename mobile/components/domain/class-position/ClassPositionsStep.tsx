import type { Child } from '@sunbula/core';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSubjects } from '@/lib/queries/subjects';
import { useProgress } from '@/lib/sync/hooks';
import { ClassPositionControl } from './ClassPositionControl';

/** The optional step after adding a child. Each choice is saved when it is made. */
export function ClassPositionsStep({ child, onClose }: { child: Child; onClose(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const subjectsQuery = useSubjects(child.grade);
  const hasPosition = useProgress(child.id, ({ classPositions }) => Object.keys(classPositions).length > 0);
  const header = (
    <ScreenHeader
      title={t('classPosition.title')}
      subtitle={child.firstName}
      onBack={onClose}
      trailing={<Avatar avatarId={child.avatarId} size={56} />}
    />
  );
  return (
    <>
      <Screen testID="positions-step" header={header}>
        <Text variant="caption" color="muted">
          {t('classPosition.explanation')}
        </Text>
        <QueryState query={subjectsQuery}>
          {(subjects) =>
            subjects.map((subject) => (
              <ClassPositionControl key={subject.id} child={child} subject={subject} />
            ))
          }
        </QueryState>
      </Screen>
      <Column className="py-3" style={{ marginBottom: insets.bottom }}>
        <Button
          testID="positions-close"
          variant={hasPosition ? 'primary' : 'outline'}
          label={t(hasPosition ? 'classPosition.done' : 'classPosition.skip')}
          onPress={onClose}
        />
      </Column>
    </>
  );
}
