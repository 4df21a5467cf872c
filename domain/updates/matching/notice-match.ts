import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { isJourney } from '@/domain/trips/trip-mode';
import {
  compareTexts,
  listIdentifiers,
  type Confidence,
  type Match,
  type ParsedLeaf,
} from '@/domain/updates/matching/match';
import {
  collectEvidence,
  compareIdentifier,
  compareNouns,
  compareRoutes,
  hasEndedBefore,
  type NoticeEvidence,
  type NoticeSource,
} from '@/domain/updates/matching/notice-evidence';
import { computeTitleShare, isVenueMentioned } from '@/domain/updates/matching/plan-match';
import { isSameName, isShorterForm, listNameWords } from '@/domain/updates/names';
import { getFieldValue } from '@/domain/updates/plan-fields';
import { computeMentionShare, splitWords } from '@/domain/words';

type Trip = ParsedLeaf<'trip'>;

/** Gates, platforms and delays are announced within this time of a departure. */
const NEAR_DEPARTURE_MS = 30 * HOUR_MS;
/** How long after a leaf's `archiveAt` a notice can still be about it. */
const GRACE_PERIODS_MS = { event: HOUR_MS, trip: 6 * HOUR_MS, parcel: 7 * DAY_MS };
/** A chat's header, or an email's sender, is within this many rows of the top. */
const HEADER_ROW_COUNT = 4;
const EVENT_WEIGHTS = { title: 2, longTitle: 3, venue: 3, correspondent: 3, day: 1.5, time: 1 };
const MIN_LIKELY_EVENT_SCORE = 3;
const SENDER = /\bfrom (\S+)/;

function isFromCorrespondent({ notice }: NoticeSource, text: string): boolean {
  return (
    notice.correspondent !== null &&
    computeMentionShare(listNameWords(notice.correspondent), splitWords(text)) === 1
  );
}

function matchTrip(source: NoticeSource, plan: Trip, evidence: NoticeEvidence): Match | null {
  const { notice, revision } = source;
  const { identifier, reference, topic, day, time } = evidence;
  if (identifier === 0 && topic < 0) return null;
  const route = compareRoutes(source, plan);
  const isNear = (plan.dueAt ?? revision.statedAt) - revision.statedAt < NEAR_DEPARTURE_MS;
  const isCurrent = day > 0 || isNear;
  const isAdvanceNotice =
    !notice.isDelay &&
    (notice.isRestatement ||
      notice.changes.some((change) => change.type !== 'text' || change.fieldName !== 'gate'));

  function assessEvidence(): Confidence | null {
    if (identifier === 0 && route < 0) return null;
    if (reference > 0) return day >= 0 || !isJourney(plan.fields) ? 'certain' : 'possible';
    // Another booking shares the departure's gate and delay, but not its changes or cancellation.
    if (day < 0 || (reference < 0 && (identifier === 0 || isAdvanceNotice))) return null;
    if (identifier > 0 && isCurrent) return 'certain';
    if (identifier > 0) return isAdvanceNotice ? 'likely' : 'possible';
    if (time < 0 && isJourney(plan.fields)) return null;
    const isFromProvider = isFromCorrespondent(source, plan.rawText);
    const agreementCount = route + Math.max(time, 0) + topic + day + Number(isFromProvider);
    const isNamed = route > 0 || time > 0 || isFromProvider;
    if (isNamed && agreementCount >= 2 && (isCurrent || isAdvanceNotice)) return 'likely';
    return isCurrent && topic + route > 0 ? 'possible' : null;
  }

  const confidence = assessEvidence();
  return confidence && { confidence, score: identifier + reference + route + 2 * day + time };
}

function matchParcel(
  source: NoticeSource,
  plan: ParsedLeaf,
  evidence: NoticeEvidence,
): Match | null {
  const { reference, topic, day } = evidence;
  if (reference < 0 || (reference === 0 && topic <= 0)) return null;
  const words = source.leaf.listWords();
  const carrierWords = listNameWords(getFieldValue(plan, 'carrier') as string | null);
  const hasNumberEnding = listIdentifiers(plan).some((number) =>
    words.some((word) => word.length >= 4 && number.toLowerCase().endsWith(word)),
  );
  const score =
    2 * (reference + Number(hasNumberEnding) + computeTitleShare(plan, source.leaf)) +
    Math.max(
      computeMentionShare(carrierWords, words),
      Number(isFromCorrespondent(source, plan.rawText)),
    ) +
    day / 2;
  const sender = SENDER.exec(source.leaf.title)?.[1] ?? null;
  const hasOtherSender = listNameWords(sender).some((word) => !plan.listWords().includes(word));
  return { confidence: score >= (hasOtherSender ? 2 : 1) ? 'likely' : 'possible', score };
}

