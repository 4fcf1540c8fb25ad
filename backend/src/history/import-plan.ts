import { nameKey } from '@cantera/domain/history/career';
import { sameEntryKey } from '@cantera/domain/history/changes';
import { readEntry } from '@cantera/domain/history/entry-rules';
import type { ImportedEntry } from '@cantera/domain/history/paste/inputs';
import type { PastedStats } from '@cantera/domain/history/paste/replies';
import type { EntryFacts, StatLine } from '@cantera/domain/history/replies';
import { overlaps, spanOfRange } from '@cantera/domain/history/seasons';
import { readStatLine } from '@cantera/domain/history/stat-rules';
import type { FieldFaults } from '@cantera/domain/input/check';
import { newId } from '../common/ids';
import type { Viewer } from '../common/viewer';
import type { StoredEntry } from './entities/stored-entry.entity';
import { isLive, newEntryRow, nextPosition, shownName } from './stored-rows';

/** An imported entry, read by the rules of a typed one. */
export interface ImportReading extends Pick<ImportedEntry, 'wonWith' | 'ref' | 'spellRef'> {
  /** What is stored if the entry is new, but for its position. Null for figures that belong to no spell. */
  row: StoredEntry | null;
  sport: EntryFacts['sport'];
  key: string;
  stats: PastedStats[];
  faults: FieldFaults;
}

const STATS_OF_SPELLS = {
  es: 'Solo una etapa puede llevar estadísticas.',
  en: 'Only a spell can carry stats.',
};

export function readImported(input: ImportedEntry, viewer: Viewer): ImportReading {
  const { kind, wonWith, ref, spellRef } = input;
  const { facts, faults } =
    kind === 'stats' ? { facts: null, faults: {} as FieldFaults } : readEntry({ ...input, kind }, viewer);
  const sport = input.sport ?? viewer.sport;
  const lines = Object.keys(faults).length === 0 ? (input.stats ?? []) : [];
  if (lines.length > 0 && (facts ? facts.kind !== 'club' : viewer.accountType === 'club'))
    faults.stats = STATS_OF_SPELLS;
  const stats = lines.map((line, index) => {
    // The owner may have moved the spell's seasons in the review, as they may later in the editor.
    const reading = readStatLine(line, { sport, spell: facts, today: viewer.today, isStored: () => true });
    for (const [path, fault] of Object.entries(reading.faults).slice(0, 1))
      faults[`stats.${index}.${path}`] = fault;
    return reading.line;
  });
  const row =
    facts && newEntryRow(facts, { id: newId(), userId: viewer.id, position: 0, savedAt: viewer.now });
  return { row, sport, key: facts ? sameEntryKey(facts) : '', stats, faults, wonWith, ref, spellRef };
}

/** A confirmed spell is known both by its typed name and by the club's own. */
const namesOf = (row: StoredEntry): string[] => [...new Set([row.name, shownName(row)])];

/** The entries of a history by `sameEntryKey`. */
export const byKey = (rows: StoredEntry[]): Map<string, StoredEntry> =>
  new Map(
    rows
      .filter(isLive)
      .flatMap((row) => namesOf(row).map((name) => [sameEntryKey({ ...row, name }), row] as const)),
  );

function spellsByName(rows: StoredEntry[]): Map<string, StoredEntry[]> {
  const spells = new Map<string, StoredEntry[]>();
  for (const row of rows.filter((each) => each.kind === 'club' && isLive(each))) {
    for (const key of namesOf(row).map(nameKey)) if (!spells.get(key)?.push(row)) spells.set(key, [row]);
  }
  return spells;
}

/** The rows and stats that an import adds to a history. An entry that is there already still takes new figures. */
export function planImport(
  readings: ImportReading[],
  rows: StoredEntry[],
): { added: StoredEntry[]; stats: StatLine[] } {
  const known = byKey(rows);
  const added: StoredEntry[] = [];
  const referred = new Map<number, StoredEntry>();
  const trophies: [StoredEntry, ImportReading][] = [];
  for (const reading of readings) {
    const { row, key, ref } = reading;
    if (row && !known.has(key)) {
      row.position = nextPosition(rows) + added.length;
      known.set(key, row);
      added.push(row);
      if (row.kind === 'trophy' && !row.spellId) trophies.push([row, reading]);
    }
    const kept = known.get(key);
    if (ref && kept?.kind === 'club') referred.set(ref, kept);
  }
  const stats = readings.flatMap(({ key, spellRef, sport, stats: lines }) => {
    const spell = known.get(key) ?? referred.get(spellRef ?? 0);
    return lines.map((line) => ({ ...line, sport, spellId: spell?.id ?? null }));
  });

  // A trophy goes to the spell that it refers to, or else to one of that name. With neither, the name is its note.
  let spells: Map<string, StoredEntry[]> | undefined;
  for (const [row, { spellRef, wonWith }] of trophies) {
    row.spellId = referred.get(spellRef ?? 0)?.id ?? null;
    if (row.spellId || !wonWith) continue;
    spells ??= spellsByName([...rows, ...added]);
    const named = spells.get(nameKey(wonWith)) ?? [];
    const span = spanOfRange(row);
    row.spellId = (named.find((spell) => overlaps(spanOfRange(spell), span)) ?? named[0])?.id ?? null;
    if (!row.spellId) row.note ??= wonWith;
  }
  return { added, stats };
}
