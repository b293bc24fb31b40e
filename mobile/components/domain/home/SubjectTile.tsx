import type { Subject } from '@sunbula/core';
import { Gradient } from '@/components/ui/Gradient';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { createGradient } from '@/lib/theme';

export function SubjectTile({ subject, onPress }: { subject: Subject; onPress(): void }) {
  const scale = useDrawingScale();
  return (
    <Touchable
      testID={`subject-${subject.id}`}
      onPress={onPress}
      className="grow justify-between gap-2 overflow-hidden rounded-xl"
      style={{ backgroundColor: subject.colour, minHeight: 160 * scale, padding: 16 * scale }}
    >
      <Gradient colors={createGradient(subject.colour)} />
      <IllustrationBadge name={getSubjectIllustration(subject.id)} size={68 * scale} />
      <Text variant={scale > 1 ? 'heading' : 'label'} color="white">
        {useSubjectName(subject)}
      </Text>
    </Touchable>
  );
}
