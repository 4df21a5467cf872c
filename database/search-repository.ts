import { selectRecords } from '@/database/select-helpers';
import type { Leaf } from '@/domain/leaves/leaf';
import { splitWords } from '@/domain/words';
import type { SqlConnection } from '@/services/sql-connection';

export const SEARCH_PAGE_SIZE = 30;
/** Bounds the cost of a pasted page of text. */
const MAX_WORD_COUNT = 12;
/** A word without one, such as the variation selector of an emoji, can match nothing. */
const TOKEN_CHARACTER = /[\p{L}\p{N}]/u;

// Each group reads only the archive index, in order, and stops when the page is full.
// LIMIT -1 keeps SQLite from dropping the order of a subquery.
const SEARCH_SQL = `
  WITH entries AS NOT MATERIALIZED (
    SELECT row_id, archive_at,
      +row_id IN (SELECT rowid FROM leaf_search WHERE title MATCH ?1) AS is_title_match,
      +row_id IN (SELECT rowid FROM leaf_search WHERE leaf_search MATCH ?1) AS is_match
    FROM leaves INDEXED BY leaves_by_archive_time
  ), active_matches AS (
    SELECT row_id FROM entries WHERE (archive_at IS NULL OR archive_at > ?2) AND is_match
    ORDER BY is_title_match DESC, archive_at NULLS LAST, row_id DESC LIMIT -1
  ), archived_title_matches AS (
    SELECT row_id FROM entries WHERE archive_at <= ?2 AND is_title_match
    ORDER BY archive_at DESC, row_id DESC LIMIT -1
  ), archived_body_matches AS (
    SELECT row_id FROM entries WHERE archive_at <= ?2 AND is_match AND NOT is_title_match
    ORDER BY archive_at DESC, row_id DESC LIMIT -1
  )
  SELECT (SELECT data FROM leaves WHERE row_id = page.row_id) AS data FROM (
    SELECT * FROM active_matches
    UNION ALL SELECT * FROM archived_title_matches
    UNION ALL SELECT * FROM archived_body_matches
    LIMIT ?3 OFFSET ?4
  ) AS page`;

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
  const words = [...new Set(splitWords(query))]
    .filter((word) => TOKEN_CHARACTER.test(word))
    .slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];
  const expression = words.map(createPrefixExpression).join(' AND ');
  const parameters = [expression, now, SEARCH_PAGE_SIZE, offset];
  return selectRecords<Leaf>(connection, SEARCH_SQL, parameters);
}
