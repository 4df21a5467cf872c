import pTimeout from 'p-timeout';

import {
  CHECK_PATHS,
  type CheckContext,
  type DeviceChecks,
} from '@/dev/device-checks/device-check';
import { FILE_CHECKS } from '@/dev/device-checks/file-checks';
import { IMAGE_CHECKS } from '@/dev/device-checks/image-checks';
import { CHECK_REMINDER_ID, NOTIFICATION_CHECKS } from '@/dev/device-checks/notification-checks';
import { SQL_CHECKS } from '@/dev/device-checks/sql-checks';
import { TIME_CHECKS } from '@/dev/device-checks/time-checks';
import { SECOND_MS } from '@/domain/time/duration';

const CHECK_TIMEOUT_MS = 15 * SECOND_MS;

interface CheckGroup {
  name: string;
  checks: DeviceChecks;
  /** Runs after each check. */
  removeOutputs?(context: CheckContext): Promise<unknown>;
}

interface CheckResult {
  name: string;
  /** Null when the check passed. */
  failureMessage: string | null;
}

function deleteFiles({ fileStore }: CheckContext): Promise<unknown> {
  return Promise.all(Object.values(CHECK_PATHS).map((path) => fileStore.deleteFile(path)));
}

const CHECK_GROUPS: CheckGroup[] = [
  { name: 'Files', checks: FILE_CHECKS, removeOutputs: deleteFiles },
  { name: 'SQLite', checks: SQL_CHECKS },
  { name: 'Time', checks: TIME_CHECKS },
  { name: 'Images', checks: IMAGE_CHECKS, removeOutputs: deleteFiles },
  {
    name: 'Notifications',
    checks: NOTIFICATION_CHECKS,
    removeOutputs: ({ notifier }) => notifier.cancelReminder(CHECK_REMINDER_ID),
  },
];

async function runCheck(
  group: CheckGroup,
  checkName: string,
  context: CheckContext,
): Promise<void> {
  try {
    await group.checks[checkName](context);
  } finally {
    await group.removeOutputs?.(context);
  }
}

/** Runs every check in turn. One that fails or times out does not stop the others. */
export async function runDeviceChecks(context: CheckContext): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  for (const group of CHECK_GROUPS) {
    for (const checkName of Object.keys(group.checks)) {
      const run = pTimeout(runCheck(group, checkName, context), { milliseconds: CHECK_TIMEOUT_MS });
      const failureMessage = await run.then(() => null, String);
      results.push({ name: `${group.name}: ${checkName}`, failureMessage });
    }
  }
  return results;
}

/** Returns the totals, then the failures, then the passes. */
export function formatCheckResults(results: CheckResult[]): string {
  const failures = results.filter(({ failureMessage }) => failureMessage !== null);
  const passes = results.filter(({ failureMessage }) => failureMessage === null);
  return [
    `${passes.length} passed, ${failures.length} failed`,
    ...failures.map(({ name, failureMessage }) => `FAIL ${name}\n${failureMessage}`),
    ...passes.map(({ name }) => `PASS ${name}`),
  ].join('\n');
}
