import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ApplyBar } from '../../components/offers/ApplyBar';
import { OfferBody } from '../../components/offers/OfferBody';
import { OpensLeft } from '../../components/plans/OpensLeft';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Loaded, showableData } from '../../components/ui/Loaded';
import { useMe } from '../../hooks/useMe';
import { useOfferPreview } from '../../hooks/useOffers';
import { useOfferTexts } from '../../i18n/offers';
import type { ScreenProps } from '../../navigation/types';

/** Where a match or an invitation leads. The user did not ask for this offer, so seeing it spends no open. */
export default function OfferCardScreen({ route, navigation }: ScreenProps<'OfferCard'>): ReactElement {
  const { offerId } = route.params;
  const t = useOfferTexts();
  const isClub = useMe().accountType === 'club';
  const query = useOfferPreview(offerId);
  const offer = showableData(query);

  return (
    <Screen scroll title={t('offer')} footer={offer && !isClub && <ApplyBar key={offer.id} offer={offer} />}>
      <Loaded query={query}>
        {(loaded) => (
          <OfferBody offer={loaded}>
            {(loaded.status === 'open' || loaded.applied) && (
              <Column gap="xs">
                <Button
                  variant="secondary"
                  icon="document-text-outline"
                  label={t('readOn')}
                  onPress={() => navigation.navigate('OfferDetail', { offerId })}
                />
                {!isClub && !loaded.applied && <OpensLeft />}
              </Column>
            )}
          </OfferBody>
        )}
      </Loaded>
    </Screen>
  );
}
