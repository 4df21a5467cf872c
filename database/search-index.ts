import type { Leaf } from '@/domain/leaves/leaf';
import { createSearchDocument } from '@/domain/search/search-document';
import { normalizeLine } from '@/domain/search/word-variants';
import type { SqlConnection } from '@/services/sql-connection';

/** Call it after the leaf's row is written. An unchanged entry stays, because erasing one is slow. */
export function upsertSearchEntry(transaction: SqlConnection, leaf: Leaf): Promise<void> {
  const { title, kindNames, lines } = createSearchDocument(leaf);
  return transaction.runStatement(
    `INSERT OR REPLACE INTO leaf_search (rowid, title, body, kind_names)
     SELECT row_id, ?1, ?2, ?3 FROM leaves WHERE id = ?4 AND NOT EXISTS (
       SELECT 1 FROM leaf_search WHERE rowid = row_id AND (title, body, kind_names) = (?1, ?2, ?3)
     )`,
    [normalizeLine(title), lines.map(normalizeLine).join('\n'), kindNames, leaf.id],
  );
}

/** Call it before the leaf's row is deleted. */
export function deleteSearchEntry(transaction: SqlConnection, leafId: string): Promise<void> {
  return transaction.runStatement(
    'DELETE FROM leaf_search WHERE rowid = (SELECT row_id FROM leaves WHERE id = ?)',
    [leafId],
  );
}
