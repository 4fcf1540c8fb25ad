import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { PlansModule } from '../plans/plans.module';
import { ClosingEvents } from './closing-events';
import { ClubOffersService } from './club-offers.service';
import { OfferAccess } from './offer-access';
import { OfferCloser } from './offer-closer';
import { OfferEditingService } from './offer-editing.service';
import { OfferReadingService } from './offer-reading.service';
import { OfferSearch } from './offer-search';
import { OffersController } from './offers.controller';
import { PublishingEvents } from './publishing-events';

@Module({
  imports: [CommonModule, PlansModule],
  controllers: [OffersController],
  providers: [
    ClosingEvents,
    ClubOffersService,
    OfferAccess,
    OfferCloser,
    OfferEditingService,
    OfferReadingService,
    OfferSearch,
    PublishingEvents,
  ],
  exports: [ClosingEvents, OfferAccess, OfferSearch, PublishingEvents],
})
export class OffersModule {}
