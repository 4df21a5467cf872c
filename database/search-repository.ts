import { parseLeafRows } from '@/database/leaf-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import type { MatchingLine } from '@/domain/search/matching-line';
import type { SearchQuery, SearchTerm } from '@/domain/search/search-query';
import type { SqlConnection } from '@/services/sql-connection';

export const SEARCH_PAGE_SIZE = 30;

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

// The unary plus makes FTS5 evaluate the expression once, instead of once for each leaf.
const HIGHLIGHT_SQL = `
  SELECT (SELECT id FROM leaves WHERE row_id = leaf_search.rowid) AS leafId,
    highlight(leaf_search, 1, '[', ']') AS highlightedBody, display_lines AS displayLines
  FROM leaf_search WHERE leaf_search MATCH ?
  AND +rowid IN (SELECT row_id FROM leaves WHERE id IN (SELECT value FROM json_each(?)))`;
const HIGHLIGHTED_TEXT = /\[[^\]]+/g;

interface HighlightRow {
  leafId: string;
  highlightedBody: string;
  displayLines: string;
}

/** The quotes keep AND, OR and NOT from being operators. */
function createTermExpression({ prefixes, words }: SearchTerm): string {
  const otherWords = words.filter((word) => !prefixes.some((prefix) => word.startsWith(prefix)));
  const phrases = [
    ...prefixes.map((prefix) => `"${prefix}"*`),
    ...otherWords.map((word) => `"${word}"`),
  ];
  return `(${phrases.join(' OR ')})`;
}

/** Returns the FTS5 expression of `query`, in which AND has precedence over OR. */
export function createMatchExpression(query: SearchQuery): string {
  return query.map((terms) => terms.map(createTermExpression).join(' AND ')).join(' OR ');
}

/** Active leaves come first, then title matches, then those whose archive time is nearest to `now`. */
export async function selectSearchMatches(
  connection: SqlConnection,
  { query, offset, now }: { query: SearchQuery; offset: number; now: number },
): Promise<{ leaves: Leaf[]; isPageFull: boolean }> {
  if (query.length === 0) return { leaves: [], isPageFull: false };
  const parameters = [createMatchExpression(query), now, SEARCH_PAGE_SIZE, offset];
  const rows = await connection.selectRows<{ data: string }>(SEARCH_SQL, parameters);
  return { leaves: parseLeafRows(rows), isPageFull: rows.length === SEARCH_PAGE_SIZE };
}

/** Returns the `terms` that at least one leaf has. */
export async function selectIndexedTerms(
  connection: SqlConnection,
  terms: SearchTerm[],
): Promise<SearchTerm[]> {
  const rows = await connection.selectRows<{ termIndex: number }>(
    `SELECT key AS termIndex FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM leaf_search WHERE leaf_search MATCH value)`,
    [JSON.stringify(terms.map(createTermExpression))],
  );
  return rows.map(({ termIndex }) => terms[termIndex]);
}

/** Returns the line with the most matched words. */
function findMatchingLine({ highlightedBody, displayLines }: HighlightRow): MatchingLine | null {
  const matchesByLine = highlightedBody
    .split('\n')
    .map((line) => (line.includes('[') ? [...new Set(line.match(HIGHLIGHTED_TEXT))] : []));
  const matches = matchesByLine.reduce((best, other) =>
    other.length > best.length ? other : best,
  );
  if (matches.length === 0) return null;
  return {
    text: displayLines.split('\n')[matchesByLine.indexOf(matches)],
    matchedWords: matches.flatMap((match) => match.slice(1).split(' ')),
  };
}

/** Returns, by leaf id, the line that `query` matches. It is null when only a title or kind does. */
export async function selectMatchingLines(
  connection: SqlConnection,
  query: SearchQuery,
  leaves: Leaf[],
): Promise<Map<string, MatchingLine | null>> {
  const rows = await connection.selectRows<HighlightRow>(HIGHLIGHT_SQL, [
    createMatchExpression(query),
    JSON.stringify(leaves.map(({ id }) => id)),
  ]);
  return new Map(rows.map((row) => [row.leafId, findMatchingLine(row)]));
}
