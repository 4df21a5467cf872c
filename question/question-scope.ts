import {
  createFields,
  LEAF_KINDS,
  type LeafDetails,
  type LeafKind,
} from '@/domain/leaves/leaf-fields';
import { composePattern, createWordPattern } from '@/domain/pattern';
import { hasIntentField } from '@/question/answer-facts';
import type { Intent } from '@/question/intents';
import type { Question } from '@/question/parse-question';

const AGENDA_KINDS: readonly LeafKind[] = ['event', 'trip', 'parcel', 'note'];
/** A code leaf holds none of these codes, even when its text says "delivered to your door". */
const CODE_SUBJECT = createWordPattern(`
  door, gate, entry, access, building, garage, alarm, lock, locker, lockbox, padlock, key, safe,
  security, verification, pin, zip, post, postal, sort, area, dress`);
const OTHER_CODE = composePattern`${CODE_SUBJECT} codes?\b|\bcodes? (?:for|to|of) .*${CODE_SUBJECT}`;

export function listSpecificIntents({ intents }: Question): Intent[] {
  return intents.filter(({ isGeneric }) => !isGeneric);
}

export function isHoursQuestion({ intents }: Question): boolean {
  return intents.some(({ fieldNames }) => fieldNames.includes('hours'));
}

function listImpliedKinds(question: Question): readonly LeafKind[] {
  const { topic, keywords, range, order } = question;
  if (topic !== null) return [topic.kind];
  if (keywords.length > 0 || question.isCaptureRange) return LEAF_KINDS;
  const intents = listSpecificIntents(question);
  if (intents.length === 0) return range !== null || order === 'next' ? AGENDA_KINDS : [];
  return LEAF_KINDS.filter((kind) => {
    const emptyDetails = { kind, fields: createFields(kind) } as LeafDetails;
    return intents.every((intent) => hasIntentField(emptyDetails, intent));
  });
}

/** Returns the kinds that can answer: none when `question` says nothing about any leaf. */
export function listCandidateKinds(question: Question): readonly LeafKind[] {
  // Of a place, only the opening hours depend on the day.
  const excludesPlaces =
    question.range !== null && !question.isCaptureRange && !isHoursQuestion(question);
  const excludesCodes = OTHER_CODE.test(question.text) && !question.topic?.subtype;
  return listImpliedKinds(question).filter(
    (kind) => !(kind === 'place' && excludesPlaces) && !(kind === 'code' && excludesCodes),
  );
}
