import { z } from 'zod';

import { AppError, serializeError } from '@/domain/app-error';

export const MAX_LOG_ENTRY_COUNT = 200;
const MAX_CAUSE_DEPTH = 3;
const MAX_STACK_FRAME_COUNT = 5;

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}Error$/;
/** Expo modules derive this code from the name of a native exception class. */
const NATIVE_CODE_PATTERN = /^(ERR|E)_[A-Z_]{1,60}$/;
const STACK_FRAME_PATTERN = /^ +at (?:async )?([\w$.]{1,60}) \(.*:(\d+:\d+)\)$/gm;

/** A message is never stored. When it contains one of these phrases, the phrase is stored. */
const KNOWN_PHRASES = [
  'Cannot find native module',
  'Cannot read propert',
  'is not a function',
  'constraint failed',
  'database is locked',
  'database disk image is malformed',
  'disk I/O error',
  'file is not a database',
  'no such column',
  'no such module',
  'no such table',
  'syntax error',
];

export const logEntrySchema = z.object({
  operation: z.string(),
  description: z.string(),
  occurrenceCount: z.number(),
  lastOccurredAt: z.number(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

function getErrorCode(error: Error): string | null {
  const { code } = serializeError(error);
  if (error instanceof AppError || code === 'storageFull') return code;
  const nativeCode = 'code' in error ? String(error.code) : '';
  return NATIVE_CODE_PATTERN.test(nativeCode) ? nativeCode : null;
}

/** A stack starts with the message, so only the text after the message is read. */
function listStackFrames({ stack = '', message }: Error): string[] {
  const messageIndex = stack.indexOf(`${message}\n`);
  if (messageIndex === -1) return [];
  return [...stack.slice(messageIndex + message.length).matchAll(STACK_FRAME_PATTERN)]
    .slice(0, MAX_STACK_FRAME_COUNT)
    .map(([, functionName, position]) => `  at ${functionName} ${position}`);
}

/**
 * Describes `error` and its causes by class, code and bundle position. It copies no part of a
 * message, which can quote screenshot text, a URL or a path.
 */
export function describeError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const labels = [
    ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    getErrorCode(error),
    KNOWN_PHRASES.find((phrase) => error.message.includes(phrase)),
  ];
  const lines = [labels.filter(Boolean).join(': '), ...listStackFrames(error)];
  if (error.cause !== undefined && depth < MAX_CAUSE_DEPTH) {
    lines.push(`Caused by ${describeError(error.cause, depth + 1)}`);
  }
  return lines.join('\n');
}

/** Counts repeats in one entry, so that a failure on every clock tick evicts no other entry. */
export function compactLogEntries(entries: readonly LogEntry[]): LogEntry[] {
  const entriesByKey = new Map<string, LogEntry>();
  for (const entry of entries) {
    const key = `${entry.operation} ${entry.description}`;
    const occurrenceCount = entry.occurrenceCount + (entriesByKey.get(key)?.occurrenceCount ?? 0);
    entriesByKey.delete(key);
    entriesByKey.set(key, { ...entry, occurrenceCount });
  }
  return [...entriesByKey.values()].slice(-MAX_LOG_ENTRY_COUNT);
}

export function formatLogEntry(entry: LogEntry): string {
  const time = new Date(entry.lastOccurredAt).toISOString();
  return `${time} ${entry.operation} (count: ${entry.occurrenceCount})\n${entry.description}\n`;
}
