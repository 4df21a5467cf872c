import { createLexicon } from '@/extraction/lexicon/lexicon';
import { DELIVERY_WORDS, OUT_FOR_DELIVERY_WORDS } from '@/extraction/lexicon/notice-words';

/** A stage can be any row of a progress bar, while a statement says where the parcel is now. */
export const PARCEL_WORDS = createLexicon({
  forecast: `arrive(s), arriving, arrival, expect(s), expected, estimate(d), est, eta, edd, due, scheduled,
    rescheduled, get it/by, coming, be/being delivered, deliver, delivering, delivery, with you, get/be there,
    should, try again, next attempt, redelivery, voraussichtlich(e), zustellung, kommt, wird, prevue, livraison,
    sera livre, entrega, llega(ra), prevista, consegna, arrivera, chega, verwacht(e), wordt`,
  earlierStage: `ordered, placed, order date, confirmed, processing, packed, shipped, ship date, dispatched,
    despatched, sent, created, arrived, departed, picked up, collected, received, accepted, in transit,
    on its/the way/move, left our, attempt(ed), delivery attempt(ed), exception, updated,
    not/never delivered, not/hasn't/couldn't been/be/yet delivered`,
  unrelated: `return(s), returnable, eligible, offer, expire(s), valid, cancel, hold, held, collect, charged,
    delivery details/status/update/information/address/notification/confirmation/photo/instructions/options`,
  outForDeliveryStage:
    'out for delivery, in zustellung, en cours de livraison, en reparto, in consegna',
  outForDelivery: `${OUT_FOR_DELIVERY_WORDS}, is on the van/truck/vehicle`,
  deliveredStage: 'delivered, zugestellt, livre, entregado, consegnato, entregue, bezorgd',
  delivered: `${DELIVERY_WORDS}, delivery complete(d), signed for by, was left, handed to resident,
    wurde/erfolgreich zugestellt, ete livre, sido/ha/fue entregado, stato consegnato, foi entregue, is bezorgd`,
  condition: "once, when, if, after, until, as soon as, how, rate, hasn't, haven't",
});

export const CARRIER_WORDS = createLexicon({
  cue: 'via, delivery/delivered/shipped/carried/handled by, handed to',
});

/** These follow the name of an ordered item. */
export const ITEM_DETAIL = /^(?:quantity|size|colou?r|sku|sold by|seller)\b|\bqty/i;
