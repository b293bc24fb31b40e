import type { SignInRequest } from '@sunbula/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../create-id';
import { useServices } from '../services/context';

export function useRequestResetCode() {
  const { api } = useServices();
  const [id, setId] = useState(createId);
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/reset', { email, id }),
    onSuccess: () => setId(createId()),
  });
}

export function useConfirmReset() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: SignInRequest & { code: string }) => api.post('/auth/reset/confirm', request),
  });
}
