export interface DemoMessage {
  minutesAgo: number;
  /** A seeded user's first name. */
  sender: string;
  body?: string;
  stat?: boolean;
  fileName?: string;
}

export interface DemoConversation {
  /** Without a name, the conversation is direct. */
  name?: string;
  members: [creator: string, ...others: string[]];
  messages: DemoMessage[];
  /** How many of the latest messages a member has not read. The others have read everything. */
  unreadCounts?: Record<string, number>;
}

const DAY_MINUTES = 24 * 60;

export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    name: 'Clinical On-Call',
    members: ['Priya', 'Dana', 'Marcus', 'Grace', 'Luis', 'Tanya'],
    unreadCounts: { Dana: 3, Marcus: 3, Tanya: 3 },
    messages: [
      {
        minutesAgo: DAY_MINUTES + 40,
        sender: 'Luis',
        body: 'Mr. Okafor’s heel looks better today.',
      },
      {
        minutesAgo: DAY_MINUTES + 31,
        sender: 'Priya',
        body: 'Good. Please chart the measurements.',
      },
      { minutesAgo: DAY_MINUTES + 12, sender: 'Dana', body: 'His son called to thank you both.' },
      {
        minutesAgo: 29,
        sender: 'Priya',
        stat: true,
        body: 'Mrs. Vance fell at home. She takes warfarin. EMS is on the way. Who can reach her daughter?',
      },
      {
        minutesAgo: 18,
        sender: 'Grace',
        body: 'Today’s dose not taken yet.',
        fileName: 'Photo.png',
      },
      { minutesAgo: 17, sender: 'Grace', fileName: 'Medication list.pdf' },
    ],
  },
  {
    members: ['Marcus', 'Dana'],
    unreadCounts: { Dana: 1 },
    messages: [
      { minutesAgo: 95, sender: 'Dana', body: 'How does the weekend look?' },
      { minutesAgo: 88, sender: 'Marcus', body: 'Three open on Saturday. Jo is calling around.' },
      { minutesAgo: 3, sender: 'Marcus', stat: true, body: 'No one for Mr. Delgado yet.' },
    ],
  },
  {
    name: 'Scheduling',
    members: ['Marcus', 'Dana', 'Jo'],
    unreadCounts: { Dana: 2 },
    messages: [
      { minutesAgo: DAY_MINUTES, sender: 'Jo', body: 'Next week’s schedule is posted.' },
      { minutesAgo: 75, sender: 'Marcus', body: 'Nora is out sick through the weekend.' },
      { minutesAgo: 71, sender: 'Dana', body: 'Thanks for the heads-up.' },
      { minutesAgo: 70, sender: 'Dana', body: 'Offer her visits to people under 32 hours first.' },
      { minutesAgo: 11, sender: 'Jo', body: 'Will do.' },
      { minutesAgo: 10, sender: 'Jo', body: 'Two aides can take Saturday.' },
    ],
  },
  {
    members: ['Dana', 'Tanya'],
    unreadCounts: { Dana: 1 },
    messages: [
      { minutesAgo: 84, sender: 'Dana', body: 'Everything okay? I saw the late clock-in.' },
      { minutesAgo: 75, sender: 'Tanya', body: 'Sorry, I-35 was down to one lane.' },
    ],
  },
  {
    members: ['Dana', 'Priya'],
    messages: [
      { minutesAgo: 118, sender: 'Priya', body: 'A few visit notes scored low this week.' },
      { minutesAgo: 109, sender: 'Dana', body: 'Let’s review them together.' },
    ],
  },
  {
    members: ['Priya', 'Grace'],
    unreadCounts: { Grace: 1 },
    messages: [
      {
        minutesAgo: 140,
        sender: 'Grace',
        body: 'Leaving Mrs. Castillo’s now. Vitals were stable.',
      },
      { minutesAgo: 8, sender: 'Priya', stat: true, body: 'Call me as soon as EMS leaves.' },
    ],
  },
  {
    name: 'Office Team',
    members: ['Dana', 'Marcus', 'Priya', 'Jo', 'Grace'],
    messages: [
      { minutesAgo: DAY_MINUTES + 90, sender: 'Priya', body: 'Who has the phone this month?' },
      { minutesAgo: DAY_MINUTES + 20, sender: 'Marcus', fileName: 'On-call rotation.pdf' },
    ],
  },
  {
    members: ['Dana', 'Luis'],
    messages: [
      { minutesAgo: DAY_MINUTES + 130, sender: 'Dana', body: 'Have you booked your CPR renewal?' },
      { minutesAgo: DAY_MINUTES + 60, sender: 'Luis', body: 'My CPR class is on Tuesday.' },
    ],
  },
  {
    members: ['Keisha', 'Dana'],
    messages: [
      { minutesAgo: 3 * DAY_MINUTES + 45, sender: 'Keisha', body: 'Could I take next Friday off?' },
      { minutesAgo: 3 * DAY_MINUTES, sender: 'Dana', body: 'Approved. Enjoy the trip.' },
    ],
  },
];
