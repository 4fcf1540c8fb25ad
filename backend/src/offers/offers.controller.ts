import { ClosingInput } from '@cantera/domain/applications/inputs';
import type { Page } from '@cantera/domain/common/replies';
import { ClubOffersQuery, OfferChanges, OfferInput, OffersQuery } from '@cantera/domain/offers/inputs';
import type { ClubOffersPage, Offer, OfferCard } from '@cantera/domain/offers/replies';
import type { OfferFilterName } from '@cantera/domain/offers/filters';
import type { OfferFilters } from '@cantera/domain/search/filters';
import { OfferFiltersInput } from '@cantera/domain/search/inputs';
import type { Widening } from '@cantera/domain/search/replies';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { checkedFilters } from '../common/checked-filters';
import { Allow, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { ClubOffersService } from './club-offers.service';
import { OfferEditingService } from './offer-editing.service';
import { OfferReadingService } from './offer-reading.service';
import { OfferSearch } from './offer-search';

@Controller()
export class OffersController {
  constructor(
    private readonly reading: OfferReadingService,
    private readonly search: OfferSearch,
    private readonly editing: OfferEditingService,
    private readonly clubOffers: ClubOffersService,
  ) {}

  @Get('offers')
  list(@SignedIn() viewer: Viewer, @Query() { cursor, ...fields }: OffersQuery): Promise<Page<OfferCard>> {
    return this.search.page(viewer, checkedFilters<OfferFilters>(fields), cursor);
  }

  @Get('offers/widening')
  widening(
    @SignedIn() viewer: Viewer,
    @Query() fields: OfferFiltersInput,
  ): Promise<Widening<OfferFilterName>> {
    return this.search.widening(viewer, checkedFilters<OfferFilters>(fields));
  }

  @Get('offers/:id')
  open(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<Offer> {
    return this.reading.open(viewer, id);
  }

  @Get('me/offers')
  @Allow('club')
  listOwn(@SignedIn() club: Viewer, @Query() query: ClubOffersQuery): Promise<ClubOffersPage> {
    return this.clubOffers.list(club, query);
  }

  @Post('offers')
  @Allow('club')
  create(@SignedIn() club: Viewer, @Body() input: OfferInput, @Keyed() once: Once): Promise<Offer> {
    const read = (id: string): Promise<Offer> => this.reading.open(club, id);
    return once(async () => read(await this.editing.create(club, input)), read);
  }

  @Patch('offers/:id')
  @Allow('club')
  async change(
    @SignedIn() club: Viewer,
    @IdParam() id: string,
    @Body() changes: OfferChanges,
  ): Promise<Offer> {
    await this.editing.change(club, id, changes);
    return this.reading.open(club, id);
  }

  @Post('offers/:id/publish')
  @Allow('club')
  @HttpCode(200)
  async publish(@SignedIn() club: Viewer, @IdParam() id: string): Promise<Offer> {
    await this.editing.publish(club, id);
    return this.reading.open(club, id);
  }

  @Post('offers/:id/close')
  @ApiBody({ type: ClosingInput, required: false })
  @Allow('club')
  @HttpCode(200)
  async close(
    @SignedIn() club: Viewer,
    @IdParam() id: string,
    @Body() closing: ClosingInput,
  ): Promise<Offer> {
    await this.editing.close(club, id, closing);
    return this.reading.open(club, id);
  }

  @Delete('offers/:id')
  @Allow('club')
  @HttpCode(204)
  delete(@SignedIn() club: Viewer, @IdParam() id: string): Promise<void> {
    return this.editing.delete(club, id);
  }
}
