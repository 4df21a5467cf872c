export interface PageRequest {
  url: string;
  timeoutMs: number;
  /** The body is truncated at this length. */
  maxBytes: number;
}

export interface Network {
  /** Reads the system's connection state and sends nothing. */
  isOnline(): Promise<boolean>;
  /** Sends no cookies. Rejects on a timeout, a connection failure or a status other than 2xx. */
  fetchPage(request: PageRequest): Promise<string>;
}
