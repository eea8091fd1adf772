import { getCyclicItem, getSeededInteger } from './random';

export interface DemoNote {
  clientName: string;
  employeeName: string;
  ageHours: number;
  text: string;
}

/** The notes behind the open alerts. */
export const RECENT_NOTES: DemoNote[] = [
  {
    clientName: 'Eleanor Vance',
    employeeName: 'Grace Kim',
    ageHours: 2,
    text: 'Anticoagulation visit. Mrs. Vance is alert and oriented, lungs clear, no edema. BP 88/54 seated, HR 96, RR 18, T 97.9, SpO2 96%. INR 2.6 on warfarin. Filled the pill planner. She mentioned that she slid off the bed early this morning and got up alone. Small bruise on the left hip, pain 2/10. Dr. Patel notified and will see her today. Taught rising slowly, and she demonstrated it. Recheck tomorrow.',
  },
  {
    clientName: 'Frank Delgado',
    employeeName: 'Hannah Schultz',
    ageHours: 6,
    text: 'Diabetes visit. Frank has been out of Lantus for two days. Alert, skin intact, denies nausea. Glucose 268, BP 134/80, HR 78, T 98.2. Called the pharmacy and Dr. Luna; delivery is today. Taught ordering refills a week ahead, and he repeated it back. Recheck tomorrow.',
  },
  {
    clientName: 'Frank Delgado',
    employeeName: 'Owen Pruitt',
    ageHours: 9,
    text: '8-10am. Frank was alert and said he is out of Lantus. Called nurse Hannah at 8:30. Helped with shower and made breakfast. He ate all of it and drank 10 oz. Reminded him to check his feet. Back tomorrow.',
  },
  {
    clientName: 'Walter Okafor',
    employeeName: 'Luis Ortega',
    ageHours: 20,
    text: 'BP 138/84, pulse 78, temp 98.9°F, SpO2 96%. Alert and oriented. Left heel wound looks a little bigger with scant drainage. Cleansed with saline and applied a foam dressing. Tolerated well. Heel offloaded on a pillow. Will continue to monitor.',
  },
  {
    clientName: 'Ruth Castillo',
    employeeName: 'Tanya Brooks',
    ageHours: 26,
    text: '9-11am. Ms. Ruth was awake and cheerful. Helped with shower, lotion, dressed her. The sore on her shin is red and hot with yellow drainage. Called nurse Grace at 9:40. She ate all her oatmeal and drank 12 oz. Phone in reach. Back tomorrow.',
  },
  {
    clientName: 'Mabel Thornton',
    employeeName: 'Grace Kim',
    ageHours: 30,
    text: 'Alert, denies pain. VSS. Filled pill planner and reviewed diet. Continue POC.',
  },
  ...[50, 98].map((ageHours) => ({
    clientName: 'Samuel Reyes',
    employeeName: 'Keisha Grant',
    ageHours,
    text: '1-4pm. Mr. Reyes was alert and in good spirits, skin clear. Helped with shower, shaved him, changed linens. He ate half of his lunch and drank 2 glasses of water. Reminded him to use the walker. Back in 2 days.',
  })),
];

/** Earlier events, whose alerts the DON has acknowledged. */
export const PAST_EVENTS = [
  {
    sentence: 'Reports a fall in the kitchen last night, no injury.',
    actionTaken: 'Physician notified. PT evaluation and home safety check ordered.',
  },
  {
    sentence: 'Went to the ER on Sunday for vomiting and came home that night.',
    actionTaken: 'Requested the ER records and added a visit this week.',
  },
  {
    sentence: 'Tripped on a rug and fell yesterday.',
    actionTaken: 'Incident report filed. Family removed the rugs.',
  },
  {
    sentence: 'Had chest tightness after breakfast.',
    actionTaken: 'Cardiology saw the client the same day.',
  },
];

const FINDINGS = [
  'Alert and oriented, lungs clear, no edema.',
  'Awake and calm, skin intact, appetite good.',
  'Oriented x3, gait steady with walker, denies pain.',
];
const CARE = [
  'Filled the pill planner and checked each bottle.',
  'Inspected both feet and applied lotion.',
  'Drew labs and reconciled medications.',
  'Flushed the catheter and replaced the leg bag.',
];
const TEACHING = [
  'Taught daily weights, and the client demonstrated the log.',
  'Reviewed low-sodium meals; the client named three.',
  'Reviewed safe transfers. Tolerated well.',
  'Taught the new inhaler, return demo correct.',
  'The client said it went smoothly.',
];
const PLANS = ['Next visit in one week.', 'Recheck in 3 days.'];

/** A passing note that differs by `index`. */
export function composeRoutineNote(index: number): string {
  const getReading = (name: string, min: number, max: number): number =>
    getSeededInteger(`${name} ${index}`, min, max);
  const vitals = `BP ${getReading('systolic', 112, 146)}/${getReading('diastolic', 64, 88)}, HR ${getReading('pulse', 62, 90)}, RR ${getReading('respirations', 14, 20)}, SpO2 ${getReading('oxygen', 94, 99)}%.`;
  return [
    vitals,
    ...[FINDINGS, CARE, TEACHING, PLANS].map((sentences) => getCyclicItem(sentences, index)),
  ].join(' ');
}
