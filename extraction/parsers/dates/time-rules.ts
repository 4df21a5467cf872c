import { getClockTime, MINUTES_PER_DAY, NOON_MINUTES } from '@/extraction/parsers/dates/clock-time';
import { hasTag, type ClockTime, type DateToken } from '@/extraction/parsers/dates/date-token';
import { createGuess, createRule, type Reader } from '@/extraction/parsers/dates/rule-engine';

/** A `Clock` is any token that could be a time. These are "7", "730", "7.30" and "19h". */
const BARE_CLOCK = 'Clock=BareHour|LikelyTime';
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
  createRule(readUtcOffset, {
    '7pm GMT+5:30': 'gmt|utc sign=+|- Clock InnerColon Minute',
    '7pm GMT+2': 'gmt|utc sign=+|- Clock',
  }),
  createRule(readTime, {
    '7:30:15 pm': 'Hour InnerColon Minute InnerColon second=Minute',
    '7:30': '!InnerColon|InnerPlus [Hour InnerColon Minute] !pace|min|mins|minutes|remaining',
    '7.35pm': '[Hour InnerDot Minute] Meridiem|NamedTime|OClock|ClockUnit|hrs',
    '19.30h': '[Hour=Hour24 InnerDot Minute] h',
    '7 30pm': '[Hour .|:|,|-|h? Minute=RoundMinute] Meridiem',
    '7: 30 - 9pm': '[Hour : Minute=RoundMinute] Range',
    '7:0 PM': '[Hour InnerColon Minute=0|5] Meridiem',
    'six-fifteen': 'Hour=HourWord -? Minute=MinuteWord',
    'six oh five': 'Hour=HourWord oh Minute=HourWord',
    '19-22 Uhr': '!Infix|Month [Hour=Hour24] Range end=Hour OClock|ClockUnit',
    '15-19h': '!Infix|Month [Hour h?] Range Hour24 h',
    '1405-1650 hrs': '[Clock=FourDigitClock] Range FourDigitClock hrs',
    '1930 hrs': 'Clock=FourDigitClock hrs',
  }),
  createRule(readTime, {
    '19h30': '[Hour=Hour24 InnerHourLetter Minute] !Unit',
    'lundi, portes 9h35': '[Hour ClockUnit Minute] !Unit|Month|of|Infix',
    'lundi, portes 9 h': '!in|en|dans [Hour ClockUnit] !Minute',
    '19:30 hrs - 21:00 hrs': 'Clock=Time hrs|h|ClockUnit',
    "7 o'clock": 'Clock OClock',
  }),
  createRule(readLikelyTime, {
    'at 9h35': '[Hour InnerHourLetter Minute] !Unit',
    'Friday 19h': '!in|within [Hour=Hour24 h|hs] !Number',
  }),
  createRule(readAbbreviation, {
    'Fri. at 7pm': '[Abbreviation dot=.] !End|.',
    '7 p.m. Friday': 'Abbreviation=Meridiem dot=.',
  }),
  createRule(readMeridiemTime, {
    '7pm': '!InnerColon [Clock TrailingDot? °* Meridiem]',
    '7:30p': 'Clock=Time Meridiem=AmLetter|PmLetter',
  }),
  // Without a cue, "Midnight" is more often part of a name.
  createRule(readNamedTime, {
    '12 noon': '12|Time NamedTime',
    'lunch noon': 'NamedTime=Noon',
    'until midnight': 'at|from|Range|HourCue [NamedTime]',
    'between 9 and midnight': 'Clock and [NamedTime]',
    'Friday, midnight': 'Start|Weekday|RelativeDay|Month|Number Separator? [NamedTime] !Word',
  }),
];

export const SPOKEN_RULE = createRule(readSpokenTime, {
  'quarter to 8': 'Fraction relation=past|after|to|till|til Clock',
  'half 7': '[Fraction=half Clock=BareHour|Time] !Infix|Unit|Quantity|InnerHyphen',
  'ten past 7': 'Minute=Number min|mins|minutes? past Clock',
  '10 minutes to 7': 'Minute=Number min|mins|minutes relation=to|after Clock',
  // Without "at", this is a range.
  'at five to seven': 'at [Minute=MinuteWord|five relation=to|after Clock]',
});

