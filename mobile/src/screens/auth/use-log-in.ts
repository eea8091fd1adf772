import { authRoutes } from '@hearthline/contracts/auth/routes';
import type { LoginBody } from '@hearthline/contracts/auth/schemas';
import type { Href } from 'expo-router';
import { useApiMutation, type ApiMutation } from '../../hooks/api';
import { playResultHaptic } from '../../services/haptics';

/** Checks the password, then opens the code screen with `navigate`. The caller shows `error`. */
export function useLogIn(navigate: (href: Href) => void): ApiMutation<LoginBody> {
  const mutation = useApiMutation(authRoutes.logIn, {
    onSuccess: ({ challengeId, mfaEnrolled }, { body }) =>
      navigate({
        pathname: '/sign-in-code',
        params: { challengeId, email: body.email, step: mfaEnrolled ? 'verify' : 'enroll' },
      }),
    onError: () => playResultHaptic('error'),
  });
  return { ...mutation, submit: (body) => mutation.submit({ body }) };
}
