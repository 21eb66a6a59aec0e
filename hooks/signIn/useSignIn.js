import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { requestSignInCode, signInWithToken, verifySignInCode } from '../../services/auth';
import { describeSignInError } from '../../utils/signInErrors';
import { useRuntime } from '../useRuntime';

function useSignInStep(mutationFn, onSuccess) {
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn,
    onSuccess,
    networkMode: 'always',
  });
  return {
    submit: (input) => !isPending && mutate(input),
    isPending,
    errorMessage: error ? describeSignInError(error) : null,
    clearError: () => error && reset(),
  };
}

export function useRequestCode(onSent) {
  const { backend } = useRuntime();
  return useSignInStep(
    (emailOrPhone) => requestSignInCode(backend, emailOrPhone),
    (_, emailOrPhone) => onSent(emailOrPhone),
  );
}

export function useVerifyCode(emailOrPhone) {
  const { backend } = useRuntime();
  // A code works once, so a retry after a failed token exchange reuses the token.
  const token = useRef(null);
  return useSignInStep(async (code) => {
    token.current ??= await verifySignInCode(backend, emailOrPhone, code);
    await signInWithToken(backend, token.current);
  });
}
