import { addCalendarDays } from '@hearthline/contracts/calendar';
import type { UserContext } from '@hearthline/server/infrastructure/context';
import { getZonedInstant } from '@hearthline/server/infrastructure/time-zones';

/** The context during office hours, `dayCount` days ago. */
export function backdateContext(context: UserContext, dayCount: number): UserContext {
  const today = addCalendarDays(context.today, -dayCount);
  const minuteOfDay = 9 * 60 + ((dayCount * 37) % (8 * 60));
  return { ...context, today, now: getZonedInstant(today, minuteOfDay, context.agency.timezone) };
}
