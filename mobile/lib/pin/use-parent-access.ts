import { createContext, useContext } from 'react';

interface ParentAccess {
  isUnlocked: boolean;
  unlockArea(): void;
}

export const ParentAccessContext = createContext<ParentAccess | null>(null);

export function useParentAccess(): ParentAccess {
  const access = useContext(ParentAccessContext);
  if (!access) throw new Error('useParentAccess requires a ParentAccessProvider');
  return access;
}
