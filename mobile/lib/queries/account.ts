import type { Session, SignInRequest, SignUpRequest } from '@sunbula/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { isRefusal, type ApiError } from '../api';
import { useServices } from '../services/context';

export function useSignIn() {
  const { api, startSession } = useServices();
  return useMutation({
    mutationFn: (request: SignInRequest) => api.post<Session>('/auth/signin', request).then(startSession),
  });
}

export function useSignUp() {
  const { api, startSession } = useServices();
  const hasUnansweredRequest = useRef(false);

  /** An earlier request whose response was lost may have created the account. */
  function recoverSession(request: SignUpRequest, error: ApiError): Promise<Session> {
    hasUnansweredRequest.current ||= !isRefusal(error);
    if (error.code !== 'emailTaken' || !hasUnansweredRequest.current) throw error;
    return api.post<Session>('/auth/signin', request).catch((signInError: ApiError) => {
      throw signInError.code === 'invalidCredentials' ? error : signInError;
    });
  }

  return useMutation({
    mutationFn: (request: SignUpRequest) =>
      api
        .post<Session>('/auth/signup', request)
        .catch((error: ApiError) => recoverSession(request, error))
        .then(startSession),
  });
}

export function useSignOut() {
  const { endSession } = useServices();
  return useMutation({ mutationFn: () => endSession() });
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
