import type { LabelledLayout } from '@/extraction/entities/entity';
import type { Entities } from '@/extraction/entities/find-entities';
import type { ExtractionInput } from '@/extraction/extraction-input';
import type { Token } from '@/extraction/lexicon/lexicon';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import type { DecisionListener } from '@/extraction/ranking/rank-candidates';

/** Edges in units of the image width, so that no rule depends on the image scale. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Text that an app or the system draws around the content. */
export type InterfaceRole =
  'statusBar' | 'lockScreen' | 'navigation' | 'keyboard' | 'account' | 'postAge';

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
  interfaceRole?: InterfaceRole;
}

/** Lines at the same height, from left to right. */
export interface TextRow {
  text: string;
  lines: TextLine[];
}

/** Wrapped lines, or the parts of a stacked date. Every line is in exactly one paragraph. */
export interface Paragraph extends Box {
  text: string;
  tokens: Token[];
  lines: TextLine[];
  relativeHeight: number;
}

export interface ChatMessage {
  paragraph: Paragraph;
  side: 'incoming' | 'outgoing';
  /** YYYY-MM-DD from the day separator above the message, if there is one. */
  sentDate: string | null;
}

/** A screenshot's content in reading order, without the system's own text. */
export interface ScreenLayout {
  input: ExtractionInput;
  lines: TextLine[];
  rows: TextRow[];
  paragraphs: Paragraph[];
  /** The paragraphs, separated by line feeds. */
  text: string;
  /** The distinct token words of `text`. A lookup is cheaper than a search. */
  words: ReadonlySet<string>;
  /** When false, letter case cannot tell a code or a name from a word. */
  hasCapitals: boolean;
  /** Empty unless the screenshot is laid out as a conversation. */
  messages: ChatMessage[];
  /** The roles of all interface text, including that which `lines` omits. */
  interfaceRoles: ReadonlySet<InterfaceRole>;
  /** The line with an email's sent date. */
  emailTimestampLine: TextLine | null;
  dateContext: DateContext;
}

/** A screenshot's layout and the values in it. The kind decision and the extractors share one. */
export interface ScreenDocument extends LabelledLayout, Entities {
  /** Receives the candidates of each decision, for training and `--explain`. */
  onDecision?: DecisionListener;
}
