import { offerWording, type OfferWording } from '@cantera/domain/wording/offer-wording';
import { useLocale } from './useLocale';

export const useOfferWording = (): OfferWording => offerWording(useLocale());