/** Numbers that are times because of the days and words around them, the strongest evidence first. */
export const BARE_HOUR_RULES = [
  createRule(readMeridiemTime, {
    '9a-3p': '[Clock Meridiem=AmLetter|PmLetter] Range Clock? Time|AmLetter|PmLetter',
    '9a PT': '[Clock Meridiem=AmLetter|PmLetter] Zone',
    '7-9p': 'Clock Range [Clock Meridiem=PmLetter]',
    '9pm-2a': 'Time Range [Clock Meridiem=AmLetter]',
    'at 7p': 'at|from|HourCue|Day|Period Separator? [Clock Meridiem=PmLetter]',
    'Friday at 6a': 'Day at [Clock Meridiem=AmLetter] !Word',
    'at 6a on Friday': 'at [Clock Meridiem=AmLetter] on? Day',
  }),
  createRule('Word', {
    'from 2,400': 'Number Infix|InnerComma Number',
    'version 1.2.3 works': 'Infix [Number]',
    '5:30/km': 'Time / km|mi',
    'delayed 21:15 → 22:05': 'ChangeVerb|departure|arrival !SentenceEnd|Range* Time [→] Time !Word',
    'at 415-8670': '[Number] InnerHyphen !Clock',
    'at 415-555-0142': 'Number InnerHyphen Number InnerHyphen Number',
  }),
  createGuess(readTime, {
    '19.00': '[Clock=LikelyTime] !Currency',
    '11 - 5': 'Start [Clock] Range end=Clock End',
  }),
  createRule(readTime, {
    '7ish': '[Clock -? ish] !Unit',
    '11 till 3': `[${BARE_CLOCK}] '? til|till|until BareHour|LikelyTime`,
    'for 8 in the morning': `[${BARE_CLOCK}] in|at|this the? Period`,
    'Sat 10-4 Elm Hall': `Day Separator* from? [${BARE_CLOCK}] InnerHyphen|to end=Clock !Time|Currency|Infix`,
    'Friday 1400-1800': 'Day Separator* from? [Clock=FourDigitClock] Range FourDigitClock',
    '19.00-21.00': '[Clock=LikelyTime] Range LikelyTime !Currency',
    '4 May · 19.30': 'Day Separator* [Clock=LikelyTime] !Currency|Number|Unit',
    'at 1645 tomorrow': 'at [Clock=FourDigitClock] on? Day',
    '1900 hrs - 2200': 'Time Range [Clock=LikelyTime|FourDigitClock] !Word|Number',
    '19:00 - 22': 'Time Range [Clock=Hour24] End',
    '9:30-11 Elm Hall': `Time InnerHyphen [${BARE_CLOCK}] !WordSuffix`,
  }),
  createRule(readTime, { '7-9pm': `[${BARE_CLOCK}] '? Range|or Time|late` }),
  // The number is a count or part of a name.
  createRule('Word', {
    'from 2 to 4 people': `[${BARE_CLOCK} Range BareHour] !${BOUNDARY}|Zone|of`,
    'at 12 High Street': `[${BARE_CLOCK}] !${BOUNDARY}|Zone|of`,
    'by 3 of us': `[${BARE_CLOCK} Range? BareHour?] of !Day`,
    'at 5-star hotels': `[${BARE_CLOCK}] TrailingHyphen Word|Unit|Quantity`,
  }),
  createRule(readTime, {
    'make it 8': `at|from|HourCue about|like? [${BARE_CLOCK}]`,
    'doors: 7': `TimeLabel :|is? [${BARE_CLOCK}]`,
    'Time: 7': `Start|Separator|TimeLabel time :? [${BARE_CLOCK}]`,
    'move brunch to 10': `ChangeVerb|back !Symbol? !Symbol? !Symbol? to [${BARE_CLOCK}]`,
    'make dinner 8': `make Word [${BARE_CLOCK}]`,
    'too early, 9': `early|late ,|. [${BARE_CLOCK}]`,
    '*8': `Start Asterisk|like [${BARE_CLOCK}]`,
    'Friday at 20': `Day at [Clock=Hour|FourDigitClock] ${BOUNDARY}`,
    'out 3-4 tomorrow': `!CountCue [${BARE_CLOCK}] Range BareHour Day`,
    // With a hyphen, this is a score.
    '3 to 4 on Friday': `!CountCue [${BARE_CLOCK}] to BareHour on Day`,
    'eight tomorrow night': `!CountCue [${BARE_CLOCK}] ,? Day Period`,
    'ten tonight': `!CountCue [${BARE_CLOCK}] ,? DayWithPeriod`,
    'an 8.20 start': '[Clock=LikelyTime] ,? Day|Question|start',
    'take the 7.45': 'for|is|it|the|a|an [Clock=QuarterHour]',
  }),
  createRule(readDigitTime, {
    'Friday 7': `NamedDay|Period ,? [${BARE_CLOCK}] !Time`,
    'May 4, 10 - 2': `Day ,? [${BARE_CLOCK}] Range|Question`,
    '8 it is': `!CountCue [${BARE_CLOCK}] Approval|TrailingAsterisk`,
    'or 9?': `Start|SentenceEnd|,|or|ok|so|yes|yeah|yep|actually [${BARE_CLOCK}] Question|at|NamedDay`,
  }),
  createRule(readTime, {
    '2 in the afternoon to 4': `Time in|the|Period|'* Range|or [${BARE_CLOCK}]`,
  }),
  createRule(readZoneName, { '7pm (Pacific Time)': 'Time [,? (? Zone ZoneSuffix? )?] .? Word?' }),
];
