import { homeRegion } from '@cantera/domain/catalog/regions';
import type { PlainDate } from '@cantera/domain/common/replies';
import type { HistoryEntry, StatEntry } from '@cantera/domain/history/replies';
import type { OfferSummary } from '@cantera/domain/offers/replies';
import { isShieldedPlayer } from '@cantera/domain/profiles/age';
import type { Card, ProfileDetails } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock, dateIn } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { mediaUrl, thumbnailUrl } from '../common/media-urls';
import { found, notFound } from '../common/problem';
import { HistoryStore } from '../history/history-store';
import { isOpenAt, SUMMARY_COLUMNS, toSummary, type SummaryRow } from '../offers/offer-rows';
import { DETAIL_COLUMNS, toDetails, type DetailsRow } from '../profiles/card-rows';
import type { Profile } from '../profiles/entities/profile.entity';
import { StatsService } from '../stats/stats.service';

export type PageOwner = Pick<Card, 'displayName' | 'accountType' | 'verified' | 'photoUrl' | 'thumbnailUrl'>;

export interface SharedOffer {
  offer: OfferSummary;
  club: PageOwner;
}

export interface SharedProfile {
  profile: ProfileDetails;
  today: PlainDate;
  history: HistoryEntry[];
  stats: StatEntry[];
  openOffers: OfferSummary[];
}

type ClubColumns = Pick<RawRow<Profile>, 'displayName' | 'verified' | 'photoKey'>;

/** More than a page has room for. */
const MOST_OFFERS = sql`LIMIT 150`;

/** What someone with no account may read. Reading it spends no open and records no view. */
@Injectable()
export class SharedThings {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: HistoryStore,
    private readonly stats: StatsService,
  ) {}

  async offer(id: string): Promise<SharedOffer> {
    const row = found(
      await this.db.one<SummaryRow & ClubColumns>(sql`
        SELECT ${SUMMARY_COLUMNS}, p."displayName", p.verified, p."photoKey"
        FROM offers o JOIN profiles p ON p."userId" = o."clubId"
        WHERE o.id = ${id} AND o.status <> 'draft' AND o."deletedAt" IS NULL AND p.hidden = FALSE`),
    );
    const { displayName, verified, photoKey } = row;
    return {
      offer: toSummary(row, this.clock.now()),
      club: {
        displayName,
        accountType: 'club',
        verified: Boolean(verified),
        photoUrl: photoKey && mediaUrl(photoKey),
        thumbnailUrl: photoKey && thumbnailUrl(photoKey),
      },
    };
  }

  async profile(token: string): Promise<SharedProfile> {
    const row = found(
      await this.db.one<DetailsRow>(sql`
        SELECT ${DETAIL_COLUMNS} FROM share_links link JOIN profiles p ON p."userId" = link."userId"
        WHERE link.token = ${token} AND p.hidden = FALSE`),
    );
    const now = this.clock.now();
    const today = dateIn(homeRegion(row).timeZone, now);
    // The link may be older than a change of birth date.
    if (isShieldedPlayer(today, row)) throw notFound();
    const isClub = row.accountType === 'club';
    const [history, stats, openOffers] = await Promise.all([
      row.career ? this.history.timeline(row.userId, row.userId) : [],
      isClub ? [] : this.stats.of(row.userId),
      isClub ? this.openOffersOf(row.userId, now) : [],
    ]);
    return { profile: toDetails(row, today), today, history, stats, openOffers };
  }

  private async openOffersOf(clubId: string, now: number): Promise<OfferSummary[]> {
    const rows = await this.db.all<SummaryRow>(sql`
      SELECT ${SUMMARY_COLUMNS} FROM offers o WHERE o."clubId" = ${clubId} AND ${isOpenAt(now)}
      ORDER BY o."endsAt", o.id ${MOST_OFFERS}`);
    return rows.map((row) => toSummary(row, now));
  }
}
