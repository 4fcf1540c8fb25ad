import type { Language } from '@cantera/domain/common/wording';
import { factsOf, sameEntryKey } from '@cantera/domain/history/changes';
import { ENTRIES_MAX, STAT_LINES_MAX } from '@cantera/domain/history/limits';
import { exportCsv } from '@cantera/domain/history/paste/export-csv';
import type { ImportedEntry } from '@cantera/domain/history/paste/inputs';
import { PASTE_LINES_MAX, PASTE_MAX, type PasteLimit } from '@cantera/domain/history/paste/limits';
import { readPaste } from '@cantera/domain/history/paste/read-paste';
import type { PastedEntry, PreviewRow } from '@cantera/domain/history/paste/replies';
import { statLineKey, statLinesOf } from '@cantera/domain/history/stat-lines';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { setImmediate } from 'node:timers/promises';
import { eachInSteps, paced } from '../common/in-turns';
import { invalid, Problem, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { StatsService } from '../stats/stats.service';
import { HistoryAlerts } from './history-alerts';
import { HistoryStore } from './history-store';
import { byKey, planImport, readImported, type ImportReading } from './import-plan';
import { historyFull, linkFaults, refuseIfFull } from './refusals';

const FAULTS_TOLD = 500;

const TOO_MANY_STATS = {
  es: `Importa como máximo ${STAT_LINES_MAX} líneas de estadísticas.`,
  en: `Import at most ${STAT_LINES_MAX} lines of stats.`,
};

const PAST_LIMIT: Record<PasteLimit, () => Problem> = {
  entries: historyFull,
  characters: () =>
    invalid({
      text: {
        es: `Pega como máximo ${PASTE_MAX} caracteres de una vez.`,
        en: `Paste at most ${PASTE_MAX} characters at a time.`,
      },
    }),
  lines: () =>
    invalid({
      text: {
        es: `Pega como máximo ${PASTE_LINES_MAX} líneas de una vez.`,
        en: `Paste at most ${PASTE_LINES_MAX} lines at a time.`,
      },
    }),
};

@Injectable()
export class HistoryImportService implements OnModuleInit {
  constructor(
    private readonly store: HistoryStore,
    private readonly alerts: HistoryAlerts,
    private readonly stats: StatsService,
  ) {}

  /** The reader's patterns are compiled on first use, which would hold up every request behind the first paste. */
  async onModuleInit(): Promise<void> {
    const owner = { accountType: 'player', sport: 'football', country: 'ES', today: '2020-01-01' } as const;
    await paced(readPaste('Ribera 2010\nCopa 2011\nRío Añil (2012–2014)\nLiga 2013–14', owner));
  }

  async preview(viewer: Viewer, text: string, language: Language): Promise<PreviewRow[]> {
    const rows = await paced(readPaste(text, viewer));
    if (typeof rows === 'string') throw PAST_LIMIT[rows]();
    const read = rows.flatMap((row) => ('entry' in row ? row.entry : 'draft' in row ? row.draft : []));
    const clubs = await this.store.linkableClubs(
      viewer.id,
      read.map(({ clubId }) => clubId),
    );
    // An old export may link a club that has left since. Its name is enough.
    for (const entry of read) if (entry.clubId && !clubs.has(entry.clubId)) entry.clubId = null;
    await setImmediate();
    const isNew = await this.noveltyTest(viewer, read);
    return paced(
      eachInSteps(rows, (row): PreviewRow => {
        if ('problem' in row) return { ...row, problem: row.problem[language] };
        return 'entry' in row && !isNew(row.entry) ? { ...row, duplicate: true } : row;
      }),
    );
  }

  /** Tells, in the order of a paste, whether an entry or any of its figures is not there yet. */
  private async noveltyTest(
    viewer: Viewer,
    entries: PastedEntry[],
  ): Promise<(entry: PastedEntry) => boolean> {
    const stored = byKey(await this.store.rowsOf(viewer.id));
    const stats = entries.some((entry) => entry.stats) ? await this.stats.keysOf(viewer.id) : [];
    const seen = new Set([...stored.keys(), ...stats]);
    const isUnseen = (key: string): boolean => seen.size < seen.add(key).size;
    return ({ kind, stats: lines = [], ...facts }) => {
      const key = kind === 'stats' ? null : sameEntryKey({ ...facts, kind });
      const spellId = key && (stored.get(key)?.id ?? key);
      const keys = lines.map(({ season }) => statLineKey({ sport: facts.sport, season, spellId }));
      return (key ? [key, ...keys] : keys).filter(isUnseen).length > 0;
    };
  }

  /** The work that needs no transaction, which on SQLite would keep every other request waiting. */
  async read(viewer: Viewer, inputs: ImportedEntry[]): Promise<ImportReading[]> {
    if (inputs.filter(({ kind }) => kind !== 'stats').length > ENTRIES_MAX) throw historyFull();
    if (inputs.flatMap(({ stats }) => stats ?? []).length > STAT_LINES_MAX)
      throw invalid({ entries: TOO_MANY_STATS });
    return paced(eachInSteps(inputs, (input) => readImported(input, viewer)));
  }

  /** All or nothing. Gives the number of entries that were not there yet. The event loop turns between its parts. */
  addAll(viewer: Viewer, readings: ImportReading[]): Promise<number> {
    return this.store.write(viewer.id, async (rows) => {
      const clubs = await this.store.linkableClubs(
        viewer.id,
        readings.map(({ row }) => row?.clubId ?? null),
      );
      const faults = readings.flatMap((reading, index) =>
        Object.entries({ ...reading.faults, ...linkFaults(reading.row ?? {}, clubs, rows) }).map(
          ([field, fault]) => [`entries.${index}.${field}`, fault] as const,
        ),
      );
      refuseFaults(Object.fromEntries(faults.slice(0, FAULTS_TOLD)));

      const { added, stats } = planImport(readings, rows);
      refuseIfFull(rows, added.length);
      await this.store.insert(added, rows);
      await setImmediate();
      if (stats.length > 0) await this.stats.addLines(viewer.id, stats);
      await setImmediate();
      await this.alerts.note(
        viewer,
        added
          .filter(({ federated }) => federated)
          .map((row) => ({ entryId: row.id, before: null, after: factsOf(row) })),
      );
      return added.length;
    });
  }

  /** Other requests run between its three parts. */
  async export({ id }: Viewer, language: Language): Promise<string> {
    const entries = await this.store.timeline(id, id);
    await setImmediate();
    const stats = await this.stats.of(id);
    await setImmediate();
    return exportCsv(entries, statLinesOf(stats), language);
  }
}
