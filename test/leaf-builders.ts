import { draftSchema, type Draft, type UncertainField } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { createLeaf } from '@/domain/leaves/leaf-creation';
import type { LeafFields, LeafKind } from '@/domain/leaves/leaf-fields';
import { redactLeaf, type LeafSummary } from '@/domain/leaves/leaf-summary';
import { computeLeafSchedule } from '@/domain/leaves/lifecycle';
import type { DateValue } from '@/domain/time/date-value';

/** The test clock's initial reading: Wednesday 10 March 2027, 10:00 in New York. */
export const TEST_TIME = {
  now: Date.parse('2027-03-10T15:00:00Z'),
  timeZone: 'America/New_York',
  locale: 'en-US',
};

export type DraftOptions = {
  [Kind in LeafKind]: { kind: Kind; fields?: Partial<LeafFields<Kind>> };
}[LeafKind] & {
  title?: string;
  uncertainFields?: UncertainField[];
  isSensitive?: boolean;
  isTicket?: boolean;
};

export type LeafOptions = DraftOptions & Partial<Omit<Leaf, 'kind' | 'fields'>>;

/** Takes "2027-03-12T21:30" or "2027-03-12". */
export function buildDate(localTime: string, timeZone = TEST_TIME.timeZone): DateValue {
  const [date, time = null] = localTime.split('T');
  return { date, time, timeZone };
}

export function buildEventOptions(start: string, end?: string, timeZone?: string): DraftOptions {
  return {
    kind: 'event',
    fields: { start: buildDate(start, timeZone), end: end ? buildDate(end, timeZone) : null },
  };
}

export function buildDraft(options: DraftOptions): Draft {
  const defaults = { fields: {}, uncertainFields: [], isSensitive: false, isTicket: false };
  return draftSchema.parse({ ...defaults, title: `Test ${options.kind}`, ...options });
}

/** Builds a leaf that is not stored, imported at `importedAt` or else at the test time. */
export function buildLeaf(options: LeafOptions): Leaf {
  const now = options.importedAt ?? TEST_TIME.now;
  const { imagePath = 'images/test.png', capturedAt = now } = options;
  const screenshot = { imagePath, thumbnailPath: 'thumbnails/test.jpg', capturedAt };
  const origin = { id: 'test-leaf', screenshot, rawText: '', editedFields: [], now };
  const baseLeaf = createLeaf(buildDraft(options), origin);
  const leaf = { ...baseLeaf, ...options, fields: baseLeaf.fields } as Leaf;
  return { ...leaf, ...computeLeafSchedule(leaf) };
}

/** Builds the summary that a Pro user sees. */
export function buildSummary(options: LeafOptions): LeafSummary {
  return redactLeaf(buildLeaf(options), { now: TEST_TIME.now, isPro: true });
}
