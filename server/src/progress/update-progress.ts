import type { Language } from '@sunbula/core';
import type { Catalog } from '../catalog/catalog';
import type { TokenContext } from '../context';
import { isForeignKeyViolation, runInTransaction, type Database } from '../database/pool';
import { ApiError, requireAuthenticated, requireFound } from '../http/api-error';
import type { AttemptState, SessionState } from '../models/attempt-state.model';
import { lockChild } from '../models/child.model';
import { writeProgress, type ProgressWrite } from '../models/progress-write.model';

export interface UpdateScope<State extends AttemptState = AttemptState> {
  catalog: Catalog;
  language: Language;
  state: State;
}

interface ProgressUpdate<State extends AttemptState, Outcome> {
  /** What a 404 names if the state does not belong to the session's family. */
  entityName: string;
  readState(database: Database, catalog: Catalog): Promise<SessionState<State> | undefined>;
  /** Must have no side effects, because it runs again after a conflict. */
  computeOutcome(scope: UpdateScope<State>): Outcome;
}

/** A 404 would make the device drop the whole request; a retry rejects only what was deleted. */
function rethrowConcurrentDeletion(error: unknown): never {
  if (!isForeignKeyViolation(error)) throw error;
  throw new ApiError('unavailable', 'A referenced row was deleted during the request', { cause: error });
}

/**
 * Changes a child's progress with one read and one write. If the catalog is outdated, or another request
 * changes the progress in between, both run again under the child's row lock.
 */
export async function updateProgress<State extends AttemptState, Outcome extends { write?: ProgressWrite }>(
  { pool, dependencies: { catalogCache } }: TokenContext,
  { entityName, readState, computeOutcome }: ProgressUpdate<State, Outcome>,
): Promise<Outcome> {
  async function readScope(database: Database, catalog: Catalog) {
    const session = requireAuthenticated(await readState(database, catalog));
    return { ...session, catalog, state: requireFound(session.state, entityName) };
  }

  /** Returns undefined after a conflict. */
  async function applyUpdate(database: Database, scope: UpdateScope<State>) {
    const outcome = computeOutcome(scope);
    const isApplied =
      !outcome.write || (await writeProgress(database, outcome.write).catch(rethrowConcurrentDeletion));
    return isApplied ? outcome : undefined;
  }

  const scope = await readScope(pool, catalogCache.getCachedCatalog());
  const outcome = scope.catalogVersion === scope.catalog.version && (await applyUpdate(pool, scope));
  if (outcome) return outcome;

  // Loaded before the transaction, because a load needs a second connection.
  const catalog = await catalogCache.getCatalog(scope.catalogVersion);
  return runInTransaction(pool, async (transaction) => {
    await lockChild(transaction, scope.familyId, scope.state.childId);
    return requireFound(await applyUpdate(transaction, await readScope(transaction, catalog)), entityName);
  });
}
