import { summariseCareer, type StoredCareer } from '@cantera/domain/history/career';
import type { EntryFacts } from '@cantera/domain/history/replies';
import { millisecondsInDay } from 'date-fns/constants';
import type { StoredEntry } from './entities/stored-entry.entity';

type Placing = Pick<StoredEntry, 'id' | 'userId' | 'position' | 'savedAt'>;

export const UNCONFIRMED = { confirmation: 'none', confirmedBy: null, askedAt: null } as const;

export const isLive = ({ deletedAt }: StoredEntry): boolean => deletedAt === null;

export function newEntryRow(facts: EntryFacts, placing: Placing): StoredEntry {
  return {
    ...facts,
    ...placing,
    ...UNCONFIRMED,
    version: 1,
    factsVersion: 1,
    deletedAt: null,
  };
}

/** A confirmed spell shows, and is searched, under the confirming club's own name. */
export const shownName = ({
  kind,
  name,
  confirmedBy,
}: Pick<StoredEntry, 'kind' | 'name' | 'confirmedBy'>): string =>
  kind === 'club' ? (confirmedBy ?? name) : name;

/** The value of `profiles.career`, from an account's rows in the order of their `position`. */
export function careerOf(rows: StoredEntry[]): StoredCareer | null {
  // No reader's date, in any time zone, is earlier than the eve of the last edit.
  const eve = Math.max(0, ...rows.map(({ savedAt }) => savedAt)) - millisecondsInDay;
  const shown = rows.filter(isLive).map((row) => ({ ...row, name: shownName(row) }));
  return summariseCareer(shown, new Date(eve).toISOString().slice(0, 10));
}

/** The first free position after rows in the order of their `position`. */
export const nextPosition = (rows: StoredEntry[]): number => (rows.at(-1)?.position ?? -1) + 1;
