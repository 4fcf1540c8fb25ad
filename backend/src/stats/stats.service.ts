import { STAT_LINES_MAX } from '@cantera/domain/history/limits';
import type { EntryFacts, SeasonRange, StatEntry, StatLine } from '@cantera/domain/history/replies';
import type { SeasonStatsInput } from '@cantera/domain/history/stat-inputs';
import { inStatOrder, statLineKey } from '@cantera/domain/history/stat-lines';
import { readStatLine } from '@cantera/domain/history/stat-rules';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { Database } from '../common/database/database';
import { insertMany } from '../common/database/insert-many';
import { newId } from '../common/ids';
import { invalid, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Stat } from './entities/stat.entity';

type Spell = SeasonRange & Pick<EntryFacts, 'sport'>;

const TOO_MANY_LINES = {
  es: `Puedes guardar ${STAT_LINES_MAX} líneas de estadísticas como máximo.`,
  en: `You can keep at most ${STAT_LINES_MAX} lines of stats.`,
};
const NO_SUCH_SPELL = {
  es: 'Esa etapa no está en tu historial. Elige otra o ninguna.',
  en: 'That spell is not in your history. Choose another or none.',
};

@Injectable()
export class StatsService {
  constructor(private readonly db: Database) {}

  /** The caller has checked that the viewer may see them. */
  async of(userId: string): Promise<StatEntry[]> {
    return inStatOrder(
      await this.db.all(sql`
        SELECT s.id, s.sport, s.season, s."spellId", s."metricCode", s.value FROM stat_values s
        WHERE s."userId" = ${userId} AND (SELECT e."deletedAt" FROM history_entries e WHERE e.id = s."spellId") IS NULL`),
    );
  }

  saveLine(viewer: Viewer, input: SeasonStatsInput): Promise<StatEntry[]> {
    const { id: userId, today } = viewer;
    const spellId = input.spellId ?? null;
    return this.db.transaction(async () => {
      await this.db.lockAccounts(userId);
      const spell = spellId ? await this.spell(userId, spellId) : null;
      const sport = input.sport ?? spell?.sport ?? viewer.sport;
      const stored = await this.keysOf(userId);
      const isStored = (season: string): boolean => stored.has(statLineKey({ sport, season, spellId }));
      const { line, faults } = readStatLine(input, { sport, spell, today, isStored });
      refuseFaults(faults);
      await this.db.orm.delete(Stat, {
        userId,
        sport,
        season: line.season ?? IsNull(),
        spellId: spellId ?? IsNull(),
      });
      await this.addLines(userId, [{ ...line, sport, spellId }]);
      return this.of(userId);
    });
  }

  /**
   * Stores checked lines, but for those that the account has already, and gives how many were new.
   * The caller holds the account's lock.
   */
  async addLines(userId: string, lines: StatLine[]): Promise<number> {
    const keys = await this.keysOf(userId);
    const fresh = lines.filter(
      (line) => line.values.length > 0 && keys.size < keys.add(statLineKey(line)).size,
    );
    if (fresh.length > 0 && keys.size > STAT_LINES_MAX) throw invalid({ season: TOO_MANY_LINES });
    await insertMany(
      this.db,
      Stat,
      fresh.flatMap(({ sport, season, spellId, values }) =>
        values.map(({ metricCode, value }) => ({
          id: newId(),
          userId,
          sport,
          season,
          spellId,
          metricCode,
          value,
        })),
      ),
    );
    return fresh.length;
  }

  /** A deleted spell's lines count too, since they can come back. */
  async keysOf(userId: string): Promise<Set<string>> {
    const lines = await this.db.all<Omit<StatLine, 'values'>>(
      sql`SELECT DISTINCT sport, season, "spellId" FROM stat_values WHERE "userId" = ${userId}`,
    );
    return new Set(lines.map(statLineKey));
  }

  private async spell(userId: string, id: string): Promise<Spell> {
    const spell = await this.db.one<Spell>(sql`
      SELECT sport, season, "endSeason", current FROM history_entries
      WHERE id = ${id} AND "userId" = ${userId} AND kind = 'club' AND "deletedAt" IS NULL`);
    if (!spell) throw invalid({ spellId: NO_SUCH_SPELL });
    return spell;
  }
}
