import { formatAppLink } from '@/domain/app-link';
import type { TripFields } from '@/domain/leaves/leaf-fields';
import { getTripLabels } from '@/domain/presentation/field-labels';
import { joinTextParts, truncateText } from '@/domain/presentation/text-format';
import { formatTime } from '@/domain/time/date-format';
import type { TicketWindow } from '@/domain/trips/ticket-window';

/** Keeps a Live Activity's content under ActivityKit's limit of 4 KB. */
const MAX_TITLE_LENGTH = 80;
const MAX_VALUE_LENGTH = 16;

const TRIP_SYMBOL_NAMES = {
  flight: 'airplane',
  train: 'tram.fill',
  coach: 'bus.fill',
  ferry: 'ferry.fill',
  car: 'car.fill',
  stay: 'bed.double.fill',
} as const satisfies Record<TripFields['mode'], string>;

interface TicketField {
  label: string;
  value: string;
}

/** Readable on a locked phone, so it omits the booking reference and the passenger's surname. */
export interface TicketContent {
  leafId: string;
  url: string;
  title: string;
  /** The name of an SF Symbol. */
  symbolName: (typeof TRIP_SYMBOL_NAMES)[TripFields['mode']];
  /** Gate, seat and terminal, where known. */
  fields: TicketField[];
  /** "Gate B22 · Seat 14A" */
  summary: string;
  /** "Boards 18:45 · Departs 19:30", in the origin's local time. Empty when no time is known. */
  schedule: string;
  endAt: number;
}

function listTicketFields({ mode, gate, seat, terminal }: TripFields): TicketField[] {
  return [
    { label: getTripLabels(mode).gate, value: gate },
    { label: 'Seat', value: seat },
    { label: 'Terminal', value: terminal },
  ].flatMap(({ label, value }) =>
    label && value ? { label, value: truncateText(value, MAX_VALUE_LENGTH) } : [],
  );
}

function formatSchedule({ boardingAt, departAt }: TripFields, locale: string): string {
  return joinTextParts([
    boardingAt?.time && `Boards ${formatTime(boardingAt.time, locale)}`,
    departAt?.time && `Departs ${formatTime(departAt.time, locale)}`,
  ]);
}

/** Returns the first two known fields on one line, or an empty string. */
export function formatTicketSummary(fields: TripFields): string {
  const texts = listTicketFields(fields).map(({ label, value }) => `${label} ${value}`);
  return joinTextParts(texts.slice(0, 2));
}

/** Returns the passenger's first name when `windows` has another ticket for the same departure. */
function findHolderName(
  window: TicketWindow,
  windows: readonly TicketWindow[],
): string | undefined {
  const isShared = windows.some(
    ({ leaf, departureAt }) => leaf.id !== window.leaf.id && departureAt === window.departureAt,
  );
  return isShared ? window.fields.passengerName?.split(' ')[0] : undefined;
}

/** `windows` holds the tickets that the same surface can show, which this one must differ from. */
export function createTicketContent(
  window: TicketWindow,
  locale: string,
  windows: readonly TicketWindow[] = [],
): TicketContent {
  const { leaf, fields, endAt } = window;
  const number = fields.flightNumber ?? fields.serviceNumber;
  const title = joinTextParts([
    findHolderName(window, windows),
    number !== null && !leaf.title.includes(number) && number,
    leaf.title,
  ]);
  return {
    leafId: leaf.id,
    url: formatAppLink({ target: 'ticket', leafId: leaf.id }),
    title: truncateText(title, MAX_TITLE_LENGTH),
    symbolName: TRIP_SYMBOL_NAMES[fields.mode],
    fields: listTicketFields(fields),
    summary: formatTicketSummary(fields) || 'Tap for your ticket',
    schedule: formatSchedule(fields, locale),
    endAt,
  };
}
