import type { Card } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useClubOffers } from '../../hooks/useOffers';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useApplicationTexts } from '../../i18n/applications';
import { useWatchTexts } from '../../i18n/watchlist';
import { sendInvitation } from '../../services/watchlist';
import { flashMessage } from '../../store/overlays';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { NothingHere } from '../ui/NothingHere';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

/** The club's open offers. A tap on one sends the invitation. */
export function InviteSheet({ card, onClose }: { card: Card; onClose: () => void }): ReactElement {
  const t = useWatchTexts();
  const applicationText = useApplicationTexts();
  const navigation = useNavigation();
  const wording = useOfferWording();
  const messageOf = useErrorMessage();
  const query = useClubOffers('open');
  const name = card.displayName;
  const invitation = useMutation({
    mutationFn: (offerId: string) => sendInvitation(offerId, card.id),
    onSuccess: () => {
      onClose();
      flashMessage({ message: t('invited', { name }) });
    },
  });
  const offers = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const writeOffer = (): void => {
    onClose();
    navigation.navigate('OfferEditor');
  };
  const none = (
    <NothingHere
      icon="megaphone-outline"
      title={t('noOffers')}
      hint={t('noOffersHint')}
      action={{ label: applicationText('newOffer'), onPress: writeOffer }}
    />
  );
  return (
    <Sheet
      flush
      title={t('invite', { name })}
      onClose={onClose}
      footer={invitation.error && <Notice tone="error" message={messageOf(invitation.error)} />}
    >
      <Loaded query={query}>{() => offers.length === 0 && none}</Loaded>
      {offers.map((offer) => (
        <ListRow
          key={offer.id}
          icon="megaphone-outline"
          title={wording.title(offer)}
          subtitle={wording.closing(offer)}
          onPress={() => invitation.isPending || invitation.mutate(offer.id)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label={t('moreOffers')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
