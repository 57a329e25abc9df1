import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteBody, RouteReply } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { useApi } from './provider';

type AuthMutation<Route extends 'POST /auth/otp' | 'POST /auth/verify'> = UseMutationResult<
  RouteReply<Route>,
  ApiError,
  RouteBody<Route>
>;

export const authKeys = { sendCode: ['auth', 'send-code'], verifyCode: ['auth', 'verify-code'] };

export function useSendCode(): AuthMutation<'POST /auth/otp'> {
  const api = useApi();
  return useMutation({
    mutationKey: authKeys.sendCode,
    mutationFn: (body) => api.request('POST /auth/otp', { body }),
  });
}

export function useVerifyCode(): AuthMutation<'POST /auth/verify'> {
  const api = useApi();
  return useMutation({
    mutationKey: authKeys.verifyCode,
    mutationFn: (body) => api.request('POST /auth/verify', { body }),
  });
}
