import type { Leaf } from '@/domain/leaves/leaf';
import { createSearchDocument } from '@/domain/search/search-document';
import { normalizeLine } from '@/domain/search/word-variants';
import type { SqlConnection } from '@/services/sql-connection';

/** For more entries, rewriting the index without them is faster than erasing each in place. */
export const MAX_IN_PLACE_ERASURE_COUNT = 10;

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

function setSecureDelete(transaction: SqlConnection, isEnabled: boolean): Promise<void> {
  return transaction.executeScript(
    `INSERT INTO leaf_search (leaf_search, rank) VALUES ('secure-delete', ${Number(isEnabled)})`,
  );
}

/** Call it before the rows of the leaves are deleted. */
export async function deleteSearchEntries(
  transaction: SqlConnection,
  leafIds: string[],
): Promise<void> {
  const deleteEntries = (): Promise<void> =>
    transaction.runStatement(
      `DELETE FROM leaf_search WHERE rowid IN (
         SELECT row_id FROM leaves WHERE id IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(leafIds)],
    );
  if (leafIds.length <= MAX_IN_PLACE_ERASURE_COUNT) return deleteEntries();
  await setSecureDelete(transaction, false);
  await deleteEntries();
  await transaction.executeScript(`INSERT INTO leaf_search (leaf_search) VALUES ('optimize')`);
  await setSecureDelete(transaction, true);
}
