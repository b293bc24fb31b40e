import { v5 as createNameUuid } from 'uuid';
import { computeHash } from '../hash';
import type { Item } from '../lesson-file/fields';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { isQuestion, type SourceStep } from '../lesson-file/step-schema';
import { getPictureKey } from '../pictures/picture-key';
import { getItemKey } from '../questions/items';
import { getQuestionKind } from '../questions/registry';

// Pupils' rows reference these ids: a change to the namespace or to a key detaches their history.
const UUID_NAMESPACE = '6f1d2c0e-8a47-4b53-9e26-5c3b7d9a41f8';

export function getLessonId({ path }: Pick<LessonFile, 'path'>): string {
  return createNameUuid(`lesson/${path}`, UUID_NAMESPACE);
}

/** `reference` is `<grade>/<code>`. */
export function getSkillId(subjectId: string, reference: string): string {
  return createNameUuid(`skill/${subjectId}/${reference}`, UUID_NAMESPACE);
}

/** Returns a function that makes equal keys distinct by appending their occurrence number. */
function createKeyCounter(): (key: string) => string {
  const counts = new Map<string, number>();
  return (key) => {
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return `${key}#${counts.get(key)}`;
  };
}

/** A question is identified by what grading depends on; no step by its wording or position. */
function getStepIdentity(step: SourceStep): unknown {
  if (isQuestion(step)) return getQuestionKind(step).getIdentity(step);
  switch (step.kind) {
    case 'explain':
    case 'example':
      return getPictureKey(step.image);
    case 'simulation':
      return step.type;
    default:
      return null;
  }
}

/** Steps with the same key differ only in wording. A template's variant is identified by its values. */
export function listStepKeys({ steps, bank }: LessonFile): string[] {
  return [...steps, ...bank].map(({ variant, ...step }) =>
    JSON.stringify(
      variant ? ['template', variant.templateName, variant.values] : [step.kind, getStepIdentity(step)],
    ),
  );
}

/** `numberedKey` is a key of `listStepKeys` with its occurrence number, such as `<key>#1`. */
export function getStepId({ path }: LessonFile, numberedKey: string): string {
  return createNameUuid(`step/${path}/${numberedKey}`, UUID_NAMESPACE);
}

/** Returns the ids that the sequence's steps, then the bank's, have in a new database. */
export function listInitialStepIds(lesson: LessonFile): string[] {
  const countKey = createKeyCounter();
  return listStepKeys(lesson).map((key) => getStepId(lesson, countKey(key)));
}

/** An item's id is a hash of its content, so it reveals neither its position nor its correctness. */
export function createItemIdGenerator(stepId: string): (item: Item) => string {
  const countKey = createKeyCounter();
  return (item) => computeHash(stepId + countKey(getItemKey(item))).slice(0, 8);
}
