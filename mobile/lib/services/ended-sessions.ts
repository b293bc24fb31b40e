import { ApiError, type ApiClient } from '../api';
import { createSerialExecutor } from '../scheduling';
import { readJsonEntries, removeKeys, writeJson, type KeyValueStorage } from '../storage/key-value-storage';

const KEY_PREFIX = 'ended-session/';

interface EndedSession {
  token: string;
  familyId: string;
}

interface EndedSessionsOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  /** Whether the device holds unsent results of a family that is not signed in. */
  hasOrphanedItems(familyId: string): boolean;
  onAccountDeleted(familyId: string): Promise<void>;
}

/**
 * Keeps the token of an ended session until the server has revoked it. While unsent results remain, the
 * revoked token is also the only way to learn that their account was deleted.
 */
export function createEndedSessions({
  api,
  storage,
  hasOrphanedItems,
  onAccountDeleted,
}: EndedSessionsOptions) {
  const runSerially = createSerialExecutor();

  async function revokeSession(key: string, { token, familyId }: EndedSession): Promise<void> {
    try {
      await api.revokeToken(token);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unauthenticated')) return;
      if (error.reason === 'accountDeleted') await onAccountDeleted(familyId);
    }
    if (!hasOrphanedItems(familyId)) await removeKeys(storage, [key]);
  }

  return {
    addSession: (session: EndedSession) =>
      runSerially(() => writeJson(storage, KEY_PREFIX + session.token.slice(0, 8), session)),
    revokeSessions: () =>
      runSerially(() => readJsonEntries<EndedSession>(storage, KEY_PREFIX)).then((entries) =>
        Promise.all(entries.map((entry) => revokeSession(...entry))),
      ),
  };
}
