import { SPORTS, type Sport } from '../catalog/enums';
import { changesTo, Flag, Id, ListOf, OneOf, Optional, Text, Whole } from '../input/fields';
import { PageQuery } from '../input/page-query';
import { CatalogCode } from '../profiles/inputs';
import { NAME_MAX } from '../profiles/limits';
import {
  CLUB_ANSWERS,
  ENTRY_KINDS,
  SPELL_TYPES,
  TROPHY_RESULTS,
  type ClubAnswer,
  type EntryKind,
  type SpellType,
  type TrophyResult,
} from './enums';
import { ENTRIES_MAX, ENTRY_NOTE_MAX, TYPED_SEASON_MAX } from './limits';

const Version = (): PropertyDecorator => Whole({ min: 1, max: 2 ** 31 - 1 });
const TypedSeason = (): PropertyDecorator => Text({ max: TYPED_SEASON_MAX });

/** POST /me/history. `readEntry` holds the rules that span fields. */
export class EntryInput {
  @OneOf(ENTRY_KINDS) kind!: EntryKind;
  @Text({ max: NAME_MAX }) name!: string;
  /** As typed, a whole spell included. */
  @TypedSeason() season!: string;
  @Optional() @TypedSeason() endSeason?: string | null;
  @Optional() @Flag() current?: boolean | null;
  @Optional() @CatalogCode() categoryCode?: string | null;
  @Optional() @Flag() federated?: boolean | null;
  /** The profile's, unless given. */
  @Optional() @OneOf(SPORTS) sport?: Sport | null;
  @Optional() @Text({ max: ENTRY_NOTE_MAX }) note?: string | null;
  @Optional() @OneOf(SPELL_TYPES) spellType?: SpellType | null;
  @Optional() @CatalogCode() role?: string | null;
  @Optional() @Id() clubId?: string | null;
  @Optional() @OneOf(TROPHY_RESULTS) result?: TrophyResult | null;
  @Optional() @Id() spellId?: string | null;
}

/** PATCH /me/history/:id. The kind cannot change. */
export class EntryChanges extends changesTo(EntryInput) {
  @Version() version!: number;
}

/** The query of DELETE /me/history/:id */
export class ExpectedVersion {
  @Optional() @Version() expectedVersion?: number | null;
}

/** POST /me/history/:id/restore. Without `version` it undoes a delete. Deleting raises the version by one. */
export class RestoreInput extends ExpectedVersion {
  @Optional() @Version() version?: number | null;
}

export class EntryRef {
  @Id() id!: string;
}

/** PUT /me/history/order: entries that tie, in the order wanted. */
export class OrderInput {
  @ListOf(EntryRef, ENTRIES_MAX) entries!: EntryRef[];
}

/** The query of GET /me/confirmations: pending requests, unless it says otherwise. */
export class ConfirmationsQuery extends PageQuery {
  @Optional() @OneOf(['pending', 'confirmed', 'declined']) confirmation?:
    'pending' | 'confirmed' | 'declined' | null;
}

/** PATCH /confirmations/:entryId. With `version`, the club answers only for what it read. */
export class ConfirmationAnswer {
  @OneOf(CLUB_ANSWERS) confirmation!: ClubAnswer;
  @Optional() @Version() version?: number | null;
}

/** POST /staff/history-alerts/:id/close. With `version`, an alert that has grown since stays open (409). */
export class AlertClosing {
  @Optional() @Version() version?: number | null;
}
