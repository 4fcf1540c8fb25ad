import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SentApplicationPanel } from '../../components/applications/SentApplicationPanel';
import { Screen } from '../../components/layout/Screen';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useSentApplications } from '../../hooks/useApplications';
import { useApplicationTexts } from '../../i18n/applications';

export default function MyApplicationsScreen(): ReactElement {
  const t = useApplicationTexts();
  const navigation = useNavigation();
  const query = useSentApplications();
  const seeOffers = (): void => navigation.navigate('Tabs', { screen: 'Offers' }, { pop: true });
  return (
    <Screen title={t('mine')}>
      <PagedList
        spaced
        query={query}
        renderItem={(application) => <SentApplicationPanel application={application} />}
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
