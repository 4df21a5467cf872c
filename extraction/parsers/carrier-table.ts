type CarrierRow = [name: string, namePattern: RegExp, trackingUrl: string];

/**
 * "{}" in a URL is replaced by the tracking number; a URL without it is the carrier's tracking form.
 * Amazon is last because its name also appears on parcels that another carrier delivers.
 */
// prettier-ignore
const CARRIER_ROWS = [
  ['UPS', /(?<!-)\bups\b/i, 'https://www.ups.com/track?tracknum={}'],
  ['USPS', /\busps\b|\b(?:u\.?s\.?|united states) postal service/i, 'https://tools.usps.com/go/TrackConfirmAction?tLabels={}'],
  ['FedEx', /\bfed ?ex\b/i, 'https://www.fedex.com/fedextrack/?trknbr={}'],
  ['DHL', /\bdhl\b/i, 'https://www.dhl.com/global-en/home/tracking.html?tracking-id={}'],
  ['OnTrac', /\bontrac\b/i, 'https://www.ontrac.com/tracking/?number={}'],
  ['LaserShip', /\blaser ?ship\b/i, 'https://www.ontrac.com/tracking/?number={}'],
  ['Spee-Dee', /\bspee-?dee\b/i, 'https://speedeedelivery.com/track-a-shipment/'],
  ['Old Dominion', /\bold dominion\b/i, 'https://www.odfl.com/us/en/tools/trace-track-ltl-freight.html'],
  ['GOFO Express', /\bgofo\b/i, 'https://www.gofoexpress.com/'],
  ['Canada Post', /\bcanada ?post\b/i, 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor={}'],
  ['Purolator', /\bpurolator\b/i, 'https://www.purolator.com/en/shipping/tracker?pin={}'],
  ['Canpar', /\bcanpar\b/i, 'https://www.canpar.com/'],
  ['Royal Mail', /\broyal ?mail\b/i, 'https://www.royalmail.com/track-your-item#/tracking-results/{}'],
  ['Parcelforce', /\bparcel ?force\b/i, 'https://www.parcelforce.com/track-trace?trackNumber={}'],
  ['Evri', /\bevri\b/i, 'https://www.evri.com/track/parcel/{}'],
  ['Yodel', /\byodel\b/i, 'https://www.yodel.co.uk/tracking/{}'],
  ['InPost', /\binpost\b/i, 'https://inpost.co.uk/tracking'],
  ['DPD', /\bdpd\b/i, 'https://track.dpd.co.uk/search?reference={}'],
  ['GLS', /\bgls\b/i, 'https://gls-group.com/GROUP/en/parcel-tracking?match={}'],
  ['TNT', /\btnt\b/i, 'https://www.tnt.com/express/en_gc/site/shipping-tools/track.html?searchType=con&cons={}'],
  ['An Post', /\ban ?post\b/i, 'https://www.anpost.com/Post-Parcels/Track/History?item={}'],
  ['Australia Post', /\baus(?:tralia)? ?post\b/i, 'https://auspost.com.au/mypost/track/details/{}'],
  ['StarTrack', /\bstartrack\b/i, 'https://startrack.com.au/track/details/{}'],
  ['CouriersPlease', /\bcouriers ?please\b/i, 'https://www.couriersplease.com.au/tools-track/no/{}'],
  ['Sendle', /\bsendle\b/i, 'https://track.sendle.com/tracking?ref={}'],
  ['NZ Post', /\bnz ?post\b/i, 'https://www.nzpost.co.nz/tools/tracking?trackid={}'],
  ['Aramex', /\baramex\b/i, 'https://www.aramex.com/track/results?ShipmentNumber={}'],
  ['India Post', /\b(?:india|speed) ?post\b/i, 'https://www.indiapost.gov.in/'],
  ['Delhivery', /\bdelhivery\b/i, 'https://www.delhivery.com/track-v2/package/{}'],
  ['Blue Dart', /\bblue ?dart\b/i, 'https://www.bluedart.com/tracking'],
  ['DTDC', /\bdtdc\b/i, 'https://www.dtdc.com/track-your-shipment/'],
  ['Ekart', /\be-?kart\b/i, 'https://ekartlogistics.com/shipmenttrack/{}'],
  ['Xpressbees', /\bxpress ?bees\b/i, 'https://www.xpressbees.com/shipment/tracking?awbNo={}'],
  ['Landmark Global', /\blandmark global\b/i, 'https://track.landmarkglobal.com/?search={}'],
  ['YunExpress', /\byun ?express\b/i, 'https://www.yuntrack.com/parcelTracking?id={}'],
  ['Cainiao', /\bcainiao\b/i, 'https://global.cainiao.com/detail.htm?mailNoList={}'],
  ['Amazon', /\bamazon\b/i, 'https://track.amazon.com/tracking/{}'],
] as const satisfies CarrierRow[];

export type CarrierName = (typeof CARRIER_ROWS)[number][0];

/** Returns the known carriers that `text` names, in table order. */
export function findCarrierNames(text: string): CarrierName[] {
  return CARRIER_ROWS.filter(([, namePattern]) => namePattern.test(text)).map(([name]) => name);
}

/** `carrier` is free text, as a user types it. Returns null for a carrier that is not in the table. */
export function getCarrierUrl(carrier: string, trackingNumber: string): string | null {
  const row = CARRIER_ROWS.find(([, namePattern]) => namePattern.test(carrier));
  return row?.[2].replace('{}', encodeURIComponent(trackingNumber)) ?? null;
}
