import type { PropsWithChildren, ReactNode } from 'react';

export function MessagingProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function useUnsentMessageCount(): number {
  return 0;
}
