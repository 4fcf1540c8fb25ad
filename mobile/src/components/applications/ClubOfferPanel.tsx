import type { ClubOffer } from '@cantera/domain/offers/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useApplicationTexts } from '../../i18n/applications';
import { dotted } from '../../utils/text';
import { OfferStatusTag } from '../offers/OfferStatusTag';
import { FigureStrip } from '../ui/FigureStrip';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COUNTED = ['submitted', 'shortlisted', 'trial', 'signed'] as const;

/** One of a club's offers. It opens its applications, or the editor while it is a draft. */
export function ClubOfferPanel({ offer }: { offer: ClubOffer }): ReactElement {
  const t = useApplicationTexts();
  const navigation = useNavigation();
  const wording = useOfferWording();
  const labels = useCatalog();
  const isDraft = offer.status === 'draft';
  const params = { offerId: offer.id };
  const open = (): void =>
    isDraft ? navigation.navigate('OfferEditor', params) : navigation.navigate('OfferApplications', params);
  return (
    <Touchable onPress={open}>
      <Panel style={styles.panel}>
        <Row>
          <Column grow gap="xs">
            <Row wrap gap="xs">
              <OfferStatusTag offer={offer} />
              {offer.unseen > 0 && <Tag tone="accent" label={t('unseen', { count: offer.unseen })} />}
            </Row>
            <Text variant="heading" numberOfLines={2}>
              {wording.title(offer)}
            </Text>
            <Text variant="small" ink="muted">
              {dotted(labels.region(offer.region), offer.status !== 'closed' && wording.closing(offer))}
            </Text>
          </Column>
          <Icon name={isDraft ? 'create-outline' : 'chevron-forward'} ink="muted" />
        </Row>
        {!isDraft && (
          <FigureStrip
            figures={COUNTED.map((status) => ({ label: t(`tab-${status}`), value: offer.counts[status] }))}
          />
        )}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({ panel: { gap: 12 } });
