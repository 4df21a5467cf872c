const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const DAY_MONTH_YEAR = /\b(\d\d?)\.? (?:de )?(\p{L}{3,12})\.?(?:(?: de)?( \d{4}))?/giu;

const monthsByLanguage = new Map<string, Map<string, string>>();

/** Returns 1 for "January" or "jan". */
export function parseMonth(name: string): number {
  return (
    ENGLISH_MONTHS.findIndex((month) => name.toLowerCase().startsWith(month.toLowerCase())) + 1
  );
}

/** Returns the English name of each month, by its long and its short name in `language`. */
function getEnglishMonths(language: string): Map<string, string> {
  const months = monthsByLanguage.get(language) ?? new Map<string, string>();
  if (months.size > 0) return months;
  for (const month of ['long', 'short'] as const) {
    const format = new Intl.DateTimeFormat(language, {
      month,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    ENGLISH_MONTHS.forEach((name, index) => {
      months.set(createMonthKey(format.format(Date.UTC(2024, index, 15))), name);
    });
  }
  monthsByLanguage.set(language, months);
  return months;
}

/** Omits accents, which recognition often loses. */
function createMonthKey(name: string): string {
  return name.normalize('NFD').toLowerCase().replace(/\P{L}/gu, '');
}

/** Rewrites "16. März 2027" as "16 Mar 2027" for a German `locale`, and keeps the length of `text`. */
export function translateMonthNames(text: string, locale: string): string {
  const language = /^[a-z]{2}(?![a-z])/.exec(locale)?.[0] ?? 'en';
  if (language === 'en') return text;
  return text.replace(DAY_MONTH_YEAR, (phrase: string, day: string, name: string, year = '') => {
    const month = getEnglishMonths(language).get(createMonthKey(name));
    return month === undefined ? phrase : `${day} ${month}${year}`.padStart(phrase.length);
  });
}
