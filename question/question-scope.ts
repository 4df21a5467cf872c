import {
  createFields,
  LEAF_KINDS,
  type LeafDetails,
  type LeafKind,
} from '@/domain/leaves/leaf-fields';
import { hasIntentField } from '@/question/answer-facts';
import type { Intent } from '@/question/intents';
import type { Question } from '@/question/parse-question';

const AGENDA_KINDS: readonly LeafKind[] = ['event', 'trip', 'parcel'];

export function listSpecificIntents({ intents }: Question): Intent[] {
  return intents.filter(({ isGeneric }) => !isGeneric);
}

export function isHoursQuestion({ intents }: Question): boolean {
  return intents.some(({ fieldNames }) => fieldNames.includes('hours'));
}

function listImpliedKinds(question: Question): readonly LeafKind[] {
  const { topic, keywords, range, order } = question;
  if (topic !== null) return [topic.kind];
  if (keywords.length > 0) return LEAF_KINDS;
  const intents = listSpecificIntents(question);
  if (intents.length === 0) return range !== null || order === 'next' ? AGENDA_KINDS : [];
  return LEAF_KINDS.filter((kind) => {
    const emptyDetails = { kind, fields: createFields(kind) } as LeafDetails;
    return intents.every((intent) => hasIntentField(emptyDetails, intent));
  });
}

/** Returns the kinds that can answer: none when `question` says nothing about any leaf. */
export function listCandidateKinds(question: Question): readonly LeafKind[] {
  const kinds = listImpliedKinds(question);
  // Of a place, only the opening hours depend on the day.
  const excludesPlaces = question.range !== null && !isHoursQuestion(question);
  return excludesPlaces ? kinds.filter((kind) => kind !== 'place') : kinds;
}
