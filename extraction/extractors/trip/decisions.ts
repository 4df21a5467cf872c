import type { Decision } from '@/extraction/ranking/rank-candidates';
import address from '@/extraction/weights/trip/address.generated.json';
import days from '@/extraction/weights/trip/days.generated.json';
import flight from '@/extraction/weights/trip/flight.generated.json';
import gate from '@/extraction/weights/trip/gate.generated.json';
import mode from '@/extraction/weights/trip/mode.generated.json';
import passenger from '@/extraction/weights/trip/passenger.generated.json';
import reference from '@/extraction/weights/trip/reference.generated.json';
import route from '@/extraction/weights/trip/route.generated.json';
import seat from '@/extraction/weights/trip/seat.generated.json';
import service from '@/extraction/weights/trip/service.generated.json';
import stayDays from '@/extraction/weights/trip/stay-days.generated.json';
import stayTimes from '@/extraction/weights/trip/stay-times.generated.json';
import terminal from '@/extraction/weights/trip/terminal.generated.json';
import times from '@/extraction/weights/trip/times.generated.json';

/** For the features of `computeLabelFeatures`. */
const LABEL_PRIORS = {
  hasLabel: 5,
  isAfterLabel: 1.8,
  hasOtherLabel: -6,
  isUnderOtherLabel: -2,
  isOverLabel: 4.2,
  isNearLabel: 2,
};
/** For the features of `listPairs`. */
const PAIR_PRIORS = {
  rowDistance: -0.3,
  isOneEnd: -3.5,
  labelCount: 2,
  wrongLabelCount: -4,
  isSameRow: 1.5,
  skippedCount: -1.5,
  size: 1,
  sizeDifference: -2,
};
/** For the features of `assignToLegs`. */
const POSITION_PRIORS = {
  legDistance: -1.1,
  isBeyondOtherLeg: -3,
  endDistance: -1,
  isMirrored: 2.5,
  isOutOfOrder: -12,
  isRegular: 2,
};
/** For a detail that each leg has by itself. */
const DETAIL_PRIORS = {
  ...LABEL_PRIORS,
  isOutOfOrder: -12,
  isNone: 3.5,
  hasTypicalForm: 2,
  isTypicalCell: 2.8,
  isOverland: -1.5,
  isNewValue: 5,
  isLaterValue: -2.2,
  isBetweenLegs: -5,
  legDistance: -0.2,
  isBeyondOtherLeg: -2.5,
  isRegular: 1,
};
/** For a detail whose typical form needs no label, such as "T3". */
const UNLABELLED_DETAIL_PRIORS = { ...DETAIL_PRIORS, hasTypicalForm: 6, isTypicalCell: 0 };

/** For a detail that all legs of a booking share. */
const BOOKING_PRIORS = {
  ...LABEL_PRIORS,
  isNone: 3.5,
  legDistance: -0.2,
  isLaterValue: -1.2,
  isBeyondOtherLeg: -0.5,
  isOutOfOrder: -0.5,
  isRegular: 1,
};

function createDecision(
  name: string,
  fieldName: string,
  weights: Decision['weights'],
  priors: Decision['priors'],
): Decision {
  return { name: `trip/${name}`, fieldName, weights, priors };
}

