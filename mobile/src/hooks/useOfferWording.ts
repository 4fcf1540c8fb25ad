import type { FitCriterion, OfferName, OfferSummary } from '@cantera/domain/offers/replies';
import { useOfferTexts } from '../i18n/offers';
import { useSportTexts } from '../i18n/sport';
import { useCatalog } from './useCatalog';
import { useDates } from './useDates';

interface StatedCriterion {
  /** A specialty is free text, so it is shown but never ticked. */
  name: FitCriterion | 'specialty';
  value: string;
}

interface OfferWording {
  /** Without a title of its own, an offer goes by whom it asks for. */
  title: (offer: OfferName) => string;
  criteria: (offer: OfferSummary) => StatedCriterion[];
  closing: (offer: OfferSummary) => string;
}

export function useOfferWording(): OfferWording {
  const t = useOfferTexts();
  const sportText = useSportTexts();
  const labels = useCatalog();
  const dates = useDates();

  return {
    title: ({ title, sport, positionCode, targetRole, branch }) =>
      title ?? labels.position(sport, positionCode, branch) ?? sportText(targetRole),
    criteria: (offer) => {
      const values: [StatedCriterion['name'], string | null | undefined][] = [
        ['sport', labels.sport(offer.sport)],
        ['role', sportText(offer.targetRole)],
        ['position', labels.position(offer.sport, offer.positionCode, offer.branch)],
        ['specialty', labels.specialty(offer.specialty)],
        ['category', labels.category(offer.sport, offer.categoryCode)],
        ['level', offer.level && sportText(offer.level)],
        ['branch', offer.branch && sportText(offer.branch)],
        ['age', labels.ages(offer.ageMin, offer.ageMax)],
      ];
      return values.flatMap(([name, value]) => (value ? [{ name, value }] : []));
    },
    closing: ({ status, closesAt }) =>
      status === 'closed' ? t('closed') : t('closesOn', { date: dates.day(closesAt) }),
  };
}
