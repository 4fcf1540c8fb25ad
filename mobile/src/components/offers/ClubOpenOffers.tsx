import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOffers } from '../../hooks/useOffers';
import { useOfferTexts } from '../../i18n/offers';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { showableData } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { OfferPanel } from './OfferPanel';

const SHOWN = 3;

/** A club's newest open offers, on its page. Nothing is drawn for a club that has none. */
export function ClubOpenOffers({ clubId }: { clubId: string }): ReactElement | null {
  const t = useOfferTexts();
  const navigation = useNavigation();
  const offers = showableData(useOffers({ clubId }))?.pages[0]?.items ?? [];
  if (offers.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="heading" role="heading" aria-level={2}>
        {t('openOffers')}
      </Text>
      {offers.slice(0, SHOWN).map((offer) => (
        <OfferPanel key={offer.id} offer={offer} />
      ))}
      {offers.length > SHOWN && (
        <Button
          variant="secondary"
          label={t('allOffers')}
          onPress={() => navigation.navigate('OfferSearch', { clubId })}
        />
      )}
    </Column>
  );
}
