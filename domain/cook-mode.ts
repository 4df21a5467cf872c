import { splitWords } from '@/domain/words';

const STEP_OFFSETS = { next: 1, back: -1, repeat: 0 };
export type CookCommand = keyof typeof STEP_OFFSETS;

export interface CookPosition {
  /** Equals the number of steps on the completion page. */
  stepIndex: number;
  /** Changes with every command, so that an unchanged step is read again. */
  commandCount: number;
}

function isCookCommand(word: string): word is CookCommand {
  return Object.keys(STEP_OFFSETS).includes(word);
}

/** Returns the last command word, so that "next, no, back" goes back. */
export function parseCookCommand(transcript: string): CookCommand | null {
  return splitWords(transcript).filter(isCookCommand).at(-1) ?? null;
}

export function applyCookCommand(
  position: CookPosition,
  command: CookCommand,
  stepCount: number,
): CookPosition {
  const stepIndex = Math.min(Math.max(position.stepIndex + STEP_OFFSETS[command], 0), stepCount);
  return { stepIndex, commandCount: position.commandCount + 1 };
}

export function getStepUtterance(steps: readonly string[], stepIndex: number): string {
  if (stepIndex >= steps.length) return 'That was the last step. Made it?';
  return `Step ${stepIndex + 1}. ${steps[stepIndex]}`;
}
