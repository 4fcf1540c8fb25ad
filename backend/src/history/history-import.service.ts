import type { Language } from '@cantera/domain/common/wording';
import { nameKey } from '@cantera/domain/history/career';
import { factsOf, sameEntryKey } from '@cantera/domain/history/changes';
import { readEntry } from '@cantera/domain/history/entry-rules';
import type { ImportedEntry } from '@cantera/domain/history/paste/inputs';
import { readPaste } from '@cantera/domain/history/paste/read-paste';
import type { PreviewRow } from '@cantera/domain/history/paste/replies';
import { overlaps, spanOfRange } from '@cantera/domain/history/seasons';
import { Injectable } from '@nestjs/common';
import { newId } from '../common/ids';
import { refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import type { StoredEntry } from './entities/stored-entry.entity';
import { HistoryAlerts } from './history-alerts';
import { HistoryStore } from './history-store';
import { historyFull, linkFaults, refuseIfFull } from './refusals';
import { isLive, newEntryRow, nextPosition, shownName } from './stored-rows';

/** A confirmed spell is known both by its typed name and by the club's own. */
const namesOf = (row: StoredEntry): string[] => [...new Set([row.name, shownName(row)])];

const keysOf = (rows: StoredEntry[]): Set<string> =>
  new Set(rows.filter(isLive).flatMap((row) => namesOf(row).map((name) => sameEntryKey({ ...row, name }))));

/** Whether the key was new. */
const addKey = (keys: Set<string>, key: string): boolean => keys.size < keys.add(key).size;

/** Ties each trophy to the spell at the club that it names. With no such spell, the club's name goes to the note. */
function tieTrophies(trophies: { row: StoredEntry; wonWith: string }[], rows: StoredEntry[]): void {
  const spells = new Map<string, StoredEntry[]>();
  for (const row of rows.filter((each) => each.kind === 'club' && isLive(each))) {
    for (const key of namesOf(row).map(nameKey)) spells.set(key, (spells.get(key) ?? []).concat(row));
  }
  for (const { row, wonWith } of trophies) {
    const named = spells.get(nameKey(wonWith)) ?? [];
    const span = spanOfRange(row);
    row.spellId = (named.find((spell) => overlaps(spanOfRange(spell), span)) ?? named[0])?.id ?? null;
    if (!row.spellId) row.note ??= wonWith;
  }
}

@Injectable()
export class HistoryImportService {
  constructor(
    private readonly store: HistoryStore,
    private readonly alerts: HistoryAlerts,
  ) {}

  async preview(viewer: Viewer, text: string, language: Language): Promise<PreviewRow[]> {
    const rows = readPaste(text, viewer);
    if (rows === 'too_many') throw historyFull();
    const known = keysOf(await this.store.rowsOf(viewer.id));
    const read = rows.flatMap((row) => ('entry' in row ? row.entry : 'draft' in row ? row.draft : []));
    const clubs = await this.store.linkableClubs(
      viewer.id,
      read.map(({ clubId }) => clubId),
    );
    // An old export may link a club that has left since. Its name is enough.
    for (const entry of read) if (entry.clubId && !clubs.has(entry.clubId)) entry.clubId = null;
    return rows.map((row) => {
      if ('problem' in row) return { ...row, problem: row.problem[language] };
      return 'entry' in row && !addKey(known, sameEntryKey(row.entry)) ? { ...row, duplicate: true } : row;
    });
  }

  /** All or nothing. Gives the number of entries that were not there yet. */
  addAll(viewer: Viewer, inputs: ImportedEntry[]): Promise<number> {
    const readings = inputs.map((input) => ({ ...readEntry(input, viewer), wonWith: input.wonWith }));
    return this.store.write(viewer.id, async (rows) => {
      const clubs = await this.store.linkableClubs(
        viewer.id,
        readings.map(({ facts }) => facts.clubId),
      );
      const faults = readings.flatMap((reading, index) =>
        Object.entries({ ...reading.faults, ...linkFaults(reading.facts, clubs, rows) }).map(
          ([field, fault]) => [`entries.${index}.${field}`, fault] as const,
        ),
      );
      refuseFaults(Object.fromEntries(faults));

      const known = keysOf(rows);
      const fresh = readings
        .filter(({ facts }) => addKey(known, sameEntryKey(facts)))
        .map(({ facts, wonWith }, index) => ({
          wonWith,
          row: newEntryRow(facts, {
            id: newId(),
            userId: viewer.id,
            position: nextPosition(rows) + index,
            savedAt: viewer.now,
          }),
        }));
      refuseIfFull(rows, fresh.length);
      const added = fresh.map(({ row }) => row);
      tieTrophies(
        fresh.flatMap(({ row, wonWith }) =>
          wonWith && row.kind === 'trophy' && !row.spellId ? { row, wonWith } : [],
        ),
        [...rows, ...added],
      );
      await this.store.insert(added);
      await this.alerts.note(
        viewer,
        added.map((row) => ({ entryId: row.id, before: null, after: factsOf(row) })),
      );
      return added.length;
    });
  }
}
