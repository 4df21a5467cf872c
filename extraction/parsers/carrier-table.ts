import { createLexicon, findTerms, tokenizeText, type Token } from '@/extraction/lexicon/lexicon';

type CarrierRow = [name: string, phrases: string, trackingUrl?: string];

/** "{}" in a URL is replaced by the tracking number; a URL without it is the carrier's tracking form. */
// prettier-ignore
const CARRIER_ROWS = [
  ['UPS', 'ups', 'https://www.ups.com/track?tracknum={}'],
  ['USPS', 'usps, us/states postal service, u s postal service', 'https://tools.usps.com/go/TrackConfirmAction?tLabels={}'],
  ['FedEx', 'fed ex', 'https://www.fedex.com/fedextrack/?trknbr={}'],
  ['DHL', 'dhl', 'https://www.dhl.com/global-en/home/tracking.html?tracking-id={}'],
  ['OnTrac', 'ontrac', 'https://www.ontrac.com/tracking/?number={}'],
  ['LaserShip', 'laser ship', 'https://www.ontrac.com/tracking/?number={}'],
  ['Spee-Dee', 'spee dee', 'https://speedeedelivery.com/track-a-shipment/'],
  ['Old Dominion', 'old dominion', 'https://www.odfl.com/us/en/tools/trace-track-ltl-freight.html'],
  ['GOFO Express', 'gofo', 'https://www.gofoexpress.com/'],
  ['Canada Post', 'canada post, postes canada', 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor={}'],
  ['Purolator', 'purolator', 'https://www.purolator.com/en/shipping/tracker?pin={}'],
  ['Canpar', 'canpar', 'https://www.canpar.com/'],
  ['Royal Mail', 'royal mail', 'https://www.royalmail.com/track-your-item#/tracking-results/{}'],
  ['Parcelforce', 'parcel force', 'https://www.parcelforce.com/track-trace?trackNumber={}'],
  ['Evri', 'evri', 'https://www.evri.com/track/parcel/{}'],
  ['Yodel', 'yodel', 'https://www.yodel.co.uk/tracking/{}'],
  ['InPost', 'inpost', 'https://inpost.co.uk/tracking'],
  ['DPD', 'dpd', 'https://track.dpd.co.uk/search?reference={}'],
  ['GLS', 'gls', 'https://gls-group.com/GROUP/en/parcel-tracking?match={}'],
  ['TNT', 'tnt', 'https://www.tnt.com/express/en_gc/site/shipping-tools/track.html?searchType=con&cons={}'],
  ['An Post', 'an post', 'https://www.anpost.com/Post-Parcels/Track/History?item={}'],
  ['Australia Post', 'australia/aus post', 'https://auspost.com.au/mypost/track/details/{}'],
  ['StarTrack', 'startrack', 'https://startrack.com.au/track/details/{}'],
  ['CouriersPlease', 'couriers please', 'https://www.couriersplease.com.au/tools-track/no/{}'],
  ['Sendle', 'sendle', 'https://track.sendle.com/tracking?ref={}'],
  ['NZ Post', 'nz post', 'https://www.nzpost.co.nz/tools/tracking?trackid={}'],
  ['Aramex', 'aramex', 'https://www.aramex.com/track/results?ShipmentNumber={}'],
  ['India Post', 'india/speed post', 'https://www.indiapost.gov.in/'],
  ['Delhivery', 'delhivery', 'https://www.delhivery.com/track-v2/package/{}'],
  ['Blue Dart', 'blue dart', 'https://www.bluedart.com/tracking'],
  ['DTDC', 'dtdc', 'https://www.dtdc.com/track-your-shipment/'],
  ['Ekart', 'e kart', 'https://ekartlogistics.com/shipmenttrack/{}'],
  ['Xpressbees', 'xpress bees', 'https://www.xpressbees.com/shipment/tracking?awbNo={}'],
  ['Landmark Global', 'landmark global', 'https://track.landmarkglobal.com/?search={}'],
  ['YunExpress', 'yun express', 'https://www.yuntrack.com/parcelTracking?id={}'],
  ['Cainiao', 'cainiao', 'https://global.cainiao.com/detail.htm?mailNoList={}'],
  ['Amazon', 'amazon', 'https://track.amazon.com/tracking/{}'],
  ['Deutsche Post', 'deutsche post'],
  ['Hermes', 'hermes'],
  ['La Poste', 'la poste'],
  ['Colissimo', 'colissimo'],
  ['Chronopost', 'chronopost'],
  ['Mondial Relay', 'mondial relay'],
  ['PostNL', 'post nl'],
  ['bpost', 'bpost'],
  ['PostNord', 'post nord'],
  ['Swiss Post', 'swiss post'],
  ['Correos', 'correos'],
  ['SEUR', 'seur'],
  ['Poste Italiane', 'poste italiane'],
  ['Correios', 'correios'],
  ['China Post', 'china post'],
  ['Japan Post', 'japan post'],
  ['SingPost', 'sing/singapore post'],
  ['SF Express', 'sf express'],
  ['J&T Express', 'j t express'],
  ['Ninja Van', 'ninja van'],
  ['Yanwen', 'yanwen'],
  ['Ecom Express', 'ecom express'],
  ['Shadowfax', 'shadowfax'],
  ['Asendia', 'asendia'],
  ['Intelcom', 'intelcom'],
  ['UniUni', 'uniuni'],
] as const satisfies CarrierRow[];

export type CarrierName = (typeof CARRIER_ROWS)[number][0];

const CARRIER_WORDS = createLexicon<string>({
  ...Object.fromEntries(CARRIER_ROWS),
  homonym: 'sign/pop/push/follow/pick/top/set/start/warm/meet/line/grown/sit/pull/check/mock ups',
});

function findCarrierRows(tokens: readonly Token[]): (typeof CARRIER_ROWS)[number][] {
  return findTerms(CARRIER_WORDS, tokens).flatMap(({ categories }) =>
    CARRIER_ROWS.filter(([name]) => categories.includes(name)),
  );
}

export function findCarrierNames(tokens: readonly Token[]): CarrierName[] {
  return findCarrierRows(tokens).map(([name]) => name);
}

/** `carrier` is free text, as a user types it. Returns null for a carrier without a known page. */
export function getCarrierUrl(carrier: string, trackingNumber: string): string | null {
  const url = findCarrierRows(tokenizeText(carrier)).at(0)?.at(2);
  return url?.replace('{}', encodeURIComponent(trackingNumber)) ?? null;
}
