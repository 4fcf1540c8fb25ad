import type { Conversation } from '@cantera/domain/chat/replies';
import type { OfferName } from '@cantera/domain/offers/replies';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useApplicationTexts } from '../../i18n/applications';
import { useChatTexts } from '../../i18n/chat';
import { dotted } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface RowProps {
  title: string;
  subtitle: string;
  onPress?: () => void;
}

function OfferRow({ title, subtitle, onPress }: RowProps): ReactElement {
  const t = useChatTexts();
  return (
    <ListRow
      icon="megaphone-outline"
      title={
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
      }
      subtitle={subtitle}
      trailing={onPress && <Icon name="chevron-forward" ink="muted" label={t('seeOffer')} />}
      onPress={onPress}
    />
  );
}

/** Names the offer that a chat came from. Several share one row, which opens them with their statuses. */
export function ThreadOffers({ conversation }: { conversation: Conversation }): ReactElement | null {
  const t = useChatTexts();
  const applicationText = useApplicationTexts();
  const navigation = useNavigation();
  const wording = useOfferWording();
  const [isListing, setListing] = useState(false);
  const { offer, offers = [], canWrite, shielded } = conversation;
  if (!offer) return null;

  function rowOf(named: OfferName, subtitle: string): ReactElement {
    const open = (): void => {
      setListing(false);
      navigation.navigate('OfferDetail', { offerId: named.id });
    };
    return (
      <OfferRow
        key={named.id}
        title={wording.title(named)}
        subtitle={named.deleted ? t('offerDeleted') : subtitle}
        onPress={(canWrite || shielded) && !named.deleted ? open : undefined}
      />
    );
  }
  if (offers.length < 2) return rowOf(offer, t('fromOffer'));
  const several = applicationText('several', { count: offers.length });
  return (
    <>
      <OfferRow
        title={dotted(...offers.map(wording.title))}
        subtitle={several}
        onPress={() => setListing(true)}
      />
      {isListing && (
        <Sheet flush title={several} onClose={() => setListing(false)}>
          {offers.map((each) => rowOf(each, applicationText(each.applicationStatus)))}
        </Sheet>
      )}
    </>
  );
}
