import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import { onDemand, type RouteTable } from '../route-table';

export type OfferParams = {
  OfferDetail: { offerId: string };
  OfferCard: { offerId: string };
  OfferEditor: { offerId?: string } | undefined;
  OfferApplications: { offerId: string; status?: ApplicationStatus };
  MyApplications: { offerId?: string } | undefined;
  Watchlist: undefined;
};

export const OFFER_ROUTES: RouteTable<OfferParams> = {
  OfferDetail: onDemand('offers/:offerId', () => import('../../screens/Offers/OfferDetailScreen')),
  OfferCard: onDemand('offers/:offerId/card', () => import('../../screens/Offers/OfferCardScreen')),
  OfferEditor: onDemand('offer-editor', () => import('../../screens/Offers/OfferEditorScreen')),
  OfferApplications: onDemand(
    'offers/:offerId/applications',
    () => import('../../screens/Applications/OfferApplicationsScreen'),
  ),
  MyApplications: onDemand(
    'my-applications',
    () => import('../../screens/Applications/MyApplicationsScreen'),
  ),
  Watchlist: onDemand('watchlist', () => import('../../screens/Watchlist/WatchlistScreen')),
};
