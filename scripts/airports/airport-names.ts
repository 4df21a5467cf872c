/** Parses comma-separated "CODE Name" entries into [code, name] pairs. */
function parseEntries(table: string): [code: string, name: string][] {
  return table
    .split(',')
    .map((entry) => entry.trim())
    .map((entry) => [entry.slice(0, 3), entry.slice(4)]);
}

/** The city that English tickets print, where the source data names another. */
export const CITY_CORRECTIONS = parseEntries(`
  ANU Antigua, AUA Aruba, BAH Bahrain, BGI Barbados, BJV Bodrum, BSL Basel, BWI Baltimore, CEB Cebu,
  CGN Cologne, CHQ Chania, CHS Charleston, CJU Jeju, CUR Curaçao, DPS Bali, EWR Newark,
  FRA Frankfurt, GUA Guatemala City, HER Heraklion, JER Jersey, JFK New York, JTR Santorini,
  KOA Kona, LGA New York, LIH Lihue, LPA Gran Canaria, MAH Menorca, MLA Malta, MRU Mauritius,
  NCL Newcastle, NYS New York, PEN Penang, POS Port of Spain, RDU Raleigh, SKG Thessaloniki,
  SVQ Seville, SWF Newburgh, TFN Tenerife, TFS Tenerife, USM Koh Samui, UVF St Lucia, WMI Warsaw`);

/** Names that identify one major airport, printed beside its city or instead of it. */
export const AIRPORT_ALIASES = parseEntries(`
  LHR Heathrow, LGW Gatwick, STN Stansted, LTN Luton, LCY London City, SEN Southend,
  BHD Belfast City, BFS Belfast International, EMA East Midlands, CDG Charles de Gaulle, ORY Orly,
  BVA Beauvais, AMS Schiphol, CRL Charleroi, BER Brandenburg, TXL Tegel, MUC München, CGN Köln,
  DUS Duesseldorf, NUE Nürnberg, VIE Wien, GVA Genève, CPH Kastrup, ARN Arlanda, BMA Bromma,
  GOT Göteborg, GOT Landvetter, OSL Gardermoen, KEF Keflavik, TOS Tromso, MAD Barajas, PMI Mallorca,
  PMI Majorca, SVQ Sevilla, TFS Tenerife South, TFN Tenerife North, LPA Las Palmas, LIS Lisboa,
  FNC Madeira, FCO Fiumicino, CIA Ciampino, MXP Malpensa, LIN Linate, BGY Bergamo, VCE Venezia,
  NAP Napoli, FLR Firenze, TRN Torino, SAW Sabiha Gökçen, PRG Praha, WAW Chopin, WMI Modlin,
  JFK John F Kennedy, LGA LaGuardia, LGA Guardia, IAD Dulles, DCA Reagan, ORD O'Hare, MDW Midway,
  DFW Dallas Fort Worth, DAL Love Field, IAH Houston Bush, HOU Houston Hobby, SNA Orange County,
  OGG Maui, YYZ Pearson, YTZ Billy Bishop, SJD Los Cabos, EZE Ezeiza, AEP Aeroparque, GRU Guarulhos,
  CGH Congonhas, VCP Viracopos, VCP Campinas, GIG Galeão, SDU Santos Dumont, RAK Marrakech,
  DEL New Delhi, BOM Bombay, BLR Bangalore, CCU Calcutta, COK Cochin, TRV Trivandrum, CCJ Calicut,
  IXE Mangalore, GOI Dabolim, GOX Mopa, SIN Changi, BKK Suvarnabhumi, DMK Don Mueang, DPS Denpasar,
  PVG Pudong, SHA Hongqiao, PKX Daxing, ICN Incheon, GMP Gimpo, HND Haneda, NRT Narita, KIX Kansai,
  ITM Itami, MEL Tullamarine`);

/** Other names for the city of a major airport: a local spelling, or a larger city that it serves. */
export const CITY_ALIASES: Record<string, string[] | undefined> = {
  Baltimore: ['Washington'],
  Brussels: ['Bruxelles'],
  Milan: ['Milano'],
  Newark: ['New York'],
  Rome: ['Roma'],
  Warsaw: ['Warszawa'],
};

/** IATA codes for a whole city, each with an airport that supplies its name and zone. */
export const METROPOLITAN_CODES = parseEntries(`
  BJS PEK, BUE EZE, CHI ORD, JKT CGK, LON LHR, MIL MXP, MOW SVO, NYC JFK, OSA KIX, PAR CDG, REK KEF,
  RIO GIG, ROM FCO, SAO GRU, SEL ICN, STO ARN, TYO HND, WAS IAD, YMQ YUL, YTO YYZ`);
