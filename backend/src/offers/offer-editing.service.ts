import type { ClosingInput } from '@cantera/domain/applications/inputs';
import { storedSpecialty } from '@cantera/domain/catalog/sports';
import type { OfferChanges, OfferInput } from '@cantera/domain/offers/inputs';
import { offerFaults } from '@cantera/domain/offers/rules';
import { OPEN_OFFER_CAPS } from '@cantera/domain/plans/limits';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { DailyLimits } from '../common/daily-limits';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { found, notAllowed, Problem, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { planLimit } from '../plans/plan-limit';
import { ClosingEvents } from './closing-events';
import { derivedColumnsOf } from './derived-columns';
import { OfferRecord } from './entities/offer.entity';
import { OfferAccess } from './offer-access';
import { lastDayFaults, pinFaults } from './offer-checks';
import { isOpenAt, statusAt } from './offer-rows';
import { PublishingEvents } from './publishing-events';

type Revision = Partial<OfferRecord>;

const MOST_DRAFTS = 100;

const tooManyDrafts = (): Problem =>
  new Problem(400, 'too_many_drafts', {
    es: `Has llegado al límite de ${MOST_DRAFTS} borradores. Publica o elimina alguno.`,
    en: `You have reached the limit of ${MOST_DRAFTS} drafts. Publish or delete one.`,
  });

@Injectable()
export class OfferEditingService {
  constructor(
    private readonly db: Database,
    private readonly limits: DailyLimits,
    private readonly access: OfferAccess,
    private readonly closings: ClosingEvents,
    private readonly publishing: PublishingEvents,
  ) {}

  /** Gives the id of the new draft. */
  async create(club: Viewer, input: OfferInput): Promise<string> {
    refuseFaults({ ...offerFaults(input), ...pinFaults(input), ...lastDayFaults(input, club.now) });
    const draft = { ...input, id: newId(), clubId: club.id, status: 'draft', createdAt: club.now } as const;
    await this.db.transaction(async () => {
      await this.db.lockAccounts(club.id);
      if ((await this.db.orm.countBy(OfferRecord, { clubId: club.id, status: 'draft' })) >= MOST_DRAFTS)
        throw tooManyDrafts();
      await this.db.orm.insert(OfferRecord, { ...draft, ...specialtyOf(input), ...derivedColumnsOf(draft) });
    });
    return draft.id;
  }

  change(club: Viewer, id: string, changes: OfferChanges): Promise<void> {
    return this.revise(club, id, (offer) => {
      const revision = { ...clearedBy(changes, offer), ...changes, ...specialtyOf(changes) };
      const changed = { ...offer, ...revision };
      refuseFaults({
        ...offerFaults(changed),
        ...pinFaults(changed),
        // The text of an expired offer can be mended without giving it a new date.
        ...(changed.closesAt !== offer.closesAt && lastDayFaults(changed, club.now)),
      });
      return revision;
    });
  }

  /** The only way into `open`, for a draft and for a closed offer alike, so the cap is checked nowhere else. */
  publish(club: Viewer, id: string): Promise<void> {
    return this.revise(club, id, async (offer) => {
      if (offer.status === 'open') return {};
      refuseFaults(lastDayFaults(offer, club.now));
      const cap = OPEN_OFFER_CAPS[club.plan];
      if (cap !== null && (await this.openCount(club)) >= cap) {
        throw planLimit('open_offers', {
          es: `Tu plan permite ${cap} ofertas abiertas a la vez. Cierra una o mejora tu plan.`,
          en: `Your plan allows ${cap} open offers at once. Close one or upgrade your plan.`,
        });
      }
      await this.limits.spend(club.id, 'offers');
      if (offer.status === 'draft') await this.publishing.announce(id, club.now);
      return { status: 'open', publishedAt: offer.publishedAt ?? club.now };
    });
  }

  /** A draft stays one: closing it would show others what was never published. A closed one can still reject the rest. */
  close(club: Viewer, id: string, closing: ClosingInput): Promise<void> {
    return this.revise(club, id, ({ status }) => (status === 'open' ? { status: 'closed' } : {}), closing);
  }

  delete(club: Viewer, id: string): Promise<void> {
    return this.revise(club, id, () => ({
      status: 'closed',
      deletedAt: club.now,
      description: '',
      requirements: null,
    }));
  }

  async openCount(club: Viewer): Promise<number> {
    const counted = await this.db.one<{ count: number }>(sql`
      SELECT COUNT(*) AS count FROM offers o WHERE o."clubId" = ${club.id} AND ${isOpenAt(club.now)}`);
    return found(counted).count;
  }

  private revise(
    club: Viewer,
    id: string,
    revisionOf: (offer: OfferRecord) => Revision | Promise<Revision>,
    closing?: ClosingInput,
  ): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(club.id);
      const { row: stored } = await this.access.reach<OfferRecord>(club, id, sql`o.*`);
      if (stored.clubId !== club.id) throw notAllowed();
      // An expiry is written down first, so that a later date cannot reopen the offer past the cap.
      const offer = { ...stored, status: statusAt(stored, club.now) };
      const revision = { status: offer.status, ...(await revisionOf(offer)) };
      await this.db.orm.update(OfferRecord, id, {
        ...revision,
        ...derivedColumnsOf({ ...offer, ...revision }),
      });
      if (revision.status === 'closed' && (stored.status === 'open' || closing?.rejectRest))
        await this.closings.announce([id], closing);
    });
  }
}

const specialtyOf = ({ specialty }: OfferChanges): Revision =>
  specialty ? { specialty: storedSpecialty(specialty) } : {};

/** What belonged to the old sport or role goes with it, unless the same request sets it. */
function clearedBy({ sport, targetRole }: OfferChanges, offer: OfferRecord): Revision {
  return {
    ...(sport && sport !== offer.sport && { positionCode: null, categoryCode: null }),
    ...(targetRole && targetRole !== offer.targetRole && { positionCode: null, specialty: null }),
  };
}
