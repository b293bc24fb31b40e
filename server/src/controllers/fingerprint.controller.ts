import {
  computeLessonFingerprint,
  hashLessonContent,
  isImmutableMedia,
  listLessonMediaUrls,
  type LessonFingerprints,
} from '@sunbula/core';
import { findListedLesson, type CatalogLesson } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { statMediaFiles } from '../media/media-files';
import { getBank, getLesson, getSteps } from './curriculum.controller';

interface LessonDigest {
  contentHash: number;
  replaceableUrls: string[];
}

/** Every edit creates a new catalog, whose lessons are new keys. */
const digestsByLesson = new WeakMap<CatalogLesson, LessonDigest>();

async function computeDigest(context: FamilyContext, params: { id: string }): Promise<LessonDigest> {
  const lesson = await getLesson(context, params);
  const [steps, questions] = [getSteps(context, params), getBank(context, params)];
  return {
    contentHash: hashLessonContent({ lesson, steps, questions }),
    replaceableUrls: listLessonMediaUrls(lesson, [...steps, ...questions]).filter(
      (url) => !isImmutableMedia(url),
    ),
  };
}

export async function getLessonFingerprints(
  context: FamilyContext,
  { lessonIds }: { lessonIds: string[] },
): Promise<LessonFingerprints> {
  const fingerprints: LessonFingerprints = {};
  // In sequence, so that one request occupies at most one database connection.
  for (const id of new Set(lessonIds)) {
    const entry = findListedLesson(context.catalog, id);
    if (!entry) continue;
    const digest = digestsByLesson.get(entry) ?? (await computeDigest(context, { id }));
    digestsByLesson.set(entry, digest);
    const files = await statMediaFiles(context.dependencies.mediaDirectory, digest.replaceableUrls);
    fingerprints[id] = computeLessonFingerprint(digest.contentHash, files);
  }
  return fingerprints;
}
