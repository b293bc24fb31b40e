import type { Child } from '@sunbula/core';
import { createContext, useContext } from 'react';

export const ActiveChildContext = createContext<Child | null>(null);

export function useActiveChild(): Child {
  const child = useContext(ActiveChildContext);
  if (!child) throw new Error('useActiveChild requires an ActiveChildProvider');
  return child;
}
