import { z } from 'zod';

import { editedContentSchema, leafContentSchema } from '@/domain/leaves/draft';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { dateValueSchema } from '@/domain/time/date-value';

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

const mergeableValueSchema = z.union([dateValueSchema, z.string()]);
export type MergeableValue = z.infer<typeof mergeableValueSchema>;

const fieldChangeSchema = z.object({
  fieldName: z.string(),
  previousValue: mergeableValueSchema.nullable(),
  value: mergeableValueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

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
  /** The stored `dueAt` that the leaf had when it was added to the calendar. */
  calendarEntryStartAt: optionalTimestamp,
  /** Detection and the user can set it. Only the user clears it. */
  isSensitive: z.boolean(),
  /** Replaces the title of a sensitive leaf in lists. */
  visibleLabel: z.string().nullable(),
  /** Field names, or "title", that the user changed. Later screenshots do not overwrite them. */
  editedFields: z.array(z.string()),
  /** Its content under each former kind, oldest first. Returning to a kind restores it. */
  otherKindContents: z.array(editedContentSchema).default([]),
  /** By field name, the capture time of the screenshot that set it, when not `capturedAt`. */
  fieldCapturedAt: z.record(z.string(), z.number()),
  /** What the most recently merged screenshot changed. */
  lastUpdate: z.object({ capturedAt: z.number(), changes: z.array(fieldChangeSchema) }).nullable(),
});

export const leafSchema = leafContentSchema.and(leafMetadataSchema);
export type Leaf = z.infer<typeof leafSchema>;
export type LeafOfKind<Kind extends LeafKind> = Extract<Leaf, { kind: Kind }>;
