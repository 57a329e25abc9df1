import { SECOND_MS, SIGN_IN_RESEND_SECONDS } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import { useState } from 'react';

import type { ApiError } from '@/api-client/api-error';
import { useSendCode, useVerifyCode } from '@/api-client/auth';
import { useSession } from '@/context/session-context';

type Profile = Pick<User, 'name' | 'dateOfBirth'>;

interface SignInState {
  step: 'phone' | 'code' | 'profile';
  /** The number that the last code went to, as E.164. */
  phone: string;
  /** Device time from which the server accepts another send. */
  resendAt: number;
  code: string;
  /** Kept so that it is not typed twice when the code expires during the profile step. */
  profile?: Profile;
}

export interface SignInFlow extends SignInState {
  isSending: boolean;
  sendError: ApiError | null;
  isVerifying: boolean;
  verifyError: ApiError | null;
  sendCode: (phone: string) => void;
  /** Continues with the code of an earlier send, after the server refused another. */
  enterExistingCode: () => void;
  changeNumber: () => void;
  submitCode: (code: string) => void;
  submitProfile: (profile: Profile) => void;
  clearVerifyError: () => void;
}

export function useSignInFlow(): SignInFlow {
  const { signIn } = useSession();
  const send = useSendCode();
  const verify = useVerifyCode();
  const [state, setState] = useState<SignInState>({
    step: 'phone',
    phone: '',
    resendAt: 0,
    code: '',
  });

  function updateState(changes: Partial<SignInState>): void {
    setState((current) => ({ ...current, ...changes }));
  }

  function openCodeStep(phone: string, resendAt: number): void {
    verify.reset();
    updateState({ step: 'code', phone, resendAt });
  }

  function sendCode(phone: string): void {
    if (send.isPending) return;
    if (phone === state.phone && Date.now() < state.resendAt) {
      openCodeStep(phone, state.resendAt);
      return;
    }
    send.mutate(
      { phone },
      { onSuccess: () => openCodeStep(phone, Date.now() + SIGN_IN_RESEND_SECONDS * SECOND_MS) },
    );
  }

  function enterExistingCode(): void {
    if (!send.isError) return;
    const retryAfterMs = (send.error.retryAfterSeconds ?? 0) * SECOND_MS;
    openCodeStep(send.variables.phone, Date.now() + retryAfterMs);
    send.reset();
  }

  function verifyCode(code: string, profile: Profile | undefined): void {
    if (verify.isPending) return;
    updateState({ code, profile });
    verify.mutate(
      { phone: state.phone, code, ...profile },
      {
        onSuccess: (session) => void signIn(session),
        onError: (error) => {
          if (error.code === 'profile_required') updateState({ step: 'profile' });
          if (error.code === 'wrong_code') updateState({ step: 'code' });
        },
      },
    );
  }

  return {
    ...state,
    isSending: send.isPending,
    sendError: send.error,
    isVerifying: verify.isPending || verify.isSuccess,
    verifyError: verify.error?.code === 'profile_required' ? null : verify.error,
    sendCode,
    enterExistingCode,
    changeNumber: () => updateState({ step: 'phone', profile: undefined }),
    submitCode: (code) => verifyCode(code, state.profile),
    submitProfile: (profile) => verifyCode(state.code, profile),
    clearVerifyError: verify.reset,
  };
}
