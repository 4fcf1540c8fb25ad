import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ApplyBar } from '../../components/offers/ApplyBar';
import { FindCandidatesButton } from '../../components/offers/FindCandidatesButton';
import { OfferBody } from '../../components/offers/OfferBody';
import { OfferStatusTag } from '../../components/offers/OfferStatusTag';
import { useShareOffer } from '../../components/sharing/useShareOffer';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded, showableData } from '../../components/ui/Loaded';
import { useMe } from '../../hooks/useMe';
import { useOffer } from '../../hooks/useOffers';
import { useCommonTexts } from '../../i18n/common';
import { useOfferTexts } from '../../i18n/offers';
import type { ScreenProps } from '../../navigation/types';

export default function OfferDetailScreen({ route }: ScreenProps<'OfferDetail'>): ReactElement {
  const { offerId } = route.params;
  const t = useOfferTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const me = useMe();
  const query = useOffer(offerId);
  const offer = showableData(query);
  const share = useShareOffer(offer);
  const isOwn = offer?.clubId === me.id;

  const edit = (): void => navigation.navigate('OfferEditor', { offerId });
  const footer =
    offer &&
    (isOwn ? (
      <FindCandidatesButton offer={offer} />
    ) : (
      me.accountType !== 'club' && <ApplyBar key={offer.id} offer={offer} />
    ));
  return (
    <Screen
      scroll
      title={t('offer')}
      actions={
        <>
          {share && <IconButton {...share} />}
          {isOwn && <IconButton icon="create-outline" label={common('edit')} onPress={edit} />}
        </>
      }
      footer={footer}
    >
      {isOwn && <OfferStatusTag offer={offer} />}
      <Loaded query={query}>{(loaded) => <OfferBody offer={loaded} />}</Loaded>
    </Screen>
  );
}
