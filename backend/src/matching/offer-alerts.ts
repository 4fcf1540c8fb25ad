import { offerMeets } from '@cantera/domain/offers/filters';
import type { OfferFilters } from '@cantera/domain/search/filters';
import type { Candidate } from '@cantera/domain/search/person-facts';
import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import sql, { raw } from 'sql-template-tag';
import { NIL } from 'uuid';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { columnsOf } from '../common/database/rows';
import { Rounds } from '../common/rounds';
import { OfferRecord } from '../offers/entities/offer.entity';
import { statusAt } from '../offers/offer-rows';
import { PublishingEvents } from '../offers/publishing-events';
import { Profile } from '../profiles/entities/profile.entity';
import { onlookerOf, type Onlooker } from '../profiles/shield';
import { Audiences } from '../search/audiences';
import { PendingAlert } from './entities/pending-alert.entity';
import { ANY_SPORT } from './entities/saved-search.entity';
import { MatchSender } from './match-sender';

const LOOK_EVERY_MS = 1000;
/** Few enough that no other request waits long for a batch. */
const BATCH = 100;

const CANDIDATE_COLUMNS = columnsOf('p', [
  'accountType',
  'sport',
  'proRole',
  'positionCode',
  'secondPositionCode',
  'categoryCode',
  'level',
  'branch',
  'birthDate',
] satisfies (keyof Candidate)[]);

type SearcherRow = Candidate & { id: string; userId: string; query: string };

/**
 * Publishing only writes down that an offer is new, in its own transaction, so it takes no longer for a large
 * audience and a crash loses nothing. Every server looks for such offers, and tells their audience in batches.
 */
@Injectable()
export class OfferAlerts implements BeforeApplicationShutdown {
  private readonly rounds = new Rounds(() => this.alertAll());

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly audiences: Audiences,
    private readonly sender: MatchSender,
    publishing: PublishingEvents,
  ) {
    publishing.on(
      async (offerId, publishedAt) => void (await db.orm.insert(PendingAlert, { offerId, publishedAt })),
    );
  }

  @Interval(LOOK_EVERY_MS)
  sendPending(): Promise<void> {
    return this.rounds.run();
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.rounds.stop();
  }

  private async alertAll(): Promise<void> {
    const pending = await this.db.all<PendingAlert>(
      sql`SELECT * FROM pending_alerts ORDER BY "publishedAt", "offerId"`,
    );
    for (const { offerId } of pending) {
      // One that fails is tried again in the next round, and holds up no other.
      if (await this.rounds.goesOn())
        await this.alert(offerId).catch((error: unknown) => new Logger(OfferAlerts.name).error(error));
    }
  }

  private async alert(offerId: string): Promise<void> {
    const now = this.clock.now();
    const offer = await this.db.orm.findOneBy(OfferRecord, { id: offerId });
    if (offer && statusAt(offer, now) === 'open') {
      const club = onlookerOf(await this.db.orm.findOneByOrFail(Profile, { userId: offer.clubId }), now);
      for await (const personIds of this.audienceOf(offer, club)) {
        if (!(await this.rounds.goesOn())) return;
        await this.sender.tell(club, offerId, personIds);
      }
    }
    await this.db.orm.delete(PendingAlert, { offerId });
  }

  /** Those nearby whom it suits, and then those whose saved search it meets. Someone can be in both. */
  private async *audienceOf(offer: OfferRecord, club: Onlooker): AsyncGenerator<string[]> {
    const nearby = await this.audiences.of(club, offer);
    for (let start = 0; start < nearby.length; start += BATCH) yield nearby.slice(start, start + BATCH);

    for (const sport of [offer.sport, ANY_SPORT]) {
      let afterId: string | undefined = NIL;
      while (afterId) {
        const rows: SearcherRow[] = await this.searchersOf(sport, afterId);
        yield rows
          .filter((row) => offerMeets(offer, JSON.parse(row.query) as OfferFilters, row, club.today))
          .map(({ userId }) => userId);
        afterId = rows[BATCH - 1]?.id;
      }
    }
  }

  private searchersOf(sport: string, afterId: string): Promise<SearcherRow[]> {
    return this.db.all(sql`
      SELECT s.id, s."userId", s.query, ${CANDIDATE_COLUMNS} FROM saved_searches s CROSS JOIN profiles p
      WHERE s.target = 'offers' AND s.sport = ${sport} AND s.id > ${afterId} AND p."userId" = s."userId"
      ORDER BY s.id LIMIT ${raw(String(BATCH))}`);
  }
}
