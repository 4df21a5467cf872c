import { IS_ACTIVE_SQL, parseLeafRows, selectLeaves } from '@/database/leaf-repository';
import { createMatchExpression } from '@/database/search-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { SearchTerm } from '@/domain/search/search-query';
import { DAY_MS } from '@/domain/time/duration';
import type { Question } from '@/question/parse-question';
import type { SqlConnection, SqlValue } from '@/services/sql-connection';

const MAX_CANDIDATE_COUNT = 40;

type SqlFragment = [sql: string, ...parameters: SqlValue[]];

function listTerms({ keywords }: Question): SearchTerm[] {
  return keywords.map((words) => ({ prefixes: [], words }));
}

function createMatch(question: Question, target: 'title' | 'leaf_search'): SqlFragment {
  if (question.keywords.length === 0) return ['TRUE'];
  const expression = createMatchExpression([listTerms(question)]);
  // The unary plus keeps the planner on an index that is ordered by archive time.
  return [`+row_id IN (SELECT rowid FROM leaf_search WHERE ${target} MATCH ?)`, expression];
}

function createRangeCondition({ range, isCaptureRange }: Question): SqlFragment {
  if (range === null) return ['TRUE'];
  // A day's margin covers every time zone. Ranking compares the local dates.
  const startAt = Date.parse(range.startDate) - DAY_MS;
  const endAt = Date.parse(range.endDate) + 2 * DAY_MS;
  if (isCaptureRange) {
    return [
      `last_imported_at > ? AND data ->> 'capturedAt' BETWEEN ? AND ?`,
      startAt,
      startAt,
      endAt,
    ];
  }
  // A note stays active long after its deadline, and a weekly event may have no end.
  const endsAfter = `coalesce(iif(kind = 'note', due_at, archive_at) > ?, TRUE)`;
  return [`(kind = 'place' OR (${endsAfter} AND due_at <= ?))`, startAt, endAt];
}

function listConditions(question: Question, kinds: readonly LeafKind[]): SqlFragment[] {
  const { topic, isTitleOnly } = question;
  const conditions: SqlFragment[] = [
    ['kind IN (SELECT value FROM json_each(?))', JSON.stringify(kinds)],
    createMatch(question, isTitleOnly ? 'title' : 'leaf_search'),
    ['NOT is_sensitive'],
    createRangeCondition(question),
  ];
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

  async function selectGroup(stateCondition: SqlFragment, order: SqlFragment): Promise<Leaf[]> {
    const conditions = [stateCondition, ...listConditions(question, kinds)];
    const rows = await connection.selectRows<{ data: string }>(
      `SELECT (SELECT data FROM leaves WHERE row_id = page.row_id) AS data FROM (
         SELECT row_id FROM leaves INDEXED BY leaves_by_kind
         WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
         ORDER BY ${titleMatch[0]} DESC, ${order[0]}, row_id DESC LIMIT ${MAX_CANDIDATE_COUNT}
       ) AS page`,
      [...conditions, titleMatch, order].flatMap(([, ...parameters]) => parameters),
    );
    return parseLeafRows(rows);
  }

  // Overdue notes and late parcels would otherwise displace the upcoming leaves.
  const activeOrder: SqlFragment = [
    `(kind IN ('note', 'parcel') AND due_at < ?) OR due_at IS NULL, due_at NULLS LAST`,
    now - DAY_MS,
  ];
  const activeLeaves = await selectGroup([IS_ACTIVE_SQL, now], activeOrder);
  const archivedLeaves = await selectGroup(['archive_at <= ?', now], ['archive_at DESC']);
  return [...activeLeaves, ...archivedLeaves];
}

/** Returns the sensitive leaves whose visible label has all the keywords of one of `questions`. */
export async function selectLabelMatches(
  connection: SqlConnection,
  questions: Question[],
): Promise<Leaf[]> {
  const query = questions.map(listTerms).filter((terms) => terms.length > 0);
  if (query.length === 0) return [];
  return selectLeaves(
    connection,
    `WHERE row_id IN (SELECT rowid FROM leaf_search WHERE title MATCH ?) AND is_sensitive
     ORDER BY archive_at DESC NULLS FIRST LIMIT ${MAX_CANDIDATE_COUNT}`,
    [createMatchExpression(query)],
  );
}
