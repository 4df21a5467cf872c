import type { Database } from '@/database/database';
import type { TierContext } from '@/domain/leaves/leaf-access';
import type { Settings } from '@/domain/settings';
import type { TimeContext } from '@/domain/time/date-value';
import type { Services } from '@/services/services';
import type { SqlConnection } from '@/services/sql-connection';
import type { ProcessState } from '@/workflows/process-state';

/** The first argument of every workflow. The store creates one for the life of the process. */
export interface WorkflowContext {
  services: Services;
  database: Database;
  state: ProcessState;
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): void;
  getUnlockedLeafIds(): readonly string[];
  markLeafUnlocked(leafId: string): void;
  /** Refetches the queries on screen and reconciles the outputs. */
  notifyDataChanged(): void;
}

export function getTimeContext({ services }: Pick<WorkflowContext, 'services'>): TimeContext {
  const { clock } = services;
  return { now: clock.getTime(), timeZone: clock.getTimeZone(), locale: clock.getLocale() };
}

export function getTierContext(context: WorkflowContext): TierContext {
  return { now: context.services.clock.getTime(), isPro: context.getSettings().isPro };
}

/** Runs a transaction whose result screens and outputs must show. */
export async function commitChanges<Result>(
  context: WorkflowContext,
  task: (transaction: SqlConnection, now: number) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runTransaction((transaction) =>
    task(transaction, context.services.clock.getTime()),
  );
  context.notifyDataChanged();
  return result;
}
