import type { Subject } from '@sunbula/core';
import { Gradient } from '@/components/ui/Gradient';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { createGradient } from '@/lib/theme';

export function SubjectTile({ subject, onPress }: { subject: Subject; onPress(): void }) {
  return (
    <Touchable
      testID={`subject-${subject.id}`}
      onPress={onPress}
      className="min-h-40 grow justify-between gap-2 overflow-hidden rounded-xl p-4"
      style={{ backgroundColor: subject.colour }}
    >
      <Gradient colors={createGradient(subject.colour)} />
      <IllustrationBadge name={getSubjectIllustration(subject.id)} size={68} />
      <Text variant="label" color="white">
        {useSubjectName(subject)}
      </Text>
    </Touchable>
  );
}
