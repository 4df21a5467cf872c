/**
 * The words of dates and times. Each key holds the tags that the lexer gives to its phrases, and
 * a number among them is their value.
 */
import { createLexicon, createPhrasePattern, type Lexicon } from '@/extraction/lexicon/lexicon';

export const MONTH_NAME =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:tember|t)?|oct(?:ober)?|(?:nov|dec)(?:ember)?/i;
export const WEEKDAY_NAME =
  /(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat/i;
export const MONTH_NAMES = `january february march april may june july august september october
  november december`.split(/\s+/);
export const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
export const MONTH_PREFIXES = MONTH_NAMES.map((name) => name.slice(0, 3));
export const WEEKDAY_PREFIXES = WEEKDAY_NAMES.map((name) => name.slice(0, 3));

const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);

/** Lists that a semicolon separates take consecutive values, from the one in their key. */
export function createTagLexicon(table: Record<string, string>): Lexicon<string> {
  const entries = Object.entries(table).flatMap(([key, lists]) =>
    lists
      .split(';')
      .map((list, step) => [key.replace(/-?\d+$/, (first) => `${+first + step}`), list]),
  );
  return createLexicon(Object.fromEntries(entries));
}

/** Continues `words`, which end at 19, with "twenty", "twenty one" and so on. */
function addTens(words: string[], ending: string): string[] {
  const listTen = (stem: string): string[] => [
    stem + ending,
    ...words.slice(0, 9).map((unit) => `${stem}y ${unit}`),
  ];
  return [...words, ...['twent', 'thirt', 'fort', 'fift'].flatMap(listTen)];
}

/** Display type is recognised with a space after every letter, or after one. */
function listSpacedForms(name: string): string {
  const letters = [...name];
  const splitForms = letters.map((_, index) => `${name.slice(0, index)} ${name.slice(index)}`);
  return [letters.join(' '), ...(name.length > 4 ? splitForms : [])].join();
}

// A `Foreign` word is German, French, Spanish, Italian, Portuguese or Dutch. It enables the
// `Ambiguous` words, which mean something else in English.
export const WEEKDAY_WORDS = {
  'Weekday 0': WEEKDAY_NAMES.map(listSpacedForms).join(';'),
  'Weekday Abbreviation 0': 'sun; mon; tue(s); wed(s); thu, thur(s); fri; sat',
  'PluralWeekday 0': WEEKDAY_NAMES.map((name) => `${name}s`).join(';'),
  'Foreign Weekday 0': 'sonntag(s), dimanche, domenica, zondag',
  'Foreign Weekday 1': 'montag(s), lundi, lunes, lunedi, segunda feira, maandag',
  'Foreign Weekday 2': 'dienstag(s), martes, martedi, terca feira, terca, dinsdag',
  'Foreign Weekday 3': 'mittwoch(s), mercredi, miercoles, mercoledi, quarta feira, woensdag',
  'Foreign Weekday 4': 'donnerstag(s), jeudi, jueves, giovedi, quinta feira, donderdag',
  'Foreign Weekday 5': 'freitag(s), vendredi, viernes, venerdi, sexta feira, vrijdag',
  'Foreign Weekday 6': 'samstag(s), sonnabend, samedi, sabado(s), sabato, zaterdag',
  'Ambiguous Weekday Abbreviation 0': `domingo(s), dom, dim; lun, seg; mardi; mie, mer, qua;
    jue, jeu, gio; vie, ven, sex(ta); sab, sam`,
  'Ambiguous ShortWeekday 0':
    'su, so, zo; mo, ma; tu, di, ter; we, mi, wo; do, qui; fr, vr; sa, za',
};

export const CLOCK_WORDS = {
  'Meridiem 0': 'a m',
  'Meridiem 12': 'p m, nn',
  'Misspelled Meridiem 12': 'pn, prn',
  'NamedTime 0': 'midnight, mid night, midnite, minuit, medianoche, mezzanotte, mitternacht',
  'NamedTime Noon 12': 'noon, noonish, mid day',
  OClock: "o'clock, o clock",
  'Foreign OClock': 'uhr, uh r, u hr, uur',
  'Ambiguous ClockUnit': 'h, hs, hrs, horas, heures, u',
  Range: 'to, til(l), until, untill, through, thru',
  'Ambiguous Range': "bis, bis zum, au, jusqu'a(u), al, hasta, hasta el/las, ate, tot, t m",
  'Ambiguous Range at': 'a, a las/la, alle, alle ore, as',
};

