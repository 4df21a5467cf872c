import { selectRecords } from '@/database/select-helpers';
import type { Leaf } from '@/domain/leaf';
import { splitWords } from '@/domain/words';
import type { SqlConnection } from '@/services/sql-connection';

export const SEARCH_PAGE_SIZE = 30;
/** Bounds the cost of a pasted page of text. */
const MAX_WORD_COUNT = 12;

// The ranking reads only the archive index, so just one page of `data` is loaded however many match.
const SEARCH_SQL = `
  WITH page AS (
    SELECT
      row_id,
      coalesce(archive_at <= ?, 0) AS is_archived,
      row_id IN (SELECT rowid FROM leaf_search WHERE title MATCH ?) AS is_title_match,
      abs(archive_at - ?) AS distance
    FROM leaves INDEXED BY leaves_by_archive_time
    WHERE row_id IN (SELECT rowid FROM leaf_search WHERE leaf_search MATCH ?)
    ORDER BY is_archived, is_title_match DESC, distance NULLS LAST, row_id DESC
    LIMIT ? OFFSET ?
  )
  SELECT data FROM page JOIN leaves USING (row_id)
  ORDER BY is_archived, is_title_match DESC, distance NULLS LAST, row_id DESC`;

/** A word holds only letters and digits, and the quotes keep AND, OR and NOT from being operators. */
function createPrefixExpression(word: string): string {
  // "ba178" must also find "BA 178".
  const separatedWord = word.match(/\d+|\D+/g)?.join(' ');
  return separatedWord === word ? `"${word}"*` : `("${word}"* OR "${separatedWord}"*)`;
}

/**
 * Returns the leaves in which each word of `query` starts a word. Active leaves come first, then
 * title matches, then those whose archive time is nearest to `now`.
 */
export async function selectSearchMatches(
  connection: SqlConnection,
  { query, offset, now }: { query: string; offset: number; now: number },
): Promise<Leaf[]> {
  const words = [...new Set(splitWords(query))].slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];
  const expression = words.map(createPrefixExpression).join(' AND ');
  const parameters = [now, expression, now, expression, SEARCH_PAGE_SIZE, offset];
  return selectRecords<Leaf>(connection, SEARCH_SQL, parameters);
}
