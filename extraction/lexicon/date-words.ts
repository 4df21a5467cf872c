import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

export const MONTH_NAME =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:tember|t)?|oct(?:ober)?|(?:nov|dec)(?:ember)?/i;
export const WEEKDAY_NAME =
  /(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat/i;
export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
export const MONTH_PREFIXES = MONTH_NAMES.map((name) => name.slice(0, 3));
export const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');

export const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
export const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
  twentieth`.split(/\s+/);

/** Every English date phrase without a digit has one of these words. */
export const DATE_HINT_WORDS: ReadonlySet<string> = new Set([
  ...CARDINALS,
  ...ORDINALS,
  ...WEEKDAY_PREFIXES,
  ...`sunday monday tuesday tues wednesday weds thursday thur thurs friday saturday today tonight tomorrow
  yesterday morning afternoon arvo evening night nite noon noonish midday midnight hour hours minute
  minutes day days week weeks fortnight thirtieth eve halloween thanksgiving valentine's valentines`.split(
    /\s+/,
  ),
]);

/** By English word, the German, French, Spanish, Italian, Portuguese and Dutch words that English text lacks. */
const DISTINCT_WORDS = {
  january: 'januar, janner, janvier, janv, enero, ene, gennaio, janeiro, januari',
  february: 'februar, fevrier, fevr, fev, febrero, febbraio, fevereiro, februari',
  march: 'marz, maerz, mrz, marzo, maart, mrt',
  april: 'avril, avr, abril, abr, aprile',
  may: 'mai, mayo, mag, maggio, maio, mei',
  june: 'juni, juin, junio, giugno, giu, junho',
  july: 'juli, juillet, juil, julio, luglio, julho',
  august: 'aout, agosto, augustus',
  september: 'septembre, septiembre, setiembre, settembre, setembro',
  october: 'oktober, okt, octobre, octubre, ottobre, ott, outubro',
  november: 'novembre, noviembre, novembro',
  december: 'dezember, dez, decembre, diciembre, dic, dicembre, dezembro',
  monday: 'montag, lundi, lunes, lunedi, segunda feira, maandag',
  tuesday: 'dienstag, martes, martedi, terca feira, terca, dinsdag',
  wednesday: 'mittwoch, mercredi, miercoles, mercoledi, quarta feira, woensdag',
  thursday: 'donnerstag, jeudi, jueves, giovedi, quinta feira, donderdag',
  friday: 'freitag, vendredi, viernes, venerdi, sexta feira, vrijdag',
  saturday: 'samstag, sonnabend, samedi, sabado, sabato, zaterdag',
  sunday: 'sonntag, dimanche, domenica, zondag',
  today: "heute, aujourd'hui, hoy, oggi, hoje, vandaag",
  tonight: 'tonite, heute abend, ce soir, esta noche, stasera, hoje a noite, vanavond',
  tomorrow: 'tomorow, tommorow, tommorrow, tmr(w), tmw, tomo(z), demain, domani, amanha',
  "o'clock": 'uhr, uur',
};

/** These mean something else in English text. */
const AMBIGUOUS_WORDS = {
  jan: 'gen',
  mar: 'mars, marco',

  jul: 'lug',
  aug: 'ago',
  sep: 'set',
  oct: 'out',
  mon: 'lun, seg',
  tue: 'mardi',
  wed: 'mie, mer, qua',
  thu: 'jue, jeu, gio',
  fri: 'vie, ven, sex, sexta',
  sat: 'sab, sam',
  sun: 'dom, dim, domingo',
  tomorrow: `${DISTINCT_WORDS.tomorrow}, morgen, manana`,
  'in the morning': 'de/por la manana, du matin, morgens, da manha, di mattina',
  'in the evening': 'de/por la tarde/noche, du soir, abends, da tarde/noite, di sera',
  at: 'um, a, a las/la, alle, alle ore, ore, as, om',
  from: 'von, vom, ab, du, desde, dal, dalle, das, van, vanaf, a partir de/das',
  to: "bis, bis zum, au, jusqu'au, al, hasta, hasta el/las, ate, tot, t m",
  of: 'de, del',
  the: 'den, le, el, il',
  and: 'und, et, y, e, en',
};

export const DATE_TRANSLATIONS = createLexicon<string>(DISTINCT_WORDS);
export const FOREIGN_DATE_TRANSLATIONS = createLexicon<string>({
  ...DISTINCT_WORDS,
  ...AMBIGUOUS_WORDS,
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

/** Before a number, these make it an hour. */
export const HOUR_CUE = createPhrasePattern(`
  at, around, by, from, til(l), until, after, before, between, make it/that, say, how/what about, do,
  still, on for, prob(s), probably, maybe, now, not, instead of`);
/** A time after one of these is part of a message, and not its timestamp. */
export const WORD_BEFORE_STATED_TIME = createPhrasePattern(`
  at, by, for, from, to, til(l), until, around, about, it, is, the, do, say, or, meet, start(s), today,
  tonight, tomorrow`);
export const TIME_LABEL = createPhrasePattern('doors, doors open, start(s), kick off, kickoff');
export const RESCHEDULING_VERB = createPhrasePattern(`
  move(d), moving, push(ed), pushing, change(d), changing, switch(ed), shift(ed), bump(ed),
  reschedule(d), rescheduling, postpone(d)`);
/** After a number, these make it an hour. */
export const HOUR_APPROVAL = createPhrasePattern(`
  it is, works, then, sharp, instead, suits, as usual, ok, okay, good, work, would work/suit/be,
  is/sounds fine/good/great/perfect/better/easier/ok/too`);
/** Any other word after a number makes it a count: "at 4 people", "at 12 High Street". */
export const WORD_AFTER_HOUR = createPhrasePattern(`
  at, on, in, for, to, til(l), until, and, or, but, so, if, then, with, is, it, work(s), sharp, instead,
  please, pls, ok, okay, sounds, suits, though, tho, now, as, outside, near, by, i, we, you, yeah, right,
  lol, because, cos, before, after, this, next, would, should, see, not, too, latest, et, ct, pt,
  est, edt, cst, cdt, mst, mdt, pst, pdt`);
/** Any other word after an ordinal makes it a rank: "the 3rd floor", "5th Avenue". */
export const WORD_AFTER_DAY = createPhrasePattern(`
  at, from, to, til(l), until, between, around, in the, for, and, or, is, work(s), then, instead,
  please, if, so, but, with, ok, open, free, available`);
/** Before "3/14", these make it a date and not a fraction. */
export const DATE_CUE = createPhrasePattern(`
  on, by, for, from, to, until, til(l), thru, through, date, when, due, end(s), exp, expire(s),
  arrive(s), arriving, delivery, later than, start(s), starting, before, after, deadline`);
/** These can stand between the day and the time of one phrase. */
export const CONNECTING_WORD = createPhrasePattern(`
  at, on, of, from, for, by, around, about, between, the, starting, starts, ish, sharp, before, after`);
export const WORD_BEFORE_WEEKDAY_HOMONYM = createPhrasePattern(
  'i, we, he, she, they, the, just, was, full, newly',
);
export const WORD_AFTER_WEEKDAY_HOMONYM = createPhrasePattern(
  'down, there, next to, nav, cream, dried, exposure, protection',
);
export const WORD_AFTER_MODAL_MAY = createPhrasePattern('be, have, not, work, need, also, apply');
