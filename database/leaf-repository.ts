import { deleteSearchEntries, upsertSearchEntry } from '@/database/search-index';
import { hasRows } from '@/database/select-helpers';
import { leafSchema, type Leaf } from '@/domain/leaves/leaf';
import { FREE_ACCESS_DURATION_MS } from '@/domain/leaves/leaf-access';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { parseJson } from '@/domain/parse-json';
import type { SqlConnection, SqlValue } from '@/services/sql-connection';

/** Takes the current time as its one parameter. */
export const IS_ACTIVE_SQL = '(archive_at IS NULL OR archive_at > ?)';
const ID_IN_LIST_SQL = 'id IN (SELECT value FROM json_each(?))';

/** Returns null for an invalid row. Every read omits such a row, and an export recovers it. */
export function parseLeafRow(data: string): Leaf | null {
  return parseJson(data, leafSchema);
}

/** Returns the valid leaves among `rows`. */
export function parseLeafRows(rows: { data: string }[]): Leaf[] {
  return rows.flatMap(({ data }) => parseLeafRow(data) ?? []);
}

/** `clauses` is the constant SQL after FROM. Values belong in `parameters`. */
export async function selectLeaves(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<Leaf[]> {
  return parseLeafRows(
    await connection.selectRows(`SELECT data FROM leaves ${clauses}`, parameters),
  );
}

export async function findLeaf(connection: SqlConnection, leafId: string): Promise<Leaf | null> {
  const leaves = await selectLeaves(connection, 'WHERE id = ?', [leafId]);
  return leaves.at(0) ?? null;
}

/** Returns the valid active leaves: all of them, or those among `rowIds`. */
export async function listActiveRows(
  connection: SqlConnection,
  now: number,
  rowIds?: number[],
): Promise<{ rowId: number; leaf: Leaf }[]> {
  const rows = await connection.selectRows<{ rowId: number; data: string }>(
    `SELECT row_id AS rowId, data FROM leaves
     WHERE ${IS_ACTIVE_SQL} ${rowIds ? 'AND row_id IN (SELECT value FROM json_each(?))' : ''}`,
    rowIds ? [now, JSON.stringify(rowIds)] : [now],
  );
  return rows.flatMap(({ rowId, data }) => {
    const leaf = parseLeafRow(data);
    return leaf === null ? [] : { rowId, leaf };
  });
}

export function listLeavesByBookingReference(
  connection: SqlConnection,
  bookingReference: string,
): Promise<Leaf[]> {
  return selectLeaves(connection, 'WHERE booking_reference = upper(?)', [bookingReference]);
}

/** Returns the leaves whose recognition has failed exactly once. */
export function listLeavesAwaitingRecognition(connection: SqlConnection): Promise<Leaf[]> {
  return selectLeaves(connection, `WHERE data ->> 'recognitionFailureCount' = 1`, []);
}

export async function countActiveLeaves(
  connection: SqlConnection,
  kind: LeafKind,
  now: number,
): Promise<number> {
  const [{ leafCount }] = await connection.selectRows<{ leafCount: number }>(
    `SELECT count(*) AS leafCount FROM leaves WHERE kind = ? AND ${IS_ACTIVE_SQL}`,
    [kind, now],
  );
  return leafCount;
}

export function listLeavesById(
  connection: SqlConnection,
  leafIds: string[],
  { isSensitiveOnly = false } = {},
): Promise<Leaf[]> {
  const clauses = `WHERE ${ID_IN_LIST_SQL} AND is_sensitive >= ?`;
  return selectLeaves(connection, clauses, [JSON.stringify(leafIds), Number(isSensitiveOnly)]);
}

/** An invalid row that has lost its flag counts as sensitive. */
export function hasSensitiveLeaf(connection: SqlConnection): Promise<boolean> {
  return hasRows(connection, 'SELECT 1 FROM leaves WHERE is_sensitive IS NOT 0', []);
}

/** True when the free access of a leaf, archived or not, ends in the interval (startAt, endAt]. */
export function hasFreeAccessEnded(
  connection: SqlConnection,
  startAt: number,
  endAt: number,
): Promise<boolean> {
  return hasRows(
    connection,
    'SELECT 1 FROM leaves WHERE last_imported_at > ? AND last_imported_at <= ?',
    [startAt - FREE_ACCESS_DURATION_MS, endAt - FREE_ACCESS_DURATION_MS],
  );
}

/** Also updates the search index. Workflows call `writeLeaf`, which derives the schedule first. */
export async function upsertLeaf(transaction: SqlConnection, leaf: Leaf): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO leaves (id, data) VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [leaf.id, JSON.stringify(leaf)],
  );
  await upsertSearchEntry(transaction, leaf);
}

export async function deleteLeafRows(transaction: SqlConnection, leafIds: string[]): Promise<void> {
  await deleteSearchEntries(transaction, leafIds);
  await transaction.runStatement(`DELETE FROM leaves WHERE ${ID_IN_LIST_SQL}`, [
    JSON.stringify(leafIds),
  ]);
}

export function deleteLeafRow(transaction: SqlConnection, leafId: string): Promise<void> {
  return deleteLeafRows(transaction, [leafId]);
}
