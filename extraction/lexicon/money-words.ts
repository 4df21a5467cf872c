import { createWordSet } from '@/domain/pattern';

/**
 * Each currency's code, the regions that use it, and its symbols and names in lower case.
 * A shared symbol defaults to its first currency.
 */
export const CURRENCIES = `
  USD US $ us$ u$s dollar dollars,
  EUR AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK € euro euros, GBP GB £,
  INR IN ₹ ₨ rs rupees, AUD AU $ a$ au$ dollars, CAD CA $ c$ ca$ can$ cdn$ dollars,
  NZD NZ $ nz$ dollars, SGD SG $ s$ sg$ dollars, HKD HK $ hk$, JPY JP ¥ ￥ jp¥ 円 yen,
  CNY CN ¥ ￥ cn¥ 元 rmb yuan, TWD TW $ nt$ 元, KRW KR ₩ ￦ 원, CHF CH LI fr sfr, SEK SE kr :- kronor,
  NOK NO kr kroner, DKK DK kr kroner, ISK IS kr, PLN PL zł zl, CZK CZ kč kc, HUF HU ft,
  RON RO lei leu, MDL MD lei, BGN лв, HRK kn, RSD RS din dinar dinara дин, BAM BA km, MKD MK ден,
  RUB RU ₽ р руб рублей, BYN BY br р руб, UAH UA ₴ грн, KZT KZ ₸ тг тенге, GEL GE ₾, AZN AZ ₼,
  AMD AM ֏, TRY TR ₺ tl, ILS IL ₪ nis, AED AE د.إ dh dhs درهم,
  SAR SA ر.س sr ريال,
  QAR QA ر.ق,
  KWD KW د.ك kd,
  BHD BH د.ب bd,
  OMR OM ر.ع,
  JOD JO د.ا jd,
  IRR IR ﷼ ریال,
  EGP EG e£ ج.م جنيه,
  MAD MA dh dhs درهم,
  TND TN dt, ZAR ZA r, NGN NG ₦, GHS GH ₵ gh₵, KES KE ksh, XOF CI SN cfa fcfa, PKR PK ₨ rs,
  LKR LK ₨ rs, NPR NP ₨ rs, BDT BD ৳ tk, THB TH ฿ baht บาท, VND VN ₫ đ vnđ, IDR ID rp, MYR MY rm,
  PHP PH ₱, BRL BR r$, MXN MX $ mx$ pesos, ARS AR $ ar$ pesos, CLP CL $ pesos,
  COP CO $ col$ pesos, UYU UY $ $u pesos, DOP DO rd$, PEN PE s/, PYG PY ₲ gs, BOB BO bs,
  GTQ GT q, CRC CR ₡, UGX UG ush, TZS TZ tsh, RWF RW frw, ETB ET birr, ZMW ZM`;

/** Markers that are also units, words or model names, as in "6 ft" and "Try 3". */
export const AMBIGUOUS_MARKERS = createWordSet(`
  amd bam bd bob br bs cop dh din dt fr ft gel gs jd kd km kn mad pen php q r rm ron rub sr tk try`);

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
