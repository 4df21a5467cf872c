import { z } from 'zod';

import { leafDetailsSchema } from '@/domain/leaves/leaf-fields';
import { moneySchema } from '@/domain/money';
import { dateValueSchema } from '@/domain/time/date-value';
import { noticeSchema } from '@/domain/updates/notice';

export const MAX_TITLE_LENGTH = 80;

const fieldValueSchema = z.union([dateValueSchema, moneySchema, z.string(), z.number()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

const uncertainFieldSchema = z.object({
  /** A key of the leaf's `fields`. */
  fieldName: z.string(),
  /** The recognised phrase that the value came from. */
  sourceText: z.string().nullable(),
  /** Other plausible values, of the same type as the field. */
  alternatives: z.array(fieldValueSchema),
});
export type UncertainField = z.infer<typeof uncertainFieldSchema>;

export const leafContentSchema = z
  .object({
    title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
    uncertainFields: z.array(uncertainFieldSchema),
  })
  .and(leafDetailsSchema);
/** The part of a leaf that the user can edit. */
export type LeafContent = z.infer<typeof leafContentSchema>;

export const editedContentSchema = leafContentSchema.and(
  z.object({ editedFields: z.array(z.string()) }),
);
/** Content with the names of the fields, or "title", that the user changed. */
export type EditedContent = z.infer<typeof editedContentSchema>;

export const draftSchema = leafContentSchema.and(
  z.object({
    isSensitive: z.boolean(),
    /** True when the image itself is shown for admission, such as a boarding pass. */
    isTicket: z.boolean(),
    /** By field name or "title", up to three other values from the screenshot, best first. */
    suggestions: z.record(z.string(), z.array(fieldValueSchema)).default({}),
    /** What the screenshot states about an earlier plan, such as a delay. */
    notice: noticeSchema.optional(),
    /** The end of the day on which the captured message was sent, when that is an earlier day. */
    sentAt: z.number().optional(),
    /** The stored screenshots that this one continues. The draft was read from all of them. */
    continuedImagePaths: z.array(z.string()).optional(),
    /** What the user entered under other kinds during review. */
    otherKindContents: z.array(editedContentSchema).optional(),
  }),
);
/** The output of extraction: a leaf that is not saved yet. */
export type Draft = z.infer<typeof draftSchema>;
