import { homeRegion } from '@cantera/domain/catalog/regions';
import { areaOf } from '@cantera/domain/geography/distance';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadiusSlider } from '../../components/form/RadiusSlider';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { OfferPanel } from '../../components/offers/OfferPanel';
import { OfferSectionHeading } from '../../components/offers/OfferSectionHeading';
import { OffersMap } from '../../components/offers/OffersMap';
import { OffersToolbar } from '../../components/offers/OffersToolbar';
import { OpensLeft } from '../../components/plans/OpensLeft';
import { ActiveChips } from '../../components/search/ActiveChips';
import { ListTools } from '../../components/search/ListTools';
import { NoResults } from '../../components/search/NoResults';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Skeleton } from '../../components/ui/Skeleton';
import { useMe } from '../../hooks/useMe';
import { useOfferSearch } from '../../hooks/useOfferSearch';
import { useApplicationTexts } from '../../i18n/applications';
import { useCommonTexts } from '../../i18n/common';
import { space } from '../../theme';

function TabActions(): ReactElement {
  const common = useCommonTexts();
  const applicationText = useApplicationTexts();
  const navigation = useNavigation();
  return (
    <>
      <IconButton icon="search" label={common('search')} onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="clipboard-outline"
        label={applicationText('mine')}
        onPress={() => navigation.navigate('MyApplications')}
      />
      <NotificationBell />
    </>
  );
}

/** The tab, and the screen over the tabs that shows a saved search or one club's offers. */
export default function OffersScreen(): ReactElement {
  const common = useCommonTexts();
  const me = useMe();
  const isTab = useRoute().name !== 'OfferSearch';
  const { offers, filters: known, onChange } = useOfferSearch();
  const filters = known ?? {};
  const [onMap, setOnMap] = useState(false);
  const editing = { target: 'offers', filters, onChange } as const;
  const isAnywhere = !filters.region && !filters.radiusKm;
  const firstId = offers.data?.pages[0]?.items[0]?.id;

  const inForce = (
    <View style={styles.inForce}>
      <ActiveChips {...editing} />
      {filters.radiusKm !== undefined && (
        <View style={styles.padded}>
          <RadiusSlider value={filters.radiusKm} onChange={(radiusKm) => onChange({ radiusKm })} />
        </View>
      )}
    </View>
  );
  const header = known && (
    <>
      {inForce}
      <ListTools {...editing} />
      <View style={styles.padded}>{me.accountType !== 'club' && <OpensLeft />}</View>
    </>
  );
  return (
    <Screen title={common('offersTab')} actions={isTab && <TabActions />}>
      <OffersToolbar {...editing} onMap={onMap} onSwitchView={() => setOnMap(!onMap)} />
      {onMap ? (
        <>
          {inForce}
          <OffersMap
            // With no area to frame, the map starts again once it has the pins, and frames those.
            key={isAnywhere && !offers.isPlaceholderData ? 'anywhere' : 'area'}
            area={areaOf(filters) ?? { region: filters.region ?? homeRegion(me).code }}
            query={offers}
          />
        </>
      ) : (
        <PagedList
          spaced
          underHeader={2}
          query={offers}
          header={header}
          renderItem={(offer) => (
            <>
              {offer.heads && <OfferSectionHeading section={offer.heads} startsList={offer.id === firstId} />}
              <OfferPanel offer={offer} />
            </>
          )}
          empty={offers.isPlaceholderData ? <Skeleton /> : <NoResults {...editing} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inForce: { paddingTop: space.xs },
  padded: { paddingHorizontal: space.md },
});
