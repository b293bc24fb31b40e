import type { Family, Session } from '@sunbula/core';
import { createStore } from 'zustand/vanilla';
import { readJson, removeKeys, writeJson, type KeyValueStorage } from '../services/storage';

const SESSION_KEY = 'session';

export interface SessionState {
  token: string | null;
  family: Family | null;
  /** Not stored: siblings share the device, so every start opens the Profile picker. */
  activeChildId: string | null;
  selectChild(childId: string | null): void;
  /** Stores a newer copy of the signed-in family. */
  setFamily(family: Family): void;
}

export function createSessionStore(storage: KeyValueStorage) {
  const store = createStore<SessionState>((setState, getState) => ({
    token: null,
    family: null,
    activeChildId: null,
    selectChild: (activeChildId) => setState({ activeChildId }),
    setFamily(family) {
      const { token, family: currentFamily } = getState();
      if (family.id !== currentFamily?.id) return;
      setState({ family });
      void writeJson(storage, SESSION_KEY, { token, family });
    },
  }));

  return {
    ...store,
    async restoreSession(): Promise<void> {
      store.setState((await readJson<Session>(storage, SESSION_KEY)) ?? {});
    },
    async saveSession({ token, family }: Session): Promise<void> {
      await writeJson(storage, SESSION_KEY, { token, family });
      store.setState({ token, family, activeChildId: null });
    },
    clearSession(): Promise<void> {
      store.setState({ token: null, family: null, activeChildId: null });
      return removeKeys(storage, [SESSION_KEY]);
    },
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
