import { createWordSet } from '@/domain/pattern';
import { splitWords } from '@/domain/words';

const STEP_OFFSETS = { next: 1, back: -1, repeat: 0 };
export type CookCommand = keyof typeof STEP_OFFSETS;

/** The only words that may accompany a command or an answer. Any other word marks conversation. */
const FILLER_WORDS = createWordSet(`
  ok okay alright right oh um uh and so now please thanks thank can could you go to the a one step
  page that this it again i`);
const AFFIRMATIVE_ANSWER = /^(?:(?:yes|yeah|yep|yup|sure|did|made)\b ?)+$/;
const NEGATIVE_ANSWER =
  /^(?:(?:no|nope|nah|not(?: yet| today| time)?|(?:didn t|did not)(?: make)?)\b ?)+$/;

export interface CookPosition {
  /** Equals the number of steps on the completion page. */
  stepIndex: number;
  /** Changes with every command, so that an unchanged step is read again. */
  commandCount: number;
}

function isCookCommand(word: string): word is CookCommand {
  return Object.keys(STEP_OFFSETS).includes(word);
}

function listKeywords(transcript: string): string[] {
  return splitWords(transcript).filter((word) => !FILLER_WORDS.has(word));
}

/** Returns the last command word, so that "next, no, back" goes back, and null for conversation. */
export function parseCookCommand(transcript: string): CookCommand | null {
  const keywords = listKeywords(transcript).filter((word) => word !== 'no');
  return keywords.every(isCookCommand) ? (keywords.at(-1) ?? null) : null;
}

/** Reads the answer to "Made it?". Returns null for any other speech. */
export function parseCompletionAnswer(transcript: string): 'yes' | 'no' | null {
  const answer = listKeywords(transcript).join(' ');
  if (AFFIRMATIVE_ANSWER.test(answer)) return 'yes';
  return NEGATIVE_ANSWER.test(answer) ? 'no' : null;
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
