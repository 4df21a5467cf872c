import { DAY_MS } from '@/domain/time/duration';
import { restartContext, type TestContext } from '@/test/create-test-context';
import { takeLoggedErrors } from '@/test/test-logger';

/** `error` fails one call. `crash` also fails every later one, as if the process had ended. */
export const FAILURE_MODES = ['error', 'crash'] as const;
type FailureMode = (typeof FAILURE_MODES)[number];

type AsyncMethods = Record<string, (...parameters: unknown[]) => Promise<unknown>>;

const INJECTED_METHODS = {
  sqlConnection: ['executeScript', 'runStatement', 'selectRows'],
  fileStore: [
    'getFileSize',
    'readBytes',
    'computeHash',
    'copyFile',
    'moveFile',
    'openWriter',
    'deleteFile',
  ],
  imageProcessor: ['measureImage', 'renderImage'],
  photoLibrary: ['listScreenshots', 'getAssetUri', 'deleteAssets'],
};

/** Runs `operation` and fails its call number `failingIndex`. Returns false if it has fewer calls. */
export async function runWithFailure(
  { services }: Pick<TestContext, 'services'>,
  { mode, failingIndex }: { mode: FailureMode; failingIndex: number },
  operation: () => Promise<unknown>,
): Promise<boolean> {
  let callCount = 0;
  let isEnabled = true;

  function injectFailure(target: unknown, methodName: string): void {
    const methods = target as AsyncMethods;
    const method = methods[methodName];
    methods[methodName] = async (...parameters) => {
      const index = callCount++;
      const shouldFail = mode === 'crash' ? index >= failingIndex : index === failingIndex;
      if (isEnabled && shouldFail) throw new Error(`Injected failure in ${methodName}`);
      const result = await method(...parameters);
      if (methodName === 'openWriter') injectFailure(result, 'writeBytes');
      return result;
    };
  }

  for (const [serviceName, methodNames] of Object.entries(INJECTED_METHODS)) {
    const service = services[serviceName as keyof typeof INJECTED_METHODS];
    methodNames.forEach((methodName) => injectFailure(service, methodName));
  }
  await Promise.allSettled([operation()]);
  // An injected failure may be logged.
  takeLoggedErrors();
  isEnabled = false;
  // SQLite rolls back the open transaction of a process that ended. Without one this rejects.
  if (mode === 'crash') await services.sqlConnection.executeScript('ROLLBACK').catch(() => {});
  return callCount > failingIndex;
}

/**
 * Fails each file and database call of `operation` in turn, each time on a new context. Returns
 * the contexts after a restart that is late enough to remove orphan files.
 */
export async function collectFailureOutcomes(
  mode: FailureMode,
  createContext: () => Promise<TestContext>,
  operation: (context: TestContext) => Promise<unknown>,
): Promise<TestContext[]> {
  const outcomes: TestContext[] = [];
  let hasFailed = true;
  while (hasFailed) {
    const context = await createContext();
    const failure = { mode, failingIndex: outcomes.length };
    hasFailed = await runWithFailure(context, failure, () => operation(context));
    context.services.clock.advanceTime(DAY_MS + 1);
    outcomes.push(await restartContext(context));
  }
  return outcomes;
}
