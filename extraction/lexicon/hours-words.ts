import {
  CLOCK_WORDS,
  createTagLexicon,
  MONTH_NAMES,
  WEEKDAY_WORDS,
} from '@/extraction/lexicon/date-words';

/** The keys are tags and values, as in `date-words.ts`. */
export const HOURS_LEXICON = createTagLexicon({
  ...WEEKDAY_WORDS,
  ...CLOCK_WORDS,
  'ShortWeekday 1': 'm, segunda; t, mar; w, quarta; th, quinta; f',
  Month: MONTH_NAMES.map((name) => `${name}, ${name.slice(0, 3)}`).join(),

  // Each digit of the value is a weekday, and 0 is Sunday.
  'DayGroup 12345': `week day(s), weeknights, werktags, en semaine, laborables, feriali, dias uteis,
    werkdagen`,
  'DayGroup 60': 'week end(s), s s, wochenende, fin/fines/fim/fins de semana',
  'DayGroup 1234560': `daily, nightly, every/each day, all week/days, #/seven days, #/seven days a week,
    taglich, tous les jours, todos los/os dias, tutti i giorni, dagelijks`,
  'DayGroup 135': 'mwf',
  'DayGroup 24': 'tth, tuth',

  // The value is the longest break in minutes. A longer "lunch" is a restaurant's service.
  'Break Closed 240': `closed, close(s), shut, off, by appointment/appt, geschlossen, ruhetag, ferme,
    cerrado, chiuso, fechado, encerrado, gesloten`,
  'Break Closed except 240': 'except, excluding, ausser, sauf, excepto, tranne, exceto, behalve',
  'Break Pause 300': `break, closure, closed/close/closes/shut for/during/at lunch/lunchtime,
    lunch break/closure/closing/hour, siesta, pause, mittagspause, pausa, pauze`,
  'Break Lunch 75': 'lunch, lunchtime',

  AllDay: 'open all day',
  OtherHours: `happy/senior/quiet hour(s), kitchen closes, last order(s)/entry/admission,
    first/second/third/last, easter, christmas, thanksgiving, good/black friday`,
  and: 'und, et, y, e, en',
  Filler: `from, open(s), hours, hrs, only, on, every, at, for, between, is, are, breakfast, brunch,
    dinner, morning(s), afternoon(s), evening(s), night(s), holiday(s), public/bank holiday(s), ph,
    today, next day, now, specials, von, feiertag(e), de, du, le, dalle, das, van`,
});
