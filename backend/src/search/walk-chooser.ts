import { Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import sql, { raw } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { columnsOf, type RawRow } from '../common/database/rows';
import type { SearchEntry } from './entities/search-entry.entity';
import { KEY_COLUMNS, markOf, type Walk } from './walks';

export const SAMPLE_SIZE = 2000;
const SAMPLE_LASTS_MS = 10 * millisecondsInMinute;

/** Judges walks by a sample of the newest accounts. An old or skewed sample can cost time, but never a result. */
@Injectable()
export class WalkChooser {
  private counts = new Map<string, number>();
  private sampledAt = -Infinity;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The first walk wins a tie, and so in any table too small to fill the sample. */
  async shortest(walks: Walk[]): Promise<Walk> {
    if (this.clock.now() - this.sampledAt > SAMPLE_LASTS_MS) {
      this.sampledAt = this.clock.now();
      this.counts = await this.countMarks();
    }
    const lengthOf = ({ marks }: Walk): number =>
      marks.reduce((length, mark) => length + (this.counts.get(mark) ?? 0), 0);
    return walks.reduce((best, walk) => (lengthOf(walk) < lengthOf(best) ? walk : best));
  }

  private async countMarks(): Promise<Map<string, number>> {
    const entries = await this.db.all<RawRow<SearchEntry>>(sql`
      SELECT s.words, ${columnsOf('s', KEY_COLUMNS)} FROM search_entries s
      ORDER BY s."userId" DESC ${raw(`LIMIT ${SAMPLE_SIZE}`)}`);
    const counts = new Map<string, number>();
    if (entries.length < SAMPLE_SIZE) return counts;
    const count = (mark: string): void => void counts.set(mark, (counts.get(mark) ?? 0) + 1);
    for (const entry of entries) {
      for (const column of KEY_COLUMNS) count(markOf(column, entry[column]));
      for (const word of JSON.parse(entry.words) as string[])
        for (let end = 2; end <= word.length; end++) count(markOf('word', word.slice(0, end)));
    }
    return counts;
  }
}
