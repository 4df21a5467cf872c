/** By the factor, the words that multiply the amount before them. */
const SCALE_WORDS = {
  1e3: 'k thousand tsd rb ribu tys tis тыс',
  1e4: '万 만',
  1e5: 'l lakh lakhs lac lacs',
  1e6: 'm mn mil mln mio million millions millionen millones milioni milhões miljoen jt juta tr triệu млн',
  1e7: 'cr crore crores',
  1e8: '億 亿 억',
  1e9: 'b bn billion mrd miliar tỷ',
};

export const FACTORS_BY_SCALE_WORD: ReadonlyMap<string, number> = new Map(
  Object.entries(SCALE_WORDS).flatMap(([factor, words]) =>
    words.split(' ').map((word) => [word, Number(factor)] as const),
  ),
);
