import type { OfferSummary } from '@cantera/domain/offers/replies';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useOfferTexts } from '../../i18n/offers';
import { Button } from '../ui/Button';

function filtersOf(offer: OfferSummary): SearchFilters {
  const { sport, specialty, level, ageMin, ageMax, region } = offer;
  const filters = {
    ...{ sport, specialty, level, ageMin, ageMax, region },
    role: offer.targetRole,
    position: offer.positionCode,
    category: offer.categoryCode,
    // A mixed side takes anyone.
    branch: offer.branch === 'mixed' ? null : offer.branch,
  };
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== null));
}

type Props = { offer: OfferSummary } & Pick<ComponentProps<typeof Button>, 'variant' | 'compact' | 'grow'>;

/** Opens Search filled in from the offer. */
export function FindCandidatesButton({ offer, ...look }: Props): ReactElement {
  const t = useOfferTexts();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      {...look}
      icon="search"
      label={t('findCandidates')}
      onPress={() => navigation.navigate('Search', filtersOf(offer))}
    />
  );
}
