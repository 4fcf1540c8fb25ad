import { Module } from '@nestjs/common';
import { ClubOffersService } from './club-offers.service';
import { OfferAccess } from './offer-access';
import { OfferCloser } from './offer-closer';
import { OfferEditingService } from './offer-editing.service';
import { OfferReadingService } from './offer-reading.service';
import { OffersController } from './offers.controller';

@Module({
  controllers: [OffersController],
  providers: [ClubOffersService, OfferAccess, OfferCloser, OfferEditingService, OfferReadingService],
  exports: [OfferAccess],
})
export class OffersModule {}
