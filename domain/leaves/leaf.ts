import { z } from 'zod';

import { editedContentSchema, leafContentSchema } from '@/domain/leaves/draft';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { revisionSchema } from '@/domain/updates/revision';

const leafScheduleSchema = z.object({
  /** A stored weekly event has that of its first occurrence. See `resolveOccurrence`. */
  dueAt: z.number().nullable(),
  /** Null when only the user can archive the leaf. */
  archiveAt: z.number().nullable(),
  archiveReason: z
    .enum([
      'manual',
      'completed',
      'cancelled',
      'outdated',
      'eventEnded',
      'tripEnded',
      'parcelDelivered',
      'codeExpired',
      'inactive',
    ])
    .nullable(),
});
export type LeafSchedule = z.infer<typeof leafScheduleSchema>;
export type ArchiveReason = NonNullable<LeafSchedule['archiveReason']>;

const optionalTimestamp = z.number().nullable().default(null);

/** Timestamps are milliseconds since the Unix epoch. */
const leafMetadataSchema = leafScheduleSchema.extend({
  id: z.string(),
  /** The recognised text of all its screenshots. */
  rawText: z.string(),
  /** Null places the leaf on the branch of its kind, or on the main branch. */
  branchId: z.string().nullable(),
  tripGroupId: z.string().nullable(),
  /** These three describe its first screenshot. */
  imagePath: z.string(),
  thumbnailPath: z.string(),
  capturedAt: z.number(),
  importedAt: z.number(),
  /** Starts the free access period. An update from a later screenshot renews it. */
  lastImportedAt: z.number(),
  lastOpenedAt: z.number(),
  manuallyArchivedAt: z.number().nullable(),
  /** When the user marked a deadline as done. */
  completedAt: optionalTimestamp,
  /** When a later screenshot cancelled it. */
  cancelledAt: optionalTimestamp,
  /** When a bulk import archived it. See `archiveIfOutdated`. */
  outdatedAt: optionalTimestamp,
  restoredAt: z.number().nullable(),
  /** When the reminder that the user set fires. */
  customReminderAt: optionalTimestamp,
  /** Exempts the leaf from the inactivity timeout. */
  isAutoArchiveDisabled: z.boolean().default(false),
  /** False from an automatic or bulk import until the user opens or keeps the leaf. */
  isReviewed: z.boolean().default(true),
  /** How often text recognition has failed on its image. A success resets it to 0. */
  recognitionFailureCount: z.number().default(0),
  /** The stored `dueAt` that the leaf had when it was added to the calendar. */
  calendarEntryStartAt: optionalTimestamp,
  /** The time and place that it had then. See `isCalendarEntryOutdated`. */
  calendarEntryJson: z.string().nullable().default(null),
  /** Detection and the user can set it. Only the user clears it. */
  isSensitive: z.boolean(),
  /** Replaces the title of a sensitive leaf in lists. */
  visibleLabel: z.string().nullable(),
  /** Field names, or "title", that the user changed. */
  editedFields: z.array(z.string()),
  /** Its content under each former kind, oldest first. Returning to a kind restores it. */
  otherKindContents: z.array(editedContentSchema).default([]),
  /** Each screenshot and edit that made its content, in the order received. See `listRevisions`. */
  revisions: z.array(revisionSchema).default([]),
  /** Leaves that may be the same plan, until the user answers. Each of them lists this one too. */
  similarLeafIds: z.array(z.string()).default([]),
  /** The start of a ticket window that was open when the trip was delayed. */
  ticketOpenedAt: optionalTimestamp,
});

export const leafSchema = leafContentSchema.and(leafMetadataSchema);
export type Leaf = z.infer<typeof leafSchema>;
export type LeafOfKind<Kind extends LeafKind> = Extract<Leaf, { kind: Kind }>;
