import { parseLeafRow, parseLeafRows, selectLeaves } from '@/database/leaf-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { FREE_ACCESS_DURATION_MS } from '@/domain/leaves/leaf-access';
import type { SqlConnection } from '@/services/sql-connection';

/** The sort key of the last leaf of a page. */
export interface ArchiveCursor {
  archiveAt: number;
  rowId: number;
}

export interface ArchivePage<Item> {
  leaves: Item[];
  /** Null on the last page. */
  nextCursor: ArchiveCursor | null;
}

export type LeafReference = Pick<Leaf, 'id' | 'isSensitive'>;

export const ARCHIVE_PAGE_SIZE = 40;

/** Returns the leaves after `cursor`, most recently archived first. Null selects the first page. */
export async function selectArchivePage(
  connection: SqlConnection,
  cursor: ArchiveCursor | null,
  now: number,
): Promise<ArchivePage<Leaf>> {
  const { archiveAt, rowId } = cursor ?? { archiveAt: now, rowId: Number.MAX_SAFE_INTEGER };
  const rows = await connection.selectRows<ArchiveCursor & { data: string }>(
    `SELECT archive_at AS archiveAt, row_id AS rowId, data FROM leaves
     WHERE (archive_at, row_id) < (?, ?) ORDER BY archive_at DESC, row_id DESC LIMIT ?`,
    [archiveAt, rowId, ARCHIVE_PAGE_SIZE],
  );
  const lastRow = rows.at(ARCHIVE_PAGE_SIZE - 1);
  return {
    leaves: parseLeafRows(rows),
    nextCursor: lastRow ? { archiveAt: lastRow.archiveAt, rowId: lastRow.rowId } : null,
  };
}

export async function countArchivedLeaves(connection: SqlConnection, now: number): Promise<number> {
  const [{ leafCount }] = await connection.selectRows<{ leafCount: number }>(
    'SELECT count(*) AS leafCount FROM leaves WHERE archive_at <= ?',
    [now],
  );
  return leafCount;
}

export async function selectArchivedReferences(
  connection: SqlConnection,
  now: number,
): Promise<LeafReference[]> {
  const rows = await connection.selectRows<{ id: string; isSensitive: number }>(
    'SELECT id, is_sensitive AS isSensitive FROM leaves WHERE archive_at <= ?',
    [now],
  );
  return rows.map(({ id, isSensitive }) => ({ id, isSensitive: isSensitive === 1 }));
}

/** Finds the leaves that time or a cancellation archived in the interval (startAt, endAt]. */
export async function findAutoArchivedLeaves(
  connection: SqlConnection,
  startAt: number,
  endAt: number,
): Promise<{ leafCount: number; latestLeaf: Leaf } | null> {
  // With max(), SQLite takes `data` from the row that holds the maximum.
  const [{ leafCount, data }] = await connection.selectRows<{ leafCount: number; data: string }>(
    `SELECT count(*) AS leafCount, max(archive_at), data FROM leaves
     WHERE archive_at > ? AND archive_at <= ?
     AND (archive_at > last_imported_at OR data ->> 'archiveReason' = 'cancelled')
     AND data ->> 'archiveReason' NOT IN ('manual', 'completed')`,
    [startAt, endAt],
  );
  const latestLeaf = leafCount === 0 ? null : parseLeafRow(data);
  return latestLeaf && { leafCount, latestLeaf };
}

/** Returns the archived leaves that the free tier can still open, most recently archived first. */
export function listArchivedLeavesWithFreeAccess(
  connection: SqlConnection,
  now: number,
): Promise<Leaf[]> {
  // The unary plus keeps the planner off the archive index, which would scan the whole archive.
  const clauses = 'WHERE last_imported_at > ? AND +archive_at <= ? ORDER BY +archive_at DESC';
  return selectLeaves(connection, clauses, [now - FREE_ACCESS_DURATION_MS, now]);
}
