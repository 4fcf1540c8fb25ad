import type { ReactElement } from 'react';
import { SentApplicationPanel } from '../../components/applications/SentApplicationPanel';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useSentApplications } from '../../hooks/useApplications';
import { useApplicationTexts } from '../../i18n/applications';
import { useOutcomeTexts } from '../../i18n/outcomes';
import type { ScreenProps } from '../../navigation/types';

export default function MyApplicationsScreen({
  route,
  navigation,
}: ScreenProps<'MyApplications'>): ReactElement {
  const t = useApplicationTexts();
  const outcomeText = useOutcomeTexts();
  // A notification opens the applications to its own offer.
  const offerId = route.params?.offerId;
  const query = useSentApplications(offerId);
  const seeOffers = (): void => navigation.navigate('Tabs', { screen: 'Offers' }, { pop: true });
  return (
    <Screen title={t('mine')}>
      <PagedList
        spaced
        query={query}
        renderItem={(application) => <SentApplicationPanel application={application} />}
        footer={
          offerId && (
            <Button
              variant="ghost"
              label={outcomeText('seeAll')}
              onPress={() => navigation.setParams({ offerId: undefined })}
            />
          )
        }
        empty={
          <NothingHere
            icon="clipboard-outline"
            title={t('mineEmpty')}
            hint={t('mineEmptyHint')}
            action={{ label: t('seeOffers'), onPress: seeOffers }}
          />
        }
      />
    </Screen>
  );
}
