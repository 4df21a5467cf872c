import { z } from 'zod';

import type { LeafKind } from '@/domain/leaves/leaf-fields';

/** The kinds of leaf that can be in a group. */
export const TRIP_GROUP_KINDS: readonly LeafKind[] = ['trip', 'event', 'place'];

export const tripGroupSchema = z.object({
  id: z.string(),
  /** Null while its legs give its name. Set by the user, or when a leg that gave the name leaves. */
  name: z.string().nullable(),
});
/** One whole trip: its legs, stays, car hire, events and places. */
export type TripGroup = z.infer<typeof tripGroupSchema>;
