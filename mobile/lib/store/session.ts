import { useStore } from 'zustand';
import { useServices } from '../services/context';
import type { SessionState } from './session-store';

export function useSession<Selection>(selector: (session: SessionState) => Selection): Selection {
  return useStore(useServices().session, selector);
}
