import type { EmployeeRecord } from '@hearthline/contracts/sync/records';
import { DEMO_AIDES, DEMO_CLIENTS, DEMO_NURSES, type DemoClient } from './people';
import { getCyclicItem } from './random';

const NURSING_CLIENT_COUNT = 9;
const MAX_WEEKLY_HOURS = 32;
const AIDE_START_HOURS = [8, 9, 13, 7, 10, 14, 9.5, 16, 8.5, 11, 17, 12, 10.5, 18, 22];
const AIDE_DURATION_HOURS = [4, 3, 6, 4, 5, 3, 4];
const PAYER_NAMES = [
  'Private pay',
  'Medicaid STAR+PLUS',
  'Private pay',
  'Long-term care insurance',
  'Private pay',
  'Medicaid STAR+PLUS',
  'Veterans Affairs',
];

interface CarePlan {
  id: string;
  client: DemoClient;
  payerName: string;
  startHour: number;
  endHour: number;
  hourlyRateCents: number;
  /** 0 is Sunday. */
  weekdays: number[];
  candidates: EmployeeRecord[];
}

export interface WeeklyVisit extends CarePlan {
  weekday: number;
  employee: EmployeeRecord | undefined;
}

function listCarePlans(client: DemoClient, index: number): CarePlan[] {
  const startHour = getCyclicItem(AIDE_START_HOURS, index);
  const aidePlan: CarePlan = {
    id: `A${index}`,
    client,
    payerName: getCyclicItem(PAYER_NAMES, index),
    startHour,
    endHour: startHour + (startHour === 22 ? 8 : getCyclicItem(AIDE_DURATION_HOURS, index)),
    hourlyRateCents: getCyclicItem([3400, 2950, 3650, 3500], index),
    weekdays: index % 8 === 7 ? [1, 2, 3, 4, 5] : [1, 2, 3, 4, 5, 6, 0],
    candidates: DEMO_AIDES,
  };
  if (index >= NURSING_CLIENT_COUNT) return [aidePlan];

  const nursingPlan = {
    ...aidePlan,
    id: `N${index}`,
    startHour: 8 + index,
    endHour: 9 + index,
    hourlyRateCents: 9500,
    weekdays: [1, 2, 3, 4, 5],
    candidates: [getCyclicItem(DEMO_NURSES, index)],
  };
  return [aidePlan, nursingPlan];
}

function canTakeVisit(ownVisits: WeeklyVisit[], plan: CarePlan, weekday: number): boolean {
  const weeklyHours = [...ownVisits, plan].reduce(
    (sum, visit) => sum + visit.endHour - visit.startHour,
    0,
  );
  const hasConflict = ownVisits.some((visit) => {
    // Nights and days go to different people, so a night never runs into a morning.
    if (visit.endHour > 24 !== plan.endHour > 24) return true;
    return (
      visit.weekday === weekday &&
      visit.startHour <= plan.endHour &&
      plan.startHour <= visit.endHour
    );
  });
  return weeklyHours <= MAX_WEEKLY_HOURS && !hasConflict;
}

function assignWeeklyVisits(): WeeklyVisit[] {
  const visits: WeeklyVisit[] = [];
  for (const plan of DEMO_CLIENTS.flatMap(listCarePlans)) {
    for (const weekday of plan.weekdays) {
      const employee = plan.candidates.find((candidate) =>
        canTakeVisit(
          visits.filter((visit) => visit.employee === candidate),
          plan,
          weekday,
        ),
      );
      visits.push({ ...plan, weekday, employee });
    }
  }
  return visits;
}

/** The demo agency's standing schedule, which repeats every week. */
export const WEEKLY_VISITS = assignWeeklyVisits();
