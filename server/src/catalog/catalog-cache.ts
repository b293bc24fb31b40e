import { questionSchema, stepSchema } from '@sunbula/core';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../lib/database';
import {
  getCatalogVersion,
  listLessonRows,
  listSkillRows,
  listStepRows,
  listStepVersions,
  type StepRow,
} from '../models/curriculum.model';
import { buildCatalog, type Catalog, type StepRecord } from './catalog';

/** Bounds the memory and the event-loop time of one parsing pass. */
const STEP_BATCH_SIZE = 500;

function parseStepRow(row: StepRow, logger: Logger): StepRecord {
  const { id, lessonId, skillId, rowVersion, isArchived } = row;
  const { data: step, error } = stepSchema.safeParse(row);
  if (error && !isArchived)
    logger.warn(
      { lessonId, stepId: id, reason: z.prettifyError(error) },
      'Invalid step: its lesson is not listed',
    );
  const questionRevisions = row.earlierPayloads.flatMap(
    (payload) => questionSchema.safeParse(payload).data ?? [],
  );
  if (step?.kind === 'question') questionRevisions.unshift(step.payload);
  return { id, lessonId, skillId, rowVersion, isArchived, step, questionRevisions };
}

/** Reads and parses only the steps that changed since `previous`. */
async function loadCatalog(database: Database, previous: Catalog, logger: Logger): Promise<Catalog> {
  // Read first: after a concurrent edit the version is outdated, which causes another load.
  const version = await getCatalogVersion(database);
  if (version === previous.version) return previous;

  const stepVersions = await listStepVersions(database);
  const changedIds = stepVersions
    .filter(({ id, rowVersion }) => previous.stepsById.get(id)?.rowVersion !== rowVersion)
    .map(({ id }) => id);
  const changedRecords = new Map<string, StepRecord>();
  for (let offset = 0; offset < changedIds.length; offset += STEP_BATCH_SIZE) {
    for (const row of await listStepRows(database, changedIds.slice(offset, offset + STEP_BATCH_SIZE))) {
      changedRecords.set(row.id, parseStepRow(row, logger));
    }
  }

  return buildCatalog(
    version,
    await listLessonRows(database),
    await listSkillRows(database),
    stepVersions.flatMap(({ id }) => changedRecords.get(id) ?? previous.stepsById.get(id) ?? []),
  );
}

export type CatalogCache = ReturnType<typeof createCatalogCache>;

export function createCatalogCache(database: Database, logger: Logger) {
  let catalog = buildCatalog(-1, [], [], []);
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
