import type { Leaf } from '@/domain/leaves/leaf';
import { createSearchDocument } from '@/domain/search/search-document';
import { normalizeLine } from '@/domain/search/word-variants';
import type { SqlConnection } from '@/services/sql-connection';

/** Call it after the leaf's row is written. An unchanged entry stays, because erasing one is slow. */
export function upsertSearchEntry(transaction: SqlConnection, leaf: Leaf): Promise<void> {
  const { title, kindNames, lines } = createSearchDocument(leaf);
  const body = lines.map(normalizeLine).join('\n');
  return transaction.runStatement(
    `INSERT OR REPLACE INTO leaf_search (rowid, title, kind_names, display_lines, body)
     SELECT row_id, ?2, ?3, ?4, ?5 FROM leaves WHERE id = ?1 AND NOT EXISTS (
       SELECT 1 FROM leaf_search
       WHERE rowid = row_id AND (title, kind_names, display_lines) = (?2, ?3, ?4)
     )`,
    [leaf.id, normalizeLine(title), kindNames, lines.join('\n'), body],
  );
}

/** Call it before the leaf's row is deleted. */
export function deleteSearchEntry(transaction: SqlConnection, leafId: string): Promise<void> {
  return transaction.runStatement(
    'DELETE FROM leaf_search WHERE rowid = (SELECT row_id FROM leaves WHERE id = ?)',
    [leafId],
  );
}
