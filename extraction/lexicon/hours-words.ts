import { createLexicon } from '@/extraction/lexicon/lexicon';

/** English, then German, French, Spanish, Italian, Portuguese and Dutch. */
const DAY_WORDS = {
  sunday:
    'sunday(s), sun, su, sonntag(s), so, dimanche, dim, domingo(s), dom, domenica, zondag, zo',
  monday: 'monday(s), mon, mo, m, montag(s), lundi, lun, lunes, lunedi, segunda, seg, maandag, ma',
  tuesday:
    'tuesday(s), tue(s), tu, t, dienstag(s), di, mardi, mar, martes, martedi, terca, ter, dinsdag',
  wednesday: `wednesday(s), wed(s), we, w, mittwoch(s), mi, mercredi, mer, miercoles, mie, mercoledi, quarta,
    qua, woensdag, wo`,
  thursday: `thursday(s), thu, thur(s), th, donnerstag(s), do, jeudi, jeu, jueves, jue, giovedi, gio, quinta,
    qui, donderdag`,
  friday:
    'friday(s), fri, fr, f, freitag(s), vendredi, ven, viernes, vie, venerdi, sexta, sex, vrijdag, vr',
  saturday: 'saturday(s), sat, sa, samstag(s), samedi, sam, sabado(s), sab, sabato, zaterdag, za',
  workingDays:
    'week day(s), weeknights, werktags, en semaine, laborables, feriali, dias uteis, werkdagen',
  weekend: 'week end(s), s s, wochenende, fin/fines/fim/fins de semana',
  week: `daily, nightly, every/each day, all week/days, #/seven days, #/seven days a week, taglich, tous les jours,
    todos los/os dias, tutti i giorni, dagelijks`,
  oddWorkingDays: 'mwf',
  evenWorkingDays: 'tth, tuth',
};

/** 0 is Sunday. */
// prettier-ignore
export const DAYS_BY_CATEGORY: Record<string, number[] | undefined> = {
  sunday: [0], monday: [1], tuesday: [2], wednesday: [3], thursday: [4], friday: [5], saturday: [6],
  workingDays: [1, 2, 3, 4, 5], weekend: [6, 0], week: [0, 1, 2, 3, 4, 5, 6],
  oddWorkingDays: [1, 3, 5], evenWorkingDays: [2, 4],
} satisfies Record<keyof typeof DAY_WORDS, number[]>;

export const HOURS_WORDS = createLexicon({
  ...DAY_WORDS,
  through: 'to, through, thru, until, til(l), bis, au, a, al, tot, t m, ate',
  closed: `closed, close(s), shut, off, by appointment/appt, geschlossen, ruhetag, ferme, cerrado, chiuso,
    fechado, encerrado, gesloten`,
  except: 'except, excluding, ausser, sauf, excepto, tranne, exceto, behalve',
  pause: `break, closure, closed/close/closes/shut for/during/at lunch/lunchtime, lunch break/closure/closing/hour,
    siesta, pause, mittagspause, pausa, pauze`,
  lunch: 'lunch, lunchtime',
  otherHours: `happy/senior/quiet hour(s), kitchen closes, last order(s)/entry/admission,
    first/second/third/last, # st/nd/rd, easter, christmas, thanksgiving, good/black friday`,
  filler: `and, from, open, opens, hours, hrs, only, on, every, at, for, between, is, are, breakfast, brunch,
    dinner, morning(s), afternoon(s), evening(s), night(s), holiday(s), public/bank holiday(s), ph, today,
    next day, now, specials, und, von, uhr, feiertag(e), et, de, du, le, y, e, dalle, das, feira, en, van, uur`,
});
