export const examples = {
  'PATCH /agency/exception-thresholds': () => ({ body: { lateClockInMinutes: 15 } }),
};
