import type { Family, Session, SessionEndReason } from '@sunbula/core';
import { createStore } from 'zustand/vanilla';
import { readJson, removeKeys, writeJson, type KeyValueStorage } from '../storage/key-value-storage';

const SESSION_KEY = 'session';

export type SessionNotice = SessionEndReason | 'childDeleted';

export interface SessionState {
  token: string | null;
  family: Family | null;
  /** Not stored: siblings share the device, so every start opens the Profile picker. */
  activeChildId: string | null;
  /** Why the app left a screen by itself. It lasts until a sign-in or the choice of a profile. */
  notice: SessionNotice | null;
  selectChild(childId: string | null): void;
  /** Stores a newer copy of the signed-in family. */
  setFamily(family: Family): void;
}

export function createSessionStore(storage: KeyValueStorage) {
  const readStoredSession = () => readJson<Session>(storage, SESSION_KEY);
  const store = createStore<SessionState>((setState, getState) => ({
    token: null,
    family: null,
    activeChildId: null,
    notice: null,
    selectChild: (activeChildId) => setState({ activeChildId, notice: null }),
    setFamily(family) {
      const { token, family: currentFamily } = getState();
      if (family.id !== currentFamily?.id) return;
      setState({ family });
      void readStoredSession().then((storedSession) => {
        // Browser tabs share the storage, where another one may have replaced the session.
        if (storedSession?.token === token && getState().token === token)
          return writeJson(storage, SESSION_KEY, { token, family });
      });
    },
  }));

  return {
    ...store,
    readStoredSession,
    async restoreSession(): Promise<void> {
      store.setState((await readStoredSession()) ?? {});
    },
    async saveSession({ token, family }: Session): Promise<void> {
      await writeJson(storage, SESSION_KEY, { token, family });
      store.setState({ token, family, activeChildId: null, notice: null });
    },
    clearSession(notice: SessionNotice | null): Promise<void> {
      store.setState({ token: null, family: null, activeChildId: null, notice });
      return removeKeys(storage, [SESSION_KEY]);
    },
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
