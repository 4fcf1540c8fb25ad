import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OffersModule } from '../offers/offers.module';
import { SearchModule } from '../search/search.module';
import { MatchSender } from './match-sender';
import { OfferAlerts } from './offer-alerts';
import { OfferCardController } from './offer-card.controller';
import { PeopleAlerts } from './people-alerts';
import { PlaceController } from './place.controller';
import { SavedSearchesController } from './saved-searches.controller';
import { SavedSearchesService } from './saved-searches.service';

@Module({
  imports: [CommonModule, NotificationsModule, OffersModule, SearchModule],
  controllers: [OfferCardController, PlaceController, SavedSearchesController],
  providers: [MatchSender, OfferAlerts, PeopleAlerts, SavedSearchesService],
})
export class MatchingModule {}
