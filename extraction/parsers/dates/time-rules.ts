import { getClockTime, MINUTES_PER_DAY, NOON_MINUTES } from '@/extraction/parsers/dates/clock-time';
import { hasTag, type ClockTime, type DateToken } from '@/extraction/parsers/dates/date-token';
import { createGuess, createRule, type Reader } from '@/extraction/parsers/dates/rule-engine';

/** A `Clock` is any token that could be a time. These are "7", "730", "7.30" and "19h". */
const BARE = 'Clock=BareHour|LikelyTime';
/** What can follow an hour or a day that is only a number. */
export const BOUNDARY = 'Boundary|Approval|HourCue|Range|Day|Time|Period';

function createTime(time: ClockTime): Partial<DateToken> {
  return { tags: ['Time', 'Clock'], time };
}

export const readTime: Reader<unknown> = ({ Hour, Clock, Minute }) =>
  createTime(getClockTime(Hour ?? Clock, Minute?.value));

export const readLikelyTime: Reader<unknown> = ({ Hour, Minute }) => ({
  tags: ['LikelyTime', 'Clock'],
  time: getClockTime(Hour, Minute?.value),
});

export const readMeridiemTime: Reader<unknown> = ({ Clock, Meridiem }) => {
  const time = getClockTime(Clock);
  if (time.minutes >= 13 * 60 && Clock.time) return createTime(time);
  // "17 pm" can be a misread "7 pm", and "20 am" and "00 pm" are no times.
  if (time.minutes >= 13 * 60)
    return Meridiem.value ? { tags: ['Time', 'Misspelled'], time } : null;
  if (Clock.value === 0 && !Clock.time) return null;
  const offset = Meridiem.word === 'p' || Meridiem.value === 12 ? NOON_MINUTES : 0;
  return createTime({ minutes: (time.minutes % NOON_MINUTES) + offset, notation: 'meridiem' });
};

const readNamedTime: Reader<unknown> = ({ NamedTime }) =>
  createTime({ minutes: 60 * NamedTime.value, notation: 'meridiem' });

const readSpokenTime: Reader = ({ Fraction, Minute, relation, Clock }) => {
  const { minutes, notation } = getClockTime(Clock);
  const offset = (Minute?.value ?? 60 * Fraction.value) * (hasTag(relation, 'Range') ? -1 : 1);
  if (Math.abs(offset) >= 60) return null;
  return createTime({ minutes: (minutes + offset + MINUTES_PER_DAY) % MINUTES_PER_DAY, notation });
};

/** A weak cue is not enough for a number in words: "that one works". */
const readDigitTime: Reader = (match, context) =>
  hasTag(match.Clock, 'Spelled') ? null : readTime(match, context);

/** The dot of "Sat." and "p.m." ends no sentence. */
const readAbbreviation: Reader<unknown> = ({ Abbreviation, dot }) =>
  dot.index === Abbreviation.endIndex && !hasTag(Abbreviation, 'am', 'pm') ? {} : null;

/** "7pm Central Park" and "8pm London" name a place. */
const readZoneName: Reader<unknown> = ({ Zone, ZoneSuffix, Word }) => {
  const isPlace = hasTag(Zone, 'Place') || (hasTag(Zone, 'Region') && Word !== undefined);
  return isPlace && !ZoneSuffix ? null : { tags: ['PrintedZone'], word: Zone.word };
};

const readUtcOffset: Reader<unknown> = ({ sign, Clock, Minute }) => ({
  tags: ['Zone'],
  word: sign.word + Clock.word + (Minute?.word ?? ''),
});

/** Times that need no day or cue beside them. */
export const CLOCK_RULES = [
  createRule(readUtcOffset, ['gmt|utc sign=+|- Clock #:# Minute', 'gmt|utc sign=+|- Clock']),
  createRule(readTime, [
    'Hour #:# Minute #:# second=Minute',
    '!#:#|#+# [Hour #:# Minute] !pace|min|mins|minutes|remaining',
    '[Hour #.#|#;# Minute] Meridiem|NamedTime|OClock|ClockUnit|hrs',
    '[Hour=Hour24 #.# Minute] h', // 19.30h
    '[Hour .|:|,|h? Minute=RoundMinute] Meridiem', // 7 30pm
    '[Hour : Minute=RoundMinute] Range', // "Day 1: 30 guests" has this shape too.
    '[Hour #:# Minute=0|5] Meridiem', // 7:0 PM
    'Hour=HourWord -? Minute=MinuteWord', // five-thirty
    'Hour=HourWord oh Minute=HourWord',
    '!Infix|Month [Hour h?] Range end=Hour OClock|ClockUnit', // 19-22 Uhr
    '!Infix|Month [Hour h?] Range Hour24 h',
    '[Clock=FourDigitClock] Range FourDigitClock hrs',
    'Clock=FourDigitClock hrs', // 1930 hrs
  ]),
  createRule(readTime, [
    '[Hour=Hour24 #h# Minute] !Unit', // 19h30
    '[Hour #ClockUnit Minute] !Unit|Month|of', // 9u30
    '[Hour ClockUnit Minute=RoundMinute] !Unit|Month|of', // 19 h 30
    '!in|en|dans [Hour ClockUnit] !Minute',
    'Clock=Time hrs|h|ClockUnit',
    'Clock OClock',
  ]),
  createRule(readLikelyTime, ['[Hour #h# Minute] !Unit', '!in|within [Hour=Hour24 h|hs] !Number']),
  createRule(readAbbreviation, ['[Abbreviation dot=.] !End|.', 'Abbreviation=Meridiem dot=.']),
  createRule(readMeridiemTime, ['!#:# [Clock #.? °* Meridiem]']),
  // Alone, "Midnight" is more often part of a name.
  createRule(readNamedTime, [
    '12|Time NamedTime',
    'NamedTime=Noon',
    'at|from|Range|HourCue [NamedTime]',
    'Start|Weekday|RelativeDay|Month|Number Separator? [NamedTime] !Word',
  ]),
];

