import type { Sport } from '../catalog/enums';
import type { ErrorReply, Instant } from '../common/replies';
import type { Card } from '../profiles/replies';
import type { Confirmation, EntryKind, SpellType, TrophyResult } from './enums';

export interface SeasonRange {
  season: string;
  /** The last season, if it is not the first. */
  endSeason: string | null;
  current: boolean;
}

/** All that the owner states about a spell, a trophy or a qualification. */
export interface EntryFacts extends SeasonRange {
  kind: EntryKind;
  name: string;
  categoryCode: string | null;
  federated: boolean;
  sport: Sport;
  note: string | null;
  spellType: SpellType | null;
  /** A position code of the entry's sport, or a professional role. */
  role: string | null;
  clubId: string | null;
  result: TrophyResult | null;
  /** Null while that spell is deleted. */
  spellId: string | null;
}

export type LinkedClub = Pick<Card, 'id' | 'username' | 'displayName' | 'verified'>;

/** The reply of every route that writes one entry. A confirmed spell's `name` is the confirming club's own. */
export interface HistoryEntry extends EntryFacts {
  id: string;
  confirmation: Confirmation;
  /** The name of the club that confirmed it, which outlives that club's account. */
  confirmedBy: string | null;
  /** The account that `clubId` names, unless the viewer cannot see it. */
  club: LinkedClub | null;
  version: number;
}

/** GET /me/history and PUT /me/history/order: every entry, in timeline order. */
export interface HistoryList {
  items: HistoryEntry[];
}

export interface DeletedEntry extends HistoryEntry {
  deletedAt: Instant;
}

/** GET /me/history/deleted: the entries that can be brought back, last deleted first. */
export interface DeletedList {
  items: DeletedEntry[];
}

/** The 409 for a stale copy. `entry` is the current one. */
export interface EntryConflict extends ErrorReply {
  code: 'stale_entry' | 'entry_deleted';
  entry: HistoryEntry;
}

export interface EntryVersion extends EntryFacts {
  version: number;
  savedAt: Instant;
}

/** GET /me/history/:id/versions: newest first, starting with what the entry says now. */
export interface VersionList {
  items: EntryVersion[];
}

/** An item of GET /me/confirmations, newest request first. */
export type ConfirmationRequest = HistoryEntry &
  (
    | { owner: Card; blocked?: undefined }
    /** A confirmed entry of someone across a block, under the name that they had then. */
    | { owner: Pick<Card, 'displayName'>; blocked: true }
  );

/** An item of GET /clubs/:id/members: current members, then former ones. */
export interface ClubMember extends Card {
  current: boolean;
  /** The spells that this club confirmed, newest first. */
  spells: (SeasonRange & Pick<HistoryEntry, 'id' | 'role' | 'spellType'>)[];
}

/** `before` is null for an added entry, and `after` for a deleted one. */
export interface AlertChange {
  entryId: string;
  before: EntryFacts | null;
  after: EntryFacts | null;
  at: Instant;
}

/** An item of GET /staff/history-alerts: verified accounts first, then oldest first. */
export interface HistoryAlert {
  id: string;
  userId: string;
  account: Card;
  /** Oldest first. */
  changes: AlertChange[];
  /** Rises with each change that the alert gathers. */
  version: number;
  openedAt: Instant;
}

export interface CareerSummary {
  /** A spell that has not begun is not the current club. */
  currentClub: string | null;
  /** The latest club of someone with no current one. */
  lastClub: string | null;
  clubs: number;
  /** Every trophy, whatever its result. */
  trophies: number;
  /** The trophies won as champion. */
  titles: number;
  /** The year in which the career starts. */
  since: number | null;
  federated: boolean;
  confirmed: boolean;
}

export interface StatValue {
  metricCode: string;
  value: number;
}

/** One season's figures, at one spell or none. */
export interface StatLine {
  sport: Sport;
  /** Null for the total of a whole spell. */
  season: string | null;
  spellId: string | null;
  values: StatValue[];
}

export interface StatEntry extends Omit<StatLine, 'values'>, StatValue {
  id: string;
}

/** GET and PUT /me/stats: newest season first, and metrics in the catalog's order. */
export interface StatList {
  items: StatEntry[];
}
