import { MASTERED_THRESHOLD, type Lesson } from '@sunbula/core';
import { useState } from 'react';
import { Illustration } from '@/components/ui/Illustration';
import { MediaImage } from '@/components/ui/MediaImage';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { View } from '@/components/ui/View';
import { getSubjectIllustration } from '@/lib/constants/subjects';

const IMAGE_SIZE = 38;

/** The lesson's picture, by which a pupil who cannot read finds it, inside its mastery ring. */
export function LessonRing({ lesson, mastery }: { lesson: Lesson; mastery: number }) {
  const [hasImageFailed, setHasImageFailed] = useState(false);
  return (
    <ProgressRing
      value={mastery}
      size={66}
      color={mastery >= MASTERED_THRESHOLD ? 'success-border' : 'accent-text'}
    >
      <View className="rounded-full bg-white p-2">
        {lesson.imageUrl && !hasImageFailed ? (
          <MediaImage
            onError={() => setHasImageFailed(true)}
            url={lesson.imageUrl}
            style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }}
          />
        ) : (
          <Illustration name={getSubjectIllustration(lesson.subjectId)} size={IMAGE_SIZE} />
        )}
      </View>
    </ProgressRing>
  );
}
