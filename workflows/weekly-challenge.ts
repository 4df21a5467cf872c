import {
  countChallengeActions,
  findChallengeType,
  insertChallenge,
} from '@/database/weekly-challenge-repository';
import { getCurrentWeek, type Week } from '@/domain/time/week';
import {
  CHALLENGES,
  selectChallengeType,
  type ChallengeType,
  type WeeklyChallenge,
} from '@/domain/weekly-challenge';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

async function assignChallenge(context: WorkflowContext, week: Week): Promise<ChallengeType> {
  const type = selectChallengeType(await listActiveSummaries(context), week);
  await insertChallenge(context.database, week, type);
  return type;
}

/** The first call in a week selects and stores its challenge. */
export async function getWeeklyChallenge(context: WorkflowContext): Promise<WeeklyChallenge> {
  requirePro(context);
  const { database } = context;
  const time = getTimeContext(context);
  const week = getCurrentWeek(time);
  const type = (await findChallengeType(database, week)) ?? (await assignChallenge(context, week));
  const definition = CHALLENGES[type];
  const actionCount = await countChallengeActions(database, definition, week, time.now);
  return {
    ...definition,
    completedCount: Math.min(actionCount, definition.targetCount),
    isCompleted: actionCount >= definition.targetCount,
  };
}
