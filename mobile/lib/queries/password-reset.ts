import type { SignInRequest } from '@sunbula/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/context';

export function useRequestResetCode() {
  const { api } = useServices();
  return useMutation({ mutationFn: (email: string) => api.post('/auth/reset', { email }) });
}

export function useConfirmReset() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: SignInRequest & { code: string }) => api.post('/auth/reset/confirm', request),
  });
}
