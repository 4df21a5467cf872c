import type { Leaf, LeafOfKind } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import type { DateValue } from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import { listRevisions } from '@/domain/updates/apply-update';
import { isSameIdentifier } from '@/domain/updates/notice';
import { listPlanIdentifiers } from '@/domain/updates/plan-fields';
import { splitWords } from '@/domain/words';

/** Screenshots that are taken together are more often of two plans than of one that changed. */
const CAPTURE_SESSION_MS = 10 * MINUTE_MS;
const REFERENCE_LABEL = /\b(?:order|booking|confirmation|conf|reservation|reference|ref)\b/;
const LABEL_SUFFIX = /(?: (?:number|no|id|code|ref\w*|is))*[\s:#.]+/;
const REFERENCE_VALUE = /(?=[a-z-]*\d)[a-z\d][a-z\d-]{3,}[a-z\d](?![\w:/])/;
const LABELLED_REFERENCE = createGlobalPattern(
  composePattern`${REFERENCE_LABEL}${LABEL_SUFFIX}(${REFERENCE_VALUE})`,
);

/**
 * - `certain`: an identifier decides, so every import applies it.
 * - `likely`: the import sheet suggests it, and other imports store it in `similarLeafIds`.
 * - `possible`: the import sheet offers it, but suggests keeping both.
 */
export const CONFIDENCES = ['certain', 'likely', 'possible'] as const;
export type Confidence = (typeof CONFIDENCES)[number];

export interface Match {
  confidence: Confidence;
  /** Ranks the matches of one confidence. */
  score: number;
}

/** 1 when two plans agree on a value, -1 when they conflict, and 0 when either lacks it. */
export type Agreement = 1 | 0 | -1;

export function compareLists<First, Second>(
  first: readonly First[],
  second: readonly Second[],
  isSame: (first: First, second: Second) => boolean,
): Agreement {
  if (first.length === 0 || second.length === 0) return 0;
  return first.some((value) => second.some((other) => isSame(value, other))) ? 1 : -1;
}

export function compareTexts(
  first: string | null,
  second: string | null,
  isSame: (first: string, second: string) => boolean = Object.is,
): Agreement {
  return compareLists(first ? [first] : [], second ? [second] : [], isSame);
}

/** A leaf with its text parsed on first use, because one screenshot is compared with every candidate. */
export type ParsedLeaf<Kind extends LeafKind = LeafKind> = LeafOfKind<Kind> & {
  /** Returns the words of its title and recognised text. */
  listWords: () => string[];
  /** Returns its booking and order numbers, in upper case. */
  listReferences: () => string[];
};

function findReferences({ kind, fields, rawText }: Leaf): string[] {
  const printed = findMatches(rawText, LABELLED_REFERENCE).map((match) => match[1]);
  const stored = (kind === 'trip' && fields.bookingReference) || [];
  return printed.concat(stored).map((reference) => reference.toUpperCase());
}

export function parseLeafText(leaf: Leaf): ParsedLeaf {
  let words: string[] | undefined;
  let references: string[] | undefined;
  return {
    ...leaf,
    listWords: () => (words ??= splitWords(`${leaf.title} ${leaf.rawText}`)),
    listReferences: () => (references ??= findReferences(leaf)),
  };
}

/** Returns the leaf, and what each screenshot of the plan itself said before any change. */
function listVersions(leaf: Leaf): Leaf['revisions'][number]['content'][] {
  const plans = listRevisions(leaf).filter(({ notice }) => notice?.isRestatement ?? true);
  return [leaf, ...plans.map(({ content }) => content)];
}

/** Returns every start that the plan has had. */
export function listKnownStarts(leaf: Leaf): DateValue[] {
  return listVersions(leaf).flatMap((version) => getLeafPeriod(version)?.start ?? []);
}

/** Returns its flight, train or tracking numbers. A codeshare has two. */
export function listIdentifiers(leaf: Leaf): string[] {
  const noticeValues = leaf.revisions.flatMap(({ notice }) => notice?.identifier ?? []);
  return [...listVersions(leaf).flatMap(listPlanIdentifiers), ...noticeValues];
}

export function compareIdentifiers(first: Leaf, second: Leaf): Agreement {
  return compareLists(listIdentifiers(first), listIdentifiers(second), isSameIdentifier);
}

/** Compares booking and order numbers. One that the other leaf prints without a label agrees too. */
export function compareReferences(first: ParsedLeaf, second: ParsedLeaf): Agreement {
  const [references, otherReferences] = [first.listReferences(), second.listReferences()];
  const isPrinted = (values: string[], { rawText }: Leaf): boolean =>
    values.some((value) => rawText.toUpperCase().includes(value));
  if (isPrinted(references, second) || isPrinted(otherReferences, first)) return 1;
  return compareLists(references, otherReferences, Object.is);
}

export function isCapturedTogether(first: Leaf, second: Leaf): boolean {
  return Math.abs(first.capturedAt - second.capturedAt) < CAPTURE_SESSION_MS;
}
