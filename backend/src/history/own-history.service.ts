import { changedFields, dropsConfirmation, factsOf } from '@cantera/domain/history/changes';
import { readChanges, readEntry } from '@cantera/domain/history/entry-rules';
import type { EntryChanges, EntryInput, RestoreInput } from '@cantera/domain/history/inputs';
import { DELETED_KEPT } from '@cantera/domain/history/limits';
import type { EntryFacts, HistoryEntry } from '@cantera/domain/history/replies';
import { ties } from '@cantera/domain/history/timeline';
import { isSpellAtClubOf } from '@cantera/domain/history/won-with';
import type { FieldFaults } from '@cantera/domain/input/check';
import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { updateRow } from '../common/database/entity-rows';
import { newId } from '../common/ids';
import { found, invalid, notFound, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { StoredEntry } from './entities/stored-entry.entity';
import { EntryVersions } from './entry-versions';
import { HistoryAlerts } from './history-alerts';
import { HistoryStore } from './history-store';
import { deletedEntry, linkFaults, refuseIfFull, staleEntry } from './refusals';
import { isLive, newEntryRow, nextPosition, UNCONFIRMED } from './stored-rows';
import { changesClub, spellElsewhere, tieFaults } from './trophy-ties';

type Links = Partial<Pick<EntryFacts, 'clubId' | 'spellId'>>;

const NOT_A_TIE = {
  es: 'Solo se reordenan entradas distintas con las mismas temporadas.',
  en: 'Only different entries with the same seasons can be reordered.',
};

@Injectable()
export class OwnHistoryService {
  constructor(
    private readonly db: Database,
    private readonly store: HistoryStore,
    private readonly versions: EntryVersions,
    private readonly alerts: HistoryAlerts,
  ) {}

  add(viewer: Viewer, input: EntryInput): Promise<HistoryEntry> {
    const { facts, faults } = readEntry(input, viewer);
    refuseFaults(faults);
    return this.store.write(viewer.id, async (rows) => {
      refuseIfFull(rows, 1);
      refuseFaults({ ...tieFaults(facts, rows), ...(await this.faultsOfLinks(viewer, facts, rows)) });
      const row = newEntryRow(facts, {
        id: newId(),
        userId: viewer.id,
        position: nextPosition(rows),
        savedAt: viewer.now,
      });
      await this.store.insert([row], rows);
      await this.alerts.note(viewer, [{ entryId: row.id, before: null, after: facts }]);
      return this.store.entryAmong(viewer.id, row, rows);
    });
  }

  change(viewer: Viewer, id: string, { version, ...changes }: EntryChanges): Promise<HistoryEntry> {
    return this.store.write(viewer.id, async (rows) => {
      const row = await this.unchangedRow(viewer, rows, id, version);
      if (!isLive(row)) throw notFound();
      const before = await this.store.entryAmong(viewer.id, row, rows);
      const { facts, faults } = readChanges(factsOf(before), changes, viewer);
      const links = newLinks(before, facts);
      refuseFaults({
        ...faults,
        ...(links.clubId && tieFaults(facts, rows)),
        ...(await this.faultsOfLinks(viewer, links, rows)),
      });
      if (changedFields(before, facts).length === 0) return before;
      await this.edit(viewer, row, before, facts, rows);
      return this.store.entryAmong(viewer.id, row, rows);
    });
  }

  remove(viewer: Viewer, id: string, expectedVersion?: number | null): Promise<void> {
    return this.store.write(viewer.id, async (rows) => {
      if (!rows.some((row) => row.id === id && isLive(row))) throw notFound();
      const row = await this.unchangedRow(viewer, rows, id, expectedVersion);
      const before = factsOf(await this.store.entryAmong(viewer.id, row, rows));
      const deleted = rows
        .filter((other) => !isLive(other))
        .sort((a, b) => (b.deletedAt ?? 0) - (a.deletedAt ?? 0));
      for (const old of deleted.slice(DELETED_KEPT - 1)) await this.db.orm.delete(StoredEntry, old.id);

      await this.store.update(row, { deletedAt: viewer.now });
      await this.alerts.note(viewer, [{ entryId: id, before, after: null }]);
    });
  }

  /** Undoes a delete, goes back to a version, or both. */
  restore(viewer: Viewer, id: string, { version, expectedVersion }: RestoreInput): Promise<HistoryEntry> {
    return this.store.write(viewer.id, async (rows) => {
      const row = await this.unchangedRow(viewer, rows, id, expectedVersion);
      if (!isLive(row)) refuseIfFull(rows, 1);
      const before = await this.store.entryAmong(viewer.id, row, rows);
      const after = version ? await this.factsAt(viewer, row, version, before, rows) : factsOf(before);
      if (changedFields(before, after).length > 0) await this.edit(viewer, row, before, after, rows);
      else if (!isLive(row)) {
        await this.store.update(row, { deletedAt: null });
        await this.alerts.note(viewer, [{ entryId: id, before: null, after }]);
      }
      return this.store.entryAmong(viewer.id, row, rows);
    });
  }

  /** The entries swap the positions that they hold. Their versions stay, since none says anything new. */
  reorder(viewer: Viewer, ids: string[]): Promise<HistoryEntry[]> {
    return this.store.write(viewer.id, async (rows) => {
      const moved = ids.map((id) => found(rows.find((row) => row.id === id && isLive(row))));
      if (new Set(ids).size < ids.length || moved.some((row) => !ties(row, moved[0] ?? row)))
        throw invalid({ entries: NOT_A_TIE });
      const positions = moved.map(({ position }) => position).sort((a, b) => a - b);
      for (const [index, row] of moved.entries())
        await updateRow(this.db, StoredEntry, row, { position: positions[index] });
      return this.store.timeline(viewer.id, viewer.id);
    });
  }

  private async unchangedRow(
    viewer: Viewer,
    rows: StoredEntry[],
    id: string,
    expected?: number | null,
  ): Promise<StoredEntry> {
    const row = found(rows.find((each) => each.id === id));
    if (!expected || expected === row.version) return row;
    throw (isLive(row) ? staleEntry : deletedEntry)(await this.store.entry(viewer.id, id));
  }

  /** Stores new facts, keeps the old ones as a version, and leaves the entry undeleted. */
  private async edit(
    viewer: Viewer,
    row: StoredEntry,
    entry: HistoryEntry,
    typed: EntryFacts,
    rows: StoredEntry[],
  ): Promise<void> {
    const before = factsOf(entry);
    const wasLive = isLive(row);
    const movedTo = spellElsewhere(entry, typed, rows);
    const follows = movedTo && typed.clubId !== null && typed.clubId === before.clubId;
    const after = follows ? { ...typed, clubId: movedTo.clubId } : typed;
    await this.versions.keep(row, before);
    await this.store.update(row, {
      ...after,
      // A tie to a deleted spell reads as none, and must outlive edits that leave it so.
      spellId: after.spellId === before.spellId ? row.spellId : after.spellId,
      ...(movedTo || dropsConfirmation(before, after, viewer.today) ? UNCONFIRMED : { name: row.name }),
      factsVersion: row.version + 1,
      savedAt: viewer.now,
      deletedAt: null,
    });
    if (changesClub(before, after)) await this.unconfirmTrophiesElsewhere(viewer, row.id, after, rows);
    await this.alerts.note(viewer, [{ entryId: row.id, before: wasLive ? before : null, after }]);
  }

  private async unconfirmTrophiesElsewhere(
    viewer: Viewer,
    spellId: string,
    spell: EntryFacts,
    rows: StoredEntry[],
  ): Promise<void> {
    for (const trophy of rows.filter((row) => row.spellId === spellId && row.confirmation !== 'none')) {
      if (!isSpellAtClubOf(spell, await this.store.entry(viewer.id, trophy.id)))
        await this.store.update(trophy, UNCONFIRMED);
    }
  }

  /** What the entry said in a version, without links to a club or a spell that has gone since. */
  private async factsAt(
    viewer: Viewer,
    row: StoredEntry,
    version: number,
    now: EntryFacts,
    rows: StoredEntry[],
  ): Promise<EntryFacts> {
    if (version > row.version) throw notFound();
    const facts = factsOf(
      found((await this.versions.list(viewer.id, row.id)).find((saved) => saved.version <= version)),
    );
    const gone = await this.faultsOfLinks(viewer, newLinks(now, facts), rows);
    return { ...facts, ...(gone.clubId && { clubId: null }), ...(gone.spellId && { spellId: null }) };
  }

  private async faultsOfLinks(viewer: Viewer, links: Links, rows: StoredEntry[]): Promise<FieldFaults> {
    return linkFaults(links, await this.store.linkableClubs(viewer.id, [links.clubId ?? null]), rows);
  }
}

/** A link that an entry already has is not checked again: a club that has left must not bar other edits. */
const newLinks = (before: EntryFacts, { clubId, spellId }: EntryFacts): Links => ({
  ...(clubId !== before.clubId && { clubId }),
  ...(spellId !== before.spellId && { spellId }),
});
