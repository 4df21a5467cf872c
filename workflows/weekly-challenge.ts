import {
  countChallengeActions,
  findChallenge,
  findPreviousChallengeType,
  insertChallenge,
  type ChallengeRecord,
} from '@/database/weekly-challenge-repository';
import { getCurrentWeek, type Week } from '@/domain/time/week';
import { CHALLENGES, selectChallengeType, type WeeklyChallenge } from '@/domain/weekly-challenge';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

async function createChallenge(context: WorkflowContext, week: Week): Promise<ChallengeRecord> {
  const leaves = await listActiveSummaries(context);
  const previousType = await findPreviousChallengeType(context.database, week);
  const type = selectChallengeType(leaves, week, previousType);
  const record = { type, startedAt: context.services.clock.getTime() };
  await context.database.runTransaction((transaction) =>
    insertChallenge(transaction, week, record),
  );
  return record;
}

async function computeProgress(
  { database, services }: WorkflowContext,
  week: Week,
  { type, startedAt }: ChallengeRecord,
): Promise<WeeklyChallenge> {
  const definition = CHALLENGES[type];
  const period = { startAt: startedAt, endAt: week.endAt };
  const actionCount = await countChallengeActions(
    database,
    definition,
    period,
    services.clock.getTime(),
  );
  return {
    ...definition,
    completedCount: Math.min(actionCount, definition.targetCount),
    isCompleted: actionCount >= definition.targetCount,
  };
}

/** Returns null until `startWeeklyChallenge` has been called in the current week. */
export async function getWeeklyChallenge(
  context: WorkflowContext,
): Promise<WeeklyChallenge | null> {
  requirePro(context);
  const week = getCurrentWeek(getTimeContext(context));
  const record = await findChallenge(context.database, week);
  return record && computeProgress(context, week, record);
}

/** The first call in a week selects and stores its challenge. Earlier actions do not count. */
export async function startWeeklyChallenge(context: WorkflowContext): Promise<WeeklyChallenge> {
  requirePro(context);
  const week = getCurrentWeek(getTimeContext(context));
  const record =
    (await findChallenge(context.database, week)) ?? (await createChallenge(context, week));
  return computeProgress(context, week, record);
}
