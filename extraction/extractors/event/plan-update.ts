import { getWeekday } from '@/domain/time/date-value';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import {
  getMentionIntent,
  isBareCorrection,
  OPTION,
} from '@/extraction/extractors/event/mention-intent';
import { ANY_ACTIVITY } from '@/extraction/lexicon/conversation-words';
import { NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';

/** How the next messages answer a mention. It is `pending` in the last message. */
export type MentionResponse = 'accepted' | 'refused' | 'unclear' | 'pending';

interface PlanHistory {
  plan: EventPlan;
  /** The plan before its last change, which a refusal restores. */
  earlierPlan: EventPlan;
}

function changesPlan({ day, time }: EventPlan, mention: DateMention): boolean {
  const changesDay = day !== null && mention.date !== null && mention.date !== day.date;
  return changesDay || (time !== null && mention.time !== null && mention.time !== time.time);
}

/** "Saturday works" after "next Saturday" or "the 20th" confirms that day. */
function repeatsDay(day: DateMention | null, mention: DateMention): boolean {
  if (!day?.date || !mention.date) return false;
  if (mention.dateForm !== 'weekday' || /next|this|week/i.test(mention.text)) return false;
  return getWeekday(mention.date) === getWeekday(day.date);
}

/** "See you at 7" after "7-10pm" confirms that time, and keeps its end and zone. */
function repeatsTime(time: DateMention | null, mention: DateMention): boolean {
  if (!time?.time || !mention.time || mention.endTime || mention.timeZone) return false;
  const differenceMinutes = parseMinutes(mention.time) - parseMinutes(time.time);
  return mention.isMeridiemMissing
    ? differenceMinutes % NOON_MINUTES === 0
    : differenceMinutes === 0 && !time.isMeridiemMissing;
}

/** A correction replaces only the parts that it states. */
function applyMention(plan: EventPlan, mention: DateMention): EventPlan {
  const hasExplicitTime = plan.time !== null && !plan.time.isMeridiemMissing;
  return {
    ...plan,
    day: mention.date === null || repeatsDay(plan.day, mention) ? plan.day : mention,
    time: mention.time === null || repeatsTime(plan.time, mention) ? plan.time : mention,
    previousTime: hasExplicitTime ? (plan.time?.time ?? null) : plan.previousTime,
    competingMentions: plan.competingMentions.filter((other) =>
      other.time === null ? mention.date === null : mention.time === null,
    ),
  };
}

function addCompetingMention(plan: EventPlan, mention: DateMention): EventPlan {
  return { ...plan, competingMentions: [...plan.competingMentions.slice(-2), mention] };
}

/** Both options share the time in "Friday or Saturday at 7", and the day in "7 or 8 on Friday". */
function addOption(plan: EventPlan, mention: DateMention): EventPlan {
  if (plan.time === null && mention.time !== null)
    return addCompetingMention({ ...plan, time: mention }, { ...mention, time: null });
  if (plan.day === null && mention.date !== null)
    return addCompetingMention({ ...plan, day: mention }, { ...mention, date: null });
  return addCompetingMention(plan, mention);
}

/** "Can't do Friday" withdraws Friday, in favour of another option if one was offered. */
function withdrawMention(plan: EventPlan, mention: DateMention, earlierPlan: EventPlan): EventPlan {
  const otherOptions = plan.competingMentions.filter(
    (other) => !repeatsTime(other, mention) && !repeatsDay(other, mention),
  );
  if (repeatsTime(plan.time, mention)) {
    const time = otherOptions.find((other) => other.time) ?? earlierPlan.time;
    return { ...plan, time: time === plan.time ? null : time, competingMentions: [] };
  }
  if (mention.time === null && (mention.date === plan.day?.date || repeatsDay(plan.day, mention))) {
    const day = otherOptions.find((other) => other.date) ?? earlierPlan.day;
    return day === null || day === plan.day
      ? { ...plan, isCancelled: true }
      : { ...plan, day, competingMentions: [] };
  }
  return { ...plan, competingMentions: otherOptions };
}

function findActivityName(text = ''): string | undefined {
  return ANY_ACTIVITY.exec(text)?.[0].toLowerCase();
}

/** "Is the game still Saturday?" is not about the practice that was just arranged. */
function isOtherTopic({ day, time }: EventPlan, mention: DateMention): boolean {
  const planActivity = findActivityName(day?.sentence) ?? findActivityName(time?.sentence);
  return (
    planActivity !== undefined &&
    (findActivityName(`${mention.textBefore} ${mention.textAfter}`) ?? planActivity) !==
      planActivity
  );
}

function applyChange(plan: EventPlan, mention: DateMention, isSettled: boolean): EventPlan {
  const changedPlan = applyMention(plan, mention);
  const replacedMention = mention.time === null ? plan.day : (plan.time ?? plan.day);
  return isSettled || replacedMention === null
    ? changedPlan
    : addCompetingMention(changedPlan, replacedMention);
}

/** Returns the state of a conversation after one more mention of a day or time. */
export function updatePlan(
  history: PlanHistory,
  mention: DateMention,
  response: MentionResponse,
): PlanHistory {
  const { plan, earlierPlan } = history;
  const intent = getMentionIntent(mention);
  // Without an earlier time, "make it 4" corrects a count.
  if (intent === 'ignored' || (plan.time === null && isBareCorrection(mention))) return history;
  if (intent === 'refusal')
    return { plan: withdrawMention(plan, mention, earlierPlan), earlierPlan };
  const isChange = changesPlan(plan, mention) && !plan.isCancelled && plan.time?.role !== 'entry';
  if (!isChange)
    return {
      plan: { ...applyMention(plan, mention), isCancelled: response === 'refused' },
      earlierPlan,
    };
  if (response === 'refused' || mention.role === 'entry') return history;
  if (OPTION.test(mention.textBefore)) return { plan: addOption(plan, mention), earlierPlan };
  const isUnanswered = response === 'pending' && mention.sentence.endsWith('?');
  const isSameTopic = !isOtherTopic(plan, mention);
  const isAboutPlan = intent === 'decision' || (intent === 'suggestion' && isSameTopic);
  if (!isAboutPlan || isUnanswered)
    return { plan: addCompetingMention(plan, mention), earlierPlan };
  const isSettled = isSameTopic && (intent === 'decision' || response === 'accepted');
  return { plan: applyChange(plan, mention, isSettled), earlierPlan: plan };
}