function matchEvent(
  source: NoticeSource,
  plan: ParsedLeaf<'event'>,
  { reference, topic, day, time }: NoticeEvidence,
): Match | null {
  const { leaf, revision, notice } = source;
  const header = plan.rawText.split('\n', HEADER_ROW_COUNT).join(' ');
  const titleShare = computeTitleShare(plan, leaf);
  const hasVenue = isVenueMentioned(plan, leaf);
  const isLongTitle =
    listNameWords(plan.title).length > 1 && !isSameName(plan.title, plan.fields.venue);
  const nameScore =
    (titleShare >= 0.5 ? titleShare * EVENT_WEIGHTS[isLongTitle ? 'longTitle' : 'title'] : 0) +
    Number(hasVenue) * EVENT_WEIGHTS.venue +
    Number(isFromCorrespondent(source, header)) * EVENT_WEIGHTS.correspondent;
  const score = nameScore + day * EVENT_WEIGHTS.day + time * EVENT_WEIGHTS.time;
  // A notice is usually about one occurrence, so it must not move or cancel the whole series.
  const isWeekly = plan.fields.repeatWeekdays.length > 0;
  if (reference > 0 && day >= 0 && !isWeekly) return { confidence: 'certain', score };
  if (nameScore === 0 || (topic < 0 && titleShare < 1 && !hasVenue)) return null;

  const statedVenue = getFieldValue(revision.content, 'venue') as string | null;
  const venue = compareTexts(statedVenue, plan.fields.venue, isSameName);
  const isRelocation =
    notice.isRestatement ||
    notice.changes.some((change) => change.type === 'text' && change.fieldName === 'venue');
  const isVenueUncertain =
    revision.content.uncertainFields.some(({ fieldName }) => fieldName === 'venue') ||
    isSameName(statedVenue, notice.correspondent) ||
    isShorterForm(statedVenue, plan.rawText);
  const isNamedWithDay = titleShare === 1 && nameScore > EVENT_WEIGHTS.title && day > 0;
  const isAnotherPlan =
    day < 0 ||
    time < 0 ||
    reference < 0 ||
    (notice.correspondent !== null && nameScore <= EVENT_WEIGHTS.title && time <= 0) ||
    (notice.isRestatement && titleShare < 0.5 && time <= 0) ||
    (venue < 0 && !hasVenue && !isRelocation && !isVenueUncertain && !isNamedWithDay);
  const isLikely = score >= MIN_LIKELY_EVENT_SCORE && !isAnotherPlan && !isWeekly;
  return score > 0 ? { confidence: isLikely ? 'likely' : 'possible', score } : null;
}

function matchByKind(
  source: NoticeSource,
  plan: ParsedLeaf,
  evidence: NoticeEvidence,
): Match | null {
  if (plan.kind === 'trip') return matchTrip(source, plan, evidence);
  if (plan.kind === 'event') return matchEvent(source, plan, evidence);
  return matchParcel(source, plan, evidence);
}

/** Returns how well the notice of `source` fits `plan`. */
export function matchNotice(source: NoticeSource, plan: ParsedLeaf): Match | null {
  const { notice, revision } = source;
  const identifier = compareIdentifier(notice.identifier, plan);
  const isParcel =
    plan.kind === 'parcel' || (plan.kind === 'note' && notice.topics.includes('parcel'));
  if (isParcel && identifier > 0) return { confidence: 'certain', score: 0 };
  if (plan.kind !== 'event' && plan.kind !== 'trip' && plan.kind !== 'parcel') return null;
  if (identifier < 0 || hasEndedBefore(plan, revision.statedAt - GRACE_PERIODS_MS[plan.kind])) {
    return null;
  }
  const evidence = collectEvidence(source, plan);
  // Without an identifier or its date, a notice cannot be about a plan that was captured later.
  const isOlder = (revision.sentAt ?? revision.statedAt) < plan.capturedAt;
  if (isOlder && Math.max(identifier, evidence.reference, evidence.day) <= 0) return null;
  const match = matchByKind(source, plan, evidence);
  if (match === null) return null;
  const isUnrelatedChange = notice.changes.length > 0 && compareNouns(notice, plan) < 0;
  return isUnrelatedChange ? { ...match, confidence: 'possible' } : match;
}
