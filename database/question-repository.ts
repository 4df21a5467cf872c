import { IS_ACTIVE_SQL } from '@/database/leaf-repository';
import { selectRecords } from '@/database/select-helpers';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { DAY_MS } from '@/domain/time/duration';
import type { Question } from '@/question/parse-question';
import type { SqlConnection, SqlValue } from '@/services/sql-connection';

const MAX_CANDIDATE_COUNT = 40;

type SqlFragment = [sql: string, ...parameters: SqlValue[]];

/** Forms hold only letters, digits and spaces, and the quotes keep AND, OR and NOT from being operators. */
function createMatch({ keywords }: Question, target: 'title' | 'leaf_search'): SqlFragment {
  if (keywords.length === 0) return ['TRUE'];
  const expression = keywords.map((forms) => `("${forms.join('" OR "')}")`).join(' AND ');
  // The unary plus keeps the planner on an index that is ordered by archive time.
  return [`+row_id IN (SELECT rowid FROM leaf_search WHERE ${target} MATCH ?)`, expression];
}

function listConditions(question: Question, kinds: readonly LeafKind[]): SqlFragment[] {
  const { topic, range, isTitleOnly } = question;
  const conditions: SqlFragment[] = [
    ['kind IN (SELECT value FROM json_each(?))', JSON.stringify(kinds)],
    createMatch(question, isTitleOnly ? 'title' : 'leaf_search'),
    ['NOT is_sensitive'],
  ];
  if (range !== null) {
    // A day's margin covers every time zone. Ranking compares the local dates.
    const [startAt, endAt] = [
      Date.parse(range.startDate) - DAY_MS,
      Date.parse(range.endDate) + 2 * DAY_MS,
    ];
    conditions.push([`(kind = 'place' OR (archive_at > ? AND due_at <= ?))`, startAt, endAt]);
  }
  if (topic?.subtype) {
    conditions.push([
      `coalesce(data ->> '$.fields.mode', data ->> '$.fields.codeType') = ?`,
      topic.subtype,
    ]);
  }
  return conditions;
}

/**
 * Returns active leaves, soonest first, then archived ones, latest first. Each group has at most
 * `MAX_CANDIDATE_COUNT`, starts with its title matches and has no sensitive leaf.
 */
export async function selectCandidates(
  connection: SqlConnection,
  question: Question,
  kinds: readonly LeafKind[],
  now: number,
): Promise<Leaf[]> {
  const titleMatch = createMatch(question, 'title');

  function selectGroup(stateCondition: SqlFragment, order: string): Promise<Leaf[]> {
    const conditions = [stateCondition, ...listConditions(question, kinds)];
    return selectRecords<Leaf>(
      connection,
      `SELECT (SELECT data FROM leaves WHERE row_id = page.row_id) AS data FROM (
         SELECT row_id FROM leaves INDEXED BY leaves_by_kind
         WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
         ORDER BY ${titleMatch[0]} DESC, ${order}, row_id DESC LIMIT ${MAX_CANDIDATE_COUNT}
       ) AS page`,
      [...conditions, titleMatch].flatMap(([, ...parameters]) => parameters),
    );
  }

  const activeLeaves = await selectGroup([IS_ACTIVE_SQL, now], 'due_at NULLS LAST');
  const archivedLeaves = await selectGroup(['archive_at <= ?', now], 'archive_at DESC');
  return [...activeLeaves, ...archivedLeaves];
}
