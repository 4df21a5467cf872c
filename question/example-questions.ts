import { LEAF_KINDS } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';

const GENERAL_QUESTIONS = ['What’s next?', 'What’s on this weekend?', 'What’s my seat?'];
/** A longer question does not fit on one line. */
const MAX_EXAMPLE_LENGTH = 38;

function createLeafQuestion({ details, title }: LeafSummary): string | null {
  switch (details?.kind) {
    case 'trip': {
      const { mode, destinationName } = details.fields;
      if (mode === 'stay') return 'When do I check in?';
      return destinationName && `When is my ${mode} to ${destinationName}?`;
    }
    case 'event':
      return details.fields.venue && `Where is ${title}?`;
    case 'place':
      return details.fields.hours.length > 0 ? `Is ${title} open?` : null;
    case 'product':
      return details.fields.price && `How much for ${title}?`;
    case 'parcel':
      return 'When does my parcel arrive?';
    case 'recipe':
      return `${title} ingredients?`;
    case 'code':
      return 'What’s my discount code?';
    default:
      return null;
  }
}

/** Returns general questions and at most one a kind. The caller keeps those that have an answer. */
export function listExampleCandidates(leaves: LeafSummary[]): string[] {
  const leafQuestions = LEAF_KINDS.flatMap((kind) => {
    const questions = leaves.filter((leaf) => leaf.kind === kind).map(createLeafQuestion);
    return questions.find((question) => question && question.length <= MAX_EXAMPLE_LENGTH) ?? [];
  });
  return [...GENERAL_QUESTIONS, ...leafQuestions];
}
