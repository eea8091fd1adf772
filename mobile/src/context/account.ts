import type { CurrentAccount } from '@hearthline/contracts/auth/schemas';
import { getInstantDate, toOffsetInstant } from '@hearthline/contracts/calendar';
import { hasPermission, type Permission } from '@hearthline/contracts/permissions';
import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from './use-required-context';

const MINUTE_MS = 60_000;
const CLOCK_CHECK_INTERVAL_MS = 15_000;

export const AccountContext = createContext<CurrentAccount | null>(null);

/** The signed-in user and agency, kept current while the app is open. */
export function useAccount(): CurrentAccount {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useAccount().user, permission);
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(utcOffsetMinutes: number): string {
  return toOffsetInstant(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS, utcOffsetMinutes);
}

/** The current minute, as an instant with the agency's offset. */
export function useAgencyNow(): string {
  const { utcOffsetMinutes } = useAccount();
  return useSyncExternalStore(subscribeToClock, () => getCurrentMinute(utcOffsetMinutes));
}

export function useAgencyToday(): string {
  const { utcOffsetMinutes } = useAccount();
  return useSyncExternalStore(subscribeToClock, () =>
    getInstantDate(getCurrentMinute(utcOffsetMinutes)),
  );
}
