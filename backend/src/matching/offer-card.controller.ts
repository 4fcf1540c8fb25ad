import type { OfferPreview } from '@cantera/domain/matching/replies';
import { Controller, Get } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { OfferAccess } from '../offers/offer-access';
import { offerCardColumns, toOfferCard, type OfferCardRow } from '../offers/offer-rows';

@Controller()
export class OfferCardController {
  constructor(private readonly offers: OfferAccess) {}

  /** What a match or an invitation opens. It holds nothing that a list would not, so it spends no open. */
  @Get('offers/:id/card')
  async card(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<OfferPreview> {
    const { row, application } = await this.offers.reach<OfferCardRow>(
      viewer,
      id,
      offerCardColumns(viewer.id),
    );
    return { ...toOfferCard(row, viewer), application };
  }
}
