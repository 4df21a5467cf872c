import { normalizeWords } from '@/domain/words';
import {
  createLexicon,
  findCategories,
  tokenizeText,
  type Token,
} from '@/extraction/lexicon/lexicon';

/** "{}" is replaced by the tracking number. A URL without it is the carrier's tracking form. */
// prettier-ignore
const TRACKING_URLS: Record<string, string | undefined> = {
  UPS: 'https://www.ups.com/track?tracknum={}',
  USPS: 'https://tools.usps.com/go/TrackConfirmAction?tLabels={}',
  FedEx: 'https://www.fedex.com/fedextrack/?trknbr={}',
  DHL: 'https://www.dhl.com/global-en/home/tracking.html?tracking-id={}',
  OnTrac: 'https://www.ontrac.com/tracking/?number={}',
  LaserShip: 'https://www.ontrac.com/tracking/?number={}',
  'Spee-Dee': 'https://speedeedelivery.com/track-a-shipment/',
  'Old Dominion': 'https://www.odfl.com/us/en/tools/trace-track-ltl-freight.html',
  'GOFO Express': 'https://www.gofoexpress.com/',
  Canpar: 'https://www.canpar.com/',
  'Canada Post': 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor={}',
  Purolator: 'https://www.purolator.com/en/shipping/tracker?pin={}',
  'Royal Mail': 'https://www.royalmail.com/track-your-item#/tracking-results/{}',
  Parcelforce: 'https://www.parcelforce.com/track-trace?trackNumber={}',
  Evri: 'https://www.evri.com/track/parcel/{}',
  Yodel: 'https://www.yodel.co.uk/tracking/{}',
  InPost: 'https://inpost.co.uk/tracking',
  DPD: 'https://track.dpd.co.uk/search?reference={}',
  GLS: 'https://gls-group.com/GROUP/en/parcel-tracking?match={}',
  TNT: 'https://www.tnt.com/express/en_gc/site/shipping-tools/track.html?searchType=con&cons={}',
  'An Post': 'https://www.anpost.com/Post-Parcels/Track/History?item={}',
  'Australia Post': 'https://auspost.com.au/mypost/track/details/{}',
  StarTrack: 'https://startrack.com.au/track/details/{}',
  CouriersPlease: 'https://www.couriersplease.com.au/tools-track/no/{}',
  Sendle: 'https://track.sendle.com/tracking?ref={}',
  'NZ Post': 'https://www.nzpost.co.nz/tools/tracking?trackid={}',
  Aramex: 'https://www.aramex.com/track/results?ShipmentNumber={}',
  'India Post': 'https://www.indiapost.gov.in/',
  Delhivery: 'https://www.delhivery.com/track-v2/package/{}',
  'Blue Dart': 'https://www.bluedart.com/tracking',
  DTDC: 'https://www.dtdc.com/track-your-shipment/',
  Ekart: 'https://ekartlogistics.com/shipmenttrack/{}',
  Xpressbees: 'https://www.xpressbees.com/shipment/tracking?awbNo={}',
  'Landmark Global': 'https://track.landmarkglobal.com/?search={}',
  YunExpress: 'https://www.yuntrack.com/parcelTracking?id={}',
  Cainiao: 'https://global.cainiao.com/detail.htm?mailNoList={}',
  Amazon: 'https://track.amazon.com/tracking/{}',
};
const OTHER_CARRIERS =
  `Deutsche Post, Hermes, La Poste, Colissimo, Chronopost, Mondial Relay, PostNL, bpost,
  PostNord, Posti, Swiss Post, Correos, SEUR, Poste Italiane, Packeta, Correios, Estafeta, China Post, Japan Post,
  Yamato, Sagawa, SingPost, SF Express, J&T Express, Ninja Van, Yanwen, Ecom Express, Shadowfax, Asendia, Intelcom,
  UniUni`.split(/,\s+/);

// prettier-ignore
export const POSTS_BY_COUNTRY: Record<string, string | undefined> = {
  US: 'USPS', GB: 'Royal Mail', AU: 'Australia Post', IN: 'India Post', CA: 'Canada Post', IE: 'An Post',
  NZ: 'NZ Post', DE: 'Deutsche Post', FR: 'La Poste', NL: 'PostNL', BE: 'bpost', CH: 'Swiss Post',
  ES: 'Correos', IT: 'Poste Italiane', BR: 'Correios', CN: 'China Post', JP: 'Japan Post', SG: 'SingPost',
};

const CARRIER_NAMES = createLexicon<string>({
  ...Object.fromEntries(
    [...Object.keys(TRACKING_URLS), ...OTHER_CARRIERS].map((name) => [name, normalizeWords(name)]),
  ),
  USPS: 'usps, us/states postal service, u s postal service',
  FedEx: 'fed ex',
  'Australia Post': 'australia/aus post',
  'India Post': 'india/speed post',
  homonym: 'sign/pop/push/follow/pick/top/set/start/warm/meet/line/grown/sit/pull/check/mock ups',
});

export function findCarriers(tokens: readonly Token[]): string[] {
  return [...findCategories(CARRIER_NAMES, tokens)].filter((name) => name !== 'homonym');
}

/** `text` is free text, as a user types it. */
export function findCarrier(text: string): string | undefined {
  return findCarriers(tokenizeText(text))[0];
}

export function getCarrierUrl(carrier: string, trackingNumber: string): string | null {
  const url = TRACKING_URLS[findCarrier(carrier) ?? ''];
  return url?.replace('{}', encodeURIComponent(trackingNumber)) ?? null;
}
