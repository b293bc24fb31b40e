import { getBookLanguage, type Language, type QuestionItem } from '@sunbula/core';
import { drawPicture } from '@sunbula/core/pictures';
import type { z } from 'zod';
import type { StepContext } from '../compile/step-context';
import type { Picture } from '../pictures/parse-picture';
import { resolvePicture } from '../pictures/resolve-picture';

function listRegions(image: Picture | undefined, language: Language) {
  return image ? drawPicture(resolvePicture(image.source, language)).regions : [];
}

/** Reports each id of `regionIdsByKey` that is not a region of `image`, at its key. */
export function checkRegionIds(
  image: Picture | undefined,
  regionIdsByKey: Record<string, string[]>,
  context: z.RefinementCtx,
): void {
  const knownIds = image?.regionIds ?? [];
  for (const [key, regionIds] of Object.entries(regionIdsByKey)) {
    for (const regionId of regionIds.filter((id) => !knownIds.includes(id))) {
      const message = `"${regionId}" is not a region of image, which has ${knownIds.join(', ') || 'none'}`;
      context.addIssue({ code: 'custom', path: [key], message });
    }
  }
}

/** Returns the regions of `image` as items, in the picture's order: all of them, or those in `regionIds`. */
export function compileRegions(
  image: Picture | undefined,
  { lesson }: StepContext,
  regionIds?: string[],
): QuestionItem[] {
  return listRegions(image, getBookLanguage(lesson.subjectId))
    .filter(({ id }) => regionIds?.includes(id) ?? true)
    .map(({ id, label }) => ({ id, text: label }));
}