export const DECISIONS = {
  mode: createDecision('mode', 'mode', mode, {
    wordCount: 2,
    flightCount: 3.2,
    airportCount: 1.2,
    hasFlightRoute: 6,
    hasNoAirport: -0.5,
    hasDepartureFirst: 3,
    hasArrivalFirst: 6,
    hasPeriod: 2.5,
    hasCheckOutTime: 4.5,
  }),
  times: createDecision('times', 'departAt|arriveAt', times, {
    ...PAIR_PRIORS,
    isNone: -9,
    hasOtherLabel: -10,
    hasUnknownLabel: -2.5,
    isTimestamp: -9,
    isDuration: -4,
    isPassNote: -4,
    routeDistance: -1.3,
    flightDistance: -0.5,
    splitsRow: -2,
    hasOneDay: -2.2,
    spansDays: -7,
    spansFlights: -7,
    wrongLabelCount: -6,
    sharesHeading: 3.5,
    isTooShort: -4,
    matchesDuration: 1.5,
  }),
  days: createDecision('days', 'departAt', days, {
    ...PAIR_PRIORS,
    ...POSITION_PRIORS,
    isNone: -9,
    isConnection: 5,
    isOneEnd: 0,
    isMirrored: 3,
    spansDays: -4,
    isSameRow: 0,
    size: 0,
    sizeDifference: -1,
    hasOtherLabel: -5,
    hasDateLabel: 2,
    isNamedDay: -2.5,
    isPast: -2,
    isInRange: -1,
    isBelow: -0.8,
    isBeyondOtherLeg: -4.5,
    isOnAnchorRow: 2,
    joinedCount: 5,
    otherJoinedCount: -2.5,
  }),
  route: createDecision('route', 'originCode|destinationCode', route, {
    ...PAIR_PRIORS,
    ...POSITION_PRIORS,
    isNone: -3,
    isCode: 0.6,
    isKnown: 1.4,
    isUnknown: -1,
    isStopover: -4,
    labelCount: 0.8,
    wrongLabelCount: -2.5,
    isSameRow: 2,
    isWritten: 1,
    isConnected: 1,
    isWrittenOverland: 2.5,
    skippedCount: -1,
    isWithFlight: 10,
  }),
  flight: createDecision('flight', 'flightNumber', flight, {
    ...POSITION_PRIORS,
    isNone: -0.7,
    isInOrder: 2,
    isRepeated: -4,
    isUnderOtherLabel: -0.5,
    isCertain: 7.5,
    isWholeLine: 2,
    hasTypicalForm: 2.5,
    hasLabel: 2.5,
    hasOtherLabel: -2.5,
    isOverLabel: 1.5,
    isBelow: -0.3,
  }),
  stayDays: createDecision('stay-days', 'departAt|arriveAt', stayDays, {
    ...PAIR_PRIORS,
    hasOtherLabel: -6,
    isNone: -15,
    isOneEnd: -5,
    wrongLabelCount: -2.5,
    matchesDuration: 2,
    isLong: -3,
    isInRange: 0.5,
    isSameRow: 2,
    rowDistance: -0.7,
    skippedCount: -0.5,
    isNamedDay: -4,
    isPast: -1.5,
  }),
  stayTimes: createDecision('stay-times', 'departAt|arriveAt', stayTimes, {
    ...PAIR_PRIORS,
    ...POSITION_PRIORS,
    hasOtherLabel: -6,
    isNone: -1,
    endDistance: -0.1,
    sizeDifference: -0.5,
    isOneEnd: -1,
    isSameRow: 0,
    labelCount: 4,
    skippedCount: -0.3,
    isRange: -5,
    hasStayHours: 1.5,
    innerRangeEndCount: -3,
    isMirrored: 3,
    isOnAnchorRow: 2.5,
    joinedCount: 4,
    otherJoinedCount: -1,
  }),
  reference: createDecision('reference', 'bookingReference', reference, {
    ...BOOKING_PRIORS,
    hasCarrierLabel: 3,
    hasNumberLabel: 2.5,
    hasTicketLabel: -2,
    isFlightTicketNumber: -9,
    followsIssuer: 2,
    hasTypicalForm: 2,
    isUnlabelledCode: 2.3,
    isWordLike: -1.5,
    isWordInPhrase: -6,
    isLocator: 2,
    missingLength: -1.5,
  }),
  boarding: createDecision('boarding', 'boardingAt', {}, { isNone: -6 }),
  gate: createDecision('gate', 'gate', gate, {
    ...DETAIL_PRIORS,
    isAtDestination: -3,
    isLaterValue: -3.3,
  }),
  seat: createDecision('seat', 'seat', seat, {
    ...DETAIL_PRIORS,
    hasTypicalForm: 3,
    followsCarriage: 3,
  }),
  terminal: createDecision('terminal', 'terminal', terminal, {
    ...UNLABELLED_DETAIL_PRIORS,
    isAtDestination: -6,
  }),
  service: createDecision('service', 'serviceNumber', service, UNLABELLED_DETAIL_PRIORS),
  passenger: createDecision('passenger', 'passengerName', passenger, {
    ...BOOKING_PRIORS,
    hasTypicalForm: 7,
  }),
  address: createDecision('address', 'address', address, {
    ...POSITION_PRIORS,
    isNone: -6,
    hasLabel: 2,
    hasOtherLabel: -9,
  }),
};
