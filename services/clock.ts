export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  getTimeZone(): string;
  getLocale(): string;
  /** Calls `listener` at each minute boundary. Returns a function that removes it. */
  addTickListener(listener: () => void): () => void;
}
