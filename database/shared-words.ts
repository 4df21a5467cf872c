import { createWordSet } from '@/domain/pattern';
import { normalizeLine } from '@/domain/search/word-variants';
import type { SqlConnection } from '@/services/sql-connection';

/** A word that this many of the rows contain does not tell them apart, so its lookup stops there. */
const COMMON_WORD_ROW_COUNT = 16;
/** Has three characters, or two with a digit. */
const DISTINCTIVE_WORD = /...|\d.|.\d/;
/** Each lookup reads every segment of the search index, and these words name no plan. */
const STOP_WORDS = createWordSet(`
  the and but for with from about into out off not all any some this that these those there here
  you your our they them their its are was were been has have had does did can could would should
  what when where which who how just also too now then yes please thanks thank sorry see get make`);

/** Returns those of `rowIds` that share uncommon words with `text`, the most and rarest first. */
export async function rankBySharedWords(
  connection: SqlConnection,
  rowIds: number[],
  text: string,
): Promise<number[]> {
  const words = new Set(text.split('\n').flatMap((line) => normalizeLine(line).split(' ')));
  const phrases = [...words]
    .filter((word) => DISTINCTIVE_WORD.test(word) && !STOP_WORDS.has(word))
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