/** The phone's zone is taken when a name lists it, and otherwise the first zone. */
export const ZONES_BY_NAMES: Record<string, string[]> = {
  'et, est, edt, eastern': ['America/New_York', 'America/Toronto', 'America/Detroit'],
  'ct, cst, cdt, central': ['America/Chicago', 'America/Winnipeg', 'Asia/Shanghai'],
  'mt, mst, mdt, mountain': ['America/Denver', 'America/Edmonton', 'America/Phoenix'],
  'pt, pst, pdt, pacific': ['America/Los_Angeles', 'America/Vancouver'],
  'akst, akdt': ['America/Anchorage'],
  hst: ['Pacific/Honolulu'],
  utc: ['UTC'],
  gmt: ['UTC', 'Europe/London', 'Europe/Dublin'],
  'bst, uk, london': ['Europe/London'],
  'cet, cest': ['Paris', 'Berlin', 'Madrid', 'Rome', 'Amsterdam'].map((city) => `Europe/${city}`),
  'eet, eest': ['Europe/Athens'],
  'ist, india': ['Asia/Kolkata', 'Asia/Calcutta', 'Europe/Dublin', 'Asia/Jerusalem'],
  sgt: ['Asia/Singapore'],
  hkt: ['Asia/Hong_Kong'],
  jst: ['Asia/Tokyo'],
  kst: ['Asia/Seoul'],
  aest: ['Australia/Brisbane', 'Australia/Sydney', 'Australia/Melbourne', 'Australia/Hobart'],
  'aedt, aet, sydney, melbourne': ['Australia/Sydney', 'Australia/Melbourne', 'Australia/Hobart'],
  'acst, acdt': ['Australia/Adelaide', 'Australia/Darwin'],
  'awst, perth': ['Australia/Perth'],
  'nzst, nzdt, nzt': ['Pacific/Auckland'],
};

