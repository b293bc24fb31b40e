import { v5 as createNameUuid } from 'uuid';
import { computeHash } from '../audio/clip-manifest';
import type { Item } from '../lesson-file/fields';
import type { LessonFile } from '../lesson-file/lesson-schema';
import type { SourceStep } from '../lesson-file/step-schema';
import type { Picture } from '../pictures/parse-picture';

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

function getPictureKey(picture: Picture | undefined): unknown {
  return picture?.type === 'svg' ? picture.name : picture;
}

function getItemKey({ picture, text }: Item): string {
  return JSON.stringify([getPictureKey(picture), text.display || (picture ? '' : text.speech)]);
}

/** A question is identified by what grading depends on; no step by its wording or position. */
function getStepIdentity(step: SourceStep): unknown {
  switch (step.kind) {
    case 'choose':
      return [getItemKey(step.correct), step.incorrect.map(([item]) => getItemKey(item)).sort()];
    case 'order':
      return step.items.map(getItemKey);
    case 'match':
      return step.pairs.map((pair) => pair.map(getItemKey).join()).sort();
    case 'number':
      return [step.answer, step.format];
    case 'explain':
    case 'example':
      return getPictureKey(step.image);
    case 'simulation':
      return step.type;
    default:
      return null;
  }
}

export type IdentifiedStep = SourceStep & { id: string };

export function assignStepIds({ path, steps }: LessonFile): IdentifiedStep[] {
  const countKey = createKeyCounter();
  return steps.map((step) => {
    const key = countKey(JSON.stringify([step.kind, getStepIdentity(step)]));
    return { ...step, id: createNameUuid(`step/${path}/${key}`, UUID_NAMESPACE) };
  });
}

/** An item's id is a hash of its content, so it reveals neither its position nor its correctness. */
export function createItemIdGenerator(stepId: string): (item: Item) => string {
  const countKey = createKeyCounter();
  return (item) => computeHash(stepId + countKey(getItemKey(item))).slice(0, 8);
}
