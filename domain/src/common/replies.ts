export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ErrorReply {
  statusCode: number;
  code: string;
  /** Fit to show, in the language of the request. */
  message: string;
  /** A message for each refused field, by its path: `email`, `entries.3.season`. */
  fields?: Record<string, string>;
}

/** An ISO 8601 instant, such as `2026-05-01T18:30:00.000Z`. */
export type Instant = string;

/** A date with no time or zone, as `YYYY-MM-DD`. */
export type PlainDate = string;
