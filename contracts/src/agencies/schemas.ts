import { z } from 'zod';

export const agencySchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  timezone: z.string(),
});
export type Agency = z.infer<typeof agencySchema>;
