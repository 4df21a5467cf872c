import type { ExtractionInput } from '@/extraction/extraction-input';
import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';

/** Edges in units of the image width, so that no rule depends on the image scale. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** One recognised line, which is also one cell of its row. */
export interface TextLine extends Box {
  /** Trimmed, with single spaces, straight quotes and a hyphen for every dash. */
  text: string;
  /** 1 for body text. A heading is about 1.25 or more. */
  relativeHeight: number;
  /** Index in `ScreenDocument.lines`. */
  index: number;
  /** Index in `ScreenDocument.rows`. */
  rowIndex: number;
}

/** Lines at the same height, from left to right. */
export interface TextRow {
  text: string;
  lines: TextLine[];
}

/** A line and the lines that it wraps onto. Every line is in exactly one paragraph. */
export interface Paragraph extends Box {
  text: string;
  lines: TextLine[];
  relativeHeight: number;
}

export interface ChatMessage {
  paragraph: Paragraph;
  side: 'incoming' | 'outgoing';
  /** YYYY-MM-DD from the day separator above the message, if there is one. */
  sentDate: string | null;
}

/** A date phrase with its position. `index` and `endIndex` are offsets in `paragraph.text`. */
export interface DateCandidate extends DatePhrase {
  paragraph: Paragraph;
  /** The line on which the phrase starts. */
  line: TextLine;
}

/** A screenshot's content in reading order, without interface noise. Extractors share one. */
export interface ScreenDocument {
  input: ExtractionInput;
  lines: TextLine[];
  rows: TextRow[];
  paragraphs: Paragraph[];
  /** The paragraphs, separated by line feeds. */
  text: string;
  /** The distinct runs of letters in `text`, in lower case. A lookup is cheaper than a search. */
  words: ReadonlySet<string>;
  /** When false, letter case cannot tell a code or a name from a word. */
  hasCapitals: boolean;
  /** Empty unless the screenshot is laid out as a conversation. */
  messages: ChatMessage[];
  /** Excludes message timestamps, day separators and an email's sent date. */
  dates: DateCandidate[];
  dateContext: DateContext;
}
