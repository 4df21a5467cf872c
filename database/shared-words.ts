import { normalizeLine } from '@/domain/search/word-variants';
import type { SqlConnection } from '@/services/sql-connection';

/** A word that this many of the rows contain does not tell them apart, so its lookup stops there. */
const COMMON_WORD_ROW_COUNT = 16;
/** Has three characters, or two with a digit. */
const DISTINCTIVE_WORD = /...|\d.|.\d/;

/** Returns those of `rowIds` that share uncommon words with `text`, the most and rarest first. */
export async function rankBySharedWords(
  connection: SqlConnection,
  rowIds: number[],
  text: string,
): Promise<number[]> {
  const words = new Set(text.split('\n').flatMap((line) => normalizeLine(line).split(' ')));
  const phrases = [...words]
    .filter((word) => DISTINCTIVE_WORD.test(word))
    .map((word) => `"${word}"`);
  const wordMatches = await connection.selectRows<{ rowIdsJson: string }>(
    // The unary plus makes one lookup for each word, instead of one for each word and row.
    `SELECT (
       SELECT json_group_array(rowid) FROM (
         SELECT rowid FROM leaf_search WHERE leaf_search MATCH phrase.value
         AND rowid >= (SELECT min(value) FROM json_each(?2))
         AND +rowid IN (SELECT value FROM json_each(?2)) LIMIT ?3)
     ) AS rowIdsJson FROM json_each(?1) AS phrase`,
    [JSON.stringify(phrases), JSON.stringify(rowIds), COMMON_WORD_ROW_COUNT],
  );
  const scores = new Map<number, number>();
  for (const { rowIdsJson } of wordMatches) {
    const matchingIds: number[] = JSON.parse(rowIdsJson);
    if (matchingIds.length === COMMON_WORD_ROW_COUNT) continue;
    for (const rowId of matchingIds) {
      scores.set(rowId, (scores.get(rowId) ?? 0) + 1 / matchingIds.length);
    }
  }
  return [...scores].sort(([, first], [, second]) => second - first).map(([rowId]) => rowId);
}
