import type { SeasonStatsInput } from '@cantera/domain/history/inputs';
import { STAT_SEASONS_MAX } from '@cantera/domain/history/limits';
import type { StatEntry } from '@cantera/domain/history/replies';
import { SEASON_FAULTS } from '@cantera/domain/history/season-faults';
import { readOneSeason } from '@cantera/domain/history/season-reader';
import { inStatOrder, statFaults } from '@cantera/domain/history/stat-rules';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { insertMany } from '../common/database/insert-many';
import { newId } from '../common/ids';
import { invalid, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Stat } from './entities/stat.entity';

const TOO_MANY_SEASONS = {
  es: `Puedes guardar estadísticas de ${STAT_SEASONS_MAX} temporadas como máximo.`,
  en: `You can keep stats for at most ${STAT_SEASONS_MAX} seasons.`,
};

@Injectable()
export class StatsService {
  constructor(private readonly db: Database) {}

  /** The caller has checked that the viewer may see them. */
  async of(userId: string): Promise<StatEntry[]> {
    return inStatOrder(
      await this.db.all(
        sql`SELECT id, sport, season, "metricCode", value FROM stats WHERE "userId" = ${userId}`,
      ),
    );
  }

  saveSeason(viewer: Viewer, input: SeasonStatsInput): Promise<StatEntry[]> {
    const reading = readOneSeason(input.season, viewer.today);
    if (reading.fault) throw invalid({ season: SEASON_FAULTS[reading.fault] });
    const key = { userId: viewer.id, sport: input.sport ?? viewer.sport, season: reading.season };
    refuseFaults(statFaults(key.sport, input.values));
    return this.db.transaction(async () => {
      await this.db.lockAccounts(viewer.id);
      await this.db.orm.delete(Stat, key);
      await insertMany(
        this.db,
        Stat,
        input.values.map((value) => ({ ...key, ...value, id: newId() })),
      );
      const stats = await this.of(viewer.id);
      if (new Set(stats.map(({ sport, season }) => `${sport} ${season}`)).size > STAT_SEASONS_MAX)
        throw invalid({ season: TOO_MANY_SEASONS });
      return stats;
    });
  }
}
