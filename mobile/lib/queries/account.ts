import type { Session, SignInRequest, SignUpRequest } from '@sunbula/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/context';
import { logFailure } from '../services/storage';

export function useSignIn() {
  const { api, startSession } = useServices();
  return useMutation({
    mutationFn: (request: SignInRequest) => api.post<Session>('/auth/signin', request).then(startSession),
  });
}

export function useSignUp() {
  const { api, startSession } = useServices();
  return useMutation({
    mutationFn: (request: SignUpRequest) => api.post<Session>('/auth/signup', request).then(startSession),
  });
}

/** Signs out on the device without waiting for the server, so it works offline. */
export function useSignOut() {
  const { api, endSession } = useServices();
  return useMutation({
    mutationFn() {
      api.post('/auth/signout').catch(logFailure('revoke the session token'));
      return endSession();
    },
  });
}

export function useDeleteAccount() {
  const { api, removeFamilyData, session } = useServices();
  return useMutation({
    async mutationFn(confirmation: { password: string }) {
      const familyId = session.getState().family?.id;
      await api.delete('/family', confirmation);
      if (familyId) await removeFamilyData(familyId);
    },
  });
}
