import { peopleFor } from '@cantera/domain/offers/fit';
import type { OfferCriteria, OfferSummary } from '@cantera/domain/offers/replies';
import { is } from '@cantera/domain/search/conditions';
import { Injectable } from '@nestjs/common';
import { setImmediate } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { seesEveryMinor, type Onlooker } from '../profiles/shield';
import { both, except, having, inArea, meeting } from './matches';
import { Orders } from './orders';
import { SearchIndex } from './search-index';
import { Sight } from './sight';
import { MINOR, UNLOCATED } from './terms';

const REACH_KM = 50;
const BATCH = 1000;

@Injectable()
export class Audiences {
  constructor(
    private readonly index: SearchIndex,
    private readonly sight: Sight,
    private readonly orders: Orders,
  ) {}

  /**
   * Everyone whom an offer is for, within 50 km of its pin or, with no location, in its region. Blocks count, and
   * minors are only in a verified club's audience. It gives way to other requests: call it outside a transaction.
   */
  async of(
    club: Onlooker,
    offer: OfferCriteria & Pick<OfferSummary, 'region' | 'lat' | 'lng'>,
  ): Promise<string[]> {
    await this.index.releaseNewAdults(club.now);
    const anyAge = both(...peopleFor(offer, club.today).map(meeting));
    const suited = seesEveryMinor(club) ? anyAge : except(anyAge, MINOR);
    const next = this.orders.best([
      { ...both(suited, inArea({ centre: offer, radiusKm: REACH_KM })), few: true },
      { ...both(suited, having(UNLOCATED), meeting(is('region', offer.region))), few: true },
    ]);
    const audience = new Set<string>();
    for (;;) {
      const ids = (await next(BATCH)).map(({ id }) => id);
      for (const { userId } of await this.sight.load(club, {}, ids, sql`p."userId"`)) audience.add(userId);
      if (ids.length < BATCH) return [...audience];
      await setImmediate();
    }
  }
}
