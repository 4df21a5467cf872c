import { selectLeaves } from '@/database/leaf-repository';
import { selectRecords } from '@/database/select-helpers';
import { rankBySharedWords } from '@/database/shared-words';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import { getFieldsText } from '@/domain/leaves/leaf-text';
import { DAY_MS } from '@/domain/time/duration';
import { getCandidateScope } from '@/domain/updates/candidate-scope';
import { MAX_CONTINUATION_GAP_MS } from '@/domain/updates/continuation';
import type { SqlConnection } from '@/services/sql-connection';

/** Must equal the condition of the index `leaves_with_revisions`. */
const HAS_REVISIONS_SQL = `json_array_length(data, '$.revisions') > 0`;
const MAX_NEIGHBOR_COUNT = 6;
/** Comparing two leaves is slow. Of more rows than this, only the most relevant are candidates. */
export const MAX_CANDIDATE_COUNT = 20;
const NEAREST_CANDIDATE_COUNT = 4;
const SIMILAR_CANDIDATE_COUNT = 10;

interface ScopeRowIds {
  /** The nearest is first. */
  rowIds: number[];
  sensitiveRowIds: number[];
}

/**
 * Returns the rows near the date of `leaf`, and those with revisions, whose date may once have been
 * near it. It reads only indexes.
 */
async function selectScopeRowIds(connection: SqlConnection, leaf: Leaf): Promise<ScopeRowIds> {
  const { kinds, startAt, endAt } = getCandidateScope(leaf);
  if (kinds.length === 0) return { rowIds: [], sensitiveRowIds: [] };
  const [scopeRowIds] = await selectRecords<ScopeRowIds>(
    connection,
    `SELECT json_object(
       'rowIds', json_group_array(row_id ORDER BY abs(due_at - ?5) NULLS LAST),
       'sensitiveRowIds', json_group_array(row_id) FILTER (WHERE is_sensitive)
     ) AS data FROM (
       SELECT row_id, due_at, is_sensitive FROM leaves WHERE kind IN (SELECT value FROM json_each(?1))
       AND (archive_at IS NULL OR archive_at > ?2 OR due_at > ?2) AND (due_at IS NULL OR due_at < ?3)
       UNION
       SELECT row_id, due_at, is_sensitive FROM leaves INDEXED BY leaves_with_revisions
       WHERE ${HAS_REVISIONS_SQL} AND archive_at > ?4)`,
    [
      JSON.stringify(kinds),
      startAt,
      endAt,
      leaf.capturedAt - DAY_MS,
      leaf.dueAt ?? leaf.capturedAt,
    ],
  );
  return scopeRowIds;
}

/** Selects the rows that are nearest to `leaf`, and those that share its rarest words. */
async function selectCandidateRowIds(connection: SqlConnection, leaf: Leaf): Promise<number[]> {
  const { rowIds, sensitiveRowIds } = await selectScopeRowIds(connection, leaf);
  if (rowIds.length <= MAX_CANDIDATE_COUNT) return rowIds;
  // A notice can name its plan anywhere in its text.
  const text = leaf.revisions.at(0)?.notice ? leaf.rawText : getFieldsText(leaf);
  const similarIds = await rankBySharedWords(connection, rowIds, `${leaf.title}\n${text}`);
  return [
    ...rowIds.slice(0, NEAREST_CANDIDATE_COUNT),
    ...similarIds.slice(0, SIMILAR_CANDIDATE_COUNT),
    // The search index lacks the words of a sensitive leaf.
    ...sensitiveRowIds,
  ];
}

/** Returns the leaves that can be about the same plan as `leaf`, including all of its booking. */
export async function listUpdateCandidates(connection: SqlConnection, leaf: Leaf): Promise<Leaf[]> {
  const rowIds = await selectCandidateRowIds(connection, leaf);
  const bookingReference = leaf.kind === 'trip' ? leaf.fields.bookingReference : null;
  const clauses = `WHERE id != ? AND row_id IN (
    SELECT row_id FROM leaves WHERE booking_reference = upper(?)
    UNION ALL SELECT value FROM json_each(?))`;
  return selectLeaves(connection, clauses, [leaf.id, bookingReference, JSON.stringify(rowIds)]);
}

/** Returns the leaves that have a stored revision from the screenshot at `imagePath`. */
export function listRevisedLeaves(connection: SqlConnection, imagePath: string): Promise<Leaf[]> {
  const clauses = `INDEXED BY leaves_with_revisions WHERE ${HAS_REVISIONS_SQL}
    AND EXISTS (SELECT 1 FROM json_each(data, '$.revisions') WHERE value ->> 'imagePath' = ?)`;
  return selectLeaves(connection, clauses, [imagePath]);
}

/**
 * Returns the screenshots that were captured just before or after `capturedAt`, nearest first. It
 * omits those of sensitive leaves, whose text the import sheet would show without authentication.
 */
export function listNeighboringScreenshots(
  connection: SqlConnection,
  capturedAt: number,
): Promise<Screenshot[]> {
  return selectRecords<Screenshot>(
    connection,
    `SELECT data FROM screenshots WHERE rowid IN (
       SELECT rowid FROM screenshots WHERE captured_at BETWEEN ?1 - ?2 AND ?1 + ?2
       ORDER BY abs(captured_at - ?1), rowid DESC LIMIT ?3)
     AND NOT EXISTS (
       SELECT 1 FROM leaf_screenshots JOIN leaves ON leaves.id = leaf_id
       WHERE screenshot_id = screenshots.id AND is_sensitive)
     ORDER BY abs(captured_at - ?1)`,
    [capturedAt, MAX_CONTINUATION_GAP_MS, MAX_NEIGHBOR_COUNT],
  );
}

/** Returns the leaves of the screenshots at `imagePaths`, which were captured near `capturedAt`. */
export function listContinuedLeaves(
  connection: SqlConnection,
  imagePaths: string[],
  capturedAt: number,
): Promise<Leaf[]> {
  const clauses = `WHERE id IN (
    SELECT leaf_id FROM screenshots JOIN leaf_screenshots ON screenshot_id = screenshots.id
    WHERE captured_at BETWEEN ?1 - ?2 AND ?1 + ?2
    AND screenshots.data ->> 'imagePath' IN (SELECT value FROM json_each(?3)))
    ORDER BY row_id`;
  return selectLeaves(connection, clauses, [capturedAt, DAY_MS, JSON.stringify(imagePaths)]);
}

export function detachScreenshot(
  transaction: SqlConnection,
  leafId: string,
  screenshotId: string,
): Promise<void> {
  const sql = 'DELETE FROM leaf_screenshots WHERE leaf_id = ? AND screenshot_id = ?';
  return transaction.runStatement(sql, [leafId, screenshotId]);
}
