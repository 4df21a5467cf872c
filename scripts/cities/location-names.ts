/** Parses comma-separated "Key|Name|Name" entries. */
function parseEntries(table: string): Map<string, string[]> {
  const entries = table.split(',').map((entry) => entry.trim().split('|'));
  return new Map(entries.map(([key, ...names]) => [key, names]));
}

/** Other names for the largest city with each source name: local spellings, exonyms and districts. */
export const CITY_ALIASES = parseEntries(`
  Antwerpen|Anvers, Athens|Athen|Atenas|Atene, Bengaluru|Bangalore,
  Brussels|Bruxelles|Brussel|Bruselas, Cologne|Koln|Koeln, Denpasar|Bali, Dusseldorf|Duesseldorf,
  Florence|Firenze|Florenz, Frankfurt|Frankfurt am Main, Geneva|Geneve|Genf, Genoa|Genova,
  Hannover|Hanover, Ho Chi Minh City|Saigon, Kingston upon Hull|Hull,
  Kobenhavn|Kopenhagen, Lisbon|Lisboa|Lissabon|Lisbonne, London|Londres|Londra|Londen,
  Marrakesh|Marrakech, Mexico City|Ciudad de Mexico|CDMX, Milan|Milano|Mailand,
  Mumbai|Bombay, Munich|Munchen|Muenchen, Naples|Napoli|Neapel,
  New York|New York City|NYC|Brooklyn|Manhattan|Nueva York, Nurnberg|Nuernberg,
  Palma|Palma de Mallorca|Mallorca, Paris|Parigi|Parijs, Prague|Praha|Prag|Praga,
  Rome|Roma, Seville|Sevilla, St. Petersburg|Saint Petersburg, Stockholm|Estocolmo,
  The Hague|Den Haag, Turin|Torino, Venice|Venezia|Venedig, Vienna|Wien|Viena,
  Warsaw|Warszawa|Warschau, Washington|Washington DC, Zurich|Zuerich`);

/** The name to show, where the source data has the local one. */
export const ENGLISH_CITY_NAMES = parseEntries(`
  Antwerpen|Antwerp, Brugge|Bruges, Gent|Ghent, Goteborg|Gothenburg, Kobenhavn|Copenhagen,
  Luzern|Lucerne, Nurnberg|Nuremberg`);

/** Other names that addresses give to countries. */
export const COUNTRY_ALIASES = parseEntries(`
  AE|UAE, AT|Österreich|Autriche, BE|België|Belgique|Belgien, BR|Brasil, CH|Schweiz|Suisse|Svizzera,
  CZ|Czechia, DE|Deutschland|Allemagne|Alemania|Germania|Duitsland, DK|Danmark,
  ES|España|Espagne|Spanien|Spagna|Espanha|Spanje, FR|Frankreich|Francia|França|Frankrijk,
  GB|UK|England|Scotland|Wales|Northern Ireland|Great Britain|Royaume-Uni|Reino Unido, HK|Hong Kong,
  IT|Italia|Italie|Italien, KR|Korea, NL|The Netherlands|Nederland|Niederlande|Pays-Bas, NO|Norge,
  PL|Polska, SE|Sverige, TR|Türkiye, US|USA|United States|États-Unis|Estados Unidos`);

/** Postal abbreviations. The source data has only those of the United States. */
export const REGION_CODES = parseEntries(`
  Alberta|AB, British Columbia|BC, Manitoba|MB, New Brunswick|NB, Newfoundland and Labrador|NL,
  Northwest Territories|NT, Nova Scotia|NS, Nunavut|NU, Ontario|ON, Prince Edward Island|PE, Québec|QC,
  Saskatchewan|SK, Yukon|YT, Australian Capital Territory|ACT, New South Wales|NSW,
  Northern Territory|NT, Queensland|QLD, South Australia|SA, Tasmania|TAS, Victoria|VIC,
  Western Australia|WA`);
