import { z } from 'zod';

export const tripGroupSchema = z.object({
  id: z.string(),
  /** Null until the user names it. Screens then derive a name from its legs. */
  name: z.string().nullable(),
});
/** The legs of one journey and the places that the user added to it. */
export type TripGroup = z.infer<typeof tripGroupSchema>;
