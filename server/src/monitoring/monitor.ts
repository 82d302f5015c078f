/** All that is recorded about a request. */
export interface RequestSummary {
  method: string;
  /** The pattern, such as "/worries/:id". A real address can hold a code or a token. */
  route: string;
  status: number;
  milliseconds: number;
}

/** Where crashes and timings are reported. */
export interface Monitor {
  reportError(error: unknown): void;
  reportRequest(request: RequestSummary): void;
  /** Sends whatever is still waiting. */
  close(): Promise<void>;
}

export const noMonitor: Monitor = {
  reportError: () => undefined,
  reportRequest: () => undefined,
  close: () => Promise.resolve(),
};