export const SPOKEN_RULE = createRule(readSpokenTime, [
  'Fraction relation=past|after|to|till|til Clock',
  '[Fraction=half Clock=BareHour|Time] !Infix|Unit|Quantity|Range', // The British "half 7".
  'Minute=Number min|mins|minutes? past Clock',
  'Minute=Number min|mins|minutes relation=to|after Clock',
  'at [Minute=Spelled relation=to|after Clock]', // Without "at", "five to seven" is a range.
]);

/** Numbers that are times because of the days and words around them, the strongest evidence first. */
export const BARE_HOUR_RULES = [
  createRule(readMeridiemTime, [
    'Clock=Time Meridiem=#a|#p',
    '[Clock Meridiem=#a] Range Clock #p', // 10a-2p
    '[Clock Meridiem=#p] Range Clock #a|#p',
    'Clock Range [Clock Meridiem=#p]',
    'Time Range [Clock Meridiem=#a]',
    'at|from|HourCue|Day Separator? [Clock Meridiem=#p]',
  ]),
  // Decimals, paces and phone numbers.
  createRule('Word', [
    'Number Infix|#,# Number',
    'Infix [Number]',
    'Time / km|mi',
    '[Number] #-# !Clock',
    'Number #-# Number #-# Number',
  ]),
  createGuess(readTime, ['[Clock=LikelyTime] !Currency', 'Start [Clock] Range end=Clock End']),
  createRule(readTime, [
    '[Clock -? ish] !Unit',
    `[${BARE}] '? til|till|until BareHour|LikelyTime`, // 11 till 3
    `[${BARE}] in|at|this the? Period`, // 8 in the morning
    `Day Separator* from? [${BARE}|FourDigitClock] #-#|to end=Clock !Time|Currency|Infix`,
    '[Clock=LikelyTime] Range LikelyTime !Currency',
    'Day Separator* [Clock=LikelyTime] !Currency|Number|Unit',
    'at [Clock=FourDigitClock] on? Day', // at 1645 tomorrow
    'Time Range [Clock=LikelyTime|FourDigitClock] !Word|Number',
    'Time Range [Clock=Hour24] End',
    `Time #-# [${BARE}] !#Word`, // 9am-11
  ]),
  createRule(readTime, [`[${BARE}] '? Range|or Time|late`]),
  // "at 12 High Street", "from 2 to 4 people" and "a 5-star hotel" have counts.
  createRule('Word', [
    `[${BARE} Range BareHour] !${BOUNDARY}|Zone`,
    `[${BARE}] !${BOUNDARY}|Zone`,
    `[${BARE}] #- Word|Unit`,
  ]),
  createRule(readTime, [
    `at|from|HourCue about|like? [${BARE}]`,
    `TimeLabel :|is? [${BARE}]`,
    `Start|Separator|TimeLabel time :? [${BARE}]`,
    `ChangeVerb|back !Symbol? !Symbol? !Symbol? to [${BARE}]`, // move brunch to 10
    `make Word [${BARE}]`, // make dinner 8
    `early|late ,|. [${BARE}]`, // "too early, 9"
    `Start Asterisk|like [${BARE}]`, // *8
    `Day at [Clock=Hour|FourDigitClock] ${BOUNDARY}`,
    `!CountCue [${BARE}] Range BareHour Day`, // 3-4 tomorrow
    `!CountCue [${BARE}] to BareHour on Day`, // "3-1 on Saturday" is a score.
    `!CountCue [${BARE}] Day Period`,
    `!CountCue [${BARE}] DayWithPeriod`, // 10 tonight
    '[Clock=LikelyTime] ,? Day|Question|start',
    'for|is|it|the|a|an [Clock=QuarterHour]', // the 7.45
  ]),
  createRule(readDigitTime, [
    `NamedDay|Period ,? [${BARE}] !Time`, // Friday 7
    `Day ,? [${BARE}] Range|Question`,
    `!CountCue [${BARE}] Approval|#Asterisk`, // 8 it is
    `Start|SentenceEnd|,|or|ok|so|yes|yeah|yep|actually [${BARE}] Question|at|NamedDay`,
  ]),
  createRule(readTime, [`Time in|the|Period|'* Range|or [${BARE}]`]),
  createRule(readZoneName, ['Time [,? (? Zone ZoneSuffix? )?] .? Word?']),
];
