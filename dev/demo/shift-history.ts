import { addCalendarDays } from '@hearthline/contracts/calendar';
import type { Dependencies } from '@hearthline/server/infrastructure/dependencies';
import { sql } from 'kysely';
import { TEST_LOGINS } from './logins';
import { runAsUser } from './users';

const RESOLUTION_NOTES = {
  late_clock_in: 'Traffic on I-35. The client was called ahead.',
  missed_visit: 'The caregiver was sick. The family covered the visit.',
  overtime: 'Approved in advance.',
  gps_mismatch: 'Met the client at the pharmacy, as the care plan says.',
};

/** Resolves and processes everything before yesterday, as an office that keeps up would have. */
export function seedShiftHistory(dependencies: Dependencies): Promise<void> {
  return runAsUser(
    dependencies,
    TEST_LOGINS.admin,
    async ({ database, cipher, user, today, now }) => {
      const isOld = sql`start_date < ${addCalendarDays(today, -1)}`;
      const settledAt = sql`least(start_date + interval '1 day 9 hours', ${now}::timestamptz)`;
      for (const [type, note] of Object.entries(RESOLUTION_NOTES)) {
        await sql`
        update shift_exceptions
        set created_at = start_at, resolved_at = ${settledAt}, resolved_by = ${user.id},
          note = ${cipher.encryptText(note)}
        from shifts where shifts.id = shift_id and type = ${type} and ${isOld}
      `.execute(database);
      }
      await sql`update shifts set processed_at = ${settledAt} where status = 'completed' and ${isOld}`.execute(
        database,
      );
    },
  );
}
