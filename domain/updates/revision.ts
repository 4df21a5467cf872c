import { z } from 'zod';

import { leafContentSchema } from '@/domain/leaves/draft';
import { noticeSchema } from '@/domain/updates/notice';

export const revisionSchema = z.object({
  /** True when the user entered it. */
  isEdit: z.boolean().default(false),
  /** The screenshot that stated it. For an edit, the one under review, or else the leaf's first. */
  imagePath: z.string(),
  /** The time of the capture or the edit. */
  statedAt: z.number(),
  /** See `Draft.sentAt`. */
  sentAt: z.number().nullable().default(null),
  content: leafContentSchema,
  /**
   * Null for the leaf's own screenshot. For an edit, or the screenshot of another passenger or leg,
   * the only values of `content` that count: field names, "title" or "uncertainFields".
   */
  fieldNames: z.array(z.string()).nullable().default(null),
  notice: noticeSchema.nullable().default(null),
  /** The other screenshots that were read as one with it. It replaces their revisions. */
  continuedImagePaths: z.array(z.string()).default([]),
});
/** One statement about a leaf. The leaf's content follows from its revisions: see `resolveRevisions`. */
export type Revision = z.infer<typeof revisionSchema>;

export function createRevision(values: z.input<typeof revisionSchema>): Revision {
  return revisionSchema.parse(values);
}

/** Returns the revisions that no continuation has replaced, from the oldest statement to the newest. */
export function sortRevisions(revisions: readonly Revision[]): Revision[] {
  const continuedPaths = revisions.flatMap(({ continuedImagePaths }) => continuedImagePaths);
  const notices = revisions.filter(({ isEdit, notice }) => !isEdit && notice !== null);

  // An old message that is captured late goes before the notices that were sent after it.
  function getSortTime({ statedAt, sentAt }: Revision): number {
    const laterNotices = notices.filter(
      (other) => sentAt !== null && (other.sentAt ?? other.statedAt) > sentAt,
    );
    return Math.min(statedAt, ...laterNotices.map((other) => other.statedAt - 1));
  }

  return revisions
    .filter(({ isEdit, imagePath }) => isEdit || !continuedPaths.includes(imagePath))
    .sort((first, second) => getSortTime(first) - getSortTime(second));
}
