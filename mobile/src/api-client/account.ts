import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import type { RouteBody, User } from '@zoji/core/contract';

import { updateSessionUser } from '@/services/session';

import type { ApiError } from './api-error';
import { useApi } from './provider';
import { isAccountQuery } from './query-scopes';

export function useUpdateProfile(): UseMutationResult<User, ApiError, RouteBody<'PATCH /me'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request('PATCH /me', { body }),
    onSuccess: (user) => {
      // Live bookings hold copies of the profile.
      void queryClient.invalidateQueries({ predicate: isAccountQuery });
      return updateSessionUser(user);
    },
  });
}

/** Unlike those passed to `mutate`, `callbacks` also run after the screen has been closed. */
export function useDeleteAccount(
  callbacks: Pick<UseMutationOptions<void>, 'onSuccess' | 'onError'>,
): UseMutationResult<void, ApiError, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.request('DELETE /me'), ...callbacks });
}
