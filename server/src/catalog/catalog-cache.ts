import { stepSchema } from '@sunbula/core';
import { hasUnknownPictureKind } from '@sunbula/core/pictures';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../database/pool';
import {
  getCatalogVersion,
  listLessonRows,
  listSkillRows,
  listStepRows,
  type LessonRow,
  type StepRow,
} from '../models/curriculum.model';
import { buildCatalog, groupLessonSteps, type Catalog, type LessonSteps, type StepRecord } from './catalog';

/** The app takes an unknown picture kind for one of a later release, so a misspelled kind is not served. */
const servedStepSchema = stepSchema.refine(
  ({ payload }) => !hasUnknownPictureKind(payload),
  'unknown picture kind',
);

function parseStepRow(row: StepRow, logger: Logger): StepRecord {
  const { id, lessonId, kind, skillId, revision, isArchived, isBankQuestion } = row;
  const { data: step, error } = servedStepSchema.safeParse(row);
  if (error && !isArchived)
    logger.warn(
      { lessonId, stepId: id, reason: z.prettifyError(error) },
      isBankQuestion ? 'Invalid bank question: it is not served' : 'Invalid step: its lesson is not listed',
    );
  return {
    id,
    lessonId,
    kind,
    skillId,
    revision,
    isArchived,
    isBankQuestion,
    json: step && Buffer.from(JSON.stringify(step)),
  };
}

async function loadLessonSteps(database: Database, { id, stepsVersion }: LessonRow, logger: Logger) {
  const rows = await listStepRows(database, id);
  return groupLessonSteps(
    stepsVersion,
    rows.map((row) => parseStepRow(row, logger)),
  );
}

/** Reads and parses the steps of only those lessons in which a step changed since `previous`. */
async function loadCatalog(database: Database, previous: Catalog, logger: Logger): Promise<Catalog> {
  // Read first: after a concurrent edit the version is outdated, which causes another load.
  const version = await getCatalogVersion(database);
  if (version === previous.version) return previous;

  const lessons: [LessonRow, LessonSteps][] = [];
  for (const row of await listLessonRows(database)) {
    const cached = previous.lessonsById.get(row.id);
    const isCurrent = cached?.stepsVersion === row.stepsVersion;
    lessons.push([row, isCurrent ? cached : await loadLessonSteps(database, row, logger)]);
  }
  return buildCatalog(version, lessons, await listSkillRows(database));
}

export type CatalogCache = ReturnType<typeof createCatalogCache>;

export function createCatalogCache(database: Database, logger: Logger) {
  let catalog = buildCatalog(-1, [], []);
  let pendingLoad: Promise<unknown> | undefined;

  function reloadCatalog(): Promise<unknown> {
    pendingLoad ??= loadCatalog(database, catalog, logger)
      .then((loaded) => (catalog = loaded))
      .finally(() => (pendingLoad = undefined));
    return pendingLoad;
  }

  return {
    /** Returns the last loaded catalog, which may be outdated. */
    getCachedCatalog: (): Catalog => catalog,
    /** Returns a catalog that is at least as recent as `version`, which the request has just read. */
    async getCatalog(version: number): Promise<Catalog> {
      if (catalog.version !== version) await reloadCatalog();
      // The shared load may have started before the edit.
      if (catalog.version < version) await reloadCatalog();
      return catalog;
    },
  };
}
