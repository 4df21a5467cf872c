export interface StoreReview {
  /** The system decides whether to show its prompt. */
  requestReview(): Promise<void>;
}
