import { Module } from '@nestjs/common';
import { OffersModule } from '../offers/offers.module';
import { OfferCardController } from './offer-card.controller';
import { PlaceController } from './place.controller';

@Module({
  imports: [OffersModule],
  controllers: [OfferCardController, PlaceController],
})
export class MatchingModule {}
