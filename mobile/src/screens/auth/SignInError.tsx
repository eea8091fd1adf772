import type { ReactNode } from 'react';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { ApiError } from '../../services/api-client';

const HINTS_BY_CODE: Record<string, string> = {
  sign_in_failed: 'Check your email and password, then try again.',
  wrong_code: 'That code isn’t right. Use the one in the newest email.',
  challenge_expired: 'This code is no longer valid. Go back and sign in again.',
  quick_sign_in_ended: 'Quick sign-in has ended on this phone. Use your password.',
  no_agency: 'This account isn’t part of an active agency.',
};

export function SignInError({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  const hint = error instanceof ApiError ? HINTS_BY_CODE[error.code] : undefined;
  return hint ? (
    <NoticeBanner title={error.message} message={hint} />
  ) : (
    <NoticeBanner message={error.message} />
  );
}
