import { format } from 'node:util';

import { takeLoggedErrors } from '@/test/test-logger';

const consoleMessages: string[] = [];

for (const level of ['debug', 'info', 'log', 'warn', 'error'] as const) {
  console[level] = (...parts) => void consoleMessages.push(`console.${level}: ${format(...parts)}`);
}

afterEach(() => {
  const messages = [
    ...consoleMessages.splice(0),
    ...takeLoggedErrors().map(({ operation, error }) => format(`Logged by ${operation}:`, error)),
  ];
  if (messages.length === 0) return;
  const hint = 'Unexpected output. Assert an expected logged error with takeLoggedOperations().';
  throw new Error([hint, ...messages].join('\n\n'));
});
