import type { FitCriterion, OfferName, OfferSummary } from '../offers/replies';
import { catalogLabels } from './catalog-labels';
import { catalogue, dayLabel, textsIn, type Locale } from './locale';
import { SPORT_TEXTS } from './sport-texts';

export const OFFER_WORDS = catalogue({
  es: {
    closesOn: 'Hasta el {{date}}',
    closed: 'Cerrada',
    closedHint: 'Esta oferta está cerrada y ya no admite candidaturas.',
  },
  mx: { closedHint: 'Esta vacante está cerrada y ya no recibe solicitudes.' },
  en: {
    closesOn: 'Until {{date}}',
    closed: 'Closed',
    closedHint: 'This offer is closed and takes no more applications.',
  },
});

interface StatedCriterion {
  /** A specialty is free text, so it is shown but never ticked. */
  name: FitCriterion | 'specialty';
  value: string;
}

export interface OfferWording {
  /** Without a title of its own, an offer goes by whom it asks for. */
  title: (offer: OfferName) => string;
  criteria: (offer: OfferSummary) => StatedCriterion[];
  closing: (offer: OfferSummary) => string;
}

export function offerWording(locale: Locale): OfferWording {
  const t = textsIn(OFFER_WORDS, locale);
  const sportText = textsIn(SPORT_TEXTS, locale);
  const labels = catalogLabels(locale);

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
      status === 'closed' ? t('closed') : t('closesOn', { date: dayLabel(closesAt, locale) }),
  };
}
