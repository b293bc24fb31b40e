import { getBookLanguage, type Picture as PicturePayload } from '@sunbula/core';
import { drawPicture, selectVisible } from '@sunbula/core/pictures';
import { createSvgFile } from '../pictures/image-file';
import type { Picture } from '../pictures/parse-picture';
import { renderShapes } from '../pictures/render-picture';
import { resolvePicture } from '../pictures/resolve-picture';
import type { StepContext } from './step-context';

type PictureContext = Pick<StepContext, 'media' | 'lesson'>;

export function compilePicture(
  { media, lesson }: PictureContext,
  picture: Picture | undefined,
): PicturePayload | undefined {
  return picture && resolvePicture(picture.source, getBookLanguage(lesson.subjectId), media.getImageUrl);
}

/** A list shows one file per lesson: its picture's first emoji or illustration, or else its shapes. */
export function compileLessonImage(context: PictureContext): string | null {
  const picture = compilePicture(context, context.lesson.image);
  if (!picture) return null;
  const drawing = drawPicture(picture, 'compact');
  return (
    drawing.images[0]?.url ??
    context.media.getImageUrl(createSvgFile(renderShapes(drawing, selectVisible(drawing.shapes))))
  );
}