export const DATE_LEXICON = createTagLexicon({
  ...WEEKDAY_WORDS,
  ...CLOCK_WORDS,
  'Month 1': MONTH_NAMES.map(listSpacedForms).join(';'),
  'Month Abbreviation 1': 'jan; feb; mar; apr; may; jun; jul; aug; sep(t); oct; nov; dec',
  'Foreign Month 1': 'januar, janner, janvier, janv, enero, ene, gennaio, janeiro, januari',
  'Foreign Month 2': 'februar, fevrier, fevr, fev, febrero, febbraio, fevereiro, februari',
  'Foreign Month 3': 'marz, maerz, mrz, marzo, maart, mrt',
  'Foreign Month 4': 'avril, avr, abril, abr, aprile',
  'Foreign Month 5': 'mai, mayo, mag, maggio, maio, mei',
  'Foreign Month 6': 'juni, juin, junio, giugno, giu, junho',
  'Foreign Month 7': 'juli, juillet, juil, julio, luglio, julho',
  'Foreign Month 8': 'aout, agosto, augustus',
  'Foreign Month 9': 'septembre, septiembre, setiembre, settembre, setembro',
  'Foreign Month 10': 'oktober, okt, octobre, octubre, ottobre, ott, outubro',
  'Foreign Month 11': 'novembre, noviembre, novembro',
  'Foreign Month 12': 'dezember, dez, decembre, diciembre, dic, dicembre, dezembro',
  'Ambiguous Month 1': 'gen',
  'Ambiguous Month 3': 'mars, marco',
  'Ambiguous Month 7': 'lug; ago; set; out',

  'Number Spelled HourWord Clock BareHour 1': CARDINALS.slice(0, 12).join(';'),
  'Number Spelled MinuteWord 10': addTens(CARDINALS, 'y').slice(9).join(';'),
  'Ordinal DayNumber 1': addTens(ORDINALS, 'ieth').slice(0, 31).join(';'),
  'Misspelled DayNumber 10': 'io(th), loth; ii(th), llth, lith, ilth',
  OrdinalSuffix: 'st, nd, rd, th, tn, ih, lh, er, º',
  'Fraction 0.25': 'quarter, a quarter, quarter of an, a quarter of an',
  'Fraction 0.5': 'half, a half, half a/an',
  'Fraction 0.75': 'three quarters of an',
  'Number 2': 'a couple, a couple of',
  AndAHalf: 'and a half',
  'Unit 1': 'm, min(s), minute(s)',
  'Unit 60': 'h, hr(s), hour(s)',
  'Unit InDays 1440': 'day(s)',
  'Unit InDays InWeeks 10080': 'week(s), wk(s)',
  'Unit InDays InWeeks 20160': 'fortnight(s)',

  'RelativeDay -2': 'day before yesterday; yesterday; today',
  'RelativeDay 1': 'tomorrow, tomorow, tommorow, tommorrow, tmr(w), tmw, tomo(z), # moro(w)/morrow',
  'RelativeDay 2': 'day after tomorrow, the day after tomorrow',
  'RelativeDay night -1': 'last night; tonight, tonite, # nite',
  'Foreign RelativeDay 0': "heute, aujourd'hui, hoy, oggi, hoje, vandaag; demain, domani, amanha",
  'Foreign RelativeDay night 0': 'heute abend, ce soir, esta noche, stasera, vanavond',
  'Ambiguous RelativeDay 1': 'morgen, manana',
  'RelativeMonth 0': 'this/the/each/every month; next month',
  'Period morning': 'morning, early/late morning, early/late in the morning',
  'Period afternoon': 'afternoon, arvo, early/late afternoon',
  'Period evening': 'evening, early/late evening, late in the evening',
  'Period night': 'night, nite, late night, late at night',
  'Ambiguous Period morning': 'de/por la manana, du matin, morgens, da manha, di mattina',
  'Ambiguous Period evening': 'de/por la tarde/noche, du soir, abends, da tarde/noite, di sera',
  evening: 'late',

  // The value is the month and day, or the days from Easter Sunday.
  'Holiday 101': 'new year(s) day',
  'Holiday 214': 'valentine(s), valentine(s) day',
  'Holiday 317': 'st patrick(s) day',
  'Holiday 1031': "halloween, hallowe'en",
  'Holiday 1224': 'christmas/xmas eve; christmas/xmas day; boxing day',
  'Holiday 1231': 'new year(s) eve, nye',
  'Holiday Thanksgiving 0': 'thanksgiving, thanksgiving day',
  'Easter -1': 'easter saturday; easter sunday/day; easter monday',

  Zone: Object.keys(ZONES_BY_NAMES).join(),
  Region: 'eastern, central, mountain, pacific, mt',
  Place: 'uk, london, india, sydney, melbourne, perth',
  ZoneSuffix: 'time, standard/daylight time, time us canada, time us and canada',

  'Ambiguous at': 'um, ore, om',
  'Ambiguous from': 'von, vom, ab, du, desde, dal, dalle, das, van, vanaf, a partir de/das',
  'Ambiguous of': 'de, del',
  'Ambiguous the': 'den, le, el, il',
  'Ambiguous and': 'und, et, y, e, en',
  ChangeVerb: `moved, pushed, pushing, changed, switched, shifted, bump(ed), reschedule(d),
    rescheduling, postpone(d), delayed, retimed, updated, forward`,
  /** These also name a plan: "my shift", "moving house". */
  'ChangeVerb PlanWord': 'shift, move, moving, change, changing, push, switch',
  /** These can stand between the day and the time of one phrase. */
  Connector: `at, on, of, from, for, by, the, around, about, approx, between, starting, starts, sharp,
    before, after`,
  /** Before a number, these make it an hour. */
  HourCue: `around, by, til(l), until, after, before, between, make it/that, say, how/what about, do,
    still, on for, prob(s), probably, maybe, now, not, instead of`,
  TimeLabel: 'doors, doors open, show, start(s), kick off',
  /** After a number, these make it an hour. */
  Approval: `it is, work(s), then, sharp, instead, suits, as usual, ok, okay, good, onwards,
    would work/suit/be, is/sounds fine/good/great/perfect/better/easier/ok/too`,
  /** Before "3/14", these make it a date and not a fraction. */
  DateCue: `on, by, for, from, to, until, til(l), thru, through, date(d), when, due, end(s), exp,
    expire(s), arrive(s), arriving, delivery, later than, start(s), starting, before, after, deadline`,
  /** Any other word after a number makes it a count or a rank: "at 4 people", "the 3rd floor". */
  Boundary: `at, on, in, from, for, and, or, but, so, if, with, is, it, please, pls, sounds, though, tho, now, as,
    outside, near, i, we, you, yeah, right, lol, because, cos, this, next, would, should, see, too,
    latest, start, open, free, available`,
  CountCue:
    'for, of, all, just, only, the, a(n), this, that, other, another, good, big, game, day, room',
  Quantity: `cup(s), tsp, tbsp, teaspoon(s), tablespoon(s), inch(es), off, price, people, star(s),
    guests, adults, nights, spots, seats`,
  Currency: 'eur, euro(s), usd, gbp, chf, each',
  NumberLabel:
    'gate, terminal, platform, track, seat, row, episode, chapter, season, part, vol, age(s)',
  /** These hide a word that is no month, weekday or period here. */
  Word: `may be/have/not/work/need/also/apply, match, good morning/afternoon/evening/night,
    i/we/he/she/they/just/was sat, the/full sun, newly wed, sat down/there/nav, sat next to,
    sun cream/dried/exposure/protection`,
});

/** These tell English text from that of the other supported languages. */
export const FREQUENT_WORDS = {
  english:
    'the and of to for with your you is are at on from this by we our free more all pm'.split(' '),
  foreign:
    `der die das und mit fur von zum zur ihre sie ist im uhr nicht eintritt le les et du des pour
    avec vous votre une sur el los las para con por su una de del di della ore che alle em sua seu voce
    nao het een voor uw uur naar`.split(/\s+/),
};

/** A time after one of these is part of a message, and not its timestamp. */
export const WORD_BEFORE_STATED_TIME = createPhrasePattern(`
  at, by, for, from, to, til(l), until, around, about, it, is, the, do, say, or, meet, start(s), today,
  tonight, tomorrow`);
