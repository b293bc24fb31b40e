import type { Family, Language } from '@sunbula/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hashPin } from '../pin/pin-hash';
import { useServices } from '../services/context';
import { useLanguage } from '../store/preferences';
import { useSession } from '../store/session';
import { useSyncStatus } from '../sync/hooks';
import { refetchDashboards } from './dashboard';

/** Updates the session's family, whose PIN another device may have changed. */
export function useFamilyRefresh(): void {
  const { refreshFamily } = useServices();
  useQuery({
    queryKey: ['family'],
    queryFn: () => refreshFamily().then(() => null),
    meta: { isPersisted: false },
  });
}

/** Also ends a lock. `onSaved` runs with the session's update, so that both take one render. */
export function useUpdatePin(onSaved: () => void) {
  const { api, pinLock, session } = useServices();
  return useMutation({
    async mutationFn({ pin, password }: { pin: string; password: string }) {
      const family = await api.put<Family>('/family/pin', { pinHash: await hashPin(pin), password });
      await pinLock.resetAttempts(family.id);
      session.getState().setFamily(family);
      onSaved();
    },
  });
}

/** Makes the interface language the family's language, at once or on reconnect. */
export function useFamilyLanguageSync(): void {
  const { api, queryClient, session } = useServices();
  const language = useLanguage();
  const familyLanguage = useSession(({ family }) => family?.language ?? language);
  const { isOnline } = useSyncStatus();
  const { mutate: updateLanguage } = useMutation({
    scope: { id: 'family-language' },
    mutationFn: (newLanguage: Language) => api.patch<Family>('/family', { language: newLanguage }),
    onSuccess(family) {
      session.getState().setFamily(family);
      void refetchDashboards(queryClient);
    },
  });
  useEffect(() => {
    if (isOnline && language !== familyLanguage) updateLanguage(language);
  }, [isOnline, language, familyLanguage, updateLanguage]);
}
