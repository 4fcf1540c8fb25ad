import type { OfferCard } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useSportTexts } from '../../i18n/sport';
import { dotted } from '../../utils/text';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The crest, title, club and place at the top of a card. */
export function OfferHeading({ offer }: { offer: OfferCard }): ReactElement {
  const t = useSportTexts();
  const labels = useCatalog();
  const wording = useOfferWording();
  const distance = offer.distanceKm !== undefined && t('km', { count: Math.max(1, offer.distanceKm) });
  return (
    <Row style={styles.heading}>
      <Avatar account={offer.club} />
      <Column grow gap="none">
        <Text variant="heading" numberOfLines={2}>
          {wording.title(offer)}
        </Text>
        <AccountName account={offer.club} variant="label" />
        <Text variant="small" ink="muted">
          {dotted(offer.place, labels.region(offer.region), distance)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start', gap: 12 } });
