import type { Offer } from '@cantera/domain/offers/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Viewer } from '../common/viewer';
import { OpenQuota } from '../plans/open-quota';
import type { OfferRecord } from './entities/offer.entity';
import { OfferAccess } from './offer-access';
import { offerCardColumns, toOfferCard, type OfferCardRow } from './offer-rows';

type DetailRow = OfferCardRow & Pick<OfferRecord, 'description' | 'requirements'>;

@Injectable()
export class OfferReadingService {
  constructor(
    private readonly access: OfferAccess,
    private readonly quota: OpenQuota,
  ) {}

  /** The only route to an offer's description and requirements. */
  async open(viewer: Viewer, id: string): Promise<Offer> {
    const columns = sql`${offerCardColumns(viewer.id)}, o.description, o.requirements`;
    const { row, application, everApplied } = await this.access.reach<DetailRow>(viewer, id, columns);
    const offer = { ...toOfferCard(row, viewer), application };
    if (viewer.accountType !== 'club' && !everApplied) {
      if (offer.status !== 'open') return { ...offer, description: null, requirements: null };
      await this.quota.spend(viewer, 'offer', id);
    }
    return { ...offer, description: row.description, requirements: row.requirements };
  }
}
