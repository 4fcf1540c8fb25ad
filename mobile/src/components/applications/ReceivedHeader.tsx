import type { OfferSummary } from '@cantera/domain/offers/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useApplicationTexts } from '../../i18n/applications';
import { space } from '../../theme';
import { OfferStatusTag } from '../offers/OfferStatusTag';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Names the offer above its applications, and opens it unless it is deleted. */
export function ReceivedHeader({ offer, flush }: { offer: OfferSummary; flush?: boolean }): ReactElement {
  const t = useApplicationTexts();
  const navigation = useNavigation();
  const wording = useOfferWording();
  const Body = offer.deleted ? View : Touchable;
  const open = (): void => navigation.navigate('OfferDetail', { offerId: offer.id });
  return (
    <Body {...(!offer.deleted && { onPress: open })} style={[styles.header, !flush && styles.padded]}>
      <Column grow gap="xs">
        <Text variant="heading" numberOfLines={flush ? undefined : 2}>
          {wording.title(offer)}
        </Text>
        <Row wrap>
          <OfferStatusTag offer={offer} />
          {offer.status !== 'closed' && (
            <Text variant="small" ink="muted">
              {wording.closing(offer)}
            </Text>
          )}
        </Row>
      </Column>
      {!offer.deleted && <Icon name="chevron-forward" ink="muted" label={t('seeOffer')} />}
    </Body>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  padded: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
