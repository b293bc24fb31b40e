import type { Picture, Question } from '@sunbula/core';
import { drawPicture, PictureError } from '@sunbula/core/pictures';
import type { FieldFinding } from '../finding';

/** Finds the pictures in a valid payload, at any depth, whose source cannot be drawn. */
export function checkPictures(value: unknown, field = 'payload'): FieldFinding[] {
  if (typeof value !== 'object' || value === null) return [];
  if (!/picture$/i.test(field))
    return Object.entries(value).flatMap(([key, child]) => checkPictures(child, `${field}.${key}`));
  try {
    drawPicture(value as Picture);
    return [];
  } catch (error) {
    if (error instanceof PictureError) return [{ field: `${field}.source`, message: error.message }];
    throw error;
  }
}

function listRegionTargets(question: Question) {
  if (question.type === 'tapTargets' && question.layout === 'regions') return question.targets;
  return question.type === 'tapMatch' && question.layout === 'diagram' ? question.targetItems : [];
}

/** Finds the targets of `question` that no pupil can tap, because its picture has no such region. */
export function checkRegions(question: Question): FieldFinding[] {
  const targets = listRegionTargets(question);
  if (targets.length === 0 || checkPictures(question).length > 0) return [];
  const regions = question.picture ? drawPicture(question.picture).regions : [];
  return targets
    .filter((target) => !regions.some(({ id }) => id === target.id))
    .map(({ id }) => ({ field: 'payload.picture', message: `has no region with the target id "${id}"` }));
}
