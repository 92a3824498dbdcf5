export interface BackendRequest {
  method: string;
  /** With its query string. */
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface BackendReply {
  status: number;
  body: unknown;
}

/** The way to Ayar's server. `send` rejects when no whole answer came, in which case the request may still have landed. */
export interface Backend {
  send(request: BackendRequest): Promise<BackendReply>;
}

export const TIME_LIMIT_MS = 15_000;
