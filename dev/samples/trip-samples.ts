import {
  DARK_PALETTE,
  formatDayOffset,
  LIGHT_PALETTE,
  selectVariant,
  type Sample,
  type SampleContext,
} from '@/dev/samples/sample';
import {
  drawBarcode,
  drawButton,
  drawColumns,
  drawMessage,
  drawNavigationBar,
  drawRow,
} from '@/dev/samples/screen-blocks';
import { addDays, countDaysBetween } from '@/domain/time/date-value';

const BOOKING_REFERENCES = ['K7XR4M', 'T3WN9H', 'P6DA4Y', 'R9FM3K', 'H4CE7W'];

const LEGS = [
  {
    number: 178,
    from: 'New York (JFK)',
    to: 'London (LHR)',
    day: 0,
    departure: '21:30',
    arrival: '09:35 +1',
  },
  {
    number: 634,
    from: 'London (LHR)',
    to: 'Athens (ATH)',
    day: 1,
    departure: '12:15',
    arrival: '18:00',
  },
  {
    number: 943,
    from: 'Athens (ATH)',
    to: 'New York (JFK)',
    day: 8,
    departure: '12:00',
    arrival: '17:00',
  },
];

function getDepartureDayOffset({ variantIndex }: SampleContext): number {
  return 2 + 14 * variantIndex;
}

/** Returns the mandatory items of an IATA bar-coded boarding pass for the first leg. */
function formatBoardingPassPayload(context: SampleContext): string {
  const date = addDays(context.today, getDepartureDayOffset(context));
  const dayOfYear = `${countDaysBetween(`${date.slice(0, 4)}-01-01`, date) + 1}`.padStart(3, '0');
  const reference = selectVariant(BOOKING_REFERENCES, context);
  return `M1${'RIVERA/ALEX'.padEnd(20)}E${reference} JFKLHRLW 0178 ${dayOfYear}Y034A0042 100`;
}

export const FLIGHT_CONFIRMATION: Sample = {
  name: 'Flight confirmation',
  palette: LIGHT_PALETTE,
  paintScreen(painter, context) {
    const captionStyle = { size: 14, color: painter.palette.muted };
    drawNavigationBar(painter, 'Larkwing Air');
    painter.drawParagraph('Your trip is confirmed', { size: 24, isBold: true }, 14);
    drawColumns(painter, {
      'Booking reference': selectVariant(BOOKING_REFERENCES, context),
      Passenger: 'Alex Rivera',
    });
    for (const leg of LEGS) {
      const date = formatDayOffset(
        context,
        getDepartureDayOffset(context) + leg.day,
        'shortDateAndYear',
      );
      painter.drawCard(() => {
        drawRow(painter, date, `Flight LW ${leg.number}`, { size: 15, isBold: true });
        drawRow(painter, 'Departs', 'Arrives', captionStyle);
        drawRow(painter, leg.departure, leg.arrival, { size: 22, isBold: true });
        drawRow(painter, leg.from, leg.to);
      });
    }
    drawButton(painter, 'Manage booking');
  },
};

export const BOARDING_PASS: Sample = {
  name: 'Boarding pass',
  palette: { ...DARK_PALETTE, surface: '#14407A' },
  paintScreen(painter, context) {
    const date = formatDayOffset(context, getDepartureDayOffset(context), 'shortDate');
    drawNavigationBar(painter, 'Boarding pass');
    painter.drawCard(() => {
      painter.drawParagraph('Larkwing Air', { size: 20, isBold: true }, 20);
      drawRow(painter, 'NEW YORK', 'LONDON', { size: 13, color: painter.palette.muted });
      drawRow(painter, 'JFK', 'LHR', { size: 40 });
      drawColumns(painter, { FLIGHT: 'LW 178', GATE: 'B34', SEAT: '34A' });
      drawColumns(painter, { BOARDING: '20:45', DEPARTS: '21:30', CLASS: 'Economy' });
      drawColumns(painter, { PASSENGER: 'Alex Rivera', DATE: date });
      painter.top += 24;
      drawBarcode(painter, 'Aztec', formatBoardingPassPayload(context));
    });
  },
};

export const GATE_CHANGE: Sample = {
  name: 'Gate change',
  palette: DARK_PALETTE,
  paintScreen(painter, context) {
    const date = formatDayOffset(context, getDepartureDayOffset(context), 'dayAndMonth');
    const reference = selectVariant(BOOKING_REFERENCES, context);
    drawNavigationBar(painter, 'Larkwing Air');
    drawMessage(
      painter,
      'received',
      `Gate change: your flight LW 178 from JFK to LHR on ${date} now departs from gate B47. Booking reference ${reference}.`,
    );
  },
};
