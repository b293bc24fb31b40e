import { MASTERED_THRESHOLD, type Lesson } from '@sunbula/core';
import { useState } from 'react';
import { Illustration } from '@/components/ui/Illustration';
import { MediaImage } from '@/components/ui/MediaImage';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { View } from '@/components/ui/View';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';

export const RING_SIZE = 66;
const IMAGE_SIZE = 38;

/** The lesson's picture, by which a pupil who cannot read finds it, inside its mastery ring. */
export function LessonRing({ lesson, mastery }: { lesson: Lesson; mastery: number }) {
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const scale = useDrawingScale();
  const imageSize = IMAGE_SIZE * scale;
  return (
    <ProgressRing
      value={mastery}
      size={RING_SIZE * scale}
      color={mastery >= MASTERED_THRESHOLD ? 'success-border' : 'accent-text'}
    >
      <View className="rounded-full bg-white" style={{ padding: 8 * scale }}>
        {lesson.imageUrl && !hasImageFailed ? (
          <MediaImage
            onError={() => setHasImageFailed(true)}
            url={lesson.imageUrl}
            style={{ width: imageSize, height: imageSize }}
          />
        ) : (
          <Illustration name={getSubjectIllustration(lesson.subjectId)} size={imageSize} />
        )}
      </View>
    </ProgressRing>
  );
}
