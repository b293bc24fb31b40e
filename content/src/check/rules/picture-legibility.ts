import { getBookLanguage } from '@sunbula/core';
import { drawPicture, listEmoji, type PictureLayout } from '@sunbula/core/pictures';
import type { FieldFinding } from '../../finding';
import type { LessonFile } from '../../lesson-file/lesson-schema';
import { resolvePicture } from '../../pictures/resolve-picture';
import type { LessonFinding } from '../locate-findings';

const MIN_LABEL_SIZE = 14;
/** In points on a 360 pt screen: a step's panel, and a card in one of two columns. */
const DISPLAY_WIDTHS = { wide: 300, compact: 140 };

function checkLabels(value: unknown, lesson: LessonFile, path: string[]): FieldFinding[] {
  if (typeof value !== 'object' || value === null) return [];
  if (!('source' in value && 'stageCount' in value))
    return Object.entries(value).flatMap(([key, child]) => checkLabels(child, lesson, [...path, key]));
  const layout: PictureLayout = path.at(-1) === 'picture' ? 'compact' : 'wide';
  const picture = resolvePicture(String(value.source), getBookLanguage(lesson.subjectId));
  const { width, labels } = drawPicture(picture, layout);
  const field = path[0] ?? 'image';
  // The label's font has no emoji, so a page or a video would show an empty box.
  const emojiLabel = labels.find(({ text }) => listEmoji(text).length > 0);
  if (emojiLabel)
    return [
      { field, message: `the label "${emojiLabel.text}" has an emoji; a cell takes one, at its start` },
    ];
  const size = Math.round(
    Math.min(1, DISPLAY_WIDTHS[layout] / width) * Math.min(...labels.map((label) => label.size)),
  );
  if (size >= MIN_LABEL_SIZE) return [];
  const message = `"${picture.source}" has a label of ${size} pt on a small phone; the minimum is ${MIN_LABEL_SIZE}`;
  return [{ field, message }];
}

export function checkPictureLegibility(lesson: LessonFile): LessonFinding[] {
  return [...lesson.steps, ...lesson.bank].flatMap((step, index) =>
    checkLabels(step, lesson, []).map((finding) => ({ ...finding, stepNumber: index + 1 })),
  );
}
